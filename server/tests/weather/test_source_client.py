import pytest
from pydantic import HttpUrl, SecretStr

from dev.server.fakes.weather import BASE_URL
from terrafolia.adapters.open_meteo import (
    OpenMeteoClient,
    WeatherSourceError,
    create_weather_client,
)

POSITIONS = [(38.05, -7.85)]


async def test_the_api_key_is_sent_when_set(weather_service):
    client = OpenMeteoClient(BASE_URL, SecretStr("key-1"), weather_service)

    await client.fetch_forecasts(POSITIONS, timeout_seconds=30)

    assert weather_service.requests[0].url.params["apikey"] == "key-1"


async def test_a_source_that_never_answers_times_out(weather_client, weather_service):
    weather_service.reply_gate.clear()

    with pytest.raises(WeatherSourceError, match="TimeoutError"):
        await weather_client.fetch_forecasts(POSITIONS, timeout_seconds=0.01)


def test_there_is_no_default_source(settings):
    assert create_weather_client(settings) is None


def test_the_source_address_comes_from_the_settings(settings):
    settings.weather_source_url = HttpUrl(BASE_URL)

    assert create_weather_client(settings).http_client.base_url.host == "weather.invalid"
