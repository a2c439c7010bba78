import type { DateTime } from "luxon";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../core/theme";
import {
  Drawer,
  Icon,
  InputButton,
  SelectDrawer,
  type SelectOption,
  Text,
} from "../../../shared/components";
import { formatDateRange } from "../../../shared/utils/dates";
import {
  type DateRange,
  type Preset,
  PRESETS,
  type RangeSelection,
  resolveRange,
} from "../dateRange";
import { CustomRangeForm } from "./CustomRangeForm";

interface RangePickerProps {
  selection: RangeSelection;
  /** The dates of the counts on screen, which offline can be those of an earlier day. */
  loadedRange: DateRange | undefined;
  now: DateTime;
  onChange: (selection: RangeSelection) => void;
}

export function RangePicker({ selection, loadedRange, now, onChange }: RangePickerProps) {
  const { t } = useTranslation();
  const [isPresetDrawerOpen, setIsPresetDrawerOpen] = useState(false);
  const [isCustomDrawerOpen, setIsCustomDrawerOpen] = useState(false);

  function formatDates(rangeSelection: RangeSelection): string {
    const { from, to } = resolveRange(rangeSelection, now);
    return formatDateRange(from, to, now);
  }

  const selectedOption = typeof selection === "string" ? selection : "custom";
  const name = t(`dashboard.range.${selectedOption}`);
  const dates = formatDates(loadedRange ?? selection);
  const options: SelectOption<Preset | "custom">[] = [
    ...PRESETS.map((preset) => ({
      value: preset,
      label: t(`dashboard.range.${preset}`),
      description: formatDates(preset),
    })),
    { value: "custom", label: t("dashboard.range.custom") },
  ];

  return (
    <>
      <InputButton
        aria-label={t("dashboard.range.label", { name, dates })}
        leading={<Icon name="calendar-days" size={18} />}
        onPress={() => setIsPresetDrawerOpen(true)}
        style={styles.button}
      >
        <View style={styles.texts}>
          <Text variant="labelStrong">{name}</Text>
          <Text variant="bodySmall" color="textMuted">
            {dates}
          </Text>
        </View>
      </InputButton>
      <SelectDrawer
        isOpen={isPresetDrawerOpen}
        onClose={() => setIsPresetDrawerOpen(false)}
        title={t("dashboard.range.title")}
        options={options}
        value={selectedOption}
        onSelect={(option) =>
          option === "custom" ? setIsCustomDrawerOpen(true) : onChange(option)
        }
      />
      <Drawer
        isOpen={isCustomDrawerOpen}
        onClose={() => setIsCustomDrawerOpen(false)}
        title={t("dashboard.range.custom")}
        isPadded
      >
        <CustomRangeForm
          initialRange={resolveRange(selection, now)}
          onSubmit={(range) => {
            setIsCustomDrawerOpen(false);
            onChange(range);
          }}
        />
      </Drawer>
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.gutter, marginTop: spacing.xs, marginBottom: spacing.sm },
  texts: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
