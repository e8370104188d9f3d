"""Finds the header row of a site list, its delimiter and its columns."""

import csv
import io
import re
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice

from paraphe.sites.keys import normalize_text
from paraphe.sites.schemas import SiteColumn

DELIMITERS = ";,\t|"
MAX_HEADER_ROW_NUMBER = 100
MAX_COLUMN_COUNT = 200
POSTAL_CODE = "POSTAL_CODE"
CITY = "CITY"

# Each pattern matches a whole title, after `normalize_text` and without its parenthesized part.
TITLE_PATTERNS = {
    SiteColumn.SIRET: r"(n|no|num|numero|code)?(de)?siret(n|no|number|(ou)?tva|(or)?vat)?",
    SiteColumn.ADDRESS: r"(site|full)?add?resse?(complete|postale|(du)?site|denlevement)?",
    SiteColumn.LATITUDE: r"(gps)?lat(itude)?(gps)?",
    SiteColumn.LONGITUDE: r"(gps)?(lon|lng|long|longitude)(gps)?",
    SiteColumn.NOTE: (
        r"(access)?(note|consigne|instruction|remarque|comment|commentaire|observation)s?(d?acces)?"
    ),
    POSTAL_CODE: r"cp|codepostal|post(al)?code",
    CITY: r"ville|commune|city",
}
TITLE_PATTERN = re.compile(
    "|".join(f"(?P<{column}>{pattern})" for column, pattern in TITLE_PATTERNS.items())
)
PARENTHESIZED_TEXT = re.compile(r"\([^()]*\)")


@dataclass(frozen=True)
class Header:
    delimiter: str
    row_number: int
    # Index in the text of the first character after the header row.
    end_offset: int
    # The key of TITLE_PATTERNS for each cell; None for a column that the import ignores.
    columns: list[str | None]

    @property
    def known_column_count(self) -> int:
        return len(set(self.columns) - {None})


def find_header(text: str) -> Header | None:
    """Return the first row of `text` that names the most columns, or None if no row names any."""
    candidates = [header for delimiter in DELIMITERS for header in read_first_rows(text, delimiter)]
    best = max(candidates, key=lambda header: header.known_column_count, default=None)
    return best if best is not None and best.known_column_count > 0 else None


def read_first_rows(text: str, delimiter: str) -> list[Header]:
    stream = io.StringIO(text, newline="")
    rows = islice(csv.reader(stream, delimiter=delimiter), MAX_HEADER_ROW_NUMBER)
    candidates = []
    # With the wrong delimiter, a quote can open a field that exceeds the reader's size limit.
    with suppress(csv.Error):
        for row_number, cells in enumerate(rows, start=1):
            titles = drop_trailing_empty_cells(cells[:MAX_COLUMN_COUNT])
            columns = [identify_column(title) for title in titles]
            candidates.append(Header(delimiter, row_number, stream.tell(), columns))
    return candidates


def identify_column(title: str) -> str | None:
    match = TITLE_PATTERN.fullmatch(normalize_text(PARENTHESIZED_TEXT.sub("", title)))
    return match.lastgroup if match else None


def drop_trailing_empty_cells(cells: list[str]) -> list[str]:
    cell_count = len(cells)
    while cell_count > 0 and not cells[cell_count - 1].strip():
        cell_count -= 1
    return cells[:cell_count]
