from datetime import datetime, timedelta

import pytest

from dev.simulator import Fault, builders
from paraphe.clock import get_current_time
from paraphe.signatures import batches
from tests.support.batches import (
    DRIVER_NAME,
    PLATE,
    SIGNER_NAME,
    build_batch,
    build_drums,
    fetch_route,
    list_pickups,
    list_statuses,
    send_batch,
    sign_slips,
)


def test_grouped_pickup_reaches_the_register(driver, carrier, register, add_slips):
    slips = add_slips(6)
    batch = build_batch(driver, carrier, slips, quantities={slips[2].id: "1.25"})
    batch["slipDetails"][slips[2].id] |= {"quantityType": "REAL", "packaging": build_drums(5)}

    response = send_batch(driver, batch)

    assert response.status_code == 200
    assert list_statuses(register, slips) == ["SENT"] * 6
    corrected = register.get_slip(slips[2].id)
    assert (corrected.waste_details.quantity, corrected.waste_details.quantity_type) == (
        1.25,
        "REAL",
    )
    assert corrected.waste_details.packaging_infos[0].quantity == 5
    assert (corrected.emitted_by, corrected.taken_over_by) == (SIGNER_NAME, DRIVER_NAME)
    assert corrected.transporters[0].number_plate == PLATE


def test_reply_holds_each_signed_slip(driver, carrier, add_slips):
    slips = add_slips(2)

    reply = sign_slips(driver, carrier, slips).json

    assert (reply["error"], reply["isCodeNeeded"]) == (None, False)
    assert [
        (result["slipId"], result["outcome"], result["slip"]["stage"])
        for result in reply["results"]
    ] == [(slip.id, "SIGNED", "ON_BOARD") for slip in slips]


def test_uncorrected_quantity_keeps_its_fraction_of_a_kilogram(
    driver, carrier, register, add_slips
):
    [slip] = add_slips(1, quantity=0.0004567)

    sign_slips(driver, carrier, [slip])

    signed = register.get_slip(slip.id)
    assert (signed.status, signed.waste_details.quantity) == ("SENT", 0.0004567)


def test_twenty_slips_take_one_read_and_one_request_each(driver, carrier, simulator, add_slips):
    batch = build_batch(driver, carrier, add_slips(20))
    for details in batch["slipDetails"].values():
        details["quantityType"] = "REAL"
    simulator.log.clear()

    assert send_batch(driver, batch).status_code == 200
    assert simulator.log.request_count == 21


def test_two_queued_pickups_keep_their_own_signer_code_and_quantity(
    driver, carrier, register, add_slips
):
    [first] = add_slips(1)
    second = builders.add_slip(
        register, carrier, builders.add_company(register, security_code=9073)
    )
    queue = [
        build_batch(
            driver, carrier, [first], producerSignerName="Anne", quantities={first.id: "0.5"}
        ),
        build_batch(
            driver,
            carrier,
            [second],
            producerSignerName="Bruno",
            producerCode="9073",
            quantities={second.id: "2.01"},
        ),
    ]

    for batch in queue:
        send_batch(driver, batch)

    signed = [register.get_slip(slip.id) for slip in (first, second)]
    assert [(slip.emitted_by, slip.waste_details.quantity) for slip in signed] == [
        ("Anne", 0.5),
        ("Bruno", 2.01),
    ]


def test_route_shows_the_pickup_at_once(driver, carrier, add_slips):
    sign_slips(driver, carrier, add_slips(1))

    assert fetch_route(driver, carrier)["slips"][0]["stage"] == "ON_BOARD"


def test_colleague_is_notified(driver, sign_in, carrier, add_slips, connect_socket):
    socket = connect_socket(sign_in(carrier), carrier)

    sign_slips(driver, carrier, add_slips(1))

    assert [event["name"] for event in socket.get_received()] == ["route_changed"]


def test_signed_pdfs_are_prefetched(driver, carrier, simulator, add_slips, run_tasks):
    sign_slips(driver, carrier, add_slips(2))

    run_tasks()

    assert simulator.log.count_operations("download") == 2


@pytest.mark.parametrize("step", ["invalidate_route", "record_pickup_position"])
def test_failed_follow_up_does_not_change_the_reply(step, driver, carrier, add_slips, monkeypatch):
    def fail(*args):
        raise RuntimeError(step)

    monkeypatch.setattr(batches, step, fail)
    position = {"latitude": 48.5, "longitude": 2.6, "accuracyMeters": 10}

    assert sign_slips(driver, carrier, add_slips(1), position=position).status_code == 200


def test_register_gets_the_time_of_the_signature(driver, carrier, register, add_slips):
    [slip] = add_slips(1)
    signed_at = get_current_time() - timedelta(hours=3, minutes=30)

    sign_slips(driver, carrier, [slip], signedAt=signed_at.isoformat())

    signed = register.get_slip(slip.id)
    assert signed.emitted_at == signed.taken_over_at == signed_at


def test_future_time_becomes_the_time_of_first_receipt(
    driver, carrier, register, simulator, add_slips, advance_time
):
    [slip] = add_slips(1)
    batch = build_batch(driver, carrier, [slip], signedAt="2099-01-01T00:00:00Z")
    simulator.faults.add(Fault("bad_gateway", "form"))
    send_batch(driver, batch)
    advance_time(120)

    send_batch(driver, batch)

    [pickup] = list_pickups(driver, carrier)
    assert register.get_slip(slip.id).taken_over_at == datetime.fromisoformat(pickup["receivedAt"])


def test_past_time_becomes_the_creation_of_the_newest_slip(driver, carrier, register, add_slips):
    created_at = get_current_time() - timedelta(hours=1)
    slips = add_slips(1) + add_slips(1, created_at=created_at)

    sign_slips(driver, carrier, slips, signedAt="2001-01-01T00:00:00Z")

    assert [register.get_slip(slip.id).taken_over_at for slip in slips] == [created_at] * 2
