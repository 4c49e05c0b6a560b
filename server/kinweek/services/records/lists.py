from kinweek.models import ListItem, ShoppingList
from kinweek.schemas import lists as schemas
from kinweek.schemas.activity import Action
from kinweek.services.activity_log import ActivitySubject
from kinweek.services.caps import check_free_limit
from kinweek.services.family_write import FamilyWrite
from kinweek.services.records.lookup import get_undeleted_record, list_records
from kinweek.services.records.record_type import AppliedEdit, Changes, RecordType

ORDERING_FIELDS = {"position", "category"}


class ShoppingListType(RecordType[ShoppingList]):
    name = "lists"
    model = ShoppingList
    schema = schemas.ShoppingList
    create_schema = schemas.ShoppingListCreate
    update_schema = schemas.ShoppingListUpdate

    async def prepare_create(self, write: FamilyWrite, record: ShoppingList) -> None:
        await check_free_limit(write, "lists")
        record.created_by = write.user_id

    async def prepare_delete(self, write: FamilyWrite, record: ShoppingList) -> None:
        for item in await list_records(write, ListItem, ListItem.list_id == record.id):
            write.mark_deleted(item)

    def describe_record(self, record: ShoppingList, action: Action) -> ActivitySubject:
        return ActivitySubject(record.name, self.name, record.id)


class ListItemType(RecordType[ListItem]):
    name = "listItems"
    model = ListItem
    schema = schemas.ListItem
    create_schema = schemas.ListItemCreate
    update_schema = schemas.ListItemUpdate

    async def prepare_create(self, write: FamilyWrite, record: ListItem) -> None:
        await get_undeleted_record(write, ShoppingList, record.list_id)
        record.bought_by = write.user_id if record.bought else None

    async def prepare_update(self, write: FamilyWrite, record: ListItem, changes: Changes) -> None:
        if "list_id" in changes:
            await get_undeleted_record(write, ShoppingList, changes["list_id"])

    async def finish_update(self, write: FamilyWrite, record: ListItem, edit: AppliedEdit) -> None:
        if "bought" in edit.changed_fields:
            record.bought_by = write.user_id if record.bought else None

    async def prepare_restore(self, write: FamilyWrite, record: ListItem) -> None:
        await get_undeleted_record(write, ShoppingList, record.list_id)

    def describe_record(self, record: ListItem, action: Action) -> ActivitySubject:
        return ActivitySubject(record.name, self.name, record.id, parent_id=record.list_id)

    def get_update_action(self, record: ListItem, changed_fields: set[str]) -> Action | None:
        if "bought" in changed_fields:
            return "bought" if record.bought else "reopened"
        return None if changed_fields <= ORDERING_FIELDS else "updated"


LISTS = ShoppingListType()
LIST_ITEMS = ListItemType()
