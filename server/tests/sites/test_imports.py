from contextlib import suppress
from itertools import cycle

import pytest

from dev.simulator import builders
from paraphe.clock import get_current_time
from paraphe.sites import imports
from paraphe.sites.schemas import MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT
from paraphe.sites.uploads import PREVIEW_LIFETIME, purge_site_imports
from tests.sites.site_requests import (
    MELUN,
    NANTES,
    build_csv,
    confirm_import,
    edit_site,
    export_sites,
    fetch_point,
    import_sites,
    preview_import,
)
from tests.support.spreadsheets import read_csv

pytestmark = pytest.mark.usefixtures("slip")


@pytest.fixture
def site_file(producer):
    return build_csv(f"{producer.siret};{producer.address.upper()};48,54;2,66;Portail B")


def get_counts(response):
    return [response.json[key] for key in ("createdCount", "updatedCount", "unchangedCount")]


def test_preview_changes_nothing(manager, carrier, site_file):
    preview = preview_import(manager, carrier, site_file)

    assert get_counts(preview) == [1, 0, 0]
    assert preview.json["sampleRows"][0]["position"] == MELUN
    assert fetch_point(manager, carrier) == (None, None)


def test_confirmed_import_reaches_the_route(manager, carrier, site_file):
    assert get_counts(import_sites(manager, carrier, site_file)) == [1, 0, 0]
    assert fetch_point(manager, carrier) == (MELUN, "Portail B")


def test_import_notifies_the_company(manager, carrier, site_file, connect_socket):
    socket = connect_socket(manager, carrier)

    import_sites(manager, carrier, site_file)

    assert [event["name"] for event in socket.get_received()] == ["route_changed"]


def test_empty_cell_keeps_the_stored_value(manager, carrier, producer):
    edit_site(manager, carrier, producer, position=NANTES, accessNote="Sonner deux fois")

    response = import_sites(
        manager, carrier, build_csv(f"{producer.siret};{producer.address};48,54;2,66;")
    )

    assert get_counts(response) == [0, 1, 0]
    assert fetch_point(manager, carrier) == (MELUN, "Sonner deux fois")


def test_repeated_confirmation_does_not_undo_a_later_edit(manager, carrier, producer, site_file):
    import_id = preview_import(manager, carrier, site_file).json["importId"]
    confirm_import(manager, carrier, import_id)
    edit_site(manager, carrier, producer, position=NANTES)

    assert get_counts(confirm_import(manager, carrier, import_id)) == [1, 0, 0]
    assert fetch_point(manager, carrier) == (NANTES, "Portail B")


def test_file_with_an_error_cannot_be_confirmed(manager, carrier, site_file):
    preview = preview_import(manager, carrier, site_file + b"\r\n123;1 rue Neuve;48;2;").json

    assert preview["importId"] is None
    assert preview["errors"] == [
        {"code": "SIRET_INVALID", "rowNumber": 3, "column": "SIRET", "value": "123"}
    ]


def test_preview_lists_the_first_hundred_errors(manager, carrier):
    preview = preview_import(manager, carrier, build_csv(*["123;1 rue Neuve;48;2;"] * 150)).json

    assert (preview["errorCount"], len(preview["errors"])) == (150, 100)


def test_failure_before_the_commit_changes_nothing(manager, carrier, site_file, monkeypatch):
    write_changes = imports.write_changes

    def write_then_fail(*args):
        write_changes(*args)
        raise ConnectionError

    monkeypatch.setattr(imports, "write_changes", write_then_fail)

    with suppress(ConnectionError):
        import_sites(manager, carrier, site_file)

    assert fetch_point(manager, carrier) == (None, None)


def test_largest_file_is_imported(manager, carrier):
    rows = [
        f"{index:014};{index} rue Neuve;48,5;2,6;{'n' * 200}"
        for index in range(MAX_IMPORT_ROW_COUNT)
    ]

    assert get_counts(import_sites(manager, carrier, build_csv(*rows))) == [
        MAX_IMPORT_ROW_COUNT,
        0,
        0,
    ]


@pytest.mark.parametrize("excess_bytes", [1, 100_000])
def test_oversized_file_is_refused(excess_bytes, manager, carrier):
    response = preview_import(manager, carrier, b"a" * (MAX_IMPORT_BYTES + excess_bytes))

    assert (response.status_code, response.json["error"]) == (413, "REQUEST_TOO_LARGE")


@pytest.mark.parametrize("data", [{}, {"file": "text"}])
def test_request_without_a_file_names_the_field(data, manager, carrier):
    response = manager.post("/sites/imports", query_string={"company": carrier.org_id}, data=data)

    assert (response.status_code, response.json["fields"][0]["field"]) == (400, "file")


def test_driver_can_neither_import_nor_export(driver, manager, carrier, site_file):
    import_id = preview_import(manager, carrier, site_file).json["importId"]

    responses = [
        export_sites(driver, carrier),
        preview_import(driver, carrier, site_file),
        confirm_import(driver, carrier, import_id),
    ]

    assert [response.json["error"] for response in responses] == ["MANAGER_ROLE_REQUIRED"] * 3


def test_preview_cannot_be_confirmed_for_another_company(
    manager, sign_in, carrier, register, site_file
):
    import_id = preview_import(manager, carrier, site_file).json["importId"]
    other_company = builders.add_carrier(register)
    register.set_membership(manager.user, other_company, "ADMIN")

    assert confirm_import(sign_in(user=manager.user), other_company, import_id).status_code == 404


def test_expired_preview_cannot_be_confirmed(manager, carrier, site_file, time_machine):
    import_id = preview_import(manager, carrier, site_file).json["importId"]
    time_machine.move_to(get_current_time() + PREVIEW_LIFETIME)
    manager.refresh_tokens()

    assert confirm_import(manager, carrier, import_id).status_code == 404


def test_purge_deletes_the_file_of_an_expired_preview(
    app, settings, manager, carrier, site_file, time_machine
):
    preview_import(manager, carrier, site_file)
    assert len(list(settings.upload_directory.iterdir())) == 1
    time_machine.move_to(get_current_time() + PREVIEW_LIFETIME)

    with app.app_context():
        assert purge_site_imports() == 1

    assert list(settings.upload_directory.iterdir()) == []


def test_export_lists_a_route_point_that_has_no_position(manager, carrier, producer):
    assert read_csv(export_sites(manager, carrier)) == [
        {
            "SIRET": f"'{producer.siret}",
            "Adresse": producer.address,
            "Latitude": "",
            "Longitude": "",
            "Note": "",
        }
    ]


def test_export_is_in_the_format_of_french_excel(manager, carrier, producer):
    edit_site(manager, carrier, producer, position=NANTES, accessNote="=1+1")

    assert export_sites(manager, carrier).data.decode() == (
        "\ufeffSIRET;Adresse;Latitude;Longitude;Note\r\n"
        f"'{producer.siret};{producer.address};47,218371;-1,553621;'=1+1\r\n"
    )


def test_export_imports_back_unchanged(manager, carrier, producer):
    notes = ["=1+1", "'=1", "'t Hof", 'Portail "B"; sonner\r\ndeux fois ', "0123", "- quai 2 🚛"]
    position = {"latitude": 47.21837149, "longitude": -0.00000149}
    for index, (org_id, note) in enumerate(
        zip(cycle([None, "00000000000123", "BE0999000001"]), notes)
    ):
        edit_site(
            manager,
            carrier,
            producer,
            orgId=org_id,
            address=f"{index}, rue de l'Œuf",
            position=position,
            accessNote=note,
        )
    exported = export_sites(manager, carrier).data

    assert get_counts(import_sites(manager, carrier, exported)) == [0, 0, len(notes) + 1]
    assert export_sites(manager, carrier).data == exported
