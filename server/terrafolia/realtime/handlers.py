"""Gives socket events what HTTP routes have: authentication, a transaction and an error body."""

import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any, TypeVar

from pydantic import TypeAdapter, ValidationError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlmodel.ext.asyncio.session import AsyncSession

from terrafolia.accounts.models import UserAccount
from terrafolia.accounts.tokens import InvalidSessionError, authenticate_token
from terrafolia.core.errors import DATABASE_UNAVAILABLE_ERRORS, ApiError
from terrafolia.core.runtime import Runtime
from terrafolia.core.schemas import ResponseModel
from terrafolia.realtime.schemas import ErrorAcknowledgement, EventError, SocketCredentials
from terrafolia.realtime.server import get_user_room

logger = logging.getLogger(__name__)

Payload = TypeVar("Payload")


@dataclass(frozen=True)
class EventContext:
    runtime: Runtime
    session: AsyncSession
    user: UserAccount
    socket_id: str


def describe_error(error: Exception) -> EventError:
    if isinstance(error, ApiError):
        return EventError(status=error.status, code=error.body.code, message=error.body.message)
    if isinstance(error, ValidationError):
        message = "; ".join(f"{issue['loc']}: {issue['msg']}" for issue in error.errors())
        return EventError(
            status=HTTPStatus.UNPROCESSABLE_ENTITY, code="invalid_request", message=ascii(message)
        )
    has_unknown_cause = not isinstance(error, DATABASE_UNAVAILABLE_ERRORS)
    logger.error("Socket event failed: %s", type(error).__name__, exc_info=has_unknown_cause)
    return EventError(
        status=HTTPStatus.SERVICE_UNAVAILABLE,
        code="service_unavailable",
        message="The event could not be processed; send it again",
    )


def register_authentication(runtime: Runtime) -> None:
    server = runtime.realtime.server

    async def authenticate_socket(socket_id: str, auth: object) -> None:
        try:
            token = SocketCredentials.model_validate(auth).token
        except ValidationError as error:
            raise InvalidSessionError from error
        async with runtime.open_transaction() as session:
            user = await authenticate_token(session, runtime.settings, token)
        await server.save_session(socket_id, {"token": token})
        await server.enter_room(socket_id, get_user_room(user.id))

    async def handle_connect(socket_id: str, _environ: object, auth: object = None) -> None:
        try:
            await authenticate_socket(socket_id, auth)
        except Exception as error:
            refusal = describe_error(error)
            raise SocketRefusedError(refusal.code, refusal.model_dump()) from error

    server.on("connect", handle_connect)


def register_event(
    runtime: Runtime,
    event: str,
    payload_type: type[Payload],
    handler: Callable[[EventContext, Payload], Awaitable[ResponseModel]],
) -> None:
    """Acknowledge `event` with the result of `handler`, or with an ErrorAcknowledgement.

    The token is verified again for every event, because it can expire or be revoked meanwhile.
    """
    server = runtime.realtime.server
    payload_adapter = TypeAdapter(payload_type)

    async def handle_event(socket_id: str, data: object = None, *_extra: object) -> dict[str, Any]:
        try:
            payload = payload_adapter.validate_python(data)
            token = (await server.get_session(socket_id))["token"]
            async with runtime.open_transaction() as session:
                user = await authenticate_token(session, runtime.settings, token)
                result = await handler(EventContext(runtime, session, user, socket_id), payload)
        except Exception as error:
            result = ErrorAcknowledgement(error=describe_error(error))
        return result.model_dump(mode="json", by_alias=True)

    server.on(event, handle_event)
