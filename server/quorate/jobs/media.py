"""Removal of media files. As jobs, they run only if the deletion of their rows commits."""

from sqlalchemy.orm import Session

from quorate.core.storage import remove_file, remove_parent_directory
from quorate.jobs.registry import define_job


@define_job()
def remove_stored_file(session: Session, file_ref: str) -> None:
    remove_file(file_ref)


@define_job()
def remove_meeting_files(session: Session, meeting_id: str) -> None:
    remove_parent_directory(meeting_id)
