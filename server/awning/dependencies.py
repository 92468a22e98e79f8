"""FastAPI dependencies that every router uses."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from awning.context import Context


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


AppContext = Annotated[Context, Depends(get_context)]


async def open_transaction(context: AppContext) -> AsyncIterator[AsyncSession]:
    """Yield the request's session. It commits before the response is sent."""
    async with context.session_factory.begin() as session:
        yield session


async def get_request_time(context: AppContext) -> datetime:
    return context.services.clock.now()


Transaction = Annotated[AsyncSession, Depends(open_transaction, scope="function")]
RequestTime = Annotated[datetime, Depends(get_request_time)]
