"""Runs the worker or the scheduler as a production process."""

import asyncio
import logging
import signal
from collections.abc import Callable, Coroutine
from contextlib import suppress

from terrafolia.adapters.interfaces import Adapters
from terrafolia.adapters.production import create_production_adapters
from terrafolia.core.logs import configure_logging
from terrafolia.core.settings import Settings, load_settings

logger = logging.getLogger(__name__)


async def run_until_signal(coroutine: Coroutine[None, None, None]) -> None:
    """Cancel `coroutine` on SIGTERM or SIGINT, and wait for its cleanup."""
    task = asyncio.create_task(coroutine)
    for signal_number in (signal.SIGTERM, signal.SIGINT):
        asyncio.get_running_loop().add_signal_handler(signal_number, task.cancel)
    logger.info("Started")
    with suppress(asyncio.CancelledError):
        await task
    logger.info("Stopped")


def run_process(run: Callable[[Settings, Adapters], Coroutine[None, None, None]]) -> None:
    settings = load_settings(Settings)
    adapters = create_production_adapters(settings)
    configure_logging()
    asyncio.run(run_until_signal(run(settings, adapters)))
