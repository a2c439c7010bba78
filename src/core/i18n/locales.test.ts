import { i18n, LANGUAGES } from ".";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(resources, prefix = "") {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function getStrings(language) {
  return Object.fromEntries(flattenStrings(i18n.getResourceBundle(language, "translation")));
}

function getPlaceholders(text) {
  return (text.match(/{{.*?}}/g) ?? []).sort().join();
}

const englishStrings = getStrings("en");

/** Returns the `_other` form of a plural key, and undefined for a code such as `too_many`. */
function getEnglishPlural(key) {
  return PLURAL_SUFFIX.test(key) ? englishStrings[key.replace(PLURAL_SUFFIX, "_other")] : undefined;
}

describe.each(LANGUAGES)("%s", (language) => {
  const strings = getStrings(language);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expectedKeys = Object.keys(englishStrings).flatMap((key) =>
    getEnglishPlural(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : [key],
  );

  test("has every English key, in each of its plural forms", () => {
    expect(expectedKeys.filter((key) => !strings[key])).toEqual([]);
  });

  test("has no key that English lacks", () => {
    expect(Object.keys(strings).filter((key) => !expectedKeys.includes(key))).toEqual([]);
  });

  test("has the placeholders of the English strings", () => {
    const mismatchedKeys = Object.keys(strings).filter((key) => {
      const englishText = getEnglishPlural(key) ?? englishStrings[key];
      return englishText && getPlaceholders(strings[key]) !== getPlaceholders(englishText);
    });
    expect(mismatchedKeys).toEqual([]);
  });
});
