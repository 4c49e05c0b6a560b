import secrets
from datetime import timedelta

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from kinweek.clock import get_current_time
from kinweek.models import Family

# Omits the look-alikes 0, O, 1, I and L.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 6
INVITE_LIFETIME = timedelta(days=7)


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


async def assign_invite_code(session: AsyncSession, family: Family) -> None:
    """Give `family` a new, unused invite code."""
    while True:
        code = generate_invite_code()
        if not await session.scalar(select(exists().where(Family.invite_code == code))):
            break
    family.invite_code = code
    family.invite_expires_at = get_current_time() + INVITE_LIFETIME
