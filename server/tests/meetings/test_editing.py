import pytest

from quorate.audit.models import AuditEvent
from quorate.notifications.models import Notification
from quorate.search.models import SearchDocument
from tests.support.database import load_rows
from tests.support.events import open_socket
from tests.support.meetings import build_meeting_body, create_meeting, lock_minutes


def patch_meeting(actor, meeting, **values):
    return actor.patch(f"/meetings/{meeting['id']}", json=values)


def list_notification_kinds(recipient):
    return sorted(row.kind for row in load_rows(Notification, member_id=recipient.id))


def test_patch_changes_only_the_sent_fields(organiser, member):
    meeting = create_meeting(organiser, member, agenda=["Costs"], link="https://example.com/a")

    expected_meeting = {**meeting, "title": "Audit", "revision": 1}
    assert patch_meeting(organiser, meeting, title="Audit").json() == expected_meeting


def test_agenda_is_reordered(organiser):
    meeting = create_meeting(organiser, agenda=["Costs", "Hiring"])

    updated = patch_meeting(organiser, meeting, agenda=["Hiring", "Costs"]).json()

    assert updated["agenda"] == ["Hiring", "Costs"]


def test_start_after_the_stored_end_changes_nothing(organiser):
    meeting = create_meeting(organiser)

    response = patch_meeting(organiser, meeting, title="Audit", start="2199-01-01T00:00:00Z")

    assert response.json()["fields"] == {"end": "end_before_start"}
    assert organiser.get(f"/meetings/{meeting['id']}").json() == meeting


def test_rescheduling_notifies_participants_and_invites_new_ones(organiser, member, other_member):
    meeting = create_meeting(organiser, member)

    body = build_meeting_body(start_hours=48, participantIds=[member.id, other_member.id])
    patch_meeting(organiser, meeting, **body)

    assert list_notification_kinds(member) == ["invite", "rescheduled"]
    assert list_notification_kinds(other_member) == ["invite"]


def test_retitling_notifies_nobody(organiser, member):
    patch_meeting(organiser, create_meeting(organiser, member), title="Audit")

    assert list_notification_kinds(member) == ["invite"]


def test_removed_participant_loses_access(organiser, member):
    meeting = create_meeting(organiser, member)

    patch_meeting(organiser, meeting, participantIds=[])

    assert member.get(f"/meetings/{meeting['id']}").status_code == 404


def test_removed_participant_gets_an_eviction_event(organiser, member):
    meeting = create_meeting(organiser)
    with open_socket(member) as socket:
        patch_meeting(organiser, meeting, participantIds=[member.id])
        patch_meeting(organiser, meeting, participantIds=[])

        events = [socket.receive_json() for _ in range(3)]

    assert events[-1] == {"type": "meeting", "id": meeting["id"], "evicted": True}


def test_creator_stays_a_participant(admin, organiser):
    updated = patch_meeting(admin, create_meeting(organiser), participantIds=[]).json()

    assert [row["memberId"] for row in updated["participants"]] == [organiser.id]


def test_retained_participant_keeps_attendance(organiser, member, other_member):
    meeting = create_meeting(organiser, member)
    path = f"/meetings/{meeting['id']}/participants/{member.id}"
    organiser.patch(path, json={"attendance": "present"})

    updated = patch_meeting(organiser, meeting, participantIds=[member.id, other_member.id]).json()

    assert [row["attendance"] for row in updated["participants"]] == [
        "unknown",
        "present",
        "unknown",
    ]


def test_approved_minutes_lock_the_participants(organiser, member):
    meeting = create_meeting(organiser, member)
    lock_minutes(meeting)

    assert patch_meeting(organiser, meeting, participantIds=[]).json()["code"] == "minutes_approved"


def test_history_has_old_and_new_values(organiser):
    meeting = create_meeting(organiser, agenda=["Costs"])

    patch_meeting(organiser, meeting, title="Audit", agenda=[])

    (event,) = load_rows(AuditEvent, subject_id=meeting["id"], action="updated")
    assert event.changes == {
        "title": {"old": "Budget review", "new": "Audit"},
        "agenda": {"old": ["Costs"], "new": []},
    }


def test_unchanged_values_add_no_history(organiser, member):
    body = build_meeting_body(agenda=["Costs"], participantIds=[member.id])
    meeting = organiser.post("/meetings", json=body).json()

    patch_meeting(organiser, meeting, **body)

    assert load_rows(AuditEvent, subject_id=meeting["id"], action="updated") == []


def test_search_text_follows_title_and_agenda(organiser):
    meeting = create_meeting(organiser, agenda=["Costs"])

    patch_meeting(organiser, meeting, title="Audit")

    (document,) = load_rows(SearchDocument, subject_id=meeting["id"])
    assert document.words == b"audit costs"


@pytest.mark.parametrize(
    ("method", "path_suffix", "body"),
    [
        ("PATCH", "", {"title": "Audit"}),
        ("DELETE", "", None),
        ("POST", "/complete", None),
        ("POST", "/cancel", None),
        ("PATCH", "/participants/any", {"attendance": "present"}),
        ("POST", "/decisions", {"text": "Sell"}),
        ("POST", "/discussion-points", {"text": "Costs"}),
    ],
)
def test_write_is_403_for_a_participant_and_404_for_others(
    organiser, member, other_member, external_admin, method, path_suffix, body
):
    path = f"/meetings/{create_meeting(organiser, member, start_hours=-1)['id']}{path_suffix}"

    responses = [x.request(method, path, json=body) for x in (member, other_member, external_admin)]

    assert [response.status_code for response in responses] == [403, 404, 404]


@pytest.mark.parametrize("path_suffix", ["", "/decisions", "/discussion-points", "/connected"])
def test_read_is_200_for_a_participant_and_404_for_others(
    organiser, member, other_member, external_admin, path_suffix
):
    path = f"/meetings/{create_meeting(organiser, member)['id']}{path_suffix}"

    responses = [viewer.get(path) for viewer in (member, other_member, external_admin)]

    assert [response.status_code for response in responses] == [200, 404, 404]
