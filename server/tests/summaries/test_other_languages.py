"""Hindi, Telugu, Kannada and Spanish. The sentences are model-written."""

import re
import unicodedata

import pytest

from quorate.summaries import Segment, get_summariser

SENTENCES = {
    "hi": {
        "decision": "हमने नया दफ़्तर किराए पर लेने का फ़ैसला किया है।",
        "negative_decision": "हमने तय किया है कि अनुबंध का नवीनीकरण नहीं करेंगे।",
        "task": "रवि शुक्रवार तक रिपोर्ट भेजेगा।",
        "greeting": "नमस्ते, एक दो",
        "rejected": [
            "हमने इमारत बेचने का फ़ैसला नहीं किया है।",
            "मैं रिपोर्ट नहीं भेजूंगा।",
            "क्या हमने बजट मंज़ूर किया है?",
            "रिपोर्ट कौन भेजेगा?",
            "अगर बजट पास हुआ तो मैं रिपोर्ट भेजूंगा।",
            "शायद रवि रिपोर्ट भेजेगा।",
            "बजट कल तय किया जाएगा।",
        ],
    },
    "te": {
        "decision": "మేము కొత్త కార్యాలయం తీసుకోవాలని నిర్ణయించాము.",
        "negative_decision": "ఒప్పందాన్ని పొడిగించకూడదని మేము నిర్ణయించాము.",
        "task": "రవి శుక్రవారం లోపు నివేదిక పంపిస్తారు.",
        "greeting": "హలో, ఒకటి రెండు",
        "rejected": [
            "భవనం అమ్మాలని మేము నిర్ణయించలేదు.",
            "నేను నివేదిక పంపను.",
            "మనం బడ్జెట్ ఆమోదించామా?",
            "నివేదిక ఎవరు పంపిస్తారు?",
            "బడ్జెట్ వస్తే నేను నివేదిక పంపిస్తాను.",
            "బహుశా రవి నివేదిక పంపిస్తారు.",
            "బడ్జెట్ ఆమోదించాము అని నేను చెప్పలేదు.",
        ],
    },
    "kn": {
        "decision": "ನಾವು ಹೊಸ ಕಚೇರಿ ತೆರೆಯಲು ನಿರ್ಧರಿಸಿದ್ದೇವೆ.",
        "negative_decision": "ಒಪ್ಪಂದವನ್ನು ನವೀಕರಿಸುವುದಿಲ್ಲ ಎಂದು ನಾವು ನಿರ್ಧರಿಸಿದ್ದೇವೆ.",
        "task": "ರವಿ ಶುಕ್ರವಾರದೊಳಗೆ ವರದಿ ಕಳುಹಿಸುತ್ತಾರೆ.",
        "greeting": "ಹಲೋ, ಒಂದು ಎರಡು",
        "rejected": [
            "ಕಟ್ಟಡ ಮಾರಲು ನಾವು ನಿರ್ಧರಿಸಿಲ್ಲ.",
            "ನಾನು ವರದಿ ಕಳುಹಿಸುವುದಿಲ್ಲ.",
            "ನಾವು ಬಜೆಟ್ ಅನುಮೋದಿಸಬೇಕೇ?",
            "ವರದಿ ಯಾರು ಕಳುಹಿಸುತ್ತಾರೆ?",
            "ಹಣ ಬಂದರೆ ನಾನು ವರದಿ ಕಳುಹಿಸುತ್ತೇನೆ.",
            "ಬಹುಶಃ ರವಿ ವರದಿ ಕಳುಹಿಸುತ್ತಾರೆ.",
            "ಬಜೆಟ್ ಅನುಮೋದಿಸಿದ್ದೇವೆ ಎಂದು ನಾನು ಹೇಳಲಿಲ್ಲ.",
        ],
    },
    "es": {
        "decision": "Hemos decidido alquilar la nueva oficina.",
        "negative_decision": "Decidimos no renovar el contrato.",
        "task": "María enviará el informe el viernes.",
        "greeting": "Hola, uno dos",
        "rejected": [
            "No hemos acordado vender el edificio.",
            "La junta directiva todavía no ha aprobado el presupuesto.",
            "María no enviará el informe.",
            "¿Deberíamos aprobar el presupuesto?",
            "¿Quién enviará el informe?",
            "Si aprobamos el presupuesto, enviaré el contrato.",
            "Cuando llegue el dinero, María pagará la factura.",
            "Quizás María enviará el informe.",
        ],
    },
}


def strip_punctuation(text):
    return re.sub(r"[.,¿?।]", "", text).lower()


def get_proposals(text, language):
    lines = get_summariser().summarise([Segment(0, text)], language)
    return [(line.kind, line.text.lower()) for line in lines if line.kind in ("decision", "task")]


each_language = pytest.mark.parametrize("language", SENTENCES)
both_formats = pytest.mark.parametrize(
    "format_text", [str.lower, strip_punctuation], ids=["punctuated", "unpunctuated"]
)


@each_language
@both_formats
def test_clip_gives_its_decision_and_commitment(language, format_text):
    decision, task = (format_text(SENTENCES[language][key]) for key in ("decision", "task"))
    assert get_proposals(f"{decision} {task}", language) == [("decision", decision), ("task", task)]


@each_language
@both_formats
def test_decision_not_to_act_keeps_its_negation(language, format_text):
    text = format_text(SENTENCES[language]["negative_decision"])
    assert get_proposals(text, language) == [("decision", text)]


@both_formats
@pytest.mark.parametrize(
    ("language", "text"),
    [(language, text) for language in SENTENCES for text in SENTENCES[language]["rejected"]],
)
def test_negation_question_or_hypothetical_is_not_proposed(language, text, format_text):
    assert get_proposals(format_text(text), language) == []


@each_language
def test_greeting_gives_no_lines(language):
    assert get_summariser().summarise([Segment(0, SENTENCES[language]["greeting"])], language) == []


@each_language
def test_statement_gives_a_summary_line(language):
    lines = get_summariser().summarise([Segment(0, SENTENCES[language]["decision"])], language)
    assert [line.text for line in lines if line.kind == "summary"] == [
        SENTENCES[language]["decision"]
    ]


@each_language
def test_decomposed_unicode_is_equivalent(language):
    text = unicodedata.normalize("NFD", SENTENCES[language]["task"])
    assert get_proposals(text, language) == [("task", text.lower())]


def test_spanish_question_marks_reject_a_statement():
    assert get_proposals("¿Y aprobamos el presupuesto?", "es") == []
