// Hermes lacks Intl.Locale, Intl.PluralRules and Intl.RelativeTimeFormat. The order matters.
import "@formatjs/intl-locale/polyfill.js";
import "@formatjs/intl-pluralrules/polyfill.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/es.js";
import "@formatjs/intl-pluralrules/locale-data/hi.js";
import "@formatjs/intl-pluralrules/locale-data/kn.js";
import "@formatjs/intl-pluralrules/locale-data/te.js";
import "@formatjs/intl-relativetimeformat/polyfill.js";
import "@formatjs/intl-relativetimeformat/locale-data/en.js";
import "@formatjs/intl-relativetimeformat/locale-data/es.js";
import "@formatjs/intl-relativetimeformat/locale-data/hi.js";
import "@formatjs/intl-relativetimeformat/locale-data/kn.js";
import "@formatjs/intl-relativetimeformat/locale-data/te.js";
