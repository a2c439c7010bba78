import { useLayoutEffect } from "react";

import { getDeviceLanguage, i18n } from "../core/i18n";
import { useAppSelector } from "../store";
import { selectLanguage } from "../store/preferencesSlice";

/** Keeps i18next on the selected language, or on the device's until one is selected. */
export function useLanguagePreference(): void {
  const language = useAppSelector(selectLanguage) ?? getDeviceLanguage();

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);
}
