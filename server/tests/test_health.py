def test_health_needs_no_token(client):
    response = client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


def test_health_answers_head_with_204(client):
    assert client.head("/health").status_code == 204


def test_ready_reports_ok(client):
    response = client.get("/ready")

    assert (response.status_code, response.json) == (200, {"status": "ok"})
