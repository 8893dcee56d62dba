async def test_readiness_succeeds_when_postgresql_and_redis_answer(client):
    response = await client.get("/health/ready")

    assert response.json() == {"status": "ok"}


async def test_unknown_path_returns_an_error_code(client):
    response = await client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
