import pytest

from dev.processes import find_free_port
from paraphe.validation import MAX_REQUEST_BYTES
from tests.support.replies import get_error, get_field_names


def post_body(client, body, content_type="application/json"):
    return client.post("/auth/refresh", data=body, content_type=content_type)


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"refreshToken": ', id="truncated"),
        pytest.param(b"[]", id="array"),
        pytest.param(b"null", id="null"),
        pytest.param(b'"{\\"refreshToken\\": \\"a\\"}"', id="JSON inside a string"),
        pytest.param(b'{"refreshToken": "\\ud800"}', id="lone surrogate"),
        pytest.param(b'{"refreshToken": "\xff"}', id="invalid UTF-8"),
        pytest.param(b'{"refreshToken": NaN}', id="NaN"),
        pytest.param(b'{"a": ' + b"9" * 5000 + b"}", id="huge integer"),
        pytest.param(b'{"a":' * 50_000 + b"1" + b"}" * 50_000, id="deep nesting"),
    ],
)
def test_malformed_body_is_400(client, body):
    response = post_body(client, body)

    assert get_error(response) == (400, "INVALID_REQUEST")
    assert get_field_names(response) == ["body"]


def test_body_of_another_media_type_is_400(client):
    response = post_body(client, b"refreshToken=a", "application/x-www-form-urlencoded")

    assert (response.status_code, get_field_names(response)) == (400, ["body"])


def test_each_invalid_field_is_named(client):
    response = client.post("/auth/callback", json={"code": 5})

    assert get_field_names(response) == ["code", "codeVerifier"]


def test_reply_does_not_echo_the_request(client):
    response = client.post("/auth/callback", json={"code": "secret-code", "codeVerifier": "secret"})

    assert response.status_code == 400
    assert "secret" not in response.text


def test_oversized_body_is_413(client):
    response = client.post("/auth/refresh", json={"refreshToken": "a" * MAX_REQUEST_BYTES})

    assert get_error(response) == (413, "REQUEST_TOO_LARGE")
    assert get_field_names(response) == ["body"]


def test_unknown_path_is_404(client):
    assert get_error(client.get("/unknown")) == (404, "NOT_FOUND")


def test_wrong_method_is_405_with_the_allowed_methods(client):
    response = client.delete("/auth/refresh")

    assert get_error(response) == (405, "METHOD_NOT_ALLOWED")
    assert response.headers["Allow"] == "OPTIONS, POST"


def test_unexpected_exception_is_500_without_its_text(app, sign_in):
    @app.get("/failure")
    def raise_error():
        raise RuntimeError("internal detail")

    app.testing = False

    response = sign_in().get("/failure")

    assert get_error(response) == (500, "INTERNAL_ERROR")
    assert "internal detail" not in response.text


class TestDatabaseOutage:
    @pytest.fixture
    def client(self, create_other_app):
        database_url = f"mysql+pymysql://root@127.0.0.1:{find_free_port()}/unreachable"
        return create_other_app(database_url=database_url).test_client()

    def test_signed_in_request_is_503_and_not_401(self, client, driver):
        response = client.get("/companies", headers=driver.headers)

        assert get_error(response) == (503, "SERVICE_UNAVAILABLE")
        assert response.headers["Retry-After"] == "5"

    def test_refresh_is_503_and_not_401(self, client):
        assert client.post("/auth/refresh", json={"refreshToken": "a"}).status_code == 503

    def test_server_is_not_ready(self, client):
        assert client.get("/ready").status_code == 503

    def test_server_is_healthy_whatever_token_the_request_has(self, client, driver):
        assert client.get("/health", headers=driver.headers).status_code == 200
