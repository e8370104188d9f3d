from datetime import datetime

import pytest

from tests.support.batches import (
    PLATE,
    PRODUCER_CODE,
    WRONG_CODE,
    build_batch,
    build_replacement,
    discard_batch,
    list_failures,
    list_pickups,
    list_statuses,
    send_batch,
    sign_slips,
)

FUTURE_TIME = "2099-01-01T00:00:00Z"


@pytest.fixture
def slips(add_slips):
    return add_slips(2)


@pytest.fixture
def refused_batch(driver, carrier, slips, advance_time):
    """A batch from a phone whose clock is ahead, refused five minutes ago for its code."""
    batch = build_batch(driver, carrier, slips, producerCode=WRONG_CODE, signedAt=FUTURE_TIME)
    assert send_batch(driver, batch).status_code == 422
    advance_time(300)
    return batch | {"producerCode": PRODUCER_CODE}


def get_first_receipt_time(driver, carrier):
    return datetime.fromisoformat(list_pickups(driver, carrier)[-1]["receivedAt"])


def list_pickup_statuses(client, carrier):
    return [pickup["status"] for pickup in list_pickups(client, carrier)]


def test_replacement_keeps_the_signature_time(driver, carrier, register, slips, refused_batch):
    assert send_batch(driver, build_replacement(refused_batch)).status_code == 200
    assert register.get_slip(slips[0].id).emitted_at == get_first_receipt_time(driver, carrier)
    assert list_pickup_statuses(driver, carrier) == ["SIGNED", "REPLACED"]


def test_time_is_kept_when_an_intermediate_batch_never_arrived(
    driver, carrier, register, slips, refused_batch
):
    lost_batch = build_replacement(refused_batch)

    assert send_batch(driver, build_replacement(lost_batch)).status_code == 200
    assert register.get_slip(slips[0].id).emitted_at == get_first_receipt_time(driver, carrier)


def test_replacement_of_a_batch_that_never_arrived_is_signed(driver, carrier, register, slips):
    lost_batch = build_batch(driver, carrier, slips)

    assert send_batch(driver, build_replacement(lost_batch)).status_code == 200
    assert register.get_slip(slips[0].id).emitted_at.isoformat() == lost_batch["signedAt"]


def test_batch_that_arrives_after_its_replacement_signs_nothing(driver, carrier, register, slips):
    delayed_batch = build_batch(driver, carrier, slips)
    send_batch(driver, build_replacement(delayed_batch, producerCode=WRONG_CODE))

    assert send_batch(driver, delayed_batch).json["error"] == "BATCH_ID_REUSED"
    assert list_statuses(register, slips) == ["SEALED"] * 2


def test_replacement_keeps_the_earlier_progress(driver, carrier, simulator, add_slips):
    slips = add_slips(1, plate=PLATE) + add_slips(1)
    batch = build_batch(driver, carrier, slips, plates=[], signedAt=FUTURE_TIME)
    assert list_failures(send_batch(driver, batch)) == [None, "PLATE_MISSING"]

    assert send_batch(driver, build_replacement(batch, plates=[PLATE])).status_code == 200
    assert simulator.log.count_operations("signTransportForm") == 2


def test_replacement_can_hold_only_some_slips(driver, register, slips, refused_batch):
    send_batch(driver, build_replacement(refused_batch, [slips[1].id]))

    assert list_statuses(register, slips) == ["SEALED", "SENT"]


def test_replacement_cannot_add_a_slip(driver, carrier, add_slips, refused_batch):
    response = sign_slips(driver, carrier, add_slips(1), replacesBatchId=refused_batch["id"])

    assert (response.status_code, response.json["fields"][0]["field"]) == (400, "slipIds")


def test_batch_of_another_user_is_not_replaced(driver, sign_in, carrier, refused_batch):
    send_batch(sign_in(carrier), build_replacement(refused_batch))

    assert list_pickup_statuses(driver, carrier) == ["REFUSED"]


def test_discarded_batch_that_never_arrived_is_logged_once(driver, carrier, slips):
    batch = build_batch(driver, carrier, slips)

    assert [discard_batch(driver, batch).status_code for _ in range(2)] == [204, 204]
    assert list_pickup_statuses(driver, carrier) == ["DISCARDED"]


def test_delayed_request_does_not_sign_a_discarded_batch(driver, carrier, register, slips):
    batch = build_batch(driver, carrier, slips)
    discard_batch(driver, batch)

    assert send_batch(driver, batch).json["error"] == "BATCH_ID_REUSED"
    assert list_statuses(register, slips) == ["SEALED"] * 2


def test_discarding_a_batch_whose_reply_was_lost_leaves_it_signed(driver, carrier, slips):
    batch = build_batch(driver, carrier, slips)
    send_batch(driver, batch)

    assert discard_batch(driver, batch).status_code == 204
    assert list_pickup_statuses(driver, carrier) == ["SIGNED"]


def test_batch_of_another_user_cannot_be_discarded(driver, manager, carrier, refused_batch):
    assert discard_batch(manager, refused_batch).json["error"] == "BATCH_ID_REUSED"
    assert list_pickup_statuses(driver, carrier) == ["REFUSED"]
