import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.websockets import WebSocketState
from pydantic import ValidationError

from kinweek.clock import format_cursor
from kinweek.error_handlers import DATABASE_OUTAGE_ERRORS
from kinweek.errors import NotFamilyMemberError, UnauthorizedError
from kinweek.routes.dependencies import AppContext, ContextDep, load_caller
from kinweek.schemas.auth import LiveAuthentication
from kinweek.services.live import CloseCode, Subscriber
from kinweek.services.sessions import TokenClaims, decode_token

router = APIRouter()

MESSAGE_TIMEOUT_SECONDS = 10


async def receive_claims(websocket: WebSocket, context: AppContext) -> TokenClaims:
    async with asyncio.timeout(MESSAGE_TIMEOUT_SECONDS):
        message = await websocket.receive()
    try:
        authentication = LiveAuthentication.model_validate_json(message.get("text") or "")
    except ValidationError as error:
        raise UnauthorizedError from error
    return decode_token(context.settings, authentication.token)


async def wait_for_disconnect(websocket: WebSocket, subscriber: Subscriber) -> None:
    while websocket.client_state is WebSocketState.CONNECTED:
        await websocket.receive()
    subscriber.request_close(CloseCode.NORMAL)


async def send_cursors(websocket: WebSocket, subscriber: Subscriber) -> CloseCode:
    disconnect_task = asyncio.create_task(wait_for_disconnect(websocket, subscriber))
    try:
        while True:
            await subscriber.wait_for_update()
            if subscriber.close_code:
                return subscriber.close_code
            async with asyncio.timeout(MESSAGE_TIMEOUT_SECONDS):
                await websocket.send_json({"cursor": subscriber.cursor})
    finally:
        disconnect_task.cancel()


async def serve_connection(websocket: WebSocket, context: AppContext) -> CloseCode:
    try:
        claims = await receive_claims(websocket, context)
        family_id = (await load_caller(context, claims)).require_membership().family_id
        async with context.live_hub.add_subscriber(
            family_id, claims.user_id, claims.session_id
        ) as subscriber:
            # The second read covers a change or revocation from before the subscription began.
            membership = (await load_caller(context, claims)).require_membership()
            if membership.family_id != family_id:
                return CloseCode.NOT_FAMILY_MEMBER
            subscriber.advance_cursor(format_cursor(membership.cursor))
            return await send_cursors(websocket, subscriber)
    except UnauthorizedError:
        return CloseCode.UNAUTHORIZED
    except NotFamilyMemberError:
        return CloseCode.NOT_FAMILY_MEMBER
    except (TimeoutError, *DATABASE_OUTAGE_ERRORS):
        return CloseCode.TRY_AGAIN


@router.websocket("/live")
async def stream_cursors(websocket: WebSocket, context: ContextDep) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect, TimeoutError):
        close_code = await serve_connection(websocket, context)
        if websocket.client_state is WebSocketState.CONNECTED:
            async with asyncio.timeout(MESSAGE_TIMEOUT_SECONDS):
                await websocket.close(close_code)
