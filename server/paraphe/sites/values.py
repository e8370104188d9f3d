"""The stored form of a site's values, which survives an export and an import unchanged."""

from paraphe.schemas import Position

# About 11 cm, and few enough digits for Excel to save them all.
COORDINATE_DECIMAL_PLACES = 6


def round_position(position: Position) -> Position:
    return Position(
        latitude=round(position.latitude, COORDINATE_DECIMAL_PLACES),
        longitude=round(position.longitude, COORDINATE_DECIMAL_PLACES),
    )


def clean_text(text: str) -> str:
    """Return `text` with LF line breaks, and without NUL characters or surrounding whitespace."""
    return "\n".join(text.replace("\0", "").splitlines()).strip()
