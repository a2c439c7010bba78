from datetime import date, timedelta

import pytest
import time_machine

from quorate.core.clock import get_now
from tests.support.meetings import create_meeting
from tests.support.risks import create_risk
from tests.support.tasks import insert_task


@pytest.fixture(autouse=True)
def fixed_clock():
    with time_machine.travel("2027-03-09T19:00:00+00:00"):
        yield


def load_dashboard(member, **query):
    return member.get("/dashboard", params=query).json()


def get_filled_cells(dashboard):
    return [cell for cell in dashboard["riskMatrix"] if cell["count"]]


def test_default_range_is_last_30_days_in_time_zone(member):
    dashboard = load_dashboard(member, timeZone="Asia/Kolkata")

    assert (dashboard["from"], dashboard["to"]) == ("2027-02-09", "2027-03-10")


def test_reversed_range_is_refused(member):
    error = load_dashboard(member, **{"from": "2027-03-02", "to": "2027-03-01"})

    assert error["fields"] == {"to": "before_start"}


def test_risk_is_counted_in_its_cell(organiser):
    create_risk(organiser, organiser, probability=4, severity=5)

    assert get_filled_cells(load_dashboard(organiser)) == [
        {"probability": 4, "severity": 5, "riskLevel": "critical", "count": 1}
    ]


def test_closed_risk_leaves_matrix(organiser):
    create_risk(organiser, organiser, status="closed")

    assert get_filled_cells(load_dashboard(organiser)) == []


def test_risk_created_after_range_is_left_out(organiser):
    create_risk(organiser, organiser)

    assert load_dashboard(organiser, to="2027-03-08")["riskCount"] == 0


def test_task_finished_before_range_is_left_out(member):
    long_ago = get_now() - timedelta(days=60)
    insert_task(member, "done", created_at=long_ago, finished_at=long_ago)
    insert_task(member, "open", created_at=long_ago)

    assert load_dashboard(member)["taskCount"] == 1


def test_overdue_total_ignores_range(member):
    insert_task(member, due_date=date(2027, 3, 1))

    assert load_dashboard(member, to="2026-01-31")["overdueTaskCount"] == 1


def test_member_counts_only_visible_records(organiser, member):
    create_meeting(organiser, start_hours=-2)
    create_risk(organiser, organiser)
    insert_task(organiser)

    dashboard = load_dashboard(member)

    assert [dashboard[name] for name in ("meetingCount", "taskCount", "riskCount")] == [0, 0, 0]


@pytest.mark.parametrize("viewer_name", ["organiser", "member"])
def test_each_count_equals_length_of_its_list(request, organiser, member, viewer_name):
    for index, person in enumerate([organiser, member, member]):
        create_meeting(organiser, person, start_hours=-400 * index)
        create_risk(organiser, person, status=["monitoring", "closed", "mitigating"][index])
        insert_task(person, ["open", "in_progress", "open"][index], priority="high")
    viewer = request.getfixturevalue(viewer_name)
    dashboard = load_dashboard(viewer)
    date_range = {"from": dashboard["from"], "to": dashboard["to"]}
    path_by_name = {
        "meetingsByStatus": "/meetings",
        "tasksByStatus": "/tasks",
        "tasksByPriority": "/tasks",
        "risksByLevel": "/risks",
        "riskMatrix": "/risks",
    }

    for name, path in path_by_name.items():
        for entry in dashboard[name]:
            expected_count = entry.pop("count")
            items = viewer.get(path, params={**entry, **date_range}).json()["items"]
            assert len(items) == expected_count, (name, entry)
