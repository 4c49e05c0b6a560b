import pytest

from tests.api_client import (
    get_timestamp,
    list_ids,
    read_error,
    read_invalid_field,
    read_json,
)


@pytest.fixture
def series(owner):
    return owner.create_record("events", repeat="weekly")


def test_personal_event_is_sent_only_to_its_owner(owner, member):
    event = member.create_record("events", visibility="personal")

    assert member.fetch_page()["events"] == [event]
    assert event["id"] not in owner.get("/sync").text


def test_personal_event_does_not_exist_for_other_members(owner, member):
    event = member.create_record("events", visibility="personal")

    responses = [
        owner.post_record("events", id=event["id"]),
        owner.patch_record("events", event, title="Renamed"),
        owner.delete_record("events", event),
    ]

    assert [read_error(response) for response in responses] == [(404, "not_found")] * 3


def test_deleted_personal_event_is_removed_only_for_its_owner(owner, member):
    event = owner.create_record("events", visibility="personal")

    owner.delete_record("events", event)

    assert list_ids(owner.fetch_page()["removed"]) == [event["id"]]
    assert member.fetch_page()["removed"] == []


def test_event_made_personal_is_removed_for_other_members(owner, member):
    event = owner.create_record("events")
    cursor = member.fetch_cursor()

    owner.patch_record("events", event, visibility="personal")

    page = member.fetch_page(since=cursor)
    assert (page["events"], list_ids(page["removed"])) == ([], [event["id"]])


def test_later_member_learns_nothing_of_an_event_made_personal(server, owner):
    event = owner.create_record("events")
    owner.patch_record("events", event, visibility="personal")

    member = server.invite_member(owner)

    assert event["id"] not in member.get("/sync").text


def test_event_shared_again_returns_to_other_members(owner, member):
    event = owner.create_record("events")
    owner.patch_record("events", event, visibility="personal")
    cursor = member.fetch_cursor()

    owner.patch_record("events", event, visibility="shared")

    page = member.fetch_page(since=cursor)
    assert (list_ids(page["events"]), page["removed"]) == ([event["id"]], [])


@pytest.mark.parametrize("claims_ownership", [False, True])
def test_only_the_event_owner_changes_visibility(owner, member, claims_ownership):
    event = member.create_record("events")

    response = owner.patch_record(
        "events", event, visibility="personal", ownerId=owner.id if claims_ownership else None
    )

    assert read_error(response) == (403, "forbidden")


def test_personal_event_is_created_without_participants(owner, member):
    event = owner.create_record("events", visibility="personal", participantIds=[member.id])

    assert event["participantIds"] == []


def test_event_made_personal_loses_its_participants(owner, member):
    event = owner.create_record("events", participantIds=[member.id])

    updated = read_json(owner.patch_record("events", event, visibility="personal"))

    assert updated["participantIds"] == []


def test_participant_from_another_family_is_refused(owner, other_owner):
    response = owner.post_record("events", participantIds=[other_owner.id])

    assert read_invalid_field(response) == "participantIds"


def test_queued_create_drops_a_participant_who_has_left(owner, member):
    owner.remove_member(member.id)

    event = owner.create_record("events", participantIds=[member.id, owner.id])

    assert event["participantIds"] == [owner.id]


def test_queued_edit_drops_a_participant_who_has_left(owner, member, series):
    owner.remove_member(member.id)

    response = owner.patch_record("events", series, participantIds=[member.id, owner.id])

    assert read_json(response)["participantIds"] == [owner.id]


def test_child_can_own_a_shared_event(owner, child_id):
    assert owner.create_record("events", ownerId=child_id)["ownerId"] == child_id


def test_child_cannot_own_a_personal_event(owner, child_id):
    response = owner.post_record("events", ownerId=child_id, visibility="personal")

    assert read_error(response) == (403, "forbidden")


def test_event_for_a_removed_child_is_owned_by_the_caller(owner, child_id):
    owner.remove_member(child_id)

    assert owner.create_record("events", ownerId=child_id)["ownerId"] == owner.id


def test_owner_can_assign_an_event_to_a_child(owner, child_id, series):
    assert read_json(owner.patch_record("events", series, ownerId=child_id))["ownerId"] == child_id


def test_member_can_take_ownership_from_a_child(owner, member, child_id):
    event = owner.create_record("events", ownerId=child_id)

    assert (
        read_json(member.patch_record("events", event, ownerId=member.id))["ownerId"] == member.id
    )


def test_member_cannot_reassign_the_event_of_another_adult(owner, member, child_id, series):
    assert read_json(member.patch_record("events", series, ownerId=child_id))["ownerId"] == owner.id


@pytest.mark.parametrize("repeat", ["none", "weekly"])
def test_event_inherits_the_owner_of_its_series(owner, member, series, repeat):
    event = member.create_record("events", seriesId=series["id"], repeat=repeat)

    assert event["ownerId"] == owner.id


def test_personal_series_of_another_member_cannot_be_referenced(owner, member):
    series = owner.create_record("events", repeat="weekly", visibility="personal")

    assert read_error(member.post_record("events", seriesId=series["id"])) == (404, "not_found")


def test_occurrence_of_a_deleted_series_is_refused(owner, series):
    owner.delete_record("events", series)

    assert read_error(owner.post_record("events", seriesId=series["id"])) == (409, "record_deleted")


def test_edited_occurrence_is_deleted_with_its_series(owner, series):
    occurrence = owner.create_record("events", seriesId=series["id"])
    cursor = owner.fetch_cursor()

    owner.delete_record("events", series)

    removed = owner.fetch_page(since=cursor)["removed"]
    assert set(list_ids(removed)) == {series["id"], occurrence["id"]}


def test_continuation_is_not_deleted_with_its_series(owner, series):
    continuation = owner.create_record("events", seriesId=series["id"], repeat="weekly")

    owner.delete_record("events", series)

    assert owner.fetch_page()["events"] == [continuation]


def test_deleting_a_series_keeps_the_personal_occurrence_of_another_member(owner, member, series):
    occurrence = owner.create_record("events", seriesId=series["id"], visibility="personal")

    member.delete_record("events", series)

    assert owner.fetch_page()["events"] == [occurrence]


def test_edited_occurrence_is_made_personal_with_its_series(owner, member, child_id, series):
    occurrence = owner.create_record("events", seriesId=series["id"], ownerId=child_id)
    cursor = member.fetch_cursor()

    owner.patch_record("events", series, visibility="personal")

    assert occurrence["id"] in list_ids(member.fetch_page(since=cursor)["removed"])
    assert owner.fetch_record("events", occurrence)["visibility"] == "personal"


def test_edited_occurrence_is_shared_with_its_series(owner, member):
    series = owner.create_record("events", repeat="weekly", visibility="personal")
    occurrence = owner.create_record("events", seriesId=series["id"], visibility="personal")

    owner.patch_record("events", series, visibility="shared")

    assert member.fetch_record("events", occurrence)["visibility"] == "shared"


def test_occurrence_made_personal_by_itself_is_never_shared_with_its_series(owner, member, series):
    owner.create_record("events", seriesId=series["id"], visibility="personal")
    owner.patch_record("events", series, visibility="personal")

    owner.patch_record("events", series, visibility="shared")

    assert list_ids(member.fetch_page()["events"]) == [series["id"]]


@pytest.mark.parametrize(("age_in_minutes", "expected"), [(10, "personal"), (1, "shared")])
def test_queued_occurrence_is_personal_if_its_series_was_made_personal_later(
    owner, series, age_in_minutes, expected
):
    owner.patch_record("events", series, visibility="personal", updatedAt=get_timestamp(minutes=-5))

    occurrence = owner.create_record(
        "events",
        seriesId=series["id"],
        visibility="shared",
        updatedAt=get_timestamp(minutes=-age_in_minutes),
    )

    assert occurrence["visibility"] == expected
