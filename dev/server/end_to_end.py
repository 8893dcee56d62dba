"""Runs the whole server on a new sample database: `python -m dev.server.end_to_end PORT`."""

import asyncio
import os
import secrets
import sys

import uvicorn

from dev.server.environment import (
    DATA_DIRECTORY,
    create_development_adapters,
    load_development_settings,
)
from dev.server.prepare import prepare_database
from terrafolia.background import run_scheduler, run_worker
from terrafolia.core.provisioning import replace_database_name


async def run_server(port: int) -> None:
    settings = load_development_settings()
    adapters = create_development_adapters(settings)
    api = uvicorn.Server(uvicorn.Config("dev.server.main:app", port=port, log_level="warning"))
    await asyncio.gather(
        api.serve(), run_worker(settings, adapters), run_scheduler(settings, adapters)
    )


if __name__ == "__main__":
    development_url = str(load_development_settings().database_url)
    os.environ["DATABASE_URL"] = replace_database_name(development_url, "terrafolia_e2e")
    os.environ["MEDIA_DIRECTORY"] = str(DATA_DIRECTORY / "e2e-media")
    os.environ["REDIS_KEY_PREFIX"] = f"terrafolia-e2e-{secrets.token_hex(4)}"
    prepare_database(reset=True)
    asyncio.run(run_server(int(sys.argv[1])))
