import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { MeetingDetail } from "../../../shared/api/generated";
import { Button, SectionHeader } from "../../../shared/components";
import { ParticipantRow } from "./ParticipantRow";

const BATCH_SIZE = 30;

export function ParticipantsSection({ meeting }: { meeting: MeetingDetail }) {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(BATCH_SIZE);
  const { participants } = meeting;
  const totalCount = participants.length;
  const presentCount = participants.filter((row) => row.attendance === "present").length;
  const hasAttendance = participants.some((row) => row.attendance !== "unknown");

  return (
    <View>
      <SectionHeader
        title={t("meetings.participants.title")}
        count={hasAttendance ? undefined : totalCount}
        detail={
          hasAttendance
            ? t("meetings.participants.presentCount", { presentCount, totalCount })
            : undefined
        }
      />
      {participants.slice(0, shownCount).map((participant) => (
        <ParticipantRow key={participant.memberId} meeting={meeting} participant={participant} />
      ))}
      {totalCount > shownCount && (
        <Button
          variant="text"
          size="small"
          label={t("common.showMoreCount", {
            count: Math.min(BATCH_SIZE, totalCount - shownCount),
          })}
          onPress={() => setShownCount(shownCount + BATCH_SIZE)}
        />
      )}
    </View>
  );
}
