import { getLocales } from "expo-localization";
import { DateTime } from "luxon";

jest.mock("expo-localization", () => ({
  getLocales: jest.fn(() => [{ languageCode: "en", regionCode: "IN" }]),
}));

// Hermes lacks these, so the polyfills under test must supply them.
delete Intl.Locale;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
const { getDeviceLanguage, i18n } = jest.requireActual(".");

test("the default language is the first supported device language", () => {
  getLocales.mockReturnValueOnce([{ languageCode: "fr" }, { languageCode: "te" }]);
  expect(getDeviceLanguage()).toBe("te");
});

test("Spanish plurals work without native Intl.PluralRules", async () => {
  i18n.addResourceBundle("es", "test", {
    task_one: "{{count}} tarea",
    task_other: "{{count}} tareas",
  });
  await i18n.changeLanguage("es");
  expect([1, 2].map((count) => i18n.t("test:task", { count }))).toEqual(["1 tarea", "2 tareas"]);
});

test("an untranslated string falls back to English", async () => {
  i18n.addResourceBundle("en", "test", { untranslated: "English only" });
  await i18n.changeLanguage("kn");
  expect(i18n.t("test:untranslated")).toBe("English only");
});

test("luxon's relative times follow the language", async () => {
  await i18n.changeLanguage("kn");
  const base = DateTime.fromISO("2027-03-09T12:00:00Z");
  expect(base.minus({ hours: 2 }).toRelative({ base })).toBe("2 ಗಂಟೆಗಳ ಹಿಂದೆ");
});
