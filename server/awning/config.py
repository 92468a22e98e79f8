"""Settings, read from environment variables."""

from pydantic import Field, HttpUrl, PostgresDsn, SecretStr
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

    nominatim_url: HttpUrl = HttpUrl("https://nominatim.openstreetmap.org")
