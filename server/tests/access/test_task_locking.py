from sqlalchemy import update

from quorate.core.database import open_transaction
from quorate.core.lookup import get_record
from quorate.tasks import access
from quorate.tasks.models import Task
from tests.support.accounts import get_error
from tests.support.tasks import insert_task, post_transition


def test_task_moved_to_another_parent_before_its_lock_conflicts(member, monkeypatch):
    task_id, parent_id = insert_task(member), insert_task(member)

    def get_record_after_move(session, statement, record_id, *, lock=False):
        if lock:
            with open_transaction() as other_session:
                other_session.execute(
                    update(Task).filter_by(id=task_id).values(parent_task_id=parent_id)
                )
        return get_record(session, statement, record_id, lock=lock)

    monkeypatch.setattr(access, "get_record", get_record_after_move)

    assert get_error(post_transition(member, task_id, "start")) == (409, "task_changed")
