import pytest

from quorate.core.database import open_transaction
from quorate.meetings.access import build_meeting_subject
from quorate.meetings.models import Meeting
from quorate.search.index import SearchText, store_search_text
from quorate.search.models import SearchSource
from tests.support.database import count_queries
from tests.support.meetings import create_meeting
from tests.support.risks import create_risk
from tests.support.tasks import create_task


def search_records(member, text, **query):
    return member.get("/search", params={"q": text, **query}).json()


def find_result_ids(member, text, group="meetings"):
    return [hit["id"] for hit in search_records(member, text)[group]]


def save_minutes(organiser, meeting, html):
    organiser.put(f"/meetings/{meeting['id']}/minutes", json={"html": html, "version": 0})


def index_transcript(meeting, text):
    with open_transaction() as session:
        subject = build_meeting_subject(session.get(Meeting, meeting["id"]))
        search_text = SearchText(SearchSource.TRANSCRIPT, "recording", text)
        store_search_text(session, subject, search_text)


@pytest.mark.parametrize(
    ("title", "text"),
    [
        ("बजट समीक्षा", "समीक्षा"),
        ("Revisión", "revision"),
        ("Budget review", "  REVIEW  budg "),
        ("C++ and AI", "c++"),
        ("Cut 100% of waste", "0%"),
    ],
)
def test_title_is_found(organiser, title, text):
    meeting = create_meeting(organiser, title=title)

    assert find_result_ids(organiser, text) == [meeting["id"]]


@pytest.mark.parametrize("text", ["%%", "b_dget", "budget plan", "चिता", "\u200b\u200b"])
def test_different_text_is_not_found(organiser, text):
    create_meeting(organiser, title="Budget चिंता")

    assert find_result_ids(organiser, text) == []


def test_one_character_is_refused(member):
    assert search_records(member, " a ")["fields"] == {"q": "too_short"}


def test_words_may_span_title_agenda_and_minutes(organiser):
    meeting = create_meeting(organiser, title="Board", agenda=["Hiring"])
    save_minutes(organiser, meeting, "<p>Free<b>ze</b> lifted</p>")

    assert find_result_ids(organiser, "freeze board hiring") == [meeting["id"]]


def test_markup_is_not_searched(organiser):
    save_minutes(organiser, create_meeting(organiser), "<blockquote>Plan</blockquote>")

    assert find_result_ids(organiser, "blockquote") == []


def test_excerpt_shows_words_around_match(organiser):
    words = [f"w{index}" for index in range(40)]
    save_minutes(organiser, create_meeting(organiser), " ".join([*words, "Revisión", "anual"]))

    [hit] = search_records(organiser, "revision")["meetings"]

    assert hit["excerpt"]["text"] == "…w36 w37 w38 w39 Revisión anual"


def test_decision_names_its_meeting(organiser, member):
    meeting = create_meeting(organiser, member, title="Board")
    organiser.post(f"/meetings/{meeting['id']}/decisions", json={"text": "Renew the lease"})

    assert search_records(member, "lease")["decisions"][0]["meetingTitle"] == "Board"


def test_task_description_is_searched(organiser, member):
    task = create_task(organiser, member, description="Call the carrier")

    assert find_result_ids(member, "carrier", "tasks") == [task["id"]]


@pytest.mark.parametrize(("ai_enabled", "expected_count"), [(True, 1), (False, 0)])
def test_transcript_is_searched_only_with_ai(organisation, organiser, ai_enabled, expected_count):
    organisation.update(ai_enabled=ai_enabled)
    index_transcript(create_meeting(organiser, title="Steering"), "the merger is off")

    assert len(find_result_ids(organiser, "steering merger")) == expected_count


def test_edited_text_replaces_old_text(organiser):
    risk = create_risk(organiser, organiser, mitigation="Second carrier")

    organiser.patch(f"/risks/{risk['id']}", json={"mitigation": "Insurance"})

    assert find_result_ids(organiser, "carrier", "risks") == []


def test_cursor_continues_group(organiser):
    risk_ids = [create_risk(organiser, organiser)["id"] for _ in range(3)]
    cursor = search_records(organiser, "supplier", limit=2)["nextCursors"]["risks"]

    results = search_records(organiser, "supplier", group="risks", cursor=cursor)

    assert [hit["id"] for hit in results["risks"]] == risk_ids[:1]


def test_query_count_is_constant(organiser):
    create_risk(organiser, organiser, mitigation="Second carrier")
    path = "/search?q=carrier&limit=50"
    expected_count = count_queries(lambda: organiser.get(path))
    for _ in range(49):
        create_risk(organiser, organiser, mitigation="Second carrier")

    assert count_queries(lambda: organiser.get(path)) == expected_count
