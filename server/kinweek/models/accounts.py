from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from kinweek.models.base import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The normalised e-mail address; null for a child.
    auth_id: Mapped[str | None] = mapped_column(unique=True)
    is_child: Mapped[bool] = mapped_column(default=False)
    display_name: Mapped[str] = mapped_column(default="")
    colour: Mapped[str] = mapped_column(default="#4F9DF5")
    family_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("families.id", ondelete="SET NULL"), index=True
    )
    joined_at: Mapped[datetime | None]
    push_enabled: Mapped[bool] = mapped_column(default=True)
    change_alerts_enabled: Mapped[bool] = mapped_column(default=True)
    default_reminder_offset: Mapped[int | None]
    default_visibility: Mapped[str] = mapped_column(default="shared")
    photo_version: Mapped[int | None] = mapped_column(BigInteger)


class Photo(Base):
    __tablename__ = "photos"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    jpeg: Mapped[bytes]


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    last_used_at: Mapped[datetime]


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[bytes]
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    count: Mapped[int]
    expires_at: Mapped[datetime]
