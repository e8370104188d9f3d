import pytest

from tests.support.replies import get_error, get_field_names


def test_new_view_requires_a_token_by_default(app, client):
    app.add_url_rule("/new-view", view_func=lambda: "secret", endpoint="new_view")

    assert get_error(client.get("/new-view")) == (401, "UNAUTHENTICATED")


def test_only_health_and_sign_in_endpoints_are_anonymous(app, client):
    anonymous_paths = {
        rule.rule
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"OPTIONS"}
        if client.open(rule.rule, method=method).status_code != 401
    }

    assert anonymous_paths == {
        "/health",
        "/ready",
        "/auth/authorize",
        "/auth/platform-callback",
        "/auth/callback",
        "/auth/refresh",
        "/auth/logout",
    }


@pytest.mark.parametrize(
    "authorization", ["", "Bearer", "Bearer unknown", "Bearer é", "Bearer a=b", "Basic YTpi"]
)
def test_unusable_authorization_header_is_refused(client, authorization):
    response = client.get("/companies", headers={"Authorization": authorization, "X-Env": "prod"})

    assert get_error(response) == (401, "UNAUTHENTICATED")
    assert response.headers["WWW-Authenticate"] == "Bearer"


def test_refresh_token_is_not_an_access_token(driver):
    driver.use_tokens(driver.refresh_token, driver.refresh_token)

    assert driver.get("/companies").status_code == 401


def test_token_of_the_other_environment_is_refused(driver):
    response = driver.get("/companies", headers={"X-Env": "sandbox"})

    assert get_error(response) == (403, "ENVIRONMENT_MISMATCH")


@pytest.mark.parametrize("value", ["", "PROD"])
def test_invalid_environment_header_is_named(driver, value):
    response = driver.get("/companies", headers={"X-Env": value})

    assert (response.status_code, get_field_names(response)) == (400, ["X-Env"])


def test_no_cookie_is_set(driver):
    assert "Set-Cookie" not in driver.get("/companies").headers
