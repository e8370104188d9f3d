"""Refusal of malformed requests, without echoing their values."""

from flask import Response, request
from pydantic import ValidationError
from pydantic_core import from_json
from werkzeug.exceptions import RequestEntityTooLarge

from paraphe.error_codes import ErrorCode, FieldError
from paraphe.errors import ApiError, InvalidFieldError

MAX_REQUEST_BYTES = 1024 * 1024
MAX_REPORTED_FIELD_COUNT = 20
MAX_FIELD_PATH_LENGTH = 120


def require_json_object() -> None:
    """Refuse a JSON body that is not a well-formed object.

    Python's own parser, which the views use, accepts NaN and lone surrogates and raises
    RecursionError on deep nesting. Pydantic's parser refuses all three.
    """
    if not request.is_json or not request.get_data():
        return
    # Werkzeug truncates a chunked body at the limit instead of refusing it.
    if request.content_length is None and len(request.get_data()) == request.max_content_length:
        raise RequestEntityTooLarge
    try:
        document = from_json(request.get_data(), allow_inf_nan=False)
    except ValueError as error:
        raise InvalidFieldError("body", f"Invalid JSON: {error}") from None
    if not isinstance(document, dict):
        raise InvalidFieldError("body", "Input should be a JSON object")


def build_validation_response(error: ValidationError) -> Response:
    fields = [
        FieldError(
            field=".".join(map(str, detail["loc"]))[:MAX_FIELD_PATH_LENGTH] or "body",
            message=detail["msg"],
        )
        for detail in error.errors(include_input=False)[:MAX_REPORTED_FIELD_COUNT]
    ]
    field_names = ", ".join(dict.fromkeys(field.field for field in fields))
    message = f"Invalid field: {field_names}."
    return ApiError(ErrorCode.INVALID_REQUEST, message, fields).build_response()
