import pytest

from dev.simulator import builders

ME = "{ me { name } }"


def build_aliased_query(count):
    return "{" + " ".join(f"alias{index}: me {{ id }}" for index in range(count)) + "}"


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("{ me {", "GRAPHQL_PARSE_FAILED"),
        ("{ me { latitude } }", "GRAPHQL_VALIDATION_FAILED"),
        (build_aliased_query(6), "GRAPHQL_MAX_OPERATIONS_ERROR"),
        ("{ forms {" + "groupedIn { form {" * 5 + "id" + "}}" * 6, "GRAPHQL_VALIDATION_FAILED"),
        ("query ($id: ID!) { form(id: $id) { id } }", "BAD_USER_INPUT"),
    ],
)
def test_invalid_operation_gets_http_400(api, query, expected):
    response = api.post_query(query)

    assert response.status_code == 400
    assert response.json["errors"][0]["extensions"]["code"] == expected


def test_five_root_fields_are_accepted(api):
    assert len(api.get_data(build_aliased_query(5))) == 5


def test_body_without_a_query_gets_http_400(api):
    assert api.post_body({"variables": {}}).status_code == 400


def test_array_of_six_operations_is_refused(api):
    assert api.post_body([{"query": ME}] * 6).status_code == 400


def test_array_operations_fail_independently(api):
    failure, success = api.post_body([{"query": '{ form(id: "x") { id } }'}, {"query": ME}]).json

    assert failure["data"] is None
    assert success == {"data": {"me": {"name": "Denis Martin"}}}


def build_emission(slip):
    signature = '{ quantity: 1, emittedAt: "2026-03-02T07:00:00Z", emittedBy: "Léa" }'
    return f'signEmissionForm(id: "{slip.id}", securityCode: 4821, input: {signature}) {{ id }}'


def test_failed_alias_keeps_earlier_mutations_and_skips_later_ones(api, register, carrier):
    statuses = ["SEALED", "CANCELED", "SEALED"]
    slips = [builders.add_slip(register, carrier, status=status) for status in statuses]
    fields = " ".join(f"{slip.id}: {build_emission(slip)}" for slip in slips)

    assert api.post_query(f"mutation {{ {fields} }}").json["data"] is None
    assert [register.get_slip(slip.id).status for slip in slips] == [
        "SIGNED_BY_PRODUCER",
        "CANCELED",
        "SEALED",
    ]


def list_concurrent_error_codes(api, slips):
    body = [{"query": f"mutation {{ {build_emission(slip)} }}"} for slip in slips]
    errors = [error for reply in api.post_body(body).json for error in reply.get("errors", [])]
    return [error["extensions"]["code"] for error in errors]


def test_concurrent_emissions_trigger_the_lockout(api, register, carrier):
    slips = [builders.add_slip(register, carrier) for _ in range(3)]

    assert list_concurrent_error_codes(api, slips) == ["TOO_MANY_REQUESTS"]


def test_one_of_two_concurrent_signatures_of_a_slip_fails(api, simulator, slip):
    assert list_concurrent_error_codes(api, [slip, slip]) == ["INTERNAL_SERVER_ERROR"]
    assert simulator.log.emission_counts == {slip.id: 1}


def test_rate_limit_is_shared_by_the_users_of_an_address(
    api, create_api, carrier, simulator, clock
):
    simulator.rate_limit = 2
    assert api.post_query(ME).headers["X-RateLimit-Remaining"] == "1"
    api.post_query(ME)
    clock.advance(15)

    response = create_api(carrier).post_query(ME)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "45")
    assert simulator.log.rate_limited_count == 1


def test_rate_limit_restarts_after_a_minute(api, simulator, clock):
    simulator.rate_limit = 1
    api.post_query(ME)
    clock.advance(60)

    assert api.post_query(ME).status_code == 200
