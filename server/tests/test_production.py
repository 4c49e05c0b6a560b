"""Runs real server processes on one database, with a real SMTP server."""

import json
import re
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

import psycopg
import pytest
from websockets.exceptions import ConnectionClosed

from tests.account_factory import create_email
from tests.api_client import UserClient, read_error, read_json, run_concurrently, wait_until
from tests.databases import count_blocked_queries
from tests.server_process import TIMEOUT_SECONDS, ServerProcess
from tests.smtp_server import HOST, create_tls_context, run_smtp_server

# Addresses that are reserved for documentation. They appear only in settings and headers.
PROXY_NETWORK = "192.0.2.0/24"
CLIENT_ADDRESS = "203.0.113.7"
FORGED_ADDRESS = "203.0.113.8"


@pytest.fixture(scope="module")
def smtp(certificate_authority):
    with run_smtp_server(tls_context=create_tls_context(certificate_authority)) as smtp:
        yield smtp


@pytest.fixture(scope="module")
def start_process(settings, smtp, ca_file, tmp_path_factory):
    environment = {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "SMTP_HOST": HOST,
        "SMTP_PORT": str(smtp.port),
        "SMTP_SENDER": "codes@example.com",
        "SMTP_CA_FILE": ca_file,
        "HOURLY_CODE_REQUESTS_PER_ADDRESS": str(settings.hourly_code_requests_per_address),
    }

    def start(**overrides):
        log_path = tmp_path_factory.mktemp("server") / "output.log"
        return closing(ServerProcess(environment | overrides, log_path))

    return start


@pytest.fixture(scope="module")
def processes(start_process):
    """The first process trusts a proxy on loopback, which is the default. The second does not."""
    with start_process() as first, start_process(TRUSTED_PROXIES=PROXY_NETWORK) as second:
        wait_until(lambda: first.is_listening() and second.is_listening())
        yield first, second


def request_code(process, smtp, email):
    assert process.http.post("/auth/code", json={"email": email}).status_code == 204
    return re.search(r"\d{6}", smtp.handler.messages[-1].get_content()).group()


def verify_code(process, email, code):
    return process.http.post("/auth/verify", json={"email": email, "code": code})


def wait_for_close_code(websocket):
    try:
        while True:
            websocket.recv(TIMEOUT_SECONDS)
    except ConnectionClosed as error:
        return error.rcvd.code


def test_write_to_one_process_is_signalled_by_the_other(processes, owner, member):
    with processes[0].connect_live(member) as websocket:
        processes[1].create_client(owner).create_record("events")

        assert json.loads(websocket.recv(TIMEOUT_SECONDS)) == {"cursor": owner.fetch_cursor()}


def test_removal_through_one_process_closes_the_connection_to_the_other(processes, owner, member):
    with processes[0].connect_live(member) as websocket:
        processes[1].create_client(owner).remove_member(member.id)

        assert wait_for_close_code(websocket) == 4403


def test_code_from_one_process_signs_in_at_the_other(processes, smtp):
    email = create_email()

    code = request_code(processes[0], smtp, email)

    assert verify_code(processes[1], email, code).status_code == 200


def test_wrong_codes_at_both_processes_add_up_to_a_lockout(processes, smtp):
    email = create_email()
    code = request_code(processes[0], smtp, email)

    run_concurrently(lambda index: verify_code(processes[index % 2], email, "wrong"), range(5))

    assert read_error(verify_code(processes[1], email, code)) == (400, "invalid_code")


def test_concurrent_creates_at_both_processes_stop_at_the_cap(processes, owner):
    clients = [process.create_client(owner) for process in processes] * 10

    responses = run_concurrently(lambda client: client.post_record("lists"), clients)

    assert sorted(response.status_code for response in responses) == [200] * 2 + [403] * 18


def list_counted_addresses(connection):
    rows = connection.execute("SELECT key FROM rate_limit_counters WHERE key LIKE '%:address:%'")
    return [key.partition(":address:")[2] for (key,) in rows]


def test_trusted_proxy_names_the_client_address(processes, connection):
    headers = {"X-Forwarded-For": f"{FORGED_ADDRESS}, {CLIENT_ADDRESS}"}

    processes[0].http.post("/auth/code", json={"email": create_email()}, headers=headers)

    assert CLIENT_ADDRESS in list_counted_addresses(connection)


def test_forwarded_address_from_an_untrusted_peer_is_ignored(processes, connection):
    headers = {"X-Forwarded-For": FORGED_ADDRESS}

    response = processes[1].http.post("/auth/code", json={"email": create_email()}, headers=headers)

    assert response.status_code == 204
    assert FORGED_ADDRESS not in list_counted_addresses(connection)


@pytest.mark.parametrize(
    "body_start",
    [
        b"Content-Length: 10000000000\r\n\r\n",
        b"Transfer-Encoding: chunked\r\n\r\n40001\r\n" + bytes(0x40001) + b"\r\n",
    ],
    ids=["declared length", "chunked"],
)
def test_oversized_body_is_refused_before_it_ends(processes, body_start):
    request_bytes = b"POST /auth/code HTTP/1.1\r\nHost: localhost\r\n" + body_start

    assert processes[0].read_status_line(request_bytes).startswith("HTTP/1.1 413")


def test_oversized_live_message_closes_the_connection(processes, owner):
    with processes[0].connect_live(owner) as websocket:
        websocket.send("x" * 4097)

        assert wait_for_close_code(websocket) == 1009


def test_log_is_json_without_codes_tokens_or_user_text(processes, smtp):
    process, email, text = processes[0], create_email(), "Therapy"
    code = request_code(process, smtp, email)
    token = read_json(verify_code(process, email, code))["token"]
    client = UserClient(process.http, token, user_id=None, email=email)
    invite_code = read_json(client.create_family(name=text))["inviteCode"]
    with process.connect_live(client):
        client.create_record("events", title=text)
    client.post_record("events", title=text, start=text)
    client.get(f"/invite/{invite_code}")
    client.get(f"/{text}")
    process.read_status_line(f"{text}\r\n\r\n".encode())

    request_id = client.delete("/family", confirmName=text).headers["X-Request-Id"]
    wait_until(lambda: request_id in process.log_path.read_text())

    log_text = str([entry | {"timestamp": None} for entry in process.read_log_entries()])
    secrets = [email, code, token, invite_code, text]
    assert [secret for secret in secrets if secret in log_text] == []


def test_sigterm_closes_live_connections_and_finishes_a_running_write(
    start_process, database_url, connection, owner
):
    with start_process() as process, ThreadPoolExecutor() as executor:
        wait_until(process.is_listening)
        with process.connect_live(owner) as websocket, psycopg.connect(database_url) as lock_holder:
            lock_holder.execute("SELECT 1 FROM families WHERE owner_id = %s FOR UPDATE", [owner.id])
            write = executor.submit(process.create_client(owner).post_record, "events")
            wait_until(lambda: count_blocked_queries(connection) == 1)

            process.process.terminate()

            assert wait_for_close_code(websocket) == 1012
        process.process.wait(TIMEOUT_SECONDS)

    assert owner.fetch_page()["events"] == [read_json(write.result())]
    events = [entry["event"] for entry in process.read_log_entries()]
    assert events == ["server_started", "request", "server_stopped"]
