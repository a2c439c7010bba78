import pytest

from quorate.meetings.models import Participant
from tests.support.database import count_queries, insert_rows
from tests.support.meetings import (
    create_meeting,
    insert_meeting_chain,
    insert_meeting_risk,
    insert_meeting_task,
)


def load_connected_view(viewer, meeting_id):
    return viewer.get(f"/meetings/{meeting_id}/connected").json()


def list_nodes(view):
    return [(node["depth"], node["meeting"] and node["meeting"]["title"]) for node in view["nodes"]]


def add_participant(member, *meeting_ids):
    insert_rows(*(Participant(meeting_id=x, member_id=member.id) for x in meeting_ids))


def test_tree_is_in_pre_order_with_siblings_by_start(organiser):
    root = create_meeting(organiser, title="Root")
    late = create_meeting(organiser, title="Late", parentId=root["id"], start_hours=50)
    early = create_meeting(organiser, title="Early", parentId=root["id"], start_hours=30)
    create_meeting(organiser, title="Follow-up", parentId=early["id"])

    view = load_connected_view(organiser, late["id"])

    assert list_nodes(view) == [(0, "Root"), (1, "Early"), (2, "Follow-up"), (1, "Late")]


@pytest.mark.parametrize(
    ("length", "opened_index", "expected_first_index", "expected_truncated"),
    [(5, 4, 0, False), (7, 0, 0, True), (7, 6, 2, True), (1100, 1099, 1095, True)],
)
def test_view_spans_five_levels_from_at_most_four_above(
    organiser, length, opened_index, expected_first_index, expected_truncated
):
    view = load_connected_view(organiser, insert_meeting_chain(organiser, length)[opened_index])

    assert list_nodes(view) == [(depth, str(expected_first_index + depth)) for depth in range(5)]
    assert view["truncated"] is expected_truncated


def test_wide_tree_keeps_the_meetings_nearest_in_time(organiser, monkeypatch):
    monkeypatch.setattr("quorate.connected.tree.MAX_MEETING_COUNT", 2)
    root = create_meeting(organiser, title="Root", start_hours=0)
    children = [
        create_meeting(organiser, title=str(hours), start_hours=hours, parentId=root["id"])
        for hours in (10, 20, 30)
    ]

    view = load_connected_view(organiser, children[-1]["id"])

    assert (list_nodes(view), view["truncated"]) == ([(0, "Root"), (1, "20"), (1, "30")], True)


def test_hidden_meeting_between_visible_ones_has_no_contents(organiser, member):
    meeting_ids = insert_meeting_chain(organiser, 3)
    add_participant(member, meeting_ids[0], meeting_ids[2])

    assert load_connected_view(member, meeting_ids[0])["nodes"][1] == {"depth": 1, "meeting": None}


def test_hidden_parent_of_two_visible_meetings_is_restricted(organiser, member):
    root = create_meeting(organiser)
    first, _second = (create_meeting(organiser, member, title=x, parentId=root["id"]) for x in "AB")

    assert list_nodes(load_connected_view(member, first["id"])) == [(0, None), (1, "A"), (1, "B")]


def test_hidden_ancestors_and_leaves_leave_no_trace(organiser, member):
    meeting_ids = insert_meeting_chain(organiser, 9)
    add_participant(member, *meeting_ids[5:7])

    view = load_connected_view(member, meeting_ids[5])

    assert (list_nodes(view), view["truncated"]) == ([(0, "5"), (1, "6")], False)


def test_connected_count_includes_only_visible_meetings(organiser, member):
    meeting_ids = insert_meeting_chain(organiser, 4)
    add_participant(member, meeting_ids[0], meeting_ids[3])

    meetings = [x.get(f"/meetings/{meeting_ids[3]}").json() for x in (organiser, member)]

    assert [meeting["connectedCount"] for meeting in meetings] == [3, 1]


def test_outcomes_are_grouped_by_meeting(organiser):
    parent = create_meeting(organiser)
    child = create_meeting(organiser, parentId=parent["id"])
    organiser.post(f"/meetings/{parent['id']}/decisions", json={"text": "Sell"})
    insert_meeting_task(child, organiser)
    insert_meeting_risk(child, organiser)

    meetings = [node["meeting"] for node in load_connected_view(organiser, child["id"])["nodes"]]

    counts = [[len(row[kind]) for kind in ("decisions", "tasks", "risks")] for row in meetings]
    assert counts == [[1, 0, 0], [0, 1, 1]]


def test_member_sees_only_their_own_tasks_and_risks(organiser, member):
    meeting = create_meeting(organiser, member)
    for holder in (organiser, member):
        insert_meeting_task(meeting, holder, title=holder.name)
        insert_meeting_risk(meeting, holder, title=holder.name)

    shown = load_connected_view(member, meeting["id"])["nodes"][0]["meeting"]

    assert [row["title"] for row in shown["tasks"] + shown["risks"]] == [member.name] * 2


def test_open_counts_omit_finished_tasks_and_closed_risks(organiser):
    meeting = create_meeting(organiser)
    for status in ("in_review", "done", "cancelled"):
        insert_meeting_task(meeting, organiser, status=status)
    for status in ("monitoring", "closed"):
        insert_meeting_risk(meeting, organiser, status=status)

    view = load_connected_view(organiser, meeting["id"])

    assert (view["openTaskCount"], view["openRiskCount"]) == (1, 1)


def test_query_count_does_not_grow_with_the_tree(organiser):
    root = create_meeting(organiser)
    path = f"/meetings/{root['id']}/connected"
    single_row_count = count_queries(lambda: organiser.get(path))
    for _ in range(49):
        insert_meeting_task(create_meeting(organiser, parentId=root["id"]), organiser)

    assert count_queries(lambda: organiser.get(path)) == single_row_count
