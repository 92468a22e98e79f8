from dataclasses import replace

import pytest
from fastapi import FastAPI
from pydantic import HttpUrl

from dev.fake_nominatim import FakeNominatim
from dev.fake_receipts import FakeReceiptVerifier
from tests.routes.catalog import create_tenant
from tests.servers import serve_app


@pytest.fixture(scope="package")
async def nominatim_url():
    app = FastAPI()
    app.include_router(FakeNominatim().router)
    async with serve_app(app) as client:
        yield str(client.base_url)


@pytest.fixture
def settings(settings, nominatim_url):
    return settings.model_copy(update={"nominatim_url": HttpUrl(nominatim_url)})


@pytest.fixture
def services(services):
    return replace(services, receipt_verifier=FakeReceiptVerifier())


@pytest.fixture
async def tenant(session):
    return await create_tenant(session, "Caller")
