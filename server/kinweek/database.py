from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from sqlalchemy import URL, make_url, text
from sqlalchemy.exc import ProgrammingError
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine

from kinweek.config import DatabaseSettings

# The latest migration. Asking Alembic for it would add 8 MiB of imports to each process.
HEAD_REVISION = "0002"
CONNECTION_TIMEOUT_SECONDS = 5
# Instants are formatted in SQL, so the zone is fixed. JIT costs more than it saves on a sync page.
SESSION_OPTIONS = (
    "-c timezone=UTC -c jit=off -c lock_timeout=8s -c idle_in_transaction_session_timeout=30s"
)
CONNECTION_PARAMETERS: dict[str, Any] = {
    "options": SESSION_OPTIONS,
    "connect_timeout": CONNECTION_TIMEOUT_SECONDS,
    # These detect, within 30 seconds, a host that disappears without closing its connections.
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 30_000,
}


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_engine(settings: DatabaseSettings, isolation_level: str) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(settings.database_url),
        isolation_level=isolation_level,
        skip_autocommit_rollback=True,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=CONNECTION_TIMEOUT_SECONDS,
        hide_parameters=True,
        connect_args=CONNECTION_PARAMETERS,
    )


class Database:
    """Two pools: reads need no transaction and never queue behind writes that wait for a lock."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self.read_engine = create_engine(settings, "AUTOCOMMIT")
        self.write_engine = create_engine(settings, "READ COMMITTED")
        self.open_read_session = async_sessionmaker(self.read_engine)
        self.open_write_session = async_sessionmaker(self.write_engine, expire_on_commit=False)

    async def is_migrated(self) -> bool:
        async with self.read_engine.connect() as connection:
            try:
                revision = await connection.scalar(text("SELECT version_num FROM alembic_version"))
            except ProgrammingError:
                return False
        return bool(revision == HEAD_REVISION)

    async def close_pools(self) -> None:
        await self.read_engine.dispose()
        await self.write_engine.dispose()


@asynccontextmanager
async def open_database(settings: DatabaseSettings) -> AsyncIterator[Database]:
    """Provide pools for the duration of one command or job."""
    database = Database(settings)
    try:
        yield database
    finally:
        await database.close_pools()
