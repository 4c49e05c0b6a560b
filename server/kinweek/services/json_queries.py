"""Subqueries that make PostgreSQL serialise rows, several times faster than Pydantic would.

Each gives the comma-separated elements of an array. `merge_json` adds the brackets, for which
PostgreSQL would copy the whole text several times.
"""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ColumnElement,
    DateTime,
    FromClause,
    Label,
    Select,
    Subquery,
    Text,
    cast,
    func,
    select,
    true,
)

from kinweek.models import User
from kinweek.schemas.base import Schema
from kinweek.schemas.users import Member
from kinweek.services.parameters import FAMILY_ID, USER_ID, inline_constant
from kinweek.services.records.record_type import RecordType

SQL_INSTANT_FORMAT = inline_constant('YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
# The familyId of a private record that is exported while its owner is between families.
NO_FAMILY_ID = UUID(int=0)


def build_schema_columns(source: FromClause, schema: type[Schema]) -> list[Label[Any]]:
    """Return the column of `source` for each field of `schema`, named and formatted as in JSON."""
    columns = []
    for field_name in schema.model_fields:
        column: ColumnElement[Any] = source.c[field_name]
        if isinstance(column.type, DateTime):
            column = func.to_char(column, SQL_INSTANT_FORMAT)
        elif field_name == "family_id":
            column = func.coalesce(column, inline_constant(NO_FAMILY_ID))
        columns.append(column.label(to_camel(field_name)))
    return columns


def build_json_object(row: ColumnElement[Any]) -> ColumnElement[str]:
    return cast(func.to_json(row), Text)


def select_elements(element: ColumnElement[Any]) -> Select[str]:
    elements = func.string_agg(element, inline_constant(","))
    return select(func.coalesce(elements, inline_constant("")))


def build_rows_json(name: str, rows: Subquery) -> Label[str]:
    """Return a column `name` that holds the JSON of `rows`."""
    return select_elements(build_json_object(rows.table_valued())).select_from(rows).label(name)


def build_records_json(record_type: RecordType[Any], *criteria: ColumnElement[bool]) -> Label[str]:
    """Return the JSON of the undeleted records that match `criteria` and USER_ID may see."""
    model = record_type.model
    columns = build_schema_columns(model.__table__, record_type.schema)
    fields = select(*columns).correlate(model).lateral()
    return (
        select_elements(func.coalesce(model.cached_json, build_json_object(fields.table_valued())))
        .join_from(model, fields, true())
        .where(model.deleted_at.is_(None), model.build_visibility_filter(USER_ID), *criteria)
        .label(record_type.name)
    )


MEMBERS_JSON = build_rows_json(
    "members",
    select(*build_schema_columns(User.__table__, Member))
    .where(User.family_id == FAMILY_ID)
    .order_by(User.joined_at)
    .subquery(),
)


def merge_json(header: Schema, elements_by_key: Mapping[str, str | None]) -> str:
    """Return `header` as a JSON object, extended with an array, or null, for each key."""
    parts = [header.model_dump_json().removesuffix("}")]
    for key, elements in elements_by_key.items():
        parts.append(f',"{key}":')
        parts += ["null"] if elements is None else ["[", elements, "]"]
    return "".join([*parts, "}"])
