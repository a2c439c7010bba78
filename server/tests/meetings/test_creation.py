from uuid import uuid4

import pytest

from quorate.audit.models import AuditEvent
from quorate.meetings.models import Meeting
from quorate.notifications.models import Notification
from tests.support.database import count_queries, load_rows, run_concurrently
from tests.support.meetings import build_meeting_body, create_meeting


def test_created_meeting_is_read_back(organiser, member):
    created = create_meeting(organiser, member, title=" Q1 budget ", agenda=["Costs", "Hiring"])

    meeting = member.get(f"/meetings/{created['id']}").json()

    assert (meeting["title"], meeting["agenda"]) == ("Q1 budget", ["Costs", "Hiring"])


def test_creator_is_the_first_participant(organiser, member):
    meeting = create_meeting(organiser, member, member)

    assert [row["memberId"] for row in meeting["participants"]] == [organiser.id, member.id]


@pytest.mark.parametrize("duration_hours", [-1, 0])
def test_end_not_after_start_saves_nothing(organiser, duration_hours):
    response = organiser.post("/meetings", json=build_meeting_body(duration_hours=duration_hours))

    assert response.json()["fields"] == {"end": "end_before_start"}
    assert load_rows(Meeting, org_id=organiser.org_id) == []


@pytest.mark.parametrize(
    ("values", "expected_fields"),
    [
        ({"title": "  "}, {"title": "required"}),
        ({"title": "x" * 201}, {"title": "too_long"}),
        ({"agenda": ["x" * 501]}, {"agenda": "too_long"}),
        ({"agenda": ["x"] * 101}, {"agenda": "too_many"}),
        ({"participantIds": ["x"] * 501}, {"participantIds": "too_many"}),
        ({"participantIds": ["unknown"]}, {"participantIds": "not_found"}),
        ({"parentId": ""}, {"parentId": "not_found"}),
        ({"start": "2027-03-23T15:00:00"}, {"start": "invalid"}),
    ],
)
def test_invalid_field_is_named(organiser, values, expected_fields):
    response = organiser.post("/meetings", json=build_meeting_body(**values))

    assert (response.status_code, response.json()["fields"]) == (422, expected_fields)


def test_member_cannot_create_a_meeting(member):
    assert member.post("/meetings", json=build_meeting_body()).status_code == 403


def test_participant_of_another_organisation_saves_nothing(organiser, external_admin):
    body = build_meeting_body(participantIds=[external_admin.id])

    response = organiser.post("/meetings", json=body)

    assert response.json()["fields"] == {"participantIds": "not_found"}
    assert load_rows(Meeting, org_id=organiser.org_id) == []


def test_deactivated_member_cannot_be_invited(organisation, organiser):
    body = build_meeting_body(participantIds=[organisation.add_member(active=False).id])

    response = organiser.post("/meetings", json=body)

    assert response.json()["fields"] == {"participantIds": "inactive_member"}


def test_invitation_goes_to_participants_but_not_the_creator(organiser, member):
    meeting = create_meeting(organiser, member)

    notifications = load_rows(Notification, subject_id=meeting["id"])

    assert [(row.member_id, row.kind) for row in notifications] == [(member.id, "invite")]


def test_concurrent_repeats_create_one_meeting(organiser):
    body = build_meeting_body(idempotencyKey=str(uuid4()))

    responses = run_concurrently(*[lambda: organiser.post("/meetings", json=body)] * 3)

    (meeting,) = load_rows(Meeting, org_id=organiser.org_id)
    assert {response.json()["id"] for response in responses} == {meeting.id}


def test_history_names_the_participants(organiser, member):
    (event,) = load_rows(AuditEvent, subject_id=create_meeting(organiser, member)["id"])

    assert event.changes["participants"] == {"old": None, "new": [member.name, organiser.name]}


def test_query_count_does_not_grow_with_participants_or_agenda(organisation, organiser):
    member_ids = [organisation.add_member().id for _ in range(50)]

    def count_create_queries(row_count):
        body = build_meeting_body(participantIds=member_ids[:row_count], agenda=["x"] * row_count)
        return count_queries(lambda: organiser.post("/meetings", json=body))

    assert count_create_queries(50) == count_create_queries(1)
