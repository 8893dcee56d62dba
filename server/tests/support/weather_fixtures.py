"""Fixtures of the weather source."""

import pytest

from dev.server.fakes.weather import BASE_URL, FakeOpenMeteoService
from terrafolia.adapters.open_meteo import OpenMeteoClient


@pytest.fixture
def weather_service():
    return FakeOpenMeteoService()


@pytest.fixture
def weather_client(weather_service):
    return OpenMeteoClient(BASE_URL, transport=weather_service)
