"""Telugu word lists and cue patterns.

Negation, questions and conditions are verb suffixes, so the cues list affirmative endings only.
"""

from quorate.summaries.languages.rules import LanguageRules, compile_phrases, parse_words

_PAST_ENDING = "(?:ాము|ాం|ారు)"
_FUTURE_ENDING = "(?:ాను|ా(?:ము|ం)|ారు|ాడు|ుంది)"

TELUGU = LanguageRules(
    fillers=parse_words("ఉమ్ హ్మ్ ఆఁ"),
    connectors=parse_words("సరే మరియు కానీ అలాగే"),
    stop_words=parse_words(
        """నేను మేము మనం మనము మీరు నువ్వు అతను ఆమె వారు వాళ్ళు ఇది అది ఈ ఆ నా మా మన మీ దీన్ని దాన్ని
        లో కి కు తో ను ని అని కూడా ఇంకా లేదా లేదు కాదు ఉంది ఉన్నాయి కోసం గురించి ఇప్పుడు చాలా ఒక"""
    ),
    generic_words=parse_words(
        """హలో నమస్కారం నమస్తే ధన్యవాదాలు అవును అందరికీ టెస్ట్
        ఒకటి రెండు మూడు నాలుగు ఐదు ఆరు ఏడు ఎనిమిది తొమ్మిది పది"""
    ),
    clause_end=compile_phrases(
        r"\S+(?:ాము|ాం|తాను|చాను|శాను|తారు|చారు|శారు|న్నారు|ాడు|ింది|తుంది|ాలి|ామా|ారా|ాలా|ిందా)",
        r"\S*లేదు|ఉంది|ఉన్నాయి|కాదు",
    ),
    binds_next=compile_phrases("ఒకవేళ|బహుశా|అని|ఈ|ఆ|మనం|మేము|నేను"),
    binds_previous=compile_phrases("అని|అనేది|అన్నది|అట|అంట|అంటే|అనుకుందాం|అనుకుంటా|అనుకుంటున్నాను|కదా|లేదా|ఏమో"),
    explicit_decision=compile_phrases(
        rf"(?:నిర్ణయించ|ఆమోదించ|అంగీకరించ|తీర్మానించ|తిరస్కరించ)(?:{_PAST_ENDING}|ింది|బడింది|డమైనది)",
        f"(?:నిర్ణయించుకున్న|నిర్ణయం తీసుకున్న|ఒప్పుకున్న|(?:ఖరారు|డిసైడ్) చేశ){_PAST_ENDING}",
        "ఆమోదం (?:పొందింది|లభించింది)|నిర్ణయం జరిగింది",
    ),
    explicit_task=compile_phrases(
        f"(?:పంపుత|పంపిస్త|రాస్త|సమర్పిస్త|సమీక్షిస్త|సంప్రదిస్త|చెల్లిస్త|చూసుకుంట){_FUTURE_ENDING}",
        f"(?:సిద్ధం|తయారు|పూర్తి|ఫోన్|కాల్|బుక్|అప్డేట్|షేర్|ఏర్పాటు|మెయిల్) చేస్త{_FUTURE_ENDING}",
        f"బాధ్యత తీసుకుంట{_FUTURE_ENDING}",
    ),
    question=compile_phrases("ఎవరు|ఎప్పుడు|ఎందుకు|ఎలా|ఎక్కడ|ఏమి|ఏం|ఏమిటి|కదా", r"\S+(?:ామా|ారా|ాలా|ిందా)$|లేదా$"),
    condition=compile_phrases(r"ఒకవేళ|అనుకుందాం|\S+(?:స్తే|ితే|ంటే|పోతే)"),
    hedge=compile_phrases(r"బహుశా|\S*ఏమో|\S+ేమో|అనుకుంటా|అనుకుంటున్నాను"),
    attribution=compile_phrases(
        r"(?:పత్రిక|వార్తల|వారి) ప్రకారం|పుకారు|^(?:సాధారణంగా|(?:గత|పోయిన) (?:సంవత్సరం|ఏడాది|నెల))"
    ),
    veto_before_cue=compile_phrases("ఎవరూ|ఏమీ"),
    # A quotative after the cue makes it reported speech.
    veto_after_cue=compile_phrases(r"\S*లేదు|కాదు|అనుకోను", "^(?:అని|అనేది|అన్నది|అట|అంట)"),
)
