import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from awning.context import Context
from awning.dependencies import AppContext
from awning.error_handlers import DATABASE_UNAVAILABLE_ERRORS
from awning.errors import ApiError, ErrorCode
from awning.live.hub import RETRY_CLOSE_FRAME, UNAUTHORIZED_CLOSE_CODE, CloseFrame, LiveHub
from awning.live.schemas import LiveCredentials, ReadyMessage
from awning.sync_sets.authentication import (
    authenticate_device,
    build_credentials_error,
    verify_membership,
)

HANDSHAKE_TIMEOUT_SECONDS = 10

router = APIRouter()


@router.websocket("/live")
async def stream_live_messages(websocket: WebSocket, context: AppContext) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            close_frame = await serve_socket(websocket, context)
        except ApiError as error:
            is_unauthorized = error.status_code == status.HTTP_401_UNAUTHORIZED
            code = UNAUTHORIZED_CLOSE_CODE if is_unauthorized else status.WS_1013_TRY_AGAIN_LATER
            close_frame = CloseFrame(code, error.code)
        except (TimeoutError, *DATABASE_UNAVAILABLE_ERRORS):
            close_frame = RETRY_CLOSE_FRAME
        await websocket.close(close_frame.code, close_frame.reason)


async def serve_socket(websocket: WebSocket, context: Context) -> CloseFrame:
    """Authenticate, then forward messages. No pooled connection is held while forwarding."""
    hub: LiveHub = websocket.app.state.live_hub
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        credentials = await receive_credentials(websocket)
    async with context.session_factory.begin() as session:
        device = await authenticate_device(
            session, context, websocket, credentials.sync_code, credentials.device_token
        )
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        await hub.listening.wait()

    with hub.subscribe(device) as subscription:
        # A removal that committed before the subscription sent its notification to nobody.
        async with context.session_factory.begin() as session:
            await verify_membership(session, device)
        await websocket.send_text(ReadyMessage().model_dump_json())
        return await forward_messages(websocket, subscription.queue)


async def receive_frame(websocket: WebSocket) -> str | bytes:
    event = await websocket.receive()
    if event["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(event["code"])
    return event.get("text") or event.get("bytes") or ""


async def receive_credentials(websocket: WebSocket) -> LiveCredentials:
    try:
        return LiveCredentials.model_validate_json(await receive_frame(websocket))
    except ValidationError:
        raise build_credentials_error("The first message must be LiveCredentials") from None


async def forward_messages(
    websocket: WebSocket, queue: asyncio.Queue[str | CloseFrame]
) -> CloseFrame:
    """Send queued messages until a `CloseFrame`, a disconnection or a second client message."""
    receive_task = asyncio.create_task(receive_frame(websocket))
    send_task = asyncio.create_task(send_messages(websocket, queue))
    try:
        await asyncio.wait([receive_task, send_task], return_when=asyncio.FIRST_COMPLETED)
    finally:
        receive_task.cancel()
        send_task.cancel()
        received, sent = await asyncio.gather(receive_task, send_task, return_exceptions=True)
    for outcome in (received, sent):
        if isinstance(outcome, Exception):
            raise outcome
    if isinstance(sent, CloseFrame):
        return sent
    return CloseFrame(status.WS_1008_POLICY_VIOLATION, ErrorCode.INVALID_REQUEST)


async def send_messages(websocket: WebSocket, queue: asyncio.Queue[str | CloseFrame]) -> CloseFrame:
    while isinstance(item := await queue.get(), str):
        await websocket.send_text(item)
    return item
