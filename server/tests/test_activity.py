import pytest

from kinweek.schemas.activity import ActivityPage
from kinweek.services.activity_feed import MAX_ENTRY_COUNT
from tests.api_client import (
    PARENTS,
    RECORD_PATHS,
    advance_clock,
    read_error,
    read_json,
)


@pytest.fixture
def cursor(member):
    return member.fetch_cursor()


def send_reminder(client, user_ids, task):
    return client.post("/push", userIds=user_ids, payload={"taskId": task["id"]})


def test_shared_event_notifies_the_other_member(owner, member, cursor):
    event = owner.create_record("events", timeZone="Europe/Berlin")

    [entry] = member.fetch_activity(since=cursor)

    assert entry == {
        "id": entry["id"],
        "createdAt": event["serverUpdatedAt"],
        "actorId": owner.id,
        "action": "created",
        "recordType": "events",
        "recordId": event["id"],
        "parentId": None,
        "title": "Dentist",
        "startsAt": event["start"],
        "allDay": False,
        "timeZone": "Europe/Berlin",
        "count": 1,
        "shouldNotify": True,
    }


def test_page_matches_its_response_model(owner, member):
    for record_type in RECORD_PATHS:
        member.create_record(record_type)

    page = read_json(owner.get("/activity"))

    assert ActivityPage.model_validate(page).model_dump(mode="json") == page


def test_author_sees_the_entry_without_notification(owner):
    owner.create_record("events")

    assert [entry["shouldNotify"] for entry in owner.fetch_activity()] == [False]


@pytest.mark.parametrize("setting", ["pushEnabled", "changeAlertsEnabled"])
def test_disabled_setting_suppresses_change_notifications(owner, member, cursor, setting):
    member.patch("/me", **{setting: False})

    owner.create_record("events")

    assert [entry["shouldNotify"] for entry in member.fetch_activity(since=cursor)] == [False]


def test_new_member_is_not_notified_of_earlier_changes(server, owner):
    owner.create_record("events")

    entries = server.invite_member(owner).fetch_activity()

    assert [entry["shouldNotify"] for entry in entries] == [False, False]


@pytest.mark.parametrize(
    ("record_type", "fields", "changes", "expected_actions"),
    [
        ("events", {}, {"title": "Renamed"}, ["updated"]),
        ("events", {}, {"title": "Dentist"}, []),
        ("events", {"visibility": "personal"}, {"title": "Renamed"}, []),
        ("events", {"visibility": "personal"}, {"visibility": "shared"}, ["created"]),
        ("tasks", {}, {"status": "done"}, ["completed"]),
        ("tasks", {"status": "done"}, {"status": "open"}, ["reopened"]),
        ("listItems", {}, {"bought": True}, ["bought"]),
        ("listItems", {"bought": True}, {"bought": False}, ["reopened"]),
        ("listItems", {}, {"position": 5}, []),
        ("giftIdeas", {}, {"status": "bought"}, ["bought"]),
    ],
    ids=str,
)
def test_edit_is_logged_with_its_action(owner, record_type, fields, changes, expected_actions):
    record = owner.create_record(record_type, **fields)
    cursor = owner.fetch_cursor()

    read_json(owner.patch_record(record_type, record, **changes))

    assert [entry["action"] for entry in owner.fetch_activity(since=cursor)] == expected_actions


@pytest.mark.parametrize("record_type", RECORD_PATHS)
def test_entries_are_listed_newest_first(owner, record_type):
    record = owner.create_record(record_type)

    owner.delete_record(record_type, record)

    entries = [entry for entry in owner.fetch_activity() if entry["recordId"] == record["id"]]
    assert [entry["action"] for entry in entries] == ["deleted", "created"]


@pytest.mark.parametrize("record_type", PARENTS)
def test_entry_names_the_parent(owner, record_type):
    parent_field, _ = PARENTS[record_type]

    record = owner.create_record(record_type)

    assert owner.fetch_activity()[0]["parentId"] == record[parent_field]


@pytest.mark.parametrize(
    ("repeat", "expected_actions"),
    [("none", ["deleted", "updated", "created"]), ("weekly", ["created"])],
)
def test_start_is_omitted_only_for_a_change_to_a_series(owner, repeat, expected_actions):
    event = owner.create_record("events", repeat=repeat)
    read_json(owner.patch_record("events", event, title="Renamed"))
    owner.delete_record("events", event)

    entries = owner.fetch_activity()

    assert [entry["action"] for entry in entries if entry["startsAt"]] == expected_actions


def test_refused_write_is_not_logged(owner):
    event = owner.create_record("events")

    owner.patch_record("events", event, start="2030-01-01T00:00:00Z")

    assert [entry["action"] for entry in owner.fetch_activity()] == ["created"]


def test_returned_cursor_excludes_the_entries_already_read(owner):
    owner.create_record("events")
    cursor = read_json(owner.get("/activity"))["cursor"]

    task = owner.create_record("tasks")

    assert [entry["recordId"] for entry in owner.fetch_activity(since=cursor)] == [task["id"]]


def test_entries_disappear_when_the_event_becomes_personal(owner, member, cursor):
    event = owner.create_record("events")

    owner.patch_record("events", event, visibility="personal")

    assert member.fetch_activity(since=cursor) == []


def test_sharing_does_not_reveal_earlier_titles(owner, member, cursor):
    event = owner.create_record("events", title="Private", visibility="personal")

    owner.patch_record("events", event, title="Public", visibility="shared")

    assert [entry["title"] for entry in member.fetch_activity(since=cursor)] == ["Public"]


@pytest.mark.parametrize(("days", "expected_count"), [(29, 1), (31, 0)])
def test_activity_covers_thirty_days(owner, days, expected_count):
    owner.create_record("events")

    with advance_clock(days=days):
        assert len(owner.fetch_activity()) == expected_count


def test_activity_is_bounded_in_size(owner, connection):
    owner.create_record("events")
    connection.execute(
        """
        INSERT INTO activities
        SELECT copy.* FROM activities, generate_series(1, %s) AS index,
            json_populate_record(activities, json_build_object('id', md5(index::text))) AS copy
        WHERE activities.author_id = %s
        """,
        [MAX_ENTRY_COUNT, owner.id],
    )

    assert len(owner.fetch_activity()) == MAX_ENTRY_COUNT


def test_batches_of_one_import_make_one_entry(owner, member, cursor):
    owner.import_events(3)
    owner.import_events(2)

    [entry] = member.fetch_activity(since=cursor)

    assert (entry["action"], entry["count"], entry["shouldNotify"]) == ("imported", 5, True)


def test_later_batch_updates_the_count_without_a_second_notification(owner, member):
    owner.import_events(3)
    first_page = read_json(member.get("/activity"))

    owner.import_events(2)

    entries = member.fetch_activity(since=first_page["cursor"])
    assert entries == [first_page["entries"][0] | {"count": 5, "shouldNotify": False}]


def test_personal_import_is_not_logged(owner, member, cursor):
    owner.import_events(3, visibility="personal")
    owner.create_record("birthdays", source="contacts", shared=False)

    assert member.fetch_activity(since=cursor) == []


def test_imported_birthdays_make_one_entry(owner, member, cursor):
    for _ in range(3):
        owner.create_record("birthdays", source="contacts")

    [entry] = member.fetch_activity(since=cursor)

    assert (entry["action"], entry["recordType"], entry["count"]) == ("imported", "birthdays", 3)


def test_join_notifies_the_other_members(server, owner):
    member = server.invite_member(owner)

    [entry] = owner.fetch_activity()

    assert (entry["action"], entry["actorId"], entry["shouldNotify"]) == ("joined", member.id, True)


def test_removal_names_the_member_and_does_not_notify_its_author(owner, member):
    owner.remove_member(member.id)

    entry = owner.fetch_activity()[0]

    assert (entry["action"], entry["title"], entry["shouldNotify"]) == ("left", "Tom", False)


def test_reminder_reaches_only_its_recipients(server, owner, member):
    third_member = server.invite_member(owner)
    task = owner.create_record("tasks", assigneeId=member.id)
    cursor = owner.fetch_cursor()

    send_reminder(owner, [member.id], task)

    [entry] = member.fetch_activity(since=cursor)
    assert (entry["action"], entry["recordId"]) == ("reminded", task["id"])
    assert third_member.fetch_activity(since=cursor) == []


@pytest.mark.parametrize(
    ("setting", "expected"), [("changeAlertsEnabled", True), ("pushEnabled", False)]
)
def test_only_the_push_setting_suppresses_a_reminder(owner, member, setting, expected):
    member.patch("/me", **{setting: False})

    send_reminder(owner, [member.id], owner.create_record("tasks"))

    assert member.fetch_activity()[0]["shouldNotify"] is expected


def test_reminder_to_another_family_is_refused(owner, other_owner):
    response = send_reminder(owner, [other_owner.id], owner.create_record("tasks"))

    assert read_error(response) == (403, "forbidden")


def test_reminder_about_the_task_of_another_family_is_refused(owner, other_owner):
    response = send_reminder(owner, [owner.id], other_owner.create_record("tasks"))

    assert read_error(response) == (404, "not_found")
