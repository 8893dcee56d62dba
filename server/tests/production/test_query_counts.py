import pytest
from sqlalchemy import event

from terrafolia.openapi import build_openapi_document

ADDED_BATCH_COUNT = 5
# These serve one stored file, which the dataset does not write.
FILE_PATHS = {"/api/v1/media/{mediaId}", "/api/v1/media/{mediaId}/thumbnail"}


@pytest.fixture
def statements(runtime):
    statements = []

    @event.listens_for(runtime.engine.sync_engine, "before_cursor_execute")
    def record_statement(_connection, _cursor, statement, *_rest):
        statements.append(statement)

    return statements


def list_requests(dataset):
    """Every GET operation, and the writes whose input or output is a list."""
    for path, operations in build_openapi_document()["paths"].items():
        if "get" in operations and path not in FILE_PATHS:
            query = {
                parameter["name"]: dataset.parameters[parameter["name"]]
                for parameter in operations["get"].get("parameters", [])
                if parameter["in"] == "query" and parameter["required"]
            }
            yield "GET", path.format(**dataset.parameters), {"params": query}
    slugs = [f"row-{index}" for index in range(dataset.batch_count)]
    favourites = {"favouriteCropIds": slugs, "favouriteProductIds": slugs}
    yield "PATCH", "/api/v1/users/me", {"json": favourites}
    yield "POST", "/api/v1/regions/resolve", {"json": {"lat": 38, "lon": -8}}
    yield "POST", "/api/v1/auth/renew", {}
    yield "POST", "/api/v1/alerts/read", {}


@pytest.mark.parametrize("role", ["grower", "representative"])
async def test_no_query_count_grows_with_the_rows(
    root_client, dataset, statements, build_auth_headers, role
):
    async def count_queries():
        counts = {}
        headers = build_auth_headers(dataset.users[role])
        for method, path, options in list_requests(dataset):
            statements.clear()
            response = await root_client.request(method, path, headers=headers, **options)
            assert response.is_success, (path, response.text)
            counts[method, path] = len(statements)
        return counts

    await root_client.get("/api/v1/weather", params={"cell": dataset.parameters["cell"]})
    expected_counts = await count_queries()
    # The inserts also invalidate the catalogue cache, so both passes run its queries.
    for _ in range(ADDED_BATCH_COUNT):
        await dataset.insert_batch()

    assert await count_queries() == expected_counts
    assert expected_counts["GET", "/api/v1/products"] > 1
