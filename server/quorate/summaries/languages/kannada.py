"""Kannada word lists and cue patterns.

Negation, questions and conditions are verb suffixes, so the cues list affirmative endings only.
"""

from quorate.summaries.languages.rules import LanguageRules, compile_phrases, parse_words

_PAST_ENDING = "(?:ಿದ್ದೇವೆ|ಿದೆವು|ಿದ್ದೀವಿ|ಿದ್ದಾರೆ|ಿದರು|ಿದೆ|ಿತು|ಲಾಗಿದೆ|ಲಾಯಿತು)"
_FUTURE_ENDING = "(?:ುತ್ತೇನೆ|ುತ್ತೇವೆ|ುತ್ತಾರೆ|ುತ್ತಾನೆ|ುತ್ತಾಳೆ|ುವೆ|ುವೆನು|್ತೀನಿ|್ತೇನೆ|್ತಾರೆ)"
_QUESTION_ENDING = "(?:ವೆಯೇ|ವೆಯಾ|ದೆಯೇ|ದೆಯಾ|ರೆಯೇ|ಬೇಕೇ|ಬೇಕೆ|ಬೇಕಾ|ೋಣವೇ|ೋಣವಾ|ೀರಾ)"

KANNADA = LanguageRules(
    fillers=parse_words("ಉಮ್ ಹ್ಮ್ ಅಂ"),
    connectors=parse_words("ಸರಿ ಮತ್ತು ಆದರೆ ಹಾಗೂ"),
    stop_words=parse_words(
        """ನಾನು ನಾವು ನೀವು ನೀನು ಅವನು ಅವಳು ಅವರು ಇದು ಅದು ಈ ಆ ನನ್ನ ನಮ್ಮ ನಿಮ್ಮ ಇದನ್ನು ಅದನ್ನು ಎಂದು ಅಂತ
        ಕೂಡ ಇನ್ನೂ ಅಥವಾ ಇಲ್ಲ ಅಲ್ಲ ಇದೆ ಇವೆ ಬಗ್ಗೆ ಈಗ ತುಂಬಾ ಜೊತೆ ಮೇಲೆ"""
    ),
    generic_words=parse_words(
        """ಹಲೋ ನಮಸ್ಕಾರ ಧನ್ಯವಾದ ಧನ್ಯವಾದಗಳು ಹೌದು ಎಲ್ಲರಿಗೂ ಟೆಸ್ಟ್
        ಒಂದು ಎರಡು ಮೂರು ನಾಲ್ಕು ಐದು ಆರು ಏಳು ಎಂಟು ಒಂಬತ್ತು ಹತ್ತು"""
    ),
    clause_end=compile_phrases(
        r"\S+(?:ೇವೆ|ೇನೆ|ೀನಿ|ೀವಿ|ತಾರೆ|ದಾರೆ|ತಾನೆ|ತಾಳೆ|ಿದೆ|ತ್ತದೆ|ಿಲ್ಲ|ಯಿತು|ೆವು|ಬೇಕು|ೋಣ)",
        rf"\S+{_QUESTION_ENDING}|ಇದೆ|ಇವೆ|ಇಲ್ಲ",
    ),
    binds_next=compile_phrases("ವೇಳೆ|ಬಹುಶಃ|ಎಂದು|ಅಂತ|ಈ|ಆ|ನಾವು|ನಾನು"),
    binds_previous=compile_phrases("ಎಂದು|ಅಂತ|ಅಂತೆ|ಎಂಬುದು|ಎಂಬ|ಎಂದರೆ|ಅಂದರೆ|ಅಲ್ಲವೇ|ಅಲ್ವಾ|ತಾನೇ|ಅನಿಸುತ್ತದೆ|ಏನೋ"),
    explicit_decision=compile_phrases(
        f"(?:ನಿರ್ಧರಿಸ|ತೀರ್ಮಾನಿಸ|ಅನುಮೋದಿಸ|ಅಂಗೀಕರಿಸ|ತಿರಸ್ಕರಿಸ|ಒಪ್ಪ){_PAST_ENDING}",
        f"(?:(?:ನಿರ್ಧಾರ|ತೀರ್ಮಾನ|ಡಿಸೈಡ್) ಮಾಡ|(?:ಅನುಮೋದನೆ|ಒಪ್ಪಿಗೆ) ನೀಡ){_PAST_ENDING}",
        "(?:ನಿರ್ಧಾರ (?:ತೆಗೆದು|ಕೈ)|ಒಪ್ಪಿ)[ಕಗ]ೊಂಡಿದ್ದೇವೆ|(?:ನಿರ್ಧಾರ|ತೀರ್ಮಾನ)ವಾ(?:ಗಿದೆ|ಯಿತು)",
    ),
    explicit_task=compile_phrases(
        "(?:ಕಳುಹಿಸ|ಕಳಿಸ|ಬರೆಯ|ಸಿದ್ಧಪಡಿಸ|ತಯಾರಿಸ|ಸಲ್ಲಿಸ|ಪರಿಶೀಲಿಸ|ಸಂಪರ್ಕಿಸ|ಮುಗಿಸ|ಪೂರ್ಣಗೊಳಿಸ|ಪಾವತಿಸ"
        f"|ನೋಡಿಕೊಳ್ಳ|ವಹಿಸಿಕೊಳ್ಳ){_FUTURE_ENDING}",
        f"(?:ಕರೆ|ಫೋನ್|ಬುಕ್|ಅಪ್ಡೇಟ್|ಶೇರ್|ವ್ಯವಸ್ಥೆ|ಸಿದ್ಧ|ಮೇಲ್) ಮಾಡ{_FUTURE_ENDING}",
    ),
    question=compile_phrases(
        "ಯಾರು|ಯಾವಾಗ|ಏಕೆ|ಯಾಕೆ|ಹೇಗೆ|ಎಲ್ಲಿ|ಏನು|ಅಲ್ಲವೇ|ಅಲ್ವಾ|ತಾನೇ", rf"\S+{_QUESTION_ENDING}$"
    ),
    condition=compile_phrases(r"ಒಂದು ?ವೇಳೆ|(?!ಆದರೆ )\S+(?:ದರೆ|ದ್ರೆ|ಟ್ಟರೆ|ಕ್ಕರೆ|ಂಡರೆ)"),
    hedge=compile_phrases(r"ಬಹುಶಃ|ಏನೋ|ಅನಿಸುತ್ತದೆ|\S+ಬಹುದು"),
    attribution=compile_phrases(
        "(?:ಪತ್ರಿಕೆಯ|ಸುದ್ದಿಯ|ಅವರ) ಪ್ರಕಾರ|ವದಂತಿ|^(?:ಸಾಮಾನ್ಯವಾಗಿ|(?:ಕಳೆದ|ಹೋದ) (?:ವರ್ಷ|ತಿಂಗಳು))"
    ),
    veto_before_cue=compile_phrases("ಯಾರೂ|ಏನೂ"),
    # A quotative after the cue makes it reported speech.
    veto_after_cue=compile_phrases(r"\S+ಿಲ್ಲ|ಇಲ್ಲ|ಅಲ್ಲ", "^(?:ಎಂದು|ಅಂತ|ಅಂತೆ|ಎಂಬುದು|ಎಂಬ)"),
)
