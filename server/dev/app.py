"""The production API and worker in one process, on the stand-ins, with the dev routes."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from awning.config import Settings
from awning.context import Services, open_context
from awning.database import create_database_engine
from awning.live.socket_push import SocketPushService
from awning.main import create_app
from dev.clocks import OffsetClock
from dev.environment import DevEnvironment, StandIns
from dev.fake_nominatim import FakeNominatim
from dev.fake_overpass import FakeOverpass
from dev.fake_receipts import FakeReceiptVerifier
from dev.forwarding_push import ForwardingPush
from dev.router import router as dev_router
from dev.settings import FAKE_NOMINATIM_PREFIX, FAKE_OVERPASS_PREFIX, MapSettings

PREVIEW_ORIGIN_PATTERN = r"http://(127\.0\.0\.1|localhost):\d+"


def create_dev_app(settings: Settings, map_settings: MapSettings) -> ASGIApp:
    clock = OffsetClock()
    push_engine = create_database_engine(settings)
    push = ForwardingPush(SocketPushService(push_engine), clock)
    stand_ins = StandIns(clock, push, FakeOverpass(clock), FakeNominatim())
    services = Services(clock=clock, push=push, receipt_verifier=FakeReceiptVerifier())

    @asynccontextmanager
    async def run_environment(app: FastAPI) -> AsyncIterator[None]:
        # The worker has its own connection pool, as it does in production.
        async with open_context(settings, services) as context:
            environment = DevEnvironment(context, stand_ins, map_settings)
            app.state.dev_environment = environment
            await environment.start()
            yield
            await environment.stop_worker()
        await push_engine.dispose()

    router = APIRouter(lifespan=run_environment)
    router.include_router(dev_router)
    router.include_router(stand_ins.overpass.router, prefix=FAKE_OVERPASS_PREFIX)
    router.include_router(stand_ins.nominatim.router, prefix=FAKE_NOMINATIM_PREFIX)
    app = create_app(settings, services)
    app.include_router(router)
    return CORSMiddleware(
        app,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
