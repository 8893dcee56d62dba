import json
import logging
from subprocess import STDOUT

import pytest
from httpx import AsyncClient

from terrafolia.core.logs import RedactingFormatter, is_record_allowed
from tests.support.account_factories import EMAIL, PASSWORD, build_session_headers, register
from tests.support.conversation_factories import RecordingSocket, execute_sql
from tests.support.processes import ApiWorker, build_environment

CLIENT_ADDRESS = "192.0.2.7"
VERBOSE_LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {"console": {"class": "logging.StreamHandler"}},
    "root": {"level": "DEBUG", "handlers": ["console"]},
    "loggers": {
        name: {"level": "DEBUG", "handlers": ["console"]}
        for name in ("uvicorn", "sqlalchemy.engine", "httpx", "socketio.server", "engineio.server")
    },
}


@pytest.fixture
async def failing_message_table(runtime):
    """PostgreSQL quotes the whole row in the error of a failed check."""
    await execute_sql(runtime, "ALTER TABLE message ADD CONSTRAINT always_fails CHECK (false)")
    yield
    await execute_sql(runtime, "ALTER TABLE message DROP CONSTRAINT always_fails")


@pytest.fixture
async def verbose_api(app, settings, tmp_path):
    config_path = tmp_path / "logging.json"
    config_path.write_text(json.dumps(VERBOSE_LOG_CONFIG))
    worker = ApiWorker(build_environment(settings))
    with worker.listener, (tmp_path / "api.log").open("w") as log_file:
        flags = ("--log-level=trace", f"--log-config={config_path}", "--access-log")
        await worker.start(*flags, stdout=log_file, stderr=STDOUT)
        yield worker
        await worker.kill()


async def test_most_verbose_flags_log_no_personal_data(
    verbose_api, representative, failing_message_table, tmp_path
):
    async with AsyncClient(
        base_url=f"{verbose_api.url}/api/v1",
        headers={"X-Forwarded-For": CLIENT_ADDRESS},
        trust_env=False,
    ) as client:
        session = await register(client)
        headers = build_session_headers(session)
        await client.patch("/users/me", json={"lat": 38.0151, "lon": -7.8632}, headers=headers)
        await client.get("/places", params={"query": "Aljustrel"})
        await client.get("/weather", params={"cell": "380_-79"})
        await client.get(f"/media/{representative.id}", params={"signature": "c2lnbmVk"})
        await client.get(f"/users/{EMAIL}")
        token = session.json()["access_token"]
        socket = RecordingSocket()
        await socket.connect(verbose_api.url, token)
        await socket.try_send(text="Yellow leaves")
        await socket.client.disconnect()

    log = (tmp_path / "api.log").read_text()
    personal_values = [
        *(EMAIL, "example.com", "Moreira", PASSWORD, token, CLIENT_ADDRESS, "127.0.0.1"),
        *("38.0151", "Aljustrel", "380_-79", "c2lnbmVk", "Yellow", "WebSocket"),
    ]
    log_after_startup = log[log.index("GET /api/v1/health 200") :]
    assert [value for value in personal_values if value in log_after_startup] == []
    assert "GET /api/v1/places 200" in log
    assert "CheckViolation (SQLSTATE 23514)" in log
    assert "in send_message" in log


@pytest.mark.parametrize(
    ("name", "message", "arguments"),
    [
        ("arq.worker", "%s failed, %s", ("job", ValueError(EMAIL))),
        ("asyncio", f"Task exception was never retrieved: ValueError('{EMAIL}')", ()),
        ("apscheduler.executors.default", 'Job "%s" raised an exception', (EMAIL,)),
    ],
)
def test_library_error_keeps_the_exception_types_and_no_values(name, message, arguments):
    error = ValueError(EMAIL)
    error.__cause__ = KeyError(EMAIL)
    exception_info = (ValueError, error, None)
    record = logging.LogRecord(name, logging.ERROR, "a.py", 1, message, arguments, exception_info)

    text = RedactingFormatter().format(record)

    assert EMAIL not in text
    assert "builtins.ValueError\nCaused by builtins.KeyError" in text


def test_outgoing_request_line_is_dropped():
    url = "https://weather.example.com/v1/forecast?latitude=38.05&apikey=key"
    record = logging.LogRecord("httpx", logging.INFO, "a.py", 1, "HTTP Request: %s", (url,), None)

    assert not is_record_allowed(record)
