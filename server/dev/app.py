from fastapi import FastAPI
from pydantic import SecretStr
from starlette.middleware.cors import CORSMiddleware

from dev.fake_store import PUBLIC_KEY_PEM, ReceiptRequest, sign_receipt
from dev.mail_log import MailLog
from kinweek.app import create_app
from kinweek.config import Settings
from kinweek.schemas.families import Purchase
from kinweek.services.mail import Mail

RAISED_RATE_LIMIT = 100_000


def build_dev_settings(database_url: str, public_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        public_url=public_url,
        secret_key=SecretStr("publicly-known-key-of-the-dev-server"),
        support_contact="support@example.com",
        billing_public_key=PUBLIC_KEY_PEM,
        hourly_code_requests_per_email=RAISED_RATE_LIMIT,
        hourly_code_requests_per_address=RAISED_RATE_LIMIT,
        daily_failed_joins_per_address=RAISED_RATE_LIMIT,
    )


def create_dev_app(settings: Settings) -> FastAPI:
    mail_log = MailLog()
    app = create_app(settings, mail_log)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"https?://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", "X-Request-Id"],
        max_age=86_400,
    )

    @app.get("/dev/mail")
    async def list_mails(to: str | None = None) -> list[Mail]:
        return mail_log.list_mails(to)

    @app.post("/dev/store/receipts")
    async def create_receipt(body: ReceiptRequest) -> Purchase:
        return Purchase(receipt=sign_receipt(body))

    return app
