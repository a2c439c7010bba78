import { skipToken } from "@reduxjs/toolkit/query";
import { DateTime } from "luxon";
import { useTranslation } from "react-i18next";

import type { PageProps } from "../../../core/navigation/routes";
import { useCurrentMember } from "../../../hooks/useCurrentMember";
import { useEditedRecord } from "../../../hooks/useEditedRecord";
import { useScreenMasking } from "../../../hooks/useScreenMasking";
import { useGetMeetingQuery } from "../../../shared/api/meetings";
import { QueryView, Screen } from "../../../shared/components";
import { MeetingEditor } from "../components/MeetingEditor";
import { buildEditValues, buildNewValues, buildNextValues } from "../utils/meetingForm";

export function MeetingEditorPage({ navigation, route }: PageProps<"MeetingEditor">) {
  const { t } = useTranslation();
  const { meetingId, parentId, previousId } = route.params;
  const currentMember = useCurrentMember();
  const sourceId = meetingId ?? previousId;
  const query = useGetMeetingQuery(sourceId ? { id: sourceId } : skipToken);
  const meeting = useEditedRecord(sourceId, query);
  useScreenMasking();

  function openCreatedMeeting({ id }: { id: string }) {
    navigation.replace("MeetingDetail", { meetingId: id });
  }

  if (!sourceId) {
    return (
      <MeetingEditor
        getInitialValues={() => buildNewValues(DateTime.now(), parentId)}
        onSaved={openCreatedMeeting}
      />
    );
  }
  if (!meeting) {
    return (
      <Screen
        title={meetingId ? t("meetings.editor.editTitle") : t("meetings.editor.nextTitle")}
        backButton="close"
      >
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (!meetingId) {
    return (
      <MeetingEditor
        previousMeeting={meeting}
        getInitialValues={() => buildNextValues(meeting, currentMember.id)}
        onSaved={openCreatedMeeting}
      />
    );
  }
  return (
    <MeetingEditor
      meeting={meeting}
      getInitialValues={() => buildEditValues(meeting)}
      onSaved={() => navigation.goBack()}
    />
  );
}
