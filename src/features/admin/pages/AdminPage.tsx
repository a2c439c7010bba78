import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PageProps } from "../../../core/navigation/routes";
import { spacing } from "../../../core/theme";
import { Avatar, FloatingButton, ListRow, PillTabs, Text } from "../../../shared/components";
import { AdminScreen } from "../components/AdminScreen";
import { MemberBadges } from "../components/MemberBadges";
import { MemberSearchList } from "../components/MemberSearchList";
import { OrganisationSettings } from "../components/OrganisationSettings";

const TABS = ["members", "organisation"] as const;

export function AdminPage({ navigation }: PageProps<"Admin">) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>("members");

  return (
    <AdminScreen
      title={t("admin.title")}
      action={{ label: t("history.audit.title"), onPress: () => navigation.navigate("AuditLog") }}
    >
      <PillTabs
        tabs={TABS.map((value) => ({ value, label: t(`admin.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === "organisation" ? (
        <OrganisationSettings />
      ) : (
        <>
          <MemberSearchList
            hasFloatingButton
            renderMember={(member) => (
              <ListRow
                title={member.name}
                titleColor={member.active ? "text" : "textMuted"}
                subtitle={
                  <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
                    {member.email}
                  </Text>
                }
                leading={<Avatar name={member.name} size="large" />}
                trailing={
                  <View style={styles.badges}>
                    <MemberBadges member={member} />
                  </View>
                }
                onPress={() => navigation.navigate("MemberDetail", { memberId: member.id })}
              />
            )}
          />
          <FloatingButton
            aria-label={t("admin.invitation.title")}
            onPress={() => navigation.navigate("InvitationEditor")}
          />
        </>
      )}
    </AdminScreen>
  );
}

const styles = StyleSheet.create({
  badges: { alignItems: "flex-end", gap: spacing.xs, maxWidth: "40%" },
});
