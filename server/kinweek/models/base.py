from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Date, DateTime, Double, Integer, MetaData, Text, Uuid, inspect
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, registry

# A row's values by column name.
ColumnValues = dict[str, Any]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
                "fk": "fk_%(table_name)s_%(column_0_name)s",
                "pk": "pk_%(table_name)s",
            }
        ),
        type_annotation_map={
            str: Text,
            float: Double,
            datetime: DateTime(timezone=True),
            list[int]: ARRAY(Integer, dimensions=1),
            list[date]: ARRAY(Date, dimensions=1),
            list[UUID]: ARRAY(Uuid, dimensions=1),
        },
    )

    def get_column_values(self) -> ColumnValues:
        """Return every column's value without loading any; an unset attribute gives None."""
        values = inspect(self).dict
        return {column.key: values.get(column.key) for column in self.__table__.columns}
