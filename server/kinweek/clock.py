from datetime import UTC, datetime


def truncate_to_milliseconds(instant: datetime) -> datetime:
    return instant.replace(microsecond=instant.microsecond // 1000 * 1000)


def get_current_time() -> datetime:
    """Return the current UTC time at the precision of the API's instants."""
    return truncate_to_milliseconds(datetime.now(UTC))


def format_instant(instant: datetime) -> str:
    """Format a UTC `instant` like JavaScript's Date.toISOString()."""
    return instant.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def format_cursor(cursor: datetime) -> str:
    return cursor.isoformat(timespec="microseconds").replace("+00:00", "Z")
