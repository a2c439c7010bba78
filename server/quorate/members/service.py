"""The directory, invitations, roles and activation."""

from sqlalchemy import or_
from sqlalchemy.orm import Session

from quorate.audit.service import CREATED, UPDATED, apply_changes, get_initial_values, record_change
from quorate.auth.codes import revoke_account_codes
from quorate.auth.jobs import send_invitation_mail
from quorate.auth.rate_limits import INVITATION_MAIL_LIMIT, check_limit, count_attempt, lock_counter
from quorate.auth.sessions import end_member_sessions
from quorate.auth.two_factor import reset_two_factor
from quorate.core.errors import ConflictError
from quorate.core.lookup import get_record
from quorate.core.pagination import SortKey, count_rows, load_page
from quorate.core.text import normalise_text
from quorate.events.service import publish_session_check
from quorate.jobs.service import enqueue_job
from quorate.members.access import build_member_subject, require_admin, select_visible_members
from quorate.members.models import Member, Role
from quorate.members.schemas import (
    MemberDetail,
    MemberInvitation,
    MemberPage,
    MemberQuery,
    MemberUpdate,
)
from quorate.organisations.access import lock_organisation

SORT_KEYS = [SortKey(Member.normalised_name), SortKey(Member.id)]


def build_member_detail(viewer: Member, member: Member) -> MemberDetail:
    detail = MemberDetail.model_validate(member)
    if not viewer.is_admin:
        detail.invitation_pending = detail.two_factor_enabled = None
    return detail


def list_members(session: Session, viewer: Member, query: MemberQuery) -> MemberPage:
    statement = select_visible_members(viewer)
    if query.active is not None:
        statement = statement.where(Member.active == query.active)
    for word in normalise_text(query.q).split():
        statement = statement.where(
            or_(
                Member.normalised_name.contains(word, autoescape=True),
                Member.email.contains(word, autoescape=True),
            )
        )
    members, next_cursor = load_page(session, statement, SORT_KEYS, query)
    return MemberPage(
        items=[build_member_detail(viewer, member) for member in members], next_cursor=next_cursor
    )


def add_member(session: Session, actor: Member | None, member: Member) -> None:
    session.add(member)
    session.flush()
    initial_values = get_initial_values(member, "name", "email", "role")
    record_change(session, actor, build_member_subject(member), CREATED, initial_values)


def invite_member(session: Session, actor: Member, body: MemberInvitation) -> Member:
    require_admin(actor)
    lock_organisation(session, actor.org_id)
    members = select_visible_members(actor)
    if body.idempotency_key and (
        repeated_member := session.scalar(
            members.filter_by(invited_by_id=actor.id, idempotency_key=body.idempotency_key)
        )
    ):
        return repeated_member
    if session.scalar(members.where(Member.email == body.email)):
        raise ConflictError(
            "email_taken", "A member already has this email.", fields={"email": "email_taken"}
        )
    member = Member(
        org_id=actor.org_id,
        name=body.name,
        email=body.email,
        role=body.role,
        locale=body.locale or actor.locale,
        invited_by_id=actor.id,
        idempotency_key=body.idempotency_key,
    )
    add_member(session, actor, member)
    enqueue_job(session, send_invitation_mail, member.id)
    return member


def _lock_member_as_admin(session: Session, actor: Member, member_id: str) -> Member:
    get_record(session, select_visible_members(actor), member_id)
    require_admin(actor)
    lock_organisation(session, actor.org_id)
    return get_record(session, select_visible_members(actor), member_id, lock=True)


def _check_admin_remains(session: Session, member: Member) -> None:
    """An admin who has not accepted their invitation may never sign in, and does not count."""
    admins = select_visible_members(member).where(
        Member.role == Role.ADMIN, Member.active, Member.password_hash.is_not(None)
    )
    if count_rows(session, admins) == 0:
        raise ConflictError("last_admin", "The last active admin must stay an active admin.")


def update_member(session: Session, actor: Member, member_id: str, body: MemberUpdate) -> Member:
    member = _lock_member_as_admin(session, actor, member_id)
    was_admin = member.is_admin
    changes = apply_changes(member, body.get_sent_values())
    if changes.keys() & {"role", "active"}:
        if was_admin:
            _check_admin_remains(session, member)
        if member.active:
            publish_session_check(session, member)
        else:
            revoke_account_codes(session, member)
            end_member_sessions(session, member)
    if changes:
        record_change(session, actor, build_member_subject(member), UPDATED, changes)
    return member


def resend_invitation(session: Session, actor: Member, member_id: str) -> Member:
    member = _lock_member_as_admin(session, actor, member_id)
    if not (member.active and member.invitation_pending):
        raise ConflictError(
            "invitation_not_pending", "The member is deactivated or has accepted the invitation."
        )
    counter = lock_counter(session, INVITATION_MAIL_LIMIT, member.id)
    check_limit(counter, INVITATION_MAIL_LIMIT)
    count_attempt(counter)
    enqueue_job(session, send_invitation_mail, member.id)
    record_change(session, actor, build_member_subject(member), "invitation_resent")
    return member


def reset_member_two_factor(session: Session, actor: Member, member_id: str) -> Member:
    member = _lock_member_as_admin(session, actor, member_id)
    if member.id == actor.id:
        # Otherwise a stolen session could remove 2FA without the password or a code.
        raise ConflictError("own_two_factor", "An admin cannot reset their own 2FA.")
    reset_two_factor(session, actor, member)
    return member
