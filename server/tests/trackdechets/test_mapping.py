"""What a slip shows."""

from datetime import UTC, datetime

import pytest

from dev.simulator import builders, office
from paraphe.slips import Packaging, compute_content_hash

MELUN_SITE = {"name": "Lot 4", "address": "8 allée du Port", "postalCode": "77000", "city": "Melun"}


@pytest.fixture
def map_slip(read_state, register, carrier, producer):
    return lambda **options: (
        read_state(builders.add_slip(register, carrier, producer, **options)).slip
    )


def test_sealed_slip_shows_its_load_and_parties(map_slip, register, producer):
    facility = builders.add_facility(register)

    slip = map_slip(facility=facility, plate="AB-123-CD, EF-456-GH", custom_info="T3")

    assert (slip.waste_code, slip.waste_label) == ("15 02 02*", "Chiffons souillés")
    assert slip.packaging == [Packaging(type="FUT", count=4, other_label=None, volume_liters=200)]
    assert (slip.origin.kind, slip.origin.address) == ("COMPANY", producer.address)
    assert (slip.code_holder.org_id, slip.destination.org_id) == (producer.org_id, facility.org_id)
    assert (slip.plates, slip.round_label) == (["AB-123-CD", "EF-456-GH"], "T3")


@pytest.mark.parametrize(
    ("tonnes", "grams"), [(0.025, 25_000), (1.005, 1_005_000), (2.01, 2_010_000), (0.000125, 125)]
)
def test_quantity_is_exact(map_slip, tonnes, grams):
    assert map_slip(quantity=tonnes).quantity_grams == grams


def test_work_site_is_the_pickup_address(map_slip, producer):
    slip = map_slip(work_site=MELUN_SITE | {"infos": "Portail B"})

    origin = slip.origin
    assert (origin.kind, origin.address) == ("WORK_SITE", "8 allée du Port 77000 Melun")
    assert (origin.site_name, origin.site_instructions) == ("Lot 4", "Portail B")
    assert slip.code_holder.org_id == producer.org_id


def test_each_site_of_a_producer_is_one_point(map_slip):
    sites = [None, MELUN_SITE, MELUN_SITE, MELUN_SITE | {"address": "2 quai Nord"}]

    head_office, first, first_again, second = (map_slip(work_site=site).point_id for site in sites)

    assert first == first_again
    assert len({head_office, first, second}) == 3


def test_town_is_not_repeated_in_a_work_site_address(map_slip):
    slip = map_slip(work_site=MELUN_SITE | {"address": "8 allée du Port 77000 Melun"})

    assert slip.origin.address == "8 allée du Port 77000 Melun"


def test_work_site_without_address_is_at_the_company(map_slip, producer):
    origin = map_slip(work_site={"name": "Atelier 2"}).origin

    assert (origin.address, origin.site_name) == (producer.address, "Atelier 2")


def test_ships_without_address_are_separate_points(list_slips, register, carrier):
    for name in ("MS Alfa", "MS Bravo"):
        builders.add_foreign_ship_slip(register, carrier, name=name, address="")

    assert len({slip.point_id for slip in list_slips(carrier)}) == 2


def test_html_escapes_are_removed(map_slip):
    assert map_slip(waste_name="Solvant > 60 %").waste_label == "Solvant > 60 %"


def test_signature_dated_centuries_ago_does_not_fail_the_listing(list_slips, register, carrier):
    record = builders.add_slip(register, carrier)
    office.sign_emission(register, record.id, emitted_at=datetime(1026, 3, 2, tzinfo=UTC))

    assert list_slips(carrier)[0].emitted_at.year == 2000


@pytest.mark.parametrize(
    "text", ["non soumis", "NON SOUMIS À L'ADR", "Déchet non concerné", "Néant", "N/A", "-", None]
)
def test_older_slip_that_denies_adr_has_no_mention(map_slip, text):
    slip = map_slip(changes={"wasteDetails": {"isSubjectToADR": None, "onuCode": text}})

    assert slip.adr_mention is None


@pytest.mark.parametrize("text", ["UN 1263 PEINTURES, 3, II", "UN 3077, non soumis (DS 375)"])
def test_older_slip_keeps_a_real_adr_mention(map_slip, text):
    slip = map_slip(changes={"wasteDetails": {"isSubjectToADR": None, "onuCode": text}})

    assert slip.adr_mention == text


def test_slip_flagged_as_not_subject_has_no_adr_mention(map_slip):
    assert map_slip(changes={"wasteDetails": {"isSubjectToADR": False}}).adr_mention is None


@pytest.mark.parametrize(
    "changes",
    [
        {"wasteDetails": {"quantity": 1.001}},
        {"wasteDetails": {"code": "13 02 05*"}},
        {"wasteDetails": {"onuCode": "UN 1263"}},
        {"wasteDetails": {"packagingInfos": {0: {"quantity": 5}}}},
        {"recipient": {"company": {"siret": builders.make_siret(500)}}},
        {"emitter": {"company": {"siret": builders.make_siret(500)}}},
        {"emitter": {"workSite": MELUN_SITE}},
    ],
)
def test_content_hash_covers_what_the_signers_approve(map_slip, changes):
    assert map_slip(changes=changes).content_hash != map_slip().content_hash


@pytest.mark.parametrize(
    "options",
    [
        {"status": "SENT"},
        {"quantity_type": "REAL"},
        {"plate": "ZZ-111-ZZ"},
        {"changes": {"transporters": {0: {"company": {"phone": None}}}}},
    ],
)
def test_content_hash_ignores_status_and_carrier_data(map_slip, options):
    assert map_slip(**options).content_hash == map_slip().content_hash


def test_content_hash_is_recovered_from_the_original_load(map_slip):
    original = map_slip()
    corrected = map_slip(quantity=2.5, packagings=[{"type": "GRV", "quantity": 1}])
    original_load = {"quantity_grams": original.quantity_grams, "packaging": original.packaging}

    assert compute_content_hash(corrected.model_copy(update=original_load)) == original.content_hash
