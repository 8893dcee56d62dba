"""Fixtures of child processes."""

import pytest

from tests.support.processes import RedisProcess


@pytest.fixture
def redis_process():
    redis_process = RedisProcess()
    yield redis_process
    redis_process.stop()
