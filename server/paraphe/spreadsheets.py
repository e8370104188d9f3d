"""CSV as French Excel opens it: UTF-8 with a BOM, semicolons and decimal commas."""

import codecs
import csv
import io
import re
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from decimal import Decimal
from itertools import chain, islice
from zoneinfo import ZoneInfo

from flask import Response, stream_with_context

Cell = str | Decimal | datetime | None

OFFICE_TIME_ZONE = ZoneInfo("Europe/Paris")
CHUNK_ROW_COUNT = 500
TEXT_MARKER = "'"
# Text that a spreadsheet would evaluate as a formula, or convert to a number or a date.
NON_LITERAL_TEXT = re.compile(r"[\s=+\-@'].*|[\d(.,][\d\s.,/:%€()eE+\-]*", re.DOTALL)


def escape_text(text: str) -> str:
    """Prefix `text` with an apostrophe when a spreadsheet would not keep it as text."""
    return TEXT_MARKER + text if NON_LITERAL_TEXT.fullmatch(text) else text


def unescape_text(cell: str) -> str:
    """Reverse `escape_text`. An apostrophe that it would not have added is kept."""
    is_escaped = cell.startswith(TEXT_MARKER) and NON_LITERAL_TEXT.fullmatch(cell[1:])
    return cell[1:] if is_escaped else cell


def format_office_time(timestamp: datetime) -> str:
    return f"{timestamp.astimezone(OFFICE_TIME_ZONE):%d/%m/%Y %H:%M}"


def format_cell(cell: Cell) -> str:
    if isinstance(cell, datetime):
        return format_office_time(cell)
    if isinstance(cell, Decimal):
        return f"{cell.normalize():f}".replace(".", ",")
    return escape_text(cell or "")


def generate_csv(header: Sequence[str], rows: Iterable[Sequence[Cell]]) -> Iterator[bytes]:
    yield codecs.BOM_UTF8
    remaining_rows = chain([header], rows)
    while chunk := list(islice(remaining_rows, CHUNK_ROW_COUNT)):
        output = io.StringIO()
        csv.writer(output, delimiter=";").writerows(map(format_cell, row) for row in chunk)
        yield output.getvalue().encode()


def build_csv_response(
    file_name: str, header: Sequence[str], rows: Iterable[Sequence[Cell]]
) -> Response:
    """Stream `header` and `rows` as a download named `file_name`."""
    response = Response(stream_with_context(generate_csv(header, rows)), mimetype="text/csv")
    response.headers.set("Content-Disposition", "attachment", filename=file_name)
    return response
