"""A write that waits for the family's lock acts on what the write before it committed."""

from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest

from tests.api_client import read_error, read_json, wait_until
from tests.databases import count_blocked_queries


@pytest.fixture
def queue_writes(owner, database_url, connection):
    def queue_writes(send_first, send_second):
        """Start both writes before either commits, and return the response to the second."""
        with ThreadPoolExecutor() as executor, psycopg.connect(database_url) as lock_holder:
            lock_holder.execute("SELECT FROM families WHERE owner_id = %s FOR UPDATE", [owner.id])
            executor.submit(send_first)
            wait_until(lambda: count_blocked_queries(connection) == 1)
            second_write = executor.submit(send_second)
            wait_until(lambda: count_blocked_queries(connection) == 2)
        return second_write.result()

    return queue_writes


def test_waiting_edit_keeps_the_previous_edit(owner, member, queue_writes):
    event = owner.create_record("events")

    queue_writes(
        lambda: owner.patch_record("events", event, title="Renamed"),
        lambda: member.patch_record("events", event, location="School"),
    )

    stored = owner.fetch_record("events", event)
    assert (stored["title"], stored["location"]) == ("Renamed", "School")


def test_waiting_edit_is_refused_once_the_event_is_personal(owner, member, queue_writes):
    event = owner.create_record("events")

    response = queue_writes(
        lambda: owner.patch_record("events", event, visibility="personal"),
        lambda: member.patch_record("events", event, title="Renamed"),
    )

    assert read_error(response) == (404, "not_found")


def test_waiting_edit_finds_the_record_that_was_just_created(owner, queue_writes):
    body = owner.build_body("events")

    response = queue_writes(
        lambda: owner.post_record("events", **body),
        lambda: owner.patch_record("events", body, title="Renamed"),
    )

    assert read_json(response)["title"] == "Renamed"
