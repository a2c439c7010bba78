from tests.support.database import count_queries
from tests.support.meetings import create_meeting


def create_decision(organiser, *participants, title="Board"):
    meeting = create_meeting(organiser, *participants, title=title)
    organiser.post(f"/meetings/{meeting['id']}/decisions", json={"text": "Renew the lease"})


def test_log_lists_visible_decisions_newest_first(organiser, member):
    create_decision(organiser, member, title="First")
    create_decision(organiser, title="Restricted")
    create_decision(organiser, member, title="Second")

    items = member.get("/decisions").json()["items"]

    assert [item["meetingTitle"] for item in items] == ["Second", "First"]


def test_log_query_count_is_constant(organiser):
    create_decision(organiser)
    expected_count = count_queries(lambda: organiser.get("/decisions"))
    for _ in range(49):
        create_decision(organiser)

    assert count_queries(lambda: organiser.get("/decisions")) == expected_count
