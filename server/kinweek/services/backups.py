"""Reconciles a restored backup with devices that synced after it was taken."""

from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import TSTZRANGE, Range
from sqlalchemy.ext.asyncio import AsyncSession

from kinweek.models import AuthSession, Family, SignInCode
from kinweek.schemas.base import Schema
from kinweek.services.family_write import FamilyWrite, lock_family
from kinweek.services.invites import assign_invite_code
from kinweek.services.members import remove_member
from kinweek.services.parameters import SINCE

LOST_RANGE = func.unnest(Family.lost_cursor_ranges, type_=TSTZRANGE).column_valued()
# If SINCE covers changes that a restore discarded, the cursor of that backup; otherwise null.
BACKUP_CURSOR = select(func.lower(LOST_RANGE)).where(LOST_RANGE.contains(SINCE)).scalar_subquery()


class LoggedRemoval(Schema):
    family_id: UUID
    user_id: UUID
    owner_id: UUID
    cursor: datetime


async def repeat_removal(session: AsyncSession, family: Family, removal: LoggedRemoval) -> None:
    """Skips a user who is the only adult in the backup, because a family needs an owner."""
    other_adult_ids = [
        user_id
        for user_id in family.member_ids
        if user_id != removal.user_id and user_id not in family.child_ids
    ]
    if removal.user_id not in family.member_ids or not other_adult_ids:
        return
    if removal.user_id == family.owner_id:
        is_in_backup = removal.owner_id in other_adult_ids
        family.owner_id = removal.owner_id if is_in_backup else other_adult_ids[0]
    await remove_member(FamilyWrite(session, family, family.owner_id), removal.user_id)


async def finish_restore(session: AsyncSession, removals: list[LoggedRemoval]) -> int:
    """Record the lost cursors, repeat the lost `removals`, and return the number of families.

    The backup can hold sessions and codes that were revoked later, so all of them are revoked.
    """
    await session.execute(delete(AuthSession))
    await session.execute(delete(SignInCode))
    removals_by_family = defaultdict(list)
    for removal in sorted(removals, key=lambda removal: removal.cursor):
        removals_by_family[removal.family_id].append(removal)

    families = (await session.scalars(select(Family))).all()
    for family in families:
        backup_cursor = family.server_updated_at
        await lock_family(session, Family.id == family.id)
        lost_range = Range(backup_cursor, family.server_updated_at, bounds="()")
        family.lost_cursor_ranges = [*family.lost_cursor_ranges, lost_range]
        await assign_invite_code(session, family)
        for removal in removals_by_family[family.id]:
            if removal.cursor > backup_cursor:
                await repeat_removal(session, family, removal)
    return len(families)
