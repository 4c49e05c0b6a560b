import pytest

from tests.api_client import (
    get_timestamp,
    read_error,
    read_invalid_field,
    read_json,
    run_concurrently,
)


@pytest.fixture
def event(owner):
    return owner.create_record("events")


def edit_event(client, event, minutes_ago, **fields):
    return client.patch_record(
        "events", event, updatedAt=get_timestamp(minutes=-minutes_ago), **fields
    )


def test_later_edit_overwrites_earlier_edit(owner, member, event):
    edit_event(owner, event, 10, title="Earlier")

    updated = read_json(edit_event(member, event, 5, title="Later"))

    assert (updated["title"], updated["updatedBy"]) == ("Later", member.id)


def test_edits_of_different_fields_both_survive(owner, member, event):
    later = read_json(edit_event(owner, event, 5, title="Later"))

    merged = read_json(edit_event(member, event, 10, note="Earlier"))

    assert (merged["title"], merged["note"]) == ("Later", "Earlier")
    assert merged["updatedAt"] == later["updatedAt"]


def test_later_copy_of_an_occurrence_does_not_refuse_an_earlier_edit(owner, member):
    series = owner.create_record("events", repeat="weekly")
    occurrence = member.create_record("events", seriesId=series["id"], updatedAt=get_timestamp())

    updated = read_json(edit_event(owner, occurrence, 5, visibility="personal"))

    assert updated["visibility"] == "personal"


def test_one_conflicting_field_refuses_the_whole_write(owner, member, event):
    edit_event(owner, event, 5, title="Later")

    response = edit_event(member, event, 10, title="Earlier", note="Earlier")

    assert response.status_code == 409
    assert owner.fetch_record("events", event)["note"] == ""


def test_older_edit_with_the_same_value_is_no_conflict(owner, member, event):
    edit_event(owner, event, 5, title="Same")

    updated = read_json(edit_event(member, event, 10, title="Same"))

    assert updated["updatedBy"] == owner.id


def test_field_time_never_decreases(owner, member, event):
    edit_event(owner, event, 5, title="Same")
    edit_event(member, event, 20, title="Same")

    assert edit_event(member, event, 10, title="Between").status_code == 409


def test_conflict_names_the_author_of_the_winning_field(owner, member, event):
    edit_event(owner, event, 5, title="Later")
    edit_event(member, event, 20, note="Offline")

    response = edit_event(member, event, 10, title="Offline")

    assert response.json()["record"]["updatedBy"] == owner.id


def test_edit_older_than_the_create_is_a_conflict(member, event):
    assert read_error(edit_event(member, event, 120, title="Earlier")) == (409, "edit_conflict")


def test_future_edit_time_is_capped(owner, member, event):
    owner.patch_record("events", event, updatedAt=get_timestamp(hours=5), title="Fast clock")

    assert edit_event(member, event, 0, title="Later").status_code == 200


def test_future_create_time_is_capped(owner):
    event = owner.create_record("events", updatedAt=get_timestamp(hours=5))

    assert event["updatedAt"] <= get_timestamp()


def test_delete_older_than_an_edit_is_a_conflict(owner, member, event):
    edited = read_json(edit_event(owner, event, 5, note="Still needed"))

    response = member.delete_record("events", event, updatedAt=get_timestamp(minutes=-10))

    assert read_error(response) == (409, "edit_conflict")
    assert member.fetch_page()["events"] == [response.json()["record"]] == [edited]


def test_excluded_dates_are_merged_in_any_order(owner, member, event):
    edit_event(owner, event, 5, excludedDates=["2027-01-25"])

    merged = read_json(edit_event(member, event, 10, excludedDates=["2027-01-18"]))

    assert merged["excludedDates"] == ["2027-01-18", "2027-01-25"]


def test_merged_record_is_validated(owner, event):
    response = edit_event(owner, event, 0, start="2027-01-12T08:00:00Z")

    assert read_invalid_field(response) == "end"
    assert owner.fetch_page()["events"] == [event]


def test_ten_day_old_queue_with_duplicate_requests_is_applied_once(owner, member):
    cursor = member.fetch_cursor()
    body = owner.build_body("events", updatedAt=get_timestamp(days=-10))
    changes = {"updatedAt": get_timestamp(days=-10, minutes=1), "title": "Second edit"}

    for _ in range(2):
        owner.create_record("events", **body)
    for _ in range(2):
        read_json(owner.patch_record("events", body, **changes))

    assert [event["title"] for event in member.fetch_page()["events"]] == ["Second edit"]
    assert [entry["action"] for entry in member.fetch_activity(since=cursor)] == [
        "updated",
        "created",
    ]


def test_latest_of_concurrent_edits_wins(owner, event):
    run_concurrently(lambda age: edit_event(owner, event, age, title=f"Age {age}"), range(8))

    assert owner.fetch_record("events", event)["title"] == "Age 0"
