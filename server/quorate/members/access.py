from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from quorate.audit.subject import Subject, SubjectType
from quorate.core.errors import ForbiddenError, InvalidFieldError
from quorate.core.lookup import get_referenced_record
from quorate.members.models import Member


def select_visible_members(member: Member) -> Select[Member]:
    return select(Member).where(Member.org_id == member.org_id)


def build_member_subject(member: Member) -> Subject:
    return Subject(SubjectType.MEMBER, member.id, member.org_id, member.name)


def require_organiser(member: Member) -> None:
    if not member.is_organiser:
        raise ForbiddenError("forbidden", "The role must be organiser or admin.")


def require_admin(member: Member) -> None:
    if not member.is_admin:
        raise ForbiddenError("forbidden", "The role must be admin.")


def get_assignable_member(
    session: Session, actor: Member, member_id: str, field_name: str
) -> Member:
    """Load the active member that the request field `field_name` names, or raise 422."""
    member = get_referenced_record(session, select_visible_members(actor), member_id, field_name)
    if not member.active:
        raise InvalidFieldError(field_name, "inactive_member", "The member is deactivated.")
    return member
