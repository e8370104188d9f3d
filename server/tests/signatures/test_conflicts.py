from uuid import uuid4

import pytest

from dev.simulator import Fault, builders, office
from tests.support.batches import (
    DRIVER_NAME,
    build_batch,
    build_drums,
    list_failures,
    list_pickups,
    list_statuses,
    send_batch,
    sign_slips,
)


def test_cancelled_slip_does_not_stop_the_others(driver, carrier, register, add_slips):
    slips = add_slips(6)
    batch = build_batch(driver, carrier, slips)
    office.cancel_slip(register, slips[3].id)

    response = send_batch(driver, batch)

    assert (response.status_code, response.json["error"]) == (409, "SLIP_CANCELED")
    assert list_failures(response) == [None, None, None, "SLIP_CANCELED", None, None]
    assert list_statuses(register, slips).count("SENT") == 5


def test_deleted_slip_does_not_stop_the_others(driver, carrier, register, add_slips):
    slips = add_slips(3)
    batch = build_batch(driver, carrier, slips)
    office.delete_slip(register, slips[0].id)

    assert list_failures(send_batch(driver, batch)) == ["SLIP_DELETED", None, None]


def test_changed_destination_is_returned_unsigned(driver, carrier, register, add_slips):
    [slip] = add_slips(1)
    batch = build_batch(driver, carrier, [slip])
    facility = builders.add_facility(register, name="Autre Exutoire")
    changes = {"recipient": {"company": {"siret": facility.siret, "name": facility.name}}}
    office.edit_slip(register, slip.id, changes)

    [result] = send_batch(driver, batch).json["results"]

    assert (result["failure"], result["slip"]["destination"]["name"]) == (
        "SLIP_CHANGED",
        "Autre Exutoire",
    )
    assert register.get_slip(slip.id).status == "SEALED"


@pytest.mark.parametrize(
    "changes",
    [
        {"wasteDetails": {"quantity": 7.0}},
        {"wasteDetails": {"code": "16 05 04*"}},
        {"wasteDetails": {"packagingInfos": {0: {"quantity": 9}}}},
        {"emitter": {"workSite": {"address": "2 rue du Port", "city": "Melun"}}},
    ],
)
def test_changed_content_is_a_conflict_even_for_a_corrected_slip(
    changes, driver, carrier, register, add_slips
):
    [slip] = add_slips(1)
    batch = build_batch(driver, carrier, [slip], quantities={slip.id: "1.2"})
    batch["slipDetails"][slip.id]["packaging"] = build_drums(5)
    office.edit_slip(register, slip.id, changes)

    assert list_failures(send_batch(driver, batch)) == ["SLIP_CHANGED"]


def test_replaced_carrier_is_a_conflict(driver, carrier, register, add_slips):
    [slip] = add_slips(1)
    batch = build_batch(driver, carrier, [slip])
    office.replace_carrier(register, slip.id, builders.add_carrier(register))

    assert list_failures(send_batch(driver, batch)) == ["NOT_THE_CARRIER"]


def test_slip_taken_by_a_colleague_keeps_their_signature(
    driver, sign_in, carrier, register, add_slips
):
    [slip] = add_slips(1)
    batch = build_batch(driver, carrier, [slip])
    sign_slips(sign_in(carrier), carrier, [slip], driverName="Odile Faure")

    assert list_failures(send_batch(driver, batch)) == ["SLIP_ALREADY_TAKEN"]
    assert register.get_slip(slip.id).taken_over_by == "Odile Faure"


def test_transport_is_signed_when_the_producer_signed_elsewhere(
    driver, carrier, register, add_slips
):
    [slip] = add_slips(1)
    batch = build_batch(driver, carrier, [slip])
    office.sign_emission(register, slip.id, emitted_by="Paula Girard")

    assert send_batch(driver, batch).status_code == 200
    signed = register.get_slip(slip.id)
    assert (signed.emitted_by, signed.taken_over_by) == ("Paula Girard", DRIVER_NAME)


def test_transport_is_signed_when_the_producer_signed_the_same_correction(
    driver, carrier, register, add_slips
):
    [slip] = add_slips(1)
    batch = build_batch(driver, carrier, [slip], quantities={slip.id: "1.2"})
    office.sign_emission(register, slip.id, quantity=1.2)

    assert send_batch(driver, batch).status_code == 200


def test_quantity_that_can_no_longer_be_corrected_is_a_conflict(
    driver, carrier, register, add_slips
):
    [slip] = add_slips(1)
    batch = build_batch(driver, carrier, [slip], quantities={slip.id: "1.2"})
    office.sign_emission(register, slip.id)

    [result] = send_batch(driver, batch).json["results"]

    assert (result["failure"], result["slip"]["quantityGrams"]) == ("SLIP_CHANGED", 1_000_000)
    assert register.get_slip(slip.id).status == "SIGNED_BY_PRODUCER"


def test_packaging_that_can_no_longer_be_corrected_is_a_conflict(
    driver, carrier, register, add_slips
):
    [slip] = add_slips(1)
    batch = build_batch(driver, carrier, [slip])
    batch["slipDetails"][slip.id]["packaging"] = build_drums(5)
    office.sign_emission(register, slip.id)

    assert list_failures(send_batch(driver, batch)) == ["SLIP_CHANGED"]


def test_quantity_type_that_can_no_longer_be_changed_is_reported_as_registered(
    driver, carrier, register, add_slips
):
    [slip] = add_slips(1)
    batch = build_batch(driver, carrier, [slip])
    batch["slipDetails"][slip.id]["quantityType"] = "REAL"
    office.sign_emission(register, slip.id)

    [result] = send_batch(driver, batch).json["results"]

    assert (result["outcome"], result["slip"]["quantityType"]) == ("SIGNED", "ESTIMATED")
    assert list_pickups(driver, carrier)[0]["slips"][0]["quantityType"] == "ESTIMATED"


def test_same_name_and_time_with_another_quantity_is_not_reported_as_signed(
    driver, carrier, add_slips
):
    [slip] = add_slips(1)
    batch = build_batch(driver, carrier, [slip])
    send_batch(driver, batch)

    response = send_batch(driver, batch | {"id": str(uuid4()), "quantities": {slip.id: "2"}})

    assert list_failures(response) == ["SLIP_ALREADY_TAKEN"]


def test_producer_signing_between_the_read_and_the_mutation(
    driver, carrier, register, simulator, add_slips
):
    [slip] = add_slips(1)
    simulator.faults.run_before("signEmissionForm", lambda: office.sign_emission(register, slip.id))

    assert sign_slips(driver, carrier, [slip]).status_code == 200
    assert register.get_slip(slip.id).taken_over_by == DRIVER_NAME


def test_cancellation_between_the_read_and_the_mutation(
    driver, carrier, register, simulator, add_slips
):
    slips = add_slips(2)
    simulator.faults.run_before(
        "signEmissionForm", lambda: office.cancel_slip(register, slips[0].id)
    )

    assert list_failures(sign_slips(driver, carrier, slips)) == ["SLIP_CANCELED", None]


def test_refusal_takes_precedence_over_a_conflict(driver, carrier, register, add_slips):
    slips = add_slips(1) + add_slips(1, packagings=[]) + add_slips(1)
    batch = build_batch(driver, carrier, slips)
    office.cancel_slip(register, slips[0].id)

    response = send_batch(driver, batch)

    assert (response.status_code, response.json["error"]) == (422, "PACKAGING_MISSING")
    assert list_failures(response) == ["SLIP_CANCELED", "PACKAGING_MISSING", None]


def test_outage_takes_precedence_over_a_refusal(driver, carrier, simulator, add_slips):
    slips = add_slips(1, packagings=[]) + add_slips(1)
    simulator.faults.add(Fault("bad_gateway", "signEmissionForm"))

    response = sign_slips(driver, carrier, slips)

    assert response.status_code == 503
    assert list_failures(response) == ["PACKAGING_MISSING", "PLATFORM_UNAVAILABLE"]
