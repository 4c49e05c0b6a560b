from uuid import UUID

from kinweek.schemas.base import Schema
from kinweek.schemas.birthdays import Birthday, GiftIdea
from kinweek.schemas.calendar_feeds import CalendarFeed
from kinweek.schemas.events import Event
from kinweek.schemas.families import Family, SubscriptionStatus
from kinweek.schemas.fields import Cursor, Instant
from kinweek.schemas.lists import ListItem, ShoppingList
from kinweek.schemas.records import RecordTypeName
from kinweek.schemas.tasks import Task
from kinweek.schemas.users import Member, User


class RemovedRecord(Schema):
    record_type: RecordTypeName
    id: UUID


class RecordCollections(Schema):
    events: list[Event]
    tasks: list[Task]
    lists: list[ShoppingList]
    list_items: list[ListItem]
    birthdays: list[Birthday]
    gift_ideas: list[GiftIdea]
    calendar_feeds: list[CalendarFeed]


class SyncHeader(Schema):
    cursor: Cursor
    has_more: bool
    server_timestamp: Instant
    subscription_status: SubscriptionStatus
    user: User | None
    family: Family | None


class SyncPage(RecordCollections, SyncHeader):
    members: list[Member] | None
    removed: list[RemovedRecord]


class ExportHeader(Schema):
    exported_at: Instant
    user: User
    family: Family | None


class AccountExport(RecordCollections, ExportHeader):
    members: list[Member]
