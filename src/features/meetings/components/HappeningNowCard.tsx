import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import type { MeetingListItem } from "../../../shared/api/generated";
import { Card, Text, Touchable } from "../../../shared/components";
import { formatTimeRange } from "../../../shared/utils/dates";
import { MeetingButtons } from "./MeetingButtons";
import { MeetingPhaseBadge } from "./MeetingPhaseBadge";
import { ParticipantAvatars } from "./ParticipantAvatars";

export function HappeningNowCard({ meeting }: { meeting: MeetingListItem }) {
  const navigation = useNavigation();
  useTranslation();

  return (
    <Card variant="filled" style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate("MeetingDetail", { meetingId: meeting.id })}
        style={styles.summary}
      >
        <View style={styles.topRow}>
          <View style={styles.status}>
            <MeetingPhaseBadge meeting={meeting} />
            <Text variant="bodySmall" color="textSecondary">
              {formatTimeRange(meeting.start, meeting.end)}
            </Text>
          </View>
          <ParticipantAvatars meeting={meeting} maxTileCount={3} />
        </View>
        <Text variant="cardTitle" numberOfLines={2}>
          {meeting.title}
        </Text>
      </Touchable>
      <MeetingButtons meeting={meeting} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { gap: spacing.sm },
  topRow: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  status: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
});
