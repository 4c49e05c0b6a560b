"""Migrates the stored database of each release, and serves it with the current code."""

import json
from datetime import datetime

import psycopg
import pytest
import time_machine

from dev.databases import migrate_database
from tests.api_client import RECORD_PATHS, read_json, run_server
from tests.create_database_sample import SAMPLE_DIRECTORY
from tests.databases import create_temporary_database

RELEASES = ["1.0.0"]


@pytest.fixture(scope="module", params=RELEASES)
def release(request):
    return request.param


@pytest.fixture(scope="module")
def expected(release):
    return json.loads((SAMPLE_DIRECTORY / f"{release}.json").read_text())


@pytest.fixture(scope="module")
def server(settings, release):
    with create_temporary_database() as database_url:
        with psycopg.connect(database_url) as connection:
            connection.execute((SAMPLE_DIRECTORY / f"{release}.sql").read_text())
        migrate_database(database_url)
        with run_server(settings, database_url=database_url) as server:
            yield server


def omit_added_fields(actual, expected):
    """Return `actual` without the keys that releases after `expected` have added."""
    if isinstance(expected, dict):
        return {key: omit_added_fields(actual[key], value) for key, value in expected.items()}
    if isinstance(expected, list):
        return [omit_added_fields(*pair) for pair in zip(actual, expected, strict=True)]
    return actual


def sort_collections(export):
    return {
        key: sorted(value, key=lambda row: row["id"]) if isinstance(value, list) else value
        for key, value in export.items()
    }


def test_stored_database_is_ready(server):
    assert server.http.get("/ready").status_code == 200


@pytest.mark.parametrize("name", ["owner", "member", "former-member"])
def test_user_sees_the_same_data_as_in_the_release(server, expected, name):
    expected_export = sort_collections(expected["exports"][f"{name}@example.com"])

    with time_machine.travel(datetime.fromisoformat(expected_export["exportedAt"]), tick=False):
        export = read_json(server.sign_in(f"{name}@example.com").get("/me/export"))

    assert omit_added_fields(sort_collections(export), expected_export) == expected_export


def test_cursor_of_the_release_is_still_valid(server, expected):
    page = server.sign_in("owner@example.com").fetch_page(since=expected["cursor"])

    assert page["cursor"] >= expected["cursor"]


def test_sync_sends_the_records_of_the_release(server, expected):
    export = expected["exports"]["owner@example.com"]
    expected_records = sort_collections({name: export[name] for name in RECORD_PATHS})

    page = sort_collections(server.sign_in("owner@example.com").fetch_page())

    assert omit_added_fields(page, expected_records) == expected_records
