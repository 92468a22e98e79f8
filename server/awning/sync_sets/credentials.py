"""Sync codes and device tokens, and the forms in which the database holds them."""

import re
import secrets

from awning.config import Settings
from awning.crypto import compute_digest, create_cipher
from awning.sync_sets.models import SyncSet

CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
SYNC_CODE_LENGTH = 12
DEVICE_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{32,128}")

_CODE_SEPARATORS = re.compile(r"[\s-]")
_CODE_ALIASES = str.maketrans("OIL", "011")


def generate_sync_code() -> str:
    return "".join(secrets.choice(CROCKFORD_ALPHABET) for _ in range(SYNC_CODE_LENGTH))


def normalize_sync_code(typed_code: str) -> str:
    """Ignore case, whitespace and hyphens; read O as 0, and I or L as 1."""
    return _CODE_SEPARATORS.sub("", typed_code).upper().translate(_CODE_ALIASES)


def compute_code_digest(settings: Settings, typed_code: str) -> bytes:
    return compute_digest(settings, "sync_code", normalize_sync_code(typed_code))


def compute_token_digest(settings: Settings, device_token: str) -> bytes:
    return compute_digest(settings, "device_token", device_token)


def assign_sync_code(settings: Settings, sync_set: SyncSet, sync_code: str) -> None:
    sync_set.code_digest = compute_code_digest(settings, sync_code)
    sync_set.encrypted_code = create_cipher(settings).encrypt(sync_code.encode())


def decrypt_sync_code(settings: Settings, sync_set: SyncSet) -> str:
    return create_cipher(settings).decrypt(sync_set.encrypted_code).decode()
