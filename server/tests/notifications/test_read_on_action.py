from tests.support.tasks import create_task


def start_task(member, task):
    member.post(f"/tasks/{task['id']}/transitions", json={"action": "start"})


def list_unread(member):
    items = member.get("/notifications?read=false").json()["items"]
    return [(item["kind"], item["targetId"]) for item in items]


def test_transition_marks_only_that_tasks_notifications_read(organiser, member):
    started_task, other_task = (create_task(organiser, member) for _ in range(2))

    start_task(member, started_task)

    assert list_unread(member) == [("assignment", other_task["id"])]


def test_transition_leaves_comment_unread(organiser, member):
    task = create_task(organiser, member)
    organiser.post(f"/tasks/{task['id']}/comments", json={"body": "Use the new template."})

    start_task(member, task)

    assert list_unread(member) == [("comment", task["id"])]


def test_transition_leaves_other_members_notifications_unread(organiser, member):
    task = create_task(organiser, member)

    start_task(organiser, task)

    assert list_unread(member) == [("assignment", task["id"])]
