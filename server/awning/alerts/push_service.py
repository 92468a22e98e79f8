"""The interface to a push vendor."""

from typing import Protocol

from awning.alerts.schemas import PushPayload


class InvalidPushTokenError(Exception):
    """The vendor refused the token as invalid."""


class PushService(Protocol):
    async def send(self, token: str, payload: PushPayload) -> None:
        """Deliver `payload` to the device that registered `token`.

        Raise `InvalidPushTokenError` if the token is invalid. Any other exception is retried.
        """
