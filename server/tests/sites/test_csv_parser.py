import io
import unicodedata
import zipfile

import pytest

from paraphe.sites.csv_parser import parse_site_list
from paraphe.sites.csv_rows import ParsedSite
from paraphe.sites.schemas import MAX_IMPORT_ROW_COUNT
from tests.sites.site_requests import build_csv

HEADER = "SIRET;Adresse;Latitude;Longitude;Note"
ROW = "01234567800012;8 allée de l’Écluse 01000 Bourg;47,2;-1,55;Entrée côté forêt"
SITE = ParsedSite(
    org_id="01234567800012",
    address="8 allée de l’Écluse 01000 Bourg",
    coordinates=(47.2, -1.55),
    access_note="Entrée côté forêt",
)


def parse_rows(content):
    site_list = parse_site_list(content)
    assert site_list.errors == []
    return list(site_list.rows_by_point_id.values())


def list_errors(content):
    return [
        (error.code, error.row_number, error.column) for error in parse_site_list(content).errors
    ]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_excel_encodings_give_the_same_site(encoding):
    assert parse_rows(f"{HEADER}\r\n{ROW}\r\n".encode(encoding)) == [SITE]


@pytest.mark.parametrize(
    "text",
    [
        f"{HEADER}\r{ROW}",
        f"{HEADER}\n{ROW}".replace(";", "\t"),
        f"{HEADER}\n{ROW}".replace(",", ".").replace(";", ", "),
        f"{HEADER}\n{ROW}".replace(";", ",").replace("47,2,-1,55", '"47,2","-1,55"'),
        unicodedata.normalize("NFD", f"{HEADER}\n{ROW}"),
        f"sep=;\n{HEADER}\n{ROW}",
        f'"Sites" de Melun, avec adresse;;;;\n;;;;\n{HEADER}\n\n{ROW}\n;;;;\n \n',
        f"N° Siret ; ADRESSE DU SITE;Lat.;Longitude (WGS 84);Note d’accès\n{ROW}",
        f"Client;{HEADER};;\nAteliers;{ROW};;",
        f"{HEADER}\n{ROW}\n{ROW}",
        f"{HEADER}\n{ROW.replace('01234567800012', '012 345 678 00012')}".replace(
            "2 3", "2\u00a03"
        ),
        f"{HEADER}\n{ROW.replace('01234567800012', '01234567800012,00')}",
        f"{HEADER}\n{ROW.replace('47,2;-1,55', '47.2° N;1,55 O')}",
        f"{HEADER}\n{ROW.replace('47,2', '4,72E+01')}",
        f"{HEADER}\n{ROW}".replace("-", "\N{MINUS SIGN}"),
        f"{HEADER};CP;Ville\n{ROW.replace(' 01000 Bourg', '')};1000;Bourg",
        f"{HEADER};CP;Ville\n{ROW};01000;BOURG",
    ],
)
def test_file_as_people_save_it_gives_the_same_site(text):
    assert parse_rows(text.encode()) == [SITE]


@pytest.mark.parametrize("encoding", ["mac_roman", "cp850"])
def test_macintosh_and_ms_dos_files_keep_their_accents(encoding):
    content = f"{HEADER}\n;2 rue Coppée;48;2;Fermé à midi".encode(encoding)

    [row] = parse_rows(content)

    assert (row.address, row.access_note) == ("2 rue Coppée", "Fermé à midi")


def test_first_accent_can_be_at_the_end_of_a_large_file():
    plain_rows = [f";{number} rue Neuve 77000 Melun;48;2;" for number in range(10_000)]
    content = "\r\n".join([HEADER, *plain_rows, ROW]).encode("cp1252")

    assert parse_rows(content)[-1] == SITE


def test_note_column_is_optional():
    [row] = parse_rows(b"longitude,latitude,address,siret\n2.6,48.5,1 rue Neuve,BE 0999.000.001")

    assert (row.org_id, row.coordinates, row.access_note) == ("BE0999000001", (48.5, 2.6), None)


@pytest.mark.parametrize(
    ("row", "code", "column"),
    [
        ("1,23457E+13;1 rue Neuve;48;2;", "SIRET_ROUNDED", "SIRET"),
        ("1234567800012;1 rue Neuve;48;2;", "SIRET_INVALID", "SIRET"),
        ("FR12345678901;1 rue Neuve;48;2;", "SIRET_INVALID", "SIRET"),
        ("Total;;;;", "SIRET_INVALID", "SIRET"),
        (";-;48;2;", "ADDRESS_MISSING", "ADDRESS"),
        (";1 rue Neuve;48", "COORDINATE_MISSING", "LONGITUDE"),
        (";1 rue Neuve;4854;2;", "COORDINATE_INVALID", "LATITUDE"),
        (";1 rue Neuve;91;2;", "COORDINATE_INVALID", "LATITUDE"),
        (";1 rue Neuve;48;nan;", "COORDINATE_INVALID", "LONGITUDE"),
        (";1 rue Neuve;48;-2 O;", "COORDINATE_INVALID", "LONGITUDE"),
        (";1 rue Neuve;48°32'24 N;2;", "COORDINATE_INVALID", "LATITUDE"),
        (";1 rue Neuve;0;0;", "COORDINATE_INVALID", "LATITUDE"),
        (";1 rue Neuve;2,66;48,54;", "COORDINATES_SWAPPED", "LATITUDE"),
        (f";{'a' * 1001};48;2;", "TEXT_TOO_LONG", "ADDRESS"),
        (f";1 rue Neuve;48;2;{'a' * 501}", "TEXT_TOO_LONG", "NOTE"),
        (";1 rue Neuve;48;2;portail; sonner", "ROW_MALFORMED", None),
        (f';1 rue Neuve;48;2;"portail\n{ROW}', "ROW_MALFORMED", None),
        (ROW.replace("47,2", "47,3"), "SITE_DUPLICATED", "ADDRESS"),
    ],
)
def test_invalid_row_is_reported_with_its_number(row, code, column):
    assert list_errors(build_csv(ROW, row)) == [(code, 3, column)]


def test_rows_are_numbered_as_in_a_spreadsheet():
    text = f'Mes sites\n\n{HEADER}\n;1 rue Neuve;48;2;"deux\nlignes"\n\n123;2 rue Neuve;48;2;'

    assert list_errors(text.encode()) == [("SIRET_INVALID", 6, "SIRET")]


def test_unquoted_decimal_commas_between_commas_are_not_misread():
    content = b"siret,adresse,latitude,longitude,note\n,1 rue Neuve,48,54,2,66,"

    assert list_errors(content) == [("ROW_MALFORMED", 2, None)]


@pytest.mark.parametrize(
    ("content", "code", "column"),
    [
        (b"", "FILE_EMPTY", None),
        (build_csv(";;;;"), "FILE_EMPTY", None),
        (b"SIRET;Adresse;Latitude\n;1 rue Neuve;48", "COLUMN_MISSING", "LONGITUDE"),
        (f"{HEADER};Lat\n{ROW};1".encode(), "COLUMN_DUPLICATED", "LATITUDE"),
        (build_csv(*["x"] * (MAX_IMPORT_ROW_COUNT + 1)), "TOO_MANY_ROWS", None),
    ],
    ids=["no bytes", "no rows", "missing column", "duplicated column", "too many rows"],
)
def test_invalid_file_gives_one_error(content, code, column):
    assert list_errors(content) == [(code, None, column)]


def test_file_without_a_header_names_the_missing_columns():
    assert [column for _, _, column in list_errors(ROW.encode())] == [
        "SIRET",
        "ADDRESS",
        "LATITUDE",
        "LONGITUDE",
    ]


def test_workbook_is_not_a_csv_file():
    workbook = io.BytesIO()
    with zipfile.ZipFile(workbook, "w") as archive:
        archive.writestr("xl/worksheets/sheet1.xml", f"{HEADER}\n{ROW}")

    assert list_errors(workbook.getvalue()) == [("FILE_NOT_CSV", None, None)]


def test_siret_after_a_word_is_not_taken_for_a_vat_number():
    assert list_errors(f"{HEADER}\nSiret {ROW}".encode()) == [("SIRET_INVALID", 2, "SIRET")]
