import "./polyfills";

import { createInstance } from "i18next";
import { Settings } from "luxon";
import { initReactI18next } from "react-i18next";

import { getDeviceLanguage, getFormatLocale, LANGUAGES } from "./languages";
import { en } from "./locales/en";
import { es } from "./locales/es";
import { hi } from "./locales/hi";
import { kn } from "./locales/kn";
import { te } from "./locales/te";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

i18n.on("languageChanged", (language) => {
  Settings.defaultLocale = getFormatLocale(language);
});

void i18n.use(initReactI18next).init({
  resources: {
    en: { translation: en },
    hi: { translation: hi },
    te: { translation: te },
    kn: { translation: kn },
    es: { translation: es },
  },
  lng: getDeviceLanguage(),
  fallbackLng: "en",
  supportedLngs: LANGUAGES,
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

export { getDeviceLanguage, LANGUAGE_NAMES, LANGUAGES, type Language } from "./languages";
