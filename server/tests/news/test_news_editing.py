import pytest
from sqlalchemy.exc import IntegrityError


async def test_an_insert_with_only_the_required_columns_is_published(client, run_sql):
    await run_sql(
        """INSERT INTO news_item (id, title, body) VALUES ('a', '{"en": "T"}', '{"en": "B"}')"""
    )

    item = (await client.get("/news/a")).json()

    assert (item["imageUrl"], item["cropIds"], item["isMarketing"]) == (None, [], False)


@pytest.mark.parametrize(
    ("assignment", "constraint_name"),
    [
        ("id = 'Spring News'", "news_item_id_must_be_lower_case_slug"),
        ("""title = '{"pt": "Boro"}'""", "news_item_title_needs_english"),
        ("""body = '{"en": "a", "de": "b"}'""", "news_item_body_has_unknown_language"),
        ("""body = '{"en": "a", "fr": 5}'""", "news_item_body_must_map_to_text"),
        ("image_url = 'photo.jpg'", "news_item_image_url_must_be_http_or_stored_file"),
        ("published_at = '-infinity'", "news_item_published_at_is_out_of_range"),
    ],
)
async def test_a_mistake_is_refused_by_name(publish_news, run_sql, assignment, constraint_name):
    await publish_news()

    with pytest.raises(IntegrityError, match=constraint_name):
        await run_sql(f"UPDATE news_item SET {assignment}")


async def test_an_unknown_crop_is_refused_by_name(publish_news):
    with pytest.raises(IntegrityError, match="news_item_crop_crop_must_exist"):
        await publish_news(crop_ids=["olives"])


async def test_deleting_a_crop_keeps_its_news(client, publish_news, run_sql):
    await publish_news(id="spring", crop_ids=["olive", "maize"])

    await run_sql("DELETE FROM crop WHERE id = 'olive'")

    assert (await client.get("/news/spring")).json()["cropIds"] == ["maize"]
