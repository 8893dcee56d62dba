"""Expo's push service as an httpx transport, built from its documentation."""

import json
from collections.abc import Awaitable, Callable
from typing import Any
from uuid import uuid4

import httpx

Message = dict[str, Any]

MAX_MESSAGE_COUNT = 100
MAX_MESSAGE_BYTES = 4096
MAX_RECEIPT_COUNT = 1000
TOKEN_PREFIXES = ("ExponentPushToken[", "ExpoPushToken[")


def build_request_error(status: int, code: str) -> httpx.Response:
    return httpx.Response(status, json={"errors": [{"code": code, "message": code}]})


def build_error_result(error_code: str) -> Message:
    return {"status": "error", "message": error_code, "details": {"error": error_code}}


class FakeExpoPushService(httpx.AsyncBaseTransport):
    """Passes each accepted message to `deliver_message`. The attributes inject failures."""

    def __init__(self, deliver_message: Callable[[Message], Awaitable[None]]) -> None:
        self.deliver_message = deliver_message
        # Each request consumes the first entry in place of its normal reply.
        self.failures: list[httpx.Response | httpx.HTTPError] = []
        self.ticket_errors_by_token: dict[str, str] = {}
        self.receipt_errors_by_token: dict[str, str] = {}
        self.receipts: dict[str, Message] = {}
        self.are_receipts_ready = True

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        if self.failures:
            failure = self.failures.pop(0)
            if isinstance(failure, httpx.HTTPError):
                raise failure
            return failure
        payload = json.loads(request.content)
        if request.url.path == "/--/api/v2/push/send":
            return await self.accept_messages(payload)
        if request.url.path == "/--/api/v2/push/getReceipts":
            return self.list_receipts(payload["ids"])
        return build_request_error(404, "NOT_FOUND")

    async def accept_messages(self, payload: Message | list[Message]) -> httpx.Response:
        if isinstance(payload, dict):
            return httpx.Response(200, json={"data": await self.issue_ticket(payload)})
        if len(payload) > MAX_MESSAGE_COUNT:
            return build_request_error(400, "PUSH_TOO_MANY_NOTIFICATIONS")
        tickets = [await self.issue_ticket(message) for message in payload]
        return httpx.Response(200, json={"data": tickets})

    async def issue_ticket(self, message: Message) -> Message:
        token = message["to"]
        if not token.startswith(TOKEN_PREFIXES):
            return build_error_result("DeviceNotRegistered")
        if len(json.dumps(message, ensure_ascii=False).encode()) > MAX_MESSAGE_BYTES:
            return build_error_result("MessageTooBig")
        if token in self.ticket_errors_by_token:
            return build_error_result(self.ticket_errors_by_token[token])
        ticket_id = str(uuid4())
        if token in self.receipt_errors_by_token:
            self.receipts[ticket_id] = build_error_result(self.receipt_errors_by_token[token])
        else:
            self.receipts[ticket_id] = {"status": "ok"}
            await self.deliver_message(message)
        return {"status": "ok", "id": ticket_id}

    def list_receipts(self, ticket_ids: list[str]) -> httpx.Response:
        if len(ticket_ids) > MAX_RECEIPT_COUNT:
            return build_request_error(400, "PUSH_TOO_MANY_RECEIPTS")
        ready_ids = self.receipts.keys() & ticket_ids if self.are_receipts_ready else set()
        return httpx.Response(200, json={"data": {key: self.receipts[key] for key in ready_ids}})
