from collections import deque

from kinweek.schemas.auth import normalize_email
from kinweek.services.mail import Mail

MAX_MAIL_COUNT = 1000


class MailLog:
    """A mailer that prints each mail and keeps the latest ones in memory."""

    def __init__(self) -> None:
        self.mails: deque[Mail] = deque(maxlen=MAX_MAIL_COUNT)

    async def send_mail(self, mail: Mail) -> None:
        self.mails.appendleft(mail)
        print(f"Mail to {mail.to}: {mail.subject}", flush=True)

    def list_mails(self, to: str | None = None) -> list[Mail]:
        """Return the mails sent to `to`, or to anyone, newest first."""
        return [mail for mail in self.mails if not to or mail.to == normalize_email(to)]
