"""The API as an ASGI application. `python -m awning api` serves it."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from pydantic.alias_generators import to_camel

from awning.alerts.router import router as pushes_router
from awning.body_limit import BodyLimitMiddleware
from awning.config import Settings
from awning.context import Services, open_context
from awning.error_handlers import add_error_handlers
from awning.errors import ErrorResponse
from awning.geocoding.router import router as geocoding_router
from awning.health.router import router as health_router
from awning.live.hub import open_live_hub
from awning.live.router import router as live_router
from awning.openings.router import router as feed_router
from awning.places.router import router as places_router
from awning.plans.router import router as plans_router
from awning.production import create_production_services
from awning.request_log import RequestLogMiddleware
from awning.sync.router import router as sync_router
from awning.sync_sets.router import router as sync_sets_router

api_router = APIRouter(
    responses={"default": {"model": ErrorResponse, "description": "Error"}},
    generate_unique_id_function=lambda route: to_camel(route.name),
)
api_router.include_router(sync_sets_router)
api_router.include_router(sync_router)
api_router.include_router(feed_router)
api_router.include_router(places_router)
api_router.include_router(geocoding_router)
api_router.include_router(live_router)
api_router.include_router(pushes_router)
api_router.include_router(plans_router)
api_router.include_router(health_router)


def create_app(settings: Settings, services: Services) -> FastAPI:
    """Return the API. While it runs, `app.state.context` is its `Context`."""

    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        async with open_context(settings, services) as context, open_live_hub(settings) as hub:
            app.state.context = context
            app.state.live_hub = hub
            yield

    app = FastAPI(lifespan=manage_resources, openapi_url=None)
    app.add_middleware(BodyLimitMiddleware)
    add_error_handlers(app)
    app.include_router(api_router)
    return app


def create_production_app(settings: Settings) -> FastAPI:
    app = create_app(settings, create_production_services(settings))
    app.add_middleware(RequestLogMiddleware)
    return app
