"""Store a sample of this release's database: `python -m tests.create_database_sample`."""

import json
import subprocess
from pathlib import Path

from dev.app import build_dev_settings
from dev.databases import migrate_database
from tests.api_client import RECORD_PATHS, create_receipt, read_json, run_server
from tests.databases import create_temporary_database

SAMPLE_DIRECTORY = Path(__file__).with_name("database_samples")


def add_sample_rows(server):
    """Fill every table, and return the users."""
    owner, member, former_member = (
        server.sign_in(f"{name}@example.com") for name in ("owner", "member", "former-member")
    )
    invite_code = read_json(owner.create_family())["inviteCode"]
    read_json(owner.submit_receipt(create_receipt(days=365)))
    read_json(owner.add_child())
    read_json(owner.upload_photo())
    for client in (member, former_member):
        read_json(client.join_family(invite_code))
        client.create_record("events", visibility="personal")
    former_member.remove_member(former_member.id)

    records = {record_type: owner.create_record(record_type) for record_type in RECORD_PATHS}
    read_json(member.patch_record("listItems", records["listItems"], bought=True, quantity=1.5))
    read_json(member.patch_record("tasks", records["tasks"], status="done"))
    read_json(owner.patch_record("birthdays", records["birthdays"], shared=False))
    birthday = {"id": records["giftIdeas"]["birthdayId"]}
    read_json(owner.patch_record("birthdays", birthday, linkedUserId=member.id))
    owner.delete_record("lists", records["lists"])
    server.request_code("invitee@example.com")
    return owner, member, former_member


def dump_database(database_url):
    """Return SQL without comments, psql commands and settings that vary between versions."""
    options = ["--inserts", "--no-owner", "--no-privileges", "--dbname", database_url]
    lines = subprocess.check_output(["pg_dump", *options], text=True).splitlines(keepends=True)
    return "".join(line for line in lines if not line.startswith(("--", "\\", "SET ", "\n")))


def main():
    with create_temporary_database() as database_url:
        migrate_database(database_url)
        settings = build_dev_settings(database_url, "https://kinweek.example.com")
        with run_server(settings) as server:
            clients = add_sample_rows(server)
            expected = {
                "cursor": clients[0].fetch_cursor(),
                "exports": {
                    client.email: read_json(client.get("/me/export")) for client in clients
                },
            }
        version = server.http.app.version
        (SAMPLE_DIRECTORY / f"{version}.sql").write_text(dump_database(database_url))
        (SAMPLE_DIRECTORY / f"{version}.json").write_text(json.dumps(expected, indent=2) + "\n")


if __name__ == "__main__":
    main()
