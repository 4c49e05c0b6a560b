from datetime import datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ColumnElement, ForeignKey, Index, and_, or_, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kinweek.models.base import Base


class FieldEdit(TypedDict):
    updated_at: str
    updated_by: str


class SyncedRecord(Base):
    """The columns that sync, conflict resolution and access control use on every record type.

    User ids are not foreign keys, because shared records outlive their authors' accounts.
    """

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    # Null while the owner of a private record is between families.
    family_id: Mapped[UUID | None] = mapped_column(ForeignKey("families.id", ondelete="CASCADE"))
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    updated_by: Mapped[UUID]
    server_updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    # The latest edit of each field that was written after `created_at`.
    field_edits: Mapped[dict[str, FieldEdit]] = mapped_column(JSONB, default=dict)
    # If set, the only user who may see the record.
    private_owner_id: Mapped[UUID | None]
    # If set, a user who may never see the record.
    hidden_from_id: Mapped[UUID | None]
    # Users who lost access, and whose devices must therefore be told to remove the record.
    former_viewer_ids: Mapped[list[UUID]] = mapped_column(default=list)
    # The response to the record's last write, which sync sends as it is. Null if the record is
    # deleted or has changed in another way since; sync then builds the JSON from the columns.
    cached_json: Mapped[str | None]

    def is_visible_to(self, user_id: UUID) -> bool:
        return self.private_owner_id in (None, user_id) and self.hidden_from_id != user_id

    @classmethod
    def build_visibility_filter(cls, user_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
        """Return `is_visible_to` as an SQL condition."""
        return and_(
            or_(cls.private_owner_id.is_(None), cls.private_owner_id == user_id),
            cls.hidden_from_id.is_distinct_from(user_id),
        )


def build_sync_index() -> Index:
    return Index(None, "family_id", "server_updated_at")


def build_partial_index(column_name: str, *other_column_names: str) -> Index:
    """Return an index of the rows in which `column_name` is not null."""
    return Index(
        None, column_name, *other_column_names, postgresql_where=text(f"{column_name} IS NOT NULL")
    )
