"""Fields that every synced record type has."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from kinweek.schemas.base import Schema
from kinweek.schemas.fields import UNIQUE, Instant, TimeZoneName

RecordTypeName = Literal[
    "events", "tasks", "lists", "listItems", "birthdays", "giftIdeas", "calendarFeeds"
]
Weekday = Annotated[int, Field(ge=1, le=7, description="1 is Monday")]


class RecordCreate(Schema):
    id: UUID
    updated_at: Instant


class RecordUpdate(Schema):
    updated_at: Instant


class Record(Schema):
    id: UUID
    family_id: UUID
    updated_at: Instant
    updated_by: UUID
    server_updated_at: Instant


class RepeatFields(Schema):
    time_zone: TimeZoneName = "UTC"
    repeat: Literal["none", "daily", "weekly", "monthly", "yearly"] = "none"
    repeat_interval: Annotated[int, Field(ge=1, le=99)] = 1
    repeat_weekdays: Annotated[list[Weekday], Field(max_length=7), UNIQUE] = []
