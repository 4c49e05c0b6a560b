import json
from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest

from tests.api_client import (
    RECORD_PATHS,
    get_timestamp,
    list_ids,
    read_error,
    read_json,
    wait_until,
)
from tests.databases import count_blocked_queries


def test_removed_member_loses_access(owner, member):
    owner.remove_member(member.id)

    responses = [member.get("/sync"), member.get("/activity"), member.post_record("events")]

    assert {read_error(response) for response in responses} == {(403, "not_family_member")}


def test_write_that_waits_for_the_lock_behind_the_removal_is_refused(
    owner, member, database_url, connection
):
    with ThreadPoolExecutor() as executor, psycopg.connect(database_url) as lock_holder:
        lock_holder.execute("SELECT 1 FROM families WHERE owner_id = %s FOR UPDATE", [owner.id])
        executor.submit(owner.remove_member, member.id)
        wait_until(lambda: count_blocked_queries(connection) == 1)
        write = executor.submit(member.post_record, "events")
        wait_until(lambda: count_blocked_queries(connection) == 2)

    assert read_error(write.result()) == (403, "not_family_member")


def test_member_can_leave(owner, member):
    cursor = owner.fetch_cursor()

    member.remove_member(member.id)

    assert list_ids(owner.fetch_page(since=cursor)["members"]) == [owner.id]


def test_owner_cannot_leave(owner):
    assert read_error(owner.remove_member(owner.id)) == (403, "forbidden")


def test_member_of_another_family_cannot_be_removed(other_owner, member):
    assert read_error(other_owner.remove_member(member.id)) == (404, "not_found")


def test_removal_replaces_the_invite_code(owner, member):
    old_code = member.fetch_family()["inviteCode"]

    owner.remove_member(member.id)

    assert read_error(member.join_family(old_code)) == (400, "invalid_code")


@pytest.mark.parametrize(
    ("record_type", "field"), [("events", "participantIds"), ("tasks", "rotationIds")]
)
def test_removal_drops_the_member_from_id_lists(owner, member, record_type, field):
    owner.create_record(record_type, **{field: [member.id, owner.id]})
    cursor = owner.fetch_cursor()

    owner.remove_member(member.id)

    assert owner.fetch_page(since=cursor)[record_type][0][field] == [owner.id]


def test_removal_unassigns_only_open_tasks(owner, child_id):
    for status in ("open", "done"):
        owner.create_record("tasks", assigneeId=child_id, status=status)
    cursor = owner.fetch_cursor()

    owner.remove_member(child_id)

    changed_tasks = owner.fetch_page(since=cursor)["tasks"]
    assert [(task["status"], task["assigneeId"]) for task in changed_tasks] == [("open", None)]


def test_reassignment_queued_before_the_removal_applies(owner, member):
    task = owner.create_record("tasks", assigneeId=member.id)
    owner.remove_member(member.id)

    response = owner.patch_record(
        "tasks", task, assigneeId=owner.id, updatedAt=get_timestamp(minutes=-5)
    )

    assert read_json(response)["assigneeId"] == owner.id


@pytest.mark.parametrize("record_type", RECORD_PATHS)
def test_shared_records_stay_with_the_family(owner, member, record_type):
    record = member.create_record(record_type)
    owner.remove_member(member.id)

    member.create_family()

    assert owner.fetch_page()[record_type] == [record]
    assert member.fetch_page()[record_type] == []


def test_personal_series_moves_to_the_next_family_with_new_ids(owner, member, other_owner):
    series = member.create_record("events", visibility="personal", repeat="weekly")
    occurrence = member.create_record("events", visibility="personal", seriesId=series["id"])
    owner.remove_member(member.id)

    member.join_family(other_owner.fetch_family()["inviteCode"])

    copies = {event["repeat"]: event for event in member.fetch_page()["events"]}
    assert copies["none"]["seriesId"] == copies["weekly"]["id"]
    assert {series["id"], occurrence["id"]}.isdisjoint(list_ids(copies.values()))
    assert other_owner.fetch_page()["events"] == []


def test_unshared_birthday_moves_to_the_next_family_with_its_gift_ideas(owner, member):
    birthday = member.create_record("birthdays", shared=False, linkedUserId=owner.id)
    member.create_record("giftIdeas", birthdayId=birthday["id"])
    owner.remove_member(member.id)

    member.create_family()

    page = member.fetch_page()
    assert [idea["birthdayId"] for idea in page["giftIdeas"]] == [page["birthdays"][0]["id"]]
    assert owner.id not in json.dumps(page)


def test_rejoining_replaces_the_private_originals(owner, member):
    event = member.create_record("events", visibility="personal")
    cursor = member.fetch_cursor()
    owner.remove_member(member.id)

    member.join_family(owner.fetch_family()["inviteCode"])

    page = member.fetch_page(since=cursor)
    assert (len(page["events"]), list_ids(page["removed"])) == (1, [event["id"]])


def test_removal_does_not_reveal_private_records(owner, member):
    member.create_record("events", visibility="personal")

    owner.remove_member(member.id)

    page = owner.fetch_page()
    assert (page["events"], page["removed"]) == ([], [])
