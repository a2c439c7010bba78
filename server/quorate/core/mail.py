"""Mail delivery by SMTP. Only jobs send mail, so an outage never delays a request."""

import smtplib
import ssl
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr
from urllib.parse import unquote

from quorate.core.clock import get_now
from quorate.core.settings import get_settings

SMTP_TIMEOUT_SECONDS = 15
DEFAULT_PORT_BY_SCHEME = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}


def _collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def build_message(
    recipient_name: str, recipient_email: str, subject: str, body: str
) -> EmailMessage:
    sender = get_settings().mail_from
    username, _, domain = recipient_email.rpartition("@")
    message = EmailMessage()
    message["From"] = sender
    message["To"] = Address(_collapse_whitespace(recipient_name), username, domain)
    message["Subject"] = _collapse_whitespace(subject)
    message["Date"] = format_datetime(get_now())
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message.set_content(body, cte="quoted-printable")
    return message


def send_message(message: EmailMessage) -> None:
    url = get_settings().smtp_url
    host, port = str(url.host), url.port or DEFAULT_PORT_BY_SCHEME[url.scheme]
    client = (
        smtplib.SMTP_SSL(
            host, port, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context()
        )
        if url.scheme == "smtps"
        else smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
    )
    with client:
        if url.scheme == "smtp+starttls":
            client.starttls(context=ssl.create_default_context())
        if url.username:
            client.login(unquote(url.username), unquote(url.password or ""))
        client.send_message(message)
