"""Development API entry point: `uvicorn dev.server.main:app`."""

from dev.server.environment import create_development_adapters, load_development_settings
from terrafolia.application import create_app

settings = load_development_settings()
app = create_app(settings, create_development_adapters(settings))
