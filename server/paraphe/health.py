"""Liveness and readiness."""

from typing import Literal

from flask import Response, request
from flask_openapi import APIBlueprint, Operation
from pydantic import Field
from sqlalchemy import select

from paraphe.auth.authentication import allow_anonymous
from paraphe.auth.models import AuthSession
from paraphe.error_codes import ErrorReply
from paraphe.extensions import db, limiter
from paraphe.openapi import get_operation_id
from paraphe.replies import build_empty_response, build_json_response
from paraphe.schemas import ApiModel

blueprint = APIBlueprint(
    "health", __name__, abp_tags=[{"name": "health"}], operation_id_callback=get_operation_id
)
# Every phone probes /health to detect the network, and a refusal would read as being offline.
limiter.exempt(blueprint)


class HealthReply(ApiModel):
    status: Literal["ok"]


class ReadinessReply(ApiModel):
    status: Literal["ok", "degraded"] = Field(
        description="`degraded`: Redis is unreachable. Signing works; live updates and mail wait."
    )


@blueprint.get("/health", responses={200: HealthReply})
@allow_anonymous
def get_health() -> Response:
    """Report that the process answers, without using any other service."""
    if request.method == "HEAD":
        return build_empty_response()
    return build_json_response(HealthReply(status="ok"))


# flask-openapi has no decorator for HEAD, which Flask routes to the GET view.
blueprint.paths["/health"].head = Operation.model_validate(
    {
        "operationId": "probe_health",
        "summary": "The app's reachability probe.",
        "tags": ["health"],
        "responses": {"204": {"description": "No Content"}},
    }
)


@blueprint.get("/ready", responses={200: ReadinessReply, 503: ErrorReply})
@allow_anonymous
def get_readiness() -> Response:
    """Report whether the process can serve requests, which takes only the database."""
    db.session.execute(select(AuthSession.id).limit(1))
    db.session.commit()
    is_redis_reachable = limiter.storage.check()
    return build_json_response(ReadinessReply(status="ok" if is_redis_reachable else "degraded"))
