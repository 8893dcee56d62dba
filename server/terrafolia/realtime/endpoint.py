"""Mounts Socket.IO on the application and describes its events in OpenAPI."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, FastAPI
from socketio import ASGIApp

from terrafolia.conversations.events import register_conversation_events
from terrafolia.conversations.schemas import (
    MessageResponse,
    MessageStatusEvent,
    ReadRequest,
    SendMessageRequest,
    UnreadUpdateEvent,
)
from terrafolia.core.runtime import Runtime
from terrafolia.realtime.handlers import register_authentication
from terrafolia.realtime.schemas import ErrorAcknowledgement, SocketCredentials
from terrafolia.visits.schemas import VisitUpdateEvent

SOCKET_PATH = "/socket.io"

# OpenAPI has no section for socket events, so they are listed as webhooks: the request body is
# the payload and the response is the acknowledgement.
socket_events = APIRouter(tags=["Socket.IO"])


def describe_event(event: str, summary: str, payload_type: type, result_type: type | None) -> None:
    def receive_payload(payload: object) -> None: ...

    receive_payload.__annotations__["payload"] = Annotated[payload_type, Body()]
    socket_events.add_api_route(
        event,
        receive_payload,
        methods=["POST"],
        summary=summary,
        operation_id=event,
        response_model=result_type,
        responses={"4XX": {"model": ErrorAcknowledgement}} if result_type else None,
    )


describe_event("connect", "Client: the auth object", SocketCredentials, None)
describe_event("join", "Client: subscribe to a conversation id", UUID, UnreadUpdateEvent)
describe_event("message:send", "Client: send a message", SendMessageRequest, MessageStatusEvent)
describe_event("read", "Client: mark messages as read", ReadRequest, UnreadUpdateEvent)
describe_event("message:new", "Server: to those who joined", MessageResponse, None)
describe_event("message:status", "Server: to the sender's devices", MessageStatusEvent, None)
describe_event("unread:update", "Server: to the reader's devices", UnreadUpdateEvent, None)
describe_event("visit:update", "Server: to both parties of a visit", VisitUpdateEvent, None)


def mount_socket_endpoint(app: FastAPI, runtime: Runtime) -> None:
    register_authentication(runtime)
    register_conversation_events(runtime)
    app.mount(SOCKET_PATH, ASGIApp(runtime.realtime.server, socketio_path=None))
