from terrafolia.core.errors import ErrorResponse
from terrafolia.core.schemas import RequestModel, ResponseModel


class SocketCredentials(RequestModel):
    """The `auth` object of the connection."""

    token: str


class EventError(ErrorResponse):
    """`status` has its HTTP meaning: 401 asks for sign-in, and 429 and 5xx can be retried."""

    status: int


class ErrorAcknowledgement(ResponseModel):
    error: EventError
