import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { MeetingListItem } from "../../../shared/api/generated";
import { Button, ButtonRow } from "../../../shared/components";
import { JoinButton } from "./JoinButton";

interface MeetingButtonsProps {
  meeting: Pick<MeetingListItem, "id" | "title" | "status" | "link" | "allowedActions">;
}

/** Join and Record, where each applies. */
export function MeetingButtons({ meeting }: MeetingButtonsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title } = meeting;
  const link = meeting.status === "cancelled" ? null : meeting.link;
  const canRecord = meeting.allowedActions.includes("record");

  if (!link && !canRecord) return null;
  return (
    <ButtonRow>
      {link && <JoinButton icon="video" link={link} title={title} />}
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
