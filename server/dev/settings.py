"""The dev server's settings."""

import os
from datetime import timedelta
from typing import Any

from pydantic import FilePath, HttpUrl
from pydantic_settings import BaseSettings, SettingsConfigDict

from awning.config import Settings
from dev.fake_overpass import INTERPRETER_PATH

FAKE_OVERPASS_PREFIX = "/dev/overpass"
FAKE_NOMINATIM_PREFIX = "/dev/nominatim"
FAKE_POLL_INTERVAL = timedelta(seconds=2)
RAISED_RATE_LIMIT = 100_000


class MapSettings(BaseSettings):
    """The environment variables that replace the invented map."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    osm_file: FilePath | None = None
    overpass_url: HttpUrl | None = None
    nominatim_url: HttpUrl | None = None

    @property
    def source(self) -> str:
        return str(self.overpass_url or self.osm_file or "invented venues")


def build_dev_settings(database_url: str, server_url: str, map_settings: MapSettings) -> Settings:
    """Return development defaults for each setting that the environment does not give."""
    defaults: dict[str, Any] = {
        "secret_key": "development-secret-key-not-for-production",
        "operator_contact": "development instance",
        "database_pool_size": 4,
        "log_level": "WARNING",
        "overpass_url": server_url + FAKE_OVERPASS_PREFIX + INTERPRETER_PATH,
        "nominatim_url": server_url + FAKE_NOMINATIM_PREFIX,
        "max_failed_authentications_per_hour": RAISED_RATE_LIMIT,
        "max_new_sync_sets_per_hour": RAISED_RATE_LIMIT,
        "max_searches_per_minute": RAISED_RATE_LIMIT,
        "max_new_areas_per_hour": RAISED_RATE_LIMIT,
        "max_area_moves_per_hour": RAISED_RATE_LIMIT,
        "max_test_pushes_per_hour": RAISED_RATE_LIMIT,
    }
    # A real Overpass instance keeps the production interval and request budget.
    if map_settings.overpass_url is None:
        defaults["overpass_poll_interval_seconds"] = FAKE_POLL_INTERVAL.total_seconds()
    values = {name: value for name, value in defaults.items() if not os.environ.get(name.upper())}
    values["database_url"] = database_url
    return Settings(**values)
