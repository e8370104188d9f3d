"""Whose code a pickup needs, and what blocks it."""

import pytest

from dev.simulator import builders

NO_PHONE = {"transporters": {0: {"company": {"phone": None}}}}


@pytest.fixture
def eco_organisme(register):
    return builders.add_company(register, name="Éco Exemple", company_types=["ECO_ORGANISME"])


def test_slip_signed_by_the_producer_needs_no_code_and_is_locked(list_slips, register, carrier):
    builders.add_slip(register, carrier, status="SIGNED_BY_PRODUCER")

    [slip] = list_slips(carrier)

    assert (slip.code_holder, slip.is_load_editable) == (None, False)


@pytest.mark.parametrize(
    ("add_slip", "kind"),
    [
        (builders.add_private_individual_slip, "PRIVATE_INDIVIDUAL"),
        (builders.add_foreign_ship_slip, "FOREIGN_SHIP"),
    ],
)
def test_producer_without_siret_needs_no_code(list_slips, register, carrier, add_slip, kind):
    add_slip(register, carrier)

    [slip] = list_slips(carrier)

    assert (slip.origin.kind, slip.origin.org_id, slip.code_holder) == (kind, None, None)


def test_eco_organisme_is_an_alternative_signer(
    list_slips, register, carrier, producer, eco_organisme
):
    builders.add_slip(register, carrier, producer, eco_organisme=eco_organisme)

    [slip] = list_slips(carrier)

    assert slip.code_holder.org_id == producer.org_id
    assert slip.eco_organisme.org_id == eco_organisme.org_id


def test_empty_appendix1_slip_is_left_to_the_driver(list_slips, register, carrier, producer):
    builders.add_appendix1_round(register, carrier, [producer])

    [slip] = list_slips(carrier)

    assert (slip.quantity_grams, slip.packaging, slip.blockers) == (None, [], [])
    assert (slip.is_appendix1, slip.is_load_editable) == (True, True)
    assert slip.code_holder.org_id == producer.org_id


def test_signature_automation_waives_the_code_on_appendix1_only(
    list_slips, register, carrier, producer
):
    register.update_company(carrier, signature_automation_org_ids=[producer.org_id])
    builders.add_appendix1_round(register, carrier, [producer])
    builders.add_slip(register, carrier, producer)

    needs_code = {slip.is_appendix1: slip.code_holder is not None for slip in list_slips(carrier)}

    assert needs_code == {True: False, False: True}


@pytest.mark.parametrize(
    ("company_type", "needs_code"),
    [("PRODUCER", False), ("COLLECTOR", True), ("WASTEPROCESSOR", True)],
)
def test_eco_organisme_round_needs_a_code_only_from_waste_professionals(
    list_slips, register, carrier, eco_organisme, company_type, needs_code
):
    emitter = builders.add_company(register, company_types=[company_type])
    builders.add_appendix1_round(register, carrier, [emitter], eco_organisme=eco_organisme)

    assert (list_slips(carrier)[0].code_holder is not None) == needs_code


def test_emitter_types_are_read_once(
    list_slips, simulator, register, carrier, producer, eco_organisme
):
    builders.add_appendix1_round(register, carrier, [producer] * 2, eco_organisme=eco_organisme)

    list_slips(carrier)
    list_slips(carrier)

    assert simulator.log.count_operations("companyInfos") == 1


@pytest.mark.parametrize(
    ("profile", "options", "expected_blockers"),
    [
        ({}, {}, []),
        ({"transporter_receipt": None}, {}, ["RECEIPT_MISSING"]),
        ({"transporter_receipt": None}, {"mode": None}, ["RECEIPT_MISSING"]),
        ({"transporter_receipt": None}, {"is_exempt": True}, []),
        ({"transporter_receipt": None}, {"mode": "RAIL"}, []),
        ({"transporter_receipt": None}, {"status": "SENT"}, []),
        ({}, {"changes": NO_PHONE}, []),
        ({"contact_phone": None}, {"changes": NO_PHONE}, ["CARRIER_CONTACT_MISSING"]),
        ({"contact_phone": "0" * 21}, {"changes": NO_PHONE}, ["CARRIER_CONTACT_MISSING"]),
        ({"is_dormant_since": "2026-01-01T00:00:00Z"}, {}, ["COMPANY_DORMANT"]),
        ({}, {"packagings": []}, ["PACKAGING_MISSING"]),
    ],
)
def test_blockers_are_known_at_refresh(list_slips, register, profile, options, expected_blockers):
    carrier = builders.add_carrier(register, **profile)
    builders.add_slip(register, carrier, **options)

    assert list_slips(carrier)[0].blockers == expected_blockers


def test_foreign_carrier_needs_no_receipt(list_slips, register):
    foreign_carrier = builders.add_foreign_carrier(register)
    builders.add_slip(register, foreign_carrier)

    assert list_slips(foreign_carrier)[0].blockers == []


def test_leg_that_is_not_ready_is_blocked(list_slips, register, carrier):
    changes = {"transporters": {1: {"readyToTakeOver": False}}}
    first_carrier = builders.add_carrier(register)
    builders.add_slip(
        register, first_carrier, later_carriers=[carrier], status="SENT", changes=changes
    )

    assert list_slips(carrier)[0].blockers == ["LEG_NOT_READY"]
