"""Sends invalid and extreme values to every input that the OpenAPI document declares."""

import math
from functools import cache

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.api_client import JPEG_CONTENT, create_receipt, read_invalid_field, read_json
from tests.operations import OPERATIONS, build_request, get_input_schemas

INVALID_TEXTS = ["a\x00b", "a\ud800b"]
INVALID_VALUES = {
    "string": INVALID_TEXTS,
    "email": [f"{text}@example.com" for text in INVALID_TEXTS],
    "uuid": ["42"],
    "date-time": ["2027-01-11T08:00:00", "20270111"],
    "date": ["2027-02-30", 0],
    "integer": [math.nan, 10**30],
    "number": [math.nan, math.inf, 10**400],
    "boolean": [None],
}
EDGE_VALUES = [
    *(value for values in INVALID_VALUES.values() for value in values),
    *("", " ", "🎂" * 81, "x" * 20_000, "'; DROP TABLE users; --", "%s %(id)s $1", "../.."),
    *(
        "Mars/Olympus",
        "https://[",
        "a.b.c",
        "0001-01-01T00:00:00+14:00",
        "9999-12-31T23:59:59-14:00",
    ),
    *(-1, 2**31, 2**63, -(2**63), 5e-324, 1e308, True, [], {}),
]

TEXTS = st.text(st.characters(), max_size=100)
ARBITRARY_VALUES = st.recursive(
    st.sampled_from(EDGE_VALUES) | TEXTS | st.integers() | st.floats(),
    lambda values: st.lists(values, max_size=3) | st.dictionaries(TEXTS, values, max_size=3),
    max_leaves=3,
)


def build_value_strategy(schema):
    """Return values that satisfy `schema`, so that a request gets as far as the database."""
    match schema:
        case {"enum": values}:
            return st.sampled_from(values)
        case {"format": "uuid"}:
            return st.uuids().map(str)
        case {"format": "date-time"}:
            return st.from_regex(r"(1900|2027|2200)-(01-01|12-31)T(00|23):00:00[+-]1[0-4]:00\Z")
        case {"format": "date"}:
            return st.sampled_from(["1900-01-01", "2028-02-29", "2200-12-31"])
        case {"pattern": pattern}:
            return st.from_regex(pattern)
        case {"type": "string"}:
            return st.text(max_size=schema.get("maxLength"))
        case {"type": "integer"}:
            return st.integers(int(schema["minimum"]), int(schema["maximum"]))
        case {"type": "number"}:
            return st.floats(0, schema["maximum"])
        case {"type": "boolean"}:
            return st.booleans()
        case {"type": "array"}:
            return st.lists(build_value_strategy(schema["items"]), max_size=5)
    raise ValueError(f"No strategy for schema {schema}")


@cache
def build_input_strategy(operation):
    """Return values, valid or not, for one to three inputs of `operation`, by location."""
    entries = st.one_of(
        st.tuples(st.just(location), build_value_strategy(schema) | ARBITRARY_VALUES)
        for location, schema in get_input_schemas(operation).items()
    )
    return st.lists(entries, min_size=1, max_size=3).map(dict)


def list_invalid_values(schema):
    if "items" in schema:
        return [[value] for value in list_invalid_values(schema["items"])]
    return INVALID_VALUES[schema.get("format", schema["type"])]


OPERATIONS_WITH_INPUT = [operation for operation in OPERATIONS if get_input_schemas(operation)]


@pytest.fixture(scope="module")
def owner(server):
    owner = server.create_owner()
    read_json(owner.submit_receipt(create_receipt(days=30)))
    return owner


def choose_client(server, owner, operation):
    """Return `owner`, or a new user for an operation that changes the caller's membership."""
    if operation.startswith("POST /families"):
        return server.create_user()
    return server.create_owner() if operation == "DELETE /family" else owner


# The invite page answers any malformed code with 404.
@pytest.mark.parametrize("operation", sorted(set(OPERATIONS_WITH_INPUT) - {"GET /invite/{code}"}))
def test_invalid_value_in_any_input_is_refused_by_name(owner, operation):
    valid_request = build_request(operation, owner)

    for location, schema in get_input_schemas(operation).items():
        for value in list_invalid_values(schema):
            response = valid_request.replace_inputs({location: value}).send_as(owner)

            assert read_invalid_field(response) == location[-1], ascii(value)


@pytest.mark.parametrize("operation", OPERATIONS_WITH_INPUT)
@given(data=st.data())
def test_generated_input_causes_no_server_error(server, owner, operation, data):
    client = choose_client(server, owner, operation)
    values_by_location = data.draw(build_input_strategy(operation))

    response = build_request(operation, owner).replace_inputs(values_by_location).send_as(client)

    assert response.status_code < 500


@pytest.mark.parametrize("header", ["Authorization", "X-Family-Id", "Content-Type"])
@given(value=st.binary(max_size=50))
def test_generated_header_causes_no_server_error(owner, header, value):
    headers = {header: b"Bearer " + value.decode("latin-1").encode()}

    assert owner.request("PATCH", "/family", headers, json={"name": "Home"}).status_code < 500


@given(index=st.integers(0, 700), replacement=st.binary(min_size=1, max_size=4))
def test_corrupt_photo_causes_no_server_error(owner, index, replacement):
    content = JPEG_CONTENT[:index] + replacement + JPEG_CONTENT[index + len(replacement) :]

    assert owner.upload_photo(content).status_code < 500


@given(code=st.text("<>&\"'${}/ \uff1c\uff1eK7", min_size=1, max_size=10))
def test_invite_page_holds_no_markup_from_the_code(server, code):
    characters = "".join(character for character in code if character in "K7")
    padding = "M" * (6 - len(characters))
    request = build_request("GET /invite/{code}", owner=None)

    page = request.replace_inputs({("path", "code"): code + padding}).send_as(server.http)

    assert page.status_code == 404 or (
        page.text == server.http.get(f"/invite/{characters}{padding}").text
    )
