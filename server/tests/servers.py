"""Runs the worker, or an app on a free loopback port, inside the test's process."""

import asyncio
import json
import socket
from contextlib import asynccontextmanager, suppress

import httpx
import uvicorn
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from awning.worker import run_worker

TIMEOUT_SECONDS = 30


@asynccontextmanager
async def serve_app(app, **config):
    """Yield an HTTP client for `app`, which runs under uvicorn with its lifespan."""
    with socket.create_server(("127.0.0.1", 0), backlog=2048) as listener:
        server = uvicorn.Server(uvicorn.Config(app, log_config=None, **config))
        server_task = asyncio.create_task(server.serve([listener]))
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        try:
            async with httpx.AsyncClient(base_url=base_url, timeout=TIMEOUT_SECONDS) as client:
                await client.get("/")
                yield client
        finally:
            server.should_exit = True
            await server_task


@asynccontextmanager
async def serve_worker(context):
    worker_task = asyncio.create_task(run_worker(context))
    try:
        yield
    finally:
        worker_task.cancel()
        with suppress(asyncio.CancelledError):
            await worker_task


def connect_socket(client):
    url = client.base_url.copy_with(scheme="ws", path="/live")
    return connect(str(url), open_timeout=TIMEOUT_SECONDS, proxy=None)


async def send_credentials(websocket, member):
    credentials = {"syncCode": member.sync_code, "deviceToken": member.device_token}
    await websocket.send(json.dumps(credentials))


@asynccontextmanager
async def open_socket(client, member):
    """Yield an authenticated socket that has received `ready`."""
    async with connect_socket(client) as websocket:
        await send_credentials(websocket, member)
        assert await receive_message(websocket) == {"type": "ready"}
        yield websocket


async def receive_message(websocket):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        return json.loads(await websocket.recv())


async def receive_push(websocket):
    """Return the payload of the next push, skipping other messages."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while (message := await receive_message(websocket))["type"] != "push":
            pass
    return message["payload"]


async def receive_close_frame(websocket):
    """Return the close code and reason. A message before them fails the test."""
    try:
        message = await receive_message(websocket)
    except ConnectionClosed as closed:
        return closed.rcvd.code, closed.rcvd.reason
    raise AssertionError(f"Expected a close frame, received {message}")
