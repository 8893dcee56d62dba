"""Returns the standard error body for an unhandled exception.

Starlette runs a handler for `Exception` outside all middleware, so its response has no CORS
headers and a browser reports a network error instead of the 500.
"""

import logging
from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from terrafolia.core.errors import ApiError

logger = logging.getLogger(__name__)


class UnhandledErrorMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        has_started = False

        async def send_and_record(message: Message) -> None:
            nonlocal has_started
            has_started = True
            await send(message)

        try:
            await self.app(scope, receive, send_and_record)
        except Exception:
            if has_started or scope["type"] != "http":
                raise
            logger.exception("Unhandled exception in a %s request", scope["method"])
            error = ApiError(
                HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "The request failed"
            )
            await error.to_response()(scope, receive, send)
