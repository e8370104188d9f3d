"""Fixtures for the client alone, against the simulator or a stubbed transport."""

from datetime import UTC, datetime

import httpx
import pytest
from pydantic import SecretStr

from dev.simulator import builders
from paraphe.trackdechets import Pickup, PlatformClient, PlatformConfig


@pytest.fixture
def platform_config(simulator_url, register):
    url = f"{simulator_url}/prod"
    return PlatformConfig(url, url, register.client_id, SecretStr(register.client_secret))


@pytest.fixture
def platform(platform_config):
    # Plain HTTP needs no CA bundle, whose loading would be most of a test's time.
    client = PlatformClient(platform_config, httpx.HTTPTransport(verify=False))
    yield client
    client.close()


@pytest.fixture
def stub_platform():
    def create_client(handle_request):
        config = PlatformConfig("https://ui.test", "https://api.test", "id", SecretStr("secret"))
        return PlatformClient(config, httpx.MockTransport(handle_request))

    return create_client


@pytest.fixture
def issue_token(register):
    return lambda company, role="DRIVER": register.issue_token(
        builders.add_user(register, company, role)
    )


@pytest.fixture
def token(issue_token, carrier):
    return issue_token(carrier)


@pytest.fixture
def list_slips(platform, issue_token):
    return lambda company: platform.list_slips(issue_token(company), company.org_id).slips


@pytest.fixture
def read_state(platform, token, carrier):
    return lambda record: platform.read_slips(token, carrier.org_id, [record.id])[record.id]


@pytest.fixture
def build_pickup():
    defaults = {
        "signed_at": datetime(2026, 3, 2, 7, 10, 0, 123000, tzinfo=UTC),
        "driver_name": "Denis Martin",
        "plates": ["AB-123-CD"],
        "producer_signer_name": "Paula Girard",
        "producer_code": SecretStr("4821"),
    }
    return lambda **fields: Pickup(**(defaults | fields))


@pytest.fixture
def sign(platform, token, read_state, build_pickup):
    return lambda record, **fields: platform.sign_pickup(
        token, read_state(record), build_pickup(**fields)
    )
