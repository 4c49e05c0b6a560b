import hypothesis
import psycopg
import pytest
import structlog
import trustme
from psycopg import sql

from dev.app import RAISED_RATE_LIMIT
from dev.databases import (
    execute_on_server,
    get_database_url,
    migrate_database,
)
from dev.fake_store import PUBLIC_KEY_PEM
from kinweek.config import Settings
from tests.api_client import read_json, run_server
from tests.databases import create_temporary_database

hypothesis.settings.register_profile(
    "quick",
    max_examples=10,
    derandomize=True,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("quick")
hypothesis.settings.register_profile("thorough", max_examples=100)
structlog.configure([structlog.processors.JSONRenderer()], cache_logger_on_first_use=True)


def pytest_sessionstart():
    try:
        execute_on_server(get_database_url(), sql.SQL("SELECT 1"))
    except SystemExit as error:
        pytest.exit(str(error), returncode=1)


def provide_database():
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        yield database_url


@pytest.fixture(scope="session")
def database_url():
    """One database per worker. Tests are independent because each has its own users."""
    yield from provide_database()


@pytest.fixture
def empty_database_url():
    yield from provide_database()


@pytest.fixture(scope="session")
def connection(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture(scope="session")
def settings(database_url):
    return Settings(
        _env_file=None,
        database_url=database_url,
        database_pool_size=8,
        secret_key="secret-key-of-the-server-test-suite",
        public_url="https://kinweek.example.com",
        support_contact="support@example.com",
        billing_public_key=PUBLIC_KEY_PEM,
        hourly_code_requests_per_address=RAISED_RATE_LIMIT,
        daily_failed_joins_per_address=RAISED_RATE_LIMIT,
    )


@pytest.fixture(scope="session")
def server(settings):
    with run_server(settings) as server:
        yield server


@pytest.fixture(scope="session")
def certificate_authority():
    return trustme.CA()


@pytest.fixture(scope="session")
def ca_file(certificate_authority):
    with certificate_authority.cert_pem.tempfile() as path:
        yield path


@pytest.fixture
def user(server):
    """A signed-in user who has no family."""
    return server.create_user()


@pytest.fixture
def owner(server):
    return server.create_owner()


@pytest.fixture
def member(server, owner):
    return server.create_member(owner)


@pytest.fixture
def child_id(owner):
    return read_json(owner.add_child())["id"]


@pytest.fixture
def other_owner(server):
    """The owner of a different family."""
    return server.create_owner()
