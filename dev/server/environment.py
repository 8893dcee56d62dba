"""Settings and adapters for development. Environment variables override the defaults."""

import os
from pathlib import Path

from dev.server.fakes.mail import FileMailSender
from dev.server.fakes.push import FakeExpoPushService
from dev.server.fakes.push_inbox import PushInbox
from dev.server.fakes.weather import BASE_URL as FAKE_WEATHER_URL
from dev.server.fakes.weather import FakeOpenMeteoService
from terrafolia.adapters.disk_storage import DiskStorage
from terrafolia.adapters.expo_push import ExpoPushClient
from terrafolia.adapters.interfaces import Adapters
from terrafolia.adapters.open_meteo import OpenMeteoClient
from terrafolia.core.settings import Settings

DATA_DIRECTORY = Path(__file__).parents[1] / ".data"

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://postgres@localhost:5432/terrafolia",
    "REDIS_URL": "redis://localhost:6379",
    "SECRET_KEY": "development-only-0123456789-abcdefghij",
    "MEDIA_DIRECTORY": str(DATA_DIRECTORY / "media"),
    "CORS_ORIGINS": '["*"]',
}


def load_development_settings() -> Settings:
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ.setdefault(name, value)
    return Settings()


def create_development_adapters(settings: Settings) -> Adapters:
    return Adapters(
        storage=DiskStorage(settings.media_directory),
        push=ExpoPushClient(None, FakeExpoPushService(PushInbox(settings).store_message)),
        mail=FileMailSender(DATA_DIRECTORY / "mail"),
        weather=OpenMeteoClient(FAKE_WEATHER_URL, transport=FakeOpenMeteoService()),
    )
