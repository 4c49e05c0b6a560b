import pytest

from kinweek.schemas.sync import AccountExport
from kinweek.services.json_queries import NO_FAMILY_ID
from tests.api_client import (
    RECORD_PATHS,
    list_ids,
    read_error,
    read_invalid_field,
    read_json,
)


@pytest.mark.parametrize(
    "changes",
    [
        {"displayName": "Noor"},
        {"colour": "#A78BFA"},
        {"pushEnabled": False},
        {"changeAlertsEnabled": False},
        {"defaultReminderOffset": 0},
        {"defaultVisibility": "personal"},
    ],
    ids=str,
)
def test_setting_reaches_the_other_devices(owner, changes):
    page = owner.fetch_page()

    owner.patch("/me", **changes)

    assert owner.fetch_page(since=page["cursor"])["user"] == page["user"] | changes


def test_user_without_family_can_change_settings(user):
    user.patch("/me", defaultReminderOffset=30)

    assert read_json(user.get("/me"))["defaultReminderOffset"] == 30


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", " "),
        ("colour", "blue"),
        ("pushEnabled", None),
        ("defaultReminderOffset", -1),
    ],
)
def test_invalid_setting_is_refused(user, field, value):
    assert read_invalid_field(user.patch("/me", **{field: value})) == field


def test_identity_fields_cannot_be_patched(user, owner):
    expected = read_json(user.get("/me"))

    response = user.patch(
        "/me", id=owner.id, authId=owner.email, familyId=owner.fetch_family()["id"]
    )

    assert read_json(response) == expected


def test_email_is_not_sent_to_other_members(owner, member):
    assert owner.email not in member.get("/sync").text + member.get("/me/export").text


def test_export_holds_what_sync_holds(owner, member):
    for record_type in RECORD_PATHS:
        member.create_record(record_type)
    for client in (owner, member):
        client.create_record("events", visibility="personal")
    owner.delete_record("tasks", owner.create_record("tasks"))

    export = read_json(owner.get("/me/export"))

    page = owner.fetch_page()
    assert (export["user"], export["family"]) == (page["user"], page["family"])
    for key in (*RECORD_PATHS, "members"):
        assert sorted(list_ids(export[key])) == sorted(list_ids(page[key])), key


def test_export_matches_its_response_model(owner):
    for record_type in RECORD_PATHS:
        owner.create_record(record_type)

    export = read_json(owner.get("/me/export"))

    assert AccountExport.model_validate(export).model_dump(mode="json") == export


def test_export_between_families_holds_only_own_private_records(owner, member):
    member.create_record("events", title="Shared")
    member.create_record("events", title="Personal", visibility="personal")
    owner.remove_member(member.id)

    export = read_json(member.get("/me/export"))

    assert [(event["title"], event["familyId"]) for event in export["events"]] == [
        ("Personal", str(NO_FAMILY_ID))
    ]
    assert (export["family"], export["members"]) == (None, [])


def test_family_owner_cannot_delete_the_account(owner):
    assert read_error(owner.delete("/me")) == (403, "forbidden")
    assert owner.get("/sync").status_code == 200


def test_account_deletion_ends_every_session(server, user):
    second_device = server.sign_in(user.email)

    assert user.delete("/me").status_code == 204

    assert read_error(second_device.get("/me")) == (401, "unauthorized")


def test_sign_in_after_account_deletion_creates_a_new_user(server, user):
    user.delete("/me")

    assert server.sign_in(user.email).id != user.id


def test_account_deletion_leaves_the_family_and_keeps_shared_records(owner, member):
    event = member.create_record("events")
    member.delete("/me")

    page = owner.fetch_page()

    assert (list_ids(page["members"]), page["events"]) == ([owner.id], [event])


def test_account_deletion_erases_private_records(member, connection):
    member.create_record("events", visibility="personal")

    member.delete("/me")

    assert connection.execute("SELECT 1 FROM events WHERE owner_id = %s", [member.id]).rowcount == 0


def test_account_deletion_keeps_the_tombstone_of_an_event_made_personal(owner, member):
    event = member.create_record("events")
    cursor = owner.fetch_cursor()
    member.patch_record("events", event, visibility="personal")

    member.delete("/me")

    assert list_ids(owner.fetch_page(since=cursor)["removed"]) == [event["id"]]


@pytest.mark.parametrize("table", ["events", "activities"])
def test_account_deletion_erases_the_title_of_an_event_made_personal(member, connection, table):
    event = member.create_record("events", title=member.id)
    member.patch_record("events", event, visibility="personal")

    member.delete("/me")

    assert connection.execute(f"SELECT 1 FROM {table} WHERE title = %s", [member.id]).rowcount == 0
