"""Stops reading a request body that is too large.

Starlette's own middleware answers in plain text, which is not an `ErrorResponse`.
"""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTE_COUNT = 256 * 1024


def check_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTE_COUNT:
        detail = f"body has {byte_count} bytes or more; the limit is {MAX_BODY_BYTE_COUNT}"
        raise HTTPException(413, detail)


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_body_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_body_size(received_byte_count)
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)
