import asyncio

import pytest
from sqlalchemy import event, text

from terrafolia.catalogue.models import DisorderImage, ProductNutrient
from tests.support.catalogue_factories import (
    build_crop,
    build_disorder,
    build_product,
    build_recommendation,
    build_recommendation_row,
)
from tests.support.factories import build_region, build_user


@pytest.fixture
def statements(runtime):
    """The SQL that the application runs, apart from revision lookups."""
    recorded = []

    @event.listens_for(runtime.engine.sync_engine, "before_cursor_execute")
    def record_statement(_connection, _cursor, statement, *_arguments):
        if "catalogue_revision" not in statement:
            recorded.append(statement)

    return recorded


@pytest.fixture
def execute_sql(runtime):
    async def execute(statement):
        async with runtime.engine.begin() as connection:
            await connection.execute(text(statement))

    return execute


async def test_edit_shows_on_the_next_request_under_concurrent_reads(
    client, insert_rows, execute_sql
):
    await insert_rows(build_product())
    is_editing = True

    async def read_continuously():
        while is_editing:
            await client.get("/products")

    readers = [asyncio.create_task(read_continuously()) for _ in range(4)]
    names = []
    for index in range(15):
        await execute_sql(f"UPDATE product SET name = '{index}'")
        names.append((await client.get("/products")).json()[0]["name"])
    is_editing = False
    await asyncio.gather(*readers)

    assert names == [str(index) for index in range(15)]


async def test_edit_committed_during_a_build_is_not_mixed_into_it(
    runtime, insert_rows, execute_sql
):
    await insert_rows(build_product(name="Old"))

    async def load_name_around_an_edit(session):
        first_name = await session.scalar(text("SELECT name FROM product"))
        await execute_sql("UPDATE product SET name = 'New'")
        return first_name, await session.scalar(text("SELECT name FROM product"))

    cache = runtime.catalogue_cache
    assert await cache.get_value("names", load_name_around_an_edit) == ("Old", "Old")
    assert await cache.get_value("names", load_name_around_an_edit) == ("New", "New")


async def test_concurrent_requests_share_one_build(client, insert_rows, statements):
    await insert_rows(build_product())
    statements.clear()

    responses = await asyncio.gather(*(client.get("/products") for _ in range(20)))

    assert {response.status_code for response in responses} == {200}
    assert sum("FROM product_nutrient" in statement for statement in statements) == 1


async def test_failed_build_is_retried(runtime):
    async def fail_to_load(_session):
        raise ConnectionError

    async def load_value(_session):
        return "loaded"

    with pytest.raises(ConnectionError):
        await runtime.catalogue_cache.get_value("key", fail_to_load)

    assert await runtime.catalogue_cache.get_value("key", load_value) == "loaded"


async def test_cancelled_request_does_not_cancel_a_shared_build(runtime):
    started, released = asyncio.Event(), asyncio.Event()

    async def load_when_released(_session):
        started.set()
        await released.wait()
        return "loaded"

    first, second = (
        asyncio.create_task(runtime.catalogue_cache.get_value("key", load_when_released))
        for _ in range(2)
    )
    await started.wait()
    first.cancel()
    released.set()

    assert await second == "loaded"


async def test_unknown_ids_leave_no_cache_entries(client, runtime):
    for index in range(5):
        await client.get(f"/disorders?cropId=unknown-{index}")

    assert runtime.catalogue_cache._entries == {}


async def test_deleting_a_grower_keeps_the_revision(runtime, insert_rows, execute_sql):
    await insert_rows(build_region(), build_user())
    revision = await runtime.catalogue_cache.get_revision()

    await execute_sql("DELETE FROM user_account")

    assert await runtime.catalogue_cache.get_revision() == revision


@pytest.mark.parametrize("path", ["/crops", "/products", "/disorders", "/recommendations"])
async def test_query_count_does_not_grow_with_rows(client, insert_rows, statements, path):
    await insert_rows(build_region())
    query_counts = set()
    for key in ("a", "b", "c"):
        await insert_rows(
            build_crop(id=key),
            build_product(id=key),
            ProductNutrient(product_id=key, nutrient="N", percent=5),
            build_disorder(id=key, crop_id=key),
            DisorderImage(disorder_id=key, url="/files/leaf.webp"),
            build_recommendation(id=key, crop_id=key),
            build_recommendation_row(recommendation_id=key, product_id=key),
        )
        statements.clear()
        await client.get(path)
        query_counts.add(len(statements))

    assert len(query_counts) == 1
