from decimal import Decimal

import pytest
from pydantic import SecretStr

from dev.simulator import Fault, builders, office
from paraphe.slips import Packaging, QuantityType
from paraphe.trackdechets import PlatformRefusalError, PlatformUnavailableError

TWO_DRUMS = [Packaging(type="FUT", count=2, other_label=None, volume_liters=200)]
CORRECTIONS = {
    "quantity_tonnes": Decimal("1.234"),
    "quantity_type": QuantityType.REAL,
    "packaging": TWO_DRUMS,
}
NO_CODE = {"producer_code": None, "producer_signer_name": None}
WRONG_CODE = SecretStr("1111")
NO_CONTACT = {"transporters": {0: {"company": {"contact": None, "mail": None}}}}


def get_load(waste):
    counts = [info.quantity for info in waste.packaging_infos]
    return waste.quantity, waste.quantity_type, counts


def catch_refusal(function, *arguments, **options):
    with pytest.raises(PlatformRefusalError) as raised:
        function(*arguments, **options)
    return raised.value


def test_corrections_and_both_signatures_take_one_request(
    platform, simulator, register, token, carrier, read_state, build_pickup
):
    record = builders.add_slip(register, carrier)
    state = read_state(record)
    pickup = build_pickup(**CORRECTIONS, plates=["AB-123-CD", "EF-456-GH-78"])
    simulator.log.clear()

    slip = platform.sign_pickup(token, state, pickup).slip

    stored = register.get_slip(record.id)
    assert get_load(stored.waste_details) == (1.234, "REAL", [2])
    assert (stored.emitted_by, stored.emitted_at) == ("Paula Girard", pickup.signed_at)
    assert (stored.taken_over_by, stored.taken_over_at) == ("Denis Martin", pickup.signed_at)
    assert (slip.status, slip.stage, slip.plates) == ("SENT", "ON_BOARD", pickup.plates)
    assert simulator.log.request_count == 1


def test_uncorrected_quantity_keeps_its_precision(sign, register, carrier):
    record = builders.add_slip(register, carrier, quantity=1.2345678)

    sign(record)

    assert register.get_slip(record.id).waste_details.quantity == 1.2345678


def test_corrected_packaging_keeps_identification_numbers(sign, register, carrier):
    packagings = [
        {"type": "AUTRE", "other": "Bidon", "quantity": 3, "identificationNumbers": ["B1"]},
        {"type": "FUT", "quantity": 4, "volume": 200, "identificationNumbers": ["F1", "F2"]},
    ]
    record = builders.add_slip(register, carrier, packagings=packagings)
    one_can = Packaging(type="AUTRE", count=1, other_label="Bidon", volume_liters=None)

    sign(record, packaging=[*TWO_DRUMS, one_can])

    infos = register.get_slip(record.id).waste_details.packaging_infos
    assert [(info.quantity, info.other, list(info.identification_numbers)) for info in infos] == [
        (2, None, ["F1", "F2"]),
        (1, "Bidon", ["B1"]),
    ]


def test_emission_signed_elsewhere_is_kept(sign, register, carrier):
    record = builders.add_slip(register, carrier)
    office.sign_emission(register, record.id, emitted_by="Marc Petit")

    slip = sign(record, quantity_type=QuantityType.REAL).slip

    assert (slip.status, slip.emitted_by, slip.quantity_type) == ("SENT", "Marc Petit", "ESTIMATED")


@pytest.mark.parametrize(
    "add_slip", [builders.add_private_individual_slip, builders.add_foreign_ship_slip]
)
def test_slip_without_emission_takes_corrections(sign, register, carrier, add_slip):
    record = add_slip(register, carrier)

    sign(record, **NO_CODE, **CORRECTIONS)

    stored = register.get_slip(record.id)
    assert (stored.status, get_load(stored.waste_details)) == ("SENT", (1.234, "REAL", [2]))


def test_eco_organisme_signs_with_its_own_code(sign, register, carrier):
    eco_organisme = builders.add_company(register, security_code=9035)
    record = builders.add_slip(register, carrier, eco_organisme=eco_organisme)

    sign(record, producer_code=SecretStr("9035"), is_signed_by_eco_organisme=True)

    assert register.get_slip(record.id).emitted_by_eco_organisme


@pytest.mark.parametrize(
    ("status", "is_automated"), [("SEALED", False), ("SEALED", True), ("SIGNED_BY_PRODUCER", False)]
)
def test_driver_fills_in_an_empty_appendix1_slip(
    sign, register, carrier, producer, status, is_automated
):
    if is_automated:
        register.update_company(carrier, signature_automation_org_ids=[producer.org_id])
    _, [child] = builders.add_appendix1_round(register, carrier, [producer], status=status)

    sign(child, **CORRECTIONS)

    stored = register.get_slip(child.id)
    assert (stored.status, get_load(stored.waste_details)) == ("SENT", (1.234, "REAL", [2]))


def test_corrections_after_storage_apply_to_the_second_shipment(sign, register, carrier):
    record = builders.add_temporary_storage_slip(register, carrier, builders.add_facility(register))

    sign(record, **CORRECTIONS)

    stored = register.get_slip(record.id)
    assert stored.status == "RESENT"
    assert get_load(stored.temporary_storage_detail.waste_details) == (1.234, "ESTIMATED", [2])
    assert stored.waste_details == record.waste_details


def test_only_the_next_of_two_own_legs_is_signed(sign, register, carrier):
    record = builders.add_slip(register, carrier, later_carriers=[carrier])

    state = sign(record)

    assert state.get_transport(0) is not None
    assert state.get_transport(1) is None


def test_missing_mode_becomes_road(sign, register, carrier):
    record = builders.add_slip(register, carrier, mode=None)

    sign(record)

    assert register.get_slip(record.id).transporters[0].mode == "ROAD"


def test_rail_leg_needs_no_plate_and_keeps_its_mode(sign, register, carrier):
    slip = sign(builders.add_slip(register, carrier, mode="RAIL"), plates=[]).slip

    assert (slip.status, slip.transport_mode) == ("SENT", "RAIL")


def test_only_missing_contact_fields_come_from_the_profile(sign, register, carrier):
    record = builders.add_slip(register, carrier, changes=NO_CONTACT)
    register.update_company(carrier, contact_phone="01 99 00 99 99")

    sign(record)

    company = register.get_slip(record.id).transporters[0].company
    assert (company.contact, company.mail) == (carrier.contact, carrier.contact_email)
    assert company.phone == record.transporters[0].company.phone


def test_failed_contact_update_signs_nothing(sign, simulator, register, carrier):
    record = builders.add_slip(register, carrier, changes=NO_CONTACT)
    simulator.faults.add(Fault("internal_error", "updateFormTransporter"))

    with pytest.raises(PlatformUnavailableError):
        sign(record)

    assert register.get_slip(record.id).status == "SEALED"


@pytest.mark.parametrize(
    ("options", "fields", "failure"),
    [
        ({}, NO_CODE, "PRODUCER_CODE_REQUIRED"),
        ({}, {"plates": []}, "PLATE_MISSING"),
        ({"plate": "AB1"}, {"plates": []}, "PLATE_INVALID"),
        ({"plate": "AB-1,AB-2,AB-3"}, {"plates": []}, "PLATE_INVALID"),
        ({"packagings": []}, {}, "PACKAGING_MISSING"),
        ({"quantity": None}, {}, "QUANTITY_INVALID"),
        ({"quantity": 41, "mode": None}, {}, "QUANTITY_INVALID"),
        ({"status": "SIGNED_BY_PRODUCER"}, {"quantity_tonnes": Decimal(2)}, "FIELD_LOCKED"),
        ({"status": "SENT"}, {}, "SLIP_ALREADY_TAKEN"),
        ({"status": "CANCELED"}, {}, "SLIP_CANCELED"),
    ],
)
def test_foreseeable_refusal_sends_no_mutation(
    sign, simulator, register, carrier, options, fields, failure
):
    refusal = catch_refusal(sign, builders.add_slip(register, carrier, **options), **fields)

    assert refusal.failure == failure
    assert simulator.log.request_count == 1


def test_missing_receipt_is_refused_before_the_producer_signs(sign, register, carrier):
    record = builders.add_slip(register, carrier)
    register.update_company(carrier, transporter_receipt=None)

    assert catch_refusal(sign, record).failure == "RECEIPT_MISSING"
    assert register.get_slip(record.id).status == "SEALED"


def test_reader_is_refused_before_the_producer_signs(
    platform, issue_token, build_pickup, register, carrier
):
    record = builders.add_slip(register, carrier)
    token = issue_token(carrier, "READER")
    state = platform.read_slips(token, carrier.org_id, [record.id])[record.id]

    refusal = catch_refusal(platform.sign_pickup, token, state, build_pickup())

    assert refusal.failure == "SIGNATURE_NOT_ALLOWED"
    assert register.get_slip(record.id).status == "SEALED"


def test_driver_can_supply_missing_packaging(sign, register, carrier):
    record = builders.add_slip(register, carrier, packagings=[])

    assert sign(record, packaging=TWO_DRUMS).slip.packaging == TWO_DRUMS


def test_wrong_code_leaves_only_a_restorable_quantity_type(
    platform, sign, register, token, carrier
):
    record = builders.add_slip(register, carrier)

    refusal = catch_refusal(sign, record, producer_code=WRONG_CODE, **CORRECTIONS)
    platform.restore_quantity_type(token, record.id, QuantityType.ESTIMATED)

    stored = register.get_slip(record.id)
    assert refusal.failure == "PRODUCER_CODE_REFUSED"
    assert (stored.status, stored.waste_details) == ("SEALED", record.waste_details)


def test_third_attempt_is_a_lock_out_rather_than_a_wrong_code(sign, register, carrier):
    record = builders.add_slip(register, carrier)
    for _ in range(2):
        catch_refusal(sign, record, producer_code=WRONG_CODE)

    refusal = catch_refusal(sign, record)

    assert (refusal.failure, refusal.retry_after_seconds) == ("CODE_LOCKED_OUT", 10)


@pytest.mark.parametrize(
    ("change_slip", "failure"),
    [
        (office.cancel_slip, "SLIP_CANCELED"),
        (office.delete_slip, "SLIP_DELETED"),
        (office.sign_emission, "SLIP_MOVED_ON"),
    ],
)
def test_change_after_the_read_is_reported(
    sign, simulator, register, carrier, change_slip, failure
):
    record = builders.add_slip(register, carrier)
    simulator.faults.run_before("signEmissionForm", lambda: change_slip(register, record.id))

    assert catch_refusal(sign, record).failure == failure
