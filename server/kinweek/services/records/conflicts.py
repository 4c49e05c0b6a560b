"""Last write wins, compared field by field."""

from datetime import datetime
from uuid import UUID

from kinweek.clock import format_instant
from kinweek.models import FieldEdit, SyncedRecord
from kinweek.services.records.record_type import AppliedEdit, Changes

# The server merges every edit of these fields into the stored value, so they cannot conflict.
MERGED_FIELDS = {"excluded_dates"}


def build_field_edit(edited_at: datetime, user_id: UUID) -> FieldEdit:
    return FieldEdit(updated_at=format_instant(edited_at), updated_by=str(user_id))


def find_later_editor(record: SyncedRecord, field_name: str, edited_at: datetime) -> UUID | None:
    """Return the user who wrote `field_name` after `edited_at`, if anyone did."""
    edit = record.field_edits.get(field_name) or build_field_edit(
        record.created_at, record.updated_by
    )
    is_later = datetime.fromisoformat(edit["updated_at"]) > edited_at
    return UUID(edit["updated_by"]) if is_later else None


def get_newest_editor(record: SyncedRecord) -> UUID:
    """Return the author of the newest edit. `updated_by` made the edit that arrived last."""
    edit = max(record.field_edits.values(), key=lambda edit: edit["updated_at"], default=None)
    return UUID(edit["updated_by"]) if edit else record.updated_by


def list_changed_fields(record: SyncedRecord, changes: Changes) -> set[str]:
    return {name for name, value in changes.items() if getattr(record, name) != value}


def find_conflicting_editor(
    record: SyncedRecord, changes: Changes, edited_at: datetime
) -> UUID | None:
    """Return a user whose later edit `changes` would overwrite, if there is one."""
    for field_name in sorted(list_changed_fields(record, changes) - MERGED_FIELDS):
        if editor_id := find_later_editor(record, field_name, edited_at):
            return editor_id
    return None


def apply_changes(
    record: SyncedRecord, changes: Changes, edited_at: datetime, user_id: UUID
) -> AppliedEdit:
    changed_fields = list_changed_fields(record, changes)
    for field_name in changed_fields:
        setattr(record, field_name, changes[field_name])
    record.field_edits = record.field_edits | {
        field_name: build_field_edit(edited_at, user_id)
        for field_name in changes
        if not find_later_editor(record, field_name, edited_at)
    }
    record.updated_at = max(record.updated_at, edited_at)
    if changed_fields:
        record.updated_by = user_id
    return AppliedEdit(edited_at, changed_fields)
