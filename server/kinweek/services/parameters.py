"""Bind parameters and constants of the statements that are built once, at import."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, DateTime, Uuid, bindparam, literal_column

FAMILY_ID: BindParameter[UUID] = bindparam("family_id", type_=Uuid())
USER_ID: BindParameter[UUID] = bindparam("user_id", type_=Uuid())
SINCE: BindParameter[datetime] = bindparam("since", type_=DateTime(timezone=True))


def inline_constant(value: str | int | UUID) -> ColumnElement[Any]:
    """Return `value` as an unescaped SQL literal, whose type PostgreSQL infers.

    SQLAlchemy would make it a parameter, which is converted and sent on every execution.
    """
    return literal_column(f"'{value}'")
