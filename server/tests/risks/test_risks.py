from uuid import uuid4

import pytest

from quorate.audit.models import AuditEvent
from tests.support.database import count_queries, load_rows, run_concurrently
from tests.support.meetings import create_meeting
from tests.support.risks import create_risk


def get_notification_variants(member):
    return [item["parameters"]["variant"] for item in member.get("/notifications").json()["items"]]


@pytest.mark.parametrize(
    ("probability", "severity", "expected_score", "expected_level"),
    [
        (1, 4, 4, "low"),
        (1, 5, 5, "medium"),
        (3, 3, 9, "medium"),
        (2, 5, 10, "high"),
        (4, 4, 16, "high"),
        (4, 5, 20, "critical"),
    ],
)
def test_level_follows_score(organiser, probability, severity, expected_score, expected_level):
    risk = create_risk(organiser, organiser, probability=probability, severity=severity)

    assert (risk["score"], risk["riskLevel"]) == (expected_score, expected_level)


@pytest.mark.parametrize("probability", [0, 6, 2.5, True])
def test_invalid_rating_is_refused(organiser, probability):
    body = {"title": "Flood", "probability": probability, "severity": 1, "ownerId": organiser.id}

    assert organiser.post("/risks", json=body).json()["fields"] == {"probability": "invalid"}


def test_owner_of_other_organisation_is_refused(organiser, external_admin):
    body = {"title": "Flood", "probability": 1, "severity": 1, "ownerId": external_admin.id}

    assert organiser.post("/risks", json=body).json()["fields"] == {"ownerId": "not_found"}


def test_inactive_member_cannot_become_owner(organisation, organiser):
    risk = create_risk(organiser, organiser)
    inactive_member = organisation.add_member(active=False)

    response = organiser.patch(f"/risks/{risk['id']}", json={"ownerId": inactive_member.id})

    assert response.json()["fields"] == {"ownerId": "inactive_member"}


def test_concurrent_creates_with_one_key_make_one_risk(organiser):
    key = str(uuid4())

    risks = run_concurrently(*[lambda: create_risk(organiser, organiser, idempotencyKey=key)] * 4)

    assert {risk["id"] for risk in risks} == {organiser.get("/risks").json()["items"][0]["id"]}


def test_pages_list_highest_score_first(organiser):
    for severity in (2, 5, 2, 1, 4):
        create_risk(organiser, organiser, probability=1, severity=severity)

    first_page = organiser.get("/risks", params={"limit": 3}).json()
    second_page = organiser.get("/risks", params={"cursor": first_page["nextCursor"]}).json()

    assert [risk["score"] for risk in first_page["items"] + second_page["items"]] == [5, 4, 2, 2, 1]


@pytest.mark.parametrize("cursor", ["???", "WzFd", "e30=", "NQ==", "ನಿ"])
def test_malformed_cursor_is_refused(organiser, cursor):
    assert organiser.get("/risks", params={"cursor": cursor}).status_code == 422


def test_list_omits_closed_risks_on_request(organiser):
    open_risk = create_risk(organiser, organiser)
    create_risk(organiser, organiser, status="closed")

    items = organiser.get("/risks", params={"includeClosed": False}).json()["items"]

    assert [item["id"] for item in items] == [open_risk["id"]]


def test_list_filters_by_status(organiser):
    create_risk(organiser, organiser)
    closed_risk = create_risk(organiser, organiser, status="closed")

    items = organiser.get("/risks", params={"status": "closed"}).json()["items"]

    assert [item["id"] for item in items] == [closed_risk["id"]]


def test_member_lists_only_owned_risks(organiser, member):
    create_risk(organiser, organiser)
    owned_risk = create_risk(organiser, member)

    assert [item["id"] for item in member.get("/risks").json()["items"]] == [owned_risk["id"]]


def test_filter_by_hidden_meeting_matches_nothing(organiser, member):
    meeting_id = create_meeting(organiser)["id"]
    create_risk(organiser, member, meetingId=meeting_id)

    assert member.get("/risks", params={"meetingId": meeting_id}).json()["items"] == []


def test_owner_update_changes_score(organiser, member):
    risk = create_risk(organiser, member)

    assert member.patch(f"/risks/{risk['id']}", json={"probability": 5}).json()["score"] == 15


def test_owner_cannot_retitle(organiser, member):
    risk = create_risk(organiser, member)

    assert member.patch(f"/risks/{risk['id']}", json={"title": "Other"}).status_code == 403


def test_new_owner_is_notified(organiser, member):
    create_risk(organiser, member)

    assert get_notification_variants(member) == ["as_owner"]


def test_owner_update_notifies_creator(organiser, member):
    risk = create_risk(organiser, member)

    member.patch(f"/risks/{risk['id']}", json={"status": "mitigating"})

    assert organiser.get("/notifications").json()["items"][0]["kind"] == "risk_update"


def test_demoted_creator_does_not_learn_a_later_title(admin, organiser, member):
    path = f"/risks/{create_risk(organiser, member)['id']}"
    admin.patch(f"/members/{organiser.id}", json={"role": "member"})

    admin.patch(path, json={"title": "Planned redundancies"})
    admin.delete(path)

    assert organiser.get("/notifications").json()["items"] == []


def test_unchanged_values_notify_nobody(organiser, member):
    risk = create_risk(organiser, member)

    member.patch(f"/risks/{risk['id']}", json={"status": "identified"})

    assert get_notification_variants(organiser) == []


def test_update_records_old_and_new_value(organiser):
    risk = create_risk(organiser, organiser)

    organiser.patch(f"/risks/{risk['id']}", json={"severity": 5})

    [event] = load_rows(AuditEvent, subject_id=risk["id"], action="updated")
    assert event.changes == {"severity": {"old": 3, "new": 5}, "score": {"old": 6, "new": 10}}


def test_deleted_risk_is_not_found(organiser):
    risk = create_risk(organiser, organiser)

    organiser.delete(f"/risks/{risk['id']}")

    assert organiser.get(f"/risks/{risk['id']}").status_code == 404


def test_list_query_count_is_constant(organisation, organiser):
    create_risk(organiser, organiser)
    expected_count = count_queries(lambda: organiser.get("/risks"))
    for _ in range(49):
        create_risk(organiser, organisation.add_member())

    assert count_queries(lambda: organiser.get("/risks")) == expected_count
