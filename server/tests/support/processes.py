"""Child processes: the production entry points, and a Redis that a test can restart."""

import asyncio
import os
import socket
import subprocess
import sys

from httpx import AsyncClient

STARTUP_TIMEOUT_SECONDS = 120


def build_environment(settings, **variables):
    return {
        **os.environ,
        "DATABASE_URL": str(settings.database_url),
        "REDIS_URL": str(settings.redis_url),
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        **variables,
    }


async def start_module(environment, *arguments, **options):
    """Run `python -m` with `arguments`."""
    return await asyncio.create_subprocess_exec(
        sys.executable, "-m", *arguments, env=environment, **options
    )


class ApiWorker:
    def __init__(self, environment):
        self.environment = environment
        self.listener = socket.create_server(("127.0.0.1", 0))
        self.url = f"http://127.0.0.1:{self.listener.getsockname()[1]}"

    async def start(self, *flags, **options):
        descriptor = self.listener.fileno()
        arguments = ("uvicorn", "terrafolia.main:app", "--fd", str(descriptor), *flags)
        self.process = await start_module(
            self.environment, *arguments, pass_fds=[descriptor], **options
        )
        async with AsyncClient(timeout=STARTUP_TIMEOUT_SECONDS, trust_env=False) as client:
            await client.get(f"{self.url}/api/v1/health")

    async def kill(self):
        self.process.kill()
        await self.process.wait()


class RedisProcess:
    """Keeps nothing on disk, so a restart loses every queued job."""

    def __init__(self):
        with socket.create_server(("127.0.0.1", 0)) as listener:
            self.port = listener.getsockname()[1]
        self.start()

    def start(self):
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self.process = subprocess.Popen(command, stdout=subprocess.PIPE, text=True)
        assert any("Ready to accept connections" in line for line in self.process.stdout)

    def stop(self):
        self.process.kill()
        self.process.communicate()
