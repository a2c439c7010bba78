"""Durable jobs: stored with the transaction that needs them, and retried until they succeed."""

import logging
from datetime import timedelta
from functools import partial

from sqlalchemy import select
from sqlalchemy.orm import Session

from quorate.core.clock import get_now
from quorate.core.database import open_transaction, run_after_commit
from quorate.core.logs import request_id_variable
from quorate.core.models import generate_id
from quorate.jobs.broker import dispatch_job
from quorate.jobs.models import Job
from quorate.jobs.registry import JobHandler, define_periodic_job, job_definitions

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(hours=1)
REDISPATCH_DELAY = timedelta(seconds=30)
REQUEUE_BATCH_SIZE = 500


def _schedule_dispatch(session: Session, job: Job) -> None:
    job.dispatch_after = get_now() + REDISPATCH_DELAY
    run_after_commit(session, partial(dispatch_job, job.id, job.queue))


def enqueue_job(session: Session, handler: JobHandler, *arguments: str) -> None:
    """Run `handler(session, *arguments)` in a worker once this transaction has committed."""
    job = Job(
        id=generate_id(),
        name=handler.__name__,
        arguments=list(arguments),
        queue=job_definitions[handler.__name__].queue,
        run_after=get_now(),
    )
    _schedule_dispatch(session, job)
    session.add(job)


def _start_attempt(job_id: str) -> bool:
    """Count an attempt in its own transaction, so that a killed worker's attempt counts too."""
    with open_transaction() as session:
        job = session.scalar(
            select(Job)
            .where(Job.id == job_id, Job.run_after <= get_now())
            .with_for_update(skip_locked=True)
        )
        if job is None:
            return False
        retry_delay = min(FIRST_RETRY_DELAY * 2 ** min(job.attempt_count, 10), MAX_RETRY_DELAY)
        job.attempt_count += 1
        job.run_after = job.dispatch_after = get_now() + retry_delay
        return True


def run_job(job_id: str) -> None:
    """Make one attempt. A repeated delivery of a running or finished job does nothing."""
    request_id_variable.set(job_id)
    if not _start_attempt(job_id):
        return
    with open_transaction() as session:
        # The row lock is the lease: MySQL releases it when the worker's connection closes.
        job = session.get(Job, job_id, with_for_update=True)
        if job is None:
            return
        logger.info("job", extra={"job_name": job.name, "attempt": job.attempt_count})
        definition = job_definitions[job.name]
        if job.attempt_count <= definition.max_attempts:
            definition.handler(session, *job.arguments)
        else:
            logger.error("Job %s failed %d times", job.name, definition.max_attempts)
            if definition.on_failure:
                definition.on_failure(session, *job.arguments)
        session.delete(job)


@define_periodic_job(timedelta(seconds=5))
def requeue_stalled_jobs(session: Session) -> None:
    """Dispatch the jobs that failed, lost their worker or were lost by Redis."""
    stalled_jobs = session.scalars(
        select(Job)
        .where(Job.dispatch_after <= get_now())
        .order_by(Job.dispatch_after)
        .limit(REQUEUE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for job in stalled_jobs:
        _schedule_dispatch(session, job)
