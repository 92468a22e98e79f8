"""Keyed digests and encryption under `SECRET_KEY`."""

import base64
import hmac

from cryptography.fernet import Fernet

from awning.config import Settings


def compute_digest(settings: Settings, purpose: str, value: str) -> bytes:
    """Return the HMAC of `value`. Equal values have unrelated digests for different purposes."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{value}".encode(), "sha256")


def create_cipher(settings: Settings) -> Fernet:
    return Fernet(base64.urlsafe_b64encode(compute_digest(settings, "key", "fernet")))
