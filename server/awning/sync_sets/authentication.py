"""Resolves a request's sync code and device token."""

from dataclasses import dataclass
from typing import Annotated, NoReturn

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import APIKeyHeader, HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from awning.context import Context
from awning.dependencies import AppContext, Transaction
from awning.errors import ApiError, ErrorCode
from awning.rate_limits.limits import build_failed_authentication_limit, get_client_address
from awning.rate_limits.service import enforce_rate_limit, get_usage
from awning.sync_sets.credentials import (
    DEVICE_TOKEN_PATTERN,
    compute_code_digest,
    compute_token_digest,
)
from awning.sync_sets.models import Device, RetiredSyncCode, RevokedToken, SyncSet

BearerHeader = Annotated[
    HTTPAuthorizationCredentials | None,
    Depends(HTTPBearer(scheme_name="syncCode", auto_error=False)),
]
DeviceTokenHeader = Annotated[
    str | None,
    Depends(APIKeyHeader(name="X-Device-Token", scheme_name="deviceToken", auto_error=False)),
]

_DEVICE_QUERY = (
    select(Device.id, Device.sync_set_id)
    .join(SyncSet)
    .where(
        Device.token_digest == bindparam("token_digest"),
        or_(
            SyncSet.code_digest == bindparam("code_digest"),
            exists().where(
                RetiredSyncCode.sync_set_id == SyncSet.id,
                RetiredSyncCode.code_digest == bindparam("code_digest"),
            ),
        ),
    )
)


@dataclass(frozen=True)
class AuthenticatedDevice:
    id: str
    sync_set_id: str
    token_digest: bytes


def build_credentials_error(message: str) -> ApiError:
    """`message` names the parameter but never its value, which is a secret."""
    return ApiError(401, ErrorCode.INVALID_CREDENTIALS, message)


def require_sync_code(bearer: BearerHeader) -> str:
    if bearer is None:
        raise build_credentials_error("The Authorization header must be 'Bearer <sync code>'")
    return bearer.credentials


def require_device_token(device_token: DeviceTokenHeader) -> str:
    if device_token is None or not DEVICE_TOKEN_PATTERN.fullmatch(device_token):
        raise build_credentials_error(
            "The X-Device-Token header must have 32 to 128 URL-safe characters"
        )
    return device_token


async def raise_if_revoked(session: AsyncSession, token_digest: bytes) -> None:
    revocation = await session.get(RevokedToken, token_digest)
    if revocation is not None:
        message = f"The device token is revoked; the reason is {revocation.reason}"
        raise ApiError(401, ErrorCode(revocation.reason), message)


async def refuse_credentials(
    session: AsyncSession, context: Context, connection: HTTPConnection, message: str
) -> NoReturn:
    """Count the failure against the client's address and raise."""
    limit = build_failed_authentication_limit(context.settings, get_client_address(connection))
    await enforce_rate_limit(session, limit, context.services.clock.now())
    # The error would roll the count back.
    await session.commit()
    raise build_credentials_error(message)


async def authenticate_device(
    session: AsyncSession,
    context: Context,
    connection: HTTPConnection,
    sync_code: str,
    device_token: str,
) -> AuthenticatedDevice:
    """Accept a member's token with the current or any former code of its sync set."""
    token_digest = compute_token_digest(context.settings, device_token)
    code_digest = compute_code_digest(context.settings, sync_code)
    parameters = {"token_digest": token_digest, "code_digest": code_digest}
    row = (await session.execute(_DEVICE_QUERY, parameters)).first()
    if row is not None:
        return AuthenticatedDevice(row.id, row.sync_set_id, token_digest)
    await raise_if_revoked(session, token_digest)
    message = "The sync code and device token do not belong to the same sync set"
    await refuse_credentials(session, context, connection, message)


async def verify_membership(session: AsyncSession, device: AuthenticatedDevice) -> Device:
    """Return the device's row, or raise if its membership ended after it was authenticated."""
    member = await session.get(Device, device.id, populate_existing=True)
    if member is None:
        await raise_if_revoked(session, device.token_digest)
        raise build_credentials_error("The device token now belongs to another sync set")
    return member


async def get_current_device(
    request: Request,
    session: Transaction,
    context: AppContext,
    bearer: BearerHeader,
    device_token: DeviceTokenHeader,
) -> AuthenticatedDevice:
    return await authenticate_device(
        session, context, request, require_sync_code(bearer), require_device_token(device_token)
    )


async def get_detached_device(
    request: Request, context: AppContext, bearer: BearerHeader, device_token: DeviceTokenHeader
) -> AuthenticatedDevice:
    async with context.session_factory.begin() as session:
        return await get_current_device(request, session, context, bearer, device_token)


async def get_token_digest(context: AppContext, device_token: DeviceTokenHeader) -> bytes:
    return compute_token_digest(context.settings, require_device_token(device_token))


async def get_sync_set_by_code(
    request: Request, session: Transaction, context: AppContext, bearer: BearerHeader
) -> SyncSet:
    """Resolve a current sync code without a device token.

    The limit is checked first. Otherwise a client past it could still recognize a correct guess.
    """
    code_digest = compute_code_digest(context.settings, require_sync_code(bearer))
    limit = build_failed_authentication_limit(context.settings, get_client_address(request))
    usage = await get_usage(session, limit, context.services.clock.now())
    if usage.remaining_count <= 0:
        raise usage.build_error()
    sync_set = await session.scalar(select(SyncSet).where(SyncSet.code_digest == code_digest))
    if sync_set is None:
        await refuse_credentials(session, context, request, "No sync set has this sync code")
    return sync_set


CurrentDevice = Annotated[AuthenticatedDevice, Depends(get_current_device)]
# For routes that wait for another service and must not hold a pooled connection meanwhile.
DetachedDevice = Annotated[AuthenticatedDevice, Depends(get_detached_device)]
CodeSyncSet = Annotated[SyncSet, Depends(get_sync_set_by_code)]
TokenDigest = Annotated[bytes, Depends(get_token_digest)]
