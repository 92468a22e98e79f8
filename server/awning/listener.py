"""Receives PostgreSQL notifications on a connection outside the pool."""

import asyncio
from collections.abc import Callable

import structlog

from awning.config import DatabaseSettings
from awning.database import connect_outside_pool

RECONNECT_DELAY_SECONDS = 0.5

logger = structlog.get_logger()


async def listen_to_channel(
    settings: DatabaseSettings,
    channel: str,
    on_payload: Callable[[str], object],
    on_connection_change: Callable[[bool], object] | None = None,
) -> None:
    """Call `on_payload` for each notification until cancelled, reconnecting after any failure.

    Notifications sent while `on_connection_change` last reported False are lost.
    """
    while True:
        try:
            async with await connect_outside_pool(settings) as connection:
                await connection.execute(f"LISTEN {channel}")
                if on_connection_change:
                    on_connection_change(True)
                async for notify in connection.notifies():
                    on_payload(notify.payload)
        except Exception as error:
            logger.warning("listener_failed", channel=channel, error_type=type(error).__name__)
        if on_connection_change:
            on_connection_change(False)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
