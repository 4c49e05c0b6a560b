from datetime import datetime
from uuid import UUID

from kinweek.errors import ForbiddenError
from kinweek.models import Task
from kinweek.schemas import tasks as schemas
from kinweek.schemas.activity import Action
from kinweek.services.activity_log import ActivitySubject, log_activity
from kinweek.services.family_write import FamilyWrite
from kinweek.services.records.access import resolve_member, resolve_members
from kinweek.services.records.lookup import find_record, get_undeleted_record, is_accessible
from kinweek.services.records.record_type import AppliedEdit, Changes, RecordType


async def find_accessible_task(write: FamilyWrite, task_id: UUID) -> Task | None:
    task = await find_record(write, Task, task_id)
    return task if task and is_accessible(write, task) else None


async def get_creator_id(write: FamilyWrite, predecessor_id: UUID | None) -> UUID:
    predecessor = await find_accessible_task(write, predecessor_id) if predecessor_id else None
    return predecessor.creator_id if predecessor else write.user_id


def apply_status(write: FamilyWrite, task: Task, edited_at: datetime) -> None:
    if task.status == "done":
        task.completed_at = edited_at
        task.completed_by = write.user_id
    else:
        task.completed_at = None
        task.completed_by = None
        # A done task keeps an assignee who has left; an open one does not.
        task.assignee_id = resolve_member(write.family, "assignee_id", task.assignee_id)


class TaskType(RecordType[Task]):
    name = "tasks"
    model = Task
    schema = schemas.Task
    create_schema = schemas.TaskCreate
    update_schema = schemas.TaskUpdate

    async def prepare_create(self, write: FamilyWrite, record: Task) -> None:
        record.creator_id = await get_creator_id(write, record.predecessor_id)
        record.assignee_id = resolve_member(write.family, "assignee_id", record.assignee_id)
        record.rotation_ids = resolve_members(write.family, "rotation_ids", record.rotation_ids)
        apply_status(write, record, record.updated_at)

    async def replaces_tombstone(self, write: FamilyWrite, record: Task) -> bool:
        """A deleted successor is created again if its predecessor is completed after the delete."""
        if not record.predecessor_id:
            return False
        predecessor = await find_accessible_task(write, record.predecessor_id)
        tombstone = await find_accessible_task(write, record.id)
        if not (predecessor and predecessor.completed_at and tombstone and tombstone.deleted_at):
            return False
        return min(predecessor.completed_at, record.updated_at) > tombstone.updated_at

    async def prepare_update(self, write: FamilyWrite, record: Task, changes: Changes) -> None:
        if "assignee_id" in changes:
            changes["assignee_id"] = resolve_member(
                write.family, "assignee_id", changes["assignee_id"]
            )
        if "rotation_ids" in changes:
            changes["rotation_ids"] = resolve_members(
                write.family, "rotation_ids", changes["rotation_ids"]
            )

    async def finish_update(self, write: FamilyWrite, record: Task, edit: AppliedEdit) -> None:
        if "status" in edit.changed_fields:
            apply_status(write, record, edit.edited_at)

    async def prepare_delete(self, write: FamilyWrite, record: Task) -> None:
        if write.user_id not in (record.creator_id, write.family.owner_id):
            raise ForbiddenError("Only its creator or the owner of the family may delete a task")

    def describe_record(self, record: Task, action: Action) -> ActivitySubject:
        return ActivitySubject(
            record.title,
            self.name,
            record.id,
            starts_at=record.due_at,
            all_day=not record.has_due_time,
            time_zone=record.time_zone,
        )

    def get_create_action(self, record: Task) -> Action | None:
        # The entry for the predecessor's completion stands for its successor too.
        return None if record.predecessor_id else "created"

    def get_update_action(self, record: Task, changed_fields: set[str]) -> Action:
        if "status" not in changed_fields:
            return "updated"
        return "completed" if record.status == "done" else "reopened"


TASKS = TaskType()


async def send_task_reminder(write: FamilyWrite, task_id: UUID, recipient_ids: list[UUID]) -> None:
    if not set(recipient_ids) <= set(write.family.member_ids):
        raise ForbiddenError("userIds must all be members of the caller's family")
    task = await get_undeleted_record(write, Task, task_id)
    entry = log_activity(write, "reminded", TASKS.describe_record(task, "reminded"))
    entry.recipient_ids = recipient_ids
