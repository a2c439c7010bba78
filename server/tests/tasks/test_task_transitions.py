import pytest

from quorate.audit.models import AuditEvent
from quorate.tasks.models import Task
from tests.support.database import load_rows, run_concurrently
from tests.support.tasks import get_task, insert_task, load_notification_kinds, post_transition

ACTIONS = ["start", "submit", "complete", "approve", "return", "cancel", "reopen"]
WORKERS = {"assignee", "organiser", "admin"}
ROLES_BY_ACTION = {
    "start": WORKERS,
    "submit": WORKERS,
    "complete": WORKERS,
    "cancel": WORKERS,
    "approve": {"reviewer"},
    "return": {"reviewer"},
    "reopen": {"organiser", "admin"},
}
# (status, has a reviewer): {action: resulting status}
EXPECTED_TARGETS = {
    ("open", False): {"start": "in_progress", "cancel": "cancelled"},
    ("open", True): {"start": "in_progress", "cancel": "cancelled"},
    ("in_progress", False): {"complete": "done", "cancel": "cancelled"},
    ("in_progress", True): {"submit": "in_review", "cancel": "cancelled"},
    ("in_review", True): {"approve": "done", "return": "in_progress", "cancel": "cancelled"},
    ("done", False): {"reopen": "open"},
    ("done", True): {"reopen": "open"},
    ("cancelled", False): {"reopen": "open"},
    ("cancelled", True): {"reopen": "open"},
}


@pytest.fixture
def actors(organisation, admin, organiser, member, other_member, external_admin):
    return {
        "admin": admin,
        "organiser": organiser,
        "assignee": member,
        "reviewer": other_member,
        "parent_assignee": organisation.add_member(),
        "unrelated": organisation.add_member(),
        "external": external_admin,
    }


def insert_subject_task(actors, status, has_reviewer, parent_id):
    reviewer_id = actors["reviewer"].id if has_reviewer else None
    return insert_task(
        actors["assignee"], status, reviewer_id=reviewer_id, parent_task_id=parent_id
    )


def get_hidden_roles(has_reviewer):
    return {"unrelated", "external"} | (set() if has_reviewer else {"reviewer"})


@pytest.mark.parametrize(("status", "has_reviewer"), EXPECTED_TARGETS)
def test_every_role_and_action_gives_the_specified_result(actors, status, has_reviewer):
    targets = EXPECTED_TARGETS[status, has_reviewer]
    parent_id = insert_task(actors["parent_assignee"])
    task_id = insert_subject_task(actors, status, has_reviewer, parent_id)
    for role, actor in actors.items():
        for action in ACTIONS:
            if role in get_hidden_roles(has_reviewer):
                expected = (404, status)
            elif role not in ROLES_BY_ACTION[action]:
                expected = (403, status)
            elif action not in targets:
                expected = (409, status)
            else:
                expected = (200, targets[action])

            response = post_transition(actor, task_id, action)

            stored_status = load_rows(Task, id=task_id)[0].status
            assert (response.status_code, stored_status) == expected, (role, action)
            if response.is_success:
                task_id = insert_subject_task(actors, status, has_reviewer, parent_id)


@pytest.mark.parametrize(("status", "has_reviewer"), EXPECTED_TARGETS)
def test_allowed_actions_lists_the_actions_that_succeed(actors, status, has_reviewer):
    parent_id = insert_task(actors["parent_assignee"])
    task_id = insert_subject_task(actors, status, has_reviewer, parent_id)
    for role in actors.keys() - get_hidden_roles(has_reviewer):
        targets = EXPECTED_TARGETS[status, has_reviewer]
        expected = {action for action in targets if role in ROLES_BY_ACTION[action]}
        assert set(get_task(actors[role], task_id)["allowedActions"]) == expected, role


def test_submit_notifies_reviewer(member, other_member):
    task_id = insert_task(member, "in_progress", reviewer_id=other_member.id)
    post_transition(member, task_id, "submit")
    assert load_notification_kinds(other_member) == [("review", "submitted")]


@pytest.mark.parametrize(("action", "variant"), [("return", "returned"), ("approve", "approved")])
def test_review_outcome_notifies_assignee_once(member, other_member, action, variant):
    task_id = insert_task(member, "in_review", reviewer_id=other_member.id)
    post_transition(other_member, task_id, action, comment="See my notes")
    assert load_notification_kinds(member) == [("review", variant)]


@pytest.mark.parametrize(("comment", "bodies"), [(" Add logs ", ["Add logs"]), ("  ", [])])
def test_return_stores_a_comment_that_has_text(member, other_member, comment, bodies):
    task_id = insert_task(member, "in_review", reviewer_id=other_member.id)
    assert post_transition(other_member, task_id, "return", comment=comment).is_success
    comments = member.get(f"/tasks/{task_id}/comments").json()["items"]
    assert [item["body"] for item in comments] == bodies


def test_transition_records_old_and_new_status(member):
    task_id = insert_task(member)
    post_transition(member, task_id, "start")
    [event] = load_rows(AuditEvent, subject_id=task_id)
    assert event.action == "started"
    assert event.changes == {"status": {"old": "open", "new": "in_progress"}}


def test_reopen_clears_the_finish_time(organiser, member):
    task_id = insert_task(member, "in_progress")
    post_transition(member, task_id, "complete")
    assert load_rows(Task, id=task_id)[0].finished_at is not None
    post_transition(organiser, task_id, "reopen")
    assert load_rows(Task, id=task_id)[0].finished_at is None


def test_only_one_of_concurrent_approve_and_return_succeeds(member, other_member):
    task_id = insert_task(member, "in_review", reviewer_id=other_member.id)
    responses = run_concurrently(
        lambda: post_transition(other_member, task_id, "approve"),
        lambda: post_transition(other_member, task_id, "return"),
    )
    assert sorted(response.status_code for response in responses) == [200, 409]
