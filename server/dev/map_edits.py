"""Edits of the fake Overpass's map, recorded in the dev state so that they survive a restart."""

from awning.errors import ApiError, ErrorCode
from awning.geo import move_point
from dev.environment import DevEnvironment
from dev.schemas import AddedPlace, PlaceRequest
from dev.settings import FAKE_POLL_INTERVAL
from dev.venues import CATEGORY_TAGS, EXISTING_VENUE_TIMESTAMP, invent_new_venue


def require_fake_overpass(environment: DevEnvironment) -> None:
    if url := environment.map_settings.overpass_url:
        message = f"The map cannot be edited while OVERPASS_URL={url} is set"
        raise ApiError(409, ErrorCode.INVALID_REQUEST, message)


def begin_edit(environment: DevEnvironment) -> None:
    """Advance the clock by one poll interval, so that the next run of the jobs sees the edit."""
    require_fake_overpass(environment)
    environment.clock.offset += FAKE_POLL_INTERVAL


def describe_place(environment: DevEnvironment, place_id: str) -> AddedPlace:
    tags = get_tags(environment, place_id)
    return AddedPlace(id=place_id, name=tags.get("name"), opening_date=tags.get("opening_date"))


def get_tags(environment: DevEnvironment, place_id: str) -> dict[str, str]:
    if place_id not in environment.state.added_elements:
        raise ApiError(404, ErrorCode.PLACE_NOT_FOUND, f"No place was added with id={place_id}")
    tags: dict[str, str] = environment.state.added_elements[place_id]["tags"]
    return tags


def build_tags(
    environment: DevEnvironment, request: PlaceRequest, position: tuple[float, float]
) -> dict[str, str]:
    """A request without a name gets an invented one, with invented details."""
    tags: dict[str, str | None] = {"name": request.name, "opening_date": request.opening_date}
    if "name" not in request.model_fields_set:
        tags |= invent_new_venue(request.category, environment.state.invented_name_count, position)
        environment.state.invented_name_count += 1
    return CATEGORY_TAGS[request.category] | drop_null_tags(tags) | request.tags


def add_place(
    environment: DevEnvironment, request: PlaceRequest, origin: tuple[float, float]
) -> AddedPlace:
    """Add a version 1 node at `request.distance_m` from `origin`, with an id never used before."""
    begin_edit(environment)
    state = environment.state
    position = move_point(*origin, request.distance_m, request.bearing_degrees)
    place_id = environment.overpass.add_element(
        *position,
        build_tags(environment, request, position),
        element_id=state.next_element_id,
        timestamp=EXISTING_VENUE_TIMESTAMP if request.is_existing else None,
    )
    state.next_element_id += 1
    state.added_elements[place_id] = environment.overpass.get_element(place_id)
    return describe_place(environment, place_id)


def update_place(environment: DevEnvironment, place_id: str, tags: dict[str, str | None]) -> None:
    """Save a new version with `tags` merged in. A null value removes its tag."""
    merged_tags = drop_null_tags({**get_tags(environment, place_id), **tags})
    begin_edit(environment)
    environment.overpass.edit_element(place_id, tags=merged_tags)
    environment.state.added_elements[place_id] = environment.overpass.get_element(place_id)


def delete_place(environment: DevEnvironment, place_id: str) -> None:
    if environment.state.added_elements.pop(place_id, None):
        begin_edit(environment)
        environment.overpass.delete_element(place_id)


def drop_null_tags(tags: dict[str, str | None]) -> dict[str, str]:
    return {key: value for key, value in tags.items() if value is not None}
