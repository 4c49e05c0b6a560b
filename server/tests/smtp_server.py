import asyncio
import email.policy
import socket
import ssl
from contextlib import contextmanager

from aiosmtpd.controller import Controller

HOST = "127.0.0.1"


class Inbox:
    def __init__(self):
        self.messages = []
        self.is_hanging = False
        self.handle_DATA = self.store_message

    async def store_message(self, server, session, envelope):
        if self.is_hanging:
            await asyncio.Event().wait()
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def create_tls_context(certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(HOST).configure_cert(context)
    return context


@contextmanager
def run_smtp_server(**options):
    controller = Controller(
        Inbox(), hostname=HOST, port=find_free_port(), server_hostname="localhost", **options
    )
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
