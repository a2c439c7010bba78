import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentMember } from "../../../hooks/useCurrentMember";
import type { MeetingDetail } from "../../../shared/api/generated";
import { useCreateMeetingMutation, useUpdateMeetingMutation } from "../../../shared/api/meetings";
import { DateField, EditorScreen, showToast, TextField, useForm } from "../../../shared/components";
import { getChangedFields } from "../../../shared/utils/forms";
import { MembersField } from "../../admin/components/MembersField";
import {
  buildCreateBody,
  buildMeetingSchema,
  type MeetingValues,
  moveStart,
} from "../utils/meetingForm";
import { AgendaField } from "./AgendaField";
import { MeetingField } from "./MeetingField";

interface MeetingEditorProps {
  /** The meeting to edit; omitted for a new one. */
  meeting?: MeetingDetail;
  /** The meeting that a new one is prefilled from. */
  previousMeeting?: MeetingDetail;
  /** Called once, so that a refetch does not change the values that edits are compared with. */
  getInitialValues: () => MeetingValues;
  onSaved: (meeting: MeetingDetail) => void;
}

export function MeetingEditor({
  meeting,
  previousMeeting,
  getInitialValues,
  onSaved,
}: MeetingEditorProps) {
  const { t } = useTranslation();
  const currentMember = useCurrentMember();
  const [createMeeting] = useCreateMeetingMutation();
  const [updateMeeting] = useUpdateMeetingMutation();
  const [initialValues] = useState(getInitialValues);
  const sourceMeeting = meeting ?? previousMeeting;
  const newTitle = previousMeeting ? t("meetings.editor.nextTitle") : t("meetings.newMeeting");
  const form = useForm({
    initialValues,
    validationSchema: buildMeetingSchema(t),
    onSubmit: (values, idempotencyKey) =>
      meeting
        ? updateMeeting({
            id: meeting.id,
            meetingUpdate: getChangedFields(
              buildCreateBody(initialValues),
              buildCreateBody(values),
            ),
          }).unwrap()
        : createMeeting({ meetingCreate: { ...buildCreateBody(values), idempotencyKey } }).unwrap(),
    onSuccess(savedMeeting) {
      showToast(meeting ? t("meetings.editor.updated") : t("meetings.editor.created"));
      onSaved(savedMeeting);
    },
  });

  return (
    <EditorScreen title={meeting ? t("meetings.editor.editTitle") : newTitle} form={form}>
      <TextField name="title" label={t("meetings.editor.title")} />
      <DateField
        name="start"
        mode="datetime"
        label={t("meetings.editor.start")}
        onChange={(start) => form.setValues(moveStart(form.values, start))}
      />
      <DateField name="end" mode="datetime" label={t("meetings.editor.end")} />
      <MembersField
        name="participantIds"
        label={t("meetings.participants.title")}
        hint={t("meetings.editor.participantsHint")}
        knownMembers={sourceMeeting?.participants.map((participant) => participant.member)}
        excludedIds={[meeting?.createdBy ?? currentMember.id]}
      />
      <AgendaField name="agenda" />
      <TextField
        name="link"
        label={t("meetings.editor.link")}
        isOptional
        hint={t("meetings.editor.linkHint")}
        placeholder={t("meetings.editor.linkPlaceholder")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <MeetingField
        name="parentId"
        label={t("meetings.editor.parent")}
        isOptional
        hint={t("meetings.editor.parentHint")}
        knownMeeting={sourceMeeting?.parent ?? previousMeeting}
        excludedId={meeting?.id}
      />
    </EditorScreen>
  );
}
