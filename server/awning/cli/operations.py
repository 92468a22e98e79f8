"""The operator's commands."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import datetime, time, timedelta
from typing import Annotated
from zoneinfo import ZoneInfo

import typer
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from awning.cli.parsers import DATE_FORMATS, parse_place_id, parse_plan
from awning.cli.reports import format_reported_place, list_reported_places
from awning.clock import SystemClock
from awning.config import Settings
from awning.database import create_database_engine
from awning.places.suppression import suppress_place
from awning.plans.models import Plan
from awning.plans.service import get_plan_status, grant_plan
from awning.startup import load_checked_settings
from awning.sync_sets.credentials import compute_code_digest
from awning.sync_sets.models import SyncSet

MAX_GRANT_DURATION = timedelta(days=36500)

Operation = Callable[[AsyncSession, Settings, datetime], Awaitable[str]]


def run_operation(operation: Operation) -> None:
    """Run `operation` in one transaction, and print its result after the commit."""
    settings = load_checked_settings()

    async def run_transaction() -> str:
        engine = create_database_engine(settings)
        try:
            async with AsyncSession(engine) as session, session.begin():
                return await operation(session, settings, SystemClock().now())
        finally:
            await engine.dispose()

    print(asyncio.run(run_transaction()))


def get_grant_expiry(
    days: int | None, until: datetime | None, timezone: ZoneInfo, now: datetime
) -> datetime:
    if days is not None and until is None:
        return now + timedelta(days=days)
    if until is None or days is not None:
        raise typer.BadParameter("give exactly one of them", param_hint="--days, --until")
    expires_at = datetime.combine(until, time(23, 59, 59), timezone)
    if not now < expires_at <= now + MAX_GRANT_DURATION:
        message = f"{until.date()} is not within the next {MAX_GRANT_DURATION.days} days"
        raise typer.BadParameter(message, param_hint="--until")
    return expires_at


def run_grant_plan(
    plan: Annotated[
        Plan, typer.Argument(parser=parse_plan, help="pro, premium, or free to revoke a grant.")
    ],
    sync_code: Annotated[list[str], typer.Argument(help="The code on the Devices screen.")],
    days: Annotated[
        int | None, typer.Option(min=1, max=MAX_GRANT_DURATION.days, help="The grant's length.")
    ] = None,
    until: Annotated[
        datetime | None,
        typer.Option(formats=DATE_FORMATS, metavar="DATE", help="Its last day, in the set's zone."),
    ] = None,
) -> None:
    """Give a sync set a plan. This replaces its earlier grant and leaves purchases alone."""

    async def apply_grant(session: AsyncSession, settings: Settings, now: datetime) -> str:
        code_digest = compute_code_digest(settings, "".join(sync_code))
        sync_set = await session.scalar(select(SyncSet).filter_by(code_digest=code_digest))
        if sync_set is None:
            raise typer.BadParameter("no sync set has this code", param_hint="SYNC_CODE")
        timezone = ZoneInfo(sync_set.timezone)
        expires_at = now if plan is Plan.FREE else get_grant_expiry(days, until, timezone, now)
        await grant_plan(session, sync_set.id, plan, expires_at, now)
        status = await get_plan_status(session, sync_set.id, now)
        if status.expires_at is None:
            return f"The plan is {status.plan}."
        local_expiry = status.expires_at.astimezone(timezone)
        return f"The plan is {status.plan} until {local_expiry:%Y-%m-%d %H:%M} {timezone}."

    run_operation(apply_grant)


def run_list_reports(
    limit: Annotated[int, typer.Option(min=1, max=10000, help="The number of places.")] = 50,
) -> None:
    """List the places that users reported as wrong, most reported first."""

    async def format_reports(session: AsyncSession, settings: Settings, now: datetime) -> str:
        reported_places = await list_reported_places(session, limit)
        return "\n\n".join(map(format_reported_place, reported_places)) or "There are no reports."

    run_operation(format_reports)


def run_suppress_place(
    place: Annotated[list[str], typer.Argument(help="node/123, or its openstreetmap.org address.")],
) -> None:
    """Remove a place from every feed and stop its alerts."""
    place_id = parse_place_id(" ".join(place))

    async def apply_suppression(session: AsyncSession, settings: Settings, now: datetime) -> str:
        if not await suppress_place(session, place_id, now):
            raise typer.BadParameter(f"{place_id} is not a known place", param_hint="PLACE")
        return f"{place_id} is suppressed."

    run_operation(apply_suppression)
