"""Construction of replies."""

from collections.abc import Mapping

from flask import Response
from pydantic import BaseModel


def build_json_response(
    model: BaseModel, status: int = 200, headers: Mapping[str, str] | None = None
) -> Response:
    return Response(model.model_dump_json(), status, headers, mimetype="application/json")


def build_empty_response(status: int = 204, headers: Mapping[str, str] | None = None) -> Response:
    response = Response(status=status, headers=headers)
    response.headers.remove("Content-Type")
    return response
