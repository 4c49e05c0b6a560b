import email.policy
import re
import socket
import ssl
from contextlib import contextmanager

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from kinweek.config import SmtpSettings
from kinweek.services.mail import SmtpMailer
from tests.api_client import (
    create_email,
    read_error,
    run_server,
)

HOST = "127.0.0.1"


class Inbox:
    def __init__(self):
        self.messages = []
        self.handle_DATA = self.store_message

    async def store_message(self, server, session, envelope):
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


def check_credentials(server, session, envelope, mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"kinweek", b"password"), handled=False)


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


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


@pytest.fixture(scope="module")
def certificate_authority():
    return trustme.CA()


def create_tls_context(certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(HOST).configure_cert(context)
    return context


@pytest.fixture
def tls_context(certificate_authority):
    return create_tls_context(certificate_authority)


@pytest.fixture
def run_api_server(settings, certificate_authority, tmp_path):
    ca_file = tmp_path / "ca.pem"
    certificate_authority.cert_pem.write_to_path(ca_file)

    def run_with_mailer(port, **options):
        smtp_settings = SmtpSettings(
            _env_file=None,
            smtp_host=HOST,
            smtp_port=port,
            smtp_sender="Kinweek <codes@example.com>",
            smtp_ca_file=str(ca_file),
            **options,
        )
        return run_server(settings, SmtpMailer(smtp_settings))

    return run_with_mailer


def test_code_delivered_over_starttls_signs_the_user_in(run_api_server, tls_context):
    with (
        run_smtp_server(tls_context=tls_context, require_starttls=True) as smtp,
        run_api_server(smtp.port) as server,
    ):
        server.post_code_request(create_email())
        [message] = smtp.handler.messages
        code = re.search(r"\d{6}", message.get_content()).group()

        assert server.verify_code(message["To"], code).status_code == 200


def test_mail_is_delivered_over_implicit_tls(run_api_server, tls_context):
    with (
        run_smtp_server(ssl_context=tls_context) as smtp,
        run_api_server(smtp.port, smtp_security="tls") as server,
    ):
        server.post_code_request(create_email())

    [message] = smtp.handler.messages
    assert message["From"] == "Kinweek <codes@example.com>"
    assert message.get_content_type() == "text/plain"


@pytest.mark.parametrize(("password", "expected_status"), [("password", 204), ("wrong", 503)])
def test_mailer_authenticates(run_api_server, tls_context, password, expected_status):
    with (
        run_smtp_server(
            tls_context=tls_context, auth_required=True, authenticator=check_credentials
        ) as smtp,
        run_api_server(smtp.port, smtp_username="kinweek", smtp_password=password) as server,
    ):
        assert server.post_code_request(create_email()).status_code == expected_status


@pytest.mark.parametrize("has_certificate", [False, True], ids=["no TLS", "untrusted certificate"])
def test_mail_is_not_sent_without_verified_tls(run_api_server, has_certificate):
    tls_context = create_tls_context(trustme.CA()) if has_certificate else None

    with run_smtp_server(tls_context=tls_context) as smtp, run_api_server(smtp.port) as server:
        response = server.post_code_request(create_email())

    assert read_error(response) == (503, "service_unavailable")
    assert smtp.handler.messages == []


def test_unresponsive_smtp_server_times_out(run_api_server):
    with (
        socket.create_server((HOST, 0)) as listener,
        run_api_server(listener.getsockname()[1], smtp_timeout_seconds=0.1) as server,
    ):
        assert server.post_code_request(create_email()).status_code == 503


def test_failed_deliveries_do_not_count_toward_the_email_limit(run_api_server):
    address = create_email()

    with run_smtp_server() as smtp, run_api_server(smtp.port) as server:
        statuses = [server.post_code_request(address).status_code for _ in range(6)]

    assert statuses == [503] * 6
