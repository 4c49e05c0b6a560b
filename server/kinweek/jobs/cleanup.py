"""Removes data that is past its retention period. No request depends on these having run."""

from datetime import timedelta

from sqlalchemy import delete

from kinweek.clock import get_current_time
from kinweek.config import DatabaseSettings
from kinweek.database import open_database
from kinweek.logs import logger
from kinweek.models import Activity, AuthSession, RateLimitCounter, SignInCode
from kinweek.services.activity_feed import ACTIVITY_RETENTION
from kinweek.services.erasure import DELETED_CONTENT_RETENTION, erase_deleted_records
from kinweek.services.records.registry import RECORD_TYPES
from kinweek.services.sessions import SESSION_IDLE_TIMEOUT

# Keeps the erasure of a row from overlapping a restore at the end of its retention period.
ERASURE_DELAY = timedelta(hours=1)


async def erase_deleted_content(settings: DatabaseSettings) -> None:
    cutoff = get_current_time() - DELETED_CONTENT_RETENTION - ERASURE_DELAY
    async with open_database(settings) as database:
        for record_type in RECORD_TYPES:
            async with database.open_write_session.begin() as session:
                row_count = await erase_deleted_records(
                    session, record_type, record_type.model.deleted_at < cutoff
                )
            logger.info("content_erased", record_type=record_type.name, row_count=row_count)


async def purge_expired_rows(settings: DatabaseSettings) -> None:
    now = get_current_time()
    expiry_conditions = {
        Activity: Activity.server_updated_at < now - ACTIVITY_RETENTION,
        AuthSession: AuthSession.last_used_at < now - SESSION_IDLE_TIMEOUT,
        RateLimitCounter: RateLimitCounter.expires_at < now,
        SignInCode: SignInCode.expires_at < now,
    }
    async with open_database(settings) as database:
        for model, is_expired in expiry_conditions.items():
            async with database.write_engine.begin() as connection:
                result = await connection.execute(delete(model).where(is_expired))
            logger.info("rows_purged", table=model.__tablename__, row_count=result.rowcount)
