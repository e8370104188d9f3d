import pytest


def test_each_request_gets_its_own_id(client):
    request_ids = {client.get("/health").headers["X-Request-ID"] for _ in range(2)}

    assert len(request_ids) == 2


def test_request_id_of_the_proxy_is_kept(client):
    response = client.get("/health", headers={"X-Request-ID": "proxy-id-0001"})

    assert response.headers["X-Request-ID"] == "proxy-id-0001"


@pytest.mark.parametrize("request_id", ['quoted "request" id', "a" * 65])
def test_malformed_request_id_is_replaced(client, request_id):
    response = client.get("/health", headers={"X-Request-ID": request_id})

    assert response.headers["X-Request-ID"] != request_id
