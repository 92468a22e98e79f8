"""The interface to a billing vendor."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from awning.plans.models import Plan


@dataclass(frozen=True)
class Purchase:
    """A verified subscription. `subscription_id` stays the same across renewals."""

    subscription_id: str
    plan: Plan
    expires_at: datetime
    will_renew: bool


class ReceiptVerifier(Protocol):
    async def verify(self, receipt: str) -> Purchase | None:
        """Return the purchase that `receipt` proves, or None if the vendor refuses it."""


class RefusingReceiptVerifier:
    """The verifier of a deployment without a billing vendor."""

    async def verify(self, receipt: str) -> Purchase | None:
        return None
