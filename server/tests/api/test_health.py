def test_health_reports_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_ready_reports_ok_when_every_dependency_is_reachable(client):
    assert client.get("/ready").json() == {"status": "ok"}


def test_each_response_has_its_own_request_id(client):
    request_ids = {client.get("/health").headers["X-Request-Id"] for _ in range(2)}

    assert len(request_ids) == 2


def test_unknown_route_returns_the_error_body(client):
    response = client.get("/v1/unknown")

    assert response.status_code == 404
    assert response.json() == {
        "code": "route_not_found",
        "message": "Not Found",
        "requestId": response.headers["X-Request-Id"],
    }


def test_wrong_method_returns_405_with_the_allowed_method(client):
    response = client.get("/v1/device-data")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")
    assert response.headers["Allow"] == "DELETE"
