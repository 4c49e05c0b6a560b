import asyncio
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib
from email_validator import validate_email

from kinweek.config import SmtpSettings
from kinweek.errors import ServiceUnavailableError
from kinweek.logs import logger


@dataclass(frozen=True)
class Mail:
    to: str
    subject: str
    body: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Deliver `mail`, or raise ServiceUnavailableError."""


class SmtpMailer:
    """Sends plain-text mail, only over TLS and only to a server with a valid certificate."""

    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    async def send_mail(self, mail: Mail) -> None:
        settings = self.settings
        try:
            async with asyncio.timeout(settings.smtp_timeout_seconds):
                await aiosmtplib.send(
                    self.build_message(mail),
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=settings.smtp_password.get_secret_value(),
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                    cert_bundle=settings.smtp_ca_file,
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error("mail_delivery_failed", error_type=type(error).__name__)
            raise ServiceUnavailableError("Mail could not be sent") from error

    def build_message(self, mail: Mail) -> EmailMessage:
        _, sender_address = parseaddr(self.settings.smtp_sender)
        message = EmailMessage()
        message["From"] = self.settings.smtp_sender
        # An international domain has an ASCII form, which needs no SMTPUTF8 support.
        message["To"] = validate_email(mail.to, check_deliverability=False).ascii_email or mail.to
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message.set_content(mail.body)
        return message
