"""Creates the events of an import in one transaction."""

from uuid import UUID

from sqlalchemy import or_, select

from kinweek.models import Event
from kinweek.schemas.events import EventBatchResult, EventCreate
from kinweek.services.activity_log import log_import
from kinweek.services.caps import check_record_limit
from kinweek.services.family_write import FamilyWrite
from kinweek.services.records.events import EVENTS
from kinweek.services.records.lookup import get_record, list_records
from kinweek.services.records.storage import insert_rows
from kinweek.services.records.writes import build_record


async def import_events(write: FamilyWrite, bodies: list[EventCreate]) -> EventBatchResult:
    """Create `bodies`, skipping those whose `source_ref` is on an event that the caller sees."""
    used_ids = set(
        await write.session.scalars(
            select(Event.id).where(Event.id.in_([body.id for body in bodies]))
        )
    )
    related_events = await list_records(
        write,
        Event,
        Event.build_visibility_filter(write.user_id),
        or_(
            Event.source_ref.in_([body.source_ref for body in bodies if body.source_ref]),
            Event.id.in_([body.series_id for body in bodies if body.series_id]),
        ),
    )
    ids_by_source_ref = {event.source_ref: event.id for event in related_events}
    # Maps an id that a body may name as its series to the id of the stored event.
    series_ids: dict[UUID | None, UUID] = {event.id: event.id for event in related_events}
    unowned_ids = {event.id for event in related_events if event.owner_id != write.user_id}

    replayed_ids: list[UUID] = []
    new_events: list[Event] = []
    pending_events: list[Event] = []
    # Series come before their edited occurrences.
    for body in sorted(bodies, key=lambda body: body.series_id is not None):
        if body.id in used_ids:
            replayed_ids.append(body.id)
        elif body.source_ref and body.source_ref in ids_by_source_ref:
            series_ids[body.id] = ids_by_source_ref[body.source_ref]
        else:
            # An occurrence whose series is missing becomes a single event.
            body.series_id = series_ids.get(body.series_id)
            # So does a personal one, which cannot inherit another member as its owner.
            if body.visibility == "personal" and body.series_id in unowned_ids:
                body.series_id = None
            # `build_record` reads the series from the database.
            if body.series_id:
                await insert_rows(write, pending_events)
                pending_events.clear()
            new_event = await build_record(write, EVENTS, body)
            pending_events.append(new_event)
            new_events.append(new_event)
            used_ids.add(body.id)
            series_ids[body.id] = ids_by_source_ref[body.source_ref] = body.id

    await insert_rows(write, pending_events)
    replayed_events = [await get_record(write, Event, event_id) for event_id in replayed_ids]
    await check_record_limit(write, len(new_events))
    if shared_count := sum(event.visibility == "shared" for event in new_events):
        await log_import(write, EVENTS.name, shared_count)
    events = replayed_events + new_events
    return EventBatchResult.model_validate(
        {"events": events, "skipped_count": len(bodies) - len(events)}
    )
