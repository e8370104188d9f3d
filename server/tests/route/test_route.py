import gzip
import json

import pytest

from dev.demo import generate_fleet
from dev.simulator import Fault, builders, office
from paraphe.clock import get_current_time
from paraphe.route.schemas import Route
from paraphe.route.snapshots import invalidate_route

POSITION = {"latitude": 48.54, "longitude": 2.66}


def edit_site(client, carrier, producer):
    edit = {
        "orgId": producer.org_id,
        "address": producer.address,
        "position": POSITION,
        "accessNote": "Portail B",
        "editedAt": get_current_time().isoformat(),
    }
    reply = client.post("/sites/edits", query_string={"company": carrier.org_id}, json=edit)
    assert reply.status_code == 204


def test_slips_of_one_site_share_a_point(get_route, register, carrier, producer):
    for status in ("SEALED", "SENT"):
        builders.add_slip(register, carrier, producer, status=status)

    route = get_route().json

    [point] = route["points"]
    assert (point["origin"]["orgId"], point["position"]) == (producer.org_id, None)
    assert [(slip["stage"], slip["pointId"]) for slip in route["slips"]] == [
        ("ON_BOARD", point["id"]),
        ("TO_COLLECT", point["id"]),
    ]


def test_reply_is_exactly_a_route(get_route, register, carrier):
    builders.add_slip(register, carrier)

    reply = get_route()

    assert Route.model_validate_json(reply.data).model_dump(mode="json") == reply.json


def test_site_edit_shows_on_a_cached_route(get_route, driver, register, carrier, producer):
    builders.add_slip(register, carrier, producer)
    etag = get_route().headers["ETag"]

    edit_site(driver, carrier, producer)

    [point] = get_route(headers={"If-None-Match": etag}).json["points"]
    assert (point["position"], point["accessNote"]) == (POSITION, "Portail B")


def test_cached_route_has_the_role_of_each_reader(get_route, sign_in, manager, carrier):
    get_route(manager)

    company = get_route(sign_in(carrier, role="READER")).json["company"]

    assert (company["role"], company["canSign"], company["isManager"]) == ("READER", False, False)


def test_missing_receipt_shows_at_the_next_listing(get_route, register, carrier):
    builders.add_slip(register, carrier)
    register.update_company(carrier, transporter_receipt=None)

    route = get_route().json

    assert route["company"]["receipt"] is None
    assert route["slips"][0]["blockers"] == ["RECEIPT_MISSING"]


@pytest.mark.parametrize("encoding", ["identity", "gzip"])
def test_unchanged_route_is_304(get_route, call_in_context, register, carrier, encoding):
    builders.add_slip(register, carrier)
    etag = get_route(headers={"Accept-Encoding": encoding}).headers["ETag"]
    call_in_context(invalidate_route, "prod", carrier.org_id)

    reply = get_route(headers={"Accept-Encoding": encoding, "If-None-Match": etag})

    assert (reply.status_code, reply.data) == (304, b"")


def test_changed_route_is_sent_again(get_route, call_in_context, register, carrier):
    record = builders.add_slip(register, carrier)
    etag = get_route().headers["ETag"]
    office.cancel_slip(register, record.id)
    call_in_context(invalidate_route, "prod", carrier.org_id)

    assert get_route(headers={"If-None-Match": etag}).json["slips"] == []


def test_250_slips_take_4_requests_and_under_40_kb(get_route, sign_in, simulator, register):
    generate_fleet(register, seed=1, company_count=1, driver_count=1, slip_count=250)
    org_id = register.list_slips()[0].transporters[0].company.org_id
    carrier = register.companies[org_id]
    client = sign_in(carrier)
    simulator.log.clear()

    reply = get_route(client, carrier, headers={"Accept-Encoding": "gzip"})

    assert len(json.loads(gzip.decompress(reply.data))["slips"]) == 250
    assert len(reply.data) < 40_000
    assert simulator.log.request_count == 4


def test_cached_route_is_refused_to_a_non_member(get_route, sign_in, register):
    get_route()

    reply = get_route(sign_in(builders.add_carrier(register)))

    assert (reply.status_code, reply.json["error"]) == (403, "NOT_A_MEMBER")


def test_member_removed_since_sign_in_cannot_list(get_route, driver, register, carrier):
    register.set_membership(driver.user, carrier, None)

    assert get_route().json["error"] == "NOT_A_MEMBER"


def test_environments_do_not_share_a_route(get_route, sign_in, simulator, register, carrier):
    builders.add_slip(register, carrier)
    get_route()
    twin = builders.add_carrier(simulator.sandbox, siret=carrier.siret)

    assert get_route(sign_in(twin, environment="sandbox")).json["slips"] == []


@pytest.mark.parametrize("kind", ["bad_gateway", "not_json", "internal_error", "drop_reply"])
def test_platform_failure_is_503_and_the_retry_succeeds(get_route, simulator, kind):
    simulator.faults.add(Fault(kind, "forms"))

    failure, retry = get_route(), get_route()

    assert failure.status_code == 503
    assert retry.status_code == 200


def test_failed_page_never_gives_a_partial_route(get_route, simulator, register, carrier):
    for _ in range(101):
        builders.add_slip(register, carrier)
    simulator.faults.add(Fault("bad_gateway", "forms", skip=1))

    assert get_route().status_code == 503
