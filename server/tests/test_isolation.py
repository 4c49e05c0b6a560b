"""Calls every operation as each kind of caller who must not read or change a family's data."""

import pytest
from fastapi.routing import iter_route_contexts

from kinweek.models import Base
from tests.api_client import (
    RECORD_PATHS,
    connect_live,
    create_id,
    create_receipt,
    read_error,
    read_json,
)
from tests.operations import OPERATIONS, build_request, format_test_id, get_input_schemas

PUBLIC_OPERATIONS = {
    "POST /auth/code",
    "POST /auth/verify",
    "GET /invite/{code}",
    "GET /health",
    "GET /ready",
}
ACCOUNT_OPERATIONS = {
    "DELETE /auth/session",
    "GET /me",
    "PATCH /me",
    "DELETE /me",
    "GET /me/export",
    "PUT /me/photo",
    "DELETE /me/photo",
    "POST /families",
    "POST /families/join",
}
OWNER_OPERATIONS = {
    "PATCH /family",
    "DELETE /family",
    "POST /family/invite-code",
    "PUT /family/owner",
    "DELETE /family/members/{userId}",
    "POST /billing/purchases",
}
# A new route lands here, and fails these tests unless it requires membership.
FAMILY_OPERATIONS = set(OPERATIONS) - PUBLIC_OPERATIONS - ACCOUNT_OPERATIONS

# Maps a field that holds an id to the kind of row that it names. `id` depends on the route.
REFERENCED_TYPES = {
    "assigneeId": "members",
    "birthdayId": "birthdays",
    "linkedUserId": "members",
    "listId": "lists",
    "ownerId": "members",
    "participantIds": "members",
    "predecessorId": "tasks",
    "rotationIds": "members",
    "seriesId": "events",
    "taskId": "tasks",
    "userId": "members",
    "userIds": "members",
}
ID_INPUTS = [
    (operation, location)
    for operation in OPERATIONS
    for location, schema in get_input_schemas(operation).items()
    if schema.get("items", schema).get("format") == "uuid"
]

SHARED_TEXT = "shared-secret"
PRIVATE_TEXT = "private-secret"
PRIVATE_RECORD_TYPES = {
    "personal event": "events",
    "unshared birthday": "birthdays",
    "gift idea of an unshared birthday": "giftIdeas",
    "gift idea for the member": "giftIdeas",
}
SELECT_FAMILY_ROWS = " UNION ALL ".join(
    ["SELECT families::text FROM families WHERE id = %(id)s"]
    + [
        f"SELECT {name}::text FROM {name} WHERE family_id = %(id)s"
        for name, table in Base.metadata.tables.items()
        if "family_id" in table.columns
    ]
)


def get_referenced_type(operation, location):
    if location[-1] != "id":
        return REFERENCED_TYPES[location[-1]]
    return next(record_type for record_type, path in RECORD_PATHS.items() if path in operation)


def build_request_naming(operation, location, row_id, owner):
    value = [row_id] if location[-1].endswith("Ids") else row_id
    return build_request(operation, owner).replace_inputs({location: value})


def find_secrets(secrets, text, sent_text=""):
    """Return the `secrets` in `text`, except those that the caller sent in `sent_text`."""
    return [secret for secret in secrets if secret in text and secret not in sent_text]


class TargetFamily:
    """A premium family with a record of every type, and records that `member` may not see."""

    def __init__(self, server, connection):
        self.connection = connection
        self.owner = server.create_owner()
        self.member = server.create_member(self.owner)
        self.id = read_json(self.owner.submit_receipt(create_receipt(days=30)))["id"]
        read_json(self.owner.patch("/me", displayName=SHARED_TEXT))
        read_json(self.owner.upload_photo())
        read_json(self.member.upload_photo())

        self.shared_ids = {name: self.create_record(name, SHARED_TEXT) for name in RECORD_PATHS}
        self.shared_ids["members"] = self.owner.id
        unshared_id = self.create_record("birthdays", PRIVATE_TEXT, shared=False)
        linked_id = self.create_record("birthdays", SHARED_TEXT, linkedUserId=self.member.id)
        self.private_ids = {
            "personal event": self.create_record("events", PRIVATE_TEXT, visibility="personal"),
            "unshared birthday": unshared_id,
            "gift idea of an unshared birthday": self.create_record(
                "giftIdeas", PRIVATE_TEXT, birthdayId=unshared_id
            ),
            "gift idea for the member": self.create_record(
                "giftIdeas", PRIVATE_TEXT, birthdayId=linked_id
            ),
        }
        self.private_secrets = [PRIVATE_TEXT, self.owner.email, *self.private_ids.values()]
        self.secrets = [SHARED_TEXT, self.id, *self.shared_ids.values(), *self.private_secrets]

    def create_record(self, record_type, text, **fields):
        record = self.owner.create_record(record_type, title=text, name=text, text=text, **fields)
        return record["id"]

    def read_rows(self):
        return sorted(self.connection.execute(SELECT_FAMILY_ROWS, {"id": self.id}))

    def assert_isolated(self, request, client, headers=None):
        """Send `request`, assert that it reveals and changes nothing here, and return its error."""
        rows = self.read_rows()
        response = request.send_as(client, headers)
        assert response.status_code < 500
        assert find_secrets(self.secrets, response.text, str(request)) == []
        assert self.read_rows() == rows
        return read_error(response) if response.is_error else None


@pytest.fixture(scope="module")
def family(server, connection):
    return TargetFamily(server, connection)


def test_production_app_has_no_route_outside_the_openapi_document_except_live(server):
    routes = [context.original_route for context in iter_route_contexts(server.http.app.routes)]

    served_operations = {
        f"{method} {route.path}" for route in routes for method in getattr(route, "methods", ["WS"])
    }

    assert served_operations == {*OPERATIONS, "WS /live"}


def test_production_app_has_no_dev_route():
    assert [operation for operation in OPERATIONS if "/dev" in operation] == []


def test_owner_sees_every_secret(family):
    assert find_secrets(family.secrets, family.owner.fetch_visible_text()) == family.secrets


@pytest.mark.parametrize("operation", OPERATIONS)
def test_anonymous_caller_reaches_only_public_operations(server, family, operation):
    error = family.assert_isolated(build_request(operation, family.owner), server.http)

    assert (error == (401, "unauthorized")) is (operation not in PUBLIC_OPERATIONS)


@pytest.fixture(scope="module")
def signed_out_owner(server, family):
    client = server.sign_in(family.owner.email)
    client.delete("/auth/session")
    return client


@pytest.mark.parametrize("operation", OPERATIONS)
def test_signed_out_owner_reaches_only_public_operations(family, signed_out_owner, operation):
    error = family.assert_isolated(build_request(operation, family.owner), signed_out_owner)

    assert (error == (401, "unauthorized")) is (operation not in PUBLIC_OPERATIONS)


@pytest.mark.parametrize("operation", OPERATIONS)
def test_removed_member_reaches_no_family_operation(server, family, operation):
    removed_member = server.create_member(family.owner)
    family.owner.remove_member(removed_member.id)

    error = family.assert_isolated(build_request(operation, family.owner), removed_member)

    assert (error == (403, "not_family_member")) is (operation in FAMILY_OPERATIONS)


@pytest.mark.parametrize("operation", OPERATIONS)
def test_member_of_another_family_reaches_no_family_operation(family, other_owner, operation):
    request = build_request(operation, family.owner)

    error = family.assert_isolated(request, other_owner, {"X-Family-Id": family.id})

    assert (error == (403, "not_family_member")) is (operation in FAMILY_OPERATIONS)


@pytest.mark.parametrize("operation", sorted(OWNER_OPERATIONS))
def test_non_owner_reaches_no_owner_operation(family, operation):
    error = family.assert_isolated(build_request(operation, family.owner), family.member)

    assert error == (403, "forbidden")


@pytest.mark.parametrize("operation", sorted(OWNER_OPERATIONS))
def test_owner_reaches_every_owner_operation(owner, operation):
    assert build_request(operation, owner).send_as(owner).is_success


@pytest.mark.parametrize("operation", sorted(FAMILY_OPERATIONS - OWNER_OPERATIONS))
def test_family_operation_serves_a_non_owner_without_private_records(family, operation):
    response = build_request(operation, family.member).send_as(family.member)

    assert response.is_success
    assert find_secrets(family.private_secrets, response.text) == []


@pytest.mark.parametrize("operation", sorted(PUBLIC_OPERATIONS | ACCOUNT_OPERATIONS))
def test_other_operation_reveals_no_personal_event_to_a_non_owner(server, family, operation):
    # Some of these operations end the caller's session, so each has its own caller.
    response = build_request(operation, family.owner).send_as(server.create_member(family.owner))

    assert response.status_code < 500
    assert family.private_ids["personal event"] not in response.text


def test_sync_activity_and_export_hold_no_private_record_of_another_member(family):
    text = family.member.fetch_visible_text()

    assert SHARED_TEXT in text
    assert find_secrets(family.private_secrets, text) == []


@pytest.mark.parametrize(("operation", "location"), ID_INPUTS, ids=format_test_id)
def test_id_of_another_family_gives_no_access(family, other_owner, operation, location):
    row_id = family.shared_ids[get_referenced_type(operation, location)]
    request = build_request_naming(operation, location, row_id, other_owner)

    error = family.assert_isolated(request, other_owner)

    if error is None:
        assert location[-1] in ("ownerId", "predecessorId", "seriesId")
        assert find_secrets(family.secrets, other_owner.fetch_visible_text(), row_id) == []


@pytest.mark.parametrize(
    ("operation", "location", "record_name"),
    [
        (operation, location, record_name)
        for operation, location in ID_INPUTS
        for record_name, record_type in PRIVATE_RECORD_TYPES.items()
        if record_type == get_referenced_type(operation, location)
    ],
    ids=format_test_id,
)
def test_id_of_a_private_record_gives_no_access(family, operation, location, record_name):
    record_id = family.private_ids[record_name]
    request = build_request_naming(operation, location, record_id, family.owner)

    response = request.send_as(family.member)

    assert find_secrets(family.private_secrets, response.text, record_id) == []
    assert response.status_code == 404 or record_id not in str(read_json(response))


@pytest.mark.parametrize(("record_name", "record_type"), PRIVATE_RECORD_TYPES.items())
def test_live_message_about_a_private_record_is_only_a_cursor(family, record_name, record_type):
    record = {"id": family.private_ids[record_name]}
    text = f"{PRIVATE_TEXT} {create_id()}"

    with connect_live(family.member) as websocket:
        family.owner.patch_record(record_type, record, title=text, name=text, text=text)

        assert websocket.receive_json() == {"cursor": family.member.fetch_cursor()}
