"""Model-written word lists and cue patterns, one module per language."""

from quorate.summaries.interface import Language
from quorate.summaries.languages.english import ENGLISH
from quorate.summaries.languages.hindi import HINDI
from quorate.summaries.languages.kannada import KANNADA
from quorate.summaries.languages.rules import LanguageRules
from quorate.summaries.languages.spanish import SPANISH
from quorate.summaries.languages.telugu import TELUGU

RULES_BY_LANGUAGE: dict[Language, LanguageRules] = {
    "en": ENGLISH,
    "hi": HINDI,
    "te": TELUGU,
    "kn": KANNADA,
    "es": SPANISH,
}
