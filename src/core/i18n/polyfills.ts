// Hermes lacks Intl.Locale and Intl.PluralRules, which i18next needs for plurals. The order matters.
import "@formatjs/intl-locale/polyfill.js";
import "@formatjs/intl-pluralrules/polyfill.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/es.js";
import "@formatjs/intl-pluralrules/locale-data/hi.js";
import "@formatjs/intl-pluralrules/locale-data/kn.js";
import "@formatjs/intl-pluralrules/locale-data/te.js";
