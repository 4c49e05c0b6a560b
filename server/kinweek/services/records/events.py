from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from kinweek.errors import ForbiddenError
from kinweek.models import Event
from kinweek.schemas import events as schemas
from kinweek.schemas.activity import Action
from kinweek.services.activity_log import ActivitySubject
from kinweek.services.family_write import FamilyWrite
from kinweek.services.records.access import change_audience, resolve_members
from kinweek.services.records.conflicts import find_later_editor
from kinweek.services.records.lookup import get_undeleted_record, list_records
from kinweek.services.records.record_type import AppliedEdit, Changes, RecordType


def resolve_owner(write: FamilyWrite, current_id: UUID, requested_id: UUID | None) -> UUID:
    """Return the owner of an event. Ownership moves only among the caller and the children."""
    assignable_ids = [write.user_id, *write.family.child_ids]
    if requested_id and requested_id in assignable_ids and current_id in assignable_ids:
        return requested_id
    return current_id


def get_private_owner(write: FamilyWrite, event: Event) -> UUID | None:
    """Return the only user who may see `event`, or None if it is shared."""
    if event.visibility == "shared":
        return None
    if event.owner_id != write.user_id:
        raise ForbiddenError("visibility can be personal only if the caller owns the event")
    return event.owner_id


def is_personal_after(series: Event, edited_at: datetime) -> bool:
    """Return whether `series` was made personal after an edit that was made at `edited_at`."""
    is_later = find_later_editor(series, "visibility", edited_at) is not None
    return series.visibility == "personal" and is_later


async def list_edited_occurrences(write: FamilyWrite, series: Event) -> Sequence[Event]:
    """Return the single events that replace occurrences of `series`, if the caller sees them.

    A repeating event with a `series_id` continues the series and is independent of it.
    """
    return await list_records(
        write,
        Event,
        Event.series_id == series.id,
        Event.repeat == "none",
        Event.build_visibility_filter(write.user_id),
    )


async def propagate_visibility(write: FamilyWrite, series: Event) -> None:
    for occurrence in await list_edited_occurrences(write, series):
        if occurrence.visibility == series.visibility or occurrence.is_personal_override:
            continue
        occurrence.visibility = series.visibility
        occurrence.owner_id = series.owner_id
        occurrence.participant_ids = series.participant_ids
        change_audience(write, occurrence, private_owner_id=series.private_owner_id)


class EventType(RecordType[Event]):
    name = "events"
    model = Event
    schema = schemas.Event
    create_schema = schemas.EventCreate
    update_schema = schemas.EventUpdate

    async def prepare_create(self, write: FamilyWrite, record: Event) -> None:
        default_owner_id = write.user_id
        record.is_personal_override = False
        if record.series_id:
            series = await get_undeleted_record(write, Event, record.series_id)
            default_owner_id = series.owner_id
            record.is_personal_override = (
                record.visibility == "personal" and series.visibility == "shared"
            )
            if record.repeat == "none":
                # The fields are copies from the series, so they must not outrank an offline edit.
                record.created_at = min(record.created_at, series.created_at)
            if record.repeat == "none" and is_personal_after(series, record.updated_at):
                record.visibility = "personal"
                record.owner_id = series.owner_id
        record.owner_id = resolve_owner(write, default_owner_id, record.owner_id)
        record.private_owner_id = get_private_owner(write, record)
        participant_ids = [] if record.private_owner_id else record.participant_ids
        record.participant_ids = resolve_members(write.family, "participant_ids", participant_ids)

    async def prepare_update(self, write: FamilyWrite, record: Event, changes: Changes) -> None:
        if "owner_id" in changes:
            changes["owner_id"] = resolve_owner(write, record.owner_id, changes["owner_id"])
        if "participant_ids" in changes:
            changes["participant_ids"] = resolve_members(
                write.family, "participant_ids", changes["participant_ids"]
            )
        if "excluded_dates" in changes:
            changes["excluded_dates"] = sorted({*record.excluded_dates, *changes["excluded_dates"]})

    async def finish_update(self, write: FamilyWrite, record: Event, edit: AppliedEdit) -> None:
        private_owner_id = get_private_owner(write, record)
        if private_owner_id:
            record.participant_ids = []
        if "visibility" in edit.changed_fields:
            record.is_personal_override = record.visibility == "personal"
            change_audience(write, record, private_owner_id=private_owner_id)
            await propagate_visibility(write, record)

    async def prepare_delete(self, write: FamilyWrite, record: Event) -> None:
        for occurrence in await list_edited_occurrences(write, record):
            write.mark_deleted(occurrence)

    def describe_record(self, record: Event, action: Action) -> ActivitySubject:
        # The first occurrence of a series is rarely the one that a later change concerns.
        has_date = record.repeat == "none" or action == "created"
        return ActivitySubject(
            record.title,
            self.name,
            record.id,
            starts_at=record.start if has_date else None,
            all_day=record.all_day,
            time_zone=record.time_zone,
        )

    def get_update_action(self, record: Event, changed_fields: set[str]) -> Action:
        # An event that has just been shared is new to the other members.
        return "created" if "visibility" in changed_fields else "updated"


EVENTS = EventType()
