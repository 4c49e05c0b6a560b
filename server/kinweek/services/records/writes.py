"""The create, update, delete and restore operations of every record type.

Create, update and restore return the JSON of the record.
"""

from datetime import datetime
from uuid import UUID

from pydantic import ValidationError

from kinweek.clock import get_current_time
from kinweek.errors import ApiError, EditConflictError, InvalidFieldError, RecordDeletedError
from kinweek.models import ColumnValues
from kinweek.schemas.activity import Action
from kinweek.schemas.records import Record, RecordCreate, RecordUpdate
from kinweek.services.activity_log import build_activity, log_import
from kinweek.services.caps import check_record_limit
from kinweek.services.erasure import DELETED_CONTENT_RETENTION
from kinweek.services.family_write import FamilyWrite
from kinweek.services.records.conflicts import (
    apply_changes,
    find_conflicting_editor,
    get_newest_editor,
)
from kinweek.services.records.lookup import ModelT, find_record, get_record, get_undeleted_record
from kinweek.services.records.record_type import RecordType
from kinweek.services.records.storage import insert_row, update_row


def cap_edit_time(updated_at: datetime) -> datetime:
    """Keep a device whose clock is ahead from winning every conflict."""
    return min(updated_at, get_current_time())


def serialize_record(record_type: RecordType[ModelT], record: ModelT) -> Record:
    """Return the response for `record`. Raises InvalidFieldError if its fields disagree."""
    try:
        return record_type.schema.model_validate(
            record.get_column_values(), by_alias=False, by_name=True
        )
    except ValidationError as error:
        detail = error.errors()[0]
        raise InvalidFieldError(str(detail["loc"][0]), detail["msg"]) from error


def encode_record(record_type: RecordType[ModelT], record: ModelT) -> str:
    return record.cached_json or serialize_record(record_type, record).model_dump_json()


def build_conflict_error(
    record_type: RecordType[ModelT], record: ModelT, winner_id: UUID
) -> EditConflictError:
    winning_record = serialize_record(record_type, record)
    winning_record.updated_by = winner_id
    return EditConflictError("updatedAt is older than a stored edit", record=winning_record)


def build_record_activity(
    write: FamilyWrite, record_type: RecordType[ModelT], record: ModelT, action: Action | None
) -> ColumnValues | None:
    if action is None or record.private_owner_id:
        return None
    return build_activity(write, action, record_type.describe_record(record, action))


async def build_record(
    write: FamilyWrite, record_type: RecordType[ModelT], body: RecordCreate
) -> ModelT:
    """Return a new record that has passed the checks of `record_type` and is not yet stored."""
    record = record_type.model(**dict(body), field_edits={}, former_viewer_ids=[])
    record.family_id = write.family.id
    record.created_at = record.updated_at = cap_edit_time(body.updated_at)
    record.updated_by = write.user_id
    write.mark_changed(record)
    await record_type.prepare_create(write, record)
    record.cached_json = encode_record(record_type, record)
    return record


async def insert_record(
    write: FamilyWrite, record_type: RecordType[ModelT], body: RecordCreate
) -> ModelT | None:
    """Return the new record, or None if `body.id` is in use."""
    try:
        record = await build_record(write, record_type, body)
    except ApiError:
        # A replay succeeds even if a new record would now be refused.
        if await find_record(write, record_type.model, body.id):
            return None
        raise

    action = record_type.get_create_action(record)
    entry = build_record_activity(write, record_type, record, action)
    # The records of an import share one entry.
    is_import = action == "imported"
    if not await insert_row(write, record, None if is_import else entry):
        if not await record_type.replaces_tombstone(write, record):
            return None
        await update_row(write, record, entry)
    await check_record_limit(write)
    if entry and is_import:
        await log_import(write, record_type.name, record_count=1)
    return record


async def create_record(
    write: FamilyWrite, record_type: RecordType[ModelT], body: RecordCreate
) -> str:
    """Create a record. If `body.id` is in use, return that record unchanged."""
    record = await insert_record(write, record_type, body)
    if record is None:
        record = await get_record(write, record_type.model, body.id)
    return encode_record(record_type, record)


async def update_record(
    write: FamilyWrite, record_type: RecordType[ModelT], record_id: UUID, body: RecordUpdate
) -> str:
    record = await get_undeleted_record(write, record_type.model, record_id)
    edited_at = cap_edit_time(body.updated_at)
    changes = {name: getattr(body, name) for name in body.model_fields_set - {"updated_at"}}
    await record_type.prepare_update(write, record, changes)
    if winner_id := find_conflicting_editor(record, changes, edited_at):
        raise build_conflict_error(record_type, record, winner_id)

    edit = apply_changes(record, changes, edited_at, write.user_id)
    write.mark_changed(record)
    entry = None
    if edit.changed_fields:
        await record_type.finish_update(write, record, edit)
        action = record_type.get_update_action(record, edit.changed_fields)
        entry = build_record_activity(write, record_type, record, action)
    record.cached_json = encode_record(record_type, record)
    await update_row(write, record, entry)
    return record.cached_json


async def delete_record(
    write: FamilyWrite, record_type: RecordType[ModelT], record_id: UUID, updated_at: datetime
) -> None:
    record = await get_record(write, record_type.model, record_id)
    edited_at = cap_edit_time(updated_at)
    if record.deleted_at:
        # An undo that was made before this delete must not restore the record.
        record.updated_at = max(record.updated_at, edited_at)
        return
    await record_type.prepare_delete(write, record)
    if edited_at < record.updated_at:
        raise build_conflict_error(record_type, record, get_newest_editor(record))

    record.updated_at = edited_at
    write.mark_deleted(record)
    await update_row(write, record, build_record_activity(write, record_type, record, "deleted"))


async def restore_record(
    write: FamilyWrite,
    record_type: RecordType[ModelT],
    record_id: UUID,
    updated_at: datetime | None,
) -> str:
    """Undo a delete. Without `updated_at`, the undo counts as made at the time of the delete."""
    record = await get_record(write, record_type.model, record_id)
    if not record.deleted_at:
        return encode_record(record_type, record)
    edited_at = cap_edit_time(updated_at) if updated_at else record.updated_at
    if edited_at < record.updated_at:
        raise RecordDeletedError(f"Record {record_id} was deleted after updatedAt")
    if get_current_time() - record.deleted_at >= DELETED_CONTENT_RETENTION:
        raise RecordDeletedError(f"The retention period of deleted record {record_id} is over")
    await record_type.prepare_restore(write, record)

    record.deleted_at = None
    record.updated_at = edited_at
    record.updated_by = write.user_id
    write.mark_changed(record)
    record.cached_json = encode_record(record_type, record)
    await update_row(write, record, build_record_activity(write, record_type, record, "created"))
    await check_record_limit(write)
    return record.cached_json
