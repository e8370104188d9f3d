from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from io import BytesIO

import pytest
import time_machine
from pypdf import PdfReader

from dev.simulator import Fault, builders, office
from paraphe.clock import get_current_time
from paraphe.documents.pdfs import MAX_OWNERSHIP_AGE, prefetch_pdfs, purge_pdfs
from paraphe.route.snapshots import SNAPSHOT_LIFETIME, CarrierAccess, invalidate_route
from paraphe.schemas import Environment


@pytest.fixture(autouse=True)
def clock(driver):
    with time_machine.travel(get_current_time(), tick=False) as traveler:
        yield traveler


@pytest.fixture
def get_pdf(driver, carrier):
    def send_request(slip, client=driver, company=carrier):
        return client.get(f"/slips/{slip.id}/pdf", query_string={"company": company.org_id})

    return send_request


@pytest.fixture
def refresh_route(driver, carrier, simulator):
    def send_request():
        driver.get("/route", query_string={"company": carrier.org_id})
        simulator.log.clear()

    return send_request


@pytest.fixture
def prefetch(app, driver, carrier):
    def run_task():
        with app.app_context():
            access = CarrierAccess(Environment.PROD, carrier.org_id, driver.platform_token)
            return prefetch_pdfs(access)

    return run_task


@pytest.fixture
def add_slips(register, carrier):
    return lambda count: [builders.add_slip(register, carrier) for _ in range(count)]


def extract_text(reply):
    return "".join(page.extract_text() for page in PdfReader(BytesIO(reply.data)).pages)


def test_each_slip_gets_its_own_pdf(get_pdf, add_slips):
    for slip in add_slips(3):
        reply = get_pdf(slip)

        assert reply.mimetype == "application/pdf"
        assert slip.readable_id in extract_text(reply)


def test_cached_pdf_costs_no_request_after_the_route_expires(get_pdf, add_slips, simulator, clock):
    [slip] = add_slips(1)
    first_reply = get_pdf(slip)
    clock.shift(timedelta(minutes=5))
    simulator.log.clear()

    assert get_pdf(slip).data == first_reply.data
    assert simulator.log.request_count == 0


def test_pdf_follows_the_route_last_served(get_pdf, add_slips, refresh_route, register, clock):
    [slip] = add_slips(1)
    get_pdf(slip)
    clock.shift(SNAPSHOT_LIFETIME)
    office.sign_emission(register, slip.id, emitted_by="Marc Petit")

    refresh_route()

    assert "Marc Petit" in extract_text(get_pdf(slip))


def test_pdf_follows_a_signature_without_a_refresh(
    app, get_pdf, add_slips, register, carrier, clock
):
    [slip] = add_slips(1)
    get_pdf(slip)
    clock.shift(1)
    office.sign_emission(register, slip.id, emitted_by="Marc Petit")

    with app.app_context():
        invalidate_route(Environment.PROD, carrier.org_id)

    assert "Marc Petit" in extract_text(get_pdf(slip))


def test_first_refresh_costs_at_most_1_3_requests_per_pdf(
    get_pdf, add_slips, refresh_route, simulator
):
    slips = add_slips(50)
    refresh_route()

    with ThreadPoolExecutor(3) as executor:
        statuses = [reply.status_code for reply in executor.map(get_pdf, slips)]

    assert statuses == [200] * 50
    assert simulator.log.request_count <= 65


def test_concurrent_requests_share_one_download(get_pdf, add_slips, refresh_route, simulator):
    [slip] = add_slips(1)
    refresh_route()
    simulator.latency = {"download": 0.3}

    with ThreadPoolExecutor(5) as executor:
        statuses = [reply.status_code for reply in executor.map(get_pdf, [slip] * 5)]

    assert statuses == [200] * 5
    assert simulator.log.request_count == 2


def test_deleted_slip_does_not_fail_its_batch(get_pdf, add_slips, refresh_route, register):
    deleted_slip, slip = add_slips(2)
    refresh_route()
    office.delete_slip(register, deleted_slip.id)

    assert [get_pdf(slip).status_code, get_pdf(deleted_slip).status_code] == [200, 404]


@pytest.mark.parametrize("operation", ["formPdf", "download"])
@pytest.mark.parametrize("kind", ["bad_gateway", "not_json"])
def test_failure_is_503_and_not_cached(get_pdf, add_slips, simulator, kind, operation):
    [slip] = add_slips(1)
    simulator.faults.add(Fault(kind, operation))

    assert [get_pdf(slip).status_code, get_pdf(slip).status_code] == [503, 200]


def test_pdfs_wait_while_the_budget_is_kept_for_routes(
    get_pdf, add_slips, driver, simulator, carrier, clock
):
    slips = add_slips(60)
    clock.shift(60)
    simulator.rate_limit = 100

    refusal = next(reply for reply in map(get_pdf, slips) if reply.status_code != 200)

    assert (refusal.status_code, refusal.json["error"]) == (503, "PLATFORM_RATE_LIMITED")
    assert 15 <= int(refusal.headers["Retry-After"]) <= 60
    clock.shift(SNAPSHOT_LIFETIME)
    assert driver.get("/route", query_string={"company": carrier.org_id}).status_code == 200


def test_cached_pdf_is_refused_to_another_company(get_pdf, add_slips, sign_in, register):
    [slip] = add_slips(1)
    get_pdf(slip)
    other_carrier = builders.add_carrier(register)
    outsider = sign_in(other_carrier)

    assert get_pdf(slip, outsider).status_code == 403
    assert get_pdf(slip, outsider, other_carrier).status_code == 404


def test_cached_pdf_is_refused_in_the_other_environment(
    get_pdf, add_slips, sign_in, simulator, carrier
):
    [slip] = add_slips(1)
    get_pdf(slip)
    twin = builders.add_carrier(simulator.sandbox, siret=carrier.siret)

    assert get_pdf(slip, sign_in(twin, environment="sandbox")).status_code == 404


def test_cached_pdf_is_refused_once_the_carrier_is_replaced(get_pdf, add_slips, register, clock):
    [slip] = add_slips(1)
    get_pdf(slip)
    office.replace_carrier(register, slip.id, builders.add_carrier(register))

    clock.shift(MAX_OWNERSHIP_AGE)

    assert get_pdf(slip).status_code == 404


def test_slip_newer_than_the_snapshot_is_found(get_pdf, add_slips, refresh_route, clock):
    refresh_route()
    [slip] = add_slips(1)
    clock.shift(SNAPSHOT_LIFETIME)

    assert get_pdf(slip).status_code == 200


def test_unknown_slips_are_refused_from_a_current_snapshot(
    get_pdf, refresh_route, simulator, register
):
    other_carrier = builders.add_carrier(register)
    refresh_route()

    for _ in range(3):
        assert get_pdf(builders.add_slip(register, other_carrier)).status_code == 404

    assert simulator.log.request_count == 0


def test_prefetch_fills_the_cache_five_links_at_a_time(
    prefetch, get_pdf, add_slips, refresh_route, simulator
):
    slips = add_slips(12)
    refresh_route()

    assert [prefetch(), prefetch()] == [12, 0]
    assert [get_pdf(slip).status_code for slip in slips] == [200] * 12
    assert simulator.log.request_count == 12 + 3


def test_prefetch_starts_on_board_and_stops_at_an_outage(
    prefetch, get_pdf, add_slips, simulator, register, carrier
):
    on_board_slip = builders.add_slip(register, carrier, status="SENT")
    add_slips(11)
    simulator.faults.add(Fault("bad_gateway", "formPdf", skip=1, count=100))

    assert prefetch() == 5
    assert get_pdf(on_board_slip).status_code == 200


def test_prefetch_does_not_repeat_a_failed_download_at_once(prefetch, add_slips, simulator):
    add_slips(1)
    simulator.faults.add(Fault("bad_gateway", "download"))

    assert [prefetch(), prefetch()] == [0, 0]


def test_purge_deletes_only_pdfs_before_the_cutoff(app, get_pdf, add_slips):
    get_pdf(add_slips(1)[0])

    with app.app_context():
        assert purge_pdfs(get_current_time()) == 0
        assert purge_pdfs(get_current_time() + timedelta(seconds=1)) == 1
