from uuid import uuid4

import pytest

from quorate.audit.models import AuditEvent
from quorate.search.models import SearchDocument
from tests.support.database import count_queries, load_rows
from tests.support.meetings import create_meeting, lock_minutes

for_each_kind = pytest.mark.parametrize("kind", ["decisions", "discussion-points"])


@pytest.fixture
def meeting(organiser, member):
    return create_meeting(organiser, member)


def add_outcome(actor, meeting, kind, text="Sell the depot", **values):
    return actor.post(f"/meetings/{meeting['id']}/{kind}", json={"text": text, **values})


def list_texts(viewer, meeting, kind):
    page = viewer.get(f"/meetings/{meeting['id']}/{kind}").json()
    return [item["text"] for item in page["items"]]


@for_each_kind
def test_participant_reads_outcomes_in_the_order_added(organiser, member, meeting, kind):
    for text in ("Sell", " Buy "):
        add_outcome(organiser, meeting, kind, text)

    assert list_texts(member, meeting, kind) == ["Sell", "Buy"]


@for_each_kind
def test_outcome_is_edited(organiser, meeting, kind):
    outcome = add_outcome(organiser, meeting, kind).json()

    organiser.patch(f"/{kind}/{outcome['id']}", json={"text": "Keep the depot"})

    assert list_texts(organiser, meeting, kind) == ["Keep the depot"]


@for_each_kind
def test_outcome_is_removed(organiser, meeting, kind):
    organiser.delete(f"/{kind}/{add_outcome(organiser, meeting, kind).json()['id']}")

    assert list_texts(organiser, meeting, kind) == []


@for_each_kind
def test_repeated_request_adds_one_outcome(organiser, meeting, kind):
    key = str(uuid4())
    for _ in range(2):
        add_outcome(organiser, meeting, kind, idempotencyKey=key)

    assert list_texts(organiser, meeting, kind) == ["Sell the depot"]


@for_each_kind
@pytest.mark.parametrize(("method", "body"), [("PATCH", {"text": "Keep"}), ("DELETE", None)])
def test_change_is_403_for_a_participant_and_404_for_others(
    organiser, member, other_member, external_admin, meeting, kind, method, body
):
    path = f"/{kind}/{add_outcome(organiser, meeting, kind).json()['id']}"

    responses = [x.request(method, path, json=body) for x in (member, other_member, external_admin)]

    assert [response.status_code for response in responses] == [403, 404, 404]


@pytest.mark.parametrize(("text", "expected_code"), [(" ", "required"), ("x" * 2001, "too_long")])
def test_text_length_is_limited(organiser, meeting, text, expected_code):
    response = add_outcome(organiser, meeting, "decisions", text)

    assert response.json()["fields"] == {"text": expected_code}


def test_decision_names_its_creator(organiser, meeting):
    assert add_outcome(organiser, meeting, "decisions").json()["createdBy"] == organiser.id


def test_approved_minutes_lock_decisions(organiser, meeting):
    path = f"/decisions/{add_outcome(organiser, meeting, 'decisions').json()['id']}"
    lock_minutes(meeting)

    responses = [
        add_outcome(organiser, meeting, "decisions"),
        organiser.patch(path, json={"text": "Keep"}),
        organiser.delete(path),
    ]

    assert {response.json()["code"] for response in responses} == {"minutes_approved"}


def test_history_keeps_the_text_of_a_removed_decision(organiser, meeting):
    organiser.delete(f"/decisions/{add_outcome(organiser, meeting, 'decisions').json()['id']}")

    (event,) = load_rows(AuditEvent, subject_id=meeting["id"], action="decision_removed")
    assert event.changes == {"decision": {"old": "Sell the depot", "new": None}}


def test_search_text_follows_edits_and_removals(organiser, meeting):
    edited, removed = (add_outcome(organiser, meeting, "decisions").json() for _ in range(2))

    organiser.patch(f"/decisions/{edited['id']}", json={"text": "Keep"})
    organiser.delete(f"/decisions/{removed['id']}")

    documents = load_rows(SearchDocument, subject_id=meeting["id"], source="decision")
    assert [(row.source_id, row.words) for row in documents] == [(edited["id"], b"keep")]


def test_query_count_does_not_grow_with_decisions(organiser, meeting):
    path = f"/meetings/{meeting['id']}/decisions"
    add_outcome(organiser, meeting, "decisions")
    single_row_count = count_queries(lambda: organiser.get(path))
    for _ in range(49):
        add_outcome(organiser, meeting, "decisions")

    assert count_queries(lambda: organiser.get(path)) == single_row_count
