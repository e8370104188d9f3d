"""Conversion of every exception to the JSON error format."""

import math
import time
from http import HTTPStatus

import structlog
from flask import Flask, Response, request
from flask_login import current_user
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException, MethodNotAllowed

from paraphe.auth.authentication import get_current_session
from paraphe.auth.sessions import SessionEndedError, end_session
from paraphe.companies.memberships import NotAMemberError
from paraphe.error_codes import ErrorCode, FieldError
from paraphe.errors import ApiError
from paraphe.extensions import db, limiter
from paraphe.trackdechets import (
    PlatformAuthenticationError,
    PlatformError,
    PlatformForbiddenError,
    PlatformRateLimitError,
    PlatformUnavailableError,
)

DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)

logger = structlog.get_logger(__name__)


def convert_http_exception(error: HTTPException) -> ApiError:
    match error.code:
        case HTTPStatus.NOT_FOUND:
            return ApiError(ErrorCode.NOT_FOUND, "No such resource.")
        case HTTPStatus.METHOD_NOT_ALLOWED:
            return ApiError(ErrorCode.METHOD_NOT_ALLOWED, "The resource does not take this method.")
        case HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            field = FieldError(field="body", message=f"At most {request.max_content_length} bytes")
            return ApiError(ErrorCode.REQUEST_TOO_LARGE, "The request is too large.", [field])
        case HTTPStatus.TOO_MANY_REQUESTS:
            limit = limiter.current_limit
            return ApiError(
                ErrorCode.RATE_LIMITED,
                f"Rate limit exceeded: {error.description}.",
                retry_after_seconds=math.ceil(limit.reset_at - time.time()) if limit else None,
            )
        case int(status) if status < HTTPStatus.INTERNAL_SERVER_ERROR:
            return ApiError(ErrorCode.INVALID_REQUEST, "The request is malformed.")
        case _:
            return ApiError(ErrorCode.INTERNAL_ERROR, "Unexpected server error.")


def convert_platform_error(error: PlatformError) -> ApiError:
    match error:
        case PlatformAuthenticationError():
            return SessionEndedError()
        case PlatformForbiddenError():
            return NotAMemberError()
        case PlatformRateLimitError():
            return ApiError(
                ErrorCode.PLATFORM_RATE_LIMITED,
                "The platform's request budget is spent.",
                retry_after_seconds=error.retry_after_seconds,
            )
        case PlatformUnavailableError():
            return ApiError(
                ErrorCode.PLATFORM_UNAVAILABLE,
                "The platform did not answer.",
                retry_after_seconds=error.retry_after_seconds,
            )
        case _:
            return ApiError(ErrorCode.PLATFORM_UNAVAILABLE, "The platform refused the request.")


def handle_http_exception(error: HTTPException) -> Response:
    response = convert_http_exception(error).build_response()
    if isinstance(error, MethodNotAllowed):
        response.allow.update(sorted(error.valid_methods or []))
    return response


def handle_platform_error(error: PlatformError) -> Response:
    logger.warning("platform_error", error=repr(error))
    if isinstance(error, PlatformAuthenticationError) and current_user.is_authenticated:
        # Otherwise the app would keep refreshing our tokens, which cannot restore the platform's.
        try:
            db.session.rollback()
            end_session(get_current_session().id)
        except DATABASE_OUTAGE_ERRORS as database_error:
            return handle_database_outage(database_error)
    return convert_platform_error(error).build_response()


def handle_database_outage(error: Exception) -> Response:
    logger.error("database_unavailable", error=str(error))
    return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.").build_response()


def init_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, ApiError.build_response)
    # Flask logs any other exception, then passes it to this handler as InternalServerError.
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(PlatformError, handle_platform_error)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(error_class, handle_database_outage)
