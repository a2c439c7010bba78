from datetime import date

import pytest
import time_machine

from quorate.core.database import open_transaction
from quorate.notifications.jobs import send_due_reminders
from tests.support.database import count_queries, run_concurrently
from tests.support.risks import create_risk
from tests.support.tasks import insert_task


def load_feed(member):
    return member.get("/notifications").json()


def run_reminder_job():
    with open_transaction() as session:
        send_due_reminders(session)


def list_notification_kinds(member):
    return [item["kind"] for item in load_feed(member)["items"]]


def test_notification_has_parameters_for_wording(organiser, member):
    create_risk(organiser, member, title="Late delivery")

    parameters = load_feed(member)["items"][0]["parameters"]

    assert (parameters["title"], parameters["actorName"]) == ("Late delivery", organiser.name)


def test_reading_one_lowers_unread_count(organiser, member):
    for _ in range(2):
        create_risk(organiser, member)

    member.post(f"/notifications/{load_feed(member)['items'][0]['id']}/read")

    assert load_feed(member)["unreadCount"] == 1


def test_read_all_affects_only_caller(organiser, member, other_member):
    for owner in (member, other_member):
        create_risk(organiser, owner)

    member.post("/notifications/read-all")

    assert [load_feed(owner)["unreadCount"] for owner in (member, other_member)] == [0, 1]


def test_notification_of_deleted_target_can_be_read(organiser, member):
    risk = create_risk(organiser, member)
    organiser.delete(f"/risks/{risk['id']}")

    response = member.post(f"/notifications/{load_feed(member)['items'][0]['id']}/read")

    assert response.json()["read"] is True


def test_lost_access_hides_notification(organiser, member):
    risk = create_risk(organiser, member)

    organiser.patch(f"/risks/{risk['id']}", json={"ownerId": organiser.id})

    assert load_feed(member) == {"items": [], "nextCursor": None, "unreadCount": 0}


def test_list_query_count_is_constant(organiser, member):
    create_risk(organiser, member)
    expected_count = count_queries(lambda: member.get("/notifications"))
    for _ in range(49):
        create_risk(organiser, member)

    assert count_queries(lambda: member.get("/notifications")) == expected_count


@pytest.mark.parametrize(
    ("time_zone", "expected_kinds"), [("Asia/Kolkata", ["due_soon"]), ("Europe/Madrid", [])]
)
@time_machine.travel("2031-03-09T19:00:00+00:00")
def test_due_soon_starts_day_before_in_member_zone(organisation, time_zone, expected_kinds):
    assignee = organisation.add_member(time_zone=time_zone)
    insert_task(assignee, due_date=date(2031, 3, 11))

    run_reminder_job()

    assert list_notification_kinds(assignee) == expected_kinds


@time_machine.travel("2031-03-09T19:00:00+00:00")
def test_concurrent_runs_send_due_soon_once(member):
    insert_task(member, due_date=date(2031, 3, 10))

    run_concurrently(*[run_reminder_job] * 3)

    assert list_notification_kinds(member) == ["due_soon"]


@time_machine.travel("2031-03-09T19:00:00+00:00")
def test_new_due_date_gets_new_reminder(organiser, member):
    task_id = insert_task(member, due_date=date(2031, 3, 9))
    run_reminder_job()

    organiser.patch(f"/tasks/{task_id}", json={"dueDate": "2031-03-10"})
    run_reminder_job()

    assert list_notification_kinds(member).count("due_soon") == 2


@time_machine.travel("2031-03-09T19:00:00+00:00")
def test_finished_task_gets_no_reminder(member):
    insert_task(member, "done", due_date=date(2031, 3, 10))

    run_reminder_job()

    assert list_notification_kinds(member) == []
