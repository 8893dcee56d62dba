"""Development worker and scheduler: `python -m dev.server.background worker|scheduler`."""

import asyncio
import sys

from dev.server.environment import create_development_adapters, load_development_settings
from terrafolia.background import run_scheduler, run_worker

if __name__ == "__main__":
    run_process = {"worker": run_worker, "scheduler": run_scheduler}[sys.argv[1]]
    settings = load_development_settings()
    asyncio.run(run_process(settings, create_development_adapters(settings)))
