import pytest

from dev.simulator import Fault, builders, office
from tests.support.batches import (
    DRIVER_NAME,
    build_batch,
    build_drums,
    list_failures,
    list_statuses,
    send_batch,
    sign_slips,
)

NO_CODE = {"producerCode": None, "producerSignerName": None}


def test_slip_signed_by_the_producer_needs_no_code(driver, carrier, register, add_slips):
    slips = add_slips(1, status="SIGNED_BY_PRODUCER")

    assert sign_slips(driver, carrier, slips, **NO_CODE).status_code == 200
    assert list_statuses(register, slips) == ["SENT"]


def test_mixed_selection_signs_only_the_missing_emission(driver, carrier, simulator, add_slips):
    slips = add_slips(1, status="SIGNED_BY_PRODUCER") + add_slips(1)

    assert sign_slips(driver, carrier, slips).status_code == 200
    assert dict(simulator.log.emission_counts) == {slips[1].id: 1}


def test_work_site_takes_the_code_of_its_company(driver, carrier, add_slips):
    slips = add_slips(1, work_site={"address": "2 rue du Port", "city": "Melun"})

    assert sign_slips(driver, carrier, slips).status_code == 200


@pytest.mark.parametrize("status", ["SEALED", "SIGNED_BY_PRODUCER"])
@pytest.mark.parametrize(
    "add_slip", [builders.add_private_individual_slip, builders.add_foreign_ship_slip]
)
def test_emitter_without_an_account_needs_no_code(add_slip, status, driver, carrier, register):
    slip = add_slip(register, carrier, status=status)

    assert sign_slips(driver, carrier, [slip], **NO_CODE).status_code == 200
    assert register.get_slip(slip.id).status == "SENT"


def test_eco_organisme_signs_with_its_own_code(driver, carrier, register, add_slips):
    [slip] = add_slips(1, eco_organisme=builders.add_company(register, security_code=9073))

    response = sign_slips(driver, carrier, [slip], producerCode="9073", isSignedByEcoOrganisme=True)

    assert response.status_code == 200
    assert register.get_slip(slip.id).emitted_by_eco_organisme is True


@pytest.mark.parametrize("status", ["SEALED", "SIGNED_BY_PRODUCER"])
def test_driver_fills_in_an_appendix_1_slip(status, driver, carrier, producer, register):
    _, [child] = builders.add_appendix1_round(register, carrier, [producer], status=status)
    batch = build_batch(driver, carrier, [child], quantities={child.id: "0.025"})
    batch["slipDetails"][child.id]["packaging"] = build_drums(1)

    assert send_batch(driver, batch).status_code == 200
    signed = register.get_slip(child.id)
    assert (signed.status, signed.waste_details.quantity) == ("SENT", 0.025)
    assert signed.waste_details.packaging_infos[0].quantity == 1


def test_empty_appendix_1_slip_is_not_half_signed(driver, carrier, producer, register):
    _, children = builders.add_appendix1_round(register, carrier, [producer])

    assert sign_slips(driver, carrier, children).status_code == 422
    assert list_statuses(register, children) == ["SEALED"]


def test_second_carrier_signs_its_own_leg(driver, carrier, register):
    slip = builders.add_slip(
        register, builders.add_carrier(register), status="SENT", later_carriers=[carrier]
    )

    assert sign_slips(driver, carrier, [slip], **NO_CODE).status_code == 200
    assert register.get_slip(slip.id).transporters[1].taken_over_by == DRIVER_NAME


def test_carrier_on_two_legs_signs_one_leg_after_a_lost_reply(
    driver, carrier, simulator, add_slips, advance_time
):
    [slip] = add_slips(1, later_carriers=[carrier])
    batch = build_batch(driver, carrier, [slip])
    simulator.faults.add(Fault("drop_reply", "signTransportForm"))
    assert send_batch(driver, batch).status_code == 503
    advance_time(66)

    assert send_batch(driver, batch).status_code == 200
    assert dict(simulator.log.transport_counts) == {(slip.id, 0): 1}


def test_stale_batch_does_not_sign_the_second_leg(driver, carrier, register, simulator, add_slips):
    [slip] = add_slips(1, status="SIGNED_BY_PRODUCER", later_carriers=[carrier])
    batch = build_batch(driver, carrier, [slip], **NO_CODE)
    office.sign_transport(register, slip.id)

    assert list_failures(send_batch(driver, batch)) == ["SLIP_ALREADY_TAKEN"]
    assert simulator.log.count_operations("signTransportForm") == 0


def test_storage_site_signs_with_its_own_code(driver, carrier, register):
    storage_site = builders.add_facility(register, security_code=9073)
    slip = builders.add_temporary_storage_slip(register, carrier, storage_site)

    response = sign_slips(driver, carrier, [slip], producerCode="9073", quantities={slip.id: "0.8"})

    assert response.status_code == 200
    signed = register.get_slip(slip.id)
    assert (signed.status, signed.temporary_storage_detail.waste_details.quantity) == (
        "RESENT",
        0.8,
    )


def test_slip_signed_by_the_storage_site_needs_no_code(driver, carrier, register):
    slip = builders.add_temporary_storage_slip(
        register, carrier, builders.add_facility(register), status="SIGNED_BY_TEMP_STORER"
    )

    assert sign_slips(driver, carrier, [slip], **NO_CODE).status_code == 200
    assert register.get_slip(slip.id).status == "RESENT"


def test_pickup_after_storage_is_recognized_after_a_lost_reply(
    driver, carrier, register, simulator, advance_time
):
    slip = builders.add_temporary_storage_slip(register, carrier, builders.add_facility(register))
    batch = build_batch(driver, carrier, [slip], quantities={slip.id: "0.8"})
    simulator.faults.add(Fault("drop_reply", "signTransportForm"))
    assert send_batch(driver, batch).status_code == 503
    advance_time(66)

    assert send_batch(driver, batch).status_code == 200


def test_foreign_carrier_signs_without_a_receipt(sign_in, register):
    carrier = builders.add_foreign_carrier(register)
    slip = builders.add_slip(register, carrier)

    assert sign_slips(sign_in(carrier), carrier, [slip]).status_code == 200


def test_exempt_company_signs_without_the_carrier_profile(sign_in, register):
    company = builders.add_company(register)
    slip = builders.add_slip(register, company, is_exempt=True)

    assert sign_slips(sign_in(company), company, [slip]).status_code == 200


def test_river_transport_needs_no_plate(driver, carrier, add_slips):
    assert sign_slips(driver, carrier, add_slips(1, mode="RIVER"), plates=[]).status_code == 200


def test_missing_carrier_contact_is_filled_in_from_the_profile(
    driver, carrier, register, add_slips
):
    [slip] = add_slips(1, changes={"transporters": {0: {"company": {"phone": None}}}})

    assert sign_slips(driver, carrier, [slip]).status_code == 200
    assert register.get_slip(slip.id).transporters[0].company.phone == carrier.contact_phone
