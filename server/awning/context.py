"""What an entry point hands to the API, the worker and the CLI."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

import httpx
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from awning import VERSION
from awning.alerts.push_service import PushService
from awning.clock import Clock
from awning.config import Settings
from awning.database import create_database_engine
from awning.plans.receipt_verifier import ReceiptVerifier


@dataclass(frozen=True)
class Services:
    """The dependencies that differ between production, development and tests."""

    clock: Clock
    push: PushService
    receipt_verifier: ReceiptVerifier


@dataclass(frozen=True)
class Context:
    """The settings, services and connection pools of one process."""

    settings: Settings
    services: Services
    engine: AsyncEngine
    session_factory: async_sessionmaker[AsyncSession]
    http_client: httpx.AsyncClient


@asynccontextmanager
async def open_context(settings: Settings, services: Services) -> AsyncIterator[Context]:
    engine = create_database_engine(settings)
    session_factory = async_sessionmaker(engine, expire_on_commit=False)
    user_agent = f"Awning/{VERSION} ({settings.operator_contact})"
    try:
        async with httpx.AsyncClient(headers={"User-Agent": user_agent}) as http_client:
            yield Context(settings, services, engine, session_factory, http_client)
    finally:
        await engine.dispose()
