"""Recordings and summary items for tests."""

from contextlib import suppress
from functools import cache

import time_machine

from quorate.core.clock import get_now
from quorate.core.settings import get_settings
from quorate.jobs.models import Job
from quorate.jobs.service import run_job
from quorate.recordings.models import Recording, SummaryItem
from tests.support.audio import encode_audio, load_speech
from tests.support.database import insert_rows, load_rows


class InjectedError(Exception):
    """Raised by a test's stand-in for an engine."""


@cache
def encode_speech(name="hello"):
    return encode_audio(load_speech(name), "aac")


def insert_recording(meeting_id, organiser):
    """Insert a processed recording that has no files."""
    recording = Recording(
        meeting_id=meeting_id,
        created_by_id=organiser.id,
        file_ref=f"{meeting_id}/absent",
        file_extension="aac",
        size_bytes=1,
        md5="0" * 32,
        language="en",
        duration_sec=60,
        state="done",
        waveform_peaks=[1.0],
    )
    insert_rows(recording)
    return recording.id


def insert_summary_item(meeting_id, organiser, kind, text="Move the launch to March"):
    recording_id = insert_recording(meeting_id, organiser)
    item = SummaryItem(recording_id=recording_id, kind=kind, text=text, start_sec=12.5)
    insert_rows(item)
    return load_rows(SummaryItem, id=item.id)[0]


def post_recording(client, meeting_id, content=None, **parameters):
    return client.post(
        "/recordings",
        params={"meetingId": meeting_id, "language": "en", **parameters},
        files={"file": ("recording", encode_speech() if content is None else content)},
    )


def upload_recording(client, meeting_id, content=None, **parameters):
    """Upload and return the recording's path."""
    response = post_recording(client, meeting_id, content, **parameters)
    assert response.status_code == 201, response.text
    return f"/recordings/{response.json()['id']}"


def list_stored_files(meeting_id):
    return list(get_settings().media_directory.glob(f"{meeting_id}/*"))


def run_next_job():
    job = min(load_rows(Job), key=lambda row: row.id)
    run_job(job.id)


def run_jobs_until(job_name):
    """Run jobs in order until the next one is `job_name`."""
    while min(load_rows(Job), key=lambda row: row.id).name != job_name:
        run_next_job()


def run_jobs_with_retries():
    """Run jobs to their end, moving the clock past each retry delay."""
    while jobs := load_rows(Job):
        job = min(jobs, key=lambda row: row.run_after)
        with time_machine.travel(max(job.run_after, get_now())), suppress(InjectedError):
            run_job(job.id)
