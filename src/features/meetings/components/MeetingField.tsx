import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { MeetingReference } from "../../../shared/api/generated";
import { useGetMeetingQuery } from "../../../shared/api/meetings";
import { type FieldLabelProps, PickerField, useFormField } from "../../../shared/components";
import { MeetingPickerDrawer } from "./MeetingPickerDrawer";

interface MeetingFieldProps extends FieldLabelProps {
  /** The form value is a meeting id, or "" for none. */
  name: string;
  /** Supplies the title of the initial value, which is otherwise requested. */
  knownMeeting?: MeetingReference | null;
  excludedId?: string;
  disabled?: boolean;
}

export function MeetingField({ name, knownMeeting, excludedId, ...fieldProps }: MeetingFieldProps) {
  const { t } = useTranslation();
  const { value: id, error, setValue } = useFormField<string>(name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pickedMeeting, setPickedMeeting] = useState<MeetingReference>();
  const localMeeting = [pickedMeeting, knownMeeting].find((meeting) => meeting?.id === id);
  const query = useGetMeetingQuery(id && !localMeeting ? { id } : skipToken);
  const fallbackTitle = query.isError ? t("meetings.detail.title") : t("common.loading");

  return (
    <>
      <PickerField
        text={id ? ((localMeeting ?? query.currentData)?.title ?? fallbackTitle) : undefined}
        placeholder={t("meetings.picker.placeholder")}
        error={error}
        onPress={() => setIsPickerOpen(true)}
        onClear={fieldProps.isOptional ? () => setValue("") : undefined}
        {...fieldProps}
      />
      <MeetingPickerDrawer
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={fieldProps.label}
        selectedId={id}
        excludedId={excludedId}
        onSelect={(meeting) => {
          setPickedMeeting(meeting);
          setValue(meeting.id);
        }}
      />
    </>
  );
}
