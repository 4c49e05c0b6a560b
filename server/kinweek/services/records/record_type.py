from abc import ABC, abstractmethod
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Generic

from kinweek.schemas.activity import Action
from kinweek.schemas.records import Record, RecordCreate, RecordTypeName, RecordUpdate
from kinweek.services.activity_log import ActivitySubject
from kinweek.services.family_write import FamilyWrite
from kinweek.services.records.lookup import ModelT

# The values of a PATCH, by field name.
Changes = dict[str, Any]


@dataclass(frozen=True)
class AppliedEdit:
    edited_at: datetime
    changed_fields: set[str]


class RecordType(ABC, Generic[ModelT]):
    """The schemas and rules that one record type adds to the generic write path."""

    name: RecordTypeName
    model: type[ModelT]
    schema: type[Record]
    create_schema: type[RecordCreate]
    update_schema: type[RecordUpdate]

    @abstractmethod
    async def prepare_create(self, write: FamilyWrite, record: ModelT) -> None:
        """Check a new `record` and set the fields that the server owns."""

    async def replaces_tombstone(self, write: FamilyWrite, record: ModelT) -> bool:
        """Return whether a new `record` overwrites a deleted row that has its id."""
        return False

    async def prepare_update(self, write: FamilyWrite, record: ModelT, changes: Changes) -> None:
        """Check `changes` and normalise them in place, before conflicts are looked for."""

    async def finish_update(self, write: FamilyWrite, record: ModelT, edit: AppliedEdit) -> None:
        """Update the fields and records that depend on the changed fields."""

    async def prepare_delete(self, write: FamilyWrite, record: ModelT) -> None:
        """Check that the caller may delete `record`, and delete the records that depend on it."""

    async def prepare_restore(self, write: FamilyWrite, record: ModelT) -> None:
        """Check that a deleted `record` can be restored."""

    @abstractmethod
    def describe_record(self, record: ModelT, action: Action) -> ActivitySubject:
        """Return what the activity entry for `action` says about `record`."""

    def get_create_action(self, record: ModelT) -> Action | None:
        """Return the action of the activity entry for a new `record`, or None for no entry."""
        return "created"

    def get_update_action(self, record: ModelT, changed_fields: set[str]) -> Action | None:
        """Return the action of the activity entry for an edit, or None for no entry."""
        return "updated"
