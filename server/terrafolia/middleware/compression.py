"""Compresses JSON that is built per request. Cached bodies are already compressed."""

from starlette.datastructures import Headers
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from terrafolia.core.responses import accepts_gzip

# A smaller body fits in one TCP segment anyway.
MIN_SIZE_BYTES = 1400
COMPRESSION_LEVEL = 4


class CompressionMiddleware:
    """GZipMiddleware alone ignores `gzip;q=0`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.compressing_app = GZipMiddleware(
            app,
            MIN_SIZE_BYTES,
            COMPRESSION_LEVEL,
            exclude_content_types=(*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf"),
        )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_accepted = scope["type"] == "http" and accepts_gzip(
            Headers(scope=scope).get("Accept-Encoding", "")
        )
        await (self.compressing_app if is_accepted else self.app)(scope, receive, send)
