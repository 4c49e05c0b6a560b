from datetime import timedelta

import pytest
from psycopg import sql

from kinweek.config import WorkerSettings
from kinweek.jobs.schedule import create_celery_app
from kinweek.services.records.registry import RECORD_TYPES
from tests.api_client import RECORD_PATHS, list_ids, read_json

SECRET = "Therapy"
TEXT_FIELDS = ("title", "name", "text", "note", "location", "unit", "category", "icon", "sourceRef")
CONTENT = dict.fromkeys(TEXT_FIELDS, SECRET) | {"url": f"https://example.com/{SECRET}"}
TABLES = {record_type.name: record_type.model.__tablename__ for record_type in RECORD_TYPES}


@pytest.fixture(scope="module")
def celery_app(database_url):
    """The tests run its tasks in this process, so the broker is never contacted."""
    return create_celery_app(
        WorkerSettings(
            _env_file=None, database_url=database_url, redis_url="redis://unused.invalid"
        )
    )


def run_job(celery_app, name):
    celery_app.tasks[name].apply(throw=True)


def create_deleted_record(owner, connection, record_type, age_in_days):
    record = owner.create_record(record_type, **CONTENT)
    owner.delete_record(record_type, record)
    statement = sql.SQL("UPDATE {} SET deleted_at = now() - %s WHERE id = %s")
    connection.execute(
        statement.format(sql.Identifier(TABLES[record_type])),
        [timedelta(days=age_in_days), record["id"]],
    )
    return record


@pytest.fixture(scope="module")
def erased_records(server, connection, celery_app):
    """The owner of a family, and its erased record of each type."""
    owner = server.create_owner()
    records = {name: create_deleted_record(owner, connection, name, 91) for name in RECORD_PATHS}
    run_job(celery_app, "erase_deleted_content")
    return owner, records


def test_every_job_is_scheduled(celery_app):
    scheduled_names = {entry["task"] for entry in celery_app.conf.beat_schedule.values()}

    assert scheduled_names == {name for name in celery_app.tasks if not name.startswith("celery.")}


@pytest.mark.parametrize("record_type", RECORD_PATHS)
def test_content_is_erased_ninety_days_after_the_delete(erased_records, connection, record_type):
    _, records = erased_records
    statement = sql.SQL("SELECT record::text FROM {} AS record WHERE id = %s")

    [row_text] = connection.execute(
        statement.format(sql.Identifier(TABLES[record_type])), [records[record_type]["id"]]
    ).fetchone()

    assert SECRET not in row_text


@pytest.mark.parametrize("record_type", RECORD_PATHS)
def test_replayed_create_does_not_bring_an_erased_record_back(erased_records, record_type):
    owner, records = erased_records

    read_json(owner.post(RECORD_PATHS[record_type], **records[record_type]))

    assert records[record_type]["id"] in list_ids(owner.fetch_page()["removed"])


def test_erasure_keeps_a_record_that_can_still_be_restored(owner, connection, celery_app):
    item = create_deleted_record(owner, connection, "listItems", 89)

    run_job(celery_app, "erase_deleted_content")

    assert read_json(owner.restore_record("listItems", item))["name"] == SECRET


def test_erasure_changes_nothing_that_devices_see(owner, connection, celery_app):
    owner.create_record("events", updatedAt="2020-01-01T00:00:00Z")
    create_deleted_record(owner, connection, "events", 91)
    page = owner.fetch_page()

    run_job(celery_app, "erase_deleted_content")

    assert owner.fetch_page() | {"serverTimestamp": page["serverTimestamp"]} == page


@pytest.mark.parametrize(("excess_minutes", "is_kept"), [(-5, True), (5, False)])
@pytest.mark.parametrize(
    ("table", "time_column", "retention_days", "row_filter"),
    [
        ("activities", "server_updated_at", 30, "author_id = %(id)s"),
        ("auth_sessions", "last_used_at", 90, "user_id = %(id)s"),
        ("sign_in_codes", "expires_at", 0, "email = %(email)s"),
        ("rate_limit_counters", "expires_at", 0, "key = 'code-requests:email:' || %(email)s"),
    ],
)
def test_row_is_purged_after_its_retention_period(
    server,
    owner,
    connection,
    celery_app,
    table,
    time_column,
    retention_days,
    row_filter,
    excess_minutes,
    is_kept,
):
    owner.create_record("events")
    server.request_code(owner.email)
    age = timedelta(days=retention_days, minutes=excess_minutes)
    parameters = {"id": owner.id, "email": owner.email, "age": age}
    update_statement = f"UPDATE {table} SET {time_column} = now() - %(age)s WHERE {row_filter}"
    assert connection.execute(update_statement, parameters).rowcount == 1

    run_job(celery_app, "purge_expired_rows")

    row_count = connection.execute(f"SELECT 1 FROM {table} WHERE {row_filter}", parameters).rowcount
    assert bool(row_count) is is_kept
