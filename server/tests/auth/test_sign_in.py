from urllib.parse import parse_qsl, urlsplit

import pytest

from dev.sign_in import answer_consent_page
from dev.simulator import Fault, builders
from paraphe.auth.models import AuthSession
from tests.support.replies import get_error, get_field_names
from tests.support.rows import count_rows, dump_database
from tests.support.time_travel import travel_forward

# The example of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
APP_STATE = "state-of-the-app-0001"
AUTHORIZE_QUERY = {
    "env": "prod",
    "state": APP_STATE,
    "code_challenge": CODE_CHALLENGE,
    "redirect_uri": "paraphe://auth",
}


@pytest.fixture
def user(register, carrier):
    return builders.add_user(register, carrier, name="Zoé 🚚 Martin")


def authorize(client, **query):
    return client.get("/auth/authorize", query_string=AUTHORIZE_QUERY | query)


def get_callback_url(client, **form):
    return answer_consent_page(authorize(client).location, **form)


def get_redirect_parameters(response):
    return dict(parse_qsl(urlsplit(response.location).query))


def get_code(client, user):
    return get_redirect_parameters(client.get(get_callback_url(client, email=user.email)))["code"]


def exchange_code(client, code, code_verifier=CODE_VERIFIER):
    return client.post("/auth/callback", json={"code": code, "codeVerifier": code_verifier})


@pytest.mark.parametrize("environment", ["prod", "sandbox"])
def test_authorize_redirects_to_the_consent_page_of_the_environment(
    client, simulator_url, environment
):
    response = authorize(client, env=environment)

    assert response.location.startswith(f"{simulator_url}/{environment}/oauth2/authorize/dialog?")
    assert get_redirect_parameters(response)["client_id"] == f"paraphe-{environment}"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("redirect_uri", "paraphe://auth.example.test"),
        ("redirect_uri", "paraphe://auth/../other"),
        ("env", "staging"),
        ("state", "short"),
        ("code_challenge", "plain"),
    ],
)
def test_authorize_refuses_an_invalid_parameter_without_redirecting(client, field, value):
    response = authorize(client, **{field: value})

    assert (response.status_code, get_field_names(response)) == (400, [field])


def test_consent_returns_to_the_app_with_a_code_and_its_state(client, user):
    response = client.get(get_callback_url(client, email=user.email))

    assert response.location.startswith("paraphe://auth?code=")
    assert get_redirect_parameters(response)["state"] == APP_STATE


def test_code_and_verifier_give_tokens(client, user):
    reply = exchange_code(client, get_code(client, user)).json

    assert reply.keys() == {"accessToken", "refreshToken", "expiresAt", "env", "user"}
    assert (reply["env"], reply["user"]["name"]) == ("prod", "Zoé 🚚 Martin")


def test_tokens_are_not_cacheable(client, user):
    response = exchange_code(client, get_code(client, user))

    assert response.headers["Cache-Control"] == "no-store"


def test_denial_returns_to_the_app_with_access_denied(client):
    response = client.get(get_callback_url(client, cancel="1"))

    assert get_redirect_parameters(response) == {"error": "access_denied", "state": APP_STATE}


@pytest.mark.parametrize("operation", ["oauth2/token", "me"])
def test_platform_failure_returns_to_the_app_with_server_error(client, simulator, user, operation):
    simulator.faults.add(Fault("bad_gateway", operation))

    response = client.get(get_callback_url(client, email=user.email))

    assert get_redirect_parameters(response) == {"error": "server_error", "state": APP_STATE}


def test_consent_after_the_timeout_returns_to_the_app_with_server_error(client, user):
    consent_url = authorize(client).location

    with travel_forward(minutes=31):
        response = client.get(answer_consent_page(consent_url, email=user.email))

    assert get_redirect_parameters(response)["error"] == "server_error"


def test_platform_callback_works_once(client, user):
    callback_url = get_callback_url(client, email=user.email)
    client.get(callback_url)

    assert get_error(client.get(callback_url)) == (400, "INVALID_GRANT")


def test_code_works_once(client, user):
    code = get_code(client, user)
    exchange_code(client, code)

    assert get_error(exchange_code(client, code)) == (400, "INVALID_GRANT")


def test_code_expires(client, user):
    code = get_code(client, user)

    with travel_forward(minutes=6):
        assert get_error(exchange_code(client, code)) == (400, "INVALID_GRANT")


def test_wrong_verifier_is_refused_and_deletes_the_platform_token(app, client, user):
    response = exchange_code(client, get_code(client, user), code_verifier="x" * 43)

    assert get_error(response) == (400, "INVALID_GRANT")
    assert count_rows(app, AuthSession) == 0


def test_user_id_survives_the_deletion_of_the_session(driver, sign_in):
    driver.post("/auth/logout", json={"refreshToken": driver.refresh_token})

    assert sign_in(user=driver.user).user_id == driver.user_id


def test_users_have_distinct_ids(driver, manager):
    assert driver.user_id != manager.user_id


def test_database_holds_no_token_in_clear(app, driver):
    dump = dump_database(app)

    assert driver.user_id in dump
    for token in (driver.access_token, driver.refresh_token, driver.platform_token):
        assert token not in dump
