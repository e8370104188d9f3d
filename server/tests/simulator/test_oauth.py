from urllib.parse import parse_qsl, urlsplit

import pytest

from dev.simulator import builders

CALLBACK = "http://127.0.0.1:5050/auth/platform-callback"
DIALOG = "/prod/oauth2/authorize/dialog"
QUERY = {
    "response_type": "code",
    "client_id": "paraphe-prod",
    "redirect_uri": CALLBACK,
    "state": "a b",
}


@pytest.fixture
def user(register, carrier):
    return builders.add_user(register, carrier, name="Omar Sy-Martin")


def submit_decision(http, **form):
    response = http.post(DIALOG, query_string=QUERY, data=form)
    assert response.location.startswith(f"{CALLBACK}?")
    return dict(parse_qsl(urlsplit(response.location).query))


def exchange_code(http, code, secret="paraphe-prod-secret", redirect_uri=CALLBACK):
    form = {"grant_type": "authorization_code", "code": code, "redirect_uri": redirect_uri}
    return http.post("/prod/oauth2/token", data=form, auth=("paraphe-prod", secret))


def query_name(http, environment, token):
    headers = {"Authorization": f"Bearer {token}"}
    return http.post(f"/{environment}/", json={"query": "{ me { name } }"}, headers=headers)


def test_approval_gives_a_token_of_the_chosen_user(http, user):
    parameters = submit_decision(http, email=user.email)
    token = exchange_code(http, parameters["code"]).json["access_token"]

    assert parameters["state"] == "a b"
    assert query_name(http, "prod", token).json == {"data": {"me": {"name": "Omar Sy-Martin"}}}


def test_denial_redirects_with_the_error_and_the_state(http):
    assert submit_decision(http, cancel="1") == {"error": "access_denied", "state": "a b"}


def test_consent_page_escapes_names(http, register):
    builders.add_user(register, name="<b>Omar</b>")

    assert "&lt;b&gt;Omar&lt;/b&gt;" in http.get(DIALOG, query_string=QUERY).text


@pytest.mark.parametrize(
    ("override", "expected"),
    [
        ({"client_id": "paraphe-sandbox"}, "Invalid client id"),
        ({"redirect_uri": "paraphe://auth"}, "Invalid redirect uri"),
    ],
)
def test_unknown_client_or_uri_is_refused_without_a_redirect(http, override, expected):
    response = http.get(DIALOG, query_string=QUERY | override)

    assert (response.status_code, response.json["error_description"]) == (403, expected)


def test_code_is_single_use(http, user):
    code = submit_decision(http, email=user.email)["code"]
    exchange_code(http, code)

    assert exchange_code(http, code).json["error_description"] == "Grant has expired"


def test_code_expires_after_ten_minutes(http, user, clock):
    code = submit_decision(http, email=user.email)["code"]
    clock.advance(601)

    assert exchange_code(http, code).json["error_description"] == "Grant has expired"


def test_code_is_bound_to_its_redirect_uri(http, user):
    code = submit_decision(http, email=user.email)["code"]

    response = exchange_code(http, code, redirect_uri=f"{CALLBACK}2")

    assert response.json["error_description"] == "Invalid redirect uri"


def test_wrong_client_secret_is_refused(http, user):
    code = submit_decision(http, email=user.email)["code"]

    assert exchange_code(http, code, secret="wrong").status_code == 401


def test_token_of_the_other_environment_is_unauthenticated_under_http_200(http, register, user):
    response = query_name(http, "sandbox", register.issue_token(user))

    assert response.status_code == 200
    assert response.json["errors"][0]["extensions"]["code"] == "UNAUTHENTICATED"


def test_revoked_token_is_unauthenticated(http, register, user):
    token = register.issue_token(user)
    register.revoke_tokens(user)

    assert (
        query_name(http, "prod", token).json["errors"][0]["message"] == "Vous n'êtes pas connecté."
    )
