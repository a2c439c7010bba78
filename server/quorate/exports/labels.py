"""Column headings and values of CSV exports. The translations are model-written."""

from quorate.members.models import Locale

_LOCALES = (Locale.EN, Locale.HI, Locale.TE, Locale.KN, Locale.ES)

_TRANSLATIONS = {
    "id": ("Reference", "संदर्भ", "సూచిక", "ಉಲ್ಲೇಖ", "Referencia"),
    "title": ("Title", "शीर्षक", "శీర్షిక", "ಶೀರ್ಷಿಕೆ", "Título"),
    "description": ("Description", "विवरण", "వివరణ", "ವಿವರಣೆ", "Descripción"),
    "status": ("Status", "स्थिति", "స్థితి", "ಸ್ಥಿತಿ", "Estado"),
    "priority": ("Priority", "प्राथमिकता", "ప్రాధాన్యత", "ಆದ್ಯತೆ", "Prioridad"),
    "due_date": ("Due date", "नियत तारीख", "గడువు తేదీ", "ಗಡುವು ದಿನಾಂಕ", "Fecha límite"),
    "assignee": ("Assignee", "ज़िम्मेदार", "బాధ్యులు", "ಜವಾಬ್ದಾರರು", "Responsable"),
    "reviewer": ("Reviewer", "समीक्षक", "సమీక్షకులు", "ಪರಿಶೀಲಕರು", "Revisor"),
    "meeting": ("Meeting", "बैठक", "సమావేశం", "ಸಭೆ", "Reunión"),
    "parent_task": ("Parent task", "मुख्य कार्य", "ప్రధాన పని", "ಮುಖ್ಯ ಕಾರ್ಯ", "Tarea principal"),
    "probability": ("Probability", "संभावना", "సంభావ్యత", "ಸಂಭವನೀಯತೆ", "Probabilidad"),
    "severity": ("Severity", "गंभीरता", "తీవ్రత", "ತೀವ್ರತೆ", "Gravedad"),
    "score": ("Score", "स्कोर", "స్కోరు", "ಅಂಕ", "Puntuación"),
    "level": ("Level", "स्तर", "స్థాయి", "ಮಟ್ಟ", "Nivel"),
    "owner": ("Owner", "प्रभारी", "బాధ్యులు", "ಉಸ್ತುವಾರಿ", "Responsable"),
    "mitigation": ("Mitigation", "रोकथाम", "నివారణ", "ತಡೆಗಟ್ಟುವಿಕೆ", "Mitigación"),
    "contingency": ("Contingency", "आकस्मिक योजना", "ప్రత్యామ్నాయ ప్రణాళిక", "ಪರ್ಯಾಯ ಯೋಜನೆ", "Contingencia"),
    "time": ("Time", "समय", "సమయం", "ಸಮಯ", "Fecha y hora"),
    "actor": ("Member", "सदस्य", "సభ్యులు", "ಸದಸ್ಯರು", "Miembro"),
    "action": ("Action", "कार्रवाई", "చర్య", "ಕ್ರಿಯೆ", "Acción"),
    "type": ("Type", "प्रकार", "రకం", "ಪ್ರಕಾರ", "Tipo"),
    "field": ("Field", "फ़ील्ड", "ఫీల్డ్", "ಕ್ಷೇತ್ರ", "Campo"),
    "old_value": ("Old value", "पुराना मान", "పాత విలువ", "ಹಳೆಯ ಮೌಲ್ಯ", "Valor anterior"),
    "new_value": ("New value", "नया मान", "కొత్త విలువ", "ಹೊಸ ಮೌಲ್ಯ", "Valor nuevo"),
    "open": ("Open", "खुला", "తెరిచి ఉంది", "ತೆರೆದಿದೆ", "Abierta"),
    "in_progress": ("In progress", "जारी", "జరుగుతోంది", "ಪ್ರಗತಿಯಲ್ಲಿದೆ", "En curso"),
    "in_review": ("In review", "समीक्षा में", "సమీక్షలో", "ಪರಿಶೀಲನೆಯಲ್ಲಿದೆ", "En revisión"),
    "done": ("Done", "पूर्ण", "పూర్తయింది", "ಪೂರ್ಣಗೊಂಡಿದೆ", "Hecha"),
    "cancelled": ("Cancelled", "रद्द", "రద్దయింది", "ರದ್ದಾಗಿದೆ", "Cancelada"),
    "low": ("Low", "कम", "తక్కువ", "ಕಡಿಮೆ", "Baja"),
    "medium": ("Medium", "मध्यम", "మధ్యస్థం", "ಮಧ್ಯಮ", "Media"),
    "high": ("High", "उच्च", "అధికం", "ಹೆಚ್ಚು", "Alta"),
    "critical": ("Critical", "गंभीर", "అత్యంత కీలకం", "ಗಂಭೀರ", "Crítica"),
    "level_low": ("Low", "कम", "తక్కువ", "ಕಡಿಮೆ", "Bajo"),
    "level_medium": ("Medium", "मध्यम", "మధ్యస్థం", "ಮಧ್ಯಮ", "Medio"),
    "level_high": ("High", "उच्च", "అధికం", "ಹೆಚ್ಚು", "Alto"),
    "level_critical": ("Critical", "गंभीर", "అత్యంత కీలకం", "ಗಂಭೀರ", "Crítico"),
    "identified": ("Identified", "पहचाना गया", "గుర్తించబడింది", "ಗುರುತಿಸಲಾಗಿದೆ", "Identificado"),
    "monitoring": ("Monitoring", "निगरानी में", "పర్యవేక్షణలో", "ನಿಗಾದಲ್ಲಿದೆ", "En seguimiento"),
    "mitigating": ("Mitigating", "रोकथाम जारी", "నివారణలో", "ತಡೆಗಟ್ಟಲಾಗುತ್ತಿದೆ", "En mitigación"),
    "closed": ("Closed", "बंद", "ముగిసింది", "ಮುಚ್ಚಲಾಗಿದೆ", "Cerrado"),
}  # fmt: skip


def get_labels(locale: Locale) -> dict[str, str]:
    locale_index = _LOCALES.index(locale)
    return {key: translations[locale_index] for key, translations in _TRANSLATIONS.items()}
