"""Prints the OpenAPI document: `python -m terrafolia.openapi`."""

import json
from typing import Any

from fastapi import FastAPI

from terrafolia.realtime.endpoint import socket_events
from terrafolia.routes import api_router


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(title="Terrafolia", version="1.0.0")
    app.include_router(api_router)
    app.webhooks.include_router(socket_events)
    return app.openapi()


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
