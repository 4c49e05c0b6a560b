"""Moves a user's personal events and unshared birthdays from one family to the next."""

from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import delete, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from kinweek.models import Activity, Birthday, Event, GiftIdea, SyncedRecord
from kinweek.services.erasure import erase_deleted_records
from kinweek.services.family_write import FamilyWrite
from kinweek.services.records.birthdays import BIRTHDAYS, GIFT_IDEAS
from kinweek.services.records.events import EVENTS
from kinweek.services.records.lookup import list_records
from kinweek.services.records.record_type import RecordType

# Parents come before their children.
PRIVATE_TYPES: tuple[RecordType[Any], ...] = (EVENTS, BIRTHDAYS, GIFT_IDEAS)
PRIVATE_MODELS: list[type[SyncedRecord]] = [record_type.model for record_type in PRIVATE_TYPES]


def copy_record(original: SyncedRecord, user_id: UUID, copy_ids: dict[UUID, UUID]) -> SyncedRecord:
    """Return a copy of `original` that refers to nothing in its family."""
    copy = type(original)(**original.get_column_values())
    copy.id = copy_ids[original.id]
    copy.family_id = None
    copy.updated_by = user_id
    copy.field_edits = {}
    copy.hidden_from_id = None
    copy.former_viewer_ids = []
    copy.cached_json = None
    if isinstance(copy, Event) and copy.series_id:
        copy.series_id = copy_ids.get(copy.series_id)
    elif isinstance(copy, Birthday) and copy.linked_user_id != user_id:
        copy.linked_user_id = None
    elif isinstance(copy, GiftIdea):
        copy.birthday_id = copy_ids[copy.birthday_id]
    return copy


async def detach_private_records(write: FamilyWrite, user_id: UUID) -> None:
    """Replace the private records of `user_id` with copies that belong to no family.

    The originals stay as tombstones, for a device that still has them if the user joins again.
    """
    copy_ids: dict[UUID, UUID] = {}
    for model in PRIVATE_MODELS:
        originals = await list_records(write, model, model.private_owner_id == user_id)
        copy_ids.update((original.id, uuid4()) for original in originals)
        for original in originals:
            if original.is_visible_to(user_id):
                write.session.add(copy_record(original, user_id, copy_ids))
            write.mark_deleted(original)
        await write.session.flush()


async def attach_private_records(write: FamilyWrite, user_id: UUID) -> None:
    for model in PRIVATE_MODELS:
        attached_ids = await write.session.scalars(
            update(model)
            .where(model.private_owner_id == user_id, model.family_id.is_(None))
            .values(family_id=write.family.id, server_updated_at=write.cursor)
            .returning(model.id)
        )
        write.family.record_count_bound += len(attached_ids.all())


async def purge_private_records(session: AsyncSession, user_id: UUID) -> None:
    """Delete the private rows of `user_id`, and erase the tombstones that other devices need."""
    for record_type in PRIVATE_TYPES:
        model = record_type.model
        is_private = model.private_owner_id == user_id
        # Entries from the time when a record was shared hold its title.
        await session.execute(
            delete(Activity).where(
                Activity.family_id == model.family_id, Activity.record_id == model.id, is_private
            )
        )
        await session.execute(
            delete(model).where(is_private, func.cardinality(model.former_viewer_ids) == 0)
        )
        await erase_deleted_records(session, record_type, is_private)
