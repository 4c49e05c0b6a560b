"""Creates, migrates and drops the databases of the dev server and the tests."""

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from kinweek.config import SERVER_DIRECTORY, EnvironmentSettings, load_settings
from kinweek.database import CONNECTION_TIMEOUT_SECONDS

DEFAULT_DATABASE_NAME = "kinweek_dev"


class LocalDatabaseSettings(EnvironmentSettings):
    database_url: str = "postgresql://"


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def get_database_url(database_name: str | None = None) -> str:
    """Return DATABASE_URL or its local default, with `database_name` if one is given."""
    database_url = load_settings(LocalDatabaseSettings).database_url
    return replace_database_name(
        database_url, database_name or make_url(database_url).database or DEFAULT_DATABASE_NAME
    )


def execute_on_server(database_url: str, statement: sql.SQL) -> None:
    """Run `statement`, in which {} is the name in `database_url`, on the maintenance database."""
    url = make_url(database_url)
    try:
        connection = psycopg.connect(
            replace_database_name(database_url, "postgres"),
            autocommit=True,
            connect_timeout=CONNECTION_TIMEOUT_SECONDS,
        )
    except psycopg.OperationalError as error:
        address = url.difference_update_query(["password"]).render_as_string()
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot reach PostgreSQL at {address}; start it or set DATABASE_URL ({reason})"
        ) from None
    with connection:
        connection.execute(statement.format(sql.Identifier(str(url.database))))


def create_database(database_url: str) -> None:
    """Create the database unless it accepts connections, which needs no CREATEDB privilege."""
    try:
        psycopg.connect(database_url, connect_timeout=CONNECTION_TIMEOUT_SECONDS).close()
    except psycopg.OperationalError:
        execute_on_server(
            database_url, sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
        )


def drop_database(database_url: str) -> None:
    execute_on_server(database_url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))


def load_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(load_alembic_config(database_url), "head")
