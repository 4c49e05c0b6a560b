from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kinweek.models import Family, SignInCode, User
from kinweek.services.family_write import FamilyWrite, lock_family
from kinweek.services.live import CloseCode, notify_access_ended
from kinweek.services.members import remove_member
from kinweek.services.private_records import purge_private_records
from kinweek.services.users import get_user


@dataclass(frozen=True)
class AccountWrite:
    """A transaction that holds the locks of `user` and of their family, if they have one."""

    session: AsyncSession
    user: User
    family: Family | None


async def begin_account_write(session: AsyncSession, user_id: UUID) -> AccountWrite:
    family_id = select(User.family_id).where(User.id == user_id).scalar_subquery()
    while True:
        family = await lock_family(session, Family.id == family_id)
        user = await get_user(session, user_id, for_update=True)
        if user.family_id == (family.id if family else None):
            return AccountWrite(session, user, family)
        # The user joined or left a family between the two locks.
        await session.rollback()


async def delete_account(account: AccountWrite) -> None:
    session, user = account.session, account.user
    await notify_access_ended(session, user.id, CloseCode.UNAUTHORIZED)
    if account.family:
        await remove_member(FamilyWrite(session, account.family, user.id), user.id)
    await purge_private_records(session, user.id)
    await session.execute(delete(SignInCode).where(SignInCode.email == user.auth_id))
    await session.delete(user)
