import { DateTime } from "luxon";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";

import type { DatePickerProps } from "../../src/core/services/DatePicker";
import { radius, spacing, useTheme } from "../../src/core/theme";
import { Button } from "../../src/shared/components";

const INPUTS = {
  date: { type: "date", format: "yyyy-MM-dd" },
  time: { type: "time", format: "HH:mm" },
  datetime: { type: "datetime-local", format: "yyyy-MM-dd'T'HH:mm" },
};

/** An HTML input in a dialog. Playwright fills `getByTestId("date-picker")` and presses Done. */
export function BrowserDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { type, format } = INPUTS[mode];
  const initialValue = DateTime.fromJSDate(value);
  const [text, setText] = useState(initialValue.toFormat(format));

  // As on a phone, the part that `mode` does not edit is kept from `value`.
  const selectedValue = DateTime.fromISO(
    {
      date: `${text}T${initialValue.toISOTime({ includeOffset: false })}`,
      time: `${initialValue.toISODate()}T${text}`,
      datetime: text,
    }[mode],
  );

  return (
    <Modal transparent onRequestClose={onDismiss}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <View style={[styles.dialog, { backgroundColor: colors.overlay }]}>
          <input
            data-testid="date-picker"
            aria-label={mode}
            type={type}
            value={text}
            min={minimumDate && DateTime.fromJSDate(minimumDate).toFormat(format)}
            max={maximumDate && DateTime.fromJSDate(maximumDate).toFormat(format)}
            onChange={(event) => setText(event.target.value)}
            style={{ fontSize: 16, padding: spacing.md }}
          />
          <Button
            label={t("navigation.datePicker.confirm")}
            disabled={!selectedValue.isValid}
            onPress={() => onConfirm(selectedValue.toJSDate())}
          />
          <Button
            label={t("navigation.datePicker.cancel")}
            variant="secondary"
            onPress={onDismiss}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "center", padding: spacing.xxl },
  dialog: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.drawer },
});
