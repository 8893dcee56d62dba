import pytest

from terrafolia.alerts.jobs import record_alerts
from terrafolia.push.jobs import deliver_pushes
from tests.support.news_factories import get_time_ago


async def test_news_about_a_favourite_product_is_pushed(
    create_subscriber, publish_news, run_alert_jobs, received_pushes
):
    user = await create_subscriber(crop_ids=[], product_ids=["boron"])
    await publish_news(
        id="new-pack", crop_ids=[], product_ids=["boron"], title={"en": "T"}, body={"en": "B"}
    )

    await run_alert_jobs()

    assert received_pushes == [
        {
            "to": user.push_token,
            "title": "T",
            "body": "B",
            "data": {"type": "news", "newsItemId": "new-pack"},
            "channelId": "alerts",
            "sound": "default",
            "priority": "high",
        }
    ]


@pytest.mark.parametrize("is_recommendation_alert", [False, True])
async def test_only_users_with_the_favourite_crop_are_pushed(
    create_subscriber, publish_news, run_alert_jobs, received_pushes, is_recommendation_alert
):
    olive_grower = await create_subscriber(crop_ids=["olive"])
    await create_subscriber(crop_ids=["maize"], product_ids=["boron"])
    await publish_news(crop_ids=["olive"], is_recommendation_alert=is_recommendation_alert)

    await run_alert_jobs()

    assert [push["to"] for push in received_pushes] == [olive_grower.push_token]


async def test_several_matches_and_several_runs_alert_once(
    create_subscriber, publish_news, run_alert_jobs, received_pushes
):
    await create_subscriber(crop_ids=["olive", "maize"], product_ids=["boron"])
    await publish_news(crop_ids=["olive", "maize"], product_ids=["boron"])

    await run_alert_jobs()
    await run_alert_jobs()

    assert len(received_pushes) == 1


async def test_crop_rows_inserted_after_a_run_still_alert(
    create_subscriber, publish_news, run_alert_jobs, run_sql, received_pushes
):
    users = [await create_subscriber(crop_ids=[crop_id]) for crop_id in ("olive", "maize")]
    await publish_news(id="spring", crop_ids=[])

    for crop_id in ("olive", "maize"):
        await run_alert_jobs()
        await run_sql("INSERT INTO news_item_crop VALUES ('spring', :crop_id)", crop_id=crop_id)
    await run_alert_jobs()

    assert [push["to"] for push in received_pushes] == [user.push_token for user in users]


@pytest.mark.parametrize(("age_hours", "expected_count"), [(-1, 0), (23.9, 1), (24.1, 0)])
async def test_an_item_alerts_only_within_24_hours_of_publication(
    create_subscriber, publish_news, run_alert_jobs, run_sql, age_hours, expected_count
):
    await create_subscriber()
    await publish_news(published_at=get_time_ago(hours=age_hours))

    await run_alert_jobs()

    assert await run_sql("SELECT count(*) FROM alert") == [expected_count]


async def test_renaming_and_republishing_an_item_does_not_alert_again(
    create_subscriber, publish_news, run_alert_jobs, run_sql, received_pushes
):
    await create_subscriber()
    await publish_news()
    await run_alert_jobs()

    await run_sql("UPDATE news_item SET id = 'renamed', published_at = now()")
    await run_alert_jobs()

    assert len(received_pushes) == 1


async def test_marketing_is_pushed_only_with_consent(
    create_subscriber, publish_news, run_alert_jobs, received_pushes
):
    consenting_user = await create_subscriber(marketing_consent=True)
    await create_subscriber(marketing_consent=False)
    await publish_news(is_marketing=True)

    await run_alert_jobs()

    assert [push["to"] for push in received_pushes] == [consenting_user.push_token]


@pytest.mark.parametrize(
    ("language", "expected"), [("pt", "Boro"), ("es", "Boron"), ("fr", "Boron")]
)
async def test_the_title_is_in_the_users_language_or_english(
    create_subscriber, publish_news, run_alert_jobs, received_pushes, language, expected
):
    await create_subscriber(language=language)
    await publish_news(title={"en": "Boron", "pt": "Boro", "es": ""})

    await run_alert_jobs()

    assert [push["title"] for push in received_pushes] == [expected]


@pytest.mark.parametrize(
    "change",
    [
        "DELETE FROM news_item",
        "UPDATE news_item SET published_at = now() + interval '1 day'",
        "UPDATE user_account SET marketing_consent = false",
        "DELETE FROM favourite_crop",
        "DELETE FROM user_account",
    ],
)
async def test_a_queued_alert_that_no_longer_applies_is_not_sent(
    runtime, create_subscriber, publish_news, run_sql, received_pushes, change
):
    await create_subscriber(marketing_consent=True)
    await publish_news(is_marketing=True)
    await record_alerts(runtime)
    assert await run_sql("SELECT count(*) FROM push_notification") == [1]

    await run_sql(change)
    await deliver_pushes(runtime)

    assert received_pushes == []
