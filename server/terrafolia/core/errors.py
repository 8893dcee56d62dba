"""The error body that every failed request returns."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from terrafolia.core.schemas import ResponseModel

logger = logging.getLogger(__name__)

DATABASE_UNAVAILABLE_ERRORS = (OperationalError, InterfaceError, PoolTimeoutError)


class ErrorResponse(ResponseModel):
    """`code` is stable and translated by the app; `message` is for developers."""

    code: str
    message: str


class ApiError(Exception):
    def __init__(
        self, status: HTTPStatus, code: str, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.body = ErrorResponse(code=code, message=message)
        self.headers = headers

    def to_response(self) -> JSONResponse:
        return JSONResponse(self.body.model_dump(), self.status, self.headers)


class BodyTooLargeError(HTTPException):
    """FastAPI turns any other exception that is raised while it reads a body into a 400."""

    def __init__(self, max_size_bytes: int) -> None:
        super().__init__(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            f"The request body exceeds the limit of {max_size_bytes} bytes",
        )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return error.to_response()

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        code = "body_too_large" if isinstance(error, BodyTooLargeError) else status.name.lower()
        return ApiError(status, code, error.detail, error.headers).to_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = "; ".join(
            f"{'.'.join(map(str, issue['loc']))}: {issue['msg']}" for issue in error.errors()
        )
        return ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", message).to_response()

    async def handle_database_failure(_request: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable: %s", type(error).__name__)
        return ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "service_unavailable",
            "The database is unavailable",
            {"Retry-After": "5"},
        ).to_response()

    for error_class in DATABASE_UNAVAILABLE_ERRORS:
        app.add_exception_handler(error_class, handle_database_failure)
