import pytest

from tests.support.meetings import create_meeting
from tests.support.risks import create_risk
from tests.support.tasks import insert_task


@pytest.fixture
def series(organiser, member):
    """A root meeting and its three weekly children."""
    root = create_meeting(organiser, member, start_hours=-336)
    children = [
        create_meeting(organiser, member, start_hours=start_hours, parentId=root["id"])
        for start_hours in (-168, 0, 168)
    ]
    return [meeting["id"] for meeting in (root, *children)]


def list_carried_ids(viewer, meeting_id, kind):
    items = viewer.get(f"/meetings/{meeting_id}/carried-over/{kind}").json()["items"]
    return [item["id"] for item in items]


def test_only_earlier_meetings_carry_over(organiser, series):
    task_ids = [insert_task(organiser, meeting_id=meeting_id) for meeting_id in series]

    assert list_carried_ids(organiser, series[2], "tasks") == task_ids[:2]


def test_finished_task_is_not_carried_over(organiser, series):
    insert_task(organiser, "done", meeting_id=series[0])

    assert list_carried_ids(organiser, series[1], "tasks") == []


def test_closed_risk_is_not_carried_over(organiser, series):
    create_risk(organiser, organiser, meetingId=series[0], status="closed")
    open_risk = create_risk(organiser, organiser, meetingId=series[0])

    assert list_carried_ids(organiser, series[1], "risks") == [open_risk["id"]]


def test_member_gets_only_visible_tasks(organiser, member, series):
    insert_task(organiser, meeting_id=series[0])
    own_task_id = insert_task(member, meeting_id=series[0])

    assert list_carried_ids(member, series[1], "tasks") == [own_task_id]
