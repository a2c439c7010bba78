"""Malformed multipart bodies and Range headers."""

import pytest

from tests.support.meetings import create_meeting

MULTIPART = "multipart/form-data; boundary=b"
FILE_HEADER = b'Content-Disposition: form-data; name="file"; filename="a.txt"'
NAME_HEADER = b'Content-Disposition: form-data; name="name"'


def build_multipart(*parts):
    encoded_parts = [b"--b\r\n%s\r\n\r\n%s\r\n" % part for part in parts]
    return b"".join(encoded_parts) + b"--b--\r\n"


FILE_BODY = build_multipart((FILE_HEADER, b"text"))
MALFORMED_UPLOADS = {
    "no boundary": ("multipart/form-data", FILE_BODY),
    "other boundary": ("multipart/form-data; boundary=c", FILE_BODY),
    "long boundary": (f"multipart/form-data; boundary={'b' * 5000}", FILE_BODY),
    "not multipart": ("application/json", b"{}"),
    "form encoding": ("application/x-www-form-urlencoded", b"file=%ff"),
    "empty body": (MULTIPART, b""),
    "truncated body": (MULTIPART, FILE_BODY[:-11]),
    "no disposition": (MULTIPART, build_multipart((b"Content-Type: text/plain", b"text"))),
    "invalid header": (MULTIPART, build_multipart((b"\0\xff", b"text"))),
    "long name": (MULTIPART, build_multipart((NAME_HEADER, b"a." * 9000), (FILE_HEADER, b"text"))),
    "two files": (MULTIPART, build_multipart(*[(FILE_HEADER, b"text")] * 2)),
    "many fields": (MULTIPART, build_multipart(*[(NAME_HEADER, b"a")] * 100)),
}
UNUSUAL_UPLOADS = {
    "unknown charset": (f"{MULTIPART}; charset=unknown", FILE_BODY),
    "non-text charset": (f"{MULTIPART}; charset=undefined", FILE_BODY),
    "surrogate name": (
        f"{MULTIPART}; charset=utf-7",
        build_multipart((NAME_HEADER, b"a+2AA-b"), (FILE_HEADER, b"text")),
    ),
    "control characters": (
        MULTIPART,
        build_multipart((NAME_HEADER, b'../\0\r\n"\xff'), (FILE_HEADER, b"text")),
    ),
    "invalid media type": (
        MULTIPART,
        build_multipart((FILE_HEADER + b"\r\nContent-Type: \xff/" + b"a" * 500, b"text")),
    ),
}


def post_attachment(organiser, content_type, content):
    params = {"parentType": "meeting", "parentId": create_meeting(organiser)["id"]}
    headers = {"Content-Type": content_type}
    return organiser.post("/attachments", params=params, content=content, headers=headers)


@pytest.mark.parametrize("name", MALFORMED_UPLOADS)
def test_malformed_multipart_is_refused(organiser, name):
    assert post_attachment(organiser, *MALFORMED_UPLOADS[name]).status_code in (400, 422)


@pytest.mark.parametrize("name", UNUSUAL_UPLOADS)
def test_file_with_unusual_metadata_can_be_downloaded(organiser, name):
    attachment = post_attachment(organiser, *UNUSUAL_UPLOADS[name]).json()

    assert organiser.get(f"/attachments/{attachment['id']}/content").content == b"text"


@pytest.mark.parametrize(
    "byte_range",
    [
        "",
        "bytes=",
        "bytes=-0",
        "bytes=3-1",
        "bytes=99-",
        "bytes=a-b",
        "items=0-1",
        "bytes=0-0,2-2",
        f"bytes=0-{'9' * 5000}",
        f"bytes={'0-1,' * 2000}",
    ],
    ids=lambda byte_range: byte_range[:16],
)
def test_range_header_causes_no_server_error(organiser, byte_range):
    attachment = post_attachment(organiser, MULTIPART, FILE_BODY).json()

    response = organiser.get(
        f"/attachments/{attachment['id']}/content", headers={"Range": byte_range}
    )

    assert response.status_code in (200, 206, 400, 416)
