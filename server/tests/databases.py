from contextlib import contextmanager
from functools import cache
from uuid import uuid4

from sqlalchemy import create_engine

from dev.databases import create_database, drop_database, get_database_url
from kinweek.database import build_driver_url


@cache
def get_engine(database_url):
    return create_engine(build_driver_url(database_url), isolation_level="AUTOCOMMIT")


@contextmanager
def create_temporary_database():
    """Provide the URL of a new database that has no tables."""
    database_url = get_database_url(f"kinweek_test_{uuid4().hex}")
    create_database(database_url)
    try:
        yield database_url
    finally:
        get_engine(database_url).dispose()
        drop_database(database_url)


def count_blocked_queries(connection):
    return connection.execute(
        "SELECT 1 FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    ).rowcount
