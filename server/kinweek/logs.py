import logging
import traceback

import structlog

logger: structlog.typing.FilteringBoundLogger = structlog.get_logger()


def configure_logging(level: int) -> None:
    """Write each entry at or above `level` to stdout as one line of JSON."""
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.JSONRenderer(),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        cache_logger_on_first_use=True,
    )
    # Uvicorn's access log prints full URLs, which can hold an invite code or a family name.
    logging.getLogger("uvicorn.access").disabled = True


def log_exception(event: str, error: BaseException) -> None:
    """Log the type and stack of `error`. Its message can quote user data, so it is omitted."""
    logger.error(
        event, error_type=type(error).__name__, stack=traceback.format_tb(error.__traceback__)
    )
