import pytest
from anyio.from_thread import start_blocking_portal
from sqlalchemy import make_url

from tests.api_client import (
    connect_live,
    list_ids,
    read_error,
    read_json,
    receive_close_code,
    run_server,
)
from tests.smtp_server import HOST
from tests.tcp_proxy import DatabaseProxy


@pytest.fixture(scope="module")
def portal():
    with start_blocking_portal() as portal:
        yield portal


@pytest.fixture
def proxy(portal, connection):
    proxy = DatabaseProxy(connection.info.host, connection.info.port)
    portal.call(proxy.start)
    yield proxy
    portal.call(proxy.stop)


@pytest.fixture
def server(settings, proxy):
    # Without TLS the proxy can recognise a statement.
    url = make_url(settings.database_url).set(
        host=HOST, port=proxy.port, query={"sslmode": "disable"}
    )
    with run_server(settings, database_url=url.render_as_string(hide_password=False)) as server:
        yield server


def restart_database(portal, proxy):
    portal.call(proxy.stop)
    portal.call(proxy.start)


def test_only_the_liveness_check_succeeds_during_an_outage(owner, portal, proxy):
    owner.create_record("events")

    portal.call(proxy.stop)

    responses = [owner.get("/sync"), owner.post_record("events"), owner.get("/ready")]
    assert [read_error(response) for response in responses] == [(503, "service_unavailable")] * 3
    assert owner.get("/health").status_code == 204


def test_one_retry_delivers_a_write_after_a_restart(owner, portal, proxy):
    owner.create_record("tasks")
    body = owner.build_body("events")
    restart_database(portal, proxy)

    owner.post("/events", **body)
    read_json(owner.post("/events", **body))

    assert list_ids(owner.fetch_page()["events"]) == [body["id"]]


def test_write_with_an_unconfirmed_commit_is_applied_once(owner, proxy):
    body = owner.build_body("events")
    proxy.disconnect_after = b"COMMIT\x00"

    statuses = [owner.post("/events", **body).status_code for _ in range(2)]

    assert statuses == [503, 200]
    assert [entry["recordId"] for entry in owner.fetch_activity()] == [body["id"]]


def test_write_interrupted_before_its_commit_leaves_nothing(owner, proxy):
    cursor = owner.fetch_cursor()
    proxy.disconnect_after = b"Dentist"

    response = owner.post_record("events", title="Dentist")

    assert read_error(response) == (503, "service_unavailable")
    assert (owner.fetch_cursor(), owner.fetch_activity()) == (cursor, [])


def test_live_updates_resume_after_a_restart(owner, portal, proxy):
    with connect_live(owner) as websocket:
        restart_database(portal, proxy)
        assert receive_close_code(websocket) == 1013
    owner.get("/sync")

    with connect_live(owner) as websocket:
        owner.create_record("events")

        assert websocket.receive_json() == {"cursor": owner.fetch_cursor()}
