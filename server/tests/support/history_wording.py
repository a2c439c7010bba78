"""Fails any test in which the server records an action or field that the app cannot word."""

import json
from pathlib import Path

import pytest
from sqlalchemy import event

from quorate.audit.models import AuditEvent
from quorate.history.service import REFERENCE_FIELDS

WORDING_PATH = Path(__file__).parents[3] / "src/core/i18n/locales/en/history.json"
WORDING = json.loads(WORDING_PATH.read_text(encoding="utf-8"))

# describeEntry.ts shows no line for these.
HIDDEN_FIELDS = {"participant", "version"}


def find_missing_keys(audit_event):
    """Return the keys that `audit_event` needs and history.json lacks."""
    field_names = {
        name.removesuffix("Id") if name in REFERENCE_FIELDS else name
        for name in audit_event.changes
    }
    keys = [f"fields.{name}" for name in field_names - HIDDEN_FIELDS - set(WORDING["fields"])]
    if audit_event.action not in WORDING["actions"][audit_event.subject_type]:
        keys.append(f"actions.{audit_event.subject_type}.{audit_event.action}")
    return keys


@pytest.fixture(autouse=True)
def check_history_wording():
    missing_keys = []

    def collect_missing_keys(_mapper, _connection, audit_event):
        missing_keys.extend(find_missing_keys(audit_event))

    event.listen(AuditEvent, "before_insert", collect_missing_keys)
    yield
    event.remove(AuditEvent, "before_insert", collect_missing_keys)
    assert not missing_keys, f"{WORDING_PATH.name} lacks {missing_keys}"
