import pytest

from tests.support.replies import get_error

LIMIT = 5


@pytest.fixture
def settings_overrides():
    return {
        "session_requests_per_minute": LIMIT,
        "address_requests_per_minute": LIMIT,
        "sign_ins_per_minute": LIMIT,
        "trusted_proxy_count": 1,
    }


def list_pickups(client, carrier):
    return client.get(f"/pickups?company={carrier.org_id}")


def sign_out(client, forwarded_for):
    headers = {"X-Forwarded-For": forwarded_for}
    return client.post("/auth/logout", json={"refreshToken": "a"}, headers=headers)


def test_session_past_its_limit_gets_429_with_retry_after(driver, carrier):
    responses = [list_pickups(driver, carrier) for _ in range(LIMIT + 1)]

    assert responses[-2].status_code == 200
    assert get_error(responses[-1]) == (429, "RATE_LIMITED")
    assert 30 < int(responses[-1].headers["Retry-After"]) <= 61


def test_phones_behind_one_address_have_separate_limits(driver, manager, carrier):
    for _ in range(LIMIT + 1):
        list_pickups(driver, carrier)

    assert list_pickups(manager, carrier).status_code == 200


def test_limit_of_one_endpoint_does_not_block_another(driver, carrier):
    for _ in range(LIMIT + 1):
        list_pickups(driver, carrier)

    assert driver.post("/signature-batches", json={}).status_code == 400


def test_sign_in_attempts_are_limited(client):
    statuses = [client.get("/auth/platform-callback?state=a").status_code for _ in range(LIMIT + 1)]

    assert statuses[-2:] == [400, 429]


def test_health_is_not_limited(client):
    assert {client.head("/health").status_code for _ in range(LIMIT + 1)} == {204}


def test_addresses_reported_by_the_proxy_have_separate_limits(client):
    statuses = {sign_out(client, f"192.0.2.{index}").status_code for index in range(LIMIT + 1)}

    assert statuses == {204}


def test_addresses_reported_by_the_client_are_ignored(client):
    responses = [sign_out(client, f"192.0.2.{index}, 192.0.2.99") for index in range(LIMIT + 1)]

    assert responses[-1].status_code == 429


def test_forwarded_header_is_ignored_without_a_trusted_proxy(create_other_app):
    client = create_other_app(trusted_proxy_count=0).test_client()

    responses = [sign_out(client, f"192.0.2.{index}") for index in range(LIMIT + 1)]

    assert responses[-1].status_code == 429
