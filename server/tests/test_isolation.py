"""Nothing of one company in one environment reaches another company or the other environment."""

import io
from types import SimpleNamespace

import pytest

from dev.simulator import builders
from tests.support.batches import build_route_batch
from tests.support.replies import get_error

SITE_NOTE = "Confidential gate code"
ALERT_ADDRESS = "office@carrier.example.com"
SITES_CSV = b"SIRET;address;latitude;longitude;note\n;1 rue Haute 77000 Melun;48,5;2,6;Quai 3\n"
# These take no company, and describe only the requesting user.
UNSCOPED_ENDPOINTS = {"companies.list_companies"}


def build_site_edit(slip):
    return {
        "orgId": slip["origin"]["orgId"],
        "address": slip["origin"]["address"],
        "position": None,
        "accessNote": SITE_NOTE,
        "editedAt": "2026-01-05T08:00:00Z",
    }


def build_requests(owner):
    """Return a valid request for the owner's data, as (method, path, options), by endpoint."""
    slip_path = f"/slips/{owner.slip['id']}"
    return {
        "route.get_route": ("GET", "/route", {}),
        "documents.get_slip_pdf": ("GET", f"{slip_path}/pdf", {}),
        "documents.create_inspection_link": ("POST", f"{slip_path}/inspection-link", {}),
        "signatures.sign_batch": ("POST", "/signature-batches", {"json": owner.batch}),
        "signatures.report_discarded_batch": ("POST", "/discarded-batches", {"json": owner.batch}),
        "pickups.list_pickups": ("GET", "/pickups", {}),
        "pickups.export_pickups": ("GET", "/pickups/export", {}),
        "alerts.get_alert_settings": ("GET", "/alert-settings", {}),
        "alerts.set_alert_settings": ("PUT", "/alert-settings", {"json": {"email": ALERT_ADDRESS}}),
        "sites.edit_site": ("POST", "/sites/edits", {"json": build_site_edit(owner.slip)}),
        "sites.export_sites": ("GET", "/sites/export", {}),
        "sites.preview_site_import": (
            "POST",
            "/sites/imports",
            {"data": {"file": (io.BytesIO(SITES_CSV), "sites.csv")}},
        ),
        "sites.confirm_site_import": ("POST", f"/sites/imports/{owner.import_id}/confirmation", {}),
    }


def send(client, company, request, **extra_options):
    method, path, options = request
    url = f"{path}?company={company.org_id}"
    return client.open(url, method=method, buffered=True, **options, **extra_options)


def collect_statuses(client, company, owner, **options):
    requests = build_requests(owner)
    return {name: send(client, company, requests[name], **options).status_code for name in requests}


@pytest.fixture
def owner(manager, register, carrier, producer):
    """A production carrier with a signed slip, its cached PDF, a site, an import and an alert."""
    builders.add_slip(register, carrier, producer)
    route = manager.get(f"/route?company={carrier.org_id}").json
    owner = SimpleNamespace(slip=route["slips"][0], batch=build_route_batch(route), import_id=None)
    requests = build_requests(owner)
    for name in (
        "signatures.sign_batch",
        "documents.get_slip_pdf",
        "sites.edit_site",
        "alerts.set_alert_settings",
    ):
        assert send(manager, carrier, requests[name]).status_code < 300
    owner.import_id = send(manager, carrier, requests["sites.preview_site_import"]).json["importId"]
    return owner


@pytest.fixture(params=["other company", "same SIRET in the sandbox"])
def outsider(request, sign_in, simulator, carrier):
    if request.param == "other company":
        company = builders.add_carrier(simulator.prod)
        return SimpleNamespace(company=company, client=sign_in(company, role="ADMIN"))
    company = builders.add_carrier(simulator.sandbox, siret=carrier.siret)
    client = sign_in(company, role="ADMIN", environment="sandbox")
    return SimpleNamespace(company=company, client=client)


def test_requests_cover_every_authenticated_endpoint(app, owner):
    endpoints = {name for name in app.view_functions if not name.startswith(("auth.", "health."))}

    assert endpoints == build_requests(owner).keys() | UNSCOPED_ENDPOINTS


def test_owner_is_served_by_every_endpoint(owner, manager, carrier):
    assert set(collect_statuses(manager, carrier, owner).values()) == {200, 204}


def test_manager_of_another_company_is_refused_by_every_endpoint(owner, sign_in, register, carrier):
    client = sign_in(builders.add_carrier(register), role="ADMIN")

    assert set(collect_statuses(client, carrier, owner).values()) == {403}


def test_sandbox_token_is_refused_by_every_production_endpoint(owner, sign_in, simulator, carrier):
    sandbox_carrier = builders.add_carrier(simulator.sandbox, siret=carrier.siret)
    client = sign_in(sandbox_carrier, role="ADMIN", environment="sandbox")

    statuses = collect_statuses(client, carrier, owner, headers={"X-Env": "prod"})

    assert set(statuses.values()) == {403}


@pytest.mark.parametrize(
    "endpoint",
    ["documents.get_slip_pdf", "documents.create_inspection_link", "sites.confirm_site_import"],
)
def test_identifier_is_unknown_outside_its_company(owner, outsider, endpoint):
    response = send(outsider.client, outsider.company, build_requests(owner)[endpoint])

    assert get_error(response) == (404, "NOT_FOUND")


@pytest.mark.parametrize(
    "endpoint",
    [
        "route.get_route",
        "pickups.list_pickups",
        "pickups.export_pickups",
        "sites.export_sites",
        "alerts.get_alert_settings",
    ],
)
def test_list_shows_the_owners_data_to_the_owner_alone(owner, manager, carrier, outsider, endpoint):
    request = build_requests(owner)[endpoint]
    private_values = (owner.slip["readableId"], SITE_NOTE, ALERT_ADDRESS)

    owner_response = send(manager, carrier, request)
    outsider_response = send(outsider.client, outsider.company, request)

    assert any(value in owner_response.text for value in private_values)
    assert outsider_response.status_code == 200
    assert not any(value in outsider_response.text for value in private_values)


def test_site_note_is_not_shown_to_another_carrier_at_the_same_site(
    owner, outsider, simulator, producer
):
    register = simulator.registers[outsider.client.environment]
    same_site = builders.add_company(register, siret=producer.siret, address=producer.address)
    builders.add_slip(register, outsider.company, same_site)

    [point] = outsider.client.get(f"/route?company={outsider.company.org_id}").json["points"]

    assert (point["id"], point["accessNote"]) == (owner.slip["pointId"], None)


def test_stored_batch_reply_is_not_replayed_to_an_outsider(owner, outsider):
    batch = owner.batch | {"company": outsider.company.org_id}

    response = outsider.client.post("/signature-batches", json=batch)

    assert get_error(response) == (400, "BATCH_ID_REUSED")


def test_event_reaches_only_its_room(owner, outsider, connect_socket, manager, carrier):
    owner_socket = connect_socket(manager, carrier)
    outsider_socket = connect_socket(outsider.client, outsider.company)

    send(manager, carrier, build_requests(owner)["sites.edit_site"])

    assert (len(owner_socket.get_received()), len(outsider_socket.get_received())) == (1, 0)
