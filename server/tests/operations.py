"""Every operation of the OpenAPI document, with its inputs and a valid request."""

import json
from copy import deepcopy
from dataclasses import dataclass, field
from urllib.parse import quote, urlencode

from kinweek.app import build_api
from tests.account_factory import create_email
from tests.api_client import JPEG_CONTENT, RECORD_PATHS, create_receipt, get_timestamp, read_json

DOCUMENT = build_api().openapi()
OPERATIONS = {
    f"{method.upper()} {path}": definition
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
}
PROFILE = {"displayName": "Noor", "colour": "#4CBF73"}


@dataclass
class ApiRequest:
    operation: str = ""
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: dict | None = None
    files: dict | None = None

    def replace_inputs(self, values_by_location):
        """Return a changed copy. A location is a tuple such as ("body", "events", 0, "title")."""
        request = deepcopy(self)
        for location, value in values_by_location.items():
            container = vars(request)
            for key in location[:-1]:
                container = container[key]
            container[location[-1]] = value
        return request

    def send_as(self, client, headers=None):
        """Encodes by itself, because the HTTP client refuses NaN and lone surrogates."""
        method, path_template = self.operation.split()
        segments = {
            name: quote(str(value), safe="", errors="surrogatepass")
            for name, value in self.path.items()
        }
        url = f"{path_template.format(**segments)}?{urlencode(self.query, errors='surrogatepass')}"
        if self.body is None:
            return client.request(method, url, headers=headers, files=self.files)
        headers = {"Content-Type": "application/json", **(headers or {})}
        return client.request(method, url, headers=headers, content=json.dumps(self.body))


def resolve_schema(schema):
    """Return `schema` without its reference or its null alternative."""
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def iterate_fields(schema, location):
    schema = resolve_schema(schema)
    if "properties" in schema:
        for name, property_schema in schema["properties"].items():
            yield from iterate_fields(property_schema, (*location, name))
    elif "$ref" in schema.get("items", {}):
        yield from iterate_fields(schema["items"], (*location, 0))
    else:
        yield location, schema


def get_input_schemas(operation):
    """Return the JSON schema of each parameter and JSON body field of `operation`, by location."""
    definition = OPERATIONS[operation]
    schemas = {
        (parameter["in"], parameter["name"]): resolve_schema(parameter["schema"])
        for parameter in definition.get("parameters", [])
    }
    if content := definition.get("requestBody", {}).get("content", {}).get("application/json"):
        schemas.update(iterate_fields(content["schema"], ("body",)))
    return schemas


def define_record_requests(record_type):
    path = RECORD_PATHS[record_type]

    def build_create(owner):
        return ApiRequest(body=owner.build_body(record_type))

    def build_update(owner):
        record = owner.create_record(record_type)
        return ApiRequest(path={"id": record["id"]}, body={"updatedAt": get_timestamp()})

    def build_delete(owner):
        record = owner.create_record(record_type)
        return ApiRequest(path={"id": record["id"]}, query={"updatedAt": get_timestamp()})

    def build_restore(owner):
        record = owner.create_record(record_type)
        owner.delete_record(record_type, record)
        return ApiRequest(path={"id": record["id"]})

    return {
        f"POST {path}": build_create,
        f"PATCH {path}/{{id}}": build_update,
        f"DELETE {path}/{{id}}": build_delete,
        f"POST {path}/{{id}}/restore": build_restore,
    }


def create_child_path(owner):
    return {"userId": read_json(owner.add_child())["id"]}


REQUEST_BUILDERS = {
    "POST /auth/code": lambda owner: ApiRequest(body={"email": create_email()}),
    "POST /auth/verify": lambda owner: ApiRequest(body={"email": owner.email, "code": "004217"}),
    "PATCH /me": lambda owner: ApiRequest(body={**PROFILE}),
    "PUT /me/photo": lambda owner: ApiRequest(files={"file": ("photo", JPEG_CONTENT)}),
    "POST /families": lambda owner: ApiRequest(body={"name": "Cabin", **PROFILE}),
    "POST /families/join": lambda owner: ApiRequest(body={"code": "000000", **PROFILE}),
    "PATCH /family": lambda owner: ApiRequest(body={"name": "Cabin"}),
    "DELETE /family": lambda owner: ApiRequest(query={"confirmName": "Home"}),
    "PUT /family/owner": lambda owner: ApiRequest(body={"userId": owner.id}),
    "POST /family/children": lambda owner: ApiRequest(body={**PROFILE}),
    "PATCH /family/children/{userId}": lambda owner: ApiRequest(
        path=create_child_path(owner), body={**PROFILE}
    ),
    "DELETE /family/members/{userId}": lambda owner: ApiRequest(path=create_child_path(owner)),
    "GET /family/members/{userId}/photo": lambda owner: ApiRequest(path={"userId": owner.id}),
    "POST /billing/purchases": lambda owner: ApiRequest(body={"receipt": create_receipt(days=1)}),
    "POST /events/batch": lambda owner: ApiRequest(body={"events": [owner.build_body("events")]}),
    "POST /push": lambda owner: ApiRequest(
        body={"userIds": [owner.id], "payload": {"taskId": owner.create_record("tasks")["id"]}}
    ),
    "GET /invite/{code}": lambda owner: ApiRequest(path={"code": "000000"}),
}
for synced_type in RECORD_PATHS:
    REQUEST_BUILDERS |= define_record_requests(synced_type)


def build_request(operation, owner):
    """Return a well-formed request, after creating what it refers to in the family of `owner`."""
    request = REQUEST_BUILDERS[operation](owner) if operation in REQUEST_BUILDERS else ApiRequest()
    request.operation = operation
    return request


def format_test_id(value):
    return ".".join(map(str, value)) if isinstance(value, tuple) else ascii(value).strip("'")[:40]
