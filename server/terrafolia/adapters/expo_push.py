"""Client of Expo's push service: https://docs.expo.dev/push-notifications/sending-notifications/"""

from collections.abc import Sequence
from typing import Literal, TypeVar

import httpx
from pydantic import BaseModel, SecretStr, ValidationError

from terrafolia.core.schemas import ResponseModel

BASE_URL = "https://exp.host/--/api/v2/push"
TIMEOUT_SECONDS = 15
MAX_MESSAGES_PER_REQUEST = 100
MAX_RECEIPTS_PER_REQUEST = 1000


class PushServiceError(Exception):
    """The request failed as a whole and may succeed later."""


class PushRejectedError(PushServiceError):
    """The service refused the request as invalid; repeating it cannot succeed."""


class PushMessage(ResponseModel):
    to: str
    title: str
    body: str
    data: dict[str, str]
    channel_id: str
    sound: Literal["default"] = "default"
    # At normal priority, Android holds a message for as long as the phone sleeps.
    priority: Literal["high"] = "high"


class PushErrorDetails(BaseModel):
    error: str | None = None


class PushResult(BaseModel):
    """A ticket or a receipt. Only an accepted ticket has an `id`."""

    status: Literal["ok", "error"]
    id: str | None = None
    details: PushErrorDetails | None = None

    @property
    def error_code(self) -> str | None:
        return self.details.error if self.details else None

    @property
    def is_device_unregistered(self) -> bool:
        return self.error_code == "DeviceNotRegistered"

    @property
    def is_rate_exceeded(self) -> bool:
        return self.error_code == "MessageRateExceeded"


class TicketsReply(BaseModel):
    data: list[PushResult]


class ReceiptsReply(BaseModel):
    data: dict[str, PushResult]


Reply = TypeVar("Reply", bound=BaseModel)


class ExpoPushClient:
    def __init__(
        self, access_token: SecretStr | None, transport: httpx.AsyncBaseTransport | None = None
    ) -> None:
        headers = (
            {"Authorization": f"Bearer {access_token.get_secret_value()}"} if access_token else {}
        )
        self.http_client = httpx.AsyncClient(
            base_url=BASE_URL, headers=headers, timeout=TIMEOUT_SECONDS, transport=transport
        )

    async def send_messages(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        """Return one ticket for each of `messages`, in the same order."""
        payload = [message.model_dump(by_alias=True) for message in messages]
        tickets = (await self.post_json("/send", payload, TicketsReply)).data
        if len(tickets) != len(messages):
            raise PushServiceError(f"{len(tickets)} tickets for {len(messages)} messages")
        return tickets

    async def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushResult]:
        """Return receipts by ticket id. Those that are not ready are absent."""
        return (await self.post_json("/getReceipts", {"ids": ticket_ids}, ReceiptsReply)).data

    async def post_json(self, path: str, payload: object, reply_class: type[Reply]) -> Reply:
        """Errors omit the reply's text, which quotes push tokens."""
        try:
            response = await self.http_client.post(path, json=payload)
        except httpx.HTTPError as error:
            raise PushServiceError(f"POST {path} raised {type(error).__name__}") from error
        if response.status_code == httpx.codes.BAD_REQUEST:
            raise PushRejectedError(f"POST {path} returned 400")
        if not response.is_success:
            raise PushServiceError(f"POST {path} returned {response.status_code}")
        try:
            return reply_class.model_validate_json(response.content)
        except ValidationError:
            raise PushServiceError(f"POST {path} returned a malformed body") from None
