from datetime import timedelta

import pytest

from dev.simulator import builders
from paraphe.clock import get_current_time
from tests.sites.site_requests import (
    MELUN,
    NANTES,
    build_csv,
    edit_site,
    export_sites,
    fetch_point,
    import_sites,
)
from tests.support.batches import WRONG_CODE, fetch_route, sign_slips

pytestmark = pytest.mark.usefixtures("slip")


def format_time_ago(**duration):
    return (get_current_time() - timedelta(**duration)).isoformat()


@pytest.mark.parametrize(("accuracy_meters", "expected"), [(100, MELUN), (100.1, None)])
def test_pickup_records_an_accurate_position(accuracy_meters, expected, driver, carrier, slip):
    sign_slips(driver, carrier, [slip], position=MELUN | {"accuracyMeters": accuracy_meters})

    assert fetch_point(driver, carrier) == (expected, None)


def test_refused_pickup_records_no_position(driver, carrier, slip):
    sign_slips(
        driver, carrier, [slip], position=MELUN | {"accuracyMeters": 5}, producerCode=WRONG_CODE
    )

    assert fetch_point(driver, carrier) == (None, None)


def test_handover_records_no_position(driver, carrier, register):
    slip = builders.add_slip(
        register, builders.add_carrier(register), status="SENT", later_carriers=[carrier]
    )

    assert (
        sign_slips(driver, carrier, [slip], position=MELUN | {"accuracyMeters": 5}).status_code
        == 200
    )
    assert [point["position"] for point in fetch_route(driver, carrier)["points"]] == [None, None]


def test_later_pickup_updates_a_recorded_position(driver, carrier, producer, register, slip):
    later_slip = builders.add_slip(register, carrier, producer)
    sign_slips(driver, carrier, [slip], position=MELUN | {"accuracyMeters": 5})

    sign_slips(driver, carrier, [later_slip], position=NANTES | {"accuracyMeters": 5})

    assert fetch_point(driver, carrier) == (NANTES, None)


def test_pickup_keeps_a_corrected_position(driver, carrier, producer, slip):
    edit_site(driver, carrier, producer, position=NANTES)

    sign_slips(driver, carrier, [slip], position=MELUN | {"accuracyMeters": 5})

    assert fetch_point(driver, carrier) == (NANTES, None)


def test_pickup_keeps_an_imported_position(manager, carrier, producer, slip):
    import_sites(manager, carrier, build_csv(f"{producer.siret};{producer.address};48,54;2,66;"))

    sign_slips(manager, carrier, [slip], position=NANTES | {"accuracyMeters": 5})

    assert fetch_point(manager, carrier) == (MELUN, None)


def test_offline_correction_replaces_a_later_recorded_position(driver, carrier, producer, slip):
    sign_slips(driver, carrier, [slip], position=MELUN | {"accuracyMeters": 5})

    edit_site(driver, carrier, producer, position=NANTES, editedAt=format_time_ago(hours=2))

    assert fetch_point(driver, carrier) == (NANTES, None)


def test_colleague_gets_the_edit(driver, sign_in, carrier, producer):
    response = edit_site(driver, carrier, producer, position=MELUN, accessNote="Portail B 🚛")

    assert response.status_code == 204
    assert fetch_point(sign_in(carrier), carrier) == (MELUN, "Portail B 🚛")


def test_edit_notifies_the_company(driver, carrier, producer, connect_socket):
    socket = connect_socket(driver, carrier)

    edit_site(driver, carrier, producer, accessNote="Portail B")

    assert [event["name"] for event in socket.get_received()] == ["route_changed"]


def test_latest_edit_wins_for_each_field(driver, carrier, producer):
    edit_site(driver, carrier, producer, accessNote="Récente")

    edit_site(
        driver,
        carrier,
        producer,
        accessNote="Ancienne",
        position=MELUN,
        editedAt=format_time_ago(hours=1),
    )

    assert fetch_point(driver, carrier) == (MELUN, "Récente")


def test_edit_dated_in_the_future_does_not_outrank_later_ones(driver, carrier, producer):
    edit_site(driver, carrier, producer, accessNote="Ancienne", editedAt="2099-01-01T00:00:00Z")

    edit_site(driver, carrier, producer, accessNote="Récente")

    assert fetch_point(driver, carrier) == (None, "Récente")


def test_deleted_note_is_not_restored_by_an_older_edit(driver, carrier, producer):
    edit_site(driver, carrier, producer, accessNote="")

    edit_site(driver, carrier, producer, accessNote="Ancienne", editedAt=format_time_ago(hours=1))

    assert fetch_point(driver, carrier) == (None, None)


def test_read_only_member_cannot_edit(sign_in, carrier, producer):
    response = edit_site(sign_in(carrier, role="READER"), carrier, producer, accessNote="Portail B")

    assert response.json["error"] == "READ_ONLY_ROLE"


def test_sites_do_not_cross_a_company_or_an_environment(
    driver, sign_in, carrier, producer, simulator
):
    edit_site(driver, carrier, producer, position=MELUN, accessNote="Portail B")
    companies = {
        "prod": builders.add_carrier(simulator.prod),
        "sandbox": builders.add_carrier(simulator.sandbox, siret=carrier.siret),
    }

    for environment, company in companies.items():
        builders.add_slip(simulator.registers[environment], company, producer)
        manager = sign_in(company, role="ADMIN", environment=environment)
        assert fetch_point(manager, company) == (None, None)
        assert "Portail B" not in export_sites(manager, company).text
