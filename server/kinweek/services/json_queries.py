"""Subqueries that make PostgreSQL serialise rows, several times faster than Pydantic would."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ColumnElement,
    DateTime,
    FromClause,
    Label,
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
NO_FAMILY_ID = inline_constant(UUID(int=0))


def build_schema_columns(source: FromClause, schema: type[Schema]) -> list[Label[Any]]:
    """Return the column of `source` for each field of `schema`, named and formatted as in JSON."""
    columns = []
    for field_name in schema.model_fields:
        column: ColumnElement[Any] = source.c[field_name]
        if isinstance(column.type, DateTime):
            column = func.to_char(column, SQL_INSTANT_FORMAT)
        elif field_name == "family_id":
            column = func.coalesce(column, NO_FAMILY_ID)
        columns.append(column.label(to_camel(field_name)))
    return columns


def build_json_array(name: str, rows: Subquery) -> Label[str]:
    """Return a column `name` whose value is the text of a JSON array of `rows`."""
    array = cast(func.json_agg(rows.table_valued()), Text)
    return select(func.coalesce(array, inline_constant("[]"))).select_from(rows).label(name)


def build_records_json(record_type: RecordType[Any], *criteria: ColumnElement[bool]) -> Label[str]:
    """Return the JSON array of the undeleted records that match `criteria` and USER_ID may see."""
    model = record_type.model
    fields = (
        select(*build_schema_columns(model.__table__, record_type.schema))
        .correlate(model)
        .lateral()
    )
    record_json = func.coalesce(model.cached_json, cast(func.to_json(fields.table_valued()), Text))
    elements = func.string_agg(record_json, inline_constant(","))
    return (
        select(func.concat(inline_constant("["), elements, inline_constant("]")))
        .join_from(model, fields, true())
        .where(model.deleted_at.is_(None), model.build_visibility_filter(USER_ID), *criteria)
        .label(record_type.name)
    )


MEMBERS_JSON = build_json_array(
    "members",
    select(*build_schema_columns(User.__table__, Member))
    .where(User.family_id == FAMILY_ID)
    .order_by(User.joined_at)
    .subquery(),
)


def merge_json(header: Schema, json_by_key: dict[str, str]) -> str:
    """Return `header` as a JSON object, extended with values that are already serialised."""
    parts = [header.model_dump_json().removesuffix("}")]
    for key, value in json_by_key.items():
        parts += [f',"{key}":', value]
    return "".join([*parts, "}"])
