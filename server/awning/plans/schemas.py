from datetime import datetime
from typing import Annotated

from pydantic import StringConstraints

from awning.plans.models import Plan
from awning.schemas import NO_CONTROL_CHARACTERS, Schema


class ReceiptSubmission(Schema):
    receipt: Annotated[
        str, StringConstraints(min_length=1, max_length=65536, pattern=NO_CONTROL_CHARACTERS)
    ]


class PlanStatus(Schema):
    """The plan in force.

    `will_renew` tells whether the store renews it at `expires_at`. Otherwise `next_plan`
    follows, until `next_plan_expires_at`. `is_grace_period` marks the Pro days after Premium.
    """

    plan: Plan
    area_limit: int
    expires_at: datetime | None
    will_renew: bool
    is_grace_period: bool
    next_plan: Plan | None
    next_plan_expires_at: datetime | None
