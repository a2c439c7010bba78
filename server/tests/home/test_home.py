from datetime import date

import pytest
import time_machine

from tests.support.database import count_queries
from tests.support.meetings import create_meeting
from tests.support.tasks import create_task, insert_task


@pytest.fixture(autouse=True)
def fixed_clock():
    with time_machine.travel("2027-03-09T19:00:00+00:00"):
        yield


def load_home(member, time_zone="UTC"):
    return member.get("/home", params={"timeZone": time_zone}).json()


def get_ids(items):
    return [item["id"] for item in items]


def test_meetings_are_todays_by_start(organiser, member):
    later_meeting = create_meeting(organiser, member, start_hours=2)
    earlier_meeting = create_meeting(organiser, member, start_hours=-3)
    create_meeting(organiser, member, start_hours=6)

    assert get_ids(load_home(member)["meetings"]) == get_ids([earlier_meeting, later_meeting])


def test_cancelled_meeting_is_left_out(organiser):
    meeting = create_meeting(organiser, start_hours=2)
    organiser.post(f"/meetings/{meeting['id']}/cancel")

    assert load_home(organiser)["meetings"] == []


@pytest.mark.parametrize(
    ("time_zone", "section"), [("Asia/Kolkata", "overdueTasks"), ("Europe/Madrid", "upcomingTasks")]
)
def test_task_section_follows_time_zone(member, time_zone, section):
    task_id = insert_task(member, due_date=date(2027, 3, 9))

    assert get_ids(load_home(member, time_zone)[section]["items"]) == [task_id]


def test_organiser_sees_only_own_tasks(organiser, member):
    insert_task(member, due_date=date(2027, 3, 1))

    assert load_home(organiser)["overdueTasks"] == {"items": [], "totalCount": 0}


def test_total_counts_tasks_beyond_section(member):
    for _ in range(7):
        insert_task(member, due_date=date(2027, 3, 1))

    section = load_home(member)["overdueTasks"]

    assert (len(section["items"]), section["totalCount"]) == (5, 7)


def test_reviewer_sees_waiting_review(member, other_member):
    task_id = insert_task(other_member, "in_review", reviewer_id=member.id)

    assert get_ids(load_home(member)["reviewTasks"]["items"]) == [task_id]


def test_unread_notification_is_listed(organiser, member):
    task = create_task(organiser, member)

    assert [item["targetId"] for item in load_home(member)["notifications"]] == [task["id"]]


def test_query_count_is_constant(organiser, member):
    create_meeting(organiser, member, start_hours=1)
    create_task(organiser, member)
    expected_count = count_queries(lambda: member.get("/home"))
    for _ in range(49):
        create_meeting(organiser, member, start_hours=1)
        insert_task(member)

    assert count_queries(lambda: member.get("/home")) == expected_count
