from typing import Literal
from uuid import UUID

from kinweek.schemas.base import add_optional_fields
from kinweek.schemas.fields import Instant, MemberIds, Note, Title
from kinweek.schemas.records import Record, RecordCreate, RecordUpdate, RepeatFields


class TaskFields(RepeatFields):
    title: Title
    note: Note = ""
    assignee_id: UUID | None = None
    due_at: Instant | None = None
    has_due_time: bool = True
    reminder_at: Instant | None = None
    status: Literal["open", "done"] = "open"
    repeat_anchor_at: Instant | None = None
    rotation_ids: MemberIds = []


class TaskCreate(TaskFields, RecordCreate):
    predecessor_id: UUID | None = None


@add_optional_fields(TaskFields)
class TaskUpdate(RecordUpdate):
    pass


class Task(TaskFields, Record):
    creator_id: UUID
    completed_at: Instant | None
    completed_by: UUID | None
