"""Text normalisation for matching."""

import re
import unicodedata

# Latin combining accents and zero-width characters. Indic vowel signs distinguish words and stay.
_IGNORED_CHARACTERS = re.compile("[\u0300-\u036f\u200b-\u200d\u2060\ufeff]")


def normalise_text(text: str) -> str:
    """Remove differences of case, Latin accents and Unicode form."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    return unicodedata.normalize("NFC", _IGNORED_CHARACTERS.sub("", decomposed))
