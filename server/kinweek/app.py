from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from kinweek.config import Settings
from kinweek.database import Database
from kinweek.error_handlers import register_error_handlers
from kinweek.logs import logger
from kinweek.middleware import BodyLimitMiddleware, RequestContextMiddleware
from kinweek.routes import activity, auth, families, health, invites, live, me, records, sync
from kinweek.routes.dependencies import AppContext
from kinweek.schemas.errors import ErrorResponse
from kinweek.services.live import LiveHub
from kinweek.services.mail import Mailer
from kinweek.services.photos import MAX_PHOTO_BYTES

MAX_BODY_BYTES = 256 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with context.live_hub.run_listener():
        logger.info("server_started")
        yield
    await context.database.close_pools()
    logger.info("server_stopped")


def build_api() -> FastAPI:
    """Return the routes and middleware, without the context that they need to serve requests."""
    app = FastAPI(
        title="Kinweek",
        version="1.0.0",
        openapi_url=None,
        lifespan=lifespan,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    # Routes are matched in order, so the most frequent come first.
    for module in (sync, records, activity, live, auth, me, families, invites, health):
        app.include_router(module.router)
    register_error_handlers(app)
    app.add_middleware(
        BodyLimitMiddleware,
        max_bytes=MAX_BODY_BYTES,
        max_bytes_by_path={"/me/photo": MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES},
    )
    app.add_middleware(RequestContextMiddleware)
    return app


def create_app(settings: Settings, mailer: Mailer) -> FastAPI:
    app = build_api()
    app.state.context = AppContext(
        settings=settings,
        mailer=mailer,
        database=Database(settings),
        live_hub=LiveHub(settings.database_url),
    )
    return app
