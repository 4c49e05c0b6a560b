"""Session tokens: a JWT names a row of `auth_sessions`, so deleting the row revokes the token."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from sqlalchemy import and_, bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from kinweek.clock import get_current_time
from kinweek.config import Settings
from kinweek.errors import NotFamilyMemberError, UnauthorizedError
from kinweek.models import AuthSession, Family, User
from kinweek.services.live import CloseCode, notify_access_ended

TOKEN_ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = timedelta(days=90)
LAST_USED_RESOLUTION = timedelta(hours=1)
MAX_CACHED_TOKEN_COUNT = 10_000

IS_ACTIVE_SESSION = and_(
    AuthSession.id == bindparam("session_id"), AuthSession.last_used_at > bindparam("idle_cutoff")
)
SELECT_CALLER = (
    select(AuthSession.last_used_at, Family.id, Family.server_updated_at, Family.premium_until)
    .join_from(AuthSession, User)
    .outerjoin(Family)
    .where(IS_ACTIVE_SESSION)
)


@dataclass(frozen=True)
class TokenClaims:
    """The content of a correctly signed token, whose session may have ended."""

    user_id: UUID
    session_id: UUID


@dataclass(frozen=True)
class Membership:
    user_id: UUID
    family_id: UUID
    cursor: datetime
    premium_until: datetime | None


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    session_id: UUID
    membership: Membership | None

    def require_membership(self) -> Membership:
        if self.membership is None:
            raise NotFamilyMemberError
        return self.membership


def create_session(session: AsyncSession, settings: Settings, user_id: UUID) -> str:
    """Add a session for `user_id` and return its token."""
    session_id = uuid4()
    session.add(AuthSession(id=session_id, user_id=user_id, last_used_at=get_current_time()))
    return encode_token(settings, TokenClaims(user_id, session_id))


def encode_token(settings: Settings, claims: TokenClaims) -> str:
    payload = {"sub": str(claims.user_id), "sid": str(claims.session_id)}
    return jwt.encode(payload, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


def decode_token(settings: Settings, token: str) -> TokenClaims:
    return verify_signature(token, settings.secret_key.get_secret_value())


# A token has no expiry claim, so the result never changes. Each request still checks the session.
@lru_cache(maxsize=MAX_CACHED_TOKEN_COUNT)
def verify_signature(token: str, secret_key: str) -> TokenClaims:
    try:
        payload = jwt.decode(token, secret_key, [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return TokenClaims(user_id=UUID(payload["sub"]), session_id=UUID(payload["sid"]))


def build_session_parameters(claims: TokenClaims) -> dict[str, object]:
    """Return the parameters of IS_ACTIVE_SESSION."""
    return {
        "session_id": claims.session_id,
        "idle_cutoff": get_current_time() - SESSION_IDLE_TIMEOUT,
    }


async def authenticate_caller(connection: AsyncConnection, claims: TokenClaims) -> Caller:
    result = await connection.execute(SELECT_CALLER, build_session_parameters(claims))
    row = result.first()
    if row is None:
        raise UnauthorizedError
    last_used_at, family_id, cursor, premium_until = row

    now = get_current_time()
    if now - last_used_at > LAST_USED_RESOLUTION:
        await connection.execute(
            update(AuthSession).where(AuthSession.id == claims.session_id).values(last_used_at=now)
        )
    membership = Membership(claims.user_id, family_id, cursor, premium_until) if family_id else None
    return Caller(claims.user_id, claims.session_id, membership)


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == session_id))
    await notify_access_ended(session, session_id, CloseCode.UNAUTHORIZED)
