"""The free tier's caps and the record limit. Both are checked under the family lock."""

from sqlalchemy import ScalarSelect, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kinweek.errors import LimitReachedError, PayloadTooLargeError
from kinweek.models import RECORD_MODELS, Birthday, Family, ShoppingList, SyncedRecord
from kinweek.schemas.families import FamilyCounts, LimitName
from kinweek.services.billing import is_premium
from kinweek.services.family_write import FamilyWrite
from kinweek.services.parameters import FAMILY_ID

FREE_LIMITS = FamilyCounts(members=3, lists=2, birthdays=30)
MAX_RECORD_COUNT = 100_000


def build_record_count(model: type[SyncedRecord]) -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(model.family_id == FAMILY_ID, model.deleted_at.is_(None))
        .scalar_subquery()
    )


LIST_COUNT = build_record_count(ShoppingList)
BIRTHDAY_COUNT = build_record_count(Birthday)
SELECT_USAGE = select(LIST_COUNT, BIRTHDAY_COUNT)
SELECT_RECORD_COUNTS = select(*(build_record_count(model) for model in RECORD_MODELS))


async def get_usage(session: AsyncSession, family: Family) -> FamilyCounts:
    result = await session.execute(SELECT_USAGE, {"family_id": family.id})
    list_count, birthday_count = result.one()
    return FamilyCounts(members=len(family.member_ids), lists=list_count, birthdays=birthday_count)


async def check_free_limit(write: FamilyWrite, limit_name: LimitName) -> None:
    """Raise LimitReachedError if the family's tier has no room for one more of `limit_name`."""
    if is_premium(write.family):
        return
    limit = getattr(FREE_LIMITS, limit_name)
    if getattr(await get_usage(write.session, write.family), limit_name) >= limit:
        raise LimitReachedError(f"The free tier allows {limit} {limit_name}", limit=limit_name)


async def check_record_limit(write: FamilyWrite, added_count: int = 1) -> None:
    """Raise PayloadTooLargeError if the records just added put the family over the limit."""
    family = write.family
    # The lock statement has counted the first one, so one create needs no second UPDATE.
    if added_count > 1:
        family.record_count_bound += added_count - 1
    if family.record_count_bound <= MAX_RECORD_COUNT:
        return
    result = await write.session.execute(SELECT_RECORD_COUNTS, {"family_id": family.id})
    family.record_count_bound = sum(result.one())
    if family.record_count_bound > MAX_RECORD_COUNT:
        raise PayloadTooLargeError(f"A family holds at most {MAX_RECORD_COUNT} records")
