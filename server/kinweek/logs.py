import logging
import traceback

import structlog

logger: structlog.typing.FilteringBoundLogger = structlog.get_logger()


def describe_exception(error: BaseException) -> dict[str, object]:
    """Return the type and stack of `error`. Its message can quote user data, so it is omitted."""
    return {"error_type": type(error).__name__, "stack": traceback.format_tb(error.__traceback__)}


class LibraryLogHandler(logging.Handler):
    """Passes the records of Uvicorn, Celery and other libraries to `logger`."""

    def emit(self, record: logging.LogRecord) -> None:
        error = record.exc_info[1] if record.exc_info else None
        # The lines after the first can quote an exception's message.
        summary = record.getMessage().strip().partition("\n")[0]
        details = describe_exception(error) if error else {}
        logger.log(record.levelno, summary, library=record.name, **details)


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
    logging.basicConfig(handlers=[LibraryLogHandler(logging.WARNING)])
    logging.captureWarnings(True)
    # Uvicorn's access log prints full URLs, which can hold an invite code or a family name.
    logging.getLogger("uvicorn.access").disabled = True
