"""Field types that several schemas share."""

import re
import zoneinfo
from datetime import UTC, date, datetime
from typing import Annotated, Literal, TypeVar
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

from kinweek.clock import format_cursor, format_instant, truncate_to_milliseconds

MIN_YEAR = 1900
MAX_YEAR = 2200
MIN_INSTANT = datetime(MIN_YEAR, 1, 1, tzinfo=UTC)
MAX_INSTANT = datetime(MAX_YEAR + 1, 1, 1, tzinfo=UTC)
YEAR_RANGE_MESSAGE = f"year must be between {MIN_YEAR} and {MAX_YEAR}"
ISO_DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d")
TIME_ZONE_NAMES = zoneinfo.available_timezones() - {"Factory", "localtime"}

ItemT = TypeVar("ItemT")


def reject_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("text must not contain the NUL character")
    return text


def require_iso_format(value: object) -> object:
    """Refuse numbers such as 20270111, which Pydantic would read as seconds since 1970."""
    if isinstance(value, date) or (isinstance(value, str) and ISO_DATE_PATTERN.match(value)):
        return value
    raise ValueError("value must be in ISO 8601 format, starting with YYYY-MM-DD")


def convert_to_utc(instant: datetime) -> datetime:
    if not MIN_INSTANT <= instant < MAX_INSTANT:
        raise ValueError(YEAR_RANGE_MESSAGE)
    return instant.astimezone(UTC)


def check_date_range(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(YEAR_RANGE_MESSAGE)
    return value


def check_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("value must be an IANA time zone name")
    return name


def remove_duplicates(items: list[ItemT]) -> list[ItemT]:
    return list(dict.fromkeys(items))


def limit_text(max_length: int, *, min_length: int = 1) -> StringConstraints:
    """Return constraints that trim a string and then count its code points."""
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


ISO_FORMAT = BeforeValidator(require_iso_format)
NO_NUL = AfterValidator(reject_nul)
UNIQUE = AfterValidator(remove_duplicates)

Instant = Annotated[
    AwareDatetime,
    ISO_FORMAT,
    AfterValidator(convert_to_utc),
    AfterValidator(truncate_to_milliseconds),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
Cursor = Annotated[
    AwareDatetime,
    ISO_FORMAT,
    AfterValidator(convert_to_utc),
    PlainSerializer(format_cursor, when_used="json"),
    WithJsonSchema({"type": "string"}),
]
CalendarDate = Annotated[date, ISO_FORMAT, AfterValidator(check_date_range)]
TimeZoneName = Annotated[str, AfterValidator(check_time_zone)]

Name = Annotated[str, limit_text(40), NO_NUL]
Title = Annotated[str, limit_text(80), NO_NUL]
Note = Annotated[str, StringConstraints(max_length=1000), NO_NUL]
SourceRef = Annotated[str, limit_text(500), NO_NUL]
Colour = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$", to_upper=True)]
MemberIds = Annotated[list[UUID], Field(max_length=100), UNIQUE]
ReminderOffset = Annotated[int, Field(ge=0, le=40_320)]
Visibility = Literal["personal", "shared"]
