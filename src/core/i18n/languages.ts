import { getLocales } from "expo-localization";

export const LANGUAGES = ["en", "hi", "te", "kn", "es"] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language; never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  hi: "हिन्दी",
  te: "తెలుగు",
  kn: "ಕನ್ನಡ",
  es: "Español",
};

export const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({
  value: language,
  label: LANGUAGE_NAMES[language],
}));

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first of the device's preferred languages that the app supports, else English. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find(isLanguage) ?? "en";
}

/** Adds the device's region to `language`, since the region decides date order and clock format. */
export function getFormatLocale(language: string): string {
  const { regionCode } = getLocales()[0];
  return regionCode ? `${language}-${regionCode}` : language;
}
