import secrets
import time

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars

from kinweek.error_handlers import build_error_response
from kinweek.logs import logger


class RequestContextMiddleware:
    """Gives each request an id, default response headers and one log entry."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers.append("X-Request-Id", request_id)
                headers.append("X-Content-Type-Options", "nosniff")
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception as error:
            # Handled here because Uvicorn would log the message, which can quote user data.
            response = build_error_response(error)
            if status_code is None:
                await response(scope, receive, send_with_headers)
        logger.info(
            "request",
            method=scope["method"],
            route=scope["route"].path if "route" in scope else None,
            status=status_code,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )


class BodyLimitMiddleware:
    """Stops reading a request body as soon as its declared or received size passes the limit."""

    def __init__(self, app: ASGIApp, max_bytes: int, max_bytes_by_path: dict[str, int]) -> None:
        self.app = app
        self.max_bytes = max_bytes
        self.max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = self.max_bytes_by_path.get(scope["path"], self.max_bytes)
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            # FastAPI turns any other exception type from a body read into a 400.
            if byte_count > max_bytes:
                raise HTTPException(413, f"Request body exceeds {max_bytes} bytes")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
