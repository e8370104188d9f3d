"""The server's only source of the current time."""

from datetime import UTC, datetime

from paraphe.schemas import normalize_timestamp


def get_current_time() -> datetime:
    """Return the current UTC time at millisecond precision, as the database stores it."""
    return normalize_timestamp(datetime.now(UTC))
