"""The GraphQL endpoint, for one operation or an array of them."""

from concurrent.futures import ThreadPoolExecutor

from flask import Blueprint, request
from flask.typing import ResponseReturnValue
from pydantic import TypeAdapter, ValidationError

from dev.simulator.api.context import RequestContext
from dev.simulator.api.execution import (
    OperationReply,
    OperationRequest,
    check_document,
    execute_operation,
    format_pathless_error,
)
from dev.simulator.api.listing_cache import ListingCache
from dev.simulator.errors import UserInputError
from dev.simulator.web.context import get_base_url, get_register, get_simulator

MAX_BODY_BYTES = 1024 * 1024
MAX_ARRAY_LENGTH = 5

Body = OperationRequest | list[OperationRequest]
_BODY_ADAPTER = TypeAdapter[Body](Body)

blueprint = Blueprint("graphql", __name__)


def _parse_body() -> Body:
    if (request.content_length or 0) > MAX_BODY_BYTES:
        raise UserInputError("La requête est trop volumineuse")
    try:
        return _BODY_ADAPTER.validate_json(request.get_data())
    except ValidationError as error:
        raise UserInputError("The body must be JSON with a `query` string") from error


def list_requested_fields() -> tuple[str, ...]:
    """Return the root fields of the current request. An invalid request has none."""
    try:
        body = _parse_body()
    except UserInputError:
        return ()
    operations = body if isinstance(body, list) else [body]
    return tuple(name for item in operations for name in check_document(item.query).root_fields)


def _create_context(operation: OperationRequest) -> RequestContext:
    register = get_register()
    token = request.authorization.token if request.authorization else None
    user = register.find_token_owner(token or "")
    simulator = get_simulator()
    listing_cache = ListingCache(
        simulator.rendered_slips, operation.query, operation.operation_name
    )
    return RequestContext(simulator, register, get_base_url(), user, listing_cache)


def _execute_array_operation(
    context: RequestContext, operation: OperationRequest
) -> OperationReply:
    try:
        return execute_operation(context, operation)
    finally:
        context.has_read.set()


@blueprint.post("/", strict_slashes=False)
def execute_request() -> ResponseReturnValue:
    try:
        body = _parse_body()
    except UserInputError as error:
        return {"errors": [format_pathless_error(error)]}, 400
    if not isinstance(body, list):
        reply = execute_operation(_create_context(body), body)
        return dict(reply.body), reply.status
    if len(body) > MAX_ARRAY_LENGTH:
        return {"error": f"Batching is limited to {MAX_ARRAY_LENGTH} operations per request."}, 400

    contexts = [_create_context(operation) for operation in body]
    for context in contexts:
        context.array_read_events.extend(other.has_read for other in contexts)
    with ThreadPoolExecutor(MAX_ARRAY_LENGTH) as executor:
        replies = list(executor.map(_execute_array_operation, contexts, body))
    return [reply.body for reply in replies], max((reply.status for reply in replies), default=400)
