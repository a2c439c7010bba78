"""Media files, stored as `<media directory>/<id of the meeting or task>/<generated name>`."""

import hashlib
import os
import shutil
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO

from quorate.core.models import generate_id
from quorate.core.settings import get_settings

COPY_BUFFER_BYTES = 1024 * 1024


@dataclass(frozen=True)
class StoredFile:
    file_ref: str
    size_bytes: int
    md5: str


def generate_file_ref(parent_id: str) -> str:
    """Return a new reference under `parent_id`, which is the id of a loaded record."""
    return f"{parent_id}/{generate_id()}"


def get_file_path(file_ref: str) -> Path:
    return get_settings().media_directory / file_ref


def sync_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def store_file(parent_id: str, source: BinaryIO) -> StoredFile:
    """Copy `source` to storage and sync it to disk. A failure leaves no partial file."""
    file_ref = generate_file_ref(parent_id)
    path = get_file_path(file_ref)
    path.parent.mkdir(parents=True, exist_ok=True)
    md5 = hashlib.md5(usedforsecurity=False)
    try:
        with path.open("xb") as destination:
            while chunk := source.read(COPY_BUFFER_BYTES):
                md5.update(chunk)
                destination.write(chunk)
        for synced_path in (path, path.parent, path.parent.parent):
            sync_path(synced_path)
    except OSError:
        path.unlink(missing_ok=True)
        raise
    return StoredFile(file_ref, path.stat().st_size, md5.hexdigest())


def remove_file(file_ref: str) -> None:
    get_file_path(file_ref).unlink(missing_ok=True)


def remove_parent_directory(parent_id: str) -> None:
    directory = get_settings().media_directory / parent_id
    if directory.exists():
        shutil.rmtree(directory)
