"""Turns every exception into an `ErrorResponse`."""

import reprlib
from collections.abc import Mapping
from typing import Any

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from awning.errors import ApiError, ErrorCode, ErrorResponse

# A refused or dropped connection, a deadlock, or an exhausted pool: a retry can succeed.
DATABASE_UNAVAILABLE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)
DATABASE_RETRY_AFTER_SECONDS = 5
MAX_REPORTED_ERROR_COUNT = 5
MAX_REASON_LENGTH = 300
HTTP_ERROR_CODES = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.BODY_TOO_LARGE}

logger = structlog.get_logger()

_value_repr = reprlib.Repr()
_value_repr.maxlevel = 2
_value_repr.maxstring = 80


def build_error_response(error: ApiError, headers: Mapping[str, str] | None = None) -> Response:
    body = ErrorResponse(code=error.code, message=error.message)
    response = JSONResponse(body.model_dump(), error.status_code, headers)
    if error.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if error.status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def describe_validation_error(error: Mapping[str, Any]) -> str:
    """Return text such as `query.limit=500: Input should be less than or equal to 200`."""
    parameter = ".".join(str(part) for part in error["loc"])
    if error["type"] == "missing":
        return f"{parameter} is required"
    if error["type"] == "json_invalid":
        return f"body is not JSON: {error['ctx']['error']} at offset {error['loc'][-1]}"
    return f"{parameter}={_value_repr.repr(error['input'])}: {error['msg'][:MAX_REASON_LENGTH]}"


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        details = error.errors()[:MAX_REPORTED_ERROR_COUNT]
        message = "; ".join(describe_validation_error(detail) for detail in details)
        return build_error_response(ApiError(422, ErrorCode.INVALID_REQUEST, message))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        code = HTTP_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_REQUEST)
        message = f"{request.method} {_value_repr.repr(request.scope['path'])}: {error.detail}"
        return build_error_response(ApiError(error.status_code, code, message), error.headers)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> Response:
        message = "The server failed to process the request"
        return build_error_response(ApiError(500, ErrorCode.INTERNAL_ERROR, message))

    async def handle_database_error(request: Request, error: Exception) -> Response:
        cause = getattr(error, "orig", error)
        logger.warning("database_unavailable", error_type=type(cause).__name__)
        return build_error_response(
            ApiError(
                503,
                ErrorCode.SERVICE_UNAVAILABLE,
                "The database is unavailable",
                retry_after_seconds=DATABASE_RETRY_AFTER_SECONDS,
            )
        )

    for error_type in DATABASE_UNAVAILABLE_ERRORS:
        app.add_exception_handler(error_type, handle_database_error)
