"""Settings, read from environment variables."""

from ipaddress import IPv4Address
from typing import Annotated, Literal

from pydantic import BeforeValidator, Field, HttpUrl, IPvAnyAddress, PostgresDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: PostgresDsn
    database_pool_size: int = Field(default=10, ge=2)


class Settings(DatabaseSettings):
    """The settings of the API, the worker and the operator CLI."""

    secret_key: SecretStr = Field(min_length=32)
    operator_contact: str = Field(min_length=3)

    overpass_url: HttpUrl = HttpUrl("https://overpass-api.de/api/interpreter")
    # Unset, these two depend on whether `overpass_url` is public. A budget of 0 is unlimited.
    overpass_poll_interval_seconds: float | None = Field(default=None, gt=0)
    overpass_daily_request_budget: int | None = Field(default=None, ge=0)

    nominatim_url: HttpUrl = HttpUrl("https://nominatim.openstreetmap.org")
    nominatim_timeout_seconds: float = Field(default=4, gt=0)

    max_failed_authentications_per_hour: int = Field(default=30, ge=1)
    max_new_sync_sets_per_hour: int = Field(default=60, ge=1)
    max_searches_per_minute: int = Field(default=60, ge=1)
    max_new_areas_per_hour: int = Field(default=120, ge=1)
    max_area_moves_per_hour: int = Field(default=120, ge=1)
    max_test_pushes_per_hour: int = Field(default=20, ge=1)

    push_timeout_seconds: float = Field(default=5, gt=0)

    api_host: IPvAnyAddress = IPv4Address("127.0.0.1")
    api_port: int = Field(default=8000, ge=1, le=65535)
    metrics_host: IPvAnyAddress = IPv4Address("127.0.0.1")
    metrics_port: int | None = Field(default=None, ge=1, le=65535)
    log_level: Annotated[
        Literal["DEBUG", "INFO", "WARNING", "ERROR"], BeforeValidator(str.upper)
    ] = "INFO"
