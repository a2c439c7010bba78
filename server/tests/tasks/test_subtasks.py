import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from quorate.tasks.models import Task
from tests.support.database import insert_rows, load_rows, run_concurrently
from tests.support.tasks import (
    build_task,
    create_task,
    get_task,
    insert_task,
    post_task,
    post_transition,
)

RACE_COUNT = 8


def assert_no_finished_parent_has_an_open_subtask(org_id):
    tasks = {task.id: task for task in load_rows(Task, org_id=org_id)}
    for task in tasks.values():
        if parent := tasks.get(task.parent_task_id):
            assert task.is_finished or not parent.is_finished
            assert parent.parent_task_id is None


@pytest.mark.parametrize("status", ["open", "in_progress", "in_review"])
def test_unfinished_subtask_blocks_completion_and_is_named(member, status):
    parent_id = insert_task(member, "in_progress")
    insert_task(member, status, parent_task_id=parent_id, title="Book a window")
    insert_task(member, "done", parent_task_id=parent_id)
    response = post_transition(member, parent_id, "complete")
    assert (response.status_code, response.json()["code"]) == (409, "open_subtasks")
    assert response.json()["blockers"] == ["Book a window"]


def test_unfinished_subtask_blocks_approval(member, other_member):
    parent_id = insert_task(member, "in_review", reviewer_id=other_member.id)
    insert_task(member, parent_task_id=parent_id)
    assert post_transition(other_member, parent_id, "approve").json()["code"] == "open_subtasks"


def test_done_and_cancelled_subtasks_permit_completion(member):
    parent_id = insert_task(member, "in_progress")
    insert_task(member, "done", parent_task_id=parent_id)
    insert_task(member, "cancelled", parent_task_id=parent_id)
    assert post_transition(member, parent_id, "complete").json()["status"] == "done"


def test_cancelling_a_parent_cancels_only_its_unfinished_subtasks(member, other_member):
    parent_id = insert_task(member)
    for status in ("open", "done", "in_review"):
        insert_task(other_member, status, parent_task_id=parent_id)
    subtasks = post_transition(member, parent_id, "cancel").json()["subtasks"]
    assert [task["status"] for task in subtasks] == ["cancelled", "done", "cancelled"]


@pytest.mark.parametrize("status", ["done", "cancelled"])
def test_finished_parent_takes_no_new_subtask(organiser, status):
    response = post_task(organiser, organiser, parentTaskId=insert_task(organiser, status))
    assert (response.status_code, response.json()["code"]) == (409, "parent_finished")


def test_subtask_of_a_finished_parent_cannot_be_reopened(organiser):
    parent_id = insert_task(organiser, "done", title="Migrate the site")
    subtask_id = insert_task(organiser, "done", parent_task_id=parent_id)
    assert post_transition(organiser, subtask_id, "reopen").json()["blockers"] == [
        "Migrate the site"
    ]


def test_subtask_cannot_have_a_subtask(organiser):
    subtask_id = insert_task(organiser, parent_task_id=insert_task(organiser))
    response = post_task(organiser, organiser, parentTaskId=subtask_id)
    assert response.json()["fields"] == {"parentTaskId": "nested_subtask"}


def test_parent_takes_at_most_100_subtasks(organiser):
    parent_id = insert_task(organiser)
    insert_rows(*(build_task(organiser, parent_task_id=parent_id) for _ in range(99)))
    create_task(organiser, organiser, parentTaskId=parent_id)
    response = post_task(organiser, organiser, parentTaskId=parent_id)
    assert response.json()["fields"] == {"parentTaskId": "too_many_subtasks"}


def test_assignee_adds_a_subtask_and_reviewer_does_not(member, other_member):
    parent_id = insert_task(member, reviewer_id=other_member.id)
    assert post_task(member, member, parentTaskId=parent_id).status_code == 201
    assert post_task(other_member, member, parentTaskId=parent_id).status_code == 403


def test_subtask_assignee_does_not_see_the_parent(member, other_member):
    parent_id = insert_task(member)
    subtask_id = insert_task(other_member, parent_task_id=parent_id)
    assert get_task(other_member, subtask_id)["parentTaskTitle"] is None
    assert other_member.get(f"/tasks/{parent_id}").status_code == 404


def test_race_between_completing_a_parent_and_adding_a_subtask_commits_one_request(member):
    for _ in range(RACE_COUNT):
        parent_id = insert_task(member, "in_progress")
        completion, addition = run_concurrently(
            lambda task_id=parent_id: post_transition(member, task_id, "complete"),
            lambda task_id=parent_id: post_task(member, member, parentTaskId=task_id),
        )
        assert (completion.status_code, addition.status_code) in {(200, 409), (409, 201)}
    assert_no_finished_parent_has_an_open_subtask(member.org_id)


def test_race_between_completing_a_parent_and_reopening_a_subtask_commits_one_request(organiser):
    for _ in range(RACE_COUNT):
        parent_id = insert_task(organiser, "in_progress")
        subtask_id = insert_task(organiser, "done", parent_task_id=parent_id)
        responses = run_concurrently(
            lambda task_id=parent_id: post_transition(organiser, task_id, "complete"),
            lambda task_id=subtask_id: post_transition(organiser, task_id, "reopen"),
        )
        assert sorted(response.status_code for response in responses) == [200, 409]


def test_race_between_opposite_moves_commits_one_request(organiser):
    first_id, second_id = insert_task(organiser), insert_task(organiser)
    responses = run_concurrently(
        lambda: organiser.patch(f"/tasks/{first_id}", json={"parentTaskId": second_id}),
        lambda: organiser.patch(f"/tasks/{second_id}", json={"parentTaskId": first_id}),
    )
    assert sorted(response.status_code for response in responses) == [200, 422]


@settings(max_examples=15)
@given(data=st.data())
def test_no_action_sequence_leaves_a_finished_parent_with_an_open_subtask(organiser, member, data):
    parent_id = insert_task(member, "in_progress")
    reviewed_id = insert_task(member, "in_review", reviewer_id=organiser.id)
    task_ids = [parent_id, reviewed_id, insert_task(member, "done", parent_task_id=parent_id)]
    for _ in range(10):
        task_id = task_ids[data.draw(st.integers(0, len(task_ids) - 1))]
        actions = get_task(organiser, task_id)["allowedActions"]
        action = data.draw(st.sampled_from([*actions, "add_subtask", "move"]))
        if action == "add_subtask":
            response = post_task(organiser, member, parentTaskId=task_id)
            task_ids += [response.json()["id"]] if response.is_success else []
        elif action == "move":
            new_parent_id = [parent_id, reviewed_id, None][data.draw(st.integers(0, 2))]
            response = organiser.patch(f"/tasks/{task_id}", json={"parentTaskId": new_parent_id})
        else:
            response = post_transition(organiser, task_id, action)
        assert response.status_code in {200, 201, 409, 422}
        assert_no_finished_parent_has_an_open_subtask(member.org_id)
