"""Builds requests and reads responses as the app does."""

from nanoid import generate

from tests.factories import START_TIME, Member, build_headers, generate_device_token

REGISTRATION = {"platform": "android", "label": "Pixel 9", "timezone": "Europe/Berlin"}
PREFERENCES = {
    "mode": "daily",
    "digestTime": "18:30",
    "preopening": False,
    "quietEnabled": True,
    "quietStart": "23:00",
    "quietEnd": "06:00",
}


def build_operation(operation_type, updated_at=START_TIME, **fields):
    return {"id": generate(), "type": operation_type, "updatedAt": updated_at.isoformat(), **fields}


def build_area_fields(**overrides):
    defaults = {"name": "Home", "lat": 52.52, "lon": 13.405, "radiusM": 500, "categories": ["cafe"]}
    return defaults | overrides


def build_create_area(area_id=None, updated_at=START_TIME, **area_fields):
    area = build_area_fields(**area_fields)
    return build_operation("createArea", updated_at, areaId=area_id or generate(), area=area)


def build_update_area(area_id, updated_at=START_TIME, **area_fields):
    area = build_area_fields(**area_fields)
    return build_operation("updateArea", updated_at, areaId=area_id, area=area)


def build_delete_area(area_id, updated_at=START_TIME):
    return build_operation("deleteArea", updated_at, areaId=area_id)


def build_set_hidden(event_id, hidden=True, updated_at=START_TIME):
    return build_operation("setPlaceHidden", updated_at, eventId=event_id, hidden=hidden)


def build_report(event_id, reason="closed", note=""):
    return build_operation("reportPlace", eventId=event_id, reason=reason, note=note)


def get_error(response):
    """Return the status and the error code."""
    return response.status_code, response.json().get("code")


def get_rejection_codes(sync_response):
    return [rejection["code"] for rejection in sync_response["rejections"]]


def get_area_names(sync_response):
    return [area["name"] for area in sync_response["state"]["areas"]]


def parse_member(response, device_token):
    body = response.raise_for_status().json()
    return Member(body["syncSetId"], body["deviceId"], body["syncCode"], device_token)


async def post_sync(client, member, *operations, **fields):
    body = {"operations": operations, **fields}
    return await client.post("/sync", json=body, headers=member.headers)


async def sync_member(client, member, *operations, **fields):
    return (await post_sync(client, member, *operations, **fields)).raise_for_status().json()


async def post_sync_set(client, device_token=None, headers=None):
    headers = {"X-Device-Token": device_token or generate_device_token(), **(headers or {})}
    return await client.post("/sync-sets", json=REGISTRATION, headers=headers)


async def register_member(client):
    device_token = generate_device_token()
    return parse_member(await post_sync_set(client, device_token), device_token)


async def post_join(client, sync_code, device_token):
    headers = build_headers(sync_code, device_token)
    return await client.post("/sync-set/devices", json=REGISTRATION, headers=headers)


async def join_member(client, sync_code, device_token=None):
    device_token = device_token or generate_device_token()
    return parse_member(await post_join(client, sync_code, device_token), device_token)


async def delete_device(client, member, device_id):
    return await client.delete(f"/sync-set/devices/{device_id}", headers=member.headers)


async def get_summary(client, sync_code):
    return await client.get("/sync-set/summary", headers={"Authorization": f"Bearer {sync_code}"})
