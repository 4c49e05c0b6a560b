"""Reconciles a restored backup with devices that synced after it was taken."""

from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import Range
from sqlalchemy.ext.asyncio import AsyncSession

from kinweek.models import AuthSession, Family, SignInCode
from kinweek.services.family_write import lock_family
from kinweek.services.invites import assign_invite_code


def find_backup_cursor(family: Family, since: datetime) -> datetime | None:
    """If `since` covers changes that a restore discarded, return the cursor of that backup."""
    return next((lost.lower for lost in family.lost_cursor_ranges if since in lost), None)


async def finish_restore(session: AsyncSession) -> int:
    """Record the cursors that were lost, and return the number of families.

    The backup can hold sessions and codes that were revoked later, so all of them are revoked.
    """
    await session.execute(delete(AuthSession))
    await session.execute(delete(SignInCode))
    families = (await session.scalars(select(Family))).all()
    for family in families:
        backup_cursor = family.server_updated_at
        await lock_family(session, Family.id == family.id)
        lost_range = Range(backup_cursor, family.server_updated_at, bounds="()")
        family.lost_cursor_ranges = [*family.lost_cursor_ranges, lost_range]
        await assign_invite_code(session, family)
    return len(families)
