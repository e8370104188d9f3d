"""Which list a slip is in, and for which carrier."""

import pytest

from dev.simulator import builders, office
from paraphe.trackdechets.legs import list_legs
from paraphe.trackdechets.payloads import Form


@pytest.fixture
def other_carrier(register):
    return builders.add_carrier(register, name="Relais Exemple")


@pytest.fixture
def list_turns(list_slips):
    return lambda company: [(slip.stage, slip.leg_index) for slip in list_slips(company)]


@pytest.mark.parametrize(
    ("status", "expected_turns"),
    [
        ("SEALED", [("TO_COLLECT", 0)]),
        ("SIGNED_BY_PRODUCER", [("TO_COLLECT", 0)]),
        ("SENT", [("ON_BOARD", 0)]),
        ("DRAFT", []),
        ("CANCELED", []),
        ("RECEIVED", []),
    ],
)
def test_only_carriers_list_follows_the_status(
    list_turns, register, carrier, status, expected_turns
):
    builders.add_slip(register, carrier, status=status)

    assert list_turns(carrier) == expected_turns


def test_second_leg_is_hidden_until_the_first_is_signed(
    list_turns, register, carrier, other_carrier
):
    builders.add_slip(register, other_carrier, later_carriers=[carrier])

    assert list_turns(carrier) == []


def test_sent_slip_is_to_collect_for_the_next_carrier(list_turns, register, carrier, other_carrier):
    builders.add_slip(register, other_carrier, later_carriers=[carrier], status="SENT")

    assert list_turns(carrier) == [("TO_COLLECT", 1)]
    assert list_turns(other_carrier) == [("ON_BOARD", 0)]


def test_slip_leaves_the_previous_carrier_once_the_next_signs(
    list_turns, sign, register, carrier, other_carrier
):
    sign(builders.add_slip(register, other_carrier, later_carriers=[carrier], status="SENT"))

    assert list_turns(carrier) == [("ON_BOARD", 1)]
    assert list_turns(other_carrier) == []


def test_handover_starts_from_the_previous_carrier(list_slips, register, carrier, other_carrier):
    builders.add_slip(register, other_carrier, later_carriers=[carrier], status="SENT")

    [slip] = list_slips(carrier)

    origin = slip.origin
    assert (origin.kind, origin.name, origin.address) == (
        "PREVIOUS_CARRIER",
        "Relais Exemple",
        None,
    )
    assert (slip.code_holder, slip.is_load_editable, slip.taken_over_at) == (None, False, None)
    assert [item.company_name for item in slip.earlier_signatures] == ["Relais Exemple"]


def test_carrier_on_two_legs_has_the_second_to_collect_with_its_plates(
    list_slips, register, carrier
):
    builders.add_slip(register, carrier, later_carriers=[carrier], status="SENT", plate="AB-123-CD")

    [slip] = list_slips(carrier)

    assert (slip.stage, slip.leg_index, slip.plates) == ("TO_COLLECT", 1, ["AB-123-CD"])


def test_legs_follow_the_segments_rather_than_the_transporters_order():
    form = Form.model_validate(
        {
            "id": "slip",
            "readableId": "BSD-1",
            "status": "SENT",
            "createdAt": "2026-01-01T00:00:00Z",
            "updatedAt": "2026-01-01T00:00:00Z",
            "transporters": [{"id": "third"}, {"id": "second"}, {"id": "first"}],
            "transportSegments": [{"id": "second"}, {"id": "third"}],
        }
    )

    assert [leg.transporter.id for leg in list_legs(form)] == ["first", "second", "third"]


def test_sent_slip_stays_on_board_when_its_transporter_is_recreated(list_slips, register, carrier):
    record = builders.add_slip(register, carrier, status="SENT")
    unsigned = {"takenOverAt": None, "takenOverBy": None}
    office.edit_slip(register, record.id, {"transporters": {0: unsigned}})

    [slip] = list_slips(carrier)

    assert (slip.stage, slip.taken_over_by) == ("ON_BOARD", record.taken_over_by)


@pytest.mark.parametrize(
    ("status", "stage", "needs_code"),
    [
        ("RESEALED", "TO_COLLECT", True),
        ("SIGNED_BY_TEMP_STORER", "TO_COLLECT", False),
        ("RESENT", "ON_BOARD", False),
    ],
)
def test_leg_after_storage_starts_at_the_storage_site(
    list_slips, register, carrier, status, stage, needs_code
):
    site = builders.add_facility(register, name="Entrepôt Exemple")
    builders.add_temporary_storage_slip(register, carrier, site, status=status)

    [slip] = list_slips(carrier)

    assert (slip.stage, slip.leg_index) == (stage, 1)
    assert (slip.origin.kind, slip.origin.address) == ("TEMPORARY_STORAGE", site.address)
    assert (slip.code_holder and slip.code_holder.org_id) == (site.org_id if needs_code else None)


def test_leg_after_storage_has_its_own_load_and_destination(list_slips, register, carrier):
    site, facility = builders.add_facility(register), builders.add_facility(register)
    changes = {"temporaryStorageDetail": {"wasteDetails": {"quantity": 0.8}}}
    builders.add_temporary_storage_slip(register, carrier, site, facility=facility, changes=changes)

    [slip] = list_slips(carrier)

    assert (slip.quantity_grams, slip.destination.org_id) == (800_000, facility.org_id)
    assert slip.emitted_at is None
    assert [item.kind for item in slip.earlier_signatures] == ["EMISSION", "TRANSPORT"]


def test_slip_leaves_the_first_carrier_after_storage(list_turns, register, carrier, other_carrier):
    site = builders.add_facility(register)
    builders.add_temporary_storage_slip(register, other_carrier, site, first_carrier=carrier)

    assert list_turns(carrier) == []


def test_destination_that_fetches_the_load_from_storage_finds_the_slip(
    list_turns, register, carrier, other_carrier
):
    site = builders.add_facility(register)
    builders.add_temporary_storage_slip(
        register, carrier, site, first_carrier=other_carrier, facility=carrier
    )

    assert list_turns(carrier) == [("TO_COLLECT", 1)]


def test_storage_site_does_not_list_another_carriers_leg(
    list_turns, register, carrier, other_carrier
):
    builders.add_temporary_storage_slip(register, other_carrier, storage_site=carrier)

    assert list_turns(carrier) == []


def test_appendix1_container_is_hidden(list_slips, register, carrier, producer):
    _, [child] = builders.add_appendix1_round(register, carrier, [producer])

    assert [slip.id for slip in list_slips(carrier)] == [child.id]
