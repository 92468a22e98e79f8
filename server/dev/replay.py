"""Runs the production pipeline over Overpass JSON snapshots and prints the openings."""

import asyncio
import json
import secrets
from collections.abc import AsyncIterator
from datetime import datetime, timedelta
from pathlib import Path
from typing import Annotated, Any

import typer
from pydantic import HttpUrl, PostgresDsn, SecretStr, ValidationError
from sqlalchemy import select

from awning.alerts.models import Alert, PushKind
from awning.areas.schemas import AreaFields
from awning.config import Settings
from awning.context import Context, Services, open_context
from awning.logs import configure_logging
from awning.openings.models import Opening
from awning.openings.transitions import open_due_places
from awning.places.models import Category, Place, PlaceEvent
from awning.plans.models import Plan
from awning.plans.receipt_verifier import RefusingReceiptVerifier
from awning.plans.rules import AREA_LIMITS
from awning.plans.service import grant_plan
from awning.sync_sets.models import Platform
from awning.sync_sets.schemas import DeviceRegistration
from awning.sync_sets.service import insert_device, insert_sync_set
from awning.watch.overpass import Document
from awning.watch.polling import poll_overpass
from awning.worker import run_due_jobs
from dev.clocks import ManualClock
from dev.databases import create_temporary_database
from dev.fake_overpass import INTERPRETER_PATH, FakeOverpass
from dev.fake_push import FakePush
from dev.sync_set_edits import create_area

REPOSITORY_ROOT = Path(__file__).parents[2]
PLAN_DURATION = timedelta(days=36_500)

# Overpass JSON files with their `timestamp_osm_base`, oldest first.
Snapshots = list[tuple[Path, datetime]]


def parse_area(text: str) -> AreaFields:
    try:
        lat, lon, radius_m = (part.strip() for part in text.split(","))
        fields = {"lat": lat, "lon": lon, "radius_m": radius_m}
        return AreaFields.model_validate(fields | {"name": "Replay", "categories": [*Category]})
    except ValidationError as error:
        detail = error.errors()[0]
        raise typer.BadParameter(f"{text}: {detail['loc'][0]}: {detail['msg']}") from error
    except ValueError as error:
        raise typer.BadParameter(f"{text} is not LAT,LON,RADIUS") from error


def read_snapshots(files: list[Path]) -> Snapshots:
    snapshots: Snapshots = []
    for file in files:
        path = REPOSITORY_ROOT / file
        try:
            base_time = Document.model_validate_json(path.read_bytes()).base_time
        except OSError as error:
            raise typer.BadParameter(f"{path}: {error.strerror}") from error
        except ValidationError as error:
            message = f"{path} is not Overpass JSON with elements and osm3s.timestamp_osm_base"
            raise typer.BadParameter(message) from error
        if snapshots and base_time < snapshots[-1][1]:
            raise typer.BadParameter(f"{path} is older than the file before it")
        snapshots.append((path, base_time))
    return snapshots


async def create_premium_set(context: Context, areas: list[AreaFields]) -> None:
    now = context.services.clock.now()
    registration = DeviceRegistration(platform=Platform.IOS, label="Replay", timezone="UTC")
    async with context.session_factory.begin() as session:
        sync_set = await insert_sync_set(session, context.settings, "UTC", now)
        device = await insert_device(session, sync_set.id, secrets.token_bytes(), registration, now)
        device.push_token = "replay"
        await grant_plan(session, sync_set.id, Plan.PREMIUM, now + PLAN_DURATION, now)
        for area in areas:
            await create_area(context, session, sync_set.id, area.model_dump())


async def load_openings(context: Context) -> dict[int, dict[str, Any]]:
    """Return the output fields of every opening by event id, oldest first."""
    query = (
        select(
            PlaceEvent.id,
            Place.id.label("placeId"),
            Place.name,
            Place.category,
            Opening.state,
            PlaceEvent.former_name.label("formerName"),
        )
        .join_from(Opening, PlaceEvent)
        .join(Place)
        .order_by(PlaceEvent.id)
    )
    async with context.session_factory() as session:
        rows = [dict(row) for row in (await session.execute(query)).mappings()]
    return {row.pop("id"): row for row in rows}


async def get_alerted_event_ids(context: Context, push: FakePush) -> set[int]:
    push_ids = [sent.payload.id for sent in push.sent if sent.payload.kind is not PushKind.DIGEST]
    async with context.session_factory() as session:
        return set(await session.scalars(select(Alert.event_id).where(Alert.push_id.in_(push_ids))))


async def run_step(context: Context, push: FakePush) -> list[dict[str, Any]]:
    """Run the jobs and return one record for each place whose opening is new or changed state."""
    previous_states = {
        event_id: opening["state"] for event_id, opening in (await load_openings(context)).items()
    }
    push.sent.clear()
    # Read before the retention job, which deletes an old opening that was just withdrawn.
    await poll_overpass(context)
    await open_due_places(context)
    openings = await load_openings(context)
    await run_due_jobs(context)
    alerted_event_ids = await get_alerted_event_ids(context, push)
    records = {
        opening["placeId"]: opening | {"alertSent": event_id in alerted_event_ids}
        for event_id, opening in openings.items()
        if opening["state"] != previous_states.get(event_id)
    }
    return list(records.values())


async def replay_snapshots(
    database_url: str, areas: list[AreaFields], snapshots: Snapshots
) -> AsyncIterator[dict[str, Any]]:
    clock = ManualClock(snapshots[0][1])
    push = FakePush()
    overpass = FakeOverpass(clock)
    settings = Settings(
        database_url=PostgresDsn(database_url),
        secret_key=SecretStr(secrets.token_hex()),
        operator_contact="replay",
        overpass_url=HttpUrl(f"http://localhost{INTERPRETER_PATH}"),
        overpass_poll_interval_seconds=1,
        overpass_daily_request_budget=0,
    )
    async with open_context(settings, Services(clock, push, RefusingReceiptVerifier())) as context:
        context = overpass.connect(context)
        await create_premium_set(context, areas)
        for path, base_time in snapshots:
            clock.current_time = base_time
            overpass.load_file(path)
            for record in await run_step(context, push):
                yield {"snapshot": path.name} | record


async def print_records(records: AsyncIterator[dict[str, Any]]) -> None:
    async for record in records:
        print(json.dumps(record, ensure_ascii=False), flush=True)


def run_replay(
    files: Annotated[
        list[Path],
        typer.Argument(help="Overpass JSON, oldest first, relative to the repository root."),
    ],
    areas: Annotated[
        list[AreaFields], typer.Option("--area", parser=parse_area, metavar="LAT,LON,RADIUS")
    ],
) -> None:
    """Print one JSON line for each place whose opening a snapshot created or changed."""
    if len(areas) > AREA_LIMITS[Plan.PREMIUM]:
        message = f"{len(areas)} areas exceed the Premium limit of {AREA_LIMITS[Plan.PREMIUM]}"
        raise typer.BadParameter(message, param_hint="--area")
    snapshots = read_snapshots(files)
    configure_logging("WARNING")
    with create_temporary_database() as database_url:
        asyncio.run(print_records(replay_snapshots(database_url, areas, snapshots)))


if __name__ == "__main__":
    typer.run(run_replay)
