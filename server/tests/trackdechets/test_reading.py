"""Reading slips before signing them."""

import pytest

from dev.simulator import builders, office
from paraphe.trackdechets import Signature


def test_twenty_slips_take_one_request(platform, simulator, register, token, carrier):
    slip_ids = [builders.add_slip(register, carrier).id for _ in range(20)]

    states = platform.read_slips(token, carrier.org_id, slip_ids)

    assert [state.slip.id for state in states.values()] == slip_ids
    assert simulator.log.request_count == 1


def test_unreadable_slips_do_not_hide_the_others(platform, register, token, carrier):
    slip_ids = [builders.add_slip(register, carrier).id for _ in range(20)]
    office.delete_slip(register, slip_ids[0])
    office.delete_slip(register, slip_ids[4])
    office.replace_carrier(register, slip_ids[8], builders.add_carrier(register))
    office.cancel_slip(register, slip_ids[9])

    states = platform.read_slips(token, carrier.org_id, slip_ids)

    conflicts = {index: states[slip_id].find_conflict(0) for index, slip_id in enumerate(slip_ids)}
    assert conflicts == dict.fromkeys(range(20)) | {
        0: "SLIP_DELETED",
        4: "SLIP_DELETED",
        8: "NOT_THE_CARRIER",
        9: "SLIP_CANCELED",
    }


def test_readable_slip_of_another_carrier_is_not_ours(read_state, register, carrier):
    record = builders.add_slip(register, builders.add_carrier(register), producer=carrier)

    assert read_state(record).find_conflict(0) == "NOT_THE_CARRIER"


def test_leg_whose_turn_has_not_come_is_a_conflict(read_state, register, carrier):
    record = builders.add_slip(register, carrier, later_carriers=[carrier])

    assert read_state(record).find_conflict(1) == "SLIP_MOVED_ON"


def test_signed_leg_is_a_conflict_although_the_next_is_ours(read_state, register, carrier):
    record = builders.add_slip(register, carrier, later_carriers=[carrier], status="SENT")

    assert read_state(record).find_conflict(0) == "SLIP_ALREADY_TAKEN"


@pytest.mark.parametrize("move_on", [office.receive_slip, office.cancel_slip])
def test_signatures_are_recognized_after_the_slip_moved_on(
    read_state, sign, build_pickup, register, carrier, move_on
):
    record = builders.add_slip(register, carrier)
    sign(record)
    move_on(register, record.id)

    state = read_state(record)

    signed_at = build_pickup().signed_at
    assert state.slip is None
    assert state.get_emission(0) == Signature("Paula Girard", signed_at)
    assert state.get_transport(0) == Signature("Denis Martin", signed_at)


def test_signatures_after_storage_belong_to_the_last_leg(
    read_state, sign, build_pickup, register, carrier
):
    record = builders.add_temporary_storage_slip(register, carrier, builders.add_facility(register))
    sign(record, producer_signer_name="Samir Haddad")

    state = read_state(record)

    signed_at = build_pickup().signed_at
    assert state.get_emission(1) == Signature("Samir Haddad", signed_at)
    assert state.get_transport(1) == Signature("Denis Martin", signed_at)
    assert state.get_transport(0) != state.get_transport(1)


def test_receipt_added_by_the_office_counts_at_once(read_state, register, carrier):
    record = builders.add_slip(register, carrier)
    register.update_company(carrier, transporter_receipt=None)
    assert read_state(record).slip.blockers == ["RECEIPT_MISSING"]

    register.update_company(carrier, transporter_receipt=carrier.transporter_receipt)

    assert read_state(record).slip.blockers == []
