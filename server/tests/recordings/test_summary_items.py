import pytest

from quorate.decisions.models import Decision, DiscussionPoint
from quorate.search.models import SearchDocument
from tests.recordings.factories import insert_summary_item
from tests.support.database import load_rows, run_concurrently
from tests.support.meetings import lock_minutes

RECORD_KINDS = [("decision", Decision), ("discussion_point", DiscussionPoint)]


@pytest.fixture
def item(organiser, meeting_id):
    return insert_summary_item(meeting_id, organiser, "decision")


def post_action(client, item, action, **options):
    return client.post(f"/summary-items/{item.id}/{action}", **options)


def get_summary(client, item):
    return client.get(f"/recordings/{item.recording_id}").json()["summary"]


@pytest.mark.parametrize(("kind", "model"), RECORD_KINDS)
def test_concurrent_confirmations_create_one_record(organiser, meeting_id, kind, model):
    item = insert_summary_item(meeting_id, organiser, kind)

    responses = run_concurrently(*[lambda: post_action(organiser, item, "confirm")] * 3)

    [record] = load_rows(model, meeting_id=meeting_id)
    assert record.text == item.text
    assert [response.json()["state"] for response in responses] == ["confirmed"] * 3


def test_confirmation_uses_the_edited_text(organiser, meeting_id, item):
    post_action(organiser, item, "confirm", json={"text": " Launch in April "})

    assert load_rows(Decision, meeting_id=meeting_id)[0].text == "Launch in April"
    assert get_summary(organiser, item)["proposedDecisions"] == ["Launch in April"]


def test_confirmed_decision_is_indexed_for_search(organiser, meeting_id, item):
    post_action(organiser, item, "confirm")

    [document] = load_rows(SearchDocument, subject_id=meeting_id, source="decision")
    assert b"launch" in document.words


@pytest.mark.parametrize("text", [" ", "x" * 2001])
def test_invalid_text_is_refused(organiser, item, text):
    assert post_action(organiser, item, "confirm", json={"text": text}).status_code == 422


def test_approved_minutes_block_a_proposed_decision(organiser, meeting_id, item):
    lock_minutes({"id": meeting_id})

    response = post_action(organiser, item, "confirm")

    assert (response.status_code, response.json()["code"]) == (409, "minutes_approved")
    assert load_rows(Decision, meeting_id=meeting_id) == []


def test_approved_minutes_allow_a_proposed_discussion_point(organiser, meeting_id):
    item = insert_summary_item(meeting_id, organiser, "discussion_point")
    lock_minutes({"id": meeting_id})

    post_action(organiser, item, "confirm")

    assert len(load_rows(DiscussionPoint, meeting_id=meeting_id)) == 1


@pytest.mark.parametrize(
    ("kind", "expected_actions"),
    [("decision", ["dismiss"]), ("discussion_point", ["confirm", "dismiss"])],
)
def test_allowed_actions_under_approved_minutes(organiser, meeting_id, kind, expected_actions):
    item = insert_summary_item(meeting_id, organiser, kind)
    lock_minutes({"id": meeting_id})

    assert get_summary(organiser, item)["items"][0]["allowedActions"] == expected_actions


@pytest.mark.parametrize("kind", ["summary", "task"])
def test_other_kinds_cannot_be_confirmed_here(organiser, meeting_id, kind):
    item = insert_summary_item(meeting_id, organiser, kind)

    assert post_action(organiser, item, "confirm").json()["code"] == "summary_item_not_confirmable"


def test_creating_a_task_confirms_its_item(organiser, member, meeting_id):
    item = insert_summary_item(meeting_id, organiser, "task")
    body = {"title": item.text, "assigneeId": member.id, "dueDate": "2027-03-09", "priority": "low"}

    organiser.post("/tasks", json={**body, "summaryItemId": item.id})

    assert get_summary(organiser, item)["items"][0]["state"] == "confirmed"


def test_dismissed_item_leaves_the_derived_fields(organiser, item):
    post_action(organiser, item, "dismiss")

    summary = get_summary(organiser, item)
    assert (summary["proposedDecisions"], summary["items"][0]["state"]) == ([], "dismissed")


def test_dismissed_item_can_still_be_confirmed(organiser, item):
    post_action(organiser, item, "dismiss")

    assert post_action(organiser, item, "confirm").json()["state"] == "confirmed"


def test_confirmed_item_cannot_be_dismissed(organiser, item):
    post_action(organiser, item, "confirm")

    assert post_action(organiser, item, "dismiss").status_code == 409


def test_confirmed_decision_outlives_its_recording(organiser, meeting_id, item):
    post_action(organiser, item, "confirm")

    assert organiser.delete(f"/recordings/{item.recording_id}").status_code == 204
    assert len(load_rows(Decision, meeting_id=meeting_id)) == 1


@pytest.mark.parametrize(
    ("kind", "expected_actions"),
    [
        ("decision", ["confirm", "dismiss"]),
        ("task", ["create_task", "dismiss"]),
        ("summary", ["dismiss"]),
    ],
)
def test_allowed_actions_depend_on_the_kind(organiser, meeting_id, kind, expected_actions):
    item = insert_summary_item(meeting_id, organiser, kind)

    assert get_summary(organiser, item)["items"][0]["allowedActions"] == expected_actions


@pytest.mark.parametrize("action", ["confirm", "dismiss"])
def test_only_organisers_of_the_organisation_may_act(
    member, other_member, external_admin, item, action
):
    clients = (member, other_member, external_admin)

    assert [post_action(client, item, action).status_code for client in clients] == [403, 404, 404]


@pytest.mark.parametrize("action", ["confirm", "dismiss"])
def test_ai_off_forbids_actions(organisation, organiser, item, action):
    organisation.update(ai_enabled=False)

    assert post_action(organiser, item, action).json()["code"] == "ai_disabled"
