import { useLocales } from "expo-localization";
import { DateTime } from "luxon";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../../core/theme";
import { IconButton } from "../../../shared/components";
import { useAppDispatch } from "../../../store";
import { downloadFile } from "../../../store/transferThunks";
import { buildFileName } from "../fileName";
import { useFileExport } from "../useFileExport";

interface CsvExportButtonProps {
  resource: "tasks" | "risks" | "audit-events";
  /** The start of the file name. */
  name: string;
  /** The query parameters of the list on screen. */
  criteria: Record<string, string | number | boolean | null | undefined>;
}

/** The last control of a list's toolbar. */
export function CsvExportButton({ resource, name, criteria }: CsvExportButtonProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { exportFile, isExporting } = useFileExport("text/csv");
  // Excel splits columns at semicolons in regions that write a decimal comma.
  const delimiter = useLocales()[0].decimalSeparator === "," ? "semicolon" : "comma";

  function downloadCsv() {
    const params = Object.fromEntries(
      Object.entries({ ...criteria, delimiter })
        .filter(([, value]) => value !== undefined && value !== null)
        .map(([key, value]) => [key, String(value)]),
    );
    const fileName = buildFileName(name, DateTime.now(), "csv");
    return dispatch(downloadFile({ path: `/exports/${resource}`, params, fileName }));
  }

  return (
    <IconButton
      icon="share"
      iconSize={18}
      color="textSecondary"
      label={t("exports.csv")}
      disabled={isExporting}
      onPress={() => void exportFile(downloadCsv)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the icon with the gutter while the target stays 44 points wide.
  button: { marginHorizontal: -spacing.md },
});
