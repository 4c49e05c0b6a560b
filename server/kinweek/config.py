from ipaddress import ip_network
from pathlib import Path
from typing import Literal, TypeVar

from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.hazmat.primitives.serialization import load_pem_public_key
from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY / ".env", env_ignore_empty=True, extra="ignore"
    )


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: int = Field(default=3, ge=1)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    public_url: str = Field(pattern=r"^https?://")
    support_contact: str | None = None
    billing_public_key: str | None = None
    trusted_proxies: str = "127.0.0.1"
    hourly_code_requests_per_email: int = 5
    hourly_code_requests_per_address: int = 30
    daily_failed_joins_per_account: int = 10
    daily_failed_joins_per_address: int = 50

    @field_validator("billing_public_key")
    @classmethod
    def check_public_key(cls, pem: str | None) -> str | None:
        if pem and not isinstance(load_pem_public_key(pem.encode()), EllipticCurvePublicKey):
            raise ValueError("value must be an elliptic curve public key in PEM format")
        return pem

    @field_validator("trusted_proxies")
    @classmethod
    def check_trusted_proxies(cls, proxies: str) -> str:
        # Uvicorn would ignore a host name, and let any client choose its address with "*".
        for proxy in proxies.split(","):
            ip_network(proxy.strip())
        return proxies


class WorkerSettings(DatabaseSettings):
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: str
    smtp_ca_file: str | None = None
    # Shorter than the app's request timeout of 10 seconds.
    smtp_timeout_seconds: float = 8


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit naming each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        details = (f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors())
        raise SystemExit(f"Invalid configuration. {'; '.join(details)}") from None
