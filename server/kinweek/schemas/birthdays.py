import calendar
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from kinweek.schemas.base import Schema, add_optional_fields
from kinweek.schemas.fields import MAX_YEAR, MIN_YEAR, NO_NUL, SourceRef, Title, limit_text
from kinweek.schemas.records import Record, RecordCreate, RecordUpdate

LEAP_YEAR = 2000


class BirthdayFields(Schema):
    name: Title
    year: Annotated[int, Field(ge=MIN_YEAR, le=MAX_YEAR)] | None = None
    month: Annotated[int, Field(ge=1, le=12)]
    day: Annotated[int, Field(ge=1, le=31)]
    shared: bool = True
    remind_days_before: Annotated[int, Field(ge=0, le=30)] = 3
    source: Literal["manual", "contacts", "calendar"] = "manual"
    source_ref: SourceRef | None = None
    linked_user_id: UUID | None = None

    @field_validator("day")
    @classmethod
    def check_day(cls, day: int, info: ValidationInfo) -> int:
        if month := info.data.get("month"):
            _, day_count = calendar.monthrange(info.data.get("year") or LEAP_YEAR, month)
            if day > day_count:
                raise ValueError(f"day must be at most {day_count} in month {month}")
        return day


class BirthdayCreate(BirthdayFields, RecordCreate):
    pass


@add_optional_fields(BirthdayFields)
class BirthdayUpdate(RecordUpdate):
    pass


class Birthday(BirthdayFields, Record):
    owner_id: UUID


class GiftIdeaFields(Schema):
    text: Annotated[str, limit_text(200), NO_NUL]
    price_estimate: Annotated[float, Field(ge=0, le=1_000_000_000)] | None = None
    status: Literal["idea", "bought", "given"] = "idea"


class GiftIdeaCreate(GiftIdeaFields, RecordCreate):
    birthday_id: UUID


@add_optional_fields(GiftIdeaFields)
class GiftIdeaUpdate(RecordUpdate):
    pass


class GiftIdea(GiftIdeaFields, Record):
    birthday_id: UUID
