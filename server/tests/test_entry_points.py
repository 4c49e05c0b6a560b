import asyncio
import re
import runpy

import pytest
from fastapi.testclient import TestClient

from dev.app import build_dev_settings, create_dev_app
from dev.databases import create_database
from dev.demo_family import seed_demo_family
from kinweek.config import Settings, SmtpSettings
from tests.account_factory import create_email
from tests.api_client import (
    get_timestamp,
    read_json,
    run_server,
)


@pytest.fixture(scope="module")
def dev_http(database_url):
    with TestClient(create_dev_app(build_dev_settings(database_url, "http://localhost"))) as http:
        yield http


def test_production_entry_names_missing_settings_without_echoing_values(monkeypatch):
    for settings_class in (Settings, SmtpSettings):
        monkeypatch.setitem(settings_class.model_config, "env_file", None)
    monkeypatch.delenv("SMTP_HOST", raising=False)
    monkeypatch.setenv("SECRET_KEY", "too-short")

    with pytest.raises(SystemExit, match=r"SECRET_KEY.*SMTP_HOST") as exit_info:
        runpy.run_module("kinweek.main")

    assert "too-short" not in str(exit_info.value)


@pytest.mark.parametrize("proxies", ["*", "proxy.example.com", "10.0.0.0/8,"])
def test_trusted_proxies_must_be_addresses_or_networks(settings, proxies):
    with pytest.raises(ValueError, match="trusted_proxies"):
        Settings(_env_file=None, **dict(settings) | {"trusted_proxies": proxies})


def test_unreachable_database_is_reported_in_one_line_without_the_password(tmp_path):
    with pytest.raises(
        SystemExit, match=r"^Cannot reach PostgreSQL at .*DATABASE_URL.*$"
    ) as exit_info:
        create_database(f"postgresql://kinweek:hunter2@/kinweek?host={tmp_path}")

    assert "hunter2" not in str(exit_info.value)


def test_dev_mail_route_lists_the_mails_of_one_address(dev_http):
    email = create_email()
    for address in (email, create_email()):
        dev_http.post("/auth/code", json={"email": address})

    [mail] = read_json(dev_http.get("/dev/mail", params={"to": email}))

    assert mail["to"] == email
    assert re.search(r"\d{6}", mail["body"])


def test_dev_store_signs_receipts_that_the_server_accepts(dev_http, owner):
    claims = {"productId": "kinweek_plus_yearly", "expiresAt": get_timestamp(days=365)}

    purchase = read_json(dev_http.post("/dev/store/receipts", json=claims))

    assert (
        read_json(owner.submit_receipt(purchase["receipt"]))["premiumUntil"] == claims["expiresAt"]
    )


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://127.0.0.1:4173", True),
        ("http://localhost.example.com", False),
    ],
)
def test_dev_app_allows_only_loopback_origins(dev_http, origin, is_allowed):
    response = dev_http.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


def test_demo_family_is_seeded_once(empty_database_url):
    settings = build_dev_settings(empty_database_url, "http://localhost")

    for _ in range(2):
        asyncio.run(seed_demo_family(settings))

    with run_server(settings) as server:
        page = server.sign_in("maya@example.com").fetch_page()
    assert [member["displayName"] for member in page["members"]] == ["Maya", "Tom", "Leo", "Ivy"]
    assert (page["family"]["premium"], len(page["lists"])) == (True, 3)
