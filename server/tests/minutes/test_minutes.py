import pytest

from quorate.audit.models import AuditEvent
from tests.support.database import load_rows, run_concurrently
from tests.support.meetings import create_meeting, lock_minutes


@pytest.fixture
def meeting(organiser, member):
    return create_meeting(organiser, member)


def save_minutes(author, meeting, html, version=0):
    return author.put(f"/meetings/{meeting['id']}/minutes", json={"html": html, "version": version})


def load_html(reader, meeting):
    return reader.get(f"/meetings/{meeting['id']}/minutes").json()["html"]


def test_unwritten_minutes_are_version_zero(member, meeting):
    assert member.get(f"/meetings/{meeting['id']}/minutes").json()["version"] == 0


@pytest.mark.parametrize("text", ["Budget &amp; plan", "बजट समीक्षा", "నిర్ణయం", "ನಿರ್ಧಾರ", "Revisión"])
def test_formatting_survives_save(organiser, member, meeting, text):
    html = (
        f"<h2>{text}</h2><div><b>{text}</b> <i>{text}</i><br></div><ul><li>{text}</li></ul>"
        f'<ol><li><a href="https://example.com/a?b=1">{text}</a></li></ol>'
    )

    save_minutes(organiser, meeting, html)

    assert load_html(member, meeting) == html


@pytest.mark.parametrize(
    ("html", "expected_html"),
    [
        ("<p>Plan</p><script>alert(1)</script>", "<p>Plan</p>"),
        ('<p onclick="alert(1)">Plan</p>', "<p>Plan</p>"),
        ('<a href=" JaVaScRiPt:alert(1)">Plan</a>', "<a>Plan</a>"),
        ('Plan<img src="x" onerror="alert(1)">', "Plan"),
    ],
)
def test_active_content_never_reaches_reader(organiser, member, meeting, html, expected_html):
    save_minutes(organiser, meeting, html)

    assert load_html(member, meeting) == expected_html


def test_concurrent_saves_from_one_version_conflict(organiser, admin, meeting):
    responses = run_concurrently(
        lambda: save_minutes(organiser, meeting, "<p>First</p>"),
        lambda: save_minutes(admin, meeting, "<p>Second</p>"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_conflict_keeps_stored_text(organiser, admin, meeting):
    save_minutes(organiser, meeting, "<p>First</p>")

    save_minutes(admin, meeting, "<p>Second</p>")

    assert load_html(admin, meeting) == "<p>First</p>"


def test_repeated_save_is_no_conflict(organiser, meeting):
    save_minutes(organiser, meeting, "<p>Plan</p>")

    assert save_minutes(organiser, meeting, "<p>Plan</p>").json()["version"] == 1


def test_approved_minutes_refuse_save(organiser, meeting):
    lock_minutes(meeting)

    assert save_minutes(organiser, meeting, "<p>Plan</p>").json()["code"] == "minutes_approved"


def test_text_over_limit_is_refused(organiser, meeting):
    assert save_minutes(organiser, meeting, "a" * 200_001).json()["fields"] == {"html": "too_long"}


def test_consecutive_saves_make_one_history_entry(organiser, meeting):
    for version in range(3):
        save_minutes(organiser, meeting, f"<p>Draft {version}</p>", version)

    assert len(load_rows(AuditEvent, subject_id=meeting["id"], action="minutes_edited")) == 1
