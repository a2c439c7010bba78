import pytest

from quorate.audit.models import AuditEvent
from quorate.notifications.models import Notification
from tests.support.database import load_rows, run_concurrently
from tests.support.meetings import (
    build_meeting_body,
    create_meeting,
    lock_minutes,
    update_meeting_row,
)


def post_action(actor, meeting, action):
    return actor.post(f"/meetings/{meeting['id']}/{action}")


def mark_present(actor, meeting, participant):
    path = f"/meetings/{meeting['id']}/participants/{participant.id}"
    return actor.patch(path, json={"attendance": "present"})


def test_started_meeting_can_be_completed(organiser):
    meeting = create_meeting(organiser, start_hours=-0.5)

    assert post_action(organiser, meeting, "complete").json()["status"] == "completed"


def test_meeting_cannot_be_completed_before_it_starts(organiser):
    response = post_action(organiser, create_meeting(organiser), "complete")

    assert (response.status_code, response.json()["code"]) == (409, "meeting_not_started")


def test_completed_meeting_cannot_move_to_the_future(organiser):
    meeting = create_meeting(organiser, start_hours=-2)
    post_action(organiser, meeting, "complete")

    response = organiser.patch(f"/meetings/{meeting['id']}", json=build_meeting_body())

    assert response.json()["fields"] == {"start": "completed_in_future"}


def test_cancelling_notifies_the_other_participants(organiser, member):
    meeting = create_meeting(organiser, member)

    post_action(organiser, meeting, "cancel")

    notifications = load_rows(Notification, subject_id=meeting["id"], kind="cancelled")
    assert [row.member_id for row in notifications] == [member.id]


def test_only_one_of_concurrent_complete_and_cancel_succeeds(organiser):
    meeting = create_meeting(organiser, start_hours=-2)

    responses = run_concurrently(
        lambda: post_action(organiser, meeting, "complete"),
        lambda: post_action(organiser, meeting, "cancel"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_attendance_marks_the_meeting_held(organiser, member):
    meeting = mark_present(organiser, create_meeting(organiser, member), member).json()

    assert (meeting["status"], meeting["participants"][1]["attendance"]) == ("held", "present")


def test_attendance_keeps_a_completed_meeting_completed(organiser):
    meeting = create_meeting(organiser, start_hours=-2)
    post_action(organiser, meeting, "complete")

    assert mark_present(organiser, meeting, organiser).json()["status"] == "completed"


def test_attendance_history_names_the_participant(organiser, member):
    meeting = create_meeting(organiser, member)

    mark_present(organiser, meeting, member)

    (event,) = load_rows(AuditEvent, subject_id=meeting["id"], action="attendance_marked")
    assert event.changes["participant"]["new"] == member.name


def test_attendance_of_a_non_participant_is_404(organiser, member):
    assert mark_present(organiser, create_meeting(organiser), member).status_code == 404


def test_approved_minutes_lock_attendance(organiser):
    meeting = create_meeting(organiser)
    lock_minutes(meeting)

    assert mark_present(organiser, meeting, organiser).json()["code"] == "minutes_approved"


def test_participant_has_no_allowed_actions(organiser, member):
    meeting = create_meeting(organiser, member)

    assert member.get(f"/meetings/{meeting['id']}").json()["allowedActions"] == []


@pytest.mark.parametrize(
    ("values", "expected_removed_actions"),
    [
        ({"status": "held"}, set()),
        ({"status": "completed"}, {"complete", "cancel"}),
        (
            {"status": "cancelled"},
            {"edit", "complete", "cancel", "record", "mark_attendance", "approve_minutes"},
        ),
        ({"was_approved": True}, {"delete"}),
    ],
)
def test_allowed_actions_follow_the_state(organiser, values, expected_removed_actions):
    meeting = create_meeting(organiser, start_hours=-2)
    update_meeting_row(meeting, **values)

    actions = organiser.get(f"/meetings/{meeting['id']}").json()["allowedActions"]

    assert set(meeting["allowedActions"]) - set(actions) == expected_removed_actions
