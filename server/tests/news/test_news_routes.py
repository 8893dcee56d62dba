from base64 import urlsafe_b64encode

import pytest

from tests.support.news_factories import get_time_ago


def list_ids(response):
    return [item["id"] for item in response.json()["items"]]


def encode_cursor(text):
    return urlsafe_b64encode(text.encode()).decode()


async def test_a_guest_reads_an_empty_feed(client):
    assert (await client.get("/news")).json() == {"items": [], "nextCursor": None}


async def test_the_feed_is_newest_first(client, publish_news):
    await publish_news(id="older", published_at=get_time_ago(days=2))
    await publish_news(id="newer", published_at=get_time_ago(days=1))

    assert list_ids(await client.get("/news")) == ["newer", "older"]


async def test_pages_neither_skip_nor_repeat_items_with_one_timestamp(client, publish_news):
    published_at = get_time_ago(days=1)
    for slug in "abcd":
        await publish_news(id=slug, published_at=published_at)

    first = await client.get("/news", params={"limit": 2})
    await publish_news(id="published-between-pages")
    second = await client.get("/news", params={"limit": 2, "cursor": first.json()["nextCursor"]})

    assert list_ids(first) + list_ids(second) == ["d", "c", "b", "a"]
    assert second.json()["nextCursor"] is None


@pytest.mark.parametrize(
    "cursor",
    [
        "",
        "not base64",
        "é",
        encode_cursor("[]"),
        encode_cursor('["2026-01-01T00:00:00", "no-time-zone"]'),
        encode_cursor('["2026-01-01T00:00:00Z", "\\u0000"]'),
        encode_cursor('["0001-01-01T00:00:00+23:00", "overflow"]'),
    ],
)
async def test_a_malformed_cursor_is_refused(client, cursor):
    response = await client.get("/news", params={"cursor": cursor})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_cursor")


@pytest.mark.parametrize("limit", [0, 101])
async def test_a_limit_out_of_range_is_refused(client, limit):
    assert (await client.get("/news", params={"limit": limit})).status_code == 422


async def test_an_item_is_invisible_until_published(client, publish_news):
    await publish_news(id="scheduled", published_at=get_time_ago(hours=-1))

    response = await client.get("/news/scheduled")

    assert (response.status_code, response.json()["code"]) == (404, "news_item_not_found")
    assert list_ids(await client.get("/news")) == []


async def test_an_item_lists_its_crops_and_products(client, publish_news):
    await publish_news(id="spring", crop_ids=["olive", "maize"], product_ids=["boron"])

    item = (await client.get("/news/spring")).json()

    assert (item["cropIds"], item["productIds"]) == (["maize", "olive"], ["boron"])


@pytest.mark.parametrize("path", ["/news", "/news/spring"])
async def test_an_unchanged_response_has_no_body(client, publish_news, path):
    await publish_news(id="spring")
    etag = (await client.get(path)).headers["ETag"]

    response = await client.get(path, headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_reaching_the_publication_time_changes_the_etag(client, publish_news, run_sql):
    await publish_news(id="scheduled", published_at=get_time_ago(hours=-1))
    etag = (await client.get("/news")).headers["ETag"]
    await run_sql("UPDATE news_item SET published_at = now()")

    assert list_ids(await client.get("/news", headers={"If-None-Match": etag})) == ["scheduled"]


async def test_the_feed_is_compressed(client, publish_news):
    await publish_news(body={"en": "Spray before flowering. " * 100})

    assert (await client.get("/news")).headers["Content-Encoding"] == "gzip"
