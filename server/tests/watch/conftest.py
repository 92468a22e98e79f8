import pytest

from dev.fake_overpass import FakeOverpass
from tests.watch.harness import POLL_INTERVAL, WatchHarness


@pytest.fixture
def settings(settings):
    update = {"overpass_poll_interval_seconds": POLL_INTERVAL.total_seconds()}
    return settings.model_copy(update=update)


@pytest.fixture
def overpass(clock):
    return FakeOverpass(clock)


@pytest.fixture
def watch(context, overpass, clock):
    return WatchHarness(overpass.connect(context), overpass, clock)
