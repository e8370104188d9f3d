"""Reads a site list as a spreadsheet or a person saves it."""

import csv
import io
from dataclasses import dataclass, field

import chardet

from paraphe.sites.csv_header import Header, drop_trailing_empty_cells, find_header
from paraphe.sites.csv_rows import InvalidCellError, ParsedSite, parse_row
from paraphe.sites.keys import compute_point_id
from paraphe.sites.schemas import (
    MAX_IMPORT_BYTES,
    MAX_IMPORT_ROW_COUNT,
    ImportErrorCode,
    SiteColumn,
    SiteImportError,
)
from paraphe.sites.values import clean_text
from paraphe.spreadsheets import unescape_text

# Excel's "CSV UTF-8", "Unicode Text", "CSV", "CSV (Macintosh)" and "CSV (MS-DOS)".
ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "cp1252", "mac-roman", "cp850"]
REQUIRED_COLUMNS = [SiteColumn.SIRET, SiteColumn.ADDRESS, SiteColumn.LATITUDE, SiteColumn.LONGITUDE]
MAX_ERROR_VALUE_LENGTH = 100


@dataclass
class SiteList:
    rows_by_point_id: dict[str, ParsedSite] = field(default_factory=dict)
    errors: list[SiteImportError] = field(default_factory=list)

    def add_error(
        self,
        code: ImportErrorCode,
        row_number: int | None = None,
        column: SiteColumn | None = None,
        value: str = "",
    ) -> None:
        excerpt = value[:MAX_ERROR_VALUE_LENGTH] or None
        self.errors.append(
            SiteImportError(code=code, row_number=row_number, column=column, value=excerpt)
        )


def parse_site_list(content: bytes) -> SiteList:
    """Return the valid rows of the CSV file `content`, and its errors."""
    site_list = SiteList()
    try:
        text = decode_text(content)
    except UnicodeError:
        site_list.add_error(ImportErrorCode.FILE_NOT_CSV)
        return site_list
    if not text.strip():
        site_list.add_error(ImportErrorCode.FILE_EMPTY)
        return site_list

    header = find_header(text)
    check_columns(site_list, header.columns if header else [])
    if header is None or site_list.errors:
        return site_list

    for row_number, cells in split_rows(site_list, text, header):
        add_row(site_list, header, row_number, cells)
    if not site_list.rows_by_point_id and not site_list.errors:
        site_list.add_error(ImportErrorCode.FILE_EMPTY)
    site_list.errors.sort(key=lambda error: error.row_number or 0)
    return site_list


def decode_text(content: bytes) -> str:
    result = chardet.detect(content, include_encodings=ENCODINGS, max_bytes=MAX_IMPORT_BYTES)
    if result["encoding"] is None:
        raise UnicodeError("content is not text")
    return content.decode(result["encoding"])


def check_columns(site_list: SiteList, columns: list[str | None]) -> None:
    for column in SiteColumn:
        if column in REQUIRED_COLUMNS and column not in columns:
            site_list.add_error(ImportErrorCode.COLUMN_MISSING, column=column)
        if columns.count(column) > 1:
            site_list.add_error(ImportErrorCode.COLUMN_DUPLICATED, column=column)


def split_rows(site_list: SiteList, text: str, header: Header) -> list[tuple[int, list[str]]]:
    """Return the number and the cells of each non-empty row below `header`."""
    stream = io.StringIO(text[header.end_offset :], newline="")
    reader = csv.reader(stream, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    rows: list[tuple[int, list[str]]] = []
    row_number = header.row_number
    try:
        for row_number, cells in enumerate(reader, start=header.row_number + 1):
            if not "".join(cells).strip():
                continue
            rows.append((row_number, drop_trailing_empty_cells(cells)))
            if len(rows) > MAX_IMPORT_ROW_COUNT:
                site_list.add_error(ImportErrorCode.TOO_MANY_ROWS)
                return []
    except csv.Error:
        # After an unbalanced quote, the boundaries of the following rows are unknown.
        site_list.add_error(ImportErrorCode.ROW_MALFORMED, row_number + 1)
    return rows


def add_row(site_list: SiteList, header: Header, row_number: int, cells: list[str]) -> None:
    if len(cells) > len(header.columns):
        line = header.delimiter.join(cells)
        site_list.add_error(ImportErrorCode.ROW_MALFORMED, row_number, value=line)
        return
    cells_by_column = {
        column: unescape_text(clean_text(cell))
        for column, cell in zip(header.columns, cells, strict=False)
        if column is not None
    }
    try:
        row = parse_row(cells_by_column)
    except InvalidCellError as error:
        value = cells_by_column.get(error.column, "")
        site_list.add_error(error.code, row_number, error.column, value)
        return
    first_row = site_list.rows_by_point_id.setdefault(
        compute_point_id(row.org_id, row.address), row
    )
    if (first_row.coordinates, first_row.access_note) != (row.coordinates, row.access_note):
        site_list.add_error(
            ImportErrorCode.SITE_DUPLICATED, row_number, SiteColumn.ADDRESS, row.address
        )
