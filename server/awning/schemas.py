"""The base class and field types of the HTTP API's schemas."""

from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

NO_CONTROL_CHARACTERS = r"^[^\x00-\x1f\x7f-\x9f]*$"
TIME_ZONE_NAMES = frozenset(available_timezones())


class Schema(BaseModel):
    """Serializes snake_case attributes as camelCase JSON keys."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise ValueError("expected an IANA time zone name")
    return name


NanoId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{21}$")]
EventId = Annotated[int, Field(ge=1, le=2**53 - 1)]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
