"""Production worker entry point: `python -m terrafolia.worker`."""

import asyncio

from terrafolia.adapters.production import create_production_adapters
from terrafolia.background import run_worker
from terrafolia.core.settings import Settings

if __name__ == "__main__":
    settings = Settings()
    asyncio.run(run_worker(settings, create_production_adapters(settings)))
