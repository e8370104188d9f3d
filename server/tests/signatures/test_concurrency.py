from concurrent.futures import ThreadPoolExecutor

import pytest

from paraphe.signatures import locks
from tests.support.batches import build_batch, send_batch


@pytest.fixture(autouse=True)
def overlap_requests(simulator, monkeypatch):
    simulator.latency = {"signEmissionForm": 0.03}
    monkeypatch.setattr(locks, "MAX_WAIT_SECONDS", 20)


def send_together(clients, batches):
    with ThreadPoolExecutor(len(batches)) as executor:
        return list(executor.map(send_batch, clients, batches))


def test_drivers_racing_for_the_same_slips_have_one_winner(sign_in, carrier, simulator, add_slips):
    slips = add_slips(2, later_carriers=[carrier])
    drivers = [sign_in(carrier) for _ in range(4)]
    batches = [
        build_batch(driver, carrier, slips[:: 1 if index % 2 else -1], driverName=f"Driver {index}")
        for index, driver in enumerate(drivers)
    ]

    responses = send_together(drivers, batches)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert dict(simulator.log.transport_counts) == {(slip.id, 0): 1 for slip in slips}


def test_simultaneous_repeats_of_a_batch_sign_once(driver, sign_in, carrier, simulator, add_slips):
    batch = build_batch(driver, carrier, add_slips(2))
    phones = [sign_in(user=driver.user) for _ in range(3)]

    responses = send_together(phones, [batch] * 3)

    assert [response.status_code for response in responses] == [200] * 3
    assert simulator.log.count_operations("signTransportForm") == 2


def test_emission_of_one_user_for_one_company_excludes_another(
    driver, sign_in, carrier, simulator, add_slips, monkeypatch
):
    first, second = (build_batch(driver, carrier, [slip]) for slip in add_slips(2))
    second_phone = sign_in(user=driver.user)
    monkeypatch.setattr(locks, "MAX_WAIT_SECONDS", 0)
    responses = []
    simulator.faults.run_before(
        "signEmissionForm", lambda: responses.append(send_batch(second_phone, second))
    )

    assert send_batch(driver, first).status_code == 200
    assert responses[0].json["error"] == "SLIP_BUSY"


def test_simultaneous_batches_of_one_user_are_all_signed(driver, sign_in, carrier, add_slips):
    batches = [build_batch(driver, carrier, [slip]) for slip in add_slips(4)]
    phones = [sign_in(user=driver.user) for _ in batches]

    assert [response.status_code for response in send_together(phones, batches)] == [200] * 4
