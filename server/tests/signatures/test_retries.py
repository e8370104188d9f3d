from datetime import timedelta

import pytest

from dev.simulator import Fault, builders, office
from paraphe.signatures.locks import LEASE_DURATION, SIGNING_WINDOW
from tests.signatures.crashes import send_and_crash
from tests.support.batches import build_batch, list_failures, send_batch, sign_slips

pytestmark = pytest.mark.usefixtures("no_lock_wait")


def assert_signed_once(simulator, slips):
    assert dict(simulator.log.emission_counts) == {slip.id: 1 for slip in slips}
    assert dict(simulator.log.transport_counts) == {(slip.id, 0): 1 for slip in slips}


def test_repeat_returns_the_stored_reply_without_a_platform_request(
    driver, carrier, simulator, add_slips
):
    batch = build_batch(driver, carrier, add_slips(2))
    first_reply = send_batch(driver, batch).json
    simulator.log.clear()

    response = send_batch(driver, batch | {"producerCode": None})

    assert (response.status_code, response.json) == (200, first_reply)
    assert simulator.log.request_count == 0


def test_same_id_with_another_body_is_refused(driver, carrier, add_slips):
    batch = build_batch(driver, carrier, add_slips(1))
    send_batch(driver, batch)

    response = send_batch(driver, batch | {"driverName": "Odile Faure"})

    assert (response.status_code, response.json["error"]) == (400, "BATCH_ID_REUSED")


def test_same_id_reveals_nothing_to_another_user_or_company(
    driver, sign_in, carrier, register, add_slips
):
    batch = build_batch(driver, carrier, add_slips(1))
    other_company = builders.add_carrier(register)
    register.set_membership(driver.user, other_company, "DRIVER")
    send_batch(driver, batch)

    replies = [
        send_batch(sign_in(carrier), batch).json,
        send_batch(sign_in(user=driver.user), batch | {"company": other_company.org_id}).json,
    ]

    expected = {
        "error": "BATCH_ID_REUSED",
        "message": "id was already used; send a new one.",
        "fields": [],
    }
    assert replies == [expected, expected]


@pytest.mark.parametrize(
    "kind", ["drop_reply", "bad_gateway", "not_json", "internal_error", "rate_limit"]
)
def test_batch_resumes_after_a_fault(kind, driver, carrier, simulator, add_slips, advance_time):
    slips = add_slips(3)
    batch = build_batch(driver, carrier, slips)
    simulator.faults.add(Fault(kind, "signTransportForm", skip=1))

    response = send_batch(driver, batch)
    assert [result["outcome"] for result in response.json["results"]] == [
        "SIGNED",
        "RETRYABLE",
        "RETRYABLE",
    ]
    advance_time(int(response.headers["Retry-After"]))

    assert send_batch(driver, batch).status_code == 200
    assert_signed_once(simulator, slips)


def test_rate_limit_passes_on_the_platform_delay(driver, carrier, simulator, add_slips):
    batch = build_batch(driver, carrier, add_slips(1))
    simulator.faults.add(Fault("rate_limit", seconds=42))

    response = send_batch(driver, batch)

    assert (response.status_code, response.json["error"]) == (503, "PLATFORM_RATE_LIMITED")
    assert (response.headers["Retry-After"], response.json["isCodeNeeded"]) == ("42", True)


def test_slip_is_not_read_while_its_mutation_can_still_commit(
    driver, carrier, simulator, add_slips, advance_time
):
    batch = build_batch(driver, carrier, add_slips(1))
    simulator.faults.add(Fault("bad_gateway", "signTransportForm"))
    send_batch(driver, batch)
    advance_time(60)
    simulator.log.clear()

    response = send_batch(driver, batch)

    assert (response.status_code, response.json["error"]) == (503, "SLIP_BUSY")
    assert int(response.headers["Retry-After"]) <= 5
    assert simulator.log.request_count == 0


def test_only_the_slip_with_a_lost_reply_stays_locked(
    driver, sign_in, carrier, simulator, add_slips
):
    slips = add_slips(2)
    colleague = sign_in(carrier)
    colleague_batches = [build_batch(colleague, carrier, [slip]) for slip in slips]
    simulator.faults.add(Fault("bad_gateway", "signTransportForm"))
    sign_slips(driver, carrier, slips)

    assert [send_batch(colleague, batch).status_code for batch in colleague_batches] == [503, 200]


def test_signature_is_recognized_after_the_facility_received_the_load(
    driver, carrier, register, simulator, add_slips, advance_time
):
    [slip] = add_slips(1)
    batch = build_batch(driver, carrier, [slip])
    simulator.faults.add(Fault("drop_reply", "signTransportForm"))
    send_batch(driver, batch)
    office.receive_slip(register, slip.id)
    advance_time(66)

    assert send_batch(driver, batch).status_code == 200


def test_killed_worker_keeps_its_slips_locked(driver, carrier, add_slips, advance_time):
    batch = build_batch(driver, carrier, add_slips(3))
    send_and_crash(driver, batch, signed_slip_count=1)
    advance_time(SIGNING_WINDOW + timedelta(seconds=65))

    assert send_batch(driver, batch).json["error"] == "SLIP_BUSY"


@pytest.mark.parametrize("signed_slip_count", [0, 2, 3])
def test_batch_resumes_after_a_killed_worker(
    signed_slip_count, driver, carrier, simulator, add_slips, advance_time
):
    slips = add_slips(3)
    batch = build_batch(
        driver, carrier, slips, signedAt="2001-01-01T00:00:00Z", quantities={slips[0].id: "2"}
    )
    send_and_crash(driver, batch, signed_slip_count)
    assert len(simulator.log.transport_counts) == signed_slip_count
    advance_time(LEASE_DURATION)

    assert send_batch(driver, batch).status_code == 200
    assert_signed_once(simulator, slips)


def test_slow_batch_stops_before_its_read_is_stale(
    driver, carrier, simulator, add_slips, advance_time
):
    batch = build_batch(driver, carrier, add_slips(2))
    simulator.faults.run_before("signTransportForm", lambda: advance_time(SIGNING_WINDOW))

    assert list_failures(send_batch(driver, batch)) == [None, "SLIP_BUSY"]
    assert send_batch(driver, batch).status_code == 200


def test_batch_resumes_after_the_platform_token_was_revoked(
    driver, sign_in, carrier, register, simulator, add_slips
):
    slips = add_slips(2)
    batch = build_batch(driver, carrier, slips)
    simulator.faults.run_before(
        "signEmissionForm", lambda: register.revoke_tokens(driver.user), skip=1
    )
    assert send_batch(driver, batch).status_code == 401

    assert send_batch(sign_in(user=driver.user), batch).status_code == 200
    assert_signed_once(simulator, slips)
