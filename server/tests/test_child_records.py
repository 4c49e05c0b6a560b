import pytest

from tests.api_client import (
    PARENTS,
    advance_clock,
    get_timestamp,
    read_error,
    read_json,
)

pytestmark = pytest.mark.parametrize("record_type", PARENTS)


@pytest.fixture
def record(owner, record_type):
    return owner.create_record(record_type)


@pytest.fixture
def parent_reference(record_type, record):
    parent_field, _ = PARENTS[record_type]
    return {parent_field: record[parent_field]}


def delete_parent(client, record_type, record):
    parent_field, parent_type = PARENTS[record_type]
    client.delete_record(parent_type, {"id": record[parent_field]})


def test_record_is_removed_with_its_parent(owner, member, record_type, record):
    cursor = member.fetch_cursor()

    delete_parent(owner, record_type, record)

    page = member.fetch_page(since=cursor)
    assert page[record_type] == []
    assert {"recordType": record_type, "id": record["id"]} in page["removed"]


def test_create_under_a_deleted_parent_is_refused(owner, record_type, record, parent_reference):
    delete_parent(owner, record_type, record)

    assert read_error(owner.post_record(record_type, **parent_reference)) == (409, "record_deleted")


def test_replayed_create_under_a_deleted_parent_succeeds(owner, record_type, record):
    delete_parent(owner, record_type, record)

    replayed = owner.create_record(record_type, **record)

    assert replayed["id"] == record["id"]


def test_create_under_a_parent_of_another_family_is_refused(
    other_owner, record_type, parent_reference
):
    assert read_error(other_owner.post_record(record_type, **parent_reference)) == (
        404,
        "not_found",
    )


def test_restored_record_returns_to_other_members(owner, member, record_type, record):
    owner.delete_record(record_type, record)
    cursor = member.fetch_cursor()

    restored = read_json(owner.restore_record(record_type, record))

    page = member.fetch_page(since=cursor)
    assert (page[record_type], page["removed"]) == ([restored], [])


def test_restore_of_an_undeleted_record_changes_nothing(owner, record_type, record):
    assert read_json(owner.restore_record(record_type, record)) == record


def test_delete_queued_after_a_restore_applies(owner, record_type, record):
    owner.delete_record(record_type, record, updatedAt=get_timestamp(minutes=-10))
    owner.restore_record(record_type, record)

    owner.delete_record(record_type, record, updatedAt=get_timestamp(minutes=-9))

    assert owner.fetch_page()[record_type] == []


def test_late_duplicate_of_a_delete_does_not_undo_the_restore(owner, record_type, record):
    deleted_at = get_timestamp(minutes=-10)
    owner.delete_record(record_type, record, updatedAt=deleted_at)
    owner.restore_record(record_type, record, updatedAt=get_timestamp(minutes=-9))

    assert owner.delete_record(record_type, record, updatedAt=deleted_at).status_code == 409


def test_restore_older_than_the_delete_is_refused(owner, record_type, record):
    owner.delete_record(record_type, record)

    response = owner.restore_record(record_type, record, updatedAt=get_timestamp(minutes=-1))

    assert read_error(response) == (409, "record_deleted")


def test_restore_older_than_a_second_delete_is_refused(owner, member, record_type, record):
    owner.delete_record(record_type, record, updatedAt=get_timestamp(minutes=-10))
    member.delete_record(record_type, record)

    response = owner.restore_record(record_type, record, updatedAt=get_timestamp(minutes=-9))

    assert read_error(response) == (409, "record_deleted")


def test_restore_under_a_deleted_parent_is_refused(owner, record_type, record):
    delete_parent(owner, record_type, record)

    assert read_error(owner.restore_record(record_type, record)) == (409, "record_deleted")


def test_restore_after_the_retention_period_is_refused(server, owner, record_type, record):
    owner.delete_record(record_type, record)

    with advance_clock(days=91):
        response = server.sign_in(owner.email).restore_record(record_type, record)

    assert read_error(response) == (409, "record_deleted")


def test_another_family_cannot_restore(owner, other_owner, record_type, record):
    owner.delete_record(record_type, record)

    assert read_error(other_owner.restore_record(record_type, record)) == (404, "not_found")
