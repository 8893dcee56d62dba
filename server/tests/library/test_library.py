import pytest
from sqlalchemy.exc import IntegrityError

from tests.support.news_factories import build_library_item, get_time_ago


async def test_a_guest_reads_published_items_newest_first(client, insert_rows):
    await insert_rows(
        build_library_item(id="older", published_at=get_time_ago(days=2)),
        build_library_item(id="newer", published_at=get_time_ago(days=1)),
        build_library_item(id="scheduled", published_at=get_time_ago(days=-1)),
    )

    items = (await client.get("/library-items")).json()

    assert [item["id"] for item in items] == ["newer", "older"]


async def test_an_unchanged_library_has_no_body(client, insert_rows):
    await insert_rows(build_library_item())
    etag = (await client.get("/library-items")).headers["ETag"]

    response = await client.get("/library-items", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


async def test_an_insert_with_only_the_required_columns_is_published(client, run_sql):
    await run_sql("""
        INSERT INTO library_item (id, type, title, url)
        VALUES ('tour', 'video', '{"en": "Factory tour"}', 'https://example.com/tour.mp4')
    """)

    [item] = (await client.get("/library-items")).json()

    assert (item["type"], item["thumbUrl"]) == ("video", None)


@pytest.mark.parametrize(
    ("assignment", "constraint_name"),
    [
        ("type = 'podcast'", "library_item_type_is_unknown"),
        ("title = '{}'", "library_item_title_needs_english"),
        ("url = 'tour.mp4'", "library_item_url_must_be_http_or_stored_file"),
    ],
)
async def test_a_mistake_is_refused_by_name(insert_rows, run_sql, assignment, constraint_name):
    await insert_rows(build_library_item())

    with pytest.raises(IntegrityError, match=constraint_name):
        await run_sql(f"UPDATE library_item SET {assignment}")
