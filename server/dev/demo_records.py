"""The demo family's records, with dates relative to today in the machine's time zone."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import datetime, time, timedelta
from typing import Any, NamedTuple
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from tzlocal import get_localzone_name

from kinweek.services.records.birthdays import BIRTHDAYS, GIFT_IDEAS
from kinweek.services.records.events import EVENTS
from kinweek.services.records.lists import LIST_ITEMS, LISTS
from kinweek.services.records.record_type import RecordType
from kinweek.services.records.tasks import TASKS

TIME_ZONE = ZoneInfo(get_localzone_name() or "UTC")
TODAY = datetime.now(TIME_ZONE).date()
# The days of the current week, as offsets from today.
MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY = (
    index - TODAY.weekday() for index in range(7)
)
END_OF_DAY = "23:59:59.999"


class DemoMembers(NamedTuple):
    maya: UUID
    tom: UUID
    leo: UUID
    ivy: UUID


@dataclass
class DemoRecord:
    record_type: RecordType[Any]
    author_id: UUID
    fields: dict[str, object]
    # An edit that follows the create, by `editor_id` or else by the author.
    changes: dict[str, object] | None = None
    editor_id: UUID | None = None
    id: UUID = field(default_factory=uuid4)


def get_instant(day_offset: int, local_time: str = "00:00") -> datetime:
    day = TODAY + timedelta(days=day_offset)
    return datetime.combine(day, time.fromisoformat(local_time), TIME_ZONE)


def list_events(members: DemoMembers) -> Iterator[DemoRecord]:
    maya, tom, leo, ivy = members
    weekly = {"repeat": "weekly"}
    fortnightly = {"repeat": "weekly", "repeat_interval": 2}
    personal = {"visibility": "personal"}
    reminded = {"reminder_offsets": [30]}
    # Title, day offset, start, end, participants (the first is the owner), location, other fields.
    timed_events: list[tuple[str, int, str, str, list[UUID], str, dict[str, Any]]] = [
        ("Football", TUESDAY - 28, "17:00", "18:15", [leo], "Riverside pitches", weekly),
        ("Piano", THURSDAY - 28, "16:00", "17:00", [ivy, tom], "", weekly),
        ("Swim", SATURDAY - 28, "10:00", "11:00", [ivy], "Leisure centre", weekly),
        ("Cinema", SATURDAY + 7, "15:00", "17:15", [tom, leo, ivy], "", fortnightly),
        ("Yoga", -28, "07:30", "08:30", [maya], "", weekly | personal),
        ("Run", SUNDAY - 28, "08:00", "09:00", [tom], "", weekly | personal),
        ("Book club", -14, "19:30", "21:00", [maya], "", fortnightly),
        ("School", MONDAY - 7, "08:45", "09:15", [maya, leo, ivy], "Hillside Primary", {}),
        ("Pizza night", FRIDAY - 7, "18:30", "20:00", [tom, maya, leo, ivy], "", {}),
        ("Dentist", MONDAY, "09:00", "10:00", [tom], "Bridge Street Dental", {}),
        ("Vet", 0, "11:00", "12:00", [tom], "Mill Road surgery", {"note": "Biscuit's booster."}),
        ("Science fair", 0, "14:00", "16:00", [leo, maya, tom], "School hall", {}),
        ("Lunch", 2, "12:30", "13:30", [maya], "Olive Tree", personal),
        ("Match", 3, "13:00", "15:00", [leo, tom], "Riverside pitches", reminded),
        ("Brunch", SUNDAY, "11:00", "13:00", [maya, tom, leo, ivy], "Corner Café", {}),
        ("Parents' evening", TUESDAY + 28, "18:30", "19:30", [maya, tom], "School hall", reminded),
    ]
    for title, day, start, end, participant_ids, location, other_fields in timed_events:
        fields = {"start": get_instant(day, start), "end": get_instant(day, end)}
        yield build_event(
            members, title, participant_ids, location=location, **fields, **other_fields
        )

    for title, first_day, last_day, participant_ids in [
        ("Tom in Leeds", MONDAY + 7, WEDNESDAY + 7, [tom]),
        ("Ski weekend", FRIDAY + 14, SUNDAY + 14, [maya, tom, leo, ivy]),
    ]:
        fields = {"start": get_instant(first_day), "end": get_instant(last_day)}
        yield build_event(members, title, participant_ids, all_day=True, **fields)


def build_event(
    members: DemoMembers, title: str, participant_ids: list[UUID], **fields: object
) -> DemoRecord:
    owner_id = participant_ids[0]
    fields.update(
        title=title, owner_id=owner_id, participant_ids=participant_ids, time_zone=TIME_ZONE.key
    )
    return DemoRecord(EVENTS, members.tom if owner_id == members.tom else members.maya, fields)


def build_due_fields(
    day_offset: int, local_time: str = END_OF_DAY, repeat: str = "none"
) -> dict[str, object]:
    due_at = get_instant(day_offset, local_time)
    return {
        "due_at": due_at,
        "has_due_time": local_time != END_OF_DAY,
        "time_zone": TIME_ZONE.key,
        "repeat": repeat,
        "repeat_anchor_at": None if repeat == "none" else due_at,
    }


def list_tasks(members: DemoMembers) -> Iterator[DemoRecord]:
    maya, tom, leo, ivy = members
    trip_form = build_due_fields(0, "18:00") | {"reminder_at": get_instant(0, "17:00")}
    bins = build_due_fields(1, repeat="weekly") | {"rotation_ids": [leo, ivy]}
    tasks: list[tuple[str, UUID, UUID, dict[str, object]]] = [
        ("Renew car insurance", tom, maya, build_due_fields(-1)),
        ("Sign the trip form", maya, maya, trip_form),
        ("Order Rosa's cake", maya, maya, build_due_fields(2) | {"note": "Lemon, for 14 people."}),
        ("Take the bins out", maya, leo, bins),
        ("Practise piano", tom, ivy, build_due_fields(0, repeat="daily")),
        ("Fix the bike light", tom, tom, {"has_due_time": False}),
    ]
    for title, author_id, assignee_id, fields in tasks:
        yield DemoRecord(TASKS, author_id, {"title": title, "assignee_id": assignee_id, **fields})
    ski_hire = {"title": "Book the ski hire", "assignee_id": tom, **build_due_fields(4)}
    yield DemoRecord(TASKS, maya, ski_hire, changes={"status": "done"}, editor_id=tom)


def list_shopping_records(members: DemoMembers) -> Iterator[DemoRecord]:
    maya, tom = members.maya, members.tom
    reminder_at = get_instant(SATURDAY if SATURDAY > 0 else SATURDAY + 7, "09:00")
    groceries = DemoRecord(LISTS, maya, {"name": "Weekly shop", "reminder_at": reminder_at})
    party = DemoRecord(LISTS, maya, {"name": "Rosa's party", "icon": "balloon"})
    hardware = DemoRecord(LISTS, tom, {"name": "Hardware", "icon": "hammer"})
    yield from (groceries, party, hardware)

    # List, name, quantity, unit, buyer.
    items: list[tuple[DemoRecord, str, float | None, str | None, UUID | None]] = [
        (hardware, "Picture hooks", None, None, tom),
        (hardware, "Wood glue", None, None, tom),
        (hardware, "Sandpaper", 3, None, tom),
        (hardware, "Masking tape", None, None, tom),
        (party, "Balloons", 20, None, maya),
        (party, "Candles", None, None, None),
        (party, "Napkins", None, None, None),
        (party, "Lemonade", 3, "l", None),
        (party, "Crisps", 4, None, None),
        (party, "Strawberries", 500, "g", None),
        (groceries, "Bananas", 6, None, None),
        (groceries, "Potatoes", 1.5, "kg", None),
        (groceries, "Sourdough", None, None, None),
        (groceries, "Milk", 2, "l", None),
        (groceries, "Eggs", 12, None, None),
        (groceries, "Cheddar", 400, "g", None),
        (groceries, "Coffee", None, None, tom),
        (groceries, "Pasta", None, None, maya),
        (groceries, "Tomato purée", None, None, maya),
    ]
    for position, (shopping_list, name, quantity, unit, buyer_id) in enumerate(items):
        yield DemoRecord(
            LIST_ITEMS,
            shopping_list.author_id,
            {
                "list_id": shopping_list.id,
                "name": name,
                "quantity": quantity,
                "unit": unit,
                "position": position,
            },
            changes={"bought": True} if buyer_id else None,
            editor_id=buyer_id,
        )


def build_birthday(
    author_id: UUID, name: str, day_offset: int, age: int | None, **fields: object
) -> DemoRecord:
    next_date = TODAY + timedelta(days=day_offset)
    # The birth year need not be a leap year.
    day = min(next_date.day, 28) if next_date.month == 2 else next_date.day
    year = next_date.year - age if age else None
    fields.update(name=name, month=next_date.month, day=day, year=year)
    return DemoRecord(BIRTHDAYS, author_id, fields)


def list_birthday_records(members: DemoMembers) -> Iterator[DemoRecord]:
    maya, tom, leo, ivy = members
    rosa_birthday = build_birthday(maya, "Grandma Rosa", 3, 70)
    leo_birthday = build_birthday(maya, "Leo", 46, 15, linked_user_id=leo)
    tom_birthday = build_birthday(maya, "Tom", 58, 43, linked_user_id=tom)
    maya_birthday = build_birthday(tom, "Maya", 170, 42, linked_user_id=maya)
    yield from (rosa_birthday, leo_birthday, tom_birthday, maya_birthday)
    yield build_birthday(maya, "Priya", 14, None)
    yield build_birthday(tom, "Uncle Ben", 27, 44)
    yield build_birthday(maya, "Hannah", 76, None, shared=False)
    yield build_birthday(tom, "Ivy", 131, 9, linked_user_id=ivy)

    for birthday, text, price_estimate, status in [
        (rosa_birthday, "Silk scarf", 40, "given"),
        (rosa_birthday, "Photo book", 35, "bought"),
        (rosa_birthday, "Theatre tickets", 60, "idea"),
        (rosa_birthday, "Rose for the garden", 20, "idea"),
        (leo_birthday, "Goalkeeper gloves", 28, "idea"),
        (tom_birthday, "Coffee grinder", 55, "idea"),
        (maya_birthday, "Pottery class", 70, "idea"),
    ]:
        yield DemoRecord(
            GIFT_IDEAS,
            birthday.author_id,
            {
                "birthday_id": birthday.id,
                "text": text,
                "price_estimate": price_estimate,
                "status": status,
            },
        )


def list_demo_records(members: DemoMembers) -> Iterator[DemoRecord]:
    yield from list_birthday_records(members)
    yield from list_shopping_records(members)
    yield from list_events(members)
    yield from list_tasks(members)
