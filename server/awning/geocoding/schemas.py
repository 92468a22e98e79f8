from pydantic import Field

from awning.schemas import Schema


class GeocodeResult(Schema):
    label: str
    short_label: str = Field(description="At most 40 characters; the default area name.")
    lat: float
    lon: float


class GeocodeResponse(Schema):
    results: list[GeocodeResult]
    requires_submit: bool = Field(
        description="The search was not run, because the provider forbids autocomplete. "
        "Repeat the request with `submitted=true`."
    )
