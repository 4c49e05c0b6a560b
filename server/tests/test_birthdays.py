import pytest

from tests.api_client import (
    get_timestamp,
    list_ids,
    read_error,
    read_invalid_field,
    read_json,
)


@pytest.fixture
def birthday(owner, member):
    return owner.create_record("birthdays")


@pytest.fixture
def gift_idea(owner, birthday):
    return owner.create_record("giftIdeas", birthdayId=birthday["id"])


@pytest.fixture
def linked_birthday(owner, member):
    return owner.create_record("birthdays", linkedUserId=member.id)


@pytest.fixture
def hidden_gift_idea(owner, linked_birthday):
    return owner.create_record("giftIdeas", birthdayId=linked_birthday["id"])


@pytest.mark.parametrize("year", [None, 2016])
def test_leap_day_is_stored_unchanged(owner, year):
    birthday = owner.create_record("birthdays", month=2, day=29, year=year)

    assert (birthday["month"], birthday["day"], birthday["year"]) == (2, 29, year)


@pytest.mark.parametrize(("month", "day", "year"), [(2, 29, 2015), (2, 30, None), (4, 31, None)])
def test_impossible_date_is_refused(owner, month, day, year):
    response = owner.post_record("birthdays", month=month, day=day, year=year)

    assert read_invalid_field(response) == "day"


def test_year_that_makes_the_stored_date_impossible_is_refused(owner):
    birthday = owner.create_record("birthdays", month=2, day=29)

    assert read_invalid_field(owner.patch_record("birthdays", birthday, year=2015)) == "day"


def test_unshared_birthday_and_its_gift_ideas_reach_only_their_owner(owner, member):
    birthday = member.create_record("birthdays", shared=False)
    gift_idea = member.create_record("giftIdeas", birthdayId=birthday["id"])

    assert member.fetch_page()["giftIdeas"] == [gift_idea]
    assert birthday["id"] not in owner.fetch_visible_text()
    assert gift_idea["id"] not in owner.fetch_visible_text()


def test_gift_idea_cannot_be_added_to_the_unshared_birthday_of_another_member(owner, member):
    birthday = member.create_record("birthdays", shared=False)

    assert owner.post_record("giftIdeas", birthdayId=birthday["id"]).status_code == 404


def test_only_the_birthday_owner_changes_shared(member, birthday):
    assert read_error(member.patch_record("birthdays", birthday, shared=False)) == (
        403,
        "forbidden",
    )


def test_unsharing_removes_birthday_and_gift_ideas(owner, member, birthday, gift_idea):
    cursor = member.fetch_cursor()

    owner.patch_record("birthdays", birthday, shared=False)

    page = member.fetch_page(since=cursor)
    assert (page["birthdays"], page["giftIdeas"]) == ([], [])
    assert set(list_ids(page["removed"])) == {birthday["id"], gift_idea["id"]}


def test_sharing_again_sends_birthday_and_gift_ideas(owner, member, birthday, gift_idea):
    owner.patch_record("birthdays", birthday, shared=False)
    cursor = member.fetch_cursor()

    owner.patch_record("birthdays", birthday, shared=True)

    page = member.fetch_page(since=cursor)
    assert list_ids(page["birthdays"] + page["giftIdeas"]) == [birthday["id"], gift_idea["id"]]
    assert page["removed"] == []


def test_visibility_change_does_not_conflict_with_a_queued_gift_edit(owner, birthday, gift_idea):
    owner.patch_record("birthdays", birthday, shared=False)

    response = owner.patch_record(
        "giftIdeas", gift_idea, status="bought", updatedAt=get_timestamp(minutes=-5)
    )

    assert response.status_code == 200


def test_linking_removes_gift_ideas_from_the_linked_member(owner, member, birthday, gift_idea):
    cursor = member.fetch_cursor()

    owner.patch_record("birthdays", birthday, linkedUserId=member.id)

    page = member.fetch_page(since=cursor)
    assert (list_ids(page["birthdays"]), list_ids(page["removed"])) == (
        [birthday["id"]],
        [gift_idea["id"]],
    )
    assert gift_idea["text"] not in member.fetch_visible_text()


def test_linking_hides_gift_ideas_that_were_deleted_before(owner, member, birthday, gift_idea):
    owner.delete_record("giftIdeas", gift_idea)
    owner.patch_record("birthdays", birthday, linkedUserId=member.id)

    read_json(owner.restore_record("giftIdeas", gift_idea))

    assert gift_idea["text"] not in member.fetch_visible_text()


def test_unlinking_sends_the_gift_ideas(owner, member, linked_birthday, hidden_gift_idea):
    cursor = member.fetch_cursor()

    owner.patch_record("birthdays", linked_birthday, linkedUserId=None)

    assert list_ids(member.fetch_page(since=cursor)["giftIdeas"]) == [hidden_gift_idea["id"]]


def test_gift_idea_is_hidden_only_from_the_linked_member(server, owner, member, hidden_gift_idea):
    assert server.invite_member(owner).fetch_page()["giftIdeas"] == [hidden_gift_idea]
    assert hidden_gift_idea["id"] not in member.fetch_visible_text()


def test_unsharing_does_not_reveal_a_hidden_gift_idea(
    owner, member, linked_birthday, hidden_gift_idea
):
    owner.patch_record("birthdays", linked_birthday, shared=False)

    assert list_ids(member.fetch_page()["removed"]) == [linked_birthday["id"]]


def test_deletion_does_not_reveal_a_hidden_gift_idea(
    owner, member, linked_birthday, hidden_gift_idea
):
    owner.delete_record("birthdays", linked_birthday)

    assert list_ids(member.fetch_page()["removed"]) == [linked_birthday["id"]]


def test_rejoining_does_not_reveal_a_hidden_gift_idea(owner, member, hidden_gift_idea):
    member.remove_member(member.id)

    member.join_family(owner.fetch_family()["inviteCode"])

    assert hidden_gift_idea["id"] not in member.fetch_visible_text()


def test_leaving_with_an_own_birthday_does_not_reveal_its_hidden_gift_ideas(owner, member):
    birthday = member.create_record("birthdays", linkedUserId=member.id)
    gift_idea = owner.create_record("giftIdeas", birthdayId=birthday["id"])
    member.patch_record("birthdays", birthday, shared=False)
    member.remove_member(member.id)

    member.create_family()

    assert gift_idea["text"] not in member.fetch_visible_text()


def test_hidden_gift_idea_does_not_exist_for_the_linked_member(member, hidden_gift_idea):
    responses = [
        member.post_record("giftIdeas", id=hidden_gift_idea["id"]),
        member.patch_record("giftIdeas", hidden_gift_idea, status="bought"),
        member.delete_record("giftIdeas", hidden_gift_idea),
        member.restore_record("giftIdeas", hidden_gift_idea),
    ]

    assert [read_error(response) for response in responses] == [(404, "not_found")] * 4


def test_linked_member_cannot_change_the_link(member, linked_birthday):
    response = member.patch_record("birthdays", linked_birthday, linkedUserId=None)

    assert read_error(response) == (403, "forbidden")


def test_linked_member_can_edit_other_fields(member, linked_birthday):
    response = member.patch_record(
        "birthdays", linked_birthday, year=1984, linkedUserId=member.id, shared=True
    )

    assert read_json(response)["year"] == 1984


def test_linked_member_cannot_add_gift_ideas(member, linked_birthday):
    response = member.post_record("giftIdeas", birthdayId=linked_birthday["id"])

    assert read_error(response) == (403, "forbidden")


def test_link_to_a_user_of_another_family_is_refused(owner, other_owner):
    response = owner.post_record("birthdays", linkedUserId=other_owner.id)

    assert read_invalid_field(response) == "linkedUserId"


@pytest.mark.parametrize(
    "changes", [{"shared": True}, {"linkedUserId": None}], ids=["sharing", "unlinking"]
)
def test_new_viewer_of_a_birthday_cannot_read_its_deleted_gift_idea(owner, member, changes):
    fields = {"shared": False} if "shared" in changes else {"linkedUserId": member.id}
    birthday = owner.create_record("birthdays", **fields)
    gift_idea = owner.create_record("giftIdeas", birthdayId=birthday["id"])
    owner.delete_record("giftIdeas", gift_idea)

    owner.patch_record("birthdays", birthday, **changes)

    assert gift_idea["id"] not in member.fetch_visible_text()
    assert read_error(member.restore_record("giftIdeas", gift_idea)) == (404, "not_found")


def test_gift_idea_restored_after_unlinking_is_shared(
    owner, member, linked_birthday, hidden_gift_idea
):
    owner.delete_record("giftIdeas", hidden_gift_idea)
    owner.patch_record("birthdays", linked_birthday, linkedUserId=None)

    owner.restore_record("giftIdeas", hidden_gift_idea)

    assert list_ids(member.fetch_page()["giftIdeas"]) == [hidden_gift_idea["id"]]


def test_member_cannot_restore_their_gift_idea_after_unsharing(owner, member, birthday, gift_idea):
    member.delete_record("giftIdeas", gift_idea)

    owner.patch_record("birthdays", birthday, shared=False)

    assert read_error(member.restore_record("giftIdeas", gift_idea)) == (404, "not_found")
