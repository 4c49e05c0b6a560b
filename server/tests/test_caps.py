import pytest

from kinweek.services import caps
from tests.api_client import (
    advance_clock,
    create_receipt,
    read_error,
    read_json,
    run_concurrently,
)


def count_successes(responses):
    assert {response.status_code for response in responses} <= {200, 403}
    return sum(response.status_code == 200 for response in responses)


def create_records(client, record_type, count, **fields):
    return [client.create_record(record_type, **fields) for _ in range(count)]


def read_limit(response):
    assert read_error(response) == (403, "limit_reached")
    return response.json()["limit"]


def test_family_reports_limits_and_usage_including_unshared_birthdays(owner, member):
    member.create_record("birthdays", shared=False)
    member.create_record("lists")

    family = owner.fetch_family()

    assert family["freeLimits"] == {"members": 3, "lists": 2, "birthdays": 30}
    assert family["usage"] == {"members": 2, "lists": 1, "birthdays": 1}


@pytest.mark.parametrize(("record_type", "limit"), [("lists", 2), ("birthdays", 30)])
def test_create_past_the_cap_names_the_limit(owner, record_type, limit):
    create_records(owner, record_type, limit)

    assert read_limit(owner.post_record(record_type)) == record_type


def test_child_counts_toward_the_member_cap(owner, member, child_id, user):
    assert read_limit(user.join_family(owner.fetch_family()["inviteCode"])) == "members"


def test_twenty_concurrent_list_creates_stop_at_the_cap(owner):
    assert count_successes(run_concurrently(lambda _: owner.post_record("lists"), range(20))) == 2


def test_twenty_concurrent_birthday_creates_stop_at_the_cap(owner, member):
    create_records(member, "birthdays", 25, shared=False)

    responses = run_concurrently(lambda _: owner.post_record("birthdays"), range(20))

    assert count_successes(responses) == 5


def test_twenty_concurrent_child_creates_stop_at_the_cap(owner):
    assert count_successes(run_concurrently(lambda _: owner.add_child(), range(20))) == 2


def test_twenty_concurrent_joins_stop_at_the_cap(server, owner):
    code = owner.fetch_family()["inviteCode"]
    users = [server.create_user() for _ in range(20)]

    responses = run_concurrently(lambda user: user.join_family(code), users)

    assert count_successes(responses) == 2
    assert len(owner.fetch_page()["members"]) == 3


def test_replayed_create_succeeds_at_the_cap(owner):
    lists = create_records(owner, "lists", 2)

    assert owner.create_record("lists", id=lists[1]["id"]) == lists[1]


def test_deleted_record_does_not_count(owner):
    lists = create_records(owner, "lists", 2)

    owner.delete_record("lists", lists[0])

    assert owner.post_record("lists").status_code == 200


def test_premium_removes_the_caps(owner, member, child_id):
    create_records(owner, "lists", 2)

    owner.submit_receipt(create_receipt(days=30))

    assert count_successes([member.post_record("lists"), member.add_child()]) == 2


@pytest.mark.parametrize(("days", "expected_status"), [(32, 200), (34, 403)])
def test_caps_return_after_the_grace_period(owner, days, expected_status):
    owner.submit_receipt(create_receipt(days=30))
    create_records(owner, "lists", 3)

    with advance_clock(days=days):
        assert owner.post_record("lists").status_code == expected_status


def test_lapsed_premium_keeps_records_readable_and_editable(owner):
    owner.submit_receipt(create_receipt(days=30))
    lists = create_records(owner, "lists", 3)

    with advance_clock(days=40):
        assert len(owner.fetch_page()["lists"]) == 3
        assert owner.patch_record("lists", lists[2], name="Renamed").status_code == 200
        assert owner.post_record("listItems", listId=lists[2]["id"]).status_code == 200


@pytest.fixture
def owner_near_record_limit(owner, monkeypatch):
    """The owner of a family that has capacity for one more record."""
    monkeypatch.setattr(caps, "MAX_RECORD_COUNT", 10)
    read_json(owner.import_events(9))
    return owner


def test_create_past_the_record_limit_is_refused(owner_near_record_limit):
    responses = [owner_near_record_limit.post_record("tasks") for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 413]


def test_batch_past_the_record_limit_is_refused(owner_near_record_limit):
    assert read_error(owner_near_record_limit.import_events(2)) == (413, "payload_too_large")


def test_deleted_record_does_not_count_toward_the_record_limit(owner_near_record_limit):
    owner = owner_near_record_limit
    owner.delete_record("tasks", owner.create_record("tasks"))

    assert owner.post_record("tasks").status_code == 200
