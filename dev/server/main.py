"""Development API entry point: `uvicorn dev.server.main:app`."""

from dev.server.environment import create_development_adapters, load_development_settings
from dev.server.fakes.push_inbox import PushInbox, create_push_inbox_router
from terrafolia.application import create_app

settings = load_development_settings()
app = create_app(settings, create_development_adapters(settings))
app.include_router(create_push_inbox_router(PushInbox(settings)))
