import pytest
import time_machine

from tests.support.database import count_queries
from tests.support.meetings import create_meeting, update_meeting_row

VIEWS = ["now", "upcoming", "past", "completed"]


def list_rows(viewer, **parameters):
    return viewer.get("/meetings", params=parameters).json()["items"]


def list_titles(viewer, **parameters):
    return [row["title"] for row in list_rows(viewer, **parameters)]


@pytest.mark.parametrize(
    ("now", "status", "expected_views"),
    [
        ("14:59", "scheduled", ["upcoming"]),
        ("15:00", "scheduled", ["now"]),
        ("15:01", "held", ["now"]),
        ("16:00", "scheduled", ["past"]),
        ("15:01", "completed", ["completed"]),
        ("16:01", "completed", ["completed"]),
        ("14:59", "cancelled", []),
        ("15:01", "cancelled", []),
        ("16:01", "cancelled", ["past"]),
    ],
)
def test_meeting_from_15_to_16_is_in_its_view(organiser, now, status, expected_views):
    meeting = create_meeting(organiser, start="2027-03-23T15:00:00Z", end="2027-03-23T16:00:00Z")
    update_meeting_row(meeting, status=status)

    with time_machine.travel(f"2027-03-23T{now}:00+00:00", tick=False):
        assert [view for view in VIEWS if list_rows(organiser, view=view)] == expected_views


@pytest.mark.parametrize(("view", "direction"), [("upcoming", 1), ("past", -1)])
def test_pages_run_outwards_from_now(organiser, view, direction):
    for hours in (30, 10, 20):
        create_meeting(organiser, title=str(hours), start_hours=hours * direction)

    first_page = organiser.get("/meetings", params={"view": view, "limit": 2}).json()
    second_titles = list_titles(organiser, view=view, cursor=first_page["nextCursor"])

    assert [row["title"] for row in first_page["items"]] + second_titles == ["10", "20", "30"]


def test_member_lists_only_their_own_meetings(organiser, member):
    create_meeting(organiser, member, title="Invited")
    create_meeting(organiser, title="Not invited")

    assert list_titles(member) == ["Invited"]


def test_organiser_lists_the_whole_organisation_and_no_other(admin, organiser, external_admin):
    create_meeting(admin, title="Internal")
    create_meeting(external_admin, title="External")

    assert list_titles(organiser) == ["Internal"]


@pytest.mark.parametrize(("time_zone", "expected_count"), [("Asia/Kolkata", 1), ("UTC", 0)])
def test_date_range_follows_the_time_zone(organiser, time_zone, expected_count):
    create_meeting(organiser, start="2027-03-09T19:00:00Z", end="2027-03-09T20:00:00Z")
    date_range = {"from": "2027-03-10", "to": "2027-03-10"}

    assert len(list_rows(organiser, timeZone=time_zone, **date_range)) == expected_count


def test_status_filter_keeps_that_status(organiser):
    create_meeting(organiser, title="Scheduled")
    update_meeting_row(create_meeting(organiser, title="Cancelled"), status="cancelled")

    assert list_titles(organiser, status="cancelled") == ["Cancelled"]


@pytest.mark.parametrize(
    ("text", "expected_title"),
    [("ANUAL revision", "Revisión anual"), ("समीक्षा", "बजट समीक्षा"), ("%", "Cut 5% of costs")],
)
def test_text_filter_matches_normalised_literal_words(organiser, text, expected_title):
    for title in ("Revisión anual", "बजट समीक्षा", "Cut 5% of costs"):
        create_meeting(organiser, title=title)

    assert list_titles(organiser, q=text) == [expected_title]


def test_row_previews_three_other_participants_and_counts_all(organisation, organiser):
    members = [organisation.add_member(name=name) for name in ("Zoe", "Yash", "Xavi", "Wen")]
    create_meeting(organiser, *members, agenda=["Costs", "Hiring"])

    (row,) = list_rows(organiser)

    assert [member["name"] for member in row["participantPreview"]] == ["Wen", "Xavi", "Yash"]
    assert (row["participantCount"], row["agendaCount"]) == (5, 2)


def test_row_names_the_parent_only_if_it_is_visible(organiser, member):
    parent = create_meeting(organiser, title="Board", start_hours=-5)
    create_meeting(organiser, member, parentId=parent["id"])

    (organiser_row,), (member_row,) = (list_rows(x, view="upcoming") for x in (organiser, member))

    assert organiser_row["parent"]["title"] == "Board"
    assert (member_row["parent"], member_row["parentId"]) == (None, None)


def test_query_count_does_not_grow_with_rows(organiser, member):
    parent = create_meeting(organiser, member)
    single_row_count = count_queries(lambda: member.get("/meetings"))
    for _ in range(49):
        create_meeting(organiser, member, parentId=parent["id"], agenda=["Costs"])

    assert count_queries(lambda: member.get("/meetings")) == single_row_count
