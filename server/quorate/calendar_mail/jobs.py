import logging
from smtplib import SMTPNotSupportedError, SMTPRecipientsRefused

from sqlalchemy import select
from sqlalchemy.orm import Session

from quorate.calendar_mail.message import build_calendar_message
from quorate.calendar_mail.models import CalendarNotice
from quorate.core.mail import send_message
from quorate.jobs.registry import define_job
from quorate.jobs.service import enqueue_job
from quorate.members.models import Member

logger = logging.getLogger(__name__)

FIRST_PERMANENT_SMTP_CODE = 500


def _send_unless_refused(notice: CalendarNotice, recipient: Member) -> None:
    """An address that the SMTP server rejects permanently must not block the other recipients."""
    try:
        send_message(build_calendar_message(notice, recipient))
    except SMTPNotSupportedError as error:
        if recipient.email.isascii():
            raise
        logger.warning("Calendar mail to member %s was skipped: %s", recipient.id, error)
    except SMTPRecipientsRefused as error:
        if any(code < FIRST_PERMANENT_SMTP_CODE for code, _ in error.recipients.values()):
            raise
        logger.warning("The SMTP server refused the address of member %s", recipient.id)


def _lock_oldest_notice(session: Session, meeting_id: str) -> CalendarNotice:
    """A meeting has one job per notice, and each takes the oldest, so mail leaves in order."""
    notices = select(CalendarNotice).filter_by(meeting_id=meeting_id).order_by(CalendarNotice.id)
    return session.scalars(notices.limit(1).with_for_update()).one()


def discard_calendar_notice(session: Session, meeting_id: str) -> None:
    session.delete(_lock_oldest_notice(session, meeting_id))


@define_job(on_failure=discard_calendar_notice)
def send_calendar_mail(session: Session, meeting_id: str) -> None:
    """Send to one recipient and enqueue the rest, so a large meeting never delays other mail."""
    notice = _lock_oldest_notice(session, meeting_id)
    recipient = session.get_one(Member, notice.pending_member_ids[0])
    notice.pending_member_ids = notice.pending_member_ids[1:]
    if recipient.active:
        _send_unless_refused(notice, recipient)
    if notice.pending_member_ids:
        enqueue_job(session, send_calendar_mail, meeting_id)
    else:
        session.delete(notice)
