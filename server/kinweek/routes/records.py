from collections.abc import AsyncIterator
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query, Request, Response
from pydantic.alias_generators import to_snake

from kinweek.routes.dependencies import CredentialsDep, FamilyWriteDep, run_family_write
from kinweek.routes.responses import build_json_response
from kinweek.schemas.birthdays import GiftIdea
from kinweek.schemas.events import EventBatch, EventBatchResult
from kinweek.schemas.fields import Instant
from kinweek.schemas.lists import ListItem
from kinweek.schemas.records import RecordCreate, RecordUpdate
from kinweek.services.family_write import FamilyWrite
from kinweek.services.records import writes
from kinweek.services.records.birthdays import GIFT_IDEAS
from kinweek.services.records.event_batch import import_events
from kinweek.services.records.lists import LIST_ITEMS
from kinweek.services.records.record_type import RecordType
from kinweek.services.records.registry import RECORD_TYPES

router = APIRouter(tags=["records"])

RecordId = Annotated[UUID, Path(alias="id")]
UpdatedAt = Annotated[Instant, Query(alias="updatedAt")]
OptionalUpdatedAt = Annotated[Instant | None, Query(alias="updatedAt")]


def add_record_routes(record_type: RecordType[Any]) -> None:
    """Add the POST, PATCH and DELETE routes of `record_type`; listItems is at /list-items."""

    async def open_record_write(
        request: Request, credentials: CredentialsDep, record_id: RecordId
    ) -> AsyncIterator[FamilyWrite]:
        async with run_family_write(request, credentials, record_type.model, record_id) as write:
            yield write

    record_write = Depends(open_record_write, scope="function")

    async def create_record(
        request: Request, body: RecordCreate, write: FamilyWriteDep
    ) -> Response:
        content = await writes.create_record(write, record_type, body)
        return build_json_response(request, content)

    async def update_record(
        request: Request,
        record_id: RecordId,
        body: RecordUpdate,
        write: Annotated[FamilyWrite, record_write],
    ) -> Response:
        content = await writes.update_record(write, record_type, record_id, body)
        return build_json_response(request, content)

    async def delete_record(
        record_id: RecordId, updated_at: UpdatedAt, write: Annotated[FamilyWrite, record_write]
    ) -> None:
        await writes.delete_record(write, record_type, record_id, updated_at)

    # FastAPI validates and documents a request body by its annotation.
    create_record.__annotations__["body"] = record_type.create_schema
    update_record.__annotations__["body"] = record_type.update_schema

    schema = record_type.schema
    name = to_snake(schema.__name__)
    path = "/" + to_snake(record_type.name).replace("_", "-")
    router.post(path, name=f"create_{name}", response_model=schema)(create_record)
    router.patch(path + "/{id}", name=f"update_{name}", response_model=schema)(update_record)
    router.delete(path + "/{id}", name=f"delete_{name}", status_code=204)(delete_record)


for synced_type in RECORD_TYPES:
    add_record_routes(synced_type)


@router.post("/events/batch", response_model=EventBatchResult)
async def create_event_batch(request: Request, body: EventBatch, write: FamilyWriteDep) -> Response:
    result = await import_events(write, body.events)
    return build_json_response(request, result.model_dump_json())


@router.post("/list-items/{id}/restore", response_model=ListItem)
async def restore_list_item(
    request: Request,
    record_id: RecordId,
    write: FamilyWriteDep,
    updated_at: OptionalUpdatedAt = None,
) -> Response:
    content = await writes.restore_record(write, LIST_ITEMS, record_id, updated_at)
    return build_json_response(request, content)


@router.post("/gift-ideas/{id}/restore", response_model=GiftIdea)
async def restore_gift_idea(
    request: Request,
    record_id: RecordId,
    write: FamilyWriteDep,
    updated_at: OptionalUpdatedAt = None,
) -> Response:
    content = await writes.restore_record(write, GIFT_IDEAS, record_id, updated_at)
    return build_json_response(request, content)
