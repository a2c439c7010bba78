from uuid import uuid4

import pytest

from quorate.tasks.models import Comment
from tests.support.database import count_queries, insert_rows
from tests.support.tasks import insert_task, load_notification_kinds


def post_comment(actor, task_id, body="Ready for review", **fields):
    return actor.post(f"/tasks/{task_id}/comments", json={"body": body, **fields})


def test_comments_are_listed_newest_first_with_their_author(organiser, member):
    task_id = insert_task(member)
    post_comment(member, task_id, "First")
    post_comment(organiser, task_id, "<b>Second</b>")
    comments = member.get(f"/tasks/{task_id}/comments").json()["items"]
    assert [(comment["author"]["name"], comment["body"]) for comment in comments] == [
        (organiser.name, "<b>Second</b>"),
        (member.name, "First"),
    ]


@pytest.mark.parametrize(("length", "status_code"), [(0, 422), (2000, 201), (2001, 422)])
def test_comment_has_1_to_2000_characters(member, length, status_code):
    assert post_comment(member, insert_task(member), "ಕ" * length).status_code == status_code


def test_comments_of_a_hidden_task_are_not_found(member, other_member, external_admin):
    task_id = insert_task(member)
    for actor in (other_member, external_admin):
        assert post_comment(actor, task_id).status_code == 404
        assert actor.get(f"/tasks/{task_id}/comments").status_code == 404


def test_comment_notifies_the_other_role_holder(member, other_member):
    post_comment(member, insert_task(member, reviewer_id=other_member.id))
    assert load_notification_kinds(other_member) == [("comment", None)]
    assert load_notification_kinds(member) == []


def test_reply_notifies_only_earlier_authors_who_still_see_the_task(
    organiser, member, other_member
):
    task_id = insert_task(member, reviewer_id=other_member.id)
    insert_rows(
        Comment(task_id=task_id, created_by_id=organiser.id, body="Any news?"),
        Comment(task_id=task_id, created_by_id=other_member.id, body="Any news?"),
    )
    organiser.patch(f"/tasks/{task_id}", json={"reviewerId": None})
    post_comment(member, task_id)
    assert load_notification_kinds(organiser) == [("comment", None)]
    assert load_notification_kinds(other_member) == []


def test_repeated_idempotency_key_makes_one_comment(member):
    task_id, key = insert_task(member), str(uuid4())
    first = post_comment(member, task_id, idempotencyKey=key).json()
    assert post_comment(member, task_id, idempotencyKey=key).json() == first


def test_query_count_does_not_grow_with_comments(organiser, member):
    task_id = insert_task(member)
    post_comment(member, task_id)
    initial_count = count_queries(lambda: member.get(f"/tasks/{task_id}/comments"))
    insert_rows(
        *(Comment(task_id=task_id, created_by_id=organiser.id, body="Hi") for _ in range(49))
    )
    assert count_queries(lambda: member.get(f"/tasks/{task_id}/comments")) == initial_count
