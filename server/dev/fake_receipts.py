"""A receipt verifier that accepts the receipts of the app's FakeBilling."""

from pydantic import AwareDatetime, ValidationError

from awning.plans.models import Plan
from awning.plans.receipt_verifier import Purchase
from awning.schemas import Schema


class FakeReceipt(Schema):
    """A fake receipt is this object as JSON."""

    subscription_id: str
    plan: Plan
    expires_at: AwareDatetime
    will_renew: bool


class FakeReceiptVerifier:
    async def verify(self, receipt: str) -> Purchase | None:
        try:
            return Purchase(**dict(FakeReceipt.model_validate_json(receipt)))
        except ValidationError:
            return None
