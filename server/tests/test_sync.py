from concurrent.futures import ThreadPoolExecutor

import pytest

from kinweek.schemas.sync import SyncPage
from tests.api_client import (
    RECORD_PATHS,
    advance_clock,
    create_id,
    get_timestamp,
    list_ids,
    read_error,
    read_invalid_field,
)


def test_page_matches_its_response_model(owner, child_id):
    for record_type in ("events", "tasks", "listItems", "giftIdeas", "calendarFeeds"):
        owner.create_record(record_type)
    owner.delete_record("events", owner.create_record("events"))

    page = owner.fetch_page()

    assert all(page[key] for key in (*RECORD_PATHS, "members", "removed"))
    assert SyncPage.model_validate(page).model_dump(mode="json") == page


def test_empty_page_matches_its_response_model(owner):
    page = owner.fetch_page(since=owner.fetch_cursor())

    assert SyncPage.model_validate(page).model_dump(mode="json") == page


def test_sync_with_nothing_new_returns_no_data(owner):
    owner.create_record("events")
    cursor = owner.fetch_cursor()

    page = owner.fetch_page(since=cursor)

    assert (page["cursor"], page["hasMore"], page["events"]) == (cursor, False, [])
    assert (page["user"], page["family"], page["members"]) == (None, None, None)


def test_server_timestamp_is_the_current_time_on_an_empty_page(owner):
    cursor = owner.fetch_cursor()

    with advance_clock(days=2):
        page = owner.fetch_page(since=cursor)

    assert page["serverTimestamp"] > get_timestamp(days=1)


def test_sync_selects_by_arrival_time_and_not_by_edit_time(owner):
    owner.create_record("events")
    cursor = owner.fetch_cursor()

    late_event = owner.create_record("events", updatedAt=get_timestamp(days=-3))

    assert owner.fetch_page(since=cursor)["events"] == [late_event]


def test_cursor_advances_when_the_database_clock_is_behind_it(owner, connection):
    connection.execute(
        "UPDATE families SET server_updated_at = now() + interval '1 hour' WHERE owner_id = %s",
        [owner.id],
    )
    cursor = owner.fetch_cursor()

    event = owner.create_record("events")

    assert owner.fetch_page(since=cursor)["events"] == [event]


def test_cursor_ahead_of_the_family_is_answered_with_the_earlier_cursor(owner):
    assert owner.fetch_page(since=get_timestamp(hours=1))["cursor"] == owner.fetch_cursor()


@pytest.mark.parametrize(
    "cursor", ["12345", "yesterday", "2027-01-01T00:00:00", "0001-01-01T00:00:00Z"]
)
def test_malformed_cursor_is_refused(owner, cursor):
    assert read_invalid_field(owner.get("/sync", since=cursor)) == "since"


def test_pages_end_at_a_transaction_boundary(owner):
    owner.create_record("tasks")
    for _ in range(21):
        owner.import_events(100)

    first_page = owner.fetch_page()
    second_page = owner.fetch_page(since=first_page["cursor"])

    assert (len(first_page["tasks"]), len(first_page["events"]), first_page["hasMore"]) == (
        1,
        2000,
        True,
    )
    assert (len(second_page["events"]), second_page["hasMore"]) == (100, False)
    assert len(set(list_ids(first_page["events"] + second_page["events"]))) == 2100


def test_reader_misses_no_record_of_eight_concurrent_writers(owner, member):
    def create_events():
        return [owner.create_record("events")["id"] for _ in range(15)]

    cursor = member.fetch_cursor()
    received_ids = []
    with ThreadPoolExecutor(8) as executor:
        writers = [executor.submit(create_events) for _ in range(8)]
        is_last_read = False
        while not is_last_read:
            is_last_read = all(writer.done() for writer in writers)
            page = member.fetch_page(since=cursor)
            cursor = page["cursor"]
            received_ids += list_ids(page["events"])

    created_ids = [event_id for writer in writers for event_id in writer.result()]
    assert sorted(received_ids) == sorted(created_ids)


def test_user_without_family_cannot_sync_or_write(user):
    assert read_error(user.get("/sync")) == (403, "not_family_member")
    assert read_error(user.post_record("events")) == (403, "not_family_member")


def test_matching_family_header_is_accepted(owner):
    headers = {"X-Family-Id": owner.fetch_family()["id"]}

    assert owner.request("GET", "/sync", headers).status_code == 200


def test_sync_for_another_family_is_refused(owner):
    response = owner.request("GET", "/sync", {"X-Family-Id": create_id()})

    assert read_error(response) == (403, "not_family_member")


def test_write_queued_for_another_family_is_refused(owner):
    response = owner.request(
        "POST", "/events", {"X-Family-Id": create_id()}, json=owner.build_body("events")
    )

    assert read_error(response) == (403, "not_family_member")
    assert owner.fetch_page()["events"] == []
