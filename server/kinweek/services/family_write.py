"""The lock that every change to a family's data takes first.

Writers of one family commit in the order of their cursor values, so a reader that follows the
cursor misses no row.
"""

from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    Select,
    any_,
    bindparam,
    func,
    null,
    select,
    true,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kinweek.errors import ForbiddenError, NotFamilyMemberError
from kinweek.models import AuthSession, Family, SyncedRecord, User
from kinweek.services.live import CHANGE_CHANNEL
from kinweek.services.parameters import inline_constant
from kinweek.services.sessions import (
    IS_ACTIVE_SESSION,
    TokenClaims,
    authenticate_caller,
    build_session_parameters,
)

SQL_CURSOR_FORMAT = inline_constant('YYYY-MM-DD"T"HH24:MI:SS.US"Z"')


@dataclass(frozen=True)
class FamilyWrite:
    """A transaction in which `user_id` holds the lock of `family`."""

    session: AsyncSession
    family: Family
    user_id: UUID
    # None does not prove absence: a row created during the wait for the lock is not prefetched.
    prefetched_record: SyncedRecord | None = None

    @property
    def cursor(self) -> datetime:
        return self.family.server_updated_at

    def require_owner(self) -> None:
        if self.user_id != self.family.owner_id:
            raise ForbiddenError("Caller is not the owner of the family")

    def mark_changed(self, record: SyncedRecord) -> None:
        record.server_updated_at = self.cursor
        record.cached_json = None

    def mark_deleted(self, record: SyncedRecord) -> None:
        record.deleted_at = self.cursor
        record.updated_by = self.user_id
        self.mark_changed(record)


def build_locked_family(*criteria: ColumnElement[bool]) -> type[Family]:
    """Return an alias of Family. Selecting it locks the row and advances its cursor."""
    next_cursor = func.greatest(
        func.clock_timestamp(), Family.server_updated_at + inline_constant("1 microsecond")
    )
    statement = (
        update(Family)
        .where(*criteria)
        .values(
            server_updated_at=next_cursor,
            record_count_bound=Family.record_count_bound + inline_constant(1),
        )
    )
    return aliased(Family, statement.returning(Family).cte())


def build_lock_statement(family: type[Family]) -> Select[Family, Any]:
    """Return a statement that selects a locked `family` and notifies on commit."""
    cursor = func.to_char(family.server_updated_at, SQL_CURSOR_FORMAT)
    payload = func.concat(family.id, inline_constant(" "), cursor)
    statement = select(family, func.pg_notify(inline_constant(CHANGE_CHANNEL), payload))
    return statement.execution_options(populate_existing=True)


CALLER_FAMILY = build_locked_family(
    Family.id
    == select(User.family_id).join(AuthSession).where(IS_ACTIVE_SESSION).scalar_subquery(),
    bindparam("user_id") == any_(Family.member_ids),
)


@cache
def build_caller_statement(model: type[SyncedRecord] | None) -> Executable:
    """Return a statement that locks CALLER_FAMILY and then reads one of its `model` rows."""
    statement = build_lock_statement(CALLER_FAMILY)
    if model is None:
        return statement.add_columns(null())
    row = select(model).where(
        model.id == bindparam("record_id"), model.family_id == CALLER_FAMILY.id
    )
    # Without a row lock, this would read the version from before the wait for the family's lock.
    record = aliased(model, row.with_for_update(key_share=True).lateral())
    return statement.add_columns(record).outerjoin_from(CALLER_FAMILY, record, true())


async def lock_family(session: AsyncSession, *criteria: ColumnElement[bool]) -> Family | None:
    statement = build_lock_statement(build_locked_family(*criteria))
    family: Family | None = await session.scalar(statement)
    return family


async def begin_family_write(
    session: AsyncSession,
    claims: TokenClaims,
    model: type[SyncedRecord] | None = None,
    record_id: UUID | None = None,
) -> FamilyWrite:
    """Authenticate the caller, lock their family and prefetch `record_id`, in one query."""
    parameters = {"user_id": claims.user_id, "record_id": record_id}
    result = await session.execute(
        build_caller_statement(model), parameters | build_session_parameters(claims)
    )
    row = result.first()
    if row is None:
        # An ended session takes precedence, as UnauthorizedError.
        await authenticate_caller(await session.connection(), claims)
        raise NotFamilyMemberError
    family, _, record = row
    return FamilyWrite(session, family, claims.user_id, record)
