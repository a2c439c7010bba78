import { skipToken } from "@reduxjs/toolkit/query";
import { DateTime } from "luxon";
import { useTranslation } from "react-i18next";

import type { PageProps } from "../../../core/navigation/routes";
import { useScreenMasking } from "../../../hooks/useScreenMasking";
import { useGetMeetingQuery } from "../../../shared/api/meetings";
import { QueryView, Screen } from "../../../shared/components";
import { MeetingEditor } from "../components/MeetingEditor";
import { buildEditValues, buildNewValues } from "../utils/meetingForm";

export function MeetingEditorPage({ navigation, route }: PageProps<"MeetingEditor">) {
  const { t } = useTranslation();
  const { meetingId, parentId } = route.params;
  const query = useGetMeetingQuery(meetingId ? { id: meetingId } : skipToken);
  const meeting = query.currentData;
  useScreenMasking();

  if (!meetingId) {
    return (
      <MeetingEditor
        getInitialValues={() => buildNewValues(DateTime.now(), parentId)}
        onSaved={({ id }) => navigation.replace("MeetingDetail", { meetingId: id })}
      />
    );
  }
  if (!meeting) {
    return (
      <Screen title={t("meetings.editor.editTitle")} backButton="close">
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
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
