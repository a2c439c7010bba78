import { useLayoutEffect } from "react";

import { getDeviceLanguage, i18n, type Language } from "../core/i18n";
import { useAppSelector } from "../store";
import { selectLanguage } from "../store/preferencesSlice";

/** Returns the selected language, or the device's until one is selected. */
export function useLanguage(): Language {
  return useAppSelector(selectLanguage) ?? getDeviceLanguage();
}

/** Keeps i18next on the language of `useLanguage`. */
export function useLanguagePreference(): void {
  const language = useLanguage();

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);
}
