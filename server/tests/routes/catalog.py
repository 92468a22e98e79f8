"""A valid request for every route in the OpenAPI document, and the rows that it refers to.

A new route fails these tests until `build_request` knows its required parameters and body.
"""

from dataclasses import dataclass, field
from datetime import timedelta

from nanoid import generate

from awning.alerts.models import Alert, AlertKind, DeliveryMode, Push, PushKind
from awning.openapi import build_openapi_document
from awning.openings.models import PlaceFlag
from awning.plans.models import Plan
from awning.watch.coverage import update_coverage
from tests.api_helpers import (
    PREFERENCES,
    REGISTRATION,
    build_create_area,
    build_delete_area,
    build_operation,
    build_report,
    build_set_hidden,
    build_update_area,
)
from tests.factories import (
    START_TIME,
    Member,
    create_area,
    create_device,
    create_member,
    create_sync_set,
)
from tests.place_factories import create_opening

PUBLIC_ROUTE_NAMES = {"getLiveness", "getReadiness"}


@dataclass(frozen=True)
class Route:
    name: str
    method: str
    path: str
    parameters: list[dict]
    has_body: bool
    security_schemes: list[str]

    def get_parameter_names(self, location):
        return [parameter["name"] for parameter in self.parameters if parameter["in"] == location]


ROUTES = [
    Route(
        name=operation["operationId"],
        method=method.upper(),
        path=path,
        parameters=operation.get("parameters", []),
        has_body="requestBody" in operation,
        security_schemes=[name for schemes in operation.get("security", []) for name in schemes],
    )
    for path, path_item in build_openapi_document()["paths"].items()
    for method, operation in path_item.items()
]


def get_route_name(route):
    return route.name


@dataclass(frozen=True)
class Tenant:
    """A sync set with `row_count` rows of each kind."""

    member: Member
    device_ids: list[str] = field(default_factory=list)
    area_ids: list[str] = field(default_factory=list)
    event_ids: list[int] = field(default_factory=list)
    push_ids: list[str] = field(default_factory=list)


async def create_tenant(session, name, row_count=2):
    """`name` is in every name and label. The first push announces all of the openings."""
    sync_set = await create_sync_set(session, plan=Plan.PREMIUM)
    tenant = Tenant(await create_member(session, sync_set, label=name))
    for _ in range(row_count):
        device = await create_device(session, sync_set, label=name)
        area = await create_area(session, sync_set, name=name)
        # The area overview lists this place to every sync set nearby, so it has a neutral name.
        opening = await create_opening(session, area, former_name=name)
        keys = {"sync_set_id": sync_set.id, "event_id": opening.event_id}
        push = Push(id=generate(), kind=PushKind.OPENING, title=name, body=name, **keys)
        push.is_silent, push.place_count, push.sent_at = False, 1, START_TIME
        session.add_all([push, PlaceFlag(hidden=True, **keys)])
        await session.flush()
        tenant.device_ids.append(device.id)
        tenant.area_ids.append(area.id)
        tenant.event_ids.append(opening.event_id)
        tenant.push_ids.append(push.id)
        alert = Alert(kind=AlertKind.OPEN, mode=DeliveryMode.REALTIME, **keys)
        alert.is_digest_only, alert.is_silent = False, False
        alert.push_id, alert.created_at = tenant.push_ids[0], START_TIME
        session.add(alert)
    await update_coverage(session, tenant.area_ids, START_TIME)
    await session.commit()
    return tenant


def build_sync_body(tenant):
    """Write to every area and place of `tenant`, with every type of operation."""
    moved_ids, deleted_ids = tenant.area_ids[::2], tenant.area_ids[1::2]
    earlier_time = START_TIME - timedelta(days=1)
    operations = [
        *(build_create_area(area_id, earlier_time) for area_id in tenant.area_ids),
        *(build_create_area() for _ in tenant.area_ids),
        *(build_update_area(area_id, lat=48.8566, lon=2.3522) for area_id in moved_ids),
        *(build_delete_area(area_id) for area_id in deleted_ids),
        *(build_set_hidden(event_id, False) for event_id in tenant.event_ids),
        *(build_report(event_id, note="Closed") for event_id in tenant.event_ids),
        *(build_operation("updatePreferences", preferences=PREFERENCES) for _ in tenant.area_ids),
    ]
    return {"operations": operations, "timezone": "Asia/Tokyo", "pushToken": "push-token"}


@dataclass(frozen=True)
class Request:
    route: Route
    path_values: dict
    query: dict
    body: object

    async def send(self, client, headers):
        url = self.route.path.format(**self.path_values)
        return await client.request(
            self.route.method, url, params=self.query, json=self.body, headers=headers
        )


def build_request(route, tenant):
    path_values = {
        "deviceId": tenant.device_ids[0],
        "areaId": tenant.area_ids[0],
        "eventId": tenant.event_ids[0],
        "pushId": tenant.push_ids[0],
    }
    receipt = (
        f'{{"subscriptionId": "{generate()}", "plan": "pro", '
        '"expiresAt": "2028-01-01T00:00:00Z", "willRenew": true}'
    )
    bodies = {
        "createSyncSet": REGISTRATION,
        "joinSyncSet": REGISTRATION,
        "syncDevice": build_sync_body(tenant),
        "submitReceipt": {"receipt": receipt},
    }
    query = {"q": f"Torstraße {tenant.event_ids[0]}"} if route.name == "geocodeAddress" else {}
    return Request(route, path_values, query, bodies[route.name] if route.has_body else None)
