import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { getCalendars } from "expo-localization";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Platform, Pressable, StyleSheet, View } from "react-native";
import { Button, useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getFormatLocale } from "../i18n/languages";

type AndroidStep = "date" | "time";

/** A modal picker. It opens on mount and calls either `onConfirm` or `onDismiss`, once. */
export interface DatePickerProps {
  mode: "date" | "time" | "datetime";
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

export const DeviceDatePicker = Platform.OS === "android" ? AndroidDatePicker : IosDatePicker;

/** Android has no combined dialog, so "datetime" asks for the date and then the time. */
function AndroidDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps) {
  const confirm = useEffectEvent(onConfirm);
  const dismiss = useEffectEvent(onDismiss);
  // The dialogs keep the props of the first render: reopening one would reset the selection.
  const [options] = useState({ mode, value, minimumDate, maximumDate });

  useEffect(() => {
    let openStep: AndroidStep;

    function openDialog(step: AndroidStep, initialValue: Date) {
      openStep = step;
      DateTimePickerAndroid.open({
        ...options,
        mode: step,
        value: initialValue,
        is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
        onDismiss: () => dismiss(),
        onValueChange(_event, selectedValue) {
          if (options.mode === "datetime" && step === "date") openDialog("time", selectedValue);
          else confirm(selectedValue);
        },
      });
    }

    openDialog(options.mode === "time" ? "time" : "date", options.value);
    return () => void DateTimePickerAndroid.dismiss(openStep);
  }, [options]);

  return null;
}

function IosDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const { colors, dark } = useTheme();
  const insets = useSafeAreaInsets();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <Pressable
        accessible={false}
        onPress={onDismiss}
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      />
      <View
        style={[
          styles.drawer,
          { backgroundColor: colors.background, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.actions}>
          <Button contentStyle={styles.action} onPress={onDismiss}>
            {t("navigation.datePicker.cancel")}
          </Button>
          <Button contentStyle={styles.action} onPress={() => onConfirm(selectedValue)}>
            {t("navigation.datePicker.confirm")}
          </Button>
        </View>
        <DateTimePicker
          mode={mode}
          display={mode === "date" ? "inline" : "spinner"}
          value={selectedValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={getFormatLocale(i18n.language)}
          themeVariant={dark ? "dark" : "light"}
          onValueChange={(_event, changedValue) => setSelectedValue(changedValue)}
          style={styles.picker}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: 0 },
  drawer: { marginTop: "auto", borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  actions: { flexDirection: "row", justifyContent: "space-between", padding: 8 },
  action: { minHeight: 44 },
  picker: { alignSelf: "center" },
});
