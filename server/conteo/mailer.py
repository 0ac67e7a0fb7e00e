"""Outgoing mail."""

import asyncio
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

from conteo.config import SmtpSettings
from conteo.errors import ApiError, ErrorCode

# Below the app's 10 s request timeout, so that the user sees the real cause.
SMTP_TIMEOUT_SECONDS = 8


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    async def send(self, mail: Mail) -> None:
        """Raises `ApiError` when the mail was not accepted for delivery."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send(self, mail: Mail) -> None:
        try:
            await asyncio.to_thread(self._send_message, self._create_message(mail))
        except OSError as error:
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "SMTP delivery failed.") from error

    def _create_message(self, mail: Mail) -> EmailMessage:
        _, sender_address = parseaddr(self._settings.mail_from)
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.body, cte="quoted-printable")
        return message

    def _connect(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._connect() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username is not None:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)
