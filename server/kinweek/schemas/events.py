from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from kinweek.schemas.base import Schema, add_optional_fields
from kinweek.schemas.fields import (
    NO_NUL,
    UNIQUE,
    CalendarDate,
    Instant,
    MemberIds,
    Note,
    ReminderOffset,
    SourceRef,
    Title,
    Visibility,
    limit_text,
)
from kinweek.schemas.records import Record, RecordCreate, RecordUpdate, RepeatFields


class EventFields(RepeatFields):
    title: Title
    all_day: bool = False
    start: Instant
    end: Instant
    visibility: Visibility = "shared"
    owner_id: UUID | None = None
    participant_ids: MemberIds = []
    repeat_until: CalendarDate | None = None
    excluded_dates: Annotated[list[CalendarDate], Field(max_length=5000), UNIQUE] = []
    reminder_offsets: Annotated[list[ReminderOffset], Field(max_length=5), UNIQUE] = []
    location: Annotated[str, limit_text(200, min_length=0), NO_NUL] = ""
    note: Note = ""

    @field_validator("end")
    @classmethod
    def check_end(cls, end: datetime, info: ValidationInfo) -> datetime:
        if "start" in info.data and end < info.data["start"]:
            raise ValueError("end must not be before start")
        return end


class EventCreate(EventFields, RecordCreate):
    series_id: UUID | None = None
    source_ref: SourceRef | None = None


@add_optional_fields(EventFields)
class EventUpdate(RecordUpdate):
    pass


class Event(EventFields, Record):
    owner_id: UUID
    series_id: UUID | None
    source_ref: str | None


class EventBatch(Schema):
    events: Annotated[list[EventCreate], Field(max_length=100)]


class EventBatchResult(Schema):
    events: list[Event]
    skipped_count: int = Field(description="Events whose sourceRef was already imported")
