"""The parts of the OpenAPI document that all operations share."""

from typing import Any

from flask_openapi import APIBlueprint, Info, OpenAPI
from pydantic import BaseModel

from paraphe.error_codes import ErrorReply
from paraphe.validation import build_validation_response

SECURITY_SCHEMES: dict[str, Any] = {
    "accessToken": {"type": "http", "scheme": "bearer"},
    "environment": {
        "type": "apiKey",
        "in": "header",
        "name": "X-Env",
        "description": "`prod` or `sandbox`: the environment that issued the access token.",
    },
}
RETRY_AFTER_HEADER = {
    "description": "Seconds to wait before retrying.",
    "required": True,
    "schema": {"type": "integer"},
}


def get_operation_id(*, name: str, path: str, method: str) -> str:
    return name


def create_blueprint(name: str, import_name: str, *, is_public: bool = False) -> APIBlueprint:
    """Return a blueprint whose operations document the errors that any of them can return.

    `is_public` only omits the documentation of authentication; `allow_anonymous` lifts the check.
    """
    statuses = [400, 429, 503] if is_public else [400, 401, 403, 429, 503]
    return APIBlueprint(
        name,
        import_name,
        abp_tags=[{"name": name}],
        abp_security=None if is_public else [{scheme: [] for scheme in SECURITY_SCHEMES}],
        abp_responses=dict.fromkeys(statuses, ErrorReply),
        operation_id_callback=get_operation_id,
    )


def get_schema_reference(model: type[BaseModel]) -> dict[str, str]:
    return {"$ref": f"#/components/schemas/{model.__name__}"}


def describe_file_reply(media_type: str) -> dict[str, Any]:
    return {"content": {media_type: {"schema": {"type": "string", "format": "binary"}}}}


def describe_union_reply(*models: type[BaseModel]) -> dict[str, Any]:
    """Describe a reply that is one of `models`, each of which another reply must use as well."""
    schema = {"anyOf": [get_schema_reference(model) for model in models]}
    return {"content": {"application/json": {"schema": schema}}}


def complete_responses(operation: dict[str, Any]) -> None:
    """Make the statuses of `operation` follow from the input that it takes."""
    responses = operation["responses"]
    if "requestBody" in operation:
        responses.setdefault("413", {**responses["400"], "description": "Content Too Large"})
    elif "parameters" not in operation and "security" not in operation:
        del responses["400"]
    for status in responses.keys() & {"429", "503"}:
        responses[status]["headers"] = {"Retry-After": RETRY_AFTER_HEADER}
    operation["responses"] = dict(sorted(responses.items()))


class Application(OpenAPI):
    def __init__(self) -> None:
        super().__init__(
            "paraphe",
            info=Info(title="Paraphe API", version="1"),
            security_schemes=SECURITY_SCHEMES,
            validation_error_status=400,
            validation_error_model=ErrorReply,
            validation_error_callback=build_validation_response,
            doc_ui=False,
            static_folder=None,
        )
        # The newest version that openapi-typescript reads.
        self.openapi_version = "3.1.0"

    def generate_spec_json(self) -> None:
        super().generate_spec_json()  # type: ignore[no-untyped-call]  # Unannotated upstream.
        for path_item in self.spec_json["paths"].values():
            for operation in path_item.values():
                complete_responses(operation)
