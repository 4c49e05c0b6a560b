"""One-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kinweek.clock import get_current_time
from kinweek.config import Settings
from kinweek.errors import InvalidCodeError, ServiceUnavailableError
from kinweek.models import SignInCode, User
from kinweek.services.mail import Mail, Mailer
from kinweek.services.rate_limits import (
    DAY,
    HOUR,
    check_rate_limits,
    increment_counters,
    lock_counter,
)

CODE_LIFETIME_MINUTES = 10
VALID_CODE_COUNT = 2
FAILURES_PER_LOCKOUT = 5
LOCKOUT_DURATION = timedelta(minutes=5)
MAX_DAILY_FAILURES = 20


def hash_code(settings: Settings, email: str, code: str) -> bytes:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"sign-in-code:{email}:{code}".encode(), "sha256")


def build_code_mail(email: str, code: str) -> Mail:
    return Mail(
        to=email,
        subject=f"{code} is your Kinweek code",
        body=(
            f"Your Kinweek sign-in code is {code}\n\n"
            f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes.\n"
            "If you didn't ask for it, you can ignore this e-mail.\n"
        ),
    )


async def send_code(
    session: AsyncSession, settings: Settings, mailer: Mailer, *, email: str, client_address: str
) -> None:
    email_key = f"code-requests:email:{email}"
    limits_by_key = {
        email_key: settings.hourly_code_requests_per_email,
        f"code-requests:address:{client_address}": settings.hourly_code_requests_per_address,
    }
    increment_counters(await check_rate_limits(session, limits_by_key, HOUR))
    # Releases the locks and the connection for the duration of the SMTP exchange.
    await session.commit()

    code = f"{secrets.randbelow(1_000_000):06d}"
    try:
        await mailer.send_mail(build_code_mail(email, code))
    except ServiceUnavailableError:
        # Retries during a mail outage do not use up the requests of `email`.
        counter = await lock_counter(session, email_key, HOUR)
        counter.count = max(0, counter.count - 1)
        await session.commit()
        raise
    expires_at = get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    session.add(
        SignInCode(email=email, code_hash=hash_code(settings, email, code), expires_at=expires_at)
    )


async def verify_code(session: AsyncSession, settings: Settings, *, email: str, code: str) -> User:
    """Consume the codes of `email` and return its user, who is created on first sign-in."""
    lockout = await lock_counter(session, f"wrong-codes:lockout:{email}", DAY)
    daily_failures = await lock_counter(session, f"wrong-codes:daily:{email}", DAY)
    is_locked = lockout.count >= FAILURES_PER_LOCKOUT or daily_failures.count >= MAX_DAILY_FAILURES
    valid_hashes = await list_valid_hashes(session, email)
    if is_locked or not valid_hashes:
        raise InvalidCodeError

    code_hash = hash_code(settings, email, code)
    if not any(hmac.compare_digest(code_hash, valid_hash) for valid_hash in valid_hashes):
        increment_counters([lockout, daily_failures])
        if lockout.count == FAILURES_PER_LOCKOUT:
            lockout.expires_at = get_current_time() + LOCKOUT_DURATION
        await session.commit()
        raise InvalidCodeError

    lockout.count = 0
    await session.execute(delete(SignInCode).where(SignInCode.email == email))
    return await find_or_create_user(session, email)


async def list_valid_hashes(session: AsyncSession, email: str) -> list[bytes]:
    hashes = await session.scalars(
        select(SignInCode.code_hash)
        .where(SignInCode.email == email, SignInCode.expires_at > get_current_time())
        .order_by(SignInCode.id.desc())
        .limit(VALID_CODE_COUNT)
    )
    return list(hashes)


async def find_or_create_user(session: AsyncSession, email: str) -> User:
    user = await session.scalar(select(User).where(User.auth_id == email))
    if user is None:
        user = User(auth_id=email)
        session.add(user)
        await session.flush()
    return user
