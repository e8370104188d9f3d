"""Execution of one GraphQL operation, with the platform's limits and error envelope."""

import functools
import logging
import time
from collections.abc import Iterator
from dataclasses import dataclass
from typing import NamedTuple

from graphql import (
    DocumentNode,
    FieldNode,
    FragmentDefinitionNode,
    FragmentSpreadNode,
    GraphQLError,
    InlineFragmentNode,
    OperationDefinitionNode,
    OperationType,
    SelectionSetNode,
    execute_sync,
    parse,
    validate,
)
from pydantic import BaseModel, Field, JsonValue

from dev.simulator.api.context import RequestContext
from dev.simulator.api.schema import SCHEMA
from dev.simulator.errors import InternalError, PlatformError
from dev.simulator.records import Fields

MAX_ROOT_FIELDS = 5
MAX_DEPTH = 10

logger = logging.getLogger(__name__)


class OperationRequest(BaseModel):
    query: str
    variables: dict[str, JsonValue] | None = None
    operation_name: str | None = Field(default=None, alias="operationName")


class OperationReply(NamedTuple):
    status: int
    body: Fields


@dataclass(frozen=True)
class CheckedDocument:
    """A valid `document`, or the `errors` that refuse it."""

    document: DocumentNode | None = None
    errors: tuple[Fields, ...] = ()
    root_fields: tuple[str, ...] = ()
    is_mutation: bool = False


@functools.lru_cache(maxsize=256)
def check_document(query: str) -> CheckedDocument:
    try:
        document = parse(query)
    except GraphQLError as error:
        return CheckedDocument(errors=(format_error(error, "GRAPHQL_PARSE_FAILED"),))
    if errors := validate(SCHEMA, document):
        code = "GRAPHQL_VALIDATION_FAILED"
        return CheckedDocument(errors=tuple(format_error(error, code) for error in errors))

    operations = [
        node for node in document.definitions if isinstance(node, OperationDefinitionNode)
    ]
    root_fields = [
        field
        for operation in operations
        for field in _list_fields(document, operation.selection_set)
    ]
    if len(root_fields) > MAX_ROOT_FIELDS:
        message = f"Batching by query merging is limited to {MAX_ROOT_FIELDS} operations per query."
        return _refuse_document(message, "GRAPHQL_MAX_OPERATIONS_ERROR")
    if any(_measure_depth(document, field) > MAX_DEPTH for field in root_fields):
        message = f"The operation exceeds maximum operation depth of {MAX_DEPTH}"
        return _refuse_document(message, "GRAPHQL_VALIDATION_FAILED")
    return CheckedDocument(
        document=document,
        root_fields=tuple(field.name.value for field in root_fields),
        is_mutation=any(node.operation is OperationType.MUTATION for node in operations),
    )


def execute_operation(context: RequestContext, request: OperationRequest) -> OperationReply:
    checked = check_document(request.query)
    if checked.document is None:
        return OperationReply(400, {"errors": checked.errors})

    started_at = time.perf_counter()
    result = execute_sync(
        SCHEMA,
        checked.document,
        context_value=context,
        variable_values=request.variables,
        operation_name=request.operation_name,
    )
    if result.data is not None:
        context.listing_cache.complete_pages(result.data)
    latencies = [context.simulator.latency.get(name, 0) for name in context.executed_operations]
    # Mutations run in series, and queries concurrently.
    duration = sum(latencies) if checked.is_mutation else max(latencies, default=0)
    time.sleep(max(0, started_at + duration - time.perf_counter()))
    if checked.is_mutation:
        context.simulator.log.record_mutation_time(time.perf_counter() - started_at)

    if not result.errors:
        return OperationReply(200, {"data": result.data})
    if not context.executed_operations:
        errors = [format_error(error, "BAD_USER_INPUT") for error in result.errors]
        return OperationReply(400, {"errors": errors})
    errors = [_format_field_error(error) for error in result.errors]
    return OperationReply(200, {"errors": errors, "data": result.data})


def format_error(error: GraphQLError, code: str) -> Fields:
    return {**error.formatted, "extensions": {"code": code}}


def format_pathless_error(error: PlatformError) -> Fields:
    return {"message": str(error), "extensions": {"code": error.code}}


def _format_field_error(error: GraphQLError) -> Fields:
    cause = error.original_error
    if not isinstance(cause, PlatformError):
        logger.error("Resolver of %s failed", error.path, exc_info=cause)
        cause = InternalError()
    return format_error(error, cause.code) if cause.has_path else format_pathless_error(cause)


def _refuse_document(message: str, code: str) -> CheckedDocument:
    return CheckedDocument(errors=(format_error(GraphQLError(message), code),))


def _list_fields(document: DocumentNode, selection_set: SelectionSetNode) -> Iterator[FieldNode]:
    """Yield the fields of `selection_set`, with its fragments expanded."""
    for selection in selection_set.selections:
        if isinstance(selection, FieldNode):
            yield selection
        elif isinstance(selection, InlineFragmentNode):
            yield from _list_fields(document, selection.selection_set)
        elif isinstance(selection, FragmentSpreadNode):
            for node in document.definitions:
                if (
                    isinstance(node, FragmentDefinitionNode)
                    and node.name.value == selection.name.value
                ):
                    yield from _list_fields(document, node.selection_set)


def _measure_depth(document: DocumentNode, field: FieldNode) -> int:
    if field.selection_set is None:
        return 0
    children = _list_fields(document, field.selection_set)
    return 1 + max(_measure_depth(document, child) for child in children)
