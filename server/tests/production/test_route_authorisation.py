"""A new route fails here until it refuses anonymous callers or is listed as public."""

import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

PUBLIC_ROUTES = {
    "GET /api/v1/health",
    "GET /api/v1/health/ready",
    "POST /api/v1/auth/register",
    "POST /api/v1/auth/token",
    "POST /api/v1/auth/password-reset",
    "POST /api/v1/auth/password-reset/confirm",
    "GET /api/v1/regions",
    "POST /api/v1/regions/resolve",
    "GET /api/v1/places",
    "GET /api/v1/nutrients",
    "GET /api/v1/crops",
    "GET /api/v1/products",
    "GET /api/v1/documents",
    "GET /api/v1/analysis-types",
    "GET /api/v1/disorders",
    "GET /api/v1/recommendations",
    "GET /api/v1/library-items",
    "GET /api/v1/news",
    "GET /api/v1/news/{newsItemId}",
    "GET /api/v1/representative",
    "GET /api/v1/weather",
    "GET /files/{file_name}",
    "GET /openapi.json",
    "GET /docs",
    "GET /docs/oauth2-redirect",
}


@pytest.fixture
def fetch_refused_routes(app, root_client):
    """Return (routes that answered 401, all routes), including those hidden from OpenAPI."""

    async def fetch(headers):
        statuses = {}
        for route in iter_route_contexts(app.routes):
            for method in (route.methods or set()) - {"HEAD"}:
                path = re.sub(r"{\w+}", str(uuid4()), route.path)
                response = await root_client.request(method, path, headers=headers)
                statuses[f"{method} {route.path}"] = response.status_code
        return {route for route, status in statuses.items() if status == 401}, set(statuses)

    return fetch


@pytest.mark.parametrize("caller", ["anonymous", "malformed token", "revoked token"])
async def test_exactly_the_public_routes_accept_a_caller_without_a_session(
    fetch_refused_routes, grower, build_auth_headers, caller
):
    grower.token_version -= 1
    headers = {
        "anonymous": {},
        "malformed token": {"Authorization": "Bearer a.b.c"},
        "revoked token": build_auth_headers(grower),
    }[caller]

    refused_routes, all_routes = await fetch_refused_routes(headers)

    assert all_routes - refused_routes == PUBLIC_ROUTES
