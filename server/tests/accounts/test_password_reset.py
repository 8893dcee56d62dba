import asyncio
import re
from datetime import timedelta

import pytest

from terrafolia.accounts import password_reset
from terrafolia.core.columns import get_current_time
from terrafolia.mail.jobs import deliver_pending_mail
from tests.support.account_factories import EMAIL, NEW_PASSWORD, get_error, sign_in

INVALID_CODE = (400, "invalid_code")


@pytest.fixture
def request_code(client, runtime, user):
    async def request():
        await client.post("/auth/password-reset", json={"email": EMAIL})
        await deliver_pending_mail(runtime)
        return re.search(r"\d{6}", runtime.adapters.mail.sent_mails[-1].text_body).group()

    return request


@pytest.fixture
def confirm_code(client):
    return lambda code, email=EMAIL: client.post(
        "/auth/password-reset/confirm",
        json={"email": email, "code": code, "newPassword": NEW_PASSWORD},
    )


async def test_mailed_code_sets_the_password(client, request_code, confirm_code):
    await confirm_code(await request_code())

    assert (await sign_in(client, password=NEW_PASSWORD)).status_code == 200


async def test_code_may_contain_spaces(request_code, confirm_code):
    code = await request_code()

    assert (await confirm_code(f" {code[:3]} {code[3:]}")).status_code == 200


async def test_reset_revokes_sessions(
    client, user, headers, request_code, confirm_code, reload_user, disconnect_user
):
    await confirm_code(await request_code())

    assert (await client.get("/users/me", headers=headers)).status_code == 401
    assert (await reload_user()).push_token is None
    disconnect_user.assert_awaited_once_with(user.id)


async def test_code_works_once(request_code, confirm_code):
    code = await request_code()
    await confirm_code(code)

    assert get_error(await confirm_code(code)) == INVALID_CODE


async def test_code_works_once_under_concurrent_use(request_code, confirm_code):
    code = await request_code()

    responses = await asyncio.gather(confirm_code(code), confirm_code(code))

    assert sorted(response.status_code for response in responses) == [200, 400]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_attempts(
    request_code, confirm_code, failure_count, expected_status
):
    code = await request_code()
    for _ in range(failure_count):
        await confirm_code("wrong")

    assert (await confirm_code(code)).status_code == expected_status


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(29, 200), (30, 400)])
async def test_code_expires_after_30_minutes(
    request_code, confirm_code, monkeypatch, elapsed_minutes, expected_status
):
    code = await request_code()
    later = get_current_time() + timedelta(minutes=elapsed_minutes)
    monkeypatch.setattr(password_reset, "get_current_time", lambda: later)

    assert (await confirm_code(code)).status_code == expected_status


async def test_new_code_replaces_the_earlier_one(request_code, confirm_code):
    first_code, second_code = await request_code(), await request_code()

    assert get_error(await confirm_code(first_code)) == INVALID_CODE
    assert (await confirm_code(second_code)).status_code == 200


async def test_request_for_an_unknown_email_succeeds_and_sends_nothing(client, runtime):
    response = await client.post("/auth/password-reset", json={"email": EMAIL})
    await deliver_pending_mail(runtime)

    assert response.status_code == 204
    assert runtime.adapters.mail.sent_mails == []


async def test_confirmation_does_not_reveal_whether_the_account_exists(request_code, confirm_code):
    code = await request_code()

    unknown_account_response = await confirm_code(code, email="unknown@example.com")

    assert unknown_account_response.json() == (await confirm_code("wrong")).json()
