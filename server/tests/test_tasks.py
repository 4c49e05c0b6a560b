import pytest

from tests.api_client import (
    create_id,
    get_timestamp,
    read_error,
    read_invalid_field,
    read_json,
    run_concurrently,
)


def test_completion_records_the_member_and_the_edit_time(owner, member):
    task = owner.create_record("tasks", assigneeId=member.id)
    checked_at = get_timestamp(minutes=-20)

    member.patch_record("tasks", task, status="done", updatedAt=checked_at)

    task = owner.fetch_record("tasks", task)
    assert (task["status"], task["completedBy"], task["completedAt"]) == (
        "done",
        member.id,
        checked_at,
    )


def test_task_created_as_done_has_a_completion(owner):
    task = owner.create_record("tasks", status="done")

    assert (task["completedBy"], task["completedAt"]) == (owner.id, task["updatedAt"])


def test_reopening_clears_the_completion(owner):
    task = owner.create_record("tasks", status="done")

    task = read_json(owner.patch_record("tasks", task, status="open"))

    assert (task["completedBy"], task["completedAt"]) == (None, None)


def test_second_completion_keeps_the_first(owner, member):
    task = owner.create_record("tasks", status="done")

    assert read_json(member.patch_record("tasks", task, status="done"))["completedBy"] == owner.id


def test_null_clears_an_optional_field(owner):
    task = owner.create_record("tasks", dueAt=get_timestamp(), assigneeId=owner.id)

    task = read_json(owner.patch_record("tasks", task, dueAt=None, assigneeId=None))

    assert (task["dueAt"], task["assigneeId"]) == (None, None)


def test_creator_can_delete(member):
    assert member.delete_record("tasks", member.create_record("tasks")).status_code == 204


def test_family_owner_can_delete(owner, member):
    assert owner.delete_record("tasks", member.create_record("tasks")).status_code == 204


def test_assignee_cannot_delete(owner, member):
    task = owner.create_record("tasks", assigneeId=member.id)

    assert read_error(member.delete_record("tasks", task)) == (403, "forbidden")


def test_successor_inherits_the_creator(owner, member):
    task = owner.create_record("tasks", repeat="weekly")

    assert member.create_record("tasks", predecessorId=task["id"])["creatorId"] == owner.id


def test_predecessor_in_another_family_is_ignored(owner, other_owner):
    task = other_owner.create_record("tasks")

    assert owner.create_record("tasks", predecessorId=task["id"])["creatorId"] == owner.id


def test_two_members_create_one_successor(owner, member):
    fields = {"id": create_id(), "predecessorId": owner.create_record("tasks")["id"]}

    successors = run_concurrently(
        lambda client: client.create_record("tasks", **fields), [owner, member]
    )

    assert successors[0] == successors[1]
    assert len(owner.fetch_page()["tasks"]) == 2


@pytest.mark.parametrize(
    ("completion_minute", "create_minute", "expected_task_count"),
    [
        pytest.param(-1, -1, 2, id="completed after the delete"),
        pytest.param(-9, -1, 1, id="completed before the delete"),
        pytest.param(-1, -9, 1, id="replayed create"),
    ],
)
def test_only_a_later_completion_recreates_a_deleted_successor(
    owner, completion_minute, create_minute, expected_task_count
):
    task = owner.create_record("tasks", repeat="weekly")
    fields = {"id": create_id(), "predecessorId": task["id"]}
    successor = owner.create_record("tasks", **fields)
    owner.delete_record("tasks", successor, updatedAt=get_timestamp(minutes=-5))
    owner.patch_record(
        "tasks", task, status="done", updatedAt=get_timestamp(minutes=completion_minute)
    )

    owner.create_record("tasks", **fields, updatedAt=get_timestamp(minutes=create_minute))

    assert len(owner.fetch_page()["tasks"]) == expected_task_count


def test_successor_cannot_replace_a_deleted_task_of_another_family(owner, other_owner):
    deleted_task = other_owner.create_record("tasks")
    other_owner.delete_record("tasks", deleted_task, updatedAt=get_timestamp(minutes=-5))
    task = owner.create_record("tasks", status="done", updatedAt=get_timestamp())

    response = owner.post_record(
        "tasks", id=deleted_task["id"], predecessorId=task["id"], updatedAt=get_timestamp()
    )

    assert response.status_code == 404


def test_child_can_be_assignee_and_in_the_rotation(owner, child_id):
    task = owner.create_record("tasks", assigneeId=child_id, rotationIds=[child_id, owner.id])

    assert (task["assigneeId"], task["rotationIds"]) == (child_id, [child_id, owner.id])


def test_assignee_from_another_family_is_refused(owner, other_owner):
    assert read_invalid_field(owner.post_record("tasks", assigneeId=other_owner.id)) == "assigneeId"


def test_queued_create_drops_a_member_who_has_left(owner, member):
    owner.remove_member(member.id)

    task = owner.create_record("tasks", assigneeId=member.id, rotationIds=[member.id, owner.id])

    assert (task["assigneeId"], task["rotationIds"]) == (None, [owner.id])


def test_queued_edit_drops_a_member_who_has_left(owner, member):
    task = owner.create_record("tasks", assigneeId=owner.id)
    owner.remove_member(member.id)

    task = read_json(
        owner.patch_record("tasks", task, assigneeId=member.id, rotationIds=[member.id, owner.id])
    )

    assert (task["assigneeId"], task["rotationIds"]) == (None, [owner.id])


def test_reopened_task_of_a_former_member_is_unassigned(owner, member):
    task = owner.create_record("tasks", assigneeId=member.id, status="done")
    owner.remove_member(member.id)

    assert read_json(owner.patch_record("tasks", task, status="open"))["assigneeId"] is None
