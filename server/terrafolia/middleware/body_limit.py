"""Limits request bodies. Starlette's own middleware answers in plain text, without a `code`."""

from collections.abc import Collection

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from terrafolia.core.errors import BodyTooLargeError

MAX_BODY_SIZE_BYTES = 256 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, exempt_paths: Collection[str]) -> None:
        """The routes at `exempt_paths` enforce their own limit."""
        self.app = app
        self.exempt_paths = exempt_paths

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["path"] in self.exempt_paths:
            await self.app(scope, receive, send)
            return
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if int(Headers(scope=scope).get("Content-Length", 0)) > MAX_BODY_SIZE_BYTES:
                raise BodyTooLargeError(MAX_BODY_SIZE_BYTES)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > MAX_BODY_SIZE_BYTES:
                raise BodyTooLargeError(MAX_BODY_SIZE_BYTES)
            return message

        await self.app(scope, receive_within_limit, send)
