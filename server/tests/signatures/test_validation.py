import pytest

from dev.simulator import builders
from tests.support.batches import (
    PRODUCER_CODE,
    build_batch,
    build_drums,
    list_statuses,
    send_batch,
    sign_slips,
)


@pytest.fixture
def batch(driver, carrier, add_slips, simulator):
    batch = build_batch(driver, carrier, add_slips(1))
    simulator.log.clear()
    return batch


def list_invalid_fields(response):
    assert (response.status_code, response.json["error"]) == (400, "INVALID_REQUEST")
    return [error["field"] for error in response.json["fields"]]


@pytest.mark.parametrize(
    ("changes", "field"),
    [
        ({"producerCode": "0123"}, "producerCode"),
        ({"producerCode": "48210"}, "producerCode"),
        ({"producerCode": "4821\n"}, "producerCode"),
        ({"producerCode": 4821}, "producerCode"),
        ({"producerSignerName": None}, "producerCode"),
        ({"driverName": " "}, "driverName"),
        ({"driverName": "<b>Denis"}, "driverName"),
        ({"plates": ["AB"]}, "plates.0"),
        ({"slipIds": []}, "slipIds"),
        ({"slipIds": ["a", "a"]}, "slipIds"),
        ({"slipIds": [f"slip{index}" for index in range(21)]}, "slipIds"),
        ({"quantities": {"other": "1"}}, "quantities"),
        ({"slipDetails": {}}, "slipDetails"),
        ({"signedAt": "2027-01-10T08:10:00"}, "signedAt"),
    ],
)
def test_invalid_batch_names_the_field(changes, field, driver, batch):
    assert list_invalid_fields(send_batch(driver, batch | changes)) == [field]


@pytest.mark.parametrize("tonnes", ["0", "-1", "40.001", "1.0001", "NaN", "1e999999"])
def test_invalid_quantity_names_the_slip(tonnes, driver, batch):
    [slip_id] = batch["slipIds"]

    response = send_batch(driver, batch | {"quantities": {slip_id: tonnes}})

    assert list_invalid_fields(response) == [f"quantities.{slip_id}"]


def test_packaging_count_of_zero_is_invalid(driver, batch):
    [slip_id] = batch["slipIds"]
    batch["slipDetails"][slip_id]["packaging"] = build_drums(0)

    assert list_invalid_fields(send_batch(driver, batch)) == [f"slipDetails.{slip_id}.packaging"]


def test_batch_cannot_replace_itself(driver, batch):
    response = send_batch(driver, batch | {"replacesBatchId": batch["id"]})

    assert list_invalid_fields(response) == ["replacesBatchId"]


def test_error_does_not_echo_the_code(driver, batch):
    assert PRODUCER_CODE not in send_batch(driver, batch | {"producerSignerName": None}).text


def test_slips_of_two_points_are_not_signed(driver, carrier, register, add_slips):
    slips = add_slips(1) + add_slips(1, work_site={"address": "2 rue du Port", "city": "Melun"})

    assert list_invalid_fields(sign_slips(driver, carrier, slips)) == ["slipIds"]
    assert list_statuses(register, slips) == ["SEALED"] * 2


def test_slips_of_two_signing_companies_are_not_signed(driver, carrier, register, add_slips):
    slips = [add_slips(1, eco_organisme=builders.add_company(register))[0] for _ in range(2)]

    response = sign_slips(driver, carrier, slips, isSignedByEcoOrganisme=True)

    assert list_invalid_fields(response) == ["slipIds"]
    assert list_statuses(register, slips) == ["SEALED"] * 2


def test_read_only_member_cannot_sign(sign_in, carrier, simulator, batch):
    response = send_batch(sign_in(carrier, role="READER"), batch)

    assert (response.status_code, response.json["error"]) == (403, "READ_ONLY_ROLE")
    assert simulator.log.count_operations("signEmissionForm") == 0


def test_driver_who_just_lost_the_role_signs_no_emission(driver, carrier, register, batch):
    register.set_membership(driver.user, carrier, "READER")

    assert send_batch(driver, batch).json["error"] == "SIGNATURE_NOT_ALLOWED"
    assert register.get_slip(batch["slipIds"][0]).status == "SEALED"


def test_non_member_cannot_sign_for_the_company(sign_in, register, batch):
    response = send_batch(sign_in(builders.add_carrier(register)), batch)

    assert (response.status_code, response.json["error"]) == (403, "NOT_A_MEMBER")


def test_slip_of_another_carrier_is_neither_signed_nor_shown(sign_in, register, simulator, batch):
    competitor = builders.add_carrier(register)

    response = send_batch(sign_in(competitor), batch | {"company": competitor.org_id})

    [result] = response.json["results"]
    assert (result["failure"], result["slip"]) == ("NOT_THE_CARRIER", None)
    assert simulator.log.count_operations("signEmissionForm") == 0


def test_sandbox_batch_does_not_reach_production(sign_in, carrier, register, simulator, batch):
    sandbox_carrier = builders.add_carrier(simulator.sandbox, siret=carrier.siret)

    response = send_batch(sign_in(sandbox_carrier, environment="sandbox"), batch)

    assert response.status_code == 409
    assert register.get_slip(batch["slipIds"][0]).status == "SEALED"
