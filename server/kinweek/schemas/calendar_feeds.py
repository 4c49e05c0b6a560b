from typing import Annotated
from urllib.parse import urlsplit
from uuid import UUID

from pydantic import AfterValidator

from kinweek.schemas.base import Schema, add_optional_fields
from kinweek.schemas.fields import NO_NUL, Colour, Name, limit_text
from kinweek.schemas.records import Record, RecordCreate, RecordUpdate


def check_feed_url(url: str) -> str:
    parts = urlsplit(url)
    if parts.scheme not in ("https", "webcal") or not parts.hostname:
        raise ValueError("url must be an https or webcal address")
    return url


class CalendarFeedFields(Schema):
    url: Annotated[str, limit_text(2000), NO_NUL, AfterValidator(check_feed_url)]
    name: Name
    colour: Colour


class CalendarFeedCreate(CalendarFeedFields, RecordCreate):
    pass


@add_optional_fields(CalendarFeedFields)
class CalendarFeedUpdate(RecordUpdate):
    pass


class CalendarFeed(CalendarFeedFields, Record):
    created_by: UUID
