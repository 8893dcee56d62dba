"""Assembles the ASGI application."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from terrafolia.adapters.interfaces import Adapters
from terrafolia.core.database import REQUEST_QUERY_TIMEOUT_SECONDS
from terrafolia.core.errors import register_error_handlers
from terrafolia.core.runtime import Runtime
from terrafolia.core.settings import Settings
from terrafolia.files.router import router as files_router
from terrafolia.media.schemas import MEDIA_URL_PREFIX
from terrafolia.middleware.body_limit import BodyLimitMiddleware
from terrafolia.middleware.compression import CompressionMiddleware
from terrafolia.middleware.security_headers import SecurityHeadersMiddleware
from terrafolia.middleware.unhandled_errors import UnhandledErrorMiddleware
from terrafolia.realtime.endpoint import mount_socket_endpoint, socket_events
from terrafolia.regions.place_index import load_place_index
from terrafolia.routes import api_router


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    runtime = Runtime(settings, adapters, REQUEST_QUERY_TIMEOUT_SECONDS)

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        load_place_index()
        # Otherwise each full collection rescans every startup object and stalls requests.
        gc.freeze()
        yield
        await runtime.close()

    app = FastAPI(title="Terrafolia", version="1.0.0", lifespan=manage_lifespan)
    app.state.runtime = runtime
    register_error_handlers(app)
    app.include_router(api_router)
    app.webhooks.include_router(socket_events)
    mount_socket_endpoint(app, runtime)
    app.include_router(files_router)
    # Each middleware wraps those added before it.
    app.add_middleware(BodyLimitMiddleware, exempt_paths={MEDIA_URL_PREFIX})
    app.add_middleware(CompressionMiddleware)
    app.add_middleware(UnhandledErrorMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["Authorization", "Content-Type", "If-None-Match"],
        expose_headers=["ETag", "Retry-After"],
    )
    app.add_middleware(SecurityHeadersMiddleware)
    return app
