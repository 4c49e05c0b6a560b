import asyncio
from types import SimpleNamespace

import pytest
from psycopg import sql
from sqlalchemy import make_url

from dev.databases import drop_database, execute_on_server, migrate_database
from kinweek.finish_restore import prepare_database
from tests.account_factory import create_email
from tests.api_client import UserClient, read_error, read_json, run_server
from tests.databases import create_temporary_database


def copy_database(source_url, target_url):
    source_name = sql.Identifier(make_url(source_url).database).as_string()
    drop_database(target_url)
    execute_on_server(target_url, sql.SQL(f"CREATE DATABASE {{}} TEMPLATE {source_name}"))


@pytest.fixture(scope="module")
def restore(settings):
    """A family that added one event before a backup, one after it, and one after its restore."""
    with create_temporary_database() as original_url, create_temporary_database() as backup_url:
        migrate_database(original_url)
        with run_server(settings, database_url=original_url) as server:
            old_client = server.sign_in(create_email())
            invite_code = read_json(old_client.create_family())["inviteCode"]
            old_client.create_record("events", title="Before the backup")
            backup_cursor = old_client.fetch_cursor()
        copy_database(original_url, backup_url)
        with run_server(settings, database_url=original_url) as server:
            owner = server.sign_in(old_client.email)
            owner.create_record("events", title="Lost")
            lost_cursor = owner.fetch_cursor()

        asyncio.run(prepare_database(settings.model_copy(update={"database_url": backup_url})))
        with run_server(settings, database_url=backup_url) as server:
            owner = server.sign_in(old_client.email)
            owner.create_record("events", title="After the restore")
            yield SimpleNamespace(
                owner=owner,
                old_client=UserClient(server.http, old_client.token, owner.id, owner.email),
                old_invite_code=invite_code,
                backup_cursor=backup_cursor,
                lost_cursor=lost_cursor,
            )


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
    assert read_error(restore.old_client.get("/sync")) == (401, "unauthorized")


def test_invite_code_in_the_backup_is_replaced(restore):
    assert restore.owner.fetch_family()["inviteCode"] != restore.old_invite_code
