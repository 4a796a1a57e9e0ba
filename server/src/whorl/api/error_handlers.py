"""Conversion of every failure into the one error body."""

from typing import Any

import sqlalchemy.exc
import structlog
from fastapi import FastAPI
from fastapi.exceptions import (
    RequestValidationError,
    ValidationException,
    WebSocketRequestValidationError,
)
from fastapi.requests import HTTPConnection
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from whorl.broker import BROKER_ERRORS
from whorl.errors import ErrorCode, ServiceError
from whorl.schemas import ErrorResponse

logger = structlog.stdlib.get_logger()

DEFAULT_RETRY_AFTER_SECONDS = 5
MAX_REPORTED_VIOLATIONS = 5
DATABASE_ERRORS = (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError)

STATUS_BY_CODE = {
    ErrorCode.ROUTE_NOT_FOUND: 404,
    ErrorCode.SCAN_NOT_FOUND: 404,
    ErrorCode.HANDLE_NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.DATA_DELETED: 410,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.IMAGE_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_IMAGE_FORMAT: 415,
    ErrorCode.INVALID_DEVICE_ID: 422,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.INVALID_IMAGE: 422,
    ErrorCode.PHOTO_UNUSABLE: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.ANALYSIS_FAILED: 500,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.QUEUE_FULL: 503,
    ErrorCode.ANALYSIS_TIMEOUT: 503,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.BROKER_UNAVAILABLE: 503,
    ErrorCode.STORAGE_UNAVAILABLE: 503,
}
CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.ROUTE_NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
}


def describe_error_responses(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Build a route's OpenAPI `responses`, listing the error codes of each status."""
    return {
        status_code: {
            "model": ErrorResponse,
            "description": ", ".join(
                f"`{code}`" for code, status in STATUS_BY_CODE.items() if status == status_code
            ),
        }
        for status_code in status_codes
    }


def register_error_handlers(app: FastAPI) -> None:
    for error_type in (
        ServiceError,
        HTTPException,
        RequestValidationError,
        WebSocketRequestValidationError,
        ClientDisconnect,
        *DATABASE_ERRORS,
        *BROKER_ERRORS,
        Exception,
    ):
        app.add_exception_handler(error_type, handle_error)


async def handle_error(connection: HTTPConnection, exception: Exception) -> JSONResponse:
    error = _convert_exception(exception)
    status_code = STATUS_BY_CODE[error.code]
    body = ErrorResponse(
        code=error.code,
        message=error.message,
        request_id=connection.state.request_id,
        zone=error.zone,
        rejection_reason=error.rejection_reason,
    )
    response = JSONResponse(body.model_dump(mode="json", exclude_none=True), status_code)
    response.headers["X-Request-Id"] = body.request_id
    if isinstance(exception, HTTPException):
        response.headers.update(exception.headers or {})
    if status_code in (429, 503):
        retry_after_seconds = error.retry_after_seconds or DEFAULT_RETRY_AFTER_SECONDS
        response.headers["Retry-After"] = str(retry_after_seconds)
    if status_code >= 500:
        logger.error(
            "request_failed", request_id=body.request_id, code=error.code, reason=error.message
        )
    return response


def _convert_exception(exception: Exception) -> ServiceError:
    if isinstance(exception, ServiceError):
        return exception
    if isinstance(exception, ValidationException):
        return _convert_validation_error(exception)
    if isinstance(exception, HTTPException):
        return _convert_framework_error(exception)
    if isinstance(exception, ClientDisconnect):
        return ServiceError(ErrorCode.INVALID_REQUEST, "The client closed the connection.")
    if isinstance(exception, DATABASE_ERRORS):
        return ServiceError(ErrorCode.DATABASE_UNAVAILABLE, "The database is unreachable or busy.")
    if isinstance(exception, BROKER_ERRORS):
        return ServiceError(ErrorCode.BROKER_UNAVAILABLE, "The job broker is unreachable.")
    return ServiceError(ErrorCode.INTERNAL_ERROR, f"Unexpected {type(exception).__name__}.")


def _convert_framework_error(exception: HTTPException) -> ServiceError:
    if exception.status_code == 413:
        return ServiceError(
            ErrorCode.BODY_TOO_LARGE,
            "The request body exceeds its limit: 10 MB for a photo, 16 KB for JSON.",
        )
    code = CODE_BY_FRAMEWORK_STATUS.get(exception.status_code, ErrorCode.INVALID_REQUEST)
    return ServiceError(code, exception.detail)


def _convert_validation_error(exception: ValidationException) -> ServiceError:
    """Name each invalid field. FastAPI's own response would also echo its value."""
    violations = exception.errors()
    if any(violation["loc"][0] == "header" for violation in violations):
        return ServiceError(
            ErrorCode.INVALID_DEVICE_ID, "The X-Device-Id header is missing or is not a UUID."
        )
    if any(violation["loc"] == ("body",) for violation in violations):
        return ServiceError(
            ErrorCode.INVALID_REQUEST,
            "The body must be a JSON object, with Content-Type: application/json.",
        )
    descriptions = [
        f"{'.'.join(map(str, violation['loc']))}: {violation['msg']}"
        for violation in violations[:MAX_REPORTED_VIOLATIONS]
    ]
    return ServiceError(ErrorCode.INVALID_REQUEST, "; ".join(descriptions))
