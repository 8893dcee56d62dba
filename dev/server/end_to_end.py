"""Serves the sample catalogue from a new database: `python -m dev.server.end_to_end PORT`."""

import os
import secrets
import sys

import uvicorn

from dev.server.environment import DATA_DIRECTORY, load_development_settings
from dev.server.prepare import prepare_database
from terrafolia.core.provisioning import replace_database_name

if __name__ == "__main__":
    development_url = str(load_development_settings().database_url)
    os.environ["DATABASE_URL"] = replace_database_name(development_url, "terrafolia_e2e")
    os.environ["MEDIA_DIRECTORY"] = str(DATA_DIRECTORY / "e2e-media")
    os.environ["REDIS_KEY_PREFIX"] = f"terrafolia-e2e-{secrets.token_hex(4)}"
    prepare_database(reset=True)
    uvicorn.run("dev.server.main:app", port=int(sys.argv[1]), log_level="warning")
