"""Converts the cells of one row of a site list into a `ParsedSite`."""

import re
from collections.abc import Mapping
from typing import NamedTuple

from paraphe.sites.csv_header import CITY, POSTAL_CODE
from paraphe.sites.keys import normalize_text
from paraphe.sites.schemas import (
    MAX_ADDRESS_LENGTH,
    MAX_NOTE_LENGTH,
    ImportErrorCode,
    SiteColumn,
)
from paraphe.sites.values import round_degrees

SIRET = re.compile(r"[0-9]{14}")
# The platform identifies a French company by its SIRET, never by its VAT number.
FOREIGN_VAT_NUMBER = re.compile(r"(?!FR)[A-Z]{2}(?=.*[0-9])[A-Z0-9]{2,14}")
SCIENTIFIC_NOTATION = re.compile(r"[0-9]([.,][0-9]+)?E\+?[0-9]+", re.IGNORECASE)
ZERO_FRACTION = re.compile(r"(?<=[0-9]{14})[.,]0+$")
IDENTIFIER_SEPARATORS = re.compile(r"[\s.\-]")
DEGREES = re.compile(
    r"(?P<number>[+-]?[0-9]{1,3}([.,][0-9]+)?(E[+-][0-9]{1,2})?) ?°? ?(?P<hemisphere>[NSEWO]?)"
)

MAX_DEGREES = {SiteColumn.LATITUDE: 90, SiteColumn.LONGITUDE: 180}
HEMISPHERE_SIGNS = {
    SiteColumn.LATITUDE: {"": 1, "N": 1, "S": -1},
    SiteColumn.LONGITUDE: {"": 1, "E": 1, "W": -1, "O": -1},
}


class ParsedSite(NamedTuple):
    """A plain tuple, since building API models would take most of a large import's time."""

    org_id: str | None
    address: str
    # Latitude, then longitude.
    coordinates: tuple[float, float] | None
    access_note: str | None


class InvalidCellError(Exception):
    def __init__(self, code: ImportErrorCode, column: SiteColumn) -> None:
        super().__init__(f"{code} in column {column}")
        self.code = code
        self.column = column


def parse_row(cells: Mapping[str, str]) -> ParsedSite:
    """Return the site that `cells` describe. Raise InvalidCellError for the first invalid cell."""
    org_id = parse_org_id(cells.get(SiteColumn.SIRET, ""))
    address = parse_address(cells)
    coordinates = parse_coordinates(cells)
    note = cells.get(SiteColumn.NOTE, "")
    if len(note) > MAX_NOTE_LENGTH:
        raise InvalidCellError(ImportErrorCode.TEXT_TOO_LONG, SiteColumn.NOTE)
    return ParsedSite(org_id, address, coordinates, note or None)


def parse_org_id(cell: str) -> str | None:
    """Return the SIRET or VAT number in `cell`; None when empty, as for a private individual."""
    if not cell or SIRET.fullmatch(cell):
        return cell or None
    if SCIENTIFIC_NOTATION.fullmatch(cell):
        raise InvalidCellError(ImportErrorCode.SIRET_ROUNDED, SiteColumn.SIRET)
    org_id = IDENTIFIER_SEPARATORS.sub("", ZERO_FRACTION.sub("", cell)).upper()
    if not (SIRET.fullmatch(org_id) or FOREIGN_VAT_NUMBER.fullmatch(org_id)):
        raise InvalidCellError(ImportErrorCode.SIRET_INVALID, SiteColumn.SIRET)
    return org_id


def parse_address(cells: Mapping[str, str]) -> str:
    """Return the address, completed from the postal code and city columns if it lacks them."""
    address = cells.get(SiteColumn.ADDRESS, "")
    if not any(map(str.isalnum, address)):
        raise InvalidCellError(ImportErrorCode.ADDRESS_MISSING, SiteColumn.ADDRESS)
    postal_code = cells.get(POSTAL_CODE, "")
    if postal_code.isdecimal() and not cells.get(SiteColumn.SIRET, "")[:2].isalpha():
        # Excel drops the leading zero of a French postal code.
        postal_code = postal_code.zfill(5)
    locality = f"{postal_code} {cells.get(CITY, '')}".strip()
    if locality and normalize_text(locality) not in normalize_text(address):
        address = f"{address} {locality}"
    if len(address) > MAX_ADDRESS_LENGTH:
        raise InvalidCellError(ImportErrorCode.TEXT_TOO_LONG, SiteColumn.ADDRESS)
    return address


def parse_coordinates(cells: Mapping[str, str]) -> tuple[float, float] | None:
    latitude_cell = cells.get(SiteColumn.LATITUDE, "")
    longitude_cell = cells.get(SiteColumn.LONGITUDE, "")
    if not latitude_cell and not longitude_cell:
        return None
    latitude = parse_degrees(latitude_cell, SiteColumn.LATITUDE)
    longitude = parse_degrees(longitude_cell, SiteColumn.LONGITUDE)
    if latitude == longitude == 0:
        # Geocoders write this for an address that they did not find.
        raise InvalidCellError(ImportErrorCode.COORDINATE_INVALID, SiteColumn.LATITUDE)
    if is_in_mainland_france(latitude=longitude, longitude=latitude):
        raise InvalidCellError(ImportErrorCode.COORDINATES_SWAPPED, SiteColumn.LATITUDE)
    return round_degrees(latitude), round_degrees(longitude)


def parse_degrees(cell: str, column: SiteColumn) -> float:
    """Return the decimal degrees in `cell`, such as `48,85`, `-1.55` or `1,55° O`."""
    if not cell:
        raise InvalidCellError(ImportErrorCode.COORDINATE_MISSING, column)
    match = DEGREES.fullmatch(cell.upper().replace("\N{MINUS SIGN}", "-"))
    if match is None or match["hemisphere"] not in HEMISPHERE_SIGNS[column]:
        raise InvalidCellError(ImportErrorCode.COORDINATE_INVALID, column)
    degrees = float(match["number"].replace(",", "."))
    if abs(degrees) > MAX_DEGREES[column] or (degrees < 0 and match["hemisphere"]):
        raise InvalidCellError(ImportErrorCode.COORDINATE_INVALID, column)
    return degrees * HEMISPHERE_SIGNS[column][match["hemisphere"]]


def is_in_mainland_france(latitude: float, longitude: float) -> bool:
    return 41 <= latitude <= 51.5 and -5.5 <= longitude <= 10
