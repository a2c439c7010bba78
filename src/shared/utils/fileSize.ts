import { Settings } from "luxon";

import { i18n } from "../../core/i18n";

const KIBIBYTE = 1024;
const MEBIBYTE = 1024 * KIBIBYTE;

function formatNumber(value: number, maximumFractionDigits: number): string {
  return value.toLocaleString(Settings.defaultLocale, { maximumFractionDigits });
}

/** "512 B", "48 KB" or "2.5 MB", in binary multiples like the upload limits. */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < KIBIBYTE) {
    return i18n.t("common.fileSize.bytes", { size: formatNumber(sizeBytes, 0) });
  }
  if (sizeBytes < 1000 * KIBIBYTE) {
    return i18n.t("common.fileSize.kilobytes", { size: formatNumber(sizeBytes / KIBIBYTE, 0) });
  }
  return i18n.t("common.fileSize.megabytes", { size: formatNumber(sizeBytes / MEBIBYTE, 1) });
}
