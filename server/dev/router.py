"""The routes behind the dev panel and the Playwright harness."""

from datetime import timedelta
from typing import Annotated, Any

from fastapi import APIRouter, Depends, Request
from sqlalchemy import delete

from awning.areas.schemas import AreaFields
from awning.errors import ApiError, ErrorCode
from awning.geocoding.models import CachedSearch
from dev import map_edits, schemas, sync_set_edits
from dev.demo import load_demo
from dev.environment import DevEnvironment
from dev.fake_overpass import Failure
from dev.settings import FAKE_POLL_INTERVAL


async def get_environment(request: Request) -> DevEnvironment:
    environment: DevEnvironment = request.app.state.dev_environment
    return environment


Environment = Annotated[DevEnvironment, Depends(get_environment)]

router = APIRouter(prefix="/dev")


@router.get("/status")
async def get_status(environment: Environment) -> schemas.DevStatus:
    async with environment.context.session_factory() as session:
        sync_set = await sync_set_edits.find_current_sync_set(session)
        areas = await sync_set_edits.list_areas(session, sync_set.id) if sync_set else []
    return schemas.DevStatus(
        now=environment.clock.now(),
        failures=schemas.Failures(
            overpass=environment.overpass.failure is not None,
            search=environment.nominatim.is_failing,
        ),
        plan=sync_set.plan if sync_set else None,
        areas=[AreaFields.model_validate(area) for area in areas],
        places=[
            map_edits.describe_place(environment, place_id)
            for place_id in environment.state.added_elements
        ],
        pushes=environment.push.sent,
    )


@router.post("/reset")
async def reset_data(body: schemas.ResetRequest, environment: Environment) -> None:
    async with environment.pause_worker():
        await environment.reset(body.time)


@router.post("/demo")
async def create_demo(body: schemas.DemoRequest, environment: Environment) -> None:
    async with environment.pause_worker():
        await load_demo(environment, body.sync_code, body.time or environment.clock.now())


@router.put("/plan")
async def set_plan(body: schemas.PlanRequest, environment: Environment) -> None:
    async with environment.change_sync_set() as (session, sync_set_id):
        now = environment.clock.now()
        expires_at = now + timedelta(days=body.expires_in_days)
        await sync_set_edits.replace_plan(session, sync_set_id, body.plan, expires_at, now)


@router.post("/areas")
async def add_area(body: dict[str, Any], environment: Environment) -> None:
    async with environment.change_sync_set() as (session, sync_set_id):
        await sync_set_edits.create_area(environment.context, session, sync_set_id, body)


@router.patch("/preferences")
async def update_preferences(body: dict[str, Any], environment: Environment) -> None:
    async with environment.change_sync_set() as (session, sync_set_id):
        await sync_set_edits.merge_preferences(environment.context, session, sync_set_id, body)


@router.post("/places")
async def add_place(body: schemas.PlaceRequest, environment: Environment) -> schemas.AddedPlace:
    if body.lat is not None and body.lon is not None:
        origin = body.lat, body.lon
    else:
        async with environment.context.session_factory() as session:
            origin = await sync_set_edits.get_area_center(session, body.area_name)
    # No poll reports an existing place, so there is no job to run for one.
    async with environment.pause_worker() if body.is_existing else environment.apply_change():
        place = map_edits.add_place(environment, body, origin)
        await environment.save()
    return place


@router.post("/places/batch")
async def add_places(body: list[schemas.PlaceRequest], environment: Environment) -> None:
    """Add places around the first area's centre, all detected by one poll."""
    async with environment.context.session_factory() as session:
        origin = await sync_set_edits.get_area_center(session, area_name=None)
    async with environment.apply_change():
        for request in body:
            map_edits.add_place(environment, request, origin)


@router.patch("/places/{place_id:path}")
async def update_place(
    place_id: str, body: dict[str, str | None], environment: Environment
) -> None:
    async with environment.apply_change():
        map_edits.update_place(environment, place_id, body)


@router.delete("/places/{place_id:path}")
async def delete_place(place_id: str, environment: Environment) -> None:
    async with environment.apply_change():
        map_edits.delete_place(environment, place_id)


@router.put("/clock")
async def set_clock(body: schemas.ClockRequest, environment: Environment) -> None:
    async with environment.apply_change():
        now = environment.clock.now()
        if body.time < now:
            message = f"time={body.time.isoformat()} is before the clock's {now.isoformat()}"
            raise ApiError(422, ErrorCode.INVALID_REQUEST, message)
        environment.clock.set_time(body.time)
    await environment.notify_apps()


@router.post("/clock/advance")
async def advance_clock(body: schemas.Duration, environment: Environment) -> None:
    """The shortest step is one poll interval, so that every call polls the fake Overpass."""
    async with environment.apply_change():
        environment.clock.offset += max(timedelta(**body.model_dump()), FAKE_POLL_INTERVAL)
    await environment.notify_apps()


@router.patch("/failures")
async def set_failures(body: schemas.Failures, environment: Environment) -> None:
    if body.overpass is not None:
        environment.overpass.failure = Failure.OVERLOADED if body.overpass else None
    if body.search is not None:
        environment.nominatim.is_failing = body.search
        # A cached result would hide the failure.
        async with environment.context.session_factory.begin() as session:
            await session.execute(delete(CachedSearch))
