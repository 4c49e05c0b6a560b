from collections.abc import Callable
from typing import Any, TypeVar

from pydantic import BaseModel, ConfigDict, Field, create_model
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


SchemaT = TypeVar("SchemaT", bound=Schema)


def add_optional_fields(source: type[Schema]) -> Callable[[type[SchemaT]], type[SchemaT]]:
    """Return a class decorator that adds the fields of `source`, each of which may be omitted.

    A field keeps its type and constraints, so null is valid only where `source` allows it.
    """
    fields: dict[str, Any] = {
        field_name: (field.rebuild_annotation(), Field(default_factory=lambda: None))
        for field_name, field in source.model_fields.items()
    }
    return lambda schema: create_model(schema.__name__, __base__=schema, **fields)
