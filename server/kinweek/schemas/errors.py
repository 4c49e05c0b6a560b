from typing import Literal

from pydantic import ConfigDict

from kinweek.schemas.base import Schema
from kinweek.schemas.birthdays import Birthday, GiftIdea
from kinweek.schemas.calendar_feeds import CalendarFeed
from kinweek.schemas.events import Event
from kinweek.schemas.families import LimitName
from kinweek.schemas.lists import ListItem, ShoppingList
from kinweek.schemas.tasks import Task

ErrorCode = Literal[
    "invalid_code",
    "invalid_receipt",
    "unauthorized",
    "not_family_member",
    "limit_reached",
    "forbidden",
    "not_found",
    "edit_conflict",
    "record_deleted",
    "payload_too_large",
    "validation_failed",
    "rate_limited",
    "internal_error",
    "service_unavailable",
]


class ErrorResponse(Schema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: ErrorCode
    message: str
    field: str | None = None
    limit: LimitName | None = None
    record: Event | Task | ShoppingList | ListItem | Birthday | GiftIdea | CalendarFeed | None = (
        None
    )
