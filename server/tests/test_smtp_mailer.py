import re
import socket
from concurrent.futures import ThreadPoolExecutor

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from kinweek.config import SmtpSettings
from kinweek.services.mail import SmtpMailer
from tests.account_factory import create_email
from tests.api_client import (
    read_error,
    run_server,
)
from tests.smtp_server import HOST, create_tls_context, run_smtp_server


def check_credentials(server, session, envelope, mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"kinweek", b"password"), handled=False)


@pytest.fixture
def tls_context(certificate_authority):
    return create_tls_context(certificate_authority)


@pytest.fixture
def run_api_server(settings, ca_file):
    def run_with_mailer(port, **options):
        smtp_settings = SmtpSettings(
            _env_file=None,
            smtp_host=HOST,
            smtp_port=port,
            smtp_sender="Kinweek <codes@example.com>",
            smtp_ca_file=ca_file,
            **options,
        )
        return run_server(settings, SmtpMailer(smtp_settings), database_pool_size=1)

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


def test_hanging_delivery_holds_no_database_connection(run_api_server):
    with (
        socket.create_server((HOST, 0)) as listener,
        run_api_server(listener.getsockname()[1], smtp_timeout_seconds=60) as server,
        ThreadPoolExecutor() as executor,
    ):
        executor.submit(server.post_code_request, create_email())
        smtp_connection, _ = listener.accept()

        with smtp_connection:
            assert server.create_owner().post_record("events").status_code == 200


def test_delivery_resumes_after_the_smtp_server_stops_hanging(run_api_server, tls_context):
    address = create_email()
    with (
        run_smtp_server(tls_context=tls_context) as smtp,
        run_api_server(smtp.port, smtp_timeout_seconds=0.5) as server,
    ):
        smtp.handler.is_hanging = True
        assert server.post_code_request(address).status_code == 503

        smtp.handler.is_hanging = False
        server.mailer.settings.smtp_timeout_seconds = 60

        assert server.post_code_request(address).status_code == 204


@pytest.mark.parametrize(
    ("address", "expected_recipient"),
    [
        ("o'neil+{x}%s@example.com", "o'neil+{x}%s@example.com"),
        ("noor@müller.example.com", "noor@xn--mller-kva.example.com"),
    ],
)
def test_address_reaches_a_server_without_smtputf8(
    run_api_server, tls_context, address, expected_recipient
):
    with (
        run_smtp_server(tls_context=tls_context, enable_SMTPUTF8=False) as smtp,
        run_api_server(smtp.port) as server,
    ):
        server.post_code_request(address)

    assert [message["To"] for message in smtp.handler.messages] == [expected_recipient]
