from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.orm import Session

from quorate.members.models import Member
from quorate.members.schemas import MemberReference

MEMBER_REFERENCE_COLUMNS = (Member.id, Member.name, Member.active)


def load_member_references(
    session: Session, member_ids: Iterable[str | None]
) -> dict[str, MemberReference]:
    statement = select(*MEMBER_REFERENCE_COLUMNS).where(Member.id.in_(set(member_ids) - {None}))
    return {row.id: MemberReference.model_validate(row) for row in session.execute(statement)}
