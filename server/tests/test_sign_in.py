import jwt
import pytest
from pydantic import SecretStr

from kinweek.services import sign_in
from tests.account_factory import create_email
from tests.api_client import (
    advance_clock,
    read_error,
    read_invalid_field,
    read_json,
    run_concurrently,
    run_server,
)

WRONG_CODE = "0000000"


@pytest.fixture
def email():
    return create_email()


def submit_wrong_codes(server, email, count):
    for _ in range(count):
        server.verify_code(email, WRONG_CODE)


def test_first_sign_in_creates_user_with_defaults(server, email):
    user = server.sign_in(email)

    assert read_json(user.get("/me")) == {
        "id": user.id,
        "authId": user.email,
        "displayName": "",
        "colour": "#4F9DF5",
        "familyId": None,
        "pushEnabled": True,
        "changeAlertsEnabled": True,
        "defaultReminderOffset": None,
        "defaultVisibility": "shared",
        "photoVersion": None,
    }


def test_email_is_compared_without_case_or_surrounding_spaces(server, user):
    code = server.request_code(f" {user.email.upper()} ")

    result = read_json(server.verify_code(user.email, code))

    assert result["user"]["id"] == user.id


def test_code_request_does_not_reveal_whether_account_exists(server, user, email):
    responses = [server.post_code_request(address) for address in (user.email, email)]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2


@pytest.mark.parametrize(
    "address",
    ["", "noor", "noor@", "a@example.com\r\nBcc: b@example.com", "=?utf-8?q?noor?=@example.com"],
)
def test_malformed_email_is_refused(server, address):
    assert read_invalid_field(server.post_code_request(address)) == "email"


@pytest.mark.parametrize(
    ("typed_code", "expected_status"),
    [("004217", 200), (" 004 217 ", 200), ("004-217\n", 200), ("4217", 400), ("", 400)],
)
def test_code_ignores_separators_but_not_leading_zeros(
    server, email, monkeypatch, typed_code, expected_status
):
    monkeypatch.setattr(sign_in.secrets, "randbelow", lambda _: 4217)
    server.request_code(email)

    assert server.verify_code(email, typed_code).status_code == expected_status


def test_wrong_code_is_refused_with_the_specified_message(server, email):
    server.request_code(email)

    response = server.verify_code(email, WRONG_CODE)

    assert response.json() == {"code": "invalid_code", "message": "Code invalid or expired"}


def test_code_does_not_work_for_another_email(server, email):
    code = server.request_code(email)

    assert read_error(server.verify_code(create_email(), code)) == (400, "invalid_code")


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (11, 400)])
def test_code_expires_after_ten_minutes(server, email, minutes, expected_status):
    code = server.request_code(email)

    with advance_clock(minutes=minutes):
        assert server.verify_code(email, code).status_code == expected_status


@pytest.mark.parametrize(("index", "expected_status"), [(0, 400), (1, 200), (2, 200)])
def test_only_the_two_newest_codes_work(server, email, index, expected_status):
    codes = [server.request_code(email) for _ in range(3)]

    assert server.verify_code(email, codes[index]).status_code == expected_status


def test_success_consumes_both_codes(server, email):
    codes = [server.request_code(email) for _ in range(2)]

    read_json(server.verify_code(email, codes[0]))

    assert [server.verify_code(email, code).status_code for code in codes] == [400, 400]


def test_code_works_once_under_concurrent_requests(server, email):
    code = server.request_code(email)

    statuses = run_concurrently(lambda _: server.verify_code(email, code).status_code, range(8))

    assert sorted(statuses) == [200] + [400] * 7


def test_stored_code_is_useless_without_the_secret_key(server, settings, email):
    code = server.request_code(email)

    with run_server(settings, secret_key=SecretStr("another" * 5)) as other_server:
        assert other_server.verify_code(email, code).status_code == 400


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_five_wrong_codes_lock_the_address(server, email, failure_count, expected_status):
    code = server.request_code(email)
    submit_wrong_codes(server, email, failure_count)

    assert server.verify_code(email, code).status_code == expected_status


def test_concurrent_wrong_codes_are_all_counted(server, email):
    code = server.request_code(email)

    run_concurrently(lambda _: server.verify_code(email, WRONG_CODE), range(5))

    assert server.verify_code(email, code).status_code == 400


@pytest.mark.parametrize(("minutes", "expected_status"), [(4, 400), (6, 200)])
def test_lockout_lasts_five_minutes(server, email, minutes, expected_status):
    code = server.request_code(email)
    submit_wrong_codes(server, email, 5)

    with advance_clock(minutes=minutes):
        assert server.verify_code(email, code).status_code == expected_status


def test_new_code_does_not_reset_the_failure_count(server, email):
    server.request_code(email)
    submit_wrong_codes(server, email, 4)
    code = server.request_code(email)
    submit_wrong_codes(server, email, 1)

    assert server.verify_code(email, code).status_code == 400


@pytest.mark.parametrize(("hours", "expected_status"), [(23, 400), (25, 200)])
def test_twenty_wrong_codes_lock_the_address_for_the_day(server, email, hours, expected_status):
    for hour in range(4):
        with advance_clock(hours=hour):
            server.request_code(email)
            submit_wrong_codes(server, email, 5)

    with advance_clock(hours=hours):
        assert server.verify_code(email, server.request_code(email)).status_code == expected_status


def test_sixth_code_request_in_an_hour_is_rate_limited(server, email):
    for _ in range(5):
        server.request_code(email)

    response = server.post_code_request(email)

    assert read_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 3600


def test_code_request_limit_resets_after_an_hour(server, email):
    for _ in range(5):
        server.request_code(email)

    with advance_clock(minutes=61):
        assert server.post_code_request(email).status_code == 204


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.2", "192.0.2.3", 204),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("::ffff:192.0.2.4", "::ffff:192.0.2.5", 204),
    ],
)
def test_code_requests_are_limited_per_client_address(
    settings, first_address, second_address, expected_status
):
    for address in (first_address, second_address):
        with run_server(
            settings, client_address=address, hourly_code_requests_per_address=1
        ) as server:
            response = server.post_code_request(create_email())

    assert response.status_code == expected_status


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer not-a-token", "Basic dXNlcg=="])
def test_malformed_authorization_is_unauthorized(server, header):
    response = server.http.get("/me", headers={"Authorization": header})

    assert read_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(("key", "algorithm"), [("another" * 5, "HS256"), (None, "none")])
def test_token_without_the_server_signature_is_unauthorized(user, key, algorithm):
    payload = jwt.decode(user.token, options={"verify_signature": False})
    user.token = jwt.encode(payload, key, algorithm)

    assert read_error(user.get("/me")) == (401, "unauthorized")


def test_sign_out_revokes_the_token_for_reads_and_writes(owner):
    owner.delete("/auth/session")

    assert read_error(owner.get("/sync")) == (401, "unauthorized")
    assert read_error(owner.post_record("events")) == (401, "unauthorized")


def test_sign_out_leaves_other_sessions(server, user):
    second_device = server.sign_in(user.email)

    user.delete("/auth/session")

    assert second_device.get("/me").status_code == 200


@pytest.mark.parametrize(("days", "expected_status"), [(89, 200), (91, 401)])
def test_session_ends_after_ninety_days_without_use(owner, days, expected_status):
    with advance_clock(days=days):
        assert owner.post_record("events").status_code == expected_status
        assert owner.get("/sync").status_code == expected_status


def test_use_extends_the_session(user):
    with advance_clock(days=60):
        user.get("/me")

    with advance_clock(days=120):
        assert user.get("/me").status_code == 200
