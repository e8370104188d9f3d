"""The stored form of a site's values, which survives an export and an import unchanged."""

# About 11 cm, and few enough digits for Excel to save them all.
COORDINATE_DECIMAL_PLACES = 6


def round_degrees(degrees: float) -> float:
    return round(degrees, COORDINATE_DECIMAL_PLACES)


def clean_text(text: str) -> str:
    """Return `text` with LF line breaks, and without NUL characters or surrounding whitespace."""
    return "\n".join(text.replace("\0", "").splitlines()).strip()
