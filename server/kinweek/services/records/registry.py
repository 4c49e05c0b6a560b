from typing import Any

from kinweek.services.records.birthdays import BIRTHDAYS, GIFT_IDEAS
from kinweek.services.records.calendar_feeds import CALENDAR_FEEDS
from kinweek.services.records.events import EVENTS
from kinweek.services.records.lists import LIST_ITEMS, LISTS
from kinweek.services.records.record_type import RecordType
from kinweek.services.records.tasks import TASKS

RECORD_TYPES: tuple[RecordType[Any], ...] = (
    EVENTS,
    TASKS,
    LISTS,
    LIST_ITEMS,
    BIRTHDAYS,
    GIFT_IDEAS,
    CALENDAR_FEEDS,
)
