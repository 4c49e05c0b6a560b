from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kinweek.models.synced_record import SyncedRecord, build_partial_index, build_sync_index


class RepeatColumns:
    time_zone: Mapped[str]
    repeat: Mapped[str]
    repeat_interval: Mapped[int]
    repeat_weekdays: Mapped[list[int]]


class Event(RepeatColumns, SyncedRecord):
    __tablename__ = "events"
    __table_args__ = (
        build_sync_index(),
        build_partial_index("private_owner_id"),
        build_partial_index("series_id"),
        build_partial_index("source_ref", "family_id"),
        CheckConstraint(
            "(visibility = 'shared') = (private_owner_id IS NULL)", name="personal_is_private"
        ),
    )

    owner_id: Mapped[UUID]
    title: Mapped[str]
    all_day: Mapped[bool]
    start: Mapped[datetime]
    end: Mapped[datetime]
    visibility: Mapped[str]
    participant_ids: Mapped[list[UUID]]
    repeat_until: Mapped[date | None]
    excluded_dates: Mapped[list[date]]
    reminder_offsets: Mapped[list[int]]
    location: Mapped[str]
    note: Mapped[str]
    series_id: Mapped[UUID | None]
    # True for an occurrence that was made personal by itself: sharing its series leaves it so.
    is_personal_override: Mapped[bool] = mapped_column(default=False)
    source_ref: Mapped[str | None]


class Task(RepeatColumns, SyncedRecord):
    __tablename__ = "tasks"
    __table_args__ = (build_sync_index(),)

    creator_id: Mapped[UUID]
    assignee_id: Mapped[UUID | None]
    title: Mapped[str]
    note: Mapped[str]
    due_at: Mapped[datetime | None]
    has_due_time: Mapped[bool]
    reminder_at: Mapped[datetime | None]
    status: Mapped[str]
    completed_at: Mapped[datetime | None]
    completed_by: Mapped[UUID | None]
    repeat_anchor_at: Mapped[datetime | None]
    rotation_ids: Mapped[list[UUID]]
    predecessor_id: Mapped[UUID | None]


class ShoppingList(SyncedRecord):
    __tablename__ = "shopping_lists"
    __table_args__ = (build_sync_index(),)

    created_by: Mapped[UUID]
    name: Mapped[str]
    icon: Mapped[str]
    reminder_at: Mapped[datetime | None]


class ListItem(SyncedRecord):
    __tablename__ = "list_items"
    __table_args__ = (build_sync_index(),)

    list_id: Mapped[UUID] = mapped_column(
        ForeignKey("shopping_lists.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    quantity: Mapped[float | None]
    unit: Mapped[str | None]
    category: Mapped[str | None]
    bought: Mapped[bool]
    bought_by: Mapped[UUID | None]
    position: Mapped[int] = mapped_column(BigInteger)


class Birthday(SyncedRecord):
    __tablename__ = "birthdays"
    __table_args__ = (
        build_sync_index(),
        build_partial_index("private_owner_id"),
        CheckConstraint("shared = (private_owner_id IS NULL)", name="unshared_is_private"),
    )

    owner_id: Mapped[UUID]
    name: Mapped[str]
    month: Mapped[int]
    day: Mapped[int]
    year: Mapped[int | None]
    shared: Mapped[bool]
    remind_days_before: Mapped[int]
    source: Mapped[str]
    source_ref: Mapped[str | None]
    linked_user_id: Mapped[UUID | None]


class GiftIdea(SyncedRecord):
    __tablename__ = "gift_ideas"
    __table_args__ = (build_sync_index(), build_partial_index("private_owner_id"))

    birthday_id: Mapped[UUID] = mapped_column(
        ForeignKey("birthdays.id", ondelete="CASCADE"), index=True
    )
    text: Mapped[str]
    price_estimate: Mapped[float | None]
    status: Mapped[str]


class CalendarFeed(SyncedRecord):
    __tablename__ = "calendar_feeds"
    __table_args__ = (build_sync_index(),)

    created_by: Mapped[UUID]
    url: Mapped[str]
    name: Mapped[str]
    colour: Mapped[str]


RECORD_MODELS: tuple[type[SyncedRecord], ...] = (
    Event,
    Task,
    ShoppingList,
    ListItem,
    Birthday,
    GiftIdea,
    CalendarFeed,
)
