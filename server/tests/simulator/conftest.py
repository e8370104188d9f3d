import pytest

from dev.simulator import ManualClock, Simulator, builders, create_app

EMISSION = """
mutation ($id: ID!, $code: Int, $input: SignEmissionFormInput!) {
  signEmissionForm(id: $id, securityCode: $code, input: $input) { status }
}"""
TRANSPORT = """
mutation ($id: ID!, $input: SignTransportFormInput!) {
  signTransportForm(id: $id, input: $input) { status }
}"""
UPDATE = "mutation ($input: UpdateFormInput!) { updateForm(updateFormInput: $input) { status } }"
LEG_UPDATE = """
mutation ($id: ID!, $input: TransporterInput!) {
  updateFormTransporter(id: $id, input: $input) { id }
}"""


class GraphQLClient:
    """Calls the production API as one user. A mutation returns `(code, message)`, or None."""

    def __init__(self, http, token):
        self.http = http
        self.headers = {"Authorization": f"Bearer {token}"}

    def post_body(self, body):
        return self.http.post("/prod/", json=body, headers=self.headers)

    def post_query(self, query, **variables):
        return self.post_body({"query": query, "variables": variables})

    def get_data(self, query, **variables):
        body = self.post_query(query, **variables).json
        assert "errors" not in body
        return body["data"]

    def get_error(self, query, **variables):
        response = self.post_query(query, **variables)
        assert response.status_code == 200
        errors = response.json.get("errors")
        return errors and (errors[0]["extensions"]["code"], errors[0]["message"])

    def sign_emission(self, slip, code=4821, **fields):
        defaults = {"quantity": 1, "emittedAt": "2026-03-02T08:10:00+01:00", "emittedBy": "Léa"}
        return self.get_error(EMISSION, id=slip.id, code=code, input=defaults | fields)

    def sign_transport(self, slip, **fields):
        defaults = {
            "takenOverAt": "2026-03-02T08:11:00.123456+01:00",
            "takenOverBy": "Omar",
            "transporterNumberPlate": "GH-482-KL",
        }
        return self.get_error(TRANSPORT, id=slip.id, input=defaults | fields)

    def update_waste(self, slip, **fields):
        return self.get_error(UPDATE, input={"id": slip.id, "wasteDetails": fields})

    def update_leg(self, leg, **fields):
        return self.get_error(LEG_UPDATE, id=leg.id, input=fields)


@pytest.fixture
def clock():
    return ManualClock()


@pytest.fixture
def simulator(clock):
    return Simulator(clock)


@pytest.fixture
def register(simulator):
    return simulator.prod


@pytest.fixture
def http(simulator):
    return create_app(simulator).test_client()


@pytest.fixture
def carrier(register):
    return builders.add_carrier(register)


@pytest.fixture
def create_api(http, register):
    def create_member_api(company, role="DRIVER"):
        return GraphQLClient(http, register.issue_token(builders.add_user(register, company, role)))

    return create_member_api


@pytest.fixture
def api(create_api, carrier):
    """The API as a driver of `carrier`."""
    return create_api(carrier)


@pytest.fixture
def slip(register, carrier):
    return builders.add_slip(register, carrier)


@pytest.fixture
def emitted_slip(register, carrier):
    return builders.add_slip(register, carrier, status="SIGNED_BY_PRODUCER")
