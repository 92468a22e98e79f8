"""The Nominatim client. Usage policy: https://operations.osmfoundation.org/policies/nominatim/"""

import re

from pydantic import BaseModel, Field, TypeAdapter

from awning.areas.schemas import MAX_LATITUDE, MAX_NAME_LENGTH
from awning.config import Settings
from awning.context import Context
from awning.geocoding.schemas import GeocodeResult

PUBLIC_HOST = "nominatim.openstreetmap.org"
MAX_RESULT_COUNT = 8

_WHITESPACE_AND_CONTROLS = re.compile(r"[\s\x00-\x1f\x7f-\x9f]+")


class NominatimPlace(BaseModel):
    name: str | None = None
    display_name: str
    lat: float = Field(ge=-90, le=90)
    lon: float = Field(ge=-180, le=180)


_places_adapter = TypeAdapter(list[NominatimPlace])


def is_public_instance(settings: Settings) -> bool:
    return (settings.nominatim_url.host or "").rstrip(".") == PUBLIC_HOST


def collapse_whitespace(text: str) -> str:
    """Replace each run of whitespace and control characters with one space, and trim."""
    return _WHITESPACE_AND_CONTROLS.sub(" ", text).strip()


def build_short_label(name: str, label: str) -> str:
    """An address has no `name`; its `label` starts with the house number and the street."""
    short_label = name or ", ".join(label.split(", ")[:2])
    if len(short_label) <= MAX_NAME_LENGTH:
        return short_label
    return short_label[: MAX_NAME_LENGTH - 1].rstrip(" ,") + "…"


def parse_results(body: bytes) -> list[GeocodeResult]:
    """Skip places where no area can be centred, and further segments of the same street."""
    results: dict[str, GeocodeResult] = {}
    for place in _places_adapter.validate_json(body):
        label = collapse_whitespace(place.display_name)
        if label and label not in results and abs(place.lat) <= MAX_LATITUDE:
            short_label = build_short_label(collapse_whitespace(place.name or ""), label)
            results[label] = GeocodeResult(
                label=label, short_label=short_label, lat=place.lat, lon=place.lon
            )
    return list(results.values())


async def fetch_results(context: Context, text: str, language: str) -> list[GeocodeResult]:
    """Raise `httpx.HTTPError` or `pydantic.ValidationError` if the instance fails."""
    response = await context.http_client.get(
        f"{str(context.settings.nominatim_url).rstrip('/')}/search",
        params={
            "q": text,
            "format": "jsonv2",
            "limit": MAX_RESULT_COUNT,
            "accept-language": language,
        },
        timeout=context.settings.nominatim_timeout_seconds,
    )
    return parse_results(response.raise_for_status().content)
