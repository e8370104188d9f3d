import pytest

from dev.demo import DEMO_CARRIER_ORG_IDS, DEMO_CODES, generate_fleet, load_demo
from dev.simulator import Simulator

OPEN_STATUSES = ("SEALED", "SIGNED_BY_PRODUCER", "RESEALED", "SIGNED_BY_TEMP_STORER")


def list_open_slips(register):
    return [
        slip
        for slip in register.list_slips()
        if slip.status in OPEN_STATUSES and slip.emitter.type != "APPENDIX1"
    ]


def sign_pickup(api, slip, codes):
    """Return the error of the first refused signature, or None."""
    if slip.status in ("SEALED", "RESEALED"):
        signer = slip.recipient if slip.status == "RESEALED" else slip.emitter
        load = {"quantity": slip.waste_details.quantity or 0.1}
        if not slip.waste_details.packaging_infos:
            load["packagingInfos"] = [{"type": "FUT", "quantity": 1}]
        if error := api.sign_emission(slip, codes[signer.company.org_id], **load):
            return error
    return api.sign_transport(slip)


def test_every_demo_slip_can_be_signed_with_the_exported_codes(simulator, register, create_api):
    load_demo(simulator)
    api = create_api(register.companies[DEMO_CARRIER_ORG_IDS["prod"]])
    codes = {company.org_id: company.code for company in DEMO_CODES["prod"]}

    assert [sign_pickup(api, slip, codes) for slip in list_open_slips(register)] == [None] * 25


def test_first_demo_producer_has_six_sealed_slips(simulator, register):
    load_demo(simulator)

    slips = register.list_slips(DEMO_CODES["prod"][0].org_id)

    assert [slip.status for slip in slips] == ["SEALED"] * 6


def test_demo_environments_share_no_company(simulator):
    load_demo(simulator)

    assert simulator.sandbox.companies
    assert simulator.sandbox.companies.keys().isdisjoint(simulator.prod.companies)


def test_every_fleet_slip_can_be_signed(register, create_api):
    [company] = generate_fleet(register, seed=3, slip_count=80, two_leg_ratio=0.2)
    api = create_api(register.companies[company.org_id])

    errors = [sign_pickup(api, slip, company.producer_codes) for slip in list_open_slips(register)]

    assert errors == [None] * 80


def generate_content(seed):
    register = Simulator().prod
    generate_fleet(register, seed=seed)
    return [(slip.emitter, slip.waste_details) for slip in register.list_slips()]


@pytest.mark.parametrize(("seed", "is_equal"), [(1, True), (2, False)])
def test_seed_determines_the_fleet_content(seed, is_equal):
    assert (generate_content(seed) == generate_content(1)) is is_equal
