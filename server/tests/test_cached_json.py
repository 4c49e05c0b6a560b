"""Sync sends a record's cached JSON, which must equal the JSON that is built from its columns."""

import json

import pytest
from sqlalchemy import select, update

from kinweek.models import RECORD_MODELS, Event, ListItem
from tests.api_client import RECORD_PATHS, read_json
from tests.databases import get_engine

ESCAPED_TEXT = 'A "quote", a \\, a\ttab and 🎂'


@pytest.fixture
def database(database_url):
    with get_engine(database_url).connect() as database:
        yield database


def read_cached_json(database, model, record):
    return database.scalar(select(model.cached_json).where(model.id == record["id"]))


def fetch_records(client):
    page = client.fetch_page()
    return {record["id"]: record for record_type in RECORD_PATHS for record in page[record_type]}


def fetch_uncached_records(client, database):
    family_id = client.fetch_family()["id"]
    for model in RECORD_MODELS:
        database.execute(update(model).where(model.family_id == family_id).values(cached_json=None))
    return fetch_records(client)


def test_create_caches_its_response(owner, database):
    response = owner.post_record("events")

    assert read_cached_json(database, Event, read_json(response)) == response.text


def test_update_caches_its_response(owner, database):
    event = owner.create_record("events")

    response = owner.patch_record("events", event, title="Renamed")

    assert read_cached_json(database, Event, event) == response.text


def test_restore_caches_its_response(owner, database):
    item = owner.create_record("listItems")
    owner.delete_record("listItems", item)

    response = owner.restore_record("listItems", item)

    assert read_cached_json(database, ListItem, item) == response.text


def test_import_caches_each_event(owner, database):
    events = read_json(owner.import_events(2))["events"]

    assert [json.loads(read_cached_json(database, Event, event)) for event in events] == events


def test_delete_clears_the_cached_json(owner, database):
    event = owner.create_record("events")

    owner.delete_record("events", event)

    assert read_cached_json(database, Event, event) is None


def test_sync_does_not_rebuild_cached_json(owner, database):
    event = owner.create_record("events")

    database.execute(update(Event).where(Event.id == event["id"]).values(title="Not cached"))

    assert owner.fetch_page()["events"] == [event]


@pytest.mark.parametrize("record_type", RECORD_PATHS)
def test_cache_matches_the_columns_after_a_create(owner, database, record_type):
    owner.create_record(record_type, **dict.fromkeys(["title", "name", "text"], ESCAPED_TEXT))

    assert fetch_records(owner) == fetch_uncached_records(owner, database)


def test_cache_matches_the_columns_after_a_series_becomes_personal(owner, database):
    series = owner.create_record("events", repeat="weekly")
    owner.create_record("events", seriesId=series["id"])

    read_json(owner.patch_record("events", series, visibility="personal"))

    assert fetch_records(owner) == fetch_uncached_records(owner, database)


def test_cache_matches_the_columns_after_a_member_is_removed(owner, member, database):
    owner.create_record("events", participantIds=[member.id])
    owner.create_record("tasks", assigneeId=member.id, rotationIds=[owner.id, member.id])

    owner.remove_member(member.id)

    assert fetch_records(owner) == fetch_uncached_records(owner, database)


def test_cache_matches_the_columns_after_a_move_to_another_family(member, database):
    member.create_record("events", visibility="personal")

    member.remove_member(member.id)
    read_json(member.create_family())

    assert fetch_records(member) == fetch_uncached_records(member, database)
