"""HTTP helpers that act as one signed-in user."""

import io
import re
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import time_machine
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from PIL import Image

from dev.fake_store import ReceiptRequest, sign_receipt
from dev.mail_log import MailLog
from kinweek.app import create_app
from kinweek.clock import format_instant
from tests.account_factory import AccountFactory

RECORD_PATHS = {
    "events": "/events",
    "tasks": "/tasks",
    "lists": "/lists",
    "listItems": "/list-items",
    "birthdays": "/birthdays",
    "giftIdeas": "/gift-ideas",
    "calendarFeeds": "/calendar-feeds",
}
REQUIRED_FIELDS = {
    "events": {
        "title": "Dentist",
        "start": "2027-01-11T08:00:00.000Z",
        "end": "2027-01-11T09:00:00.000Z",
    },
    "tasks": {"title": "Take the bins out"},
    "lists": {"name": "Weekly shop"},
    "listItems": {"name": "Eggs"},
    "birthdays": {"name": "Rosa", "month": 1, "day": 16},
    "giftIdeas": {"text": "Photo book"},
    "calendarFeeds": {"name": "School", "url": "https://example.com/a.ics", "colour": "#4CBF73"},
}
PARENTS = {"listItems": ("listId", "lists"), "giftIdeas": ("birthdayId", "birthdays")}
POLL_INTERVAL_SECONDS = 0.02


def create_id():
    return str(uuid4())


def get_timestamp(**offset):
    """Return the current time plus `offset` (timedelta arguments), formatted like the app does."""
    return format_instant(datetime.now(UTC) + timedelta(**offset))


def advance_clock(**offset):
    """Return a context in which the server's clock, but not PostgreSQL's, is moved by `offset`."""
    return time_machine.travel(datetime.now(UTC).timestamp() + timedelta(**offset).total_seconds())


def wait_until(condition, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        assert time.monotonic() < deadline, f"condition is false after {timeout_seconds} seconds"
        time.sleep(POLL_INTERVAL_SECONDS)


def run_concurrently(function, arguments):
    with ThreadPoolExecutor(max_workers=len(arguments)) as executor:
        return list(executor.map(function, arguments))


def read_json(response):
    assert response.status_code == 200, response.text
    return response.json()


def read_error(response):
    return response.status_code, response.json()["code"]


def read_invalid_field(response):
    assert read_error(response) == (422, "validation_failed")
    return response.json()["field"]


def list_ids(records):
    return [record["id"] for record in records]


def create_receipt(days, **claims):
    return sign_receipt(
        ReceiptRequest(
            product_id="kinweek_plus_yearly", expires_at=get_timestamp(days=days), **claims
        )
    )


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


JPEG_CONTENT = encode_image(Image.new("RGB", (600, 400), "red"))


@contextmanager
def connect_live(client):
    """Open an authenticated connection and consume its initial cursor."""
    with client.http.websocket_connect("/live") as websocket:
        websocket.send_json({"token": client.token})
        websocket.receive_json()
        yield websocket


def receive_close_code(websocket):
    try:
        while True:
            websocket.receive_json()
    except WebSocketDisconnect as disconnect:
        return disconnect.code


class UserClient:
    def __init__(self, http, token, user_id, email):
        self.http = http
        self.token = token
        self.id = user_id
        self.email = email

    def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.http.request(method, path, headers=headers, **options)

    def get(self, path, **parameters):
        return self.request("GET", path, params=parameters)

    def delete(self, path, **parameters):
        return self.request("DELETE", path, params=parameters)

    def post(self, path, **body):
        return self.request("POST", path, json=body)

    def put(self, path, **body):
        return self.request("PUT", path, json=body)

    def patch(self, path, **body):
        return self.request("PATCH", path, json=body)

    def fetch_page(self, **parameters):
        return read_json(self.get("/sync", **parameters))

    def fetch_cursor(self):
        return self.fetch_page()["cursor"]

    def fetch_family(self):
        return self.fetch_page()["family"]

    def fetch_record(self, record_type, record):
        return next(row for row in self.fetch_page()[record_type] if row["id"] == record["id"])

    def fetch_activity(self, **parameters):
        return read_json(self.get("/activity", **parameters))["entries"]

    def fetch_visible_text(self):
        return str([read_json(self.get(path)) for path in ("/sync", "/activity", "/me/export")])

    def create_family(self, name="Home"):
        return self.post("/families", name=name, displayName="Maya", colour="#4F9DF5")

    def join_family(self, code):
        return self.post("/families/join", code=code, displayName="Tom", colour="#F5A13D")

    def add_child(self):
        return self.post("/family/children", displayName="Leo", colour="#4CBF73")

    def remove_member(self, user_id):
        return self.delete(f"/family/members/{user_id}")

    def upload_photo(self, content=JPEG_CONTENT):
        return self.request("PUT", "/me/photo", files={"file": ("photo", content)})

    def submit_receipt(self, receipt):
        return self.post("/billing/purchases", receipt=receipt)

    def build_body(self, record_type, **fields):
        """Return a create body dated an hour ago. Creates the parent unless `fields` names one."""
        if record_type in PARENTS:
            parent_field, parent_type = PARENTS[record_type]
            fields[parent_field] = fields.get(parent_field) or self.create_record(parent_type)["id"]
        defaults = {"id": create_id(), "updatedAt": get_timestamp(hours=-1)}
        return defaults | REQUIRED_FIELDS[record_type] | fields

    def post_record(self, record_type, **fields):
        return self.post(RECORD_PATHS[record_type], **self.build_body(record_type, **fields))

    def create_record(self, record_type, **fields):
        return read_json(self.post_record(record_type, **fields))

    def patch_record(self, record_type, record, **fields):
        path = f"{RECORD_PATHS[record_type]}/{record['id']}"
        return self.patch(path, **{"updatedAt": get_timestamp(), **fields})

    def delete_record(self, record_type, record, **parameters):
        path = f"{RECORD_PATHS[record_type]}/{record['id']}"
        return self.delete(path, **{"updatedAt": get_timestamp(), **parameters})

    def restore_record(self, record_type, record, **parameters):
        path = f"{RECORD_PATHS[record_type]}/{record['id']}/restore"
        return self.request("POST", path, params=parameters)

    def import_events(self, count, **fields):
        events = [self.build_body("events", **fields) for _ in range(count)]
        return self.post("/events/batch", events=events)


class Server:
    def __init__(self, http, mailer):
        self.accounts = AccountFactory(http.app.state.context.settings)
        self.http = http
        self.mailer = mailer

    def post_code_request(self, email):
        return self.http.post("/auth/code", json={"email": email})

    def request_code(self, email):
        assert self.post_code_request(email).status_code == 204
        return re.search(r"\d{6}", self.mailer.list_mails(email)[0].body).group()

    def verify_code(self, email, code):
        return self.http.post("/auth/verify", json={"email": email, "code": code})

    def sign_in(self, email):
        result = read_json(self.verify_code(email, self.request_code(email)))
        return UserClient(self.http, result["token"], result["user"]["id"], email)

    def create_user(self):
        return UserClient(self.http, *self.accounts.insert_user())

    def create_owner(self):
        return UserClient(self.http, *self.accounts.insert_owner())

    def create_member(self, owner):
        return UserClient(self.http, *self.accounts.insert_member(owner.id))

    def invite_member(self, owner):
        """Like `create_member`, but through the join route, with all of its side effects."""
        member = self.create_user()
        read_json(member.join_family(owner.fetch_family()["inviteCode"]))
        return member


@contextmanager
def run_server(settings, mailer=None, client_address="127.0.0.1", **overrides):
    """Run the production app in this process, with `overrides` applied to `settings`."""
    mailer = mailer or MailLog()
    app = create_app(settings.model_copy(update=overrides), mailer)
    with TestClient(
        app, client=(client_address, 50_000), backend_options={"use_uvloop": True}
    ) as http:
        yield Server(http, mailer)
