"""Drives /live through ASGI, where a client that stops reading is a `send` that does not return."""

import asyncio
import json

import pytest

from kinweek.routes import live
from tests.api_client import connect_live


class StalledClient:
    def __init__(self, token):
        self.sent_messages = asyncio.Queue()
        self.sent_messages.put_nowait({"type": "websocket.connect"})
        self.sent_messages.put_nowait(
            {"type": "websocket.receive", "text": json.dumps({"token": token})}
        )
        self.received_cursors = asyncio.Queue()
        self.is_stalled = asyncio.Event()
        self.is_reading = asyncio.Event()

    async def receive_message(self, message):
        if message["type"] == "websocket.accept":
            return
        self.is_stalled.set()
        await self.is_reading.wait()
        self.received_cursors.put_nowait(json.loads(message["text"])["cursor"])


@pytest.fixture
def connect_stalled_client(server):
    connections = []

    def connect(user):
        client = StalledClient(user.token)
        scope = {"type": "websocket", "path": "/live", "headers": [], "query_string": b""}
        connection = server.http.portal.start_task_soon(
            server.http.app, scope, client.sent_messages.get, client.receive_message
        )
        connections.append(connection)
        server.http.portal.call(client.is_stalled.wait)
        return client, connection

    yield connect
    for connection in connections:
        connection.cancel()


def test_stalled_client_delays_no_other_client(connect_stalled_client, owner, member):
    connect_stalled_client(member)

    with connect_live(owner) as websocket:
        owner.create_record("events")

        assert websocket.receive_json() == {"cursor": owner.fetch_cursor()}


def test_client_that_reads_again_skips_to_the_latest_cursor(server, connect_stalled_client, owner):
    first_cursor = owner.fetch_cursor()
    client, _ = connect_stalled_client(owner)
    with connect_live(owner) as websocket:
        for _ in range(3):
            owner.create_record("events")
            websocket.receive_json()

    server.http.portal.call(client.is_reading.set)

    cursors = [server.http.portal.call(client.received_cursors.get) for _ in range(2)]
    assert cursors == [first_cursor, owner.fetch_cursor()]


def test_stalled_client_is_dropped_after_the_timeout(
    server, connect_stalled_client, owner, monkeypatch
):
    monkeypatch.setattr(live, "MESSAGE_TIMEOUT_SECONDS", 0.05)
    _, connection = connect_stalled_client(owner)

    connection.result()

    assert owner.id not in map(str, server.http.app.state.context.live_hub.subscribers_by_subject)
