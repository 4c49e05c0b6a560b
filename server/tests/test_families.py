import re

import pytest
from psycopg import sql

from kinweek.models import Base
from tests.api_client import (
    RECORD_PATHS,
    advance_clock,
    create_receipt,
    list_ids,
    read_error,
    read_invalid_field,
    read_json,
    run_concurrently,
    run_server,
)


@pytest.fixture
def invite_code(owner):
    return owner.fetch_family()["inviteCode"]


@pytest.fixture
def owner(server):
    """Unlike the shared fixtures, this one and `member` go through the routes under test."""
    owner = server.create_user()
    read_json(owner.create_family())
    return owner


@pytest.fixture
def member(server, owner):
    return server.invite_member(owner)


def test_new_family_has_its_creator_as_owner_and_only_member(user):
    family = read_json(user.create_family())

    page = user.fetch_page()
    assert page["family"] == family
    assert (family["name"], family["ownerId"], family["premium"]) == ("Home", user.id, False)
    assert page["members"] == [
        {
            "id": user.id,
            "displayName": "Maya",
            "colour": "#4F9DF5",
            "isChild": False,
            "photoVersion": None,
        }
    ]


def test_family_carries_the_configured_addresses(owner, invite_code):
    family = owner.fetch_family()

    assert family["inviteUrl"] == f"https://kinweek.example.com/invite/{invite_code}"
    assert family["supportContact"] == "support@example.com"


@pytest.mark.parametrize("name", ["", " ", "n" * 41])
def test_family_name_has_one_to_forty_characters(user, name):
    assert read_invalid_field(user.create_family(name)) == "name"


def test_user_creates_one_family_under_concurrent_requests(user):
    statuses = run_concurrently(lambda _: user.create_family().status_code, range(4))

    assert sorted(statuses) == [200, 403, 403, 403]


def test_member_cannot_join_a_second_family(other_owner, invite_code):
    assert read_error(other_owner.join_family(invite_code)) == (403, "forbidden")


def test_repeated_join_succeeds(member, invite_code):
    assert read_json(member.join_family(invite_code))["usage"]["members"] == 2


def test_join_reaches_the_other_members(owner, user, invite_code):
    cursor = owner.fetch_cursor()

    user.join_family(invite_code)

    assert list_ids(owner.fetch_page(since=cursor)["members"]) == [owner.id, user.id]


def test_members_stay_in_joining_order(owner, child_id, member):
    owner.patch("/me", displayName="Zoe")

    assert list_ids(owner.fetch_page()["members"]) == [owner.id, child_id, member.id]


def test_invite_code_has_no_look_alike_characters(invite_code):
    assert re.fullmatch(r"[2-9A-HJKMNP-Z]{6}", invite_code)


def test_invite_code_ignores_case_spaces_and_hyphens(user, invite_code):
    assert user.join_family(f" {invite_code[:3]} - {invite_code[3:]} ".lower()).status_code == 200


def test_wrong_invite_code_is_refused(user):
    assert read_error(user.join_family("000000")) == (400, "invalid_code")


@pytest.mark.parametrize(("days", "expected_status"), [(6.9, 200), (7.1, 400)])
def test_invite_code_expires_after_seven_days(user, invite_code, days, expected_status):
    with advance_clock(days=days):
        assert user.join_family(invite_code).status_code == expected_status


def test_regenerating_revokes_the_old_code(owner, user, invite_code):
    owner.post("/family/invite-code")

    assert read_error(user.join_family(invite_code)) == (400, "invalid_code")


def test_regenerated_code_has_a_new_expiry(owner, user):
    with advance_clock(days=8):
        family = read_json(owner.post("/family/invite-code"))

        assert user.join_family(family["inviteCode"]).status_code == 200


@pytest.mark.parametrize(("failure_count", "expected_status"), [(9, 200), (10, 429)])
def test_failed_joins_are_limited_per_account(user, invite_code, failure_count, expected_status):
    for _ in range(failure_count):
        user.join_family("000000")

    assert user.join_family(invite_code).status_code == expected_status


def test_failed_joins_are_limited_per_client_address(settings, invite_code):
    with run_server(
        settings, client_address="192.0.2.9", daily_failed_joins_per_address=1
    ) as server:
        server.create_user().join_family("000000")

        assert read_error(server.create_user().join_family(invite_code)) == (429, "rate_limited")


def test_rename_reaches_the_other_members(owner, member):
    cursor = member.fetch_cursor()

    owner.patch("/family", name="The Parkers")

    assert member.fetch_page(since=cursor)["family"]["name"] == "The Parkers"


def test_only_the_owner_manages_the_family(owner, member, child_id):
    responses = [
        member.patch("/family", name="Renamed"),
        member.post("/family/invite-code"),
        member.put("/family/owner", userId=member.id),
        member.remove_member(owner.id),
        member.remove_member(child_id),
        member.submit_receipt(create_receipt(days=365)),
        member.delete("/family", confirmName="Home"),
    ]

    assert {read_error(response) for response in responses} == {(403, "forbidden")}


def test_transfer_moves_the_owner_rights(owner, member):
    read_json(owner.put("/family/owner", userId=member.id))

    assert member.patch("/family", name="Renamed").status_code == 200
    assert owner.patch("/family", name="Renamed").status_code == 403


def test_child_cannot_own_the_family(owner, child_id):
    assert read_error(owner.put("/family/owner", userId=child_id)) == (403, "forbidden")


def test_transfer_to_a_non_member_is_refused(owner, user):
    assert read_error(owner.put("/family/owner", userId=user.id)) == (404, "not_found")


def test_any_member_can_edit_a_child(owner, member, child_id):
    cursor = owner.fetch_cursor()

    child = read_json(member.patch(f"/family/children/{child_id}", displayName="Leon"))

    assert (child["displayName"], child["colour"], child["isChild"]) == ("Leon", "#4CBF73", True)
    assert child in owner.fetch_page(since=cursor)["members"]


def test_adult_cannot_be_edited_as_a_child(owner, member):
    assert owner.patch(f"/family/children/{member.id}", displayName="Leon").status_code == 404


def test_child_of_another_family_cannot_be_edited(other_owner, child_id):
    assert other_owner.patch(f"/family/children/{child_id}", displayName="Leon").status_code == 404


def test_deletion_needs_the_family_name(owner):
    assert read_invalid_field(owner.delete("/family", confirmName="House")) == "confirmName"


def test_deletion_accepts_the_name_as_a_keyboard_types_it(user):
    user.create_family("Maya's home")

    response = user.delete("/family", confirmName="maya\N{RIGHT SINGLE QUOTATION MARK}s Home ")

    assert response.status_code == 204


def test_deletion_leaves_no_row_of_the_family(owner, child_id, connection):
    family = read_json(owner.submit_receipt(create_receipt(days=365)))
    for record_type in RECORD_PATHS:
        owner.create_record(record_type)

    owner.delete("/family", confirmName="Home")

    for table in Base.metadata.tables.values():
        if "family_id" in table.columns:
            query = sql.SQL("SELECT 1 FROM {} WHERE family_id = %s").format(
                sql.Identifier(table.name)
            )
            assert connection.execute(query, [family["id"]]).rowcount == 0, table.name
    assert connection.execute("SELECT 1 FROM users WHERE id = %s", [child_id]).rowcount == 0


def test_deletion_leaves_members_signed_in_without_a_family(owner, member):
    owner.delete("/family", confirmName="Home")

    assert read_error(member.get("/sync")) == (403, "not_family_member")
    assert read_json(member.get("/me"))["familyId"] is None


def test_deletion_keeps_the_private_records_of_other_members(owner, member):
    member.create_record("events", title="Therapy", visibility="personal")
    owner.delete("/family", confirmName="Home")

    member.create_family()

    assert [event["title"] for event in member.fetch_page()["events"]] == ["Therapy"]
