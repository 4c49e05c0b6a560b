from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from kinweek.schemas.base import Schema
from kinweek.schemas.fields import Cursor, Instant, MemberIds
from kinweek.schemas.records import RecordTypeName

Action = Literal[
    "created",
    "updated",
    "deleted",
    "completed",
    "reopened",
    "bought",
    "imported",
    "reminded",
    "joined",
    "left",
]


class Activity(Schema):
    id: UUID
    created_at: Instant
    actor_id: UUID
    action: Action
    record_type: RecordTypeName | None
    record_id: UUID | None
    parent_id: UUID | None
    title: str
    starts_at: Instant | None
    all_day: bool
    time_zone: str | None
    count: int
    should_notify: bool


class ActivityHeader(Schema):
    cursor: Cursor


class ActivityPage(ActivityHeader):
    entries: list[Activity]


class PushPayload(Schema):
    task_id: UUID


class PushRequest(Schema):
    user_ids: Annotated[MemberIds, Field(min_length=1)]
    payload: PushPayload
