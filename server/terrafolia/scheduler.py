"""Production scheduler entry point: `python -m terrafolia.scheduler`."""

import asyncio

from terrafolia.adapters.production import create_production_adapters
from terrafolia.background import run_scheduler
from terrafolia.core.settings import Settings

if __name__ == "__main__":
    settings = Settings()
    asyncio.run(run_scheduler(settings, create_production_adapters(settings)))
