"""Reduces deleted rows to tombstones, which keep only what sync and access control need."""

from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kinweek.schemas.fields import MIN_INSTANT
from kinweek.services.records.record_type import RecordType

# The content of a deleted row is kept, and can be restored, for this long.
DELETED_CONTENT_RETENTION = timedelta(days=90)

RETAINED_FIELDS = {"id", "updated_at", "owner_id", "visibility", "shared", "list_id", "birthday_id"}
# A replayed POST returns the tombstone, so a required field needs a valid value.
PLACEHOLDERS = {
    "title": "Deleted",
    "name": "Deleted",
    "text": "Deleted",
    "start": MIN_INSTANT,
    "end": MIN_INSTANT,
    "month": 1,
    "day": 1,
    "url": "https://deleted.invalid",
    "colour": "#000000",
}


def build_erased_values(record_type: RecordType[Any]) -> dict[str, object]:
    """Return the default, or else a placeholder, for each field that holds a user's content."""
    return {
        field_name: PLACEHOLDERS[field_name] if field.is_required() else field.default
        for field_name, field in record_type.create_schema.model_fields.items()
        if field_name not in RETAINED_FIELDS
    }


async def erase_deleted_records(
    session: AsyncSession, record_type: RecordType[Any], *criteria: ColumnElement[bool]
) -> int:
    """Erase the deleted rows that match `criteria`, and return how many still had content.

    No device shows a deleted row, so this needs neither the family lock nor a new cursor.
    """
    model = record_type.model
    values = build_erased_values(record_type)
    has_content = or_(*(getattr(model, name).is_distinct_from(values[name]) for name in values))
    record_ids = (
        select(model.id)
        .where(model.deleted_at.is_not(None), has_content, *criteria)
        .with_for_update(skip_locked=True)
    )
    erased_ids = await session.scalars(
        update(model)
        .where(model.id.in_(record_ids))
        .values(field_edits={}, **values)
        .returning(model.id)
        .execution_options(synchronize_session=False)
    )
    return len(erased_ids.all())
