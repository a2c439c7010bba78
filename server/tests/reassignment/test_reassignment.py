import pytest

from quorate.reassignment import service
from quorate.risks.models import Risk, RiskStatus
from tests.support.database import insert_rows, load_rows
from tests.support.tasks import get_task, insert_task, load_notification_kinds

NO_WORK = {"taskCount": 0, "reviewCount": 0, "riskCount": 0}


@pytest.fixture
def deactivated_member(organisation):
    return organisation.add_member(name="Lucía Moreno", active=False)


def insert_risk(owner, status="identified"):
    risk = Risk(
        org_id=owner.org_id,
        created_by_id=owner.id,
        owner_id=owner.id,
        title="Backup link fails",
        probability=2,
        severity=3,
        status=RiskStatus(status),
    )
    insert_rows(risk)
    return risk.id


def post_reassignment(actor, member, successor):
    return actor.post(f"/members/{member.id}/reassign-work", json={"successorId": successor.id})


def test_open_work_counts_only_unfinished_records(admin, deactivated_member):
    for status in ("open", "in_progress", "done", "cancelled"):
        insert_task(deactivated_member, status)
    for status in ("in_review", "done"):
        insert_task(admin, status, reviewer_id=deactivated_member.id)
    for status in ("monitoring", "closed"):
        insert_risk(deactivated_member, status)
    open_work = admin.get(f"/members/{deactivated_member.id}/open-work").json()
    assert open_work == {"taskCount": 2, "reviewCount": 1, "riskCount": 1}


def test_successor_takes_tasks_reviews_and_risks(admin, member, deactivated_member):
    task_id = insert_task(deactivated_member, parent_task_id=insert_task(admin))
    reviewed_id = insert_task(admin, "in_review", reviewer_id=deactivated_member.id)
    risk_id = insert_risk(deactivated_member)
    result = post_reassignment(admin, deactivated_member, member).json()
    assert result == {"remainingWork": NO_WORK, "hasMore": False}
    assert get_task(member, task_id)["assigneeId"] == member.id
    assert get_task(member, reviewed_id)["allowedActions"] == ["approve", "return"]
    assert load_rows(Risk, id=risk_id)[0].owner_id == member.id


def test_successor_is_notified_of_each_role(admin, member, deactivated_member):
    insert_task(deactivated_member)
    insert_task(admin, reviewer_id=deactivated_member.id)
    insert_risk(deactivated_member)
    post_reassignment(admin, deactivated_member, member)
    assert load_notification_kinds(member) == [
        ("assignment", None),
        ("assignment", "as_reviewer"),
        ("risk_update", "as_owner"),
    ]


def test_finished_records_keep_their_member(admin, member, deactivated_member):
    task_id, risk_id = (
        insert_task(deactivated_member, "done"),
        insert_risk(deactivated_member, "closed"),
    )
    assert post_reassignment(admin, deactivated_member, member).is_success
    assert get_task(admin, task_id)["assigneeId"] == deactivated_member.id
    assert load_rows(Risk, id=risk_id)[0].owner_id == deactivated_member.id


def test_tasks_on_which_the_successor_holds_the_other_role_remain(
    admin, member, deactivated_member
):
    insert_task(deactivated_member, reviewer_id=member.id)
    insert_task(member, reviewer_id=deactivated_member.id)
    assert post_reassignment(admin, deactivated_member, member).json() == {
        "remainingWork": {"taskCount": 1, "reviewCount": 1, "riskCount": 0},
        "hasMore": False,
    }


def test_full_batch_asks_for_another_request(admin, member, deactivated_member, monkeypatch):
    monkeypatch.setattr(service, "BATCH_SIZE", 2)
    for _ in range(3):
        insert_task(deactivated_member)
    assert post_reassignment(admin, deactivated_member, member).json()["hasMore"] is True
    result = post_reassignment(admin, deactivated_member, member).json()
    assert result == {"remainingWork": NO_WORK, "hasMore": False}


def test_successor_must_be_another_active_member(admin, member, deactivated_member, external_admin):
    for successor, code in (
        (member, "invalid"),
        (deactivated_member, "inactive_member"),
        (external_admin, "not_found"),
    ):
        assert post_reassignment(admin, member, successor).json()["fields"] == {"successorId": code}


def test_only_admins_of_the_organisation_count_and_reassign(
    organiser, deactivated_member, external_admin
):
    for actor, status_code in ((organiser, 403), (external_admin, 404)):
        assert actor.get(f"/members/{deactivated_member.id}/open-work").status_code == status_code
        assert post_reassignment(actor, deactivated_member, actor).status_code == status_code
