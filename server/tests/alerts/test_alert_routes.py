import pytest

from terrafolia.alerts.jobs import record_alerts
from tests.support.news_factories import get_time_ago


@pytest.fixture
async def headers(runtime, build_auth_headers, create_subscriber, publish_news):
    """Those of a user who has no push token and two unread alerts."""
    user = await create_subscriber(crop_ids=["olive", "maize"], push_token=None)
    await publish_news(id="older", crop_ids=["olive"], published_at=get_time_ago(hours=2))
    await publish_news(id="newer", crop_ids=["maize"], published_at=get_time_ago(hours=1))
    await record_alerts(runtime)
    return build_auth_headers(user)


async def fetch_read_states(client, headers, **params):
    page = (await client.get("/alerts", headers=headers, params=params)).json()
    return [(alert["newsItem"]["id"], alert["isRead"]) for alert in page["items"]]


async def fetch_unread_count(client, headers):
    return (await client.get("/alerts?limit=1", headers=headers)).json()["unreadCount"]


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/alerts"), ("POST", "/alerts/read"), ("POST", "/alerts/a/read")]
)
async def test_a_guest_is_refused(client, method, path):
    assert (await client.request(method, path)).status_code == 401


async def test_alerts_are_newest_first_and_unread(client, headers):
    assert await fetch_read_states(client, headers) == [("newer", False), ("older", False)]
    assert await fetch_unread_count(client, headers) == 2


async def test_the_cursor_continues_the_list(client, headers):
    cursor = (await client.get("/alerts?limit=1", headers=headers)).json()["nextCursor"]

    assert await fetch_read_states(client, headers, cursor=cursor) == [("older", False)]


async def test_one_alert_is_marked_read(client, headers):
    await client.post("/alerts/older/read", headers=headers)

    assert await fetch_read_states(client, headers) == [("newer", False), ("older", True)]
    assert await fetch_unread_count(client, headers) == 1


async def test_all_alerts_are_marked_read(client, headers):
    await client.post("/alerts/read", headers=headers)

    assert await fetch_unread_count(client, headers) == 0


async def test_another_user_neither_sees_nor_marks_them(
    client, headers, build_auth_headers, create_subscriber
):
    other_headers = build_auth_headers(await create_subscriber())

    await client.post("/alerts/older/read", headers=other_headers)
    await client.post("/alerts/read", headers=other_headers)

    assert await fetch_read_states(client, other_headers) == []
    assert await fetch_unread_count(client, headers) == 2


@pytest.mark.parametrize(
    "change",
    [
        "DELETE FROM favourite_crop WHERE crop_id = 'olive'",
        "DELETE FROM news_item WHERE id = 'older'",
        "UPDATE news_item SET published_at = now() + interval '1 day' WHERE id = 'older'",
        "UPDATE news_item SET is_marketing = true WHERE id = 'older'",
    ],
)
async def test_an_alert_that_no_longer_applies_is_hidden(client, headers, run_sql, change):
    await run_sql(change)

    assert await fetch_read_states(client, headers) == [("newer", False)]
    assert await fetch_unread_count(client, headers) == 1
