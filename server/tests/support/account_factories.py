"""Accounts with a real password hash, and the requests that account tests share."""

from functools import cache

from terrafolia.accounts.passwords import password_hasher
from tests.support.factories import build_user

EMAIL = "ana@example.com"
PASSWORD = "olive-grove-7"
NEW_PASSWORD = "vineyard-2027"


@cache
def get_password_hash():
    return password_hasher.hash(PASSWORD)


def build_user_with_password(**fields):
    return build_user(**{"email": EMAIL, "password_hash": get_password_hash()} | fields)


async def register(client, **fields):
    defaults = {
        "email": EMAIL,
        "password": PASSWORD,
        "name": "Ana Moreira",
        "profession": "grower",
        "language": "en",
    }
    return await client.post("/auth/register", json=defaults | fields)


async def sign_in(client, email=EMAIL, password=PASSWORD):
    return await client.post("/auth/token", data={"username": email, "password": password})


def build_session_headers(response):
    return {"Authorization": f"Bearer {response.json()['access_token']}"}


def get_error(response):
    return response.status_code, response.json()["code"]
