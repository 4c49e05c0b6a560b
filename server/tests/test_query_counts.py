from contextlib import contextmanager

import pytest
from sqlalchemy import Engine, event

from tests.api_client import (
    RECORD_PATHS,
    read_json,
)


@contextmanager
def capture_queries():
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)


@pytest.mark.parametrize("path", ["/sync", "/activity"])
def test_read_with_nothing_new_costs_one_query(owner, path):
    cursor = owner.fetch_cursor()

    with capture_queries() as statements:
        read_json(owner.get(path, since=cursor))

    assert len(statements) == 1


@pytest.mark.parametrize("path", ["/sync", "/activity"])
def test_read_of_every_record_type_costs_two_queries(owner, path):
    for record_type in RECORD_PATHS:
        owner.create_record(record_type)

    with capture_queries() as statements:
        read_json(owner.get(path))

    assert len(statements) == 2


def test_create_costs_two_queries(owner, member):
    with capture_queries() as statements:
        owner.create_record("events", participantIds=[owner.id, member.id])

    assert len(statements) == 2


@pytest.mark.parametrize(
    ("record_type", "changes"), [("events", {"title": "Renamed"}), ("listItems", {"bought": True})]
)
def test_update_costs_two_queries(owner, record_type, changes):
    record = owner.create_record(record_type)

    with capture_queries() as statements:
        read_json(owner.patch_record(record_type, record, **changes))

    assert len(statements) == 2


def test_delete_costs_two_queries(owner):
    task = owner.create_record("tasks")

    with capture_queries() as statements:
        owner.delete_record("tasks", task)

    assert len(statements) == 2


def test_create_binds_only_the_values_that_vary(owner):
    with capture_queries() as statements:
        owner.create_record("events")

    assert [statement.count("%(") for statement in statements] == [3, 2]


def test_batch_sends_its_events_as_one_parameter(owner):
    with capture_queries() as statements:
        read_json(owner.import_events(100))

    [statement] = [statement for statement in statements if "INSERT INTO events" in statement]
    assert statement.count("%(") == 1


def test_query_count_of_a_batch_is_independent_of_its_size(owner):
    with capture_queries() as small_batch_statements:
        read_json(owner.import_events(2))
    with capture_queries() as full_batch_statements:
        read_json(owner.import_events(100))

    assert len(full_batch_statements) == len(small_batch_statements)
