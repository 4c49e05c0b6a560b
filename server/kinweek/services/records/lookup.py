"""Reads records on behalf of the caller of a FamilyWrite."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, bindparam, select

from kinweek.errors import NotFoundError, RecordDeletedError
from kinweek.models import RECORD_MODELS, SyncedRecord
from kinweek.services.family_write import FamilyWrite

ModelT = TypeVar("ModelT", bound=SyncedRecord)


SELECT_BY_ID: dict[type[SyncedRecord], Executable] = {
    model: select(model).where(model.id == bindparam("record_id")) for model in RECORD_MODELS
}


async def find_record(write: FamilyWrite, model: type[ModelT], record_id: UUID) -> ModelT | None:
    """Return the row with `record_id` without any access check."""
    if isinstance(write.prefetched_record, model) and write.prefetched_record.id == record_id:
        return write.prefetched_record
    record: ModelT | None = await write.session.scalar(
        SELECT_BY_ID[model], {"record_id": record_id}
    )
    return record


def is_accessible(write: FamilyWrite, record: SyncedRecord) -> bool:
    return record.family_id == write.family.id and record.is_visible_to(write.user_id)


async def get_record(write: FamilyWrite, model: type[ModelT], record_id: UUID) -> ModelT:
    """Return a record, deleted or not. One that the caller may not see is reported as missing."""
    record = await find_record(write, model, record_id)
    if record is None or not is_accessible(write, record):
        raise NotFoundError(f"{model.__name__} {record_id} does not exist")
    return record


async def get_undeleted_record(write: FamilyWrite, model: type[ModelT], record_id: UUID) -> ModelT:
    record = await get_record(write, model, record_id)
    if record.deleted_at:
        raise RecordDeletedError(f"{model.__name__} {record_id} is deleted")
    return record


async def list_records(
    write: FamilyWrite, model: type[ModelT], *criteria: ColumnElement[bool]
) -> Sequence[ModelT]:
    """Return the family's undeleted records that match `criteria`, whoever may see them."""
    records = await write.session.scalars(
        select(model).where(
            model.family_id == write.family.id, model.deleted_at.is_(None), *criteria
        )
    )
    return records.all()
