"""Observation of the database, and jobs run in the test's process."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from sqlalchemy import event, select

from quorate.core.clock import get_now
from quorate.core.database import get_engine, open_transaction
from quorate.jobs.models import Job
from quorate.jobs.service import run_job


def load_rows(model, **filters):
    with open_transaction() as session:
        return list(session.scalars(select(model).filter_by(**filters)))


def insert_rows(*rows):
    with open_transaction() as session:
        for row in rows:
            session.add(row)
            session.flush()


def run_due_jobs():
    """Run jobs, and the jobs that they enqueue, until none is due. A handler's error propagates."""
    while job_ids := sorted(job.id for job in load_rows(Job) if job.run_after <= get_now()):
        for job_id in job_ids:
            run_job(job_id)


def count_queries(send_request):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(get_engine(), "before_cursor_execute", record_statement)
    try:
        assert send_request().is_success
    finally:
        event.remove(get_engine(), "before_cursor_execute", record_statement)
    return len(statements)


def run_concurrently(*operations):
    """Start all `operations` together and return their results in order."""
    barrier = Barrier(len(operations))

    def run_operation(operation):
        barrier.wait()
        return operation()

    with ThreadPoolExecutor(len(operations)) as executor:
        return list(executor.map(run_operation, operations))
