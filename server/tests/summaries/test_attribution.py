"""Speech that mentions a decision without making one. The sentences are model-written."""

import re

import pytest

from quorate.summaries import Segment, get_summariser


def strip_punctuation(text):
    return re.sub(r"[.,¿?।]", "", text).lower()


def get_proposals(text, language):
    lines = get_summariser().summarise([Segment(0, text)], language)
    return [line.text for line in lines if line.kind in ("decision", "task")]


both_formats = pytest.mark.parametrize(
    "format_text", [str, strip_punctuation], ids=["punctuated", "unpunctuated"]
)


@both_formats
@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "Some people say we agreed to close the library."),
        ("en", "The newspaper reported that the board approved the merger."),
        ("en", "According to the blog, the council approved the tower."),
        ("en", "I was told the budget was approved."),
        ("en", "Supposedly Ravi will send the contract."),
        ("es", "Dicen que hemos decidido cerrar la biblioteca."),
        ("es", "Según el blog, el consejo aprobó la torre."),
        ("hi", "सुना है कि बजट पास हो गया।"),
        ("hi", "अखबार के अनुसार बोर्ड ने विलय को मंजूरी दी।"),
        ("te", "బడ్జెట్ ఆమోదించారు అని విన్నాను."),
        ("te", "పత్రిక ప్రకారం బోర్డు విలీనాన్ని ఆమోదించింది."),
        ("kn", "ಬಜೆಟ್ ಅನುಮೋದಿಸಿದ್ದಾರೆ ಅಂತೆ."),
        ("kn", "ಪತ್ರಿಕೆಯ ಪ್ರಕಾರ ಮಂಡಳಿ ವಿಲೀನವನ್ನು ಅನುಮೋದಿಸಿದೆ."),
    ],
)
def test_hearsay_is_not_proposed(language, text, format_text):
    assert get_proposals(format_text(text), language) == []


@both_formats
@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "He denied that we agreed to the discount."),
        ("en", "It's a myth that the board approved the pool."),
        ("en", "We hardly agreed on the price."),
        ("en", "The budget was approved by nobody."),
        ("es", "Es falso que aprobamos el préstamo."),
        ("hi", "यह झूठ है कि हमने दुकान बेचने का फैसला किया।"),
        ("te", "మనం దుకాణం అమ్మాలని నిర్ణయించాము అనేది అబద్ధం."),
        ("kn", "ನಾವು ಅಂಗಡಿ ಮಾರಲು ನಿರ್ಧರಿಸಿದ್ದೇವೆ ಎಂಬುದು ಸುಳ್ಳು."),
    ],
)
def test_denial_is_not_proposed(language, text, format_text):
    assert get_proposals(format_text(text), language) == []


@both_formats
@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "Last year we decided to keep the old supplier."),
        ("en", "Usually the budget is approved in March."),
        ("en", "Every expense is approved by the treasurer."),
        ("es", "El año pasado decidimos mantener al proveedor."),
        ("hi", "पिछले साल हमने पुराना ठेकेदार रखने का फैसला किया था।"),
        ("te", "గత సంవత్సరం పాత భవనం అమ్మాలని నిర్ణయించాము."),
        ("kn", "ಕಳೆದ ವರ್ಷ ಹಳೆಯ ಕಟ್ಟಡ ಮಾರಲು ನಿರ್ಧರಿಸಿದ್ದೇವೆ."),
    ],
)
def test_habit_or_earlier_occasion_is_not_proposed(language, text, format_text):
    assert get_proposals(format_text(text), language) == []


@both_formats
@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "Should the grant arrive, we will hire two nurses."),
        ("en", "We'll hire a nurse only after the grant arrives."),
        ("en", "Make sure the invoice is approved."),
        ("es", "Me pregunto quién aprobó la factura."),
        ("es", "Mañana decidimos el presupuesto."),
        ("hi", "जब पैसा आएगा तब मैं चेक भेजूंगा।"),
    ],
)
def test_open_outcome_is_not_proposed(language, text, format_text):
    assert get_proposals(format_text(text), language) == []


@both_formats
def test_speaker_who_repeats_a_decision_asserts_it(format_text):
    [proposal] = get_proposals(format_text("As I said, we decided to repair the roof."), "en")
    assert "decided to repair the roof" in proposal


def test_attribution_does_not_suppress_the_next_unpunctuated_sentence():
    text = "last year we decided to keep the old supplier we have agreed to hire two nurses"
    assert get_proposals(text, "en") == ["We have agreed to hire two nurses"]
