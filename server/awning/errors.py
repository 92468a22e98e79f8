"""Errors that the API reports with a stable code."""

from enum import StrEnum

from awning.schemas import Schema


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    BODY_TOO_LARGE = "body_too_large"
    RATE_LIMITED = "rate_limited"
    NOT_FOUND = "not_found"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"
    INVALID_CREDENTIALS = "invalid_credentials"
    DEVICE_REMOVED = "device_removed"
    SYNC_SET_DELETED = "sync_set_deleted"
    CANNOT_REMOVE_SELF = "cannot_remove_self"
    AREA_NOT_FOUND = "area_not_found"
    AREA_PAUSED = "area_paused"
    AREA_LIMIT_REACHED = "area_limit_reached"
    PLACE_NOT_FOUND = "place_not_found"
    SEARCH_UNAVAILABLE = "search_unavailable"
    RECEIPT_REFUSED = "receipt_refused"


class ErrorResponse(Schema):
    code: ErrorCode
    message: str


class ApiError(Exception):
    def __init__(
        self,
        status_code: int,
        code: ErrorCode,
        message: str,
        *,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.retry_after_seconds = retry_after_seconds
