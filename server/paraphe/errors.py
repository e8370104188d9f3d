"""The exception that a view raises to refuse a request."""

from collections.abc import Sequence
from http import HTTPStatus

from flask import Response

from paraphe.error_codes import ErrorCode, ErrorReply, FieldError
from paraphe.replies import build_json_response

DEFAULT_RETRY_AFTER_SECONDS = 5

STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: HTTPStatus.BAD_REQUEST,
    ErrorCode.INVALID_GRANT: HTTPStatus.BAD_REQUEST,
    ErrorCode.BATCH_ID_REUSED: HTTPStatus.BAD_REQUEST,
    ErrorCode.IMPORT_HAS_ERRORS: HTTPStatus.BAD_REQUEST,
    ErrorCode.UNAUTHENTICATED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.ENVIRONMENT_MISMATCH: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_A_MEMBER: HTTPStatus.FORBIDDEN,
    ErrorCode.READ_ONLY_ROLE: HTTPStatus.FORBIDDEN,
    ErrorCode.MANAGER_ROLE_REQUIRED: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.METHOD_NOT_ALLOWED: HTTPStatus.METHOD_NOT_ALLOWED,
    ErrorCode.SLIP_NOT_ON_BOARD: HTTPStatus.CONFLICT,
    ErrorCode.REQUEST_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.PLATFORM_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.PLATFORM_RATE_LIMITED: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}
RETRYABLE_STATUSES = {HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.SERVICE_UNAVAILABLE}


class ApiError(Exception):
    """An error reply. `message` is sent to the client, so it must not quote a secret."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        fields: Sequence[FieldError] = (),
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = list(fields)
        self.retry_after_seconds = retry_after_seconds

    def build_response(self) -> Response:
        status = STATUS_BY_CODE[self.code]
        reply = ErrorReply(error=self.code, message=self.message, fields=self.fields)
        response = build_json_response(reply, status)
        if status in RETRYABLE_STATUSES:
            response.retry_after = self.retry_after_seconds or DEFAULT_RETRY_AFTER_SECONDS
        if status is HTTPStatus.UNAUTHORIZED:
            response.headers["WWW-Authenticate"] = "Bearer"
        return response


class InvalidFieldError(ApiError):
    """400 INVALID_REQUEST about one field."""

    def __init__(self, field: str, message: str) -> None:
        super().__init__(
            ErrorCode.INVALID_REQUEST,
            f"Invalid field: {field}.",
            [FieldError(field=field, message=message)],
        )
