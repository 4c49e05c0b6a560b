import asyncio
import json
from types import SimpleNamespace

import pytest
from psycopg import sql
from sqlalchemy import make_url
from structlog.testing import capture_logs

from dev.databases import drop_database, execute_on_server, migrate_database
from kinweek.finish_restore import parse_removals, prepare_database
from tests.api_client import create_receipt, read_error, read_json, run_server
from tests.databases import create_temporary_database, get_engine

USER_NAMES = ("first_owner", "owner", "removed", "rejoined")


def copy_database(source_url, target_url):
    source_name = sql.Identifier(make_url(source_url).database).as_string()
    get_engine(source_url).dispose()
    drop_database(target_url)
    execute_on_server(target_url, sql.SQL(f"CREATE DATABASE {{}} TEMPLATE {source_name}"))


def create_backed_up_state(server):
    clients = {name: server.create_user() for name in USER_NAMES}
    first_owner = clients["first_owner"]
    read_json(first_owner.create_family())
    read_json(first_owner.submit_receipt(create_receipt(days=30)))
    read_json(clients["rejoined"].join_family(first_owner.fetch_family()["inviteCode"]))
    first_owner.remove_member(clients["rejoined"].id)
    invite_code = first_owner.fetch_family()["inviteCode"]
    for name in ("rejoined", "removed", "owner"):
        read_json(clients[name].join_family(invite_code))
    first_owner.create_record("events", title="Before the backup")
    return SimpleNamespace(
        **clients, old_invite_code=invite_code, backup_cursor=first_owner.fetch_cursor()
    )


def make_lost_changes(state):
    state.first_owner.remove_member(state.removed.id)
    read_json(state.first_owner.put("/family/owner", userId=state.owner.id))
    state.first_owner.remove_member(state.first_owner.id)
    state.owner.create_record("events", title="Lost")
    state.lost_cursor = state.owner.fetch_cursor()


def sign_in_again(state, server):
    for name in USER_NAMES:
        setattr(state, name, server.sign_in(getattr(state, name).email))


@pytest.fixture(scope="module")
def restore(settings):
    """A family that changed before a backup, after it, and after its restore."""
    with create_temporary_database() as original_url, create_temporary_database() as backup_url:
        migrate_database(original_url)
        with capture_logs() as log_entries:
            with run_server(settings, database_url=original_url) as server:
                state = create_backed_up_state(server)
                state.old_token = state.owner.token
            copy_database(original_url, backup_url)
            with run_server(settings, database_url=original_url) as server:
                sign_in_again(state, server)
                make_lost_changes(state)

        backup_settings = settings.model_copy(update={"database_url": backup_url})
        log_lines = [f"kinweek[7]: {json.dumps(entry)}\n" for entry in log_entries]
        asyncio.run(prepare_database(backup_settings, parse_removals(log_lines)))
        with run_server(backup_settings) as server:
            sign_in_again(state, server)
            state.owner.create_record("events", title="After the restore")
            yield state


def list_titles(page):
    return sorted(event["title"] for event in page["events"])


def test_device_ahead_of_the_backup_is_sent_back_to_its_cursor(restore):
    page = restore.owner.fetch_page(since=restore.lost_cursor)

    assert page["cursor"] == restore.backup_cursor < restore.lost_cursor
    assert (page["hasMore"], page["events"]) == (True, [])


def test_device_at_the_backup_continues_normally(restore):
    page = restore.owner.fetch_page(since=restore.backup_cursor)

    assert list_titles(page) == ["After the restore"]


def test_full_sync_holds_the_backup_and_later_changes(restore):
    assert list_titles(restore.owner.fetch_page()) == ["After the restore", "Before the backup"]


def test_session_in_the_backup_is_revoked(restore):
    headers = {"Authorization": f"Bearer {restore.old_token}"}

    assert read_error(restore.owner.request("GET", "/sync", headers)) == (401, "unauthorized")


def test_invite_code_in_the_backup_is_replaced(restore):
    assert restore.owner.fetch_family()["inviteCode"] != restore.old_invite_code


@pytest.mark.parametrize("name", ["removed", "first_owner"])
def test_member_who_departed_after_the_backup_has_no_access(restore, name):
    assert read_error(getattr(restore, name).get("/sync")) == (403, "not_family_member")


def test_successor_of_a_departed_owner_owns_the_family(restore):
    assert restore.owner.fetch_family()["ownerId"] == restore.owner.id


def test_removal_before_the_backup_is_not_repeated(restore):
    assert restore.rejoined.get("/sync").status_code == 200
