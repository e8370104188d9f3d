from datetime import timedelta

from dev.simulator import Fault
from paraphe.clock import get_current_time
from paraphe.signatures.retention import purge_batches
from tests.support.batches import build_batch, list_pickups, send_batch, sign_slips


def test_purge_deletes_only_the_old_batches(app, driver, carrier, add_slips, advance_time):
    old_slip, new_slip = add_slips(2)
    sign_slips(driver, carrier, [old_slip])
    advance_time(60)
    cutoff = get_current_time()
    sign_slips(driver, carrier, [new_slip])

    with app.app_context():
        assert purge_batches(cutoff) == 1

    assert [pickup["slips"][0]["slipId"] for pickup in list_pickups(driver, carrier)] == [
        new_slip.id
    ]


def test_purge_keeps_a_held_lock(app, driver, carrier, simulator, add_slips):
    batch = build_batch(driver, carrier, add_slips(1))
    simulator.faults.add(Fault("bad_gateway", "signTransportForm"))
    send_batch(driver, batch)

    with app.app_context():
        purge_batches(get_current_time() - timedelta(days=1))

    assert send_batch(driver, batch).json["error"] == "SLIP_BUSY"
