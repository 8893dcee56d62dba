"""The adapters of the production entry points."""

from terrafolia.adapters.disk_storage import DiskStorage
from terrafolia.adapters.expo_push import ExpoPushClient
from terrafolia.adapters.interfaces import Adapters
from terrafolia.adapters.open_meteo import create_weather_client
from terrafolia.adapters.smtp import SmtpMailSender
from terrafolia.core.settings import Settings


def create_production_adapters(settings: Settings) -> Adapters:
    return Adapters(
        storage=DiskStorage(settings.media_directory),
        push=ExpoPushClient(settings.expo_access_token),
        mail=SmtpMailSender(settings),
        weather=create_weather_client(settings),
    )
