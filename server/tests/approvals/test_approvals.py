import pytest

from tests.support.meetings import create_meeting


@pytest.fixture
def path(organiser, member):
    """The path of a meeting that has started, with minutes at version 1."""
    path = f"/meetings/{create_meeting(organiser, member, start_hours=-2)['id']}"
    save_minutes(organiser, path, "<p>Agreed</p>", 0)
    return path


def save_minutes(author, path, html, version):
    return author.put(f"{path}/minutes", json={"html": html, "version": version})


def approve_minutes(approver, path, version=1, **values):
    return approver.post(f"{path}/minutes/approve", json={"version": version, **values})


def reopen_minutes(organiser, path, reason="A figure was wrong"):
    return organiser.post(f"{path}/minutes/reopen", json={"reason": reason})


def test_participant_sees_who_approved(organiser, member, path):
    approve_minutes(organiser, path)

    [approval] = member.get(f"{path}/approvals").json()["items"]
    assert approval["approvedBy"]["name"] == organiser.name


def test_approval_locks_minutes_attendance_and_decisions(organiser, member, path):
    approve_minutes(organiser, path)

    responses = [
        save_minutes(organiser, path, "<p>Changed</p>", 1),
        organiser.patch(f"{path}/participants/{member.id}", json={"attendance": "absent"}),
        organiser.post(f"{path}/decisions", json={"text": "Late decision"}),
    ]

    assert {response.json()["code"] for response in responses} == {"minutes_approved"}


def test_approval_of_older_version_conflicts(organiser, path):
    save_minutes(organiser, path, "<p>Changed</p>", 1)

    assert approve_minutes(organiser, path).json()["code"] == "version_conflict"


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("patch", "", {"agenda": ["Late item"]}),
        ("patch", "/participants/{member_id}", {"attendance": "absent"}),
        ("post", "/decisions", {"text": "Late decision"}),
        ("post", "/discussion-points", {"text": "Late point"}),
    ],
)
def test_approval_of_older_revision_conflicts(organiser, member, path, method, suffix, body):
    revision = organiser.get(path).json()["revision"]
    getattr(organiser, method)(path + suffix.format(member_id=member.id), json=body)

    assert approve_minutes(organiser, path, revision=revision).json()["code"] == "version_conflict"


def test_approval_of_current_revision_succeeds(organiser, path):
    organiser.post(f"{path}/decisions", json={"text": "Hire two engineers"})
    revision = organiser.get(path).json()["revision"]

    assert approve_minutes(organiser, path, revision=revision).status_code == 200


def test_future_meeting_cannot_be_approved(organiser):
    path = f"/meetings/{create_meeting(organiser)['id']}"

    assert approve_minutes(organiser, path, 0).json()["code"] == "meeting_not_started"


def test_reopening_needs_reason(organiser, path):
    approve_minutes(organiser, path)

    assert reopen_minutes(organiser, path, " ").json()["fields"] == {"reason": "required"}


def test_unapproved_minutes_cannot_be_reopened(organiser, path):
    assert reopen_minutes(organiser, path).json()["code"] == "minutes_not_approved"


def test_approved_version_stays_readable_after_edit(organiser, member, path):
    approval = approve_minutes(organiser, path).json()
    reopen_minutes(organiser, path)
    save_minutes(organiser, path, "<p>Changed</p>", 1)

    content = member.get(f"/approvals/{approval['id']}").json()["content"]

    assert content["minutesHtml"] == "<p>Agreed</p>"


def test_approval_names_fields_changed_since(organiser, path):
    approval = approve_minutes(organiser, path).json()
    reopen_minutes(organiser, path)
    organiser.post(f"{path}/decisions", json={"text": "Late decision"})

    assert organiser.get(f"/approvals/{approval['id']}").json()["changedFields"] == ["decisions"]


def test_renaming_participant_is_no_change_since_approval(admin, member, path):
    approval = approve_minutes(admin, path).json()
    admin.patch(f"/members/{member.id}", json={"name": "Meera Iyer"}).raise_for_status()

    assert admin.get(f"/approvals/{approval['id']}").json()["changedFields"] == []


def test_reopened_meeting_cannot_be_deleted(organiser, path):
    approve_minutes(organiser, path)
    reopen_minutes(organiser, path)

    assert organiser.delete(path).status_code == 409
