"""Failures that a client is told about, each with a stable code."""

from enum import StrEnum, auto

from whorl.analysis.types import RejectionReason, Zone


class ErrorCode(StrEnum):
    INVALID_DEVICE_ID = auto()
    INVALID_REQUEST = auto()
    INVALID_IMAGE = auto()
    UNSUPPORTED_IMAGE_FORMAT = auto()
    BODY_TOO_LARGE = auto()
    IMAGE_TOO_LARGE = auto()
    PHOTO_UNUSABLE = auto()
    ROUTE_NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    SCAN_NOT_FOUND = auto()
    HANDLE_NOT_FOUND = auto()
    DATA_DELETED = auto()
    RATE_LIMITED = auto()
    QUEUE_FULL = auto()
    ANALYSIS_TIMEOUT = auto()
    DATABASE_UNAVAILABLE = auto()
    BROKER_UNAVAILABLE = auto()
    STORAGE_UNAVAILABLE = auto()
    ANALYSIS_FAILED = auto()
    INTERNAL_ERROR = auto()


class ServiceError(Exception):
    """`message` goes to the client and the log, so it must not contain a device ID or a score."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        zone: Zone | None = None,
        rejection_reason: RejectionReason | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.zone = zone
        self.rejection_reason = rejection_reason
        self.retry_after_seconds = retry_after_seconds
