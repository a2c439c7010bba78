"""The name and media type of an attachment. Both are later sent in response headers."""

import mimetypes
import re
import unicodedata

from quorate.attachments.models import MAX_FILE_NAME_LENGTH
from quorate.core.errors import InvalidFieldError

DEFAULT_MEDIA_TYPE = "application/octet-stream"

_MEDIA_TYPE_PATTERN = re.compile(r"[\w.+-]{1,100}/[\w.+-]{1,150}", re.ASCII)
# Control characters, and the direction overrides that can disguise an extension.
_REMOVED_CHARACTERS = re.compile("[\x00-\x1f\x7f\u202a-\u202e\u2066-\u2069]")


def clean_file_name(sent_name: str) -> str:
    name = _REMOVED_CHARACTERS.sub("", unicodedata.normalize("NFC", sent_name))
    name = re.split(r"[/\\]", name)[-1].strip()
    if not name.strip("."):
        raise InvalidFieldError("name", "required", "The file has no name.")
    if len(name) > MAX_FILE_NAME_LENGTH:
        raise InvalidFieldError(
            "name", "too_long", f"The limit is {MAX_FILE_NAME_LENGTH} characters."
        )
    return name


def choose_media_type(sent_type: str | None, file_name: str) -> str:
    media_type = (sent_type or "").partition(";")[0].strip().lower()
    if media_type != DEFAULT_MEDIA_TYPE and _MEDIA_TYPE_PATTERN.fullmatch(media_type):
        return media_type
    return mimetypes.guess_type(file_name)[0] or DEFAULT_MEDIA_TYPE
