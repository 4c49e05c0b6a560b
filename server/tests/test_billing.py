import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec

from dev.fake_store import SIGNING_KEY
from kinweek import grant_premium
from tests.api_client import (
    advance_clock,
    create_id,
    create_receipt,
    get_timestamp,
    read_error,
    read_json,
    run_concurrently,
    run_server,
)

CLAIMS = {"transactionId": "1", "productId": "plus", "expiresAt": "2199-01-01T00:00:00Z"}


@pytest.fixture
def run_grant_command(database_url, monkeypatch):
    def run_command(*arguments):
        monkeypatch.setenv("DATABASE_URL", database_url)
        monkeypatch.setattr("sys.argv", ["grant_premium", *arguments])
        grant_premium.main()

    return run_command


def test_new_family_has_no_subscription(owner):
    page = owner.fetch_page()

    assert (page["subscriptionStatus"], page["family"]["premiumUntil"]) == ("none", None)


def test_purchase_reaches_every_member(owner, member):
    cursor = member.fetch_cursor()

    family = read_json(owner.submit_receipt(create_receipt(days=365)))

    assert family["premium"] is True
    assert member.fetch_page(since=cursor)["family"] == family


@pytest.mark.parametrize(
    ("days", "expected_status"), [(29, "active"), (31, "grace"), (34, "expired")]
)
def test_status_follows_the_clock_on_empty_pages(owner, days, expected_status):
    owner.submit_receipt(create_receipt(days=30))
    cursor = owner.fetch_cursor()

    with advance_clock(days=days):
        assert owner.fetch_page(since=cursor)["subscriptionStatus"] == expected_status


@pytest.mark.parametrize(
    "receipt",
    [
        pytest.param("not a receipt", id="malformed"),
        pytest.param(jwt.encode(CLAIMS, None, "none"), id="unsigned"),
        pytest.param(jwt.encode(CLAIMS, "key" * 11, "HS256"), id="another algorithm"),
        pytest.param(
            jwt.encode(CLAIMS, ec.generate_private_key(ec.SECP256R1()), "ES256"), id="another key"
        ),
        pytest.param(jwt.encode({"productId": "plus"}, SIGNING_KEY, "ES256"), id="missing claims"),
    ],
)
def test_forged_receipt_grants_nothing(owner, receipt):
    assert read_error(owner.submit_receipt(receipt)) == (400, "invalid_receipt")
    assert owner.fetch_family()["premium"] is False


def test_receipt_of_another_family_grants_nothing(owner, other_owner):
    receipt = create_receipt(days=365)
    other_owner.submit_receipt(receipt)

    assert read_error(owner.submit_receipt(receipt)) == (403, "forbidden")
    assert owner.fetch_family()["premium"] is False


def test_receipt_submitted_concurrently_goes_to_one_family(owner, other_owner):
    receipt = create_receipt(days=365)

    statuses = run_concurrently(
        lambda client: client.submit_receipt(receipt).status_code, [owner, other_owner]
    )

    assert sorted(statuses) == [200, 403]


def test_expired_receipt_grants_nothing(owner):
    family = read_json(owner.submit_receipt(create_receipt(days=-4)))

    assert family["premium"] is False
    assert owner.fetch_page()["subscriptionStatus"] == "expired"


def test_receipt_can_be_restored_after_its_family_is_deleted(owner):
    receipt = create_receipt(days=365)
    owner.submit_receipt(receipt)
    owner.delete("/family", confirmName="Home")
    owner.create_family()

    assert read_json(owner.submit_receipt(receipt))["premium"] is True


@pytest.mark.parametrize("is_same_transaction", [True, False])
def test_older_receipt_never_shortens_the_subscription(owner, is_same_transaction):
    claims = {"transaction_id": create_id()} if is_same_transaction else {}
    expected = read_json(owner.submit_receipt(create_receipt(days=365, **claims)))

    assert read_json(owner.submit_receipt(create_receipt(days=-30, **claims))) == expected


def test_renewal_extends_the_subscription(owner):
    transaction_id = create_id()
    owner.submit_receipt(create_receipt(days=1, transaction_id=transaction_id))

    response = owner.submit_receipt(create_receipt(days=366, transaction_id=transaction_id))

    assert read_json(response)["premiumUntil"] > get_timestamp(days=365)


def test_server_without_a_public_key_refuses_every_receipt(settings):
    with run_server(settings, billing_public_key=None) as server:
        response = server.create_owner().submit_receipt(create_receipt(days=365))

    assert read_error(response) == (400, "invalid_receipt")


def test_operator_command_grants_premium(owner, member, run_grant_command):
    cursor = owner.fetch_cursor()

    run_grant_command(member.email.upper())

    assert owner.fetch_page(since=cursor)["family"]["premium"] is True


def test_operator_command_adds_to_the_remaining_period(owner, run_grant_command):
    owner.submit_receipt(create_receipt(days=30))

    run_grant_command(owner.email, "--days", "10")

    assert get_timestamp(days=39) < owner.fetch_family()["premiumUntil"] < get_timestamp(days=41)


def test_operator_command_fails_for_a_user_without_family(user, run_grant_command):
    with pytest.raises(SystemExit, match=user.email):
        run_grant_command(user.email)
