import logging

import pytest
import structlog

from dev.databases import get_database_url
from kinweek.logs import LibraryLogHandler
from kinweek.routes import sync
from tests.api_client import (
    create_id,
    read_error,
    run_server,
)

JSON_HEADERS = {"Content-Type": "application/json"}
MAX_BODY_BYTES = 256 * 1024


@pytest.fixture
def log_entries():
    with structlog.testing.capture_logs([structlog.contextvars.merge_contextvars]) as entries:
        yield entries


def test_health_has_no_content(server):
    assert server.http.get("/health").status_code == 204


def test_migrated_database_is_ready(server):
    assert server.http.get("/ready").status_code == 200


def test_missing_database_is_not_ready(settings):
    with run_server(
        settings, database_url=get_database_url(f"kinweek_test_{create_id()}")
    ) as server:
        assert read_error(server.http.get("/ready")) == (503, "service_unavailable")


@pytest.mark.parametrize("path", ["/me", "/unknown"])
def test_json_responses_are_not_cached(user, path):
    assert user.get(path).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("path", ["/dev/mail", "/dev/store/receipts", "/docs"])
def test_production_app_has_no_development_routes(server, path):
    assert read_error(server.http.get(path)) == (404, "not_found")


@pytest.mark.parametrize("path", ["/sync", "/me/export"])
def test_large_response_is_compressed(owner, path):
    owner.import_events(100)

    response = owner.get(path)

    assert int(response.headers["Content-Length"]) < len(response.content) / 10


def test_batch_result_is_compressed(owner):
    assert owner.import_events(10).headers["Content-Encoding"] == "gzip"


def test_long_activity_page_is_compressed(owner):
    for _ in range(10):
        owner.create_record("tasks")

    assert owner.get("/activity").headers["Content-Encoding"] == "gzip"


def test_sync_page_is_not_compressed_for_a_client_without_gzip(owner):
    owner.import_events(10)

    response = owner.request("GET", "/sync", headers={"Accept-Encoding": "identity"})

    assert "Content-Encoding" not in response.headers


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_body_has_at_most_256_kilobytes(user, is_chunked, excess_bytes, expected_status):
    body = b"{}".ljust(MAX_BODY_BYTES + excess_bytes)

    response = user.request(
        "PATCH", "/me", JSON_HEADERS, content=iter([body]) if is_chunked else body
    )

    assert response.status_code == expected_status


def test_body_limit_error_names_the_limit(user):
    response = user.request("PATCH", "/me", JSON_HEADERS, content=bytes(MAX_BODY_BYTES + 1))

    assert response.json() == {
        "code": "payload_too_large",
        "message": "Request body exceeds 262144 bytes",
    }


def test_invite_page_shows_the_code_and_links_to_the_app(server):
    page = server.http.get("/invite/k7m-4qx").text

    assert "<strong>K7M4QX</strong>" in page
    assert 'href="kinweek://join/K7M4QX"' in page


def test_invite_page_does_not_echo_markup(server):
    assert "<script" not in server.http.get('/invite/"><script>').text.lower()


def test_request_is_logged_with_its_id_and_without_its_parameters(server, log_entries):
    response = server.http.get("/invite/K7M4QX")

    [entry] = log_entries
    assert (entry["route"], entry["status"]) == ("/invite/{code}", 200)
    assert entry["request_id"] == response.headers["X-Request-Id"]
    assert "K7M4QX" not in str(entry)


def test_unexpected_exception_reveals_its_message_to_neither_client_nor_log(
    owner, monkeypatch, log_entries
):
    secret = create_id()

    def raise_error(*_):
        raise RuntimeError(secret)

    monkeypatch.setattr(sync, "read_sync_page", raise_error)

    response = owner.get("/sync")

    assert read_error(response) == (500, "internal_error")
    assert log_entries[0]["error_type"] == "RuntimeError"
    assert secret not in response.text + str(log_entries)


def test_library_exception_is_logged_without_its_message(log_entries):
    secret = create_id()
    error = RuntimeError(secret)
    library_logger = logging.Logger("library")
    library_logger.addHandler(LibraryLogHandler())

    library_logger.error("Task failed\n%r", error, exc_info=error)

    [entry] = log_entries
    assert (entry["event"], entry["error_type"]) == ("Task failed", "RuntimeError")
    assert secret not in str(entry)
