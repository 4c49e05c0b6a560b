"""Relays PostgreSQL notifications to the WebSocket connections of this process."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from enum import IntEnum
from uuid import UUID

import psycopg
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kinweek.database import CONNECTION_PARAMETERS, CONNECTION_TIMEOUT_SECONDS
from kinweek.logs import logger

# Payloads are "<subject id> <cursor>" and "<subject id> <close code>".
# A subject is a family, a user or a session.
CHANGE_CHANNEL = "family_changed"
ACCESS_CHANNEL = "access_ended"
RECONNECT_DELAY_SECONDS = 1


class CloseCode(IntEnum):
    NORMAL = 1000
    TRY_AGAIN = 1013
    UNAUTHORIZED = 4401
    NOT_FAMILY_MEMBER = 4403


async def notify_access_ended(session: AsyncSession, subject_id: UUID, code: CloseCode) -> None:
    """Close the connections of `subject_id` in every process, once the transaction commits."""
    await session.execute(select(func.pg_notify(ACCESS_CHANNEL, f"{subject_id} {code}")))


class Subscriber:
    """Holds only the latest cursor, so a client that stops reading uses no more memory."""

    def __init__(self) -> None:
        self.cursor = ""
        self.close_code: CloseCode | None = None
        self.has_update = asyncio.Event()

    def advance_cursor(self, cursor: str) -> None:
        if cursor > self.cursor:
            self.cursor = cursor
            self.has_update.set()

    def request_close(self, code: CloseCode) -> None:
        self.close_code = self.close_code or code
        self.has_update.set()

    async def wait_for_update(self) -> None:
        await self.has_update.wait()
        self.has_update.clear()


class LiveHub:
    def __init__(self, database_url: str) -> None:
        self.database_url = database_url
        self.subscribers_by_subject: dict[UUID, set[Subscriber]] = {}
        self.is_listening = asyncio.Event()

    @asynccontextmanager
    async def add_subscriber(self, *subject_ids: UUID) -> AsyncIterator[Subscriber]:
        """Raises TimeoutError while the listener has no database connection."""
        async with asyncio.timeout(CONNECTION_TIMEOUT_SECONDS):
            await self.is_listening.wait()
        subscriber = Subscriber()
        for subject_id in subject_ids:
            self.subscribers_by_subject.setdefault(subject_id, set()).add(subscriber)
        try:
            yield subscriber
        finally:
            for subject_id in subject_ids:
                self.subscribers_by_subject[subject_id].remove(subscriber)
                if not self.subscribers_by_subject[subject_id]:
                    del self.subscribers_by_subject[subject_id]

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self.listen_with_reconnect())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def listen_with_reconnect(self) -> None:
        while True:
            try:
                await self.relay_notifications()
            except psycopg.Error as error:
                logger.warning("listener_disconnected", error_type=type(error).__name__)
            # A revocation can be missed from here on, so every client must authenticate again.
            self.is_listening.clear()
            for subscribers in self.subscribers_by_subject.values():
                for subscriber in subscribers:
                    subscriber.request_close(CloseCode.TRY_AGAIN)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def relay_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self.database_url, autocommit=True, **CONNECTION_PARAMETERS
        ) as connection:
            await connection.execute(f"LISTEN {CHANGE_CHANNEL}; LISTEN {ACCESS_CHANNEL}")
            self.is_listening.set()
            async for notification in connection.notifies():
                self.dispatch_notification(notification)

    def dispatch_notification(self, notification: psycopg.Notify) -> None:
        subject_id, value = notification.payload.split()
        for subscriber in self.subscribers_by_subject.get(UUID(subject_id), ()):
            if notification.channel == CHANGE_CHANNEL:
                subscriber.advance_cursor(value)
            else:
                subscriber.request_close(CloseCode(int(value)))
