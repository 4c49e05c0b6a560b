import pytest

from tests.api_client import (
    get_timestamp,
    read_error,
    read_json,
    run_concurrently,
)


@pytest.fixture
def item(owner):
    return owner.create_record("listItems")


def test_two_shoppers_are_each_recorded_as_buyer(owner, member, item):
    jam = owner.create_record("listItems", listId=item["listId"], name="Jam")

    run_concurrently(
        lambda pair: pair[0].patch_record("listItems", pair[1], bought=True),
        [(owner, item), (member, jam)],
    )

    buyers = {item["name"]: item["boughtBy"] for item in owner.fetch_page()["listItems"]}
    assert buyers == {"Eggs": owner.id, "Jam": member.id}


def test_unbuying_clears_the_buyer(owner):
    item = owner.create_record("listItems", bought=True)

    updated = read_json(owner.patch_record("listItems", item, bought=False))

    assert (item["boughtBy"], updated["boughtBy"]) == (owner.id, None)


def test_tick_and_older_quantity_edit_both_survive(owner, member, item):
    member.patch_record("listItems", item, bought=True)

    item = read_json(
        owner.patch_record("listItems", item, quantity=12, updatedAt=get_timestamp(minutes=-5))
    )

    assert (item["boughtBy"], item["quantity"]) == (member.id, 12)


def test_offline_buy_and_clear_leaves_the_unbought_item(owner, member, item):
    bought_items = [owner.create_record("listItems", listId=item["listId"]) for _ in range(2)]

    for bought_item in bought_items:
        member.patch_record(
            "listItems", bought_item, bought=True, updatedAt=get_timestamp(minutes=-9)
        )
    for bought_item in bought_items:
        member.delete_record("listItems", bought_item, updatedAt=get_timestamp(minutes=-8))

    assert owner.fetch_page()["listItems"] == [item]


def test_moved_item_outlives_its_first_list(owner, item):
    target_list = owner.create_record("lists")
    owner.patch_record("listItems", item, listId=target_list["id"])

    owner.delete_record("lists", {"id": item["listId"]})

    assert owner.fetch_record("listItems", item)["listId"] == target_list["id"]


def test_item_cannot_move_to_another_family(owner, other_owner, item):
    target_list = other_owner.create_record("lists")

    response = owner.patch_record("listItems", item, listId=target_list["id"])

    assert read_error(response) == (404, "not_found")


def test_item_stays_when_the_target_list_is_deleted(owner, item):
    target_list = owner.create_record("lists")
    owner.delete_record("lists", target_list)

    response = owner.patch_record("listItems", item, listId=target_list["id"])

    assert read_error(response) == (409, "record_deleted")
    assert owner.fetch_page()["listItems"] == [item]
