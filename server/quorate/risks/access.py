from sqlalchemy import Select, select

from quorate.audit.subject import Subject, SubjectType
from quorate.members.models import Member
from quorate.risks.models import Risk


def select_visible_risks(member: Member) -> Select[Risk]:
    statement = select(Risk).where(Risk.org_id == member.org_id)
    return statement if member.is_organiser else statement.where(Risk.owner_id == member.id)


def build_risk_subject(risk: Risk) -> Subject:
    viewer_ids = select(Risk.owner_id).where(Risk.id == risk.id)
    return Subject(SubjectType.RISK, risk.id, risk.org_id, risk.title, viewer_ids)
