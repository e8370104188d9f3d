"""The identity of a collection point."""

import hashlib
import re
import unicodedata

POINT_ID_LENGTH = 16
NON_ALPHANUMERIC = re.compile(r"[\W_]+")


def normalize_text(text: str) -> str:
    """Return the letters and digits of `text`, in lower case and without accents."""
    # Unicode has no decomposition for these two ligatures.
    decomposed = (
        unicodedata.normalize("NFKD", text).casefold().replace("œ", "oe").replace("æ", "ae")
    )
    return NON_ALPHANUMERIC.sub("", decomposed)


def compute_point_id(org_id: str | None, address: str | None) -> str:
    """Return the id of the point at `address` where `org_id` hands over its waste.

    Case, accents, punctuation and spacing are ignored, so that an address typed in a spreadsheet
    matches the one on a slip. `org_id` is None for a private individual or a foreign ship, and
    `address` is None for a handover from the previous carrier.
    """
    key = f"{normalize_text(org_id or '')}:{normalize_text(address or '')}"
    return hashlib.sha256(key.encode()).hexdigest()[:POINT_ID_LENGTH]
