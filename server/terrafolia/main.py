"""Production API entry point: `uvicorn terrafolia.main:app`."""

from terrafolia.adapters.production import create_production_adapters
from terrafolia.application import create_app
from terrafolia.core.logs import configure_logging
from terrafolia.core.settings import Settings, load_settings

settings = load_settings(Settings)
configure_logging()
app = create_app(settings, create_production_adapters(settings))
