from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import NullPool, create_engine

from dev.databases import load_alembic_config
from kinweek.database import HEAD_REVISION, build_driver_url
from kinweek.models import Base
from tests.api_client import (
    read_error,
    run_server,
)


def test_migrations_match_the_models(database_url):
    with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_head_revision_names_the_latest_migration(database_url):
    scripts = ScriptDirectory.from_config(load_alembic_config(database_url))

    assert scripts.get_current_head() == HEAD_REVISION


def test_database_behind_the_latest_migration_is_not_ready(settings, empty_database_url):
    command.downgrade(load_alembic_config(empty_database_url), "-1")

    with run_server(settings, database_url=empty_database_url) as server:
        assert read_error(server.http.get("/ready")) == (503, "service_unavailable")
