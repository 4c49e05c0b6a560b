from uuid import UUID

from sqlalchemy import select

from kinweek.errors import ForbiddenError
from kinweek.models import Birthday, GiftIdea
from kinweek.schemas import birthdays as schemas
from kinweek.schemas.activity import Action
from kinweek.services.activity_log import ActivitySubject
from kinweek.services.caps import check_free_limit
from kinweek.services.family_write import FamilyWrite
from kinweek.services.records.access import change_audience, check_member_reference
from kinweek.services.records.conflicts import list_changed_fields
from kinweek.services.records.lookup import get_undeleted_record, list_records
from kinweek.services.records.record_type import AppliedEdit, Changes, RecordType


def get_private_owner(birthday: Birthday) -> UUID | None:
    return None if birthday.shared else birthday.owner_id


def inherit_audience(write: FamilyWrite, gift_idea: GiftIdea, birthday: Birthday) -> None:
    change_audience(
        write,
        gift_idea,
        private_owner_id=birthday.private_owner_id,
        hidden_from_id=birthday.linked_user_id,
    )


def restrict_to_deleter(write: FamilyWrite, gift_idea: GiftIdea, birthday: Birthday) -> None:
    """Leave a deleted `gift_idea` visible at most to the member who may want to undo the delete.

    A new viewer could otherwise read it, through a restore or its activity entries.
    """
    deleter_id = gift_idea.updated_by
    has_access = birthday.is_visible_to(deleter_id) and birthday.linked_user_id != deleter_id
    hidden_from_id = None if has_access else deleter_id
    change_audience(write, gift_idea, private_owner_id=deleter_id, hidden_from_id=hidden_from_id)


async def propagate_audience(write: FamilyWrite, birthday: Birthday) -> None:
    gift_ideas = await write.session.scalars(
        select(GiftIdea).where(GiftIdea.birthday_id == birthday.id)
    )
    for gift_idea in gift_ideas:
        if gift_idea.deleted_at:
            restrict_to_deleter(write, gift_idea, birthday)
        else:
            inherit_audience(write, gift_idea, birthday)


class BirthdayType(RecordType[Birthday]):
    name = "birthdays"
    model = Birthday
    schema = schemas.Birthday
    create_schema = schemas.BirthdayCreate
    update_schema = schemas.BirthdayUpdate

    async def prepare_create(self, write: FamilyWrite, record: Birthday) -> None:
        await check_free_limit(write, "birthdays")
        check_member_reference(write.family, "linked_user_id", record.linked_user_id)
        record.owner_id = write.user_id
        record.private_owner_id = get_private_owner(record)

    async def prepare_update(self, write: FamilyWrite, record: Birthday, changes: Changes) -> None:
        changed_fields = list_changed_fields(record, changes)
        if "shared" in changed_fields and write.user_id != record.owner_id:
            raise ForbiddenError("Only the owner of a birthday may change shared")
        if "linked_user_id" in changed_fields:
            if write.user_id == record.linked_user_id:
                raise ForbiddenError("The linked member may not change linkedUserId")
            check_member_reference(write.family, "linked_user_id", changes["linked_user_id"])

    async def finish_update(self, write: FamilyWrite, record: Birthday, edit: AppliedEdit) -> None:
        if edit.changed_fields & {"shared", "linked_user_id"}:
            change_audience(write, record, private_owner_id=get_private_owner(record))
            await propagate_audience(write, record)

    async def prepare_delete(self, write: FamilyWrite, record: Birthday) -> None:
        for gift_idea in await list_records(write, GiftIdea, GiftIdea.birthday_id == record.id):
            write.mark_deleted(gift_idea)

    def describe_record(self, record: Birthday, action: Action) -> ActivitySubject:
        return ActivitySubject(record.name, self.name, record.id)

    def get_create_action(self, record: Birthday) -> Action:
        return "created" if record.source == "manual" else "imported"

    def get_update_action(self, record: Birthday, changed_fields: set[str]) -> Action:
        return "created" if "shared" in changed_fields else "updated"


class GiftIdeaType(RecordType[GiftIdea]):
    name = "giftIdeas"
    model = GiftIdea
    schema = schemas.GiftIdea
    create_schema = schemas.GiftIdeaCreate
    update_schema = schemas.GiftIdeaUpdate

    async def prepare_create(self, write: FamilyWrite, record: GiftIdea) -> None:
        birthday = await get_undeleted_record(write, Birthday, record.birthday_id)
        if birthday.linked_user_id == write.user_id:
            raise ForbiddenError("The linked member may not add gift ideas to their birthday")
        record.private_owner_id = birthday.private_owner_id
        record.hidden_from_id = birthday.linked_user_id

    async def prepare_restore(self, write: FamilyWrite, record: GiftIdea) -> None:
        birthday = await get_undeleted_record(write, Birthday, record.birthday_id)
        inherit_audience(write, record, birthday)

    def describe_record(self, record: GiftIdea, action: Action) -> ActivitySubject:
        return ActivitySubject(record.text, self.name, record.id, parent_id=record.birthday_id)

    def get_update_action(self, record: GiftIdea, changed_fields: set[str]) -> Action:
        return "bought" if "status" in changed_fields and record.status == "bought" else "updated"


BIRTHDAYS = BirthdayType()
GIFT_IDEAS = GiftIdeaType()
