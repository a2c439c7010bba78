import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import type { MeetingDetail } from "../../../shared/api/generated";
import { Badge, IconText, Text, Touchable } from "../../../shared/components";
import { formatDate, formatTimeRange } from "../../../shared/utils/dates";
import { MeetingButtons } from "./MeetingButtons";
import { MeetingPhaseBadge } from "./MeetingPhaseBadge";

export function MeetingHeader({ meeting }: { meeting: MeetingDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { start, end, linkHost, connectedCount } = meeting;

  return (
    <View style={styles.header}>
      <View style={styles.badges}>
        <MeetingPhaseBadge meeting={meeting} />
        {!!meeting.minutesApprovedAt && (
          <Badge icon="lock" tone="accent" label={t("meetings.detail.minutesApproved")} />
        )}
      </View>
      <Text role="heading" variant="pageTitle">
        {meeting.title}
      </Text>
      <IconText
        icon="clock"
        text={`${formatDate(start)} · ${formatTimeRange(start, end, { hasZoneName: true })}`}
      />
      {!!linkHost && <IconText icon="video" text={linkHost} />}
      {connectedCount > 0 && (
        <Touchable
          onPress={() => navigation.navigate("ConnectedView", { meetingId: meeting.id })}
          style={styles.connectedLink}
        >
          <IconText
            icon="git-fork"
            variant="labelStrong"
            color="accent"
            text={t("meetings.detail.connectedCount", { count: connectedCount })}
          />
        </Touchable>
      )}
      <View style={styles.buttons}>
        <MeetingButtons meeting={meeting} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    gap: spacing.sm,
  },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  // The negative margin keeps the line spacing while the touch target stays 44 points high.
  connectedLink: { alignSelf: "flex-start", justifyContent: "center", marginVertical: -spacing.md },
  buttons: { marginTop: spacing.xs },
});
