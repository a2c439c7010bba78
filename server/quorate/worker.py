"""The worker's entry point: `celery -A quorate.worker worker --beat`."""

from celery.signals import setup_logging

import quorate.app
import quorate.notifications.jobs  # noqa: F401 - importing a job registers it
from quorate.core.database import open_transaction
from quorate.core.logs import configure_logging, request_id_variable
from quorate.core.startup import prepare_process
from quorate.jobs.broker import RUN_JOB_TASK, get_celery
from quorate.jobs.registry import periodic_job_definitions
from quorate.jobs.service import run_job
from quorate.recordings.jobs import log_missing_engine

RUN_PERIODIC_JOB_TASK = "run_periodic_job"


def run_periodic_job(job_name: str) -> None:
    request_id_variable.set(job_name)
    with open_transaction() as session:
        periodic_job_definitions[job_name].handler(session)


prepare_process()
# With a receiver for this signal, Celery adds no plain-text handlers of its own.
setup_logging.connect(lambda **options: configure_logging(), weak=False)
log_missing_engine()
app = get_celery()
app.task(name=RUN_JOB_TASK)(run_job)
app.task(name=RUN_PERIODIC_JOB_TASK)(run_periodic_job)
app.conf.beat_schedule = {
    job_name: {
        "task": RUN_PERIODIC_JOB_TASK,
        "schedule": definition.interval,
        "args": [job_name],
        "options": {"expires": definition.interval.total_seconds()},
    }
    for job_name, definition in periodic_job_definitions.items()
}
