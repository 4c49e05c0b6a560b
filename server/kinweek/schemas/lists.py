from typing import Annotated
from uuid import UUID

from pydantic import Field

from kinweek.schemas.base import Schema, add_optional_fields
from kinweek.schemas.fields import NO_NUL, Instant, Name, limit_text
from kinweek.schemas.records import Record, RecordCreate, RecordUpdate

# The largest integer that JavaScript represents exactly.
MAX_POSITION = 2**53 - 1


class ShoppingListFields(Schema):
    name: Name
    icon: Name = "cart"
    reminder_at: Instant | None = None


class ShoppingListCreate(ShoppingListFields, RecordCreate):
    pass


@add_optional_fields(ShoppingListFields)
class ShoppingListUpdate(RecordUpdate):
    pass


class ShoppingList(ShoppingListFields, Record):
    created_by: UUID


class ListItemFields(Schema):
    list_id: UUID
    name: Annotated[str, limit_text(60), NO_NUL]
    quantity: Annotated[float, Field(gt=0, le=9999)] | None = None
    unit: Annotated[str, limit_text(20, min_length=0), NO_NUL] | None = None
    category: Name | None = None
    bought: bool = False
    position: Annotated[int, Field(ge=-MAX_POSITION, le=MAX_POSITION)] = 0


class ListItemCreate(ListItemFields, RecordCreate):
    pass


@add_optional_fields(ListItemFields)
class ListItemUpdate(RecordUpdate):
    pass


class ListItem(ListItemFields, Record):
    bought_by: UUID | None
