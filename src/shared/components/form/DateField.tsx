import { DateTime } from "luxon";
import { useState } from "react";

import { useServices } from "../../../core/services";
import { formatDate, formatDateTime, parseDateTime } from "../../utils/dates";
import type { FieldLabelProps } from "./Field";
import { PickerField } from "./PickerField";
import { useFormField } from "./useFormField";

interface DateFieldProps extends FieldLabelProps {
  name: string;
  /** The value is `YYYY-MM-DD` for `date`, and an ISO instant in UTC for `datetime`. */
  mode?: "date" | "datetime";
  minimumDate?: Date;
  maximumDate?: Date;
  /** Replaces the default update of the field, for a change that also moves another field. */
  onChange?: (value: string) => void;
}

export function DateField({
  name,
  mode = "date",
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps) {
  const { DatePicker } = useServices();
  const { value, error, setValue, markTouched } = useFormField<string>(name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const formatValue = mode === "date" ? formatDate : formatDateTime;

  function confirmDate(date: Date) {
    const dateTime = DateTime.fromJSDate(date);
    const nextValue =
      mode === "date" ? dateTime.toISODate() : dateTime.startOf("minute").toUTC().toISO();
    setIsPickerOpen(false);
    markTouched();
    if (nextValue) (onChange ?? setValue)(nextValue);
  }

  return (
    <>
      <PickerField
        text={value ? formatValue(value) : undefined}
        icon="calendar-days"
        error={error}
        onPress={() => setIsPickerOpen(true)}
        {...fieldProps}
      />
      {isPickerOpen && (
        <DatePicker
          mode={mode}
          value={value ? parseDateTime(value).toJSDate() : new Date()}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
