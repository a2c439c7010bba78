import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useIsLargeText } from "../../../core/theme";
import type { MeetingListItem } from "../../../shared/api/generated";
import { type IconName, IconText, ListRow, Text } from "../../../shared/components";
import { formatDuration, formatShortDate, formatTime } from "../../../shared/utils/dates";
import { memoiseRow } from "../../../shared/utils/memoiseRow";
import { useClockValue } from "../../../shared/utils/useNow";
import { getDurationSeconds, getMeetingPhase } from "../utils/phase";
import { JoinButton } from "./JoinButton";
import { MeetingPhaseBadge } from "./MeetingPhaseBadge";
import { ParticipantAvatars } from "./ParticipantAvatars";

const TIME_COLUMN_WIDTHS = { withDayPeriod: 68, withoutDayPeriod: 62 };
const MAX_TIME_SCALE = 1.3;

/** Returns the most useful single fact for the row's second line. */
function getSummary(
  { linkVendor, parent, agendaCount, linkHost, participantCount }: MeetingListItem,
  t: TFunction,
): { icon: IconName; text: string } {
  if (linkVendor === "meet" || linkVendor === "teams")
    return { icon: "video", text: t(`meetings.vendors.${linkVendor}`) };
  if (parent) return { icon: "git-fork", text: parent.title };
  if (agendaCount > 0)
    return { icon: "list", text: t("meetings.agendaCount", { count: agendaCount }) };
  if (linkHost) return { icon: "video", text: linkHost };
  return { icon: "users", text: t("common.peopleCount", { count: participantCount }) };
}

interface MeetingRowProps {
  meeting: MeetingListItem;
  /** Shows the date and time instead of the time and duration, in a list without day headings. */
  showsDate?: boolean;
}

export const MeetingRow = memoiseRow(function MeetingRow({
  meeting,
  showsDate = false,
}: MeetingRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const phase = useClockValue((now) => getMeetingPhase(meeting, now));
  const joinLink = phase === "now" ? meeting.link : null;
  const hasDayPeriod = /[^\d:.]/.test(formatTime(meeting.start));
  const timeWidth = TIME_COLUMN_WIDTHS[hasDayPeriod ? "withDayPeriod" : "withoutDayPeriod"];

  return (
    <ListRow
      align="top"
      title={meeting.title}
      titleColor={phase === "cancelled" ? "textMuted" : "text"}
      leading={
        <View style={{ width: timeWidth * Math.min(fontScale, MAX_TIME_SCALE) }}>
          <Text variant="labelStrong" maxFontSizeMultiplier={MAX_TIME_SCALE} style={styles.time}>
            {showsDate ? formatShortDate(meeting.start) : formatTime(meeting.start)}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_TIME_SCALE}>
            {showsDate ? formatTime(meeting.start) : formatDuration(getDurationSeconds(meeting))}
          </Text>
        </View>
      }
      subtitle={
        phase === "cancelled" ? (
          <MeetingPhaseBadge meeting={meeting} />
        ) : (
          <IconText numberOfLines={isLargeText ? 2 : 1} {...getSummary(meeting, t)} />
        )
      }
      trailing={!joinLink && !isLargeText && <ParticipantAvatars meeting={meeting} />}
      action={
        joinLink && (
          <JoinButton
            size="small"
            maxFontScale={MAX_TIME_SCALE}
            link={joinLink}
            title={meeting.title}
          />
        )
      }
      onPress={() => navigation.navigate("MeetingDetail", { meetingId: meeting.id })}
    />
  );
});

const styles = StyleSheet.create({
  time: { lineHeight: 24 },
});
