import asyncio

import pytest

from tests.support.account_factories import build_session_headers, get_error, register, sign_in


async def test_registration_returns_a_working_session(client):
    response = await register(client, profession="technician", language="pt")

    profile = (await client.get("/users/me", headers=build_session_headers(response))).json()
    assert response.status_code == 201
    assert profile == response.json()["user"]
    assert (profile["profession"], profile["language"]) == ("technician", "pt")


async def test_marketing_consent_is_off_by_default(client):
    assert (await register(client)).json()["user"]["marketingConsent"] is False


async def test_email_is_trimmed_and_lower_cased(client):
    response = await register(client, email="  Ana@Example.COM ")

    assert response.json()["user"]["email"] == "ana@example.com"


async def test_name_whitespace_is_collapsed(client):
    response = await register(client, name=" Inês \n d'Ávila ")

    assert response.json()["user"]["name"] == "Inês d'Ávila"


async def test_taken_email_is_refused_in_any_case(client, user):
    assert get_error(await register(client, email="ANA@example.com")) == (409, "email_taken")


async def test_concurrent_registrations_create_one_account(client):
    responses = await asyncio.gather(register(client), register(client))

    assert sorted(response.status_code for response in responses) == [201, 409]


@pytest.mark.parametrize("password", ["short1a", "onlyletters", "1234567890", "a1" * 64 + "x"])
async def test_password_outside_the_policy_is_refused(client, password):
    response = await register(client, password=password)

    assert response.status_code == 422
    assert password not in response.text


@pytest.mark.parametrize("password", ["a1" * 64, "ñéçãõü 1 "])
async def test_password_inside_the_policy_signs_in(client, password):
    await register(client, password=password)

    assert (await sign_in(client, password=password)).status_code == 200


@pytest.mark.parametrize(
    "fields",
    [{"role": "rep"}, {"name": "  "}, {"name": "A\x00"}, {"email": "ana"}, {"language": "de"}],
)
async def test_invalid_field_is_refused(client, fields):
    assert get_error(await register(client, **fields)) == (422, "invalid_request")
