import pytest

from tests.api_client import (
    connect_live,
    receive_close_code,
    run_server,
)


def test_first_message_is_the_current_cursor(server, owner):
    with server.http.websocket_connect("/live") as websocket:
        websocket.send_json({"token": owner.token})

        assert websocket.receive_json() == {"cursor": owner.fetch_cursor()}


def test_change_sends_the_new_cursor(owner, member):
    with connect_live(member) as websocket:
        owner.create_record("events")

        assert websocket.receive_json() == {"cursor": member.fetch_cursor()}


def test_change_through_another_server_instance_is_signalled(settings, owner):
    with run_server(settings) as other_server, connect_live(owner) as websocket:
        other_server.sign_in(owner.email).create_record("events")

        assert websocket.receive_json() == {"cursor": owner.fetch_cursor()}


def test_changes_of_other_families_and_refused_writes_are_not_signalled(owner, other_owner):
    with connect_live(owner) as websocket:
        other_owner.create_record("events")
        owner.post_record("events", title="")
        owner.create_record("events")

        assert websocket.receive_json() == {"cursor": owner.fetch_cursor()}


@pytest.mark.parametrize("message", ["", "token", "{}", '{"token": "invalid"}'])
def test_invalid_first_message_closes_the_connection(server, message):
    with server.http.websocket_connect("/live") as websocket:
        websocket.send_text(message)

        assert websocket.receive()["code"] == 4401


def test_user_without_family_is_refused(server, user):
    with server.http.websocket_connect("/live") as websocket:
        websocket.send_json({"token": user.token})

        assert websocket.receive()["code"] == 4403


@pytest.mark.parametrize("path", ["/auth/session", "/me"])
def test_end_of_session_closes_the_connection(member, path):
    with connect_live(member) as websocket:
        member.delete(path)

        assert receive_close_code(websocket) == 4401


def test_removal_closes_only_the_connection_of_that_member(owner, member):
    with connect_live(owner) as owner_socket, connect_live(member) as member_socket:
        owner.remove_member(member.id)

        assert receive_close_code(member_socket) == 4403
        assert owner_socket.receive_json() == {"cursor": owner.fetch_cursor()}


def test_family_deletion_closes_the_connection(owner, member):
    with connect_live(member) as websocket:
        owner.delete("/family", confirmName="Home")

        assert receive_close_code(websocket) == 4403


def test_client_can_reconnect_after_the_listener_loses_its_connection(owner, connection):
    with connect_live(owner) as websocket:
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
        )
        assert receive_close_code(websocket) == 1013

    with connect_live(owner) as websocket:
        owner.create_record("events")

        assert websocket.receive_json() == {"cursor": owner.fetch_cursor()}
