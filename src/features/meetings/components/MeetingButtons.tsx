import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { MeetingListItem } from "../../../shared/api/generated";
import { Button, ButtonRow } from "../../../shared/components";
import { useNow } from "../../../shared/utils/useNow";
import { getMeetingPhase } from "../utils/phase";
import { JoinButton } from "./JoinButton";

interface MeetingButtonsProps {
  meeting: Pick<
    MeetingListItem,
    "id" | "title" | "start" | "end" | "status" | "link" | "allowedActions"
  >;
}

/** Join and Record, where each applies. */
export function MeetingButtons({ meeting }: MeetingButtonsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title } = meeting;
  const link = meeting.status === "cancelled" ? null : meeting.link;
  const hasEnded = ["past", "completed"].includes(getMeetingPhase(meeting, useNow()));
  const canRecord = meeting.allowedActions.includes("record");

  if (!link && !canRecord) return null;
  return (
    <ButtonRow>
      {link && (
        <JoinButton
          variant={hasEnded ? "secondary" : "primary"}
          icon="video"
          link={link}
          title={title}
        />
      )}
      {canRecord && (
        <Button
          variant="secondary"
          icon="mic"
          label={t("meetings.record")}
          aria-label={t("meetings.recordMeeting", { title })}
          onPress={() => navigation.navigate("Recorder", { meetingId: id })}
        />
      )}
    </ButtonRow>
  );
}
