import pytest

from tests.api_client import (
    RECORD_PATHS,
    REQUIRED_FIELDS,
    create_id,
    get_timestamp,
    read_error,
    read_invalid_field,
    read_json,
)

pytestmark = pytest.mark.parametrize("record_type", RECORD_PATHS)


def get_text_field(record_type):
    return next(iter(REQUIRED_FIELDS[record_type]))


def build_rename(record_type, text="Renamed"):
    return {get_text_field(record_type): text}


def test_other_member_syncs_the_record_that_create_returned(owner, member, record_type):
    record = owner.create_record(record_type)

    assert member.fetch_page()[record_type] == [record]


def test_patch_changes_only_the_given_field(owner, member, record_type):
    record = owner.create_record(record_type)
    changes = build_rename(record_type) | {"updatedAt": get_timestamp()}

    updated = read_json(member.patch_record(record_type, record, **changes))

    server_fields = {"updatedBy": member.id, "serverUpdatedAt": updated["serverUpdatedAt"]}
    assert owner.fetch_page()[record_type] == [updated] == [record | changes | server_fields]


def test_deleted_record_is_listed_as_removed(owner, member, record_type):
    record = owner.create_record(record_type)
    cursor = member.fetch_cursor()

    owner.delete_record(record_type, record)

    page = member.fetch_page(since=cursor)
    assert page[record_type] == []
    assert page["removed"] == [{"recordType": record_type, "id": record["id"]}]


def test_replayed_create_changes_nothing(owner, record_type):
    body = owner.build_body(record_type)
    record = owner.create_record(record_type, **body)
    edited = read_json(owner.patch_record(record_type, record, **build_rename(record_type)))

    replayed = owner.create_record(record_type, **body)

    assert owner.fetch_page()[record_type] == [replayed] == [edited]


def test_replayed_create_adds_no_activity_entry(owner, record_type):
    body = owner.build_body(record_type)
    owner.create_record(record_type, **body)
    entries = owner.fetch_activity()

    owner.create_record(record_type, **body)

    assert owner.fetch_activity() == entries


def test_replayed_create_does_not_restore_a_deleted_record(owner, record_type):
    body = owner.build_body(record_type)
    owner.delete_record(record_type, owner.create_record(record_type, **body))

    owner.create_record(record_type, **body)

    assert owner.fetch_page()[record_type] == []


def test_repeated_delete_succeeds(owner, record_type):
    record = owner.create_record(record_type)
    owner.delete_record(record_type, record)

    assert owner.delete_record(record_type, record).status_code == 204


def test_patch_of_deleted_record_is_refused(owner, record_type):
    record = owner.create_record(record_type)
    owner.delete_record(record_type, record)

    response = owner.patch_record(record_type, record, **build_rename(record_type))

    assert read_error(response) == (409, "record_deleted")


def test_older_edit_gets_the_winning_record(owner, member, record_type):
    record = owner.create_record(record_type)
    winner = read_json(member.patch_record(record_type, record, **build_rename(record_type)))

    response = owner.patch_record(
        record_type,
        record,
        updatedAt=get_timestamp(minutes=-1),
        **build_rename(record_type, "Older"),
    )

    assert read_error(response) == (409, "edit_conflict")
    assert response.json()["record"] == winner == owner.fetch_record(record_type, record)


def test_record_does_not_exist_for_another_family(owner, other_owner, record_type):
    record = owner.create_record(record_type)

    responses = [
        other_owner.post_record(record_type, id=record["id"]),
        other_owner.patch_record(record_type, record, **build_rename(record_type)),
        other_owner.delete_record(record_type, record),
    ]

    assert [read_error(response) for response in responses] == [(404, "not_found")] * 3
    assert other_owner.fetch_page()[record_type] == []
    assert owner.fetch_page()[record_type] == [record]


def test_server_owned_fields_in_the_body_are_ignored(owner, member, record_type):
    names = [
        "familyId",
        "ownerId",
        "creatorId",
        "createdBy",
        "updatedBy",
        "completedBy",
        "boughtBy",
    ]
    fields = dict.fromkeys(names, member.id)
    record = owner.create_record(record_type, **fields)

    updated = read_json(owner.patch_record(record_type, record, **fields))

    assert member.id not in updated.values()


def test_text_is_trimmed_and_otherwise_unchanged(owner, record_type):
    text = "<b>'日本語' \"%s\" \\ ; 🎂</b>"

    owner.create_record(record_type, **build_rename(record_type, f"  {text} "))

    assert owner.fetch_page()[record_type][0][get_text_field(record_type)] == text


@pytest.mark.parametrize("text", ["   ", None, "a\x00b"])
def test_patch_refuses_unusable_text(owner, record_type, text):
    response = owner.patch_record(
        record_type, {"id": create_id()}, **build_rename(record_type, text)
    )

    assert read_invalid_field(response) == get_text_field(record_type)
