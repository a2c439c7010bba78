"""English decisions and tasks. The sentences are model-written."""

import re

import pytest

from quorate.summaries import Segment, get_summariser


def strip_punctuation(text):
    return re.sub(r"[.,?!:;]", "", text).lower()


def get_proposals(*texts):
    segments = [Segment(4.0 * index, text) for index, text in enumerate(texts)]
    lines = get_summariser().summarise(segments, "en")
    return [(line.kind, line.text) for line in lines if line.kind in ("decision", "task")]


both_formats = pytest.mark.parametrize(
    "format_text", [str, strip_punctuation], ids=["punctuated", "unpunctuated"]
)


@both_formats
@pytest.mark.parametrize(
    "text",
    [
        "We decided to move the annual dinner to March.",
        "We have agreed to hire two nurses.",
        "The board unanimously approved the budget.",
        "The new leave policy is approved.",
        "It was agreed that we raise the fee to forty pounds.",
        "We agreed that the treasurer will sign every cheque.",
        "Let's go with the cheaper supplier.",
        "The motion is carried.",
        "We decided not to renew the lease.",
        "We decided not to renew.",
        "We agreed to sell.",
        "We will postpone the election.",
    ],
)
def test_explicit_decision_is_proposed_whole(text, format_text):
    [(kind, proposal)] = get_proposals(format_text(text))
    assert (kind, proposal.lower()) == ("decision", format_text(text).lower())


@both_formats
@pytest.mark.parametrize(
    "text",
    [
        "I will send the report by Friday.",
        "I'll call the auditor.",
        "Priya will draft the contract.",
        "Priya and Ravi will prepare the accounts.",
        "The finance team will update the forecast.",
        "Tom is going to paint the hall next week.",
        "Maria agreed to chair the appeal.",
        "I'll check if the hall is free.",
        "Please send the invoice to the council.",
        "Ravi will do it by Friday.",
        "The plumber will send the quote by Monday.",
    ],
)
def test_explicit_commitment_is_proposed_whole(text, format_text):
    [(kind, proposal)] = get_proposals(format_text(text))
    assert (kind, proposal.lower()) == ("task", format_text(text).lower())


@both_formats
@pytest.mark.parametrize(
    "text",
    [
        "We have not agreed to sell.",
        "We haven't decided on the venue.",
        "We never approved the budget.",
        "The budget was not approved.",
        "Nothing was decided about the venue.",
        "No budget was approved.",
        "We agreed on nothing about the venue.",
        "I don't think we agreed to sell the building.",
        "It is not true that we decided to close the branch.",
        "I don't remember the day we agreed to sell the building.",
        "Nobody said we approved the budget.",
        "I will not send the report by Friday.",
        "I won't send the report.",
        "Nobody will send the report by Friday.",
        "No one will send the report by Friday.",
        "Neither Ravi nor Priya will send the report.",
    ],
)
def test_negation_is_not_proposed(text, format_text):
    assert get_proposals(format_text(text)) == []


@both_formats
@pytest.mark.parametrize(
    "text",
    [
        "Should we approve it?",
        "Should we approve the budget?",
        "So have we agreed to sell the building?",
        "About the lease, have we decided to renew?",
        "Has the board approved the budget?",
        "Was the budget approved?",
        "Who will send the report by Friday?",
        "Do you know whether we approved the budget?",
        "We agreed to sell the van, didn't we?",
        "We agreed to sell the van, right?",
        "Can you confirm we approved the budget?",
        "Are you telling me Ravi will send the report?",
    ],
)
def test_question_is_not_proposed(text, format_text):
    assert get_proposals(format_text(text)) == []


@both_formats
@pytest.mark.parametrize(
    "text",
    [
        "If we approve the budget, I will send the contract.",
        "If the grant arrives, we will go with the larger hall and Ravi will book the caterer.",
        "I will send the contract if the bank agrees.",
        "Suppose we decided to sell the building.",
        "Let's say we agreed to sell the building.",
        "Maybe Ravi will send the report.",
        "I hope the budget is approved.",
        "We should approve the budget.",
        "We would have agreed to sell the building.",
        "Had we agreed to sell, the staff would have left.",
        "Once the budget is approved, Ravi will order the chairs.",
        "I suggest we approve the budget.",
        "We need to decide on the venue.",
        "The budget will be approved next week.",
    ],
)
def test_hypothetical_is_not_proposed(text, format_text):
    assert get_proposals(format_text(text)) == []


@both_formats
@pytest.mark.parametrize(
    "text",
    [
        "It will rain tomorrow.",
        "Prices will rise next month.",
        "I'll be on holiday next week.",
        "I'll see you tomorrow.",
        "Let's move on to the next item.",
        "I'll share my screen.",
        "Let's go for a lunch break.",
        "The new hall will be very large.",
        "The system will send a reminder.",
        "I agree with Priya about the weather.",
    ],
)
def test_prediction_or_procedure_is_not_proposed(text, format_text):
    assert get_proposals(format_text(text)) == []


def test_question_mark_alone_rejects_a_statement():
    assert get_proposals("We agreed to sell the building?") == []


def test_unpunctuated_clip_gives_its_decision_and_commitment():
    assert get_proposals(
        "good morning everyone we decided to approve the budget ravi will send the report by friday"
    ) == [
        ("decision", "We decided to approve the budget"),
        ("task", "Ravi will send the report by friday"),
    ]


def test_compound_sentence_gives_its_decision_and_commitment():
    assert get_proposals("We approved the budget, and I will send the report.") == [
        ("decision", "We approved the budget"),
        ("task", "I will send the report."),
    ]


def test_negation_and_question_do_not_suppress_the_next_unpunctuated_clause():
    assert get_proposals(
        "we have not agreed to sell should we approve it we decided to repair the roof"
    ) == [("decision", "We decided to repair the roof")]


def test_question_does_not_suppress_the_previous_unpunctuated_clause():
    assert get_proposals("we decided to repair the roof should we approve the budget") == [
        ("decision", "We decided to repair the roof")
    ]


@both_formats
@pytest.mark.parametrize(
    "texts",
    [
        ("I am not sure that", "we agreed to sell the building."),
        ("If the bank approves the loan,", "I will sign the contract."),
        ("I will sign the contract", "if the bank approves the loan."),
        ("Have", "we agreed to sell the building?"),
    ],
)
def test_guard_applies_across_a_segment_boundary(texts, format_text):
    assert get_proposals(*map(format_text, texts)) == []


def test_sentence_cut_between_segments_is_joined():
    assert get_proposals("We decided to hire", "Dr. Rao as auditor.") == [
        ("decision", "We decided to hire Dr. Rao as auditor.")
    ]


def test_repeated_decision_is_proposed_once():
    assert len(get_proposals("We approved the budget.", "We approved the budget.")) == 1


def test_every_explicit_decision_is_proposed():
    texts = [f"We approved invoice {number}." for number in range(30)]
    assert get_proposals(*texts) == [("decision", text) for text in texts]


def test_typographic_apostrophe_is_equivalent():
    assert get_proposals("I don\u2019t recall that we approved the budget.") == []
