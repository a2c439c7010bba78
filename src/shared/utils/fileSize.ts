import { Settings } from "luxon";

import { i18n } from "../../core/i18n";

const UNITS = ["bytes", "kilobytes", "megabytes", "gigabytes"] as const;
const UNIT_FACTOR = 1024;

/** "512 B", "48 KB" or "2.5 MB", in binary multiples like the upload limits. */
export function formatFileSize(sizeBytes: number): string {
  let size = sizeBytes;
  let unitIndex = 0;
  while (Math.round(size) >= UNIT_FACTOR && unitIndex < UNITS.length - 1) {
    size /= UNIT_FACTOR;
    unitIndex += 1;
  }
  const maximumFractionDigits = unitIndex >= UNITS.indexOf("megabytes") ? 1 : 0;
  return i18n.t(`common.fileSize.${UNITS[unitIndex]}`, {
    size: size.toLocaleString(Settings.defaultLocale, { maximumFractionDigits }),
  });
}
