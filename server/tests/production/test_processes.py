"""Start-up errors and shutdown of the production entry points."""

import asyncio
from contextlib import suppress
from subprocess import PIPE

import pytest

from terrafolia import background
from terrafolia.core.jobs import Job
from terrafolia.core.settings import Settings, load_settings
from tests.support.processes import STARTUP_TIMEOUT_SECONDS, build_environment, start_module


async def test_api_exits_with_one_line_for_a_missing_setting(settings):
    environment = build_environment(settings, SECRET_KEY="", REDIS_URL="")
    process = await start_module(environment, "uvicorn", "terrafolia.main:app", stderr=PIPE)

    _, output = await asyncio.wait_for(process.communicate(), STARTUP_TIMEOUT_SECONDS)

    assert output.decode() == "Invalid settings: SECRET_KEY: not set; REDIS_URL: not set\n"
    assert process.returncode == 3


@pytest.mark.parametrize(
    ("name", "value", "expected_text"),
    [
        ("SECRET_KEY", "hunter2", "SECRET_KEY: must be at least 32 random characters"),
        ("DATABASE_URL", "mysql://user:hunter2@localhost/db", "DATABASE_URL: URL scheme should"),
        ("CORS_ORIGINS", "https://hunter2.example.com", "a list must be a JSON array"),
    ],
)
def test_invalid_setting_is_named_without_its_value(
    settings, monkeypatch, capsys, name, value, expected_text
):
    for variable in build_environment(settings, **{name: value}).items():
        monkeypatch.setenv(*variable)

    with pytest.raises(SystemExit):
        load_settings(Settings)

    [line] = capsys.readouterr().err.splitlines()
    assert expected_text in line
    assert value not in line


@pytest.mark.parametrize("module", ["terrafolia.worker", "terrafolia.scheduler"])
async def test_sigterm_stops_the_process_cleanly(settings, module):
    process = await start_module(build_environment(settings), module, stderr=PIPE)
    async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
        await process.stderr.readuntil(b"Started\n")
        process.terminate()
        _, output = await process.communicate()

    assert process.returncode == 0
    assert output.endswith(b"Stopped\n")
    assert b"ERROR" not in output


async def test_stopping_worker_finishes_its_running_job(runtime, settings, adapters, monkeypatch):
    has_started = asyncio.Event()
    finished_jobs = []

    async def run_slow_job(_runtime):
        has_started.set()
        await asyncio.sleep(0.3)
        finished_jobs.append("run_slow_job")

    monkeypatch.setattr(background, "WORKER_JOBS", [Job(run_slow_job, 60)])
    await runtime.job_queue.enqueue_job("run_slow_job")
    worker = asyncio.create_task(background.run_worker(settings, adapters))
    await asyncio.wait_for(has_started.wait(), STARTUP_TIMEOUT_SECONDS)

    worker.cancel()
    await asyncio.wait([worker])

    assert finished_jobs == ["run_slow_job"]


async def test_worker_stops_when_polling_drops_a_cancellation(settings, adapters, monkeypatch):
    has_started = asyncio.Event()

    async def poll_forever(_worker):
        has_started.set()
        with suppress(asyncio.CancelledError):
            await asyncio.Event().wait()
        await asyncio.Event().wait()

    monkeypatch.setattr(background.Worker, "async_run", poll_forever)
    worker = asyncio.create_task(background.run_worker(settings, adapters))
    await has_started.wait()

    worker.cancel()
    await asyncio.wait([worker], timeout=STARTUP_TIMEOUT_SECONDS)

    assert worker.cancelled()
