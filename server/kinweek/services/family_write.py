"""The lock that every change to a family's data takes first.

Writers of one family commit in the order of their cursor values, so a reader that follows the
cursor misses no row.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, any_, bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kinweek.errors import ForbiddenError, NotFamilyMemberError
from kinweek.models import AuthSession, Family, SyncedRecord, User
from kinweek.services.live import CHANGE_CHANNEL
from kinweek.services.sessions import (
    IS_ACTIVE_SESSION,
    TokenClaims,
    authenticate_caller,
    build_session_parameters,
)

SQL_CURSOR_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'


@dataclass(frozen=True)
class FamilyWrite:
    """A transaction in which `user_id` holds the lock of `family`."""

    session: AsyncSession
    family: Family
    user_id: UUID

    @property
    def cursor(self) -> datetime:
        return self.family.server_updated_at

    def require_owner(self) -> None:
        if self.user_id != self.family.owner_id:
            raise ForbiddenError("Caller is not the owner of the family")

    def mark_changed(self, record: SyncedRecord) -> None:
        record.server_updated_at = self.cursor

    def mark_deleted(self, record: SyncedRecord) -> None:
        record.deleted_at = self.cursor
        record.updated_by = self.user_id
        self.mark_changed(record)


def build_lock_statement(*criteria: ColumnElement[bool]) -> Executable:
    """Return a statement that locks a family, advances its cursor and notifies on commit."""
    next_cursor = func.greatest(
        func.clock_timestamp(), Family.server_updated_at + timedelta(microseconds=1)
    )
    payload = func.concat(Family.id, " ", func.to_char(Family.server_updated_at, SQL_CURSOR_FORMAT))
    statement = (
        update(Family)
        .where(*criteria)
        .values(server_updated_at=next_cursor, record_count_bound=Family.record_count_bound + 1)
        .returning(Family, func.pg_notify(CHANGE_CHANNEL, payload))
    )
    # The ORM would copy a bare UPDATE, and recompute its cache key, on each execution.
    return select(Family).from_statement(statement).execution_options(populate_existing=True)


LOCK_CALLER_FAMILY = build_lock_statement(
    Family.id
    == select(User.family_id).join(AuthSession).where(IS_ACTIVE_SESSION).scalar_subquery(),
    bindparam("user_id") == any_(Family.member_ids),
)


async def lock_family(session: AsyncSession, *criteria: ColumnElement[bool]) -> Family | None:
    family: Family | None = await session.scalar(build_lock_statement(*criteria))
    return family


async def begin_family_write(session: AsyncSession, claims: TokenClaims) -> FamilyWrite:
    """Authenticate the caller and lock their family, in one query."""
    parameters = {"user_id": claims.user_id, **build_session_parameters(claims)}
    family = await session.scalar(LOCK_CALLER_FAMILY, parameters)
    if family is None:
        # An ended session takes precedence, as UnauthorizedError.
        await authenticate_caller(await session.connection(), claims)
        raise NotFamilyMemberError
    return FamilyWrite(session, family, claims.user_id)
