from kinweek.models.accounts import AuthSession, Photo, RateLimitCounter, SignInCode, User
from kinweek.models.base import Base, ColumnValues
from kinweek.models.families import Activity, Family, Subscription
from kinweek.models.records import (
    RECORD_MODELS,
    Birthday,
    CalendarFeed,
    Event,
    GiftIdea,
    ListItem,
    ShoppingList,
    Task,
)
from kinweek.models.synced_record import FieldEdit, SyncedRecord

__all__ = [
    "RECORD_MODELS",
    "Activity",
    "AuthSession",
    "Base",
    "Birthday",
    "CalendarFeed",
    "ColumnValues",
    "Event",
    "Family",
    "FieldEdit",
    "GiftIdea",
    "ListItem",
    "Photo",
    "RateLimitCounter",
    "ShoppingList",
    "SignInCode",
    "Subscription",
    "SyncedRecord",
    "Task",
    "User",
]
