from datetime import UTC, datetime
from unittest.mock import Mock

import pytest

from dev.simulator.api import validation
from dev.simulator.errors import UserInputError
from tests.support.batches import (
    PLATE,
    build_batch,
    build_replacement,
    list_failures,
    list_statuses,
    send_batch,
    sign_slips,
)


@pytest.mark.parametrize(
    ("company_changes", "slip_options", "failure"),
    [
        ({"transporter_receipt": None}, {}, "RECEIPT_MISSING"),
        ({"is_dormant_since": datetime(2026, 1, 1, tzinfo=UTC)}, {}, "COMPANY_DORMANT"),
        (
            {"contact_phone": None},
            {"changes": {"transporters": {0: {"company": {"phone": None}}}}},
            "CARRIER_CONTACT_MISSING",
        ),
        ({}, {"packagings": []}, "PACKAGING_MISSING"),
        ({}, {"quantity": 45.0}, "QUANTITY_INVALID"),
    ],
)
def test_known_cause_is_refused_before_the_producer_signs(
    company_changes, slip_options, failure, driver, carrier, register, add_slips
):
    slips = add_slips(1, **slip_options)
    batch = build_batch(driver, carrier, slips)
    register.update_company(carrier, **company_changes)

    response = send_batch(driver, batch)

    assert (response.status_code, response.json["error"]) == (422, failure)
    assert response.json["isCodeNeeded"] is True
    assert list_statuses(register, slips) == ["SEALED"]


def test_missing_plate_is_refused_before_the_producer_signs(driver, carrier, register, add_slips):
    slips = add_slips(1)

    assert sign_slips(driver, carrier, slips, plates=[]).json["error"] == "PLATE_MISSING"
    assert list_statuses(register, slips) == ["SEALED"]


def test_plate_on_the_slip_is_enough(driver, carrier, add_slips):
    assert sign_slips(driver, carrier, add_slips(1, plate=PLATE), plates=[]).status_code == 200


@pytest.fixture
def remove_receipt_after_the_read(carrier, register, simulator):
    simulator.faults.run_before(
        "signEmissionForm", lambda: register.update_company(carrier, transporter_receipt=None)
    )


@pytest.mark.usefixtures("remove_receipt_after_the_read")
def test_refusal_of_the_company_stops_before_the_next_emission(
    driver, carrier, register, add_slips
):
    slips = add_slips(3)

    assert list_failures(sign_slips(driver, carrier, slips)) == ["RECEIPT_MISSING"] * 3
    assert list_statuses(register, slips) == ["SIGNED_BY_PRODUCER", "SEALED", "SEALED"]


@pytest.mark.usefixtures("remove_receipt_after_the_read")
def test_code_is_released_once_every_emission_is_recorded(driver, carrier, add_slips):
    assert sign_slips(driver, carrier, add_slips(1)).json["isCodeNeeded"] is False


@pytest.mark.usefixtures("remove_receipt_after_the_read")
def test_half_signed_slip_is_finished_once_the_cause_is_fixed(driver, carrier, register, add_slips):
    [slip] = add_slips(1)
    batch = build_batch(driver, carrier, [slip], quantities={slip.id: "1.2"})
    send_batch(driver, batch)
    register.update_company(carrier, transporter_receipt=carrier.transporter_receipt)

    assert send_batch(driver, build_replacement(batch, producerCode=None)).status_code == 200
    signed = register.get_slip(slip.id)
    assert (signed.waste_details.quantity, signed.taken_over_at) == (1.2, signed.emitted_at)


def test_unknown_refusal_carries_its_text_and_does_not_stop_the_batch(
    driver, carrier, add_slips, monkeypatch
):
    validator = Mock(side_effect=[UserInputError("Règle inédite."), None])
    monkeypatch.setattr(validation, "validate_emission", validator)

    response = sign_slips(driver, carrier, add_slips(2))

    assert (response.status_code, list_failures(response)) == (422, ["PLATFORM_REFUSED", None])
    assert response.json["results"][0]["platformMessage"] == "Règle inédite."
