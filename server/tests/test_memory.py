import gc
import subprocess
import sys

import pytest
from psycopg.adapt import Transformer

from kinweek.config import SERVER_DIRECTORY


@pytest.fixture
def disabled_garbage_collector():
    gc.collect()
    gc.disable()
    yield
    gc.enable()


def count_query_results():
    """Count psycopg's transformers, each of which holds the result of its query."""
    return sum(type(instance) is Transformer for instance in gc.get_objects())


@pytest.mark.usefixtures("disabled_garbage_collector")
def test_result_of_a_sync_page_is_freed_without_garbage_collection(owner):
    owner.fetch_page()
    initial_count = count_query_results()

    owner.fetch_page()

    assert count_query_results() == initial_count


def test_server_imports_neither_alembic_nor_celery():
    script = "import sys, kinweek.app; print(*sys.modules)"

    output = subprocess.check_output(
        [sys.executable, "-c", script], cwd=SERVER_DIRECTORY, text=True
    )

    assert {"alembic", "celery", "fastapi"} & set(output.split()) == {"fastapi"}
