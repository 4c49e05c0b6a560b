from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, func
from sqlalchemy.dialects.postgresql import TSTZMULTIRANGE, Range
from sqlalchemy.orm import Mapped, mapped_column

from kinweek.models.base import Base


class Family(Base):
    __tablename__ = "families"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    owner_id: Mapped[UUID]
    invite_code: Mapped[str] = mapped_column(unique=True)
    invite_expires_at: Mapped[datetime]
    premium_until: Mapped[datetime | None]
    # The sync cursor: no row of this family has a later value.
    server_updated_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The cursors between a restored backup and its restore. Devices can still hold them.
    lost_cursor_ranges: Mapped[list[Range[datetime]]] = mapped_column(TSTZMULTIRANGE, default=list)
    # A statement that waited for this row's lock sees the latest version of this row only, so
    # membership is checked against these arrays and not against `users.family_id`.
    member_ids: Mapped[list[UUID]] = mapped_column(default=list)
    child_ids: Mapped[list[UUID]] = mapped_column(default=list)
    former_member_ids: Mapped[list[UUID]] = mapped_column(default=list)
    # Never less than the number of records, which is counted only when this passes the limit.
    record_count_bound: Mapped[int] = mapped_column(default=0)


class Subscription(Base):
    __tablename__ = "subscriptions"

    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    family_id: Mapped[UUID] = mapped_column(
        ForeignKey("families.id", ondelete="CASCADE"), index=True
    )
    product_id: Mapped[str]
    expires_at: Mapped[datetime]


class Activity(Base):
    __tablename__ = "activities"
    __table_args__ = (Index(None, "family_id", "server_updated_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    family_id: Mapped[UUID] = mapped_column(ForeignKey("families.id", ondelete="CASCADE"))
    # Both are cursor values. They differ after an import has added to `count`.
    created_at: Mapped[datetime]
    server_updated_at: Mapped[datetime]
    # The author made the request. The actor differs when the author adds or removes a member.
    author_id: Mapped[UUID]
    actor_id: Mapped[UUID]
    # Null addresses every member.
    recipient_ids: Mapped[list[UUID] | None]
    action: Mapped[str]
    record_type: Mapped[str | None]
    record_id: Mapped[UUID | None]
    parent_id: Mapped[UUID | None]
    title: Mapped[str]
    starts_at: Mapped[datetime | None]
    all_day: Mapped[bool]
    time_zone: Mapped[str | None]
    count: Mapped[int] = mapped_column(default=1)
