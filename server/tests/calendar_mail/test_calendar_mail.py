from datetime import datetime, timedelta

import pytest
import time_machine
from icalendar import Calendar
from pydantic import AnyUrl

from quorate.core.clock import get_now
from tests.support.database import run_due_jobs
from tests.support.meetings import build_meeting_body, create_meeting
from tests.support.ports import find_free_port


def load_calendars(mail_sink, recipient):
    run_due_jobs()
    return [
        Calendar.from_ical(message.get_payload()[1].get_content())
        for message in mail_sink.get_messages_to(recipient.email)
    ]


def load_methods(mail_sink, recipient):
    return [calendar["method"] for calendar in load_calendars(mail_sink, recipient)]


def test_invitation_has_meeting_start(mail_sink, organiser, member):
    meeting = create_meeting(organiser, member)

    [calendar] = load_calendars(mail_sink, member)

    expected_start = datetime.fromisoformat(meeting["start"]).replace(microsecond=0)
    assert calendar.events[0].start == expected_start


def test_changes_keep_uid_and_raise_sequence(mail_sink, organiser, member):
    meeting = create_meeting(organiser, member)
    organiser.patch(f"/meetings/{meeting['id']}", json={"title": "Moved"})
    organiser.post(f"/meetings/{meeting['id']}/cancel")

    events = [calendar.events[0] for calendar in load_calendars(mail_sink, member)]

    assert sorted((event["uid"], event["sequence"]) for event in events) == [
        (f"{meeting['id']}@quorate", sequence) for sequence in range(3)
    ]


def test_deletion_sends_cancellation(mail_sink, organiser, member):
    organiser.delete(f"/meetings/{create_meeting(organiser, member)['id']}")

    assert load_methods(mail_sink, member) == ["REQUEST", "CANCEL"]


def test_only_removed_participant_gets_cancellation(mail_sink, organiser, member, other_member):
    meeting = create_meeting(organiser, member, other_member)

    organiser.patch(f"/meetings/{meeting['id']}", json={"participantIds": [other_member.id]})

    assert [load_methods(mail_sink, person) for person in (member, other_member)] == [
        ["REQUEST", "CANCEL"],
        ["REQUEST"],
    ]


def test_removed_participant_learns_no_new_title_or_time(mail_sink, organiser, member):
    meeting = create_meeting(organiser, member)
    update = build_meeting_body(start_hours=72, title="Dismissal", participantIds=[])

    organiser.patch(f"/meetings/{meeting['id']}", json=update)

    events = [calendar.events[0] for calendar in load_calendars(mail_sink, member)]
    invitation, cancellation = [(event["summary"], event.start, event.end) for event in events]
    assert cancellation == invitation


def test_past_meeting_sends_nothing(mail_sink, organiser, member):
    create_meeting(organiser, member, start_hours=-5)

    assert load_methods(mail_sink, member) == []


def test_user_text_adds_no_calendar_property(mail_sink, organiser, member):
    create_meeting(organiser, member, agenda=["ನಿರ್ಧಾರ; a, b\nATTENDEE:mailto:x@example.com"])

    event = load_calendars(mail_sink, member)[0].events[0]

    assert event["attendee"] == f"mailto:{member.email}"


def test_pasted_control_characters_become_spaces(mail_sink, organiser, member):
    create_meeting(organiser, member, title="Budget\x07review", agenda=["Costs\x0bHiring"])

    event = load_calendars(mail_sink, member)[0].events[0]

    assert (event["summary"], event["description"]) == ("Budget review", "1. Costs Hiring")


def test_subject_follows_recipient_language(mail_sink, organiser, member):
    member.patch("/me", json={"locale": "es"})
    create_meeting(organiser, member, title="Presupuesto")

    run_due_jobs()

    assert mail_sink.get_messages_to(member.email)[0]["Subject"] == "Invitación: Presupuesto"


def test_invitation_arrives_after_mail_outage(environment, monkeypatch, mail_sink, organiser):
    with monkeypatch.context() as patch:
        patch.setattr(environment, "smtp_url", AnyUrl(f"smtp://127.0.0.1:{find_free_port()}"))
        create_meeting(organiser)
        with pytest.raises(ConnectionRefusedError):
            run_due_jobs()

    with time_machine.travel(get_now() + timedelta(minutes=1)):
        assert load_methods(mail_sink, organiser) == ["REQUEST"]
