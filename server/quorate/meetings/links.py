"""Validation and classification of meeting links."""

import re
from urllib.parse import urlsplit

from quorate.core.schemas import build_field_error
from quorate.meetings.models import LinkKind

VENDOR_BY_HOST = {
    "meet.google.com": LinkKind.MEET,
    "teams.microsoft.com": LinkKind.TEAMS,
    "teams.live.com": LinkKind.TEAMS,
}

_HOST_PATTERN = re.compile(r"[a-z0-9._:-]+")


def parse_host(link: str) -> str:
    """Return the host in lower-case ASCII, so that a homograph shows as punycode."""
    return (urlsplit(link).hostname or "").encode("idna").decode()


def check_link(link: str) -> str | None:
    """Return a valid `link` unchanged, or None for an empty one."""
    if not link:
        return None
    try:
        parts = urlsplit(link)
        host, _port = parse_host(link), parts.port
    except ValueError as error:
        raise build_field_error("invalid_link", "Expected a valid host and port") from error
    if parts.scheme != "https":
        raise build_field_error("https_required", "The scheme must be https")
    if "@" in parts.netloc:
        raise build_field_error("link_credentials", "The URL must not contain credentials")
    if not _HOST_PATTERN.fullmatch(host) or not link.isprintable() or " " in link:
        raise build_field_error("invalid_link", "Expected a URL with a host and no whitespace")
    return link


def classify_link(link: str) -> LinkKind:
    """Return `linkKind`. It matches part of the host, so only `VENDOR_BY_HOST` proves a vendor."""
    host = parse_host(link)
    if "meet.google" in host:
        return LinkKind.MEET
    if "teams.microsoft" in host or "teams.live" in host:
        return LinkKind.TEAMS
    return LinkKind.OTHER
