"""Changes to risks."""

from typing import Any

from sqlalchemy.orm import Session

from quorate.audit.service import (
    CREATED,
    DELETED,
    UPDATED,
    FieldChange,
    apply_changes,
    get_changed_values,
    get_initial_values,
    record_change,
)
from quorate.core.idempotency import create_once
from quorate.core.lookup import get_record, get_referenced_record
from quorate.meetings.access import select_visible_meetings
from quorate.members.access import get_assignable_member, require_organiser
from quorate.members.models import Member
from quorate.notifications.models import NotificationKind, NotificationVariant
from quorate.notifications.service import send_notifications
from quorate.risks.access import build_risk_subject, select_visible_risks
from quorate.risks.models import Risk
from quorate.risks.schemas import RiskCreate, RiskUpdate
from quorate.search.index import SearchText
from quorate.search.models import SearchSource

ORGANISER_FIELDS = {"title", "owner_id", "meeting_id"}
INITIAL_HISTORY_FIELDS = (
    "title",
    "probability",
    "severity",
    "score",
    "meeting_id",
    "status",
    "mitigation",
    "contingency",
)


def _build_search_text(risk: Risk) -> SearchText:
    text = f"{risk.title}\n{risk.mitigation}\n{risk.contingency}"
    return SearchText(SearchSource.RISK, risk.id, text)


def _notify_new_owner(session: Session, actor: Member, risk: Risk) -> None:
    send_notifications(
        session,
        actor,
        build_risk_subject(risk),
        NotificationKind.RISK_UPDATE,
        [risk.owner_id],
        variant=NotificationVariant.AS_OWNER,
    )


def _check_meeting(session: Session, actor: Member, meeting_id: str | None) -> None:
    if meeting_id is not None:
        # The lock makes a concurrent deletion of the meeting a 422 instead of a constraint error.
        meetings = select_visible_meetings(actor)
        get_referenced_record(session, meetings, meeting_id, "meetingId", lock=True)


def _insert_risk(session: Session, actor: Member, body: RiskCreate) -> Risk:
    owner = get_assignable_member(session, actor, body.owner_id, "ownerId")
    _check_meeting(session, actor, body.meeting_id)
    risk = Risk(org_id=actor.org_id, created_by_id=actor.id, **body.model_dump(by_alias=False))
    session.add(risk)
    session.flush()
    changes = get_initial_values(risk, *INITIAL_HISTORY_FIELDS)
    changes["owner"] = FieldChange(None, owner.name)
    subject = build_risk_subject(risk)
    record_change(session, actor, subject, CREATED, changes, search_text=_build_search_text(risk))
    _notify_new_owner(session, actor, risk)
    return risk


def create_risk(session: Session, actor: Member, body: RiskCreate) -> Risk:
    require_organiser(actor)
    return create_once(
        session,
        select_visible_risks(actor),
        actor.id,
        body.idempotency_key,
        lambda: _insert_risk(session, actor, body),
    )


def change_risk(session: Session, actor: Member, risk: Risk, values: dict[str, Any]) -> None:
    """Apply validated `values` to the locked `risk`, with its history and notifications."""
    former_owner_id, former_score = risk.owner_id, risk.score
    changes = apply_changes(risk, values)
    if not changes:
        return
    session.flush()
    if changes.keys() & {"probability", "severity"}:
        changes["score"] = FieldChange(former_score, risk.score)
    subject = build_risk_subject(risk)
    notified_ids = {risk.owner_id}
    # A creator who was demoted no longer sees the risk.
    if session.get_one(Member, risk.created_by_id).is_organiser:
        notified_ids.add(risk.created_by_id)
    if changes.pop("owner_id", None):
        changes["owner"] = FieldChange(
            session.get_one(Member, former_owner_id).name,
            session.get_one(Member, risk.owner_id).name,
        )
        _notify_new_owner(session, actor, risk)
        notified_ids.remove(risk.owner_id)
    record_change(
        session,
        actor,
        subject,
        UPDATED,
        changes,
        search_text=_build_search_text(risk),
        former_viewer_ids=[former_owner_id],
    )
    send_notifications(session, actor, subject, NotificationKind.RISK_UPDATE, notified_ids)


def update_risk(session: Session, actor: Member, risk_id: str, body: RiskUpdate) -> None:
    if actor.is_organiser:
        # Meetings are locked before their risks, as when a meeting is deleted.
        get_record(session, select_visible_risks(actor), risk_id)
        _check_meeting(session, actor, body.meeting_id)
    risk = get_record(session, select_visible_risks(actor), risk_id, lock=True)
    values = get_changed_values(risk, body.get_sent_values())
    if ORGANISER_FIELDS & values.keys():
        require_organiser(actor)
    if "owner_id" in values:
        get_assignable_member(session, actor, values["owner_id"], "ownerId")
    change_risk(session, actor, risk, values)


def delete_risk(session: Session, actor: Member, risk_id: str) -> None:
    risk = get_record(session, select_visible_risks(actor), risk_id, lock=True)
    require_organiser(actor)
    record_change(session, actor, build_risk_subject(risk), DELETED)
    session.delete(risk)
