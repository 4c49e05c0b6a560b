import asyncio
import email.policy
import socket
import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from email.message import EmailMessage
from typing import Any

import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

HOST = "127.0.0.1"


class Inbox:
    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []
        self.is_hanging = False
        self.handle_DATA = self.store_message

    async def store_message(self, server: SMTP, session: Session, envelope: Envelope) -> str:
        if self.is_hanging:
            await asyncio.Event().wait()
        assert isinstance(envelope.content, bytes)
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


def find_free_port() -> int:
    """Return a port that no other process is assigned before the caller binds it.

    A closed connection leaves the port in TIME_WAIT, where only an explicit bind can take it.
    """
    with socket.create_server((HOST, 0)) as listener:
        with socket.create_connection(listener.getsockname()):
            listener.accept()[0].close()
        return int(listener.getsockname()[1])


def create_tls_context(certificate_authority: trustme.CA) -> ssl.SSLContext:
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(HOST).configure_cert(context)
    return context


@contextmanager
def run_smtp_server(**options: Any) -> Iterator[Controller]:
    controller = Controller(
        Inbox(), hostname=HOST, port=find_free_port(), server_hostname="localhost", **options
    )
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
