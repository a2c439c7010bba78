from contextlib import suppress
from datetime import timedelta

import pytest
import time_machine

from quorate.core.clock import get_now
from quorate.core.database import open_transaction
from quorate.core.redis import get_redis
from quorate.jobs.models import Job
from quorate.jobs.registry import define_job
from quorate.jobs.service import enqueue_job, requeue_stalled_jobs, run_job
from quorate.organisations.models import Organisation
from tests.support.database import load_rows, run_concurrently, run_due_jobs


@define_job()
def append_name_suffix(session, org_id):
    session.get(Organisation, org_id).name += "!"


def mark_name_failed(session, org_id):
    session.get(Organisation, org_id).name = "failed"


@define_job(max_attempts=2, on_failure=mark_name_failed)
def raise_after_write(session, org_id):
    append_name_suffix(session, org_id)
    raise RuntimeError("handler failed")


def enqueue_and_commit(handler, organisation):
    with open_transaction() as session:
        enqueue_job(session, handler, organisation.id)


def load_name(organisation):
    return load_rows(Organisation, id=organisation.id)[0].name


def test_rollback_discards_job(organisation):
    with suppress(RuntimeError), open_transaction() as session:
        enqueue_job(session, append_name_suffix, organisation.id)
        session.flush()
        raise RuntimeError("request failed")

    assert load_rows(Job) == []


def test_job_delivered_concurrently_runs_once(organisation):
    enqueue_and_commit(append_name_suffix, organisation)
    [job] = load_rows(Job)

    run_concurrently(*[lambda: run_job(job.id)] * 4)

    assert load_name(organisation) == "Harbour Freight!"


def test_failed_attempt_writes_nothing(organisation):
    enqueue_and_commit(raise_after_write, organisation)

    with pytest.raises(RuntimeError):
        run_due_jobs()

    assert load_name(organisation) == "Harbour Freight"


def test_exhausted_job_calls_failure_handler(organisation):
    enqueue_and_commit(raise_after_write, organisation)

    for hour_count in range(3):
        with time_machine.travel(get_now() + timedelta(hours=hour_count)), suppress(RuntimeError):
            run_due_jobs()

    assert load_name(organisation) == "failed"


def test_job_lost_by_redis_is_dispatched_again(organisation, environment):
    queue_key = f"{environment.redis_prefix}default"
    enqueue_and_commit(append_name_suffix, organisation)
    get_redis().delete(queue_key)

    with time_machine.travel(get_now() + timedelta(minutes=1)), open_transaction() as session:
        requeue_stalled_jobs(session)

    assert get_redis().llen(queue_key) == 1
