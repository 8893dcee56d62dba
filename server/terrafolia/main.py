"""Production API entry point: `uvicorn terrafolia.main:app`."""

from terrafolia.adapters.production import create_production_adapters
from terrafolia.application import create_app
from terrafolia.core.settings import Settings

settings = Settings()
app = create_app(settings, create_production_adapters(settings))
