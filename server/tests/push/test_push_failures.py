from datetime import timedelta

import httpx
import pytest

from dev.server.fakes.push import build_request_error
from terrafolia.core.columns import get_current_time
from terrafolia.push.delivery import schedule_retry
from terrafolia.push.jobs import check_push_receipts, deliver_pushes
from tests.support.factories import build_user
from tests.support.news_factories import build_push, build_push_token

EXPIRE_BACKOFF = "UPDATE push_notification SET retry_at = now()"
BACKDATE_DELIVERY = "UPDATE push_notification SET sent_at = now() - make_interval(mins => :minutes)"
SELECT_TOKENS = "SELECT push_token FROM user_account WHERE push_token IS NOT NULL"


@pytest.fixture
async def user(insert_rows):
    """Has one pending push."""
    user = await insert_rows(build_user(push_token=build_push_token()))
    await insert_rows(build_push(user))
    return user


@pytest.fixture
async def failed_receipt(runtime, user, push_service):
    push_service.receipt_errors_by_token[user.push_token] = "DeviceNotRegistered"
    await deliver_pushes(runtime)


@pytest.mark.parametrize(
    "failure",
    [
        httpx.ConnectError("refused"),
        httpx.ReadTimeout("timed out"),
        build_request_error(429, "TOO_MANY_REQUESTS"),
        build_request_error(503, "UNAVAILABLE"),
        httpx.Response(200, text="<html>"),
        httpx.Response(200, json={"data": []}),
    ],
)
async def test_a_transient_failure_is_retried_after_a_backoff(
    runtime, user, push_service, run_sql, received_pushes, failure
):
    push_service.failures.append(failure)
    await deliver_pushes(runtime)
    assert await run_sql("SELECT retry_at IS NOT NULL FROM push_notification") == [True]

    await run_sql(EXPIRE_BACKOFF)
    await deliver_pushes(runtime)

    assert len(received_pushes) == 1


async def test_a_push_is_not_sent_during_its_backoff(runtime, user, run_sql, received_pushes):
    await run_sql("UPDATE push_notification SET retry_at = now() + interval '1 hour'")

    await deliver_pushes(runtime)

    assert received_pushes == []


@pytest.mark.parametrize(("attempt_count", "expected_seconds"), [(0, 5), (3, 40), (90, 900)])
def test_the_backoff_doubles_up_to_15_minutes(attempt_count, expected_seconds):
    push = build_push(build_user(), attempt_count=attempt_count)
    start_time = get_current_time()

    schedule_retry(push)

    assert start_time <= push.retry_at - timedelta(seconds=expected_seconds) <= get_current_time()


async def test_a_400_is_not_retried(runtime, user, push_service, run_sql):
    push_service.failures.append(build_request_error(400, "VALIDATION_ERROR"))

    await deliver_pushes(runtime)

    assert await run_sql("SELECT id FROM push_notification") == []


async def test_a_rate_limited_ticket_is_retried(runtime, user, push_service, run_sql):
    push_service.ticket_errors_by_token[user.push_token] = "MessageRateExceeded"

    await deliver_pushes(runtime)

    assert await run_sql("SELECT attempt_count FROM push_notification WHERE sent_at IS NULL") == [1]


async def test_an_unregistered_ticket_clears_only_its_token(
    runtime, user, insert_rows, push_service, run_sql, received_pushes, caplog
):
    other_user = await insert_rows(build_user(push_token=build_push_token()))
    await insert_rows(build_push(other_user))
    push_service.ticket_errors_by_token[user.push_token] = "DeviceNotRegistered"

    await deliver_pushes(runtime)

    assert await run_sql(SELECT_TOKENS) == [other_user.push_token]
    assert [push["to"] for push in received_pushes] == [other_user.push_token]
    assert user.push_token not in caplog.text


@pytest.mark.parametrize(("minutes", "expected_token_count"), [(10, 1), (16, 0)])
async def test_an_unregistered_receipt_clears_the_token_after_15_minutes(
    runtime, failed_receipt, run_sql, minutes, expected_token_count
):
    await run_sql(BACKDATE_DELIVERY, minutes=minutes)

    await check_push_receipts(runtime)

    assert len(await run_sql(SELECT_TOKENS)) == expected_token_count


async def test_a_receipt_for_an_old_token_keeps_the_new_one(runtime, failed_receipt, run_sql):
    new_token = build_push_token()
    await run_sql("UPDATE user_account SET push_token = :token", token=new_token)
    await run_sql(BACKDATE_DELIVERY, minutes=16)

    await check_push_receipts(runtime)

    assert await run_sql(SELECT_TOKENS) == [new_token]


async def test_a_receipt_is_requested_again_until_it_is_ready(
    runtime, failed_receipt, push_service, run_sql
):
    await run_sql(BACKDATE_DELIVERY, minutes=16)
    push_service.failures.append(build_request_error(500, "INTERNAL"))
    push_service.are_receipts_ready = False
    await check_push_receipts(runtime)
    await check_push_receipts(runtime)

    push_service.are_receipts_ready = True
    await check_push_receipts(runtime)

    assert await run_sql(SELECT_TOKENS) == []


async def test_a_rate_limited_receipt_queues_the_push_again(
    runtime, user, push_service, run_sql, received_pushes
):
    push_service.receipt_errors_by_token[user.push_token] = "MessageRateExceeded"
    await deliver_pushes(runtime)
    await run_sql(BACKDATE_DELIVERY, minutes=16)
    push_service.receipt_errors_by_token.clear()

    await check_push_receipts(runtime)
    await run_sql(EXPIRE_BACKOFF)
    await deliver_pushes(runtime)

    assert len(received_pushes) == 1


async def test_receipts_are_requested_1000_at_a_time(runtime, user, push_service, run_sql):
    ticket_ids = await run_sql("""
        INSERT INTO push_notification (user_id, channel, title, body, data, sent_at, ticket_id)
        SELECT id, 'messages', '', '', '{}', now() - interval '1 hour', number
        FROM user_account, generate_series(1, 1001) AS number RETURNING ticket_id
    """)
    push_service.receipts = {ticket_id: {"status": "ok"} for ticket_id in ticket_ids}

    await check_push_receipts(runtime)

    assert await run_sql("SELECT count(ticket_id) FROM push_notification") == [0]


async def test_a_sent_push_is_purged_after_24_hours(runtime, failed_receipt, run_sql):
    await run_sql(BACKDATE_DELIVERY, minutes=24 * 60 + 1)

    await check_push_receipts(runtime)

    assert await run_sql("SELECT id FROM push_notification") == []
