"""The JSON error format and its stable codes."""

from enum import StrEnum

from pydantic import Field

from paraphe.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = "INVALID_REQUEST"
    INVALID_GRANT = "INVALID_GRANT"
    UNAUTHENTICATED = "UNAUTHENTICATED"
    ENVIRONMENT_MISMATCH = "ENVIRONMENT_MISMATCH"
    NOT_A_MEMBER = "NOT_A_MEMBER"
    READ_ONLY_ROLE = "READ_ONLY_ROLE"
    MANAGER_ROLE_REQUIRED = "MANAGER_ROLE_REQUIRED"
    NOT_FOUND = "NOT_FOUND"
    METHOD_NOT_ALLOWED = "METHOD_NOT_ALLOWED"
    BATCH_ID_REUSED = "BATCH_ID_REUSED"
    SLIP_NOT_ON_BOARD = "SLIP_NOT_ON_BOARD"
    IMPORT_HAS_ERRORS = "IMPORT_HAS_ERRORS"
    REQUEST_TOO_LARGE = "REQUEST_TOO_LARGE"
    RATE_LIMITED = "RATE_LIMITED"
    PLATFORM_UNAVAILABLE = "PLATFORM_UNAVAILABLE"
    PLATFORM_RATE_LIMITED = "PLATFORM_RATE_LIMITED"
    SERVICE_UNAVAILABLE = "SERVICE_UNAVAILABLE"
    INTERNAL_ERROR = "INTERNAL_ERROR"


class FieldError(ApiModel):
    field: str = Field(description="Dotted path of the invalid field.")
    message: str


class ErrorReply(ApiModel):
    error: ErrorCode
    message: str = Field(description="Technical description. The app translates `error`.")
    fields: list[FieldError]
