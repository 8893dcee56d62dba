"""What the server needs from outside services. Entry points supply the implementations."""

from dataclasses import dataclass

from terrafolia.adapters.disk_storage import DiskStorage
from terrafolia.adapters.expo_push import ExpoPushClient
from terrafolia.adapters.open_meteo import OpenMeteoClient
from terrafolia.mail.sender import MailSender


@dataclass(frozen=True)
class Adapters:
    storage: DiskStorage
    push: ExpoPushClient
    mail: MailSender
    weather: OpenMeteoClient | None = None
