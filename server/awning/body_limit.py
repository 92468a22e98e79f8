"""Refuses a request body that is too large, on every route.

Starlette's own middleware answers in plain text, which is not an `ErrorResponse`.
"""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from awning.error_handlers import build_error_response
from awning.errors import ApiError, ErrorCode

MAX_BODY_BYTE_COUNT = 256 * 1024


def describe_body_size(byte_count: int) -> str:
    return f"body has {byte_count} bytes or more; the limit is {MAX_BODY_BYTE_COUNT}"


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        declared_byte_count = int(Headers(scope=scope).get("content-length", 0))
        if declared_byte_count > MAX_BODY_BYTE_COUNT:
            error = ApiError(413, ErrorCode.BODY_TOO_LARGE, describe_body_size(declared_byte_count))
            await build_error_response(error)(scope, receive, send)
            return

        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            if received_byte_count > MAX_BODY_BYTE_COUNT:
                # FastAPI turns any other exception from reading a body into a 400.
                raise HTTPException(413, describe_body_size(received_byte_count))
            return message

        await self._app(scope, receive_within_limit, send)
