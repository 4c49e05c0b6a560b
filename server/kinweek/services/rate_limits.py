"""Fixed-window counters in PostgreSQL, shared by all server processes."""

import math
from datetime import timedelta

from sqlalchemy import bindparam, case, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kinweek.clock import get_current_time
from kinweek.errors import RateLimitedError
from kinweek.models import RateLimitCounter

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)

IS_EXPIRED = RateLimitCounter.expires_at <= bindparam("now")
LOCK_COUNTER = (
    select(RateLimitCounter)
    .from_statement(
        insert(RateLimitCounter)
        .values(key=bindparam("counter_key"), count=0, expires_at=bindparam("window_end"))
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "count": case((IS_EXPIRED, 0), else_=RateLimitCounter.count),
                "expires_at": case(
                    (IS_EXPIRED, bindparam("window_end")), else_=RateLimitCounter.expires_at
                ),
            },
        )
        .returning(RateLimitCounter)
    )
    .execution_options(populate_existing=True)
)


async def lock_counter(session: AsyncSession, key: str, window: timedelta) -> RateLimitCounter:
    """Return the counter of `key`, locked until the transaction ends and reset if expired."""
    now = get_current_time()
    parameters = {"counter_key": key, "now": now, "window_end": now + window}
    counter: RateLimitCounter = (await session.scalars(LOCK_COUNTER, parameters)).one()
    return counter


async def check_rate_limits(
    session: AsyncSession, limits_by_key: dict[str, int], window: timedelta
) -> list[RateLimitCounter]:
    """Return the locked counters, or raise RateLimitedError if one has reached its limit."""
    counters = [await lock_counter(session, key, window) for key in limits_by_key]
    for counter in counters:
        if counter.count >= limits_by_key[counter.key]:
            remaining_time = counter.expires_at - get_current_time()
            raise RateLimitedError(max(1, math.ceil(remaining_time.total_seconds())))
    return counters


def increment_counters(counters: list[RateLimitCounter]) -> None:
    for counter in counters:
        counter.count += 1
