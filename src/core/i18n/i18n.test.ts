import { getLocales } from "expo-localization";
import { DateTime } from "luxon";

jest.mock("expo-localization", () => ({
  getLocales: jest.fn(() => [{ languageCode: "en", regionCode: "IN" }]),
}));

// Hermes lacks these, so the app must supply them or work without them.
delete Intl.Locale;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
const { getDeviceLanguage, i18n } = jest.requireActual(".");
const { formatDate, formatDuration, formatTimeAgo } = jest.requireActual(
  "../../shared/utils/dates",
);
const { formatFileSize } = jest.requireActual("../../shared/utils/fileSize");

test("the default language is the first supported device language", () => {
  getLocales.mockReturnValueOnce([{ languageCode: "fr" }, { languageCode: "te" }]);
  expect(getDeviceLanguage()).toBe("te");
});

test("Spanish plurals work without native Intl.PluralRules", async () => {
  await i18n.changeLanguage("es");
  expect([1, 2].map((count) => i18n.t("tasks.count", { count }))).toEqual(["1 tarea", "2 tareas"]);
});

test("an untranslated string falls back to English", async () => {
  i18n.addResourceBundle("en", "test", { untranslated: "English only" });
  await i18n.changeLanguage("kn");
  expect(i18n.t("test:untranslated")).toBe("English only");
});

test("the Hindi singular form shows a count of 0", async () => {
  await i18n.changeLanguage("hi");
  expect(i18n.t("common.peopleCount", { count: 0 })).toBe("0 व्यक्ति");
});

test.each([
  ["hi", /मार्च/, "2 घंटे पहले", "45 मिनट"],
  ["te", /మార్చి/, "2 గంటల క్రితం", "45 నిమి."],
  ["kn", /ಮಾರ್ಚ್/, "2 ಗಂಟೆ ಹಿಂದೆ", "45 ನಿಮಿಷ"],
  ["es", /9 mar/, "hace 2 h", "45 min"],
])("dates and durations are formatted in %s", async (language, date, timeAgo, duration) => {
  await i18n.changeLanguage(language);
  const now = DateTime.fromISO("2027-03-09T12:00");
  expect(formatDate(now, now)).toMatch(date);
  expect(formatTimeAgo(now.minus({ hours: 2 }), now)).toBe(timeAgo);
  expect(formatDuration(2700)).toBe(duration);
});

test("a Spanish file size has a decimal comma", async () => {
  await i18n.changeLanguage("es");
  expect(formatFileSize(2_621_440)).toBe("2,5 MB");
});
