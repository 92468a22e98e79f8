"""The Overpass API client."""

import asyncio
import json
from dataclasses import dataclass
from datetime import datetime
from typing import Any

import httpx
import structlog
from pydantic import AliasPath, AwareDatetime, BaseModel, Field, TypeAdapter, ValidationError

from awning.context import Context
from awning.places.elements import Element
from awning.watch.queries import QUERY_TIMEOUT_SECONDS

REQUEST_TIMEOUT_SECONDS = QUERY_TIMEOUT_SECONDS + 60
CONNECT_TIMEOUT_SECONDS = 10
# From this many malformed elements and no valid one, the instance is at fault and not the map.
MIN_ALL_MALFORMED_COUNT = 10

logger = structlog.get_logger()
element_adapter = TypeAdapter(Element)


class OverpassError(Exception):
    """The request failed, and nothing of its response may be applied."""


class OverpassTimeoutError(OverpassError):
    """The query ran out of time or memory. A smaller region may succeed."""


class Document(BaseModel):
    base_time: AwareDatetime = Field(validation_alias=AliasPath("osm3s", "timestamp_osm_base"))
    elements: list[Any]
    remark: str | None = None


@dataclass(frozen=True)
class OverpassResponse:
    # The time up to which the instance has applied the map's edits.
    base_time: datetime
    # Keyed by place id, in the order of the response.
    elements: dict[str, Element]
    # These exist, so their absence from `elements` is not a deletion.
    malformed_ids: set[str]


def parse_response(body: bytes) -> OverpassResponse:
    try:
        document = Document.model_validate(json.loads(body))
    except ValueError as error:
        raise OverpassError("The response body is not an Overpass JSON document") from error
    if document.remark:
        raise OverpassTimeoutError(f"The response is incomplete: {document.remark}")

    elements = {}
    malformed_ids = set()
    # Popping frees each raw element as it is converted, which halves the peak memory.
    document.elements.reverse()
    while document.elements:
        raw = document.elements.pop()
        try:
            element = element_adapter.validate_python(raw)
        except ValidationError:
            place_id = f"{raw.get('type')}/{raw.get('id')}" if isinstance(raw, dict) else ""
            malformed_ids.add(place_id)
            logger.warning("overpass_element_malformed", place_id=place_id)
        else:
            elements[element.place_id] = element
    if not elements and len(malformed_ids) >= MIN_ALL_MALFORMED_COUNT:
        raise OverpassError(
            f"All {len(malformed_ids)} elements are malformed. The instance may lack metadata"
        )
    return OverpassResponse(document.base_time, elements, malformed_ids)


async def fetch_elements(context: Context, query: str) -> OverpassResponse:
    """Run `query`. Raise `OverpassError` unless the response is complete."""
    try:
        async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
            response = await context.http_client.post(
                str(context.settings.overpass_url),
                data={"data": query},
                timeout=httpx.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS),
            )
    except TimeoutError as error:
        raise OverpassTimeoutError(f"No response within {REQUEST_TIMEOUT_SECONDS} s") from error
    except httpx.HTTPError as error:
        raise OverpassError(f"The request failed with {type(error).__name__}") from error
    if response.status_code != httpx.codes.OK:
        raise OverpassError(f"The response has status {response.status_code}")
    # A city's response takes seconds to parse, during which pushes must still go out.
    return await asyncio.to_thread(parse_response, response.content)
