import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../core/services";
import { showErrorToast, showToast } from "../../shared/components";

/** Returns a function that writes one file at a time and passes it to the share sheet. */
export function useFileExport(mimeType: string) {
  const { t } = useTranslation();
  const { files } = useServices();
  const [isExporting, setIsExporting] = useState(false);

  async function exportFile(writeFile: () => Promise<string>): Promise<void> {
    if (isExporting) return;
    setIsExporting(true);
    showToast(t("exports.preparing"), "neutral");
    try {
      await files.shareFile(await writeFile(), mimeType);
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsExporting(false);
    }
  }

  return { exportFile, isExporting };
}
