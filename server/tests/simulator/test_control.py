import pytest

from dev.simulator import PLATFORM_LATENCY


def test_peer_on_the_local_network_is_refused(http, register, slip):
    response = http.post("/control/reset", environ_base={"REMOTE_ADDR": "192.0.2.10"})

    assert response.status_code == 403
    assert register.list_slips() == [slip]


def test_reset_replaces_the_data_with_the_demo(http, register, slip):
    http.post("/control/reset")

    assert slip not in register.list_slips()
    assert "karim.benali@example.test" in register.users


def test_slip_is_patched_by_its_readable_id(http, register, slip):
    changes = {"transporters": {"0": {"customInfo": "T3"}}}

    http.patch(f"/control/prod/slips/{slip.readable_id}", json=changes)

    [listed] = http.get("/control/prod/slips").json
    assert listed["transporters"][0]["customInfo"] == "T3"


@pytest.mark.parametrize("changes", [{"unknownField": 1}, {"transporters": {"4": {}}}, []])
def test_invalid_patch_changes_nothing(http, register, slip, changes):
    assert http.patch(f"/control/prod/slips/{slip.id}", json=changes).status_code == 400
    assert register.get_slip(slip.id) == slip


def test_slip_of_the_other_environment_is_not_found(http, slip):
    assert http.get(f"/control/sandbox/slips/{slip.id}").status_code == 404


def test_slip_action_changes_the_status(http, slip):
    assert http.post(f"/control/prod/slips/{slip.id}/cancel").json["status"] == "CANCELED"


def test_company_patch_renews_the_code(http, api, slip):
    http.patch(
        f"/control/prod/companies/{slip.emitter.company.org_id}", json={"securityCode": 2222}
    )

    assert api.sign_emission(slip, 2222) is None


def test_counters_report_applied_signatures(http, api, emitted_slip):
    api.sign_transport(emitted_slip)

    counters = http.get("/control/counters").json

    assert counters["requestCount"] == 1
    assert counters["transportCounts"] == {emitted_slip.id: {"0": 1}}


def test_faults_are_installed(http, api):
    http.put("/control/faults", json={"faults": [{"kind": "bad_gateway", "operation": "me"}]})

    assert api.post_query("{ me { id } }").status_code == 502


def test_settings_keep_omitted_values(http, simulator):
    http.put("/control/settings", json={"latency": True})

    assert (simulator.latency, simulator.rate_limit) == (PLATFORM_LATENCY, 1000)


def test_fleet_has_the_requested_size(http, register):
    body = {"companyCount": 2, "driverCount": 3, "slipCount": 40}

    companies = http.post("/control/prod/fleet", json=body).json["companies"]

    assert [len(company["drivers"]) for company in companies] == [3, 3]
    assert [len(register.list_slips(company["orgId"])) for company in companies] == [40, 40]
