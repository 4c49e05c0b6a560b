"""Moves a user's personal events and unshared birthdays from one family to the next."""

from uuid import UUID, uuid4

from sqlalchemy import delete, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from kinweek.models import Birthday, Event, GiftIdea, SyncedRecord
from kinweek.services.family_write import FamilyWrite
from kinweek.services.records.lookup import list_records

# Parents come before their children.
PRIVATE_MODELS: tuple[type[SyncedRecord], ...] = (Event, Birthday, GiftIdea)


def copy_record(original: SyncedRecord, user_id: UUID, copy_ids: dict[UUID, UUID]) -> SyncedRecord:
    """Return a copy of `original` that refers to nothing in its family."""
    values = {column.key: getattr(original, column.key) for column in original.__table__.columns}
    copy = type(original)(**values)
    copy.id = copy_ids[original.id]
    copy.family_id = None
    copy.updated_by = user_id
    copy.field_edits = {}
    copy.hidden_from_id = None
    copy.former_viewer_ids = []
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
    """Delete the private rows of `user_id`, except tombstones that other devices need."""
    for model in PRIVATE_MODELS:
        await session.execute(
            delete(model).where(
                model.private_owner_id == user_id, func.cardinality(model.former_viewer_ids) == 0
            )
        )
