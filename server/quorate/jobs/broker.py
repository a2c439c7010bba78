"""The Celery application that carries job ids through Redis."""

from functools import cache

from celery import Celery
from kombu import Queue
from kombu.pools import producers

from quorate.core.redis import REDIS_TIMEOUT_SECONDS
from quorate.core.settings import get_settings
from quorate.jobs.registry import DEFAULT_QUEUE, TRANSCRIPTION_QUEUE

RUN_JOB_TASK = "run_job"


@cache
def get_celery() -> Celery:
    settings = get_settings()
    celery = Celery("quorate", broker=settings.redis_url)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_prefix,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        broker_connection_max_retries=None,
        task_queues=[
            Queue(name, routing_key=name) for name in (DEFAULT_QUEUE, TRANSCRIPTION_QUEUE)
        ],
        task_default_queue=DEFAULT_QUEUE,
        task_ignore_result=True,
        # A late acknowledgement keeps a busy worker from reserving a job that another could run.
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
    )
    return celery


def dispatch_job(job_id: str, queue: str) -> None:
    """Send `job_id` to a worker. After a failure, `requeue_stalled_jobs` sends it again."""
    celery = get_celery()
    publisher_options = {"max_retries": 0, "socket_timeout": REDIS_TIMEOUT_SECONDS}
    connection = celery.connection_for_write(transport_options=publisher_options)
    with producers[connection].acquire(block=True) as producer:
        celery.send_task(RUN_JOB_TASK, args=[job_id], queue=queue, producer=producer, retry=False)
