import unicodedata
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from kinweek.clock import get_current_time
from kinweek.config import Settings
from kinweek.errors import ForbiddenError, InvalidCodeError, InvalidFieldError
from kinweek.models import Family, User
from kinweek.schemas import families as schemas
from kinweek.services.billing import is_premium
from kinweek.services.caps import FREE_LIMITS, get_usage
from kinweek.services.family_write import FamilyWrite, lock_family
from kinweek.services.invites import assign_invite_code
from kinweek.services.live import CloseCode, notify_access_ended
from kinweek.services.members import add_member, get_member, omit_id
from kinweek.services.private_records import detach_private_records
from kinweek.services.rate_limits import DAY, check_rate_limits, increment_counters
from kinweek.services.users import get_user


def serialize_family(
    settings: Settings, family: Family, usage: schemas.FamilyCounts
) -> schemas.Family:
    return schemas.Family(
        id=family.id,
        name=family.name,
        owner_id=family.owner_id,
        invite_code=family.invite_code,
        invite_expires_at=family.invite_expires_at,
        invite_url=f"{settings.public_url.rstrip('/')}/invite/{family.invite_code}",
        premium=is_premium(family),
        premium_until=family.premium_until,
        free_limits=FREE_LIMITS,
        usage=usage,
        support_contact=settings.support_contact,
    )


async def load_family_details(
    session: AsyncSession, settings: Settings, family: Family
) -> schemas.Family:
    return serialize_family(settings, family, await get_usage(session, family))


def require_no_family(user: User) -> None:
    if user.family_id is not None:
        raise ForbiddenError("Caller already belongs to a family")


async def create_family(session: AsyncSession, user_id: UUID, body: schemas.FamilyCreate) -> Family:
    user = await get_user(session, user_id, for_update=True)
    require_no_family(user)
    family = Family(name=body.name, owner_id=user_id)
    await assign_invite_code(session, family)
    session.add(family)
    await session.flush()
    await add_member(FamilyWrite(session, family, user_id), user, body)
    return family


async def join_family(
    session: AsyncSession,
    settings: Settings,
    body: schemas.FamilyJoin,
    *,
    user_id: UUID,
    client_address: str,
) -> Family:
    limits_by_key = {
        f"failed-joins:account:{user_id}": settings.daily_failed_joins_per_account,
        f"failed-joins:address:{client_address}": settings.daily_failed_joins_per_address,
    }
    failure_counters = await check_rate_limits(session, limits_by_key, DAY)
    family = await lock_family(
        session, Family.invite_code == body.code, Family.invite_expires_at > get_current_time()
    )
    if family is None:
        increment_counters(failure_counters)
        await session.commit()
        raise InvalidCodeError

    # A retry after a lost response finds the user already there.
    if user_id not in family.member_ids:
        user = await get_user(session, user_id, for_update=True)
        require_no_family(user)
        await add_member(FamilyWrite(session, family, user_id), user, body)
    return family


async def transfer_ownership(write: FamilyWrite, new_owner_id: UUID) -> None:
    member = await get_member(write, new_owner_id)
    if member.is_child:
        raise ForbiddenError("A child cannot own the family")
    write.family.owner_id = new_owner_id


def normalize_name(name: str) -> str:
    """Return `name` without what keyboards vary: case, spacing and apostrophe style."""
    text = unicodedata.normalize("NFKC", name).replace("\N{RIGHT SINGLE QUOTATION MARK}", "'")
    return " ".join(text.casefold().split())


async def delete_family(write: FamilyWrite, confirm_name: str) -> None:
    """Delete the family and its records. The other members keep their private records."""
    session, family = write.session, write.family
    if normalize_name(confirm_name) != normalize_name(family.name):
        raise InvalidFieldError("confirm_name", "value must equal the name of the family")
    for member_id in omit_id(family.member_ids, family.owner_id):
        await detach_private_records(write, member_id)
    await session.execute(delete(User).where(User.id.in_(family.child_ids)))
    await notify_access_ended(session, family.id, CloseCode.NOT_FAMILY_MEMBER)
    await session.delete(family)
