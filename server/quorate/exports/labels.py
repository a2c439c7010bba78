"""Column headings and values of CSV exports. The translations are model-written."""

from quorate.members.models import Locale

_LOCALES = (Locale.EN, Locale.HI, Locale.TE, Locale.KN, Locale.ES)

_TRANSLATIONS = {
    "id": ("Reference", "संदर्भ", "సూచిక", "ಉಲ್ಲೇಖ", "Referencia"),
    "title": ("Title", "शीर्षक", "శీర్షిక", "ಶೀರ್ಷಿಕೆ", "Título"),
    "description": ("Description", "विवरण", "వివరణ", "ವಿವರಣೆ", "Descripción"),
    "status": ("Status", "स्थिति", "స్థితి", "ಸ್ಥಿತಿ", "Estado"),
    "priority": ("Priority", "प्राथमिकता", "ప్రాధాన్యత", "ಆದ್ಯತೆ", "Prioridad"),
    "due_date": ("Due date", "डेडलाइन", "గడువు", "ಗಡುವು", "Fecha límite"),
    "assignee": ("Assignee", "ज़िम्मेदार", "బాధ్యులు", "ಹೊಣೆಗಾರರು", "Responsable"),
    "reviewer": ("Reviewer", "समीक्षक", "రివ్యూయర్", "ಪರಿಶೀಲಕರು", "Revisa"),
    "meeting": ("Meeting", "मीटिंग", "మీటింగ్", "ಸಭೆ", "Reunión"),
    "parent_task": ("Parent task", "मुख्य टास्क", "ప్రధాన టాస్క్", "ಮೂಲ ಕಾರ್ಯ", "Tarea principal"),
    "probability": ("Probability", "संभावना", "అవకాశం", "ಸಾಧ್ಯತೆ", "Probabilidad"),
    "severity": ("Severity", "गंभीरता", "తీవ్రత", "ತೀವ್ರತೆ", "Gravedad"),
    "score": ("Score", "स्कोर", "స్కోర్", "ಸ್ಕೋರ್", "Puntuación"),
    "level": ("Level", "स्तर", "స్థాయి", "ಮಟ್ಟ", "Nivel"),
    "owner": ("Owner", "प्रभारी", "ఇన్‌చార్జ్", "ಉಸ್ತುವಾರಿ", "Responsable"),
    "mitigation": ("Mitigation", "रोकथाम योजना", "నివారణ ప్లాన్", "ತಡೆ ಯೋಜನೆ", "Mitigación"),
    "contingency": ("Contingency", "बैकअप योजना", "బ్యాకప్ ప్లాన్", "ಪರ್ಯಾಯ ಯೋಜನೆ", "Contingencia"),
    "time": ("Time", "समय", "సమయం", "ಸಮಯ", "Fecha y hora"),
    "actor": ("Member", "सदस्य", "సభ్యులు", "ಸದಸ್ಯರು", "Miembro"),
    "action": ("Action", "कार्रवाई", "చర్య", "ಕ್ರಿಯೆ", "Acción"),
    "type": ("Type", "प्रकार", "రకం", "ಪ್ರಕಾರ", "Tipo"),
    "field": ("Field", "फ़ील्ड", "ఫీల్డ్", "ಕ್ಷೇತ್ರ", "Campo"),
    "old_value": ("Old value", "पुराना मान", "పాత విలువ", "ಹಳೆಯ ಮೌಲ್ಯ", "Valor anterior"),
    "new_value": ("New value", "नया मान", "కొత్త విలువ", "ಹೊಸ ಮೌಲ್ಯ", "Valor nuevo"),
    "open": ("Open", "बाकी", "పెండింగ్", "ಬಾಕಿ", "Pendiente"),
    "in_progress": ("In progress", "जारी", "జరుగుతోంది", "ಪ್ರಗತಿಯಲ್ಲಿ", "En curso"),
    "in_review": ("In review", "समीक्षा में", "రివ్యూలో", "ಪರಿಶೀಲನೆಯಲ್ಲಿ", "En revisión"),
    "done": ("Done", "पूरा", "పూర్తయింది", "ಮುಗಿದಿದೆ", "Hecha"),
    "cancelled": ("Cancelled", "रद्द", "రద్దయింది", "ರದ್ದಾಗಿದೆ", "Cancelada"),
    "low": ("Low", "कम", "తక్కువ", "ಕಡಿಮೆ", "Baja"),
    "medium": ("Medium", "मध्यम", "మధ్యస్థం", "ಮಧ್ಯಮ", "Media"),
    "high": ("High", "उच्च", "ఎక్కువ", "ಹೆಚ್ಚು", "Alta"),
    "critical": ("Critical", "अति ज़रूरी", "అత్యవసరం", "ತುರ್ತು", "Crítica"),
    "level_low": ("Low", "कम", "తక్కువ", "ಕಡಿಮೆ", "Bajo"),
    "level_medium": ("Medium", "मध्यम", "మధ్యస్థం", "ಮಧ್ಯಮ", "Medio"),
    "level_high": ("High", "उच्च", "ఎక్కువ", "ಹೆಚ್ಚು", "Alto"),
    "level_critical": ("Critical", "गंभीर", "తీవ్రం", "ಗಂಭೀರ", "Crítico"),
    "identified": ("Identified", "पहचाना गया", "గుర్తించారు", "ಗುರುತಿಸಲಾಗಿದೆ", "Identificado"),
    "monitoring": ("Monitoring", "निगरानी में", "పర్యవేక్షణలో", "ನಿಗಾದಲ್ಲಿದೆ", "En seguimiento"),
    "mitigating": ("Mitigating", "रोकथाम जारी", "నివారణలో", "ಕ್ರಮ ಜಾರಿ", "En mitigación"),
    "closed": ("Closed", "बंद", "ముగిసింది", "ಮುಕ್ತಾಯ", "Cerrado"),
}  # fmt: skip


def get_labels(locale: Locale) -> dict[str, str]:
    locale_index = _LOCALES.index(locale)
    return {key: translations[locale_index] for key, translations in _TRANSLATIONS.items()}
