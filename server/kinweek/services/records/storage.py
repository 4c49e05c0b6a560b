"""Stores a record and its activity entry, or a batch of records, with one statement.

Sending rows as JSON parameters takes a fraction of the CPU time of an ORM flush.
The models' column defaults do not apply, so the caller sets every required attribute.
"""

from collections.abc import Sequence
from functools import cache
from typing import Any

from pydantic_core import to_json
from sqlalchemy import (
    CTE,
    JSON,
    ColumnElement,
    Executable,
    Table,
    TableValuedAlias,
    Text,
    bindparam,
    cast,
    exists,
    func,
    literal_column,
    select,
    true,
    update,
)
from sqlalchemy.dialects.postgresql import insert

from kinweek.models import Activity, Base, ColumnValues, SyncedRecord
from kinweek.services.family_write import FamilyWrite

ACTIVITY_TABLE = Base.metadata.tables[Activity.__tablename__]


def encode_row(values: ColumnValues) -> str:
    return to_json(values).decode()


def build_json_parameter(name: str) -> ColumnElement[Any]:
    return cast(bindparam(name, type_=Text), JSON)


def build_decoded_row(table: Table, row_json: ColumnElement[Any]) -> TableValuedAlias:
    """Return a FROM clause with the row of `table` that `row_json` encodes."""
    row_type = literal_column(f"NULL::{table.name}", Text)
    return func.json_populate_record(row_type, row_json).table_valued(*table.columns.keys())


def add_activity_insert(stored_id: CTE) -> Executable:
    """Return a statement that selects `stored_id` and, if it has a row, inserts the entry."""
    entry = build_decoded_row(ACTIVITY_TABLE, build_json_parameter("entry"))
    source = select(entry).where(entry.c.id.is_not(None), exists(select(stored_id)))
    entry_insert = insert(ACTIVITY_TABLE).from_select(entry.c.keys(), source)
    return select(stored_id).add_cte(entry_insert.cte())


@cache
def build_insert_statement(table: Table) -> Executable:
    row = build_decoded_row(table, build_json_parameter("record"))
    statement = insert(table).from_select(row.c.keys(), select(row)).on_conflict_do_nothing()
    return add_activity_insert(statement.returning(table.c.id).cte())


@cache
def build_batch_insert_statement(table: Table) -> Executable:
    elements = func.json_array_elements(build_json_parameter("records")).table_valued("value")
    row = build_decoded_row(table, elements.c.value)
    return insert(table).from_select(row.c.keys(), select(row).join_from(elements, row, true()))


@cache
def build_update_statement(table: Table) -> Executable:
    row = build_decoded_row(table, build_json_parameter("record"))
    statement = update(table).where(table.c.id == row.c.id).values(dict(row.c.items()))
    return add_activity_insert(statement.returning(table.c.id).cte())


def build_parameters(record: SyncedRecord, entry: ColumnValues | None) -> dict[str, str | None]:
    return {
        "record": encode_row(record.get_column_values()),
        "entry": encode_row(entry) if entry else None,
    }


async def insert_row(write: FamilyWrite, record: SyncedRecord, entry: ColumnValues | None) -> bool:
    """Return False, having stored nothing, if a row already has `record.id`."""
    statement = build_insert_statement(record.__table__)
    return await write.session.scalar(statement, build_parameters(record, entry)) is not None


async def insert_rows(write: FamilyWrite, records: Sequence[SyncedRecord]) -> None:
    """Insert `records`, which must be of one type and have unused ids."""
    if records:
        statement = build_batch_insert_statement(records[0].__table__)
        rows_json = to_json([record.get_column_values() for record in records]).decode()
        await write.session.execute(statement, {"records": rows_json})


async def update_row(write: FamilyWrite, record: SyncedRecord, entry: ColumnValues | None) -> None:
    """Overwrite the row of `record`, which must have been read under the lock of `write`."""
    statement = build_update_statement(record.__table__)
    # Otherwise the session would flush the same changes.
    if record in write.session:
        write.session.expunge(record)
    await write.session.execute(statement, build_parameters(record, entry))
