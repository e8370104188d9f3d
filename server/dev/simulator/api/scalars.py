"""Conversion of dates and strings between the register and the wire."""

import re
from datetime import UTC, datetime

from dev.simulator.records import normalize_timestamp

_ALLOWED_TAG = re.compile(r"</?(a|b|br|div|em|i|li|p|span|strong|u|ul)>")
# A tag, an unclosed `<` with all that follows it, or a stray `>`.
_MARKUP = re.compile(r"<[^>]*>?|>")


def filter_html(text: str) -> str:
    """Approximate the HTML filter that the platform applies to every output string."""
    return _MARKUP.sub(_filter_markup, text)


def _filter_markup(match: re.Match[str]) -> str:
    if match[0] == ">":
        return "&gt;"
    return match[0] if _ALLOWED_TAG.fullmatch(match[0]) else ""


def format_datetime(value: datetime) -> str:
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def parse_datetime(text: str) -> datetime:
    value = datetime.fromisoformat(text)
    return normalize_timestamp(value if value.tzinfo else value.replace(tzinfo=UTC))
