from functools import partial

import pytest

from dev.simulator import builders, office
from paraphe.route.schemas import FamilyCount
from paraphe.trackdechets import PlatformForbiddenError, PlatformUnavailableError


def add_slips(register, carrier, count):
    """Return the ids of `count` new slips in listing order, newest first."""
    return [builders.add_slip(register, carrier).id for _ in range(count)][::-1]


def cancel_slips(register, slip_ids):
    for slip_id in slip_ids:
        office.cancel_slip(register, slip_id)


@pytest.mark.parametrize(
    ("slip_count", "request_count"), [(0, 1), (99, 1), (100, 2), (195, 3), (250, 3)]
)
def test_every_page_is_listed_once(
    list_slips, simulator, register, carrier, slip_count, request_count
):
    slip_ids = add_slips(register, carrier, slip_count)

    assert [slip.id for slip in list_slips(carrier)] == slip_ids
    assert simulator.log.request_count == request_count


@pytest.mark.parametrize(
    "closed_range",
    [slice(94, 95), slice(99, 100), slice(94, 99), slice(94, 100), slice(80, 101), slice(0, 100)],
    ids=lambda closed_range: f"{closed_range.start}-{closed_range.stop}",
)
def test_no_slip_is_skipped_when_slips_close_between_pages(
    list_slips, simulator, register, carrier, closed_range
):
    slip_ids = add_slips(register, carrier, 130)
    closed_ids = slip_ids[closed_range]
    simulator.faults.run_before("forms", partial(cancel_slips, register, closed_ids), skip=1)

    listed_ids = [slip.id for slip in list_slips(carrier)]

    open_ids = [slip_id for slip_id in slip_ids if slip_id not in closed_ids]
    assert [slip_id for slip_id in listed_ids if slip_id not in closed_ids] == open_ids


def test_listing_fails_rather_than_skip_when_it_may_not_rewind(
    list_slips, simulator, register, carrier, monkeypatch
):
    monkeypatch.setattr("paraphe.trackdechets.listing.MAX_REWINDS", 0)
    slip_ids = add_slips(register, carrier, 110)
    simulator.faults.run_before("forms", partial(cancel_slips, register, slip_ids[90:100]), skip=1)

    with pytest.raises(PlatformUnavailableError):
        list_slips(carrier)


@pytest.mark.parametrize(
    ("slip_count", "request_count"), [(99, 1), (100, 1), (190, 1), (279, 1), (280, 2), (500, 2)]
)
def test_earlier_cursors_put_several_pages_in_one_request(
    platform, simulator, register, token, carrier, slip_count, request_count
):
    slip_ids = add_slips(register, carrier, slip_count)
    cursors = platform.list_slips(token, carrier.org_id).page_cursors
    simulator.log.clear()

    listing = platform.list_slips(token, carrier.org_id, page_cursors=cursors)

    assert [slip.id for slip in listing.slips] == slip_ids
    assert simulator.log.request_count == request_count


@pytest.mark.parametrize(
    ("new_count", "closed_range"),
    [
        (9, slice(0, 0)),
        (10, slice(0, 0)),
        (120, slice(0, 0)),
        (0, slice(89, 90)),
        (0, slice(85, 185)),
        (0, slice(0, 95)),
        (0, slice(150, 250)),
        (9, slice(89, 90)),
    ],
    ids=str,
)
def test_outdated_cursors_skip_no_slip(platform, register, token, carrier, new_count, closed_range):
    slip_ids = add_slips(register, carrier, 250)
    cursors = platform.list_slips(token, carrier.org_id).page_cursors
    cancel_slips(register, slip_ids[closed_range])
    del slip_ids[closed_range]
    new_ids = add_slips(register, carrier, new_count)

    listing = platform.list_slips(token, carrier.org_id, page_cursors=cursors)

    assert [slip.id for slip in listing.slips] == new_ids + slip_ids


def test_listing_another_company_is_forbidden(platform, register, token):
    with pytest.raises(PlatformForbiddenError):
        platform.list_slips(token, builders.add_carrier(register).org_id)


def test_other_families_are_counted_in_one_request(platform, simulator, register, token, carrier):
    for family, status in [("bsdas", "INITIAL"), ("bsdas", "SENT"), ("bsffs", "SIGNED_BY_EMITTER")]:
        builders.add_other_family_slip(register, carrier, family, status)
    for family in ("bsvhus", "bspaohs"):
        builders.add_other_family_slip(register, carrier, family, "PROCESSED")
    builders.add_other_family_slip(register, carrier, "bsdasris", is_draft=True)
    builders.add_other_family_slip(register, builders.add_carrier(register), "bspaohs")
    [company] = platform.fetch_account(token).companies
    simulator.log.clear()

    assert platform.count_other_families(token, company) == [
        FamilyCount(family="ASBESTOS", count=2),
        FamilyCount(family="REFRIGERANT", count=1),
    ]
    assert simulator.log.request_count == 1


def test_foreign_carriers_other_families_are_found_by_vat_number(platform, register, issue_token):
    foreign_carrier = builders.add_foreign_carrier(register)
    builders.add_other_family_slip(register, foreign_carrier, "bsvhus")
    token = issue_token(foreign_carrier)
    [company] = platform.fetch_account(token).companies

    assert platform.count_other_families(token, company) == [FamilyCount(family="VEHICLE", count=1)]
