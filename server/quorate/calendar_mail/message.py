"""Mail with an iCalendar part (RFC 5546 and 6047). The translations are model-written."""

import re
from email.message import EmailMessage
from email.utils import parseaddr

from icalendar import Calendar, Event

from quorate.calendar_mail.models import CalendarNotice, NoticeKind
from quorate.core.mail import build_message
from quorate.core.settings import get_settings
from quorate.members.models import Locale, Member

SUBJECT_PREFIXES = {
    NoticeKind.INVITATION: {
        Locale.EN: "Invitation",
        Locale.HI: "आमंत्रण",
        Locale.TE: "ఆహ్వానం",
        Locale.KN: "ಆಹ್ವಾನ",
        Locale.ES: "Invitación",
    },
    NoticeKind.UPDATE: {
        Locale.EN: "Meeting updated",
        Locale.HI: "मीटिंग में बदलाव",
        Locale.TE: "మీటింగ్‌లో మార్పు",
        Locale.KN: "ಸಭೆಯಲ್ಲಿ ಬದಲಾವಣೆ",
        Locale.ES: "Reunión actualizada",
    },
    NoticeKind.CANCELLATION: {
        Locale.EN: "Cancelled",
        Locale.HI: "रद्द",
        Locale.TE: "రద్దయింది",
        Locale.KN: "ರದ್ದಾಗಿದೆ",
        Locale.ES: "Cancelada",
    },
}

# RFC 5545 allows no control character in text apart from the tab and an escaped line break.
_FORBIDDEN_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")


def _clean_text(text: str) -> str:
    return _FORBIDDEN_CHARACTERS.sub(" ", text)


def _build_details(notice: CalendarNotice) -> str:
    agenda = "\n".join(f"{number}. {text}" for number, text in enumerate(notice.agenda, start=1))
    return _clean_text("\n\n".join(filter(None, [notice.link, agenda])))


def _build_calendar(notice: CalendarNotice, recipient: Member, method: str) -> bytes:
    sender_name, sender_email = parseaddr(get_settings().mail_from)
    event = Event()
    event.add("uid", f"{notice.meeting_id}@quorate")
    event.add("sequence", notice.sequence)
    event.add("dtstamp", notice.created_at)
    event.add("dtstart", notice.start)
    event.add("dtend", notice.end)
    event.add("summary", " ".join(_clean_text(notice.title).split()))
    event.add("status", "CANCELLED" if method == "CANCEL" else "CONFIRMED")
    # The sender is the organiser: calendars drop an invitation that names its recipient as such.
    event.add("organizer", f"mailto:{sender_email}", {"CN": sender_name or "Quorate"})
    event.add(
        "attendee", f"mailto:{recipient.email}", {"PARTSTAT": "NEEDS-ACTION", "RSVP": "FALSE"}
    )
    if details := _build_details(notice):
        event.add("description", details)
    if notice.link:
        event.add("location", notice.link)
    calendar = Calendar()
    calendar.add("prodid", "-//Quorate//Quorate//EN")
    calendar.add("version", "2.0")
    calendar.add("method", method)
    calendar.add_component(event)
    return bytes(calendar.to_ical())


def build_calendar_message(notice: CalendarNotice, recipient: Member) -> EmailMessage:
    time_zone = recipient.get_time_zone()
    start, end = notice.start.astimezone(time_zone), notice.end.astimezone(time_zone)
    end_format = "%H:%M" if start.date() == end.date() else "%Y-%m-%d %H:%M"
    subject = f"{SUBJECT_PREFIXES[notice.kind][recipient.locale]}: {_clean_text(notice.title)}"
    time_range = f"{start:%Y-%m-%d %H:%M} – {end:{end_format}} ({time_zone.key})"
    body = f"{subject}\n{time_range}\n\n{_build_details(notice)}"
    message = build_message(recipient.name, recipient.email, subject, body)
    method = "CANCEL" if notice.kind == NoticeKind.CANCELLATION else "REQUEST"
    # As bytes, the part keeps the CRLF line ends that iCalendar requires.
    message.add_alternative(
        _build_calendar(notice, recipient, method),
        maintype="text",
        subtype="calendar",
        params={"method": method, "charset": "utf-8"},
    )
    return message
