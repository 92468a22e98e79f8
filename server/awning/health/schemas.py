from typing import Literal

from pydantic import Field

from awning.schemas import Schema


class Liveness(Schema):
    status: Literal["ok"] = "ok"


class Readiness(Schema):
    """`degraded` means that the API works but openings or alerts are late."""

    status: Literal["ok", "degraded"]
    worker_heartbeat_age_seconds: int | None = Field(description="Null until a worker has run.")
    overpass_lag_seconds: int | None = Field(description="Null while no area is watched.")
