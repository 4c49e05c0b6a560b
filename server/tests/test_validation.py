import pytest

from tests.api_client import (
    create_id,
    read_error,
    read_invalid_field,
)


@pytest.fixture(scope="module")
def owner(server):
    return server.create_owner()


@pytest.mark.parametrize(
    ("record_type", "field", "value"),
    [
        ("events", "id", "42"),
        ("events", "title", "🎂" * 81),
        ("events", "note", "n" * 1001),
        ("events", "location", "l" * 201),
        ("events", "start", "2027-01-11T08:00:00"),
        ("events", "start", "1899-12-31T00:00:00Z"),
        ("events", "start", "0001-01-01T00:00:00+14:00"),
        ("events", "end", "2201-01-01T00:00:00Z"),
        ("events", "end", "2027-01-11T07:59:00Z"),
        ("events", "timeZone", "Mars/Olympus"),
        ("events", "visibility", "public"),
        ("events", "repeat", "hourly"),
        ("events", "repeatInterval", 0),
        ("events", "repeatInterval", 100),
        ("events", "repeatWeekdays", [0]),
        ("events", "repeatUntil", "2201-01-01"),
        ("events", "excludedDates", ["2027-02-30"]),
        ("events", "reminderOffsets", [40_321]),
        ("events", "reminderOffsets", [0, 1, 2, 3, 4, 5]),
        ("tasks", "status", "overdue"),
        ("lists", "name", "n" * 41),
        ("listItems", "name", "n" * 61),
        ("listItems", "quantity", 0),
        ("listItems", "quantity", 10_000),
        ("listItems", "quantity", "NaN"),
        ("listItems", "unit", "u" * 21),
        ("listItems", "position", 2**63),
        ("birthdays", "month", 13),
        ("birthdays", "year", 1604),
        ("birthdays", "remindDaysBefore", 31),
        ("giftIdeas", "text", "t" * 201),
        ("giftIdeas", "priceEstimate", -1),
        ("calendarFeeds", "url", "http://example.com/a.ics"),
        ("calendarFeeds", "url", "https://"),
        ("calendarFeeds", "colour", "green"),
    ],
    ids=lambda value: str(value)[:20],
)
def test_invalid_value_is_refused_naming_its_field(owner, record_type, field, value):
    response = owner.post_record(
        record_type, listId=create_id(), birthdayId=create_id(), **{field: value}
    )

    assert read_invalid_field(response) == field


@pytest.mark.parametrize(
    ("record_type", "field", "value", "expected"),
    [
        ("events", "title", "🎂" * 80, "🎂" * 80),
        ("events", "start", "2027-01-11T09:00:00.123456+01:00", "2027-01-11T08:00:00.123Z"),
        ("events", "start", "1900-01-01T00:00:00Z", "1900-01-01T00:00:00.000Z"),
        ("events", "end", "2027-01-11T08:00:00Z", "2027-01-11T08:00:00.000Z"),
        ("events", "timeZone", "Asia/Calcutta", "Asia/Calcutta"),
        ("events", "reminderOffsets", [0, 40_320, 0], [0, 40_320]),
        ("events", "repeatUntil", "2027-07-20", "2027-07-20"),
        ("events", "excludedDates", ["2027-01-18"], ["2027-01-18"]),
        ("events", "note", " two\n\tlines ", " two\n\tlines "),
        ("tasks", "dueAt", "2027-02-10T23:59:59.999+01:00", "2027-02-10T22:59:59.999Z"),
        ("listItems", "quantity", 1 / 3, 1 / 3),
        ("giftIdeas", "priceEstimate", 12.5, 12.5),
        ("calendarFeeds", "url", " webcal://example.com/a ", "webcal://example.com/a"),
        ("calendarFeeds", "colour", "#4cbf73", "#4CBF73"),
    ],
    ids=lambda value: str(value)[:20],
)
def test_valid_value_has_one_form_in_response_and_sync(owner, record_type, field, value, expected):
    record = owner.create_record(record_type, **{field: value})

    assert record[field] == owner.fetch_record(record_type, record)[field] == expected


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"\xff\xfe\xfa", b"[" * 100_000, b'{"id": "\\ud800"}'],
    ids=["empty", "truncated", "array", "not UTF-8", "deeply nested", "lone surrogate"],
)
def test_malformed_body_is_a_validation_error(owner, content):
    response = owner.request(
        "POST", "/events", content=content, headers={"Content-Type": "application/json"}
    )

    assert read_error(response) == (422, "validation_failed")
