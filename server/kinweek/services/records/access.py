"""Rules about the members that a record names or is shown to."""

from uuid import UUID

from kinweek.errors import InvalidFieldError
from kinweek.models import Family, SyncedRecord
from kinweek.services.family_write import FamilyWrite


def check_member_reference(family: Family, field_name: str, user_id: UUID | None) -> None:
    """Raise InvalidFieldError if `user_id` has never been a member of `family`."""
    if user_id and user_id not in family.member_ids and user_id not in family.former_member_ids:
        raise InvalidFieldError(field_name, f"{user_id} is not a member of the family")


def resolve_member(family: Family, field_name: str, user_id: UUID | None) -> UUID | None:
    """Return `user_id`, or None for a former member, whom an offline edit can still name."""
    check_member_reference(family, field_name, user_id)
    return user_id if user_id in family.member_ids else None


def resolve_members(family: Family, field_name: str, user_ids: list[UUID]) -> list[UUID]:
    return [user_id for user_id in user_ids if resolve_member(family, field_name, user_id)]


def change_audience(
    write: FamilyWrite,
    record: SyncedRecord,
    *,
    private_owner_id: UUID | None,
    hidden_from_id: UUID | None = None,
) -> None:
    """Set who may see an existing `record`, and store who loses access to it."""
    user_ids = write.family.member_ids + write.family.former_member_ids
    viewer_ids = record.former_viewer_ids + list(filter(record.is_visible_to, user_ids))
    record.private_owner_id = private_owner_id
    record.hidden_from_id = hidden_from_id
    record.former_viewer_ids = [
        user_id for user_id in viewer_ids if not record.is_visible_to(user_id)
    ]
    write.mark_changed(record)
