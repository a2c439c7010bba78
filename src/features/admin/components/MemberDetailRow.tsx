import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCurrentMember } from "../../../hooks/useCurrentMember";
import type { MemberReference } from "../../../shared/api/generated";
import { Avatar, Badge, DetailRow, Text } from "../../../shared/components";

export function MemberDetailRow({ label, member }: { label: string; member: MemberReference }) {
  const { t } = useTranslation();
  const isCurrentMember = useCurrentMember().id === member.id;
  return (
    <DetailRow label={label}>
      <Avatar name={member.name} size="tiny" />
      <Text variant="bodySmall" style={styles.name}>
        {isCurrentMember ? t("common.you") : member.name}
      </Text>
      {!member.active && <Badge label={t("tasks.inactiveMember")} />}
    </DetailRow>
  );
}

const styles = StyleSheet.create({
  // The limit keeps a long name on the avatar's line.
  name: { maxWidth: "80%" },
});
