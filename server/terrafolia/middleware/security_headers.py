"""Adds security headers to every response that does not set them itself."""

from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEFAULT_HEADERS = {
    b"cache-control": b"no-store",
    b"content-security-policy": b"frame-ancestors 'none'",
    b"referrer-policy": b"no-referrer",
    b"strict-transport-security": b"max-age=31536000",
    b"x-content-type-options": b"nosniff",
    b"x-frame-options": b"DENY",
}
# `default-src` is limited to JSON, because it blocks a browser's own PDF and video viewers.
JSON_HEADERS = DEFAULT_HEADERS | {
    b"content-security-policy": b"default-src 'none'; frame-ancestors 'none'"
}


class SecurityHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = list(message.get("headers", ()))
                values = dict(headers)
                is_json = values.get(b"content-type") == b"application/json"
                defaults = JSON_HEADERS if is_json else DEFAULT_HEADERS
                headers += [header for header in defaults.items() if header[0] not in values]
                message["headers"] = headers
            await send(message)

        await self.app(scope, receive, send_with_headers)
