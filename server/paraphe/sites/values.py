"""The stored form of a site's values, which survives an export and an import unchanged."""

import unicodedata

# About 11 cm, and few enough digits for Excel to save them all.
COORDINATE_DECIMAL_PLACES = 6


def round_degrees(degrees: float) -> float:
    return round(degrees, COORDINATE_DECIMAL_PLACES)


def clean_text(text: str) -> str:
    """Return `text` in NFC with LF line breaks, without NUL or surrounding whitespace."""
    composed = unicodedata.normalize("NFC", text.replace("\0", ""))
    return "\n".join(composed.splitlines()).strip()
