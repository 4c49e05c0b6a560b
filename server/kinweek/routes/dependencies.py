from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from dataclasses import dataclass
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from kinweek.config import Settings
from kinweek.database import Database
from kinweek.errors import NotFamilyMemberError, UnauthorizedError
from kinweek.models import SyncedRecord
from kinweek.services.accounts import AccountWrite, begin_account_write
from kinweek.services.family_write import FamilyWrite, begin_family_write
from kinweek.services.live import LiveHub
from kinweek.services.mail import Mailer
from kinweek.services.sessions import (
    Caller,
    Membership,
    TokenClaims,
    authenticate_caller,
    decode_token,
)


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    mailer: Mailer
    database: Database
    live_hub: LiveHub


# Dependencies are coroutines because FastAPI runs plain functions in a thread pool.
async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]
CredentialsDep = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_client_address(request: Request) -> str:
    """Return the address that rate limits count. An IPv6 client controls a whole /64."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


def read_claims(
    context: AppContext, credentials: HTTPAuthorizationCredentials | None
) -> TokenClaims:
    if credentials is None:
        raise UnauthorizedError
    return decode_token(context.settings, credentials.credentials)


def check_family_header(request: Request, family_id: UUID) -> None:
    """Refuse a request that a device queued for another family."""
    expected_id = request.headers.get("X-Family-Id")
    if expected_id is not None and expected_id.lower() != str(family_id):
        raise NotFamilyMemberError


async def load_caller(context: AppContext, claims: TokenClaims) -> Caller:
    async with context.database.read_engine.connect() as connection:
        return await authenticate_caller(connection, claims)


# The dependencies of syncs and writes call each other, which is cheaper than nesting Depends.
async def get_caller(request: Request, credentials: CredentialsDep) -> Caller:
    context = await get_context(request)
    return await load_caller(context, read_claims(context, credentials))


CallerDep = Annotated[Caller, Depends(get_caller)]


async def get_membership(request: Request, credentials: CredentialsDep) -> Membership:
    caller = await get_caller(request, credentials)
    membership = caller.require_membership()
    check_family_header(request, membership.family_id)
    return membership


async def open_read_session(context: ContextDep) -> AsyncIterator[AsyncSession]:
    async with context.database.open_read_session() as session:
        yield session


async def open_write_session(context: ContextDep) -> AsyncIterator[AsyncSession]:
    async with context.database.open_write_session() as session:
        yield session
        await session.commit()


# With scope="function" the session commits and closes before the response is sent.
ReadSessionDep = Annotated[AsyncSession, Depends(open_read_session, scope="function")]
WriteSessionDep = Annotated[AsyncSession, Depends(open_write_session, scope="function")]


@asynccontextmanager
async def run_family_write(
    request: Request,
    credentials: HTTPAuthorizationCredentials | None,
    model: type[SyncedRecord] | None = None,
    record_id: UUID | None = None,
) -> AsyncIterator[FamilyWrite]:
    context = await get_context(request)
    claims = read_claims(context, credentials)
    # The session's own context manager would start a task only to close it.
    async with aclosing(context.database.open_write_session()) as session:
        write = await begin_family_write(session, claims, model, record_id)
        check_family_header(request, write.family.id)
        yield write
        await session.commit()


async def open_family_write(
    request: Request, credentials: CredentialsDep
) -> AsyncIterator[FamilyWrite]:
    async with run_family_write(request, credentials) as write:
        yield write


FamilyWriteDep = Annotated[FamilyWrite, Depends(open_family_write, scope="function")]


async def get_owner_write(write: FamilyWriteDep) -> FamilyWrite:
    write.require_owner()
    return write


async def get_account_write(caller: CallerDep, session: WriteSessionDep) -> AccountWrite:
    return await begin_account_write(session, caller.user_id)


AccountWriteDep = Annotated[AccountWrite, Depends(get_account_write)]
ClientAddressDep = Annotated[str, Depends(get_client_address)]
MembershipDep = Annotated[Membership, Depends(get_membership)]
OwnerWriteDep = Annotated[FamilyWrite, Depends(get_owner_write)]
