from uuid import UUID

from kinweek.schemas.base import Schema, add_optional_fields
from kinweek.schemas.fields import Colour, Name, ReminderOffset, Visibility


class MemberProfile(Schema):
    display_name: Name
    colour: Colour


@add_optional_fields(MemberProfile)
class MemberProfileUpdate(Schema):
    pass


class Member(MemberProfile):
    id: UUID
    is_child: bool
    photo_version: int | None


class UserFields(MemberProfile):
    push_enabled: bool
    change_alerts_enabled: bool
    default_reminder_offset: ReminderOffset | None
    default_visibility: Visibility


@add_optional_fields(UserFields)
class UserUpdate(Schema):
    pass


class User(UserFields):
    id: UUID
    auth_id: str
    # Empty until the user creates or joins a family.
    display_name: str
    family_id: UUID | None
    photo_version: int | None
