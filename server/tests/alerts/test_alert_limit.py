import asyncio

import pytest

from terrafolia.alerts.jobs import record_alerts
from terrafolia.core.locks import try_advisory_lock
from tests.support.news_factories import build_push, get_time_ago


@pytest.fixture
def publish_items(publish_news):
    async def publish(item_count):
        for _ in range(item_count):
            await publish_news()

    return publish


async def test_alerts_over_the_limit_are_listed_but_not_pushed(
    client, build_auth_headers, create_subscriber, publish_items, run_alert_jobs, received_pushes
):
    user = await create_subscriber()
    await publish_items(5)

    await run_alert_jobs()

    alerts = (await client.get("/alerts", headers=build_auth_headers(user))).json()
    assert (len(received_pushes), len(alerts["items"])) == (3, 5)


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23.9, 0), (24.1, 1)])
async def test_the_limit_covers_any_24_hours(
    insert_rows,
    create_subscriber,
    publish_news,
    run_alert_jobs,
    received_pushes,
    age_hours,
    expected_count,
):
    user = await create_subscriber()
    sent_at = get_time_ago(hours=age_hours)
    await insert_rows(*(build_push(user, channel="alerts", sent_at=sent_at) for _ in range(3)))
    await publish_news()

    await run_alert_jobs()

    assert len(received_pushes) == expected_count


async def test_deleting_pushed_items_does_not_reset_the_limit(
    create_subscriber, publish_items, run_alert_jobs, run_sql, received_pushes
):
    await create_subscriber()
    await publish_items(3)
    await run_alert_jobs()

    await run_sql("DELETE FROM news_item")
    await publish_items(1)
    await run_alert_jobs()

    assert len(received_pushes) == 3


async def test_message_pushes_do_not_count(
    insert_rows, create_subscriber, publish_news, run_alert_jobs, received_pushes
):
    user = await create_subscriber()
    await insert_rows(*(build_push(user, sent_at=get_time_ago(hours=1)) for _ in range(3)))
    await publish_news()

    await run_alert_jobs()

    assert len(received_pushes) == 1


async def test_a_recommendation_takes_precedence_at_the_limit(
    create_subscriber, publish_items, publish_news, run_alert_jobs, received_pushes
):
    await create_subscriber()
    await publish_items(3)
    await publish_news(id="top-dress-now", is_recommendation_alert=True)

    await run_alert_jobs()

    assert received_pushes[0]["data"]["newsItemId"] == "top-dress-now"


async def test_the_limit_holds_with_several_workers(
    create_subscriber, publish_items, run_alert_jobs, received_pushes
):
    user = await create_subscriber()
    await publish_items(6)

    await asyncio.gather(*(run_alert_jobs() for _ in range(5)))
    await run_alert_jobs()

    assert [push["to"] for push in received_pushes] == [user.push_token] * 3


async def test_one_worker_records_at_a_time(runtime, create_subscriber, publish_news, run_sql):
    await create_subscriber()
    await publish_news()

    async with runtime.open_transaction() as other_worker_session:
        await try_advisory_lock(other_worker_session, "alert_recording")
        await record_alerts(runtime)

    assert await run_sql("SELECT count(*) FROM alert") == [0]
