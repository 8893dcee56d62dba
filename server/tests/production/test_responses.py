"""Security headers, compression and the response to an unhandled exception."""

import pytest

ORIGIN = "https://app.example.com"


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"cors_origins": [ORIGIN]})


@pytest.fixture
def app(app):
    @app.get("/api/v1/failure")
    async def raise_error():
        raise ValueError("ana@example.com")

    return app


@pytest.fixture
def pdf_url(adapters):
    (adapters.storage.public_directory / "sheet.pdf").write_bytes(b"%PDF-1.4" * 1000)
    return "/files/sheet.pdf"


@pytest.mark.parametrize("path", ["/health", "/crops", "/users/me", "/missing", "/failure"])
async def test_json_response_has_security_headers(client, path):
    headers = (await client.get(path)).headers

    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["Strict-Transport-Security"] == "max-age=31536000"
    assert headers["Content-Security-Policy"] == "default-src 'none'; frame-ancestors 'none'"


async def test_personal_data_is_not_cached(client, grower, build_auth_headers):
    response = await client.get("/users/me", headers=build_auth_headers(grower))

    assert response.headers["Cache-Control"] == "no-store"


async def test_file_keeps_its_own_headers(root_client, pdf_url):
    headers = (await root_client.get(pdf_url)).headers

    assert headers["Cache-Control"] == "public, max-age=31536000, immutable"
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Content-Security-Policy"] == "frame-ancestors 'none'"
    assert "Content-Encoding" not in headers


async def test_unhandled_exception_returns_the_error_body_with_cors_headers(client):
    response = await client.get("/failure", headers={"Origin": ORIGIN})

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "The request failed"}
    assert response.headers["Access-Control-Allow-Origin"] == ORIGIN


@pytest.mark.parametrize(("accepted", "expected"), [("gzip", "gzip"), ("gzip;q=0", None)])
async def test_large_json_is_compressed_when_accepted(
    client, dataset, representative, build_auth_headers, accepted, expected
):
    headers = build_auth_headers(representative) | {"Accept-Encoding": accepted}

    response = await client.get("/conversations", headers=headers)

    assert response.headers.get("Content-Encoding") == expected
    assert len(response.json()["items"]) == 2
