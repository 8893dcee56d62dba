"""Valid and invalid requests, generated from openapi.json, cause no server error.

For a longer run: `FUZZ_EXAMPLE_COUNT=500 FUZZ_SEED=2 pytest -k generated_requests`.
"""

import asyncio
import os
from pathlib import Path
from unittest.mock import AsyncMock

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings, strategies
from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher
from schemathesis import GenerationMode

from terrafolia.accounts import passwords

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 25))
SEED = int(os.environ.get("FUZZ_SEED", 1))
OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"


@pytest.fixture(autouse=True)
def remove_throttling(runtime, monkeypatch):
    """Rate limits would answer most requests, and hashing would take most of the time."""
    monkeypatch.setattr(runtime.rate_limiter, "enforce_limit", AsyncMock())
    hasher = PasswordHash([Argon2Hasher(time_cost=1, memory_cost=64)])
    monkeypatch.setattr(passwords, "password_hasher", hasher)


def replace_identifiers(case, identifiers):
    """Refer to existing rows, so that the request gets past the lookups."""
    for container in (case.path_parameters, case.query, case.body):
        if isinstance(container, dict):
            container.update({name: identifiers[name] for name in identifiers if name in container})


def send_generated_requests(operation, server_url, session, role_headers, identifiers):
    """Return the status of each response. Each request is sent once per role."""
    statuses = []

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(
        strategies.one_of(operation.as_strategy(generation_mode=mode) for mode in GenerationMode),
        strategies.booleans(),
    )
    def send_request(case, uses_existing_rows):
        if uses_existing_rows:
            replace_identifiers(case, identifiers)
        for headers in role_headers:
            response = case.call(base_url=server_url, session=session, headers=headers)
            assert response.status_code < 500, response.text
            statuses.append(response.status_code)

    send_request()
    return statuses


async def test_generated_requests_cause_no_server_error(server_url, dataset, build_auth_headers):
    schema = schemathesis.openapi.from_path(OPENAPI_PATH)
    schema.config.generation.update(with_security_parameters=False)
    role_headers = [build_auth_headers(user) for user in dataset.users.values()]
    statuses = {}

    with requests.Session() as session:
        session.trust_env = False
        for result in schema.get_all_operations():
            operation = result.ok()
            arguments = (operation, server_url, session, role_headers, dataset.parameters)
            statuses[operation.label] = await asyncio.to_thread(send_generated_requests, *arguments)

    assert {200, 404} <= set(statuses["GET /api/v1/conversations/{conversationId}/messages"])
    assert {200, 422} <= set(statuses["PATCH /api/v1/users/me"])
