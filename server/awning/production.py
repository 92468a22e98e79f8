"""The services of a deployment. A push or billing vendor's adapter goes here."""

from awning.clock import SystemClock
from awning.config import Settings
from awning.context import Services
from awning.database import create_database_engine
from awning.live.socket_push import SocketPushService
from awning.plans.receipt_verifier import RefusingReceiptVerifier


def create_production_services(settings: Settings) -> Services:
    return Services(
        clock=SystemClock(),
        push=SocketPushService(create_database_engine(settings)),
        receipt_verifier=RefusingReceiptVerifier(),
    )
