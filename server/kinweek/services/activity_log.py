"""Writes activity entries in the transaction of the change that they describe."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from kinweek.models import Activity, ColumnValues
from kinweek.schemas.activity import Action
from kinweek.schemas.records import RecordTypeName
from kinweek.services.family_write import FamilyWrite

# Requests that follow each other within this time belong to one import.
MAX_IMPORT_GAP = timedelta(minutes=10)


@dataclass(frozen=True)
class ActivitySubject:
    title: str
    record_type: RecordTypeName | None = None
    record_id: UUID | None = None
    parent_id: UUID | None = None
    starts_at: datetime | None = None
    all_day: bool = False
    time_zone: str | None = None


def build_activity(write: FamilyWrite, action: Action, subject: ActivitySubject) -> ColumnValues:
    return {
        "id": uuid4(),
        "family_id": write.family.id,
        "created_at": write.cursor,
        "server_updated_at": write.cursor,
        "author_id": write.user_id,
        "actor_id": write.user_id,
        "action": action,
        "count": 1,
        **vars(subject),
    }


def log_activity(write: FamilyWrite, action: Action, subject: ActivitySubject) -> Activity:
    entry = Activity(**build_activity(write, action, subject))
    write.session.add(entry)
    return entry


async def log_import(write: FamilyWrite, record_type: RecordTypeName, record_count: int) -> None:
    """Add `record_count` to the entry of the caller's running import, or start a new entry."""
    entry = await write.session.scalar(
        select(Activity).where(
            Activity.family_id == write.family.id,
            Activity.server_updated_at > write.cursor - MAX_IMPORT_GAP,
            Activity.author_id == write.user_id,
            Activity.action == "imported",
            Activity.record_type == record_type,
        )
    )
    if entry is None:
        entry = log_activity(write, "imported", ActivitySubject("", record_type))
        entry.count = record_count
    else:
        entry.count += record_count
        entry.server_updated_at = write.cursor
