from tests.api_client import (
    create_id,
    list_ids,
    read_error,
    read_invalid_field,
    read_json,
)


def test_batch_creates_all_events(owner, member):
    result = read_json(owner.import_events(100))

    assert (len(result["events"]), result["skippedCount"]) == (100, 0)
    assert set(list_ids(member.fetch_page()["events"])) == set(list_ids(result["events"]))


def test_batch_of_more_than_one_hundred_is_refused(owner):
    assert read_invalid_field(owner.import_events(101)) == "events"


def test_one_refused_event_rolls_back_the_batch(owner):
    series = owner.build_body("events", repeat="weekly")
    invalid_event = owner.build_body("events", seriesId=series["id"], participantIds=[create_id()])

    response = owner.post("/events/batch", events=[series, invalid_event])

    assert response.status_code == 422
    assert owner.fetch_page()["events"] == []


def test_replayed_batch_returns_the_same_events(owner):
    events = [owner.build_body("events", sourceRef="uid-1"), owner.build_body("events")]
    first_result = read_json(owner.post("/events/batch", events=events))

    assert read_json(owner.post("/events/batch", events=events)) == first_result


def test_id_repeated_within_a_batch_creates_one_event(owner):
    read_json(owner.import_events(2, id=create_id()))

    assert len(owner.fetch_page()["events"]) == 1


def test_known_source_ref_is_skipped(owner, member):
    owner.import_events(1, sourceRef="uid-1")

    result = read_json(member.import_events(1, sourceRef="uid-1"))

    assert result == {"events": [], "skippedCount": 1}


def test_source_ref_repeated_within_a_batch_is_skipped(owner):
    assert read_json(owner.import_events(3, sourceRef="uid-1"))["skippedCount"] == 2


def test_source_ref_of_an_invisible_event_is_not_skipped(owner, member, other_owner):
    owner.import_events(1, sourceRef="uid-1", visibility="personal")
    other_owner.import_events(1, sourceRef="uid-1")

    assert read_json(member.import_events(1, sourceRef="uid-1"))["skippedCount"] == 0


def test_deleted_event_can_be_imported_again(owner):
    owner.delete_record("events", owner.create_record("events", sourceRef="uid-1"))

    assert read_json(owner.import_events(1, sourceRef="uid-1"))["skippedCount"] == 0


def test_batch_does_not_return_an_invisible_event_with_the_same_id(owner, member):
    event = owner.create_record("events", visibility="personal")

    assert read_error(member.import_events(1, id=event["id"])) == (404, "not_found")


def test_occurrence_may_precede_its_series(owner):
    series = owner.build_body("events", repeat="weekly")
    occurrence = owner.build_body("events", seriesId=series["id"])

    owner.post("/events/batch", events=[occurrence, series])

    assert owner.fetch_record("events", occurrence)["seriesId"] == series["id"]


def test_occurrence_of_a_skipped_series_is_linked_to_the_stored_series(owner):
    stored_series = owner.create_record("events", repeat="weekly", sourceRef="uid-1")
    series = owner.build_body("events", repeat="weekly", sourceRef="uid-1")
    occurrence = owner.build_body("events", seriesId=series["id"])

    owner.post("/events/batch", events=[series, occurrence])

    assert owner.fetch_record("events", occurrence)["seriesId"] == stored_series["id"]


def test_occurrence_of_an_unknown_series_becomes_a_single_event(owner):
    [event] = read_json(owner.import_events(1, seriesId=create_id()))["events"]

    assert event["seriesId"] is None


def test_personal_occurrence_of_a_series_that_another_member_imported_is_single(owner, member):
    owner.create_record("events", repeat="weekly", sourceRef="uid-1")
    series = member.build_body("events", repeat="weekly", sourceRef="uid-1", visibility="personal")
    occurrence = member.build_body("events", seriesId=series["id"], visibility="personal")

    [event] = read_json(member.post("/events/batch", events=[series, occurrence]))["events"]

    assert (event["seriesId"], event["ownerId"]) == (None, member.id)
