import pytest

from dev.simulator import Fault
from tests.support.batches import (
    WRONG_CODE,
    build_batch,
    build_drums,
    list_failures,
    list_statuses,
    send_batch,
    sign_slips,
)


def mark_all_as_real(batch):
    for details in batch["slipDetails"].values():
        details["quantityType"] = "REAL"


def test_wrong_code_is_decided_after_one_emission_call(
    driver, carrier, register, simulator, add_slips
):
    slips = add_slips(20)
    batch = build_batch(driver, carrier, slips, producerCode=WRONG_CODE)
    simulator.log.clear()

    response = send_batch(driver, batch)

    assert (response.status_code, response.json["error"]) == (422, "PRODUCER_CODE_REFUSED")
    assert response.json["isCodeNeeded"] is False
    assert simulator.log.request_count == 2
    assert list_statuses(register, slips) == ["SEALED"] * 20


def test_wrong_code_signs_no_slip_that_needs_no_code(driver, carrier, register, add_slips):
    slips = add_slips(1, status="SIGNED_BY_PRODUCER") + add_slips(1)

    response = sign_slips(driver, carrier, slips, producerCode=WRONG_CODE)

    assert list_failures(response) == ["PRODUCER_CODE_REFUSED"] * 2
    assert list_statuses(register, slips) == ["SIGNED_BY_PRODUCER", "SEALED"]


def test_code_is_tested_on_a_slip_that_needs_no_update(driver, carrier, simulator, add_slips):
    slips = add_slips(2)
    batch = build_batch(driver, carrier, slips, producerCode=WRONG_CODE)
    batch["slipDetails"][slips[0].id]["quantityType"] = "REAL"

    assert send_batch(driver, batch).status_code == 422
    assert simulator.log.count_operations("updateForm") == 0


def test_wrong_code_leaves_the_load_unchanged(driver, carrier, register, add_slips):
    [slip] = add_slips(1)
    batch = build_batch(driver, carrier, [slip], producerCode=WRONG_CODE, quantities={slip.id: "3"})
    batch["slipDetails"][slip.id] |= {"quantityType": "REAL", "packaging": build_drums(9)}

    assert send_batch(driver, batch).status_code == 422
    assert register.get_slip(slip.id).waste_details == slip.waste_details


def test_quantity_type_is_restored_by_the_retry_after_an_outage(
    driver, carrier, register, simulator, add_slips, advance_time
):
    [slip] = add_slips(1)
    batch = build_batch(driver, carrier, [slip], producerCode=WRONG_CODE)
    mark_all_as_real(batch)
    simulator.faults.add(Fault("bad_gateway", "updateForm", skip=1))
    assert send_batch(driver, batch).status_code == 503
    advance_time(66)

    assert send_batch(driver, batch).json["error"] == "PRODUCER_CODE_REFUSED"
    assert register.get_slip(slip.id).waste_details.quantity_type == "ESTIMATED"


def test_repeat_of_a_refused_batch_uses_no_code_attempt(driver, carrier, simulator, add_slips):
    batch = build_batch(driver, carrier, add_slips(1), producerCode=WRONG_CODE)

    replies = [send_batch(driver, batch).json for _ in range(3)]

    assert replies == [replies[0]] * 3
    assert simulator.log.count_operations("signEmissionForm") == 1


@pytest.fixture
def locked_out_batch(driver, carrier, add_slips):
    """A batch with the right code, after two attempts with a wrong one."""
    slips = add_slips(2)
    for _ in range(2):
        sign_slips(driver, carrier, slips, producerCode=WRONG_CODE)
    return build_batch(driver, carrier, slips)


def test_lock_out_is_not_reported_as_a_wrong_code(driver, locked_out_batch):
    response = send_batch(driver, locked_out_batch)

    assert (response.status_code, response.json["error"]) == (503, "CODE_LOCKED_OUT")
    assert response.headers["Retry-After"] == "10"
    assert response.json["isCodeNeeded"] is True


def test_lock_out_leaves_the_quantity_type_unchanged(driver, register, locked_out_batch):
    mark_all_as_real(locked_out_batch)

    send_batch(driver, locked_out_batch)

    assert {slip.waste_details.quantity_type for slip in register.list_slips()} == {"ESTIMATED"}


def test_batch_is_signed_after_the_lock_out(driver, locked_out_batch, advance_time):
    send_batch(driver, locked_out_batch)
    advance_time(11)

    assert send_batch(driver, locked_out_batch).status_code == 200


def test_code_renewed_during_the_batch_keeps_the_earlier_signatures(
    driver, carrier, producer, register, simulator, add_slips
):
    simulator.faults.run_before(
        "signEmissionForm", lambda: register.update_company(producer, security_code=7777), skip=1
    )

    response = sign_slips(driver, carrier, add_slips(3))

    assert list_failures(response) == [None, "PRODUCER_CODE_REFUSED", "PRODUCER_CODE_REFUSED"]


def test_missing_code_is_refused_before_any_mutation(driver, carrier, simulator, add_slips):
    response = sign_slips(driver, carrier, add_slips(1), producerCode=None)

    assert (response.status_code, response.json["error"]) == (422, "PRODUCER_CODE_REQUIRED")
    assert simulator.log.count_operations("signEmissionForm") == 0
