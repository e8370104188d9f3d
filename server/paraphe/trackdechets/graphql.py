"""GraphQL requests: single operations, array bodies and per-key lookups."""

import json
from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any, TypeVar

from pydantic import AliasPath, BaseModel, ConfigDict, Field, SecretStr, ValidationError

from paraphe.trackdechets.budget import Priority
from paraphe.trackdechets.errors import (
    PlatformAuthenticationError,
    PlatformForbiddenError,
    PlatformUnavailableError,
)
from paraphe.trackdechets.http import REQUEST_TIMEOUT_SECONDS, HttpSession, parse_json

MAX_OPERATIONS_PER_REQUEST = 5
MAX_ROOT_FIELDS_PER_OPERATION = 5

ModelT = TypeVar("ModelT", bound=BaseModel)


@dataclass(frozen=True)
class Operation:
    """A document and its variables. A SecretStr variable is sent as an integer."""

    query: str
    variables: Mapping[str, Any] = field(default_factory=dict)


@dataclass(frozen=True)
class Lookup:
    """A root field that takes one key. `selection` refers to the key as `$key`."""

    key_type: str
    selection: str
    fragments: str = ""

    def build_operation(self, keys: Sequence[str]) -> Operation:
        """Return the query that selects each of `keys` under the alias `key<index>`."""
        variables = {f"key{index}": key for index, key in enumerate(keys)}
        parameters = ", ".join(f"${name}: {self.key_type}" for name in variables)
        fields = " ".join(
            f"{name}: {self.selection.replace('$key', f'${name}')}" for name in variables
        )
        return Operation(f"query Lookup({parameters}) {{ {fields} }} {self.fragments}", variables)


class GraphQLError(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    message: str = Field(repr=False)
    path: list[str | int] | None = None
    code: str = Field("INTERNAL_SERVER_ERROR", validation_alias=AliasPath("extensions", "code"))


class Reply(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    data: dict[str, Any] | None = None
    errors: list[GraphQLError] = []

    def get_data(self) -> dict[str, Any]:
        """Return the data of a query that is expected to succeed, or raise its error."""
        if any(error.code == "FORBIDDEN" for error in self.errors):
            raise PlatformForbiddenError("The platform answered FORBIDDEN")
        if self.errors or self.data is None:
            codes = [error.code for error in self.errors]
            raise PlatformUnavailableError(f"The platform answered {codes or 'without data'}")
        return self.data


@dataclass(frozen=True)
class GraphQLCaller:
    """Sends one user's operations at one priority."""

    session: HttpSession
    url: str
    token: str = field(repr=False)
    priority: Priority
    timeout_seconds: float = REQUEST_TIMEOUT_SECONDS

    def execute(self, operation: Operation) -> Reply:
        return self.execute_all([operation])[0]

    def execute_all(self, operations: Sequence[Operation]) -> list[Reply]:
        """Send up to 5 `operations` in one request. They run concurrently and fail separately."""
        bodies = [{"query": item.query, "variables": item.variables} for item in operations]
        is_array = len(bodies) > 1
        response = self.session.send(
            self.priority,
            "POST",
            self.url,
            timeout_seconds=self.timeout_seconds,
            headers={"Authorization": f"Bearer {self.token}", "Content-Type": "application/json"},
            content=EncodedBody(bodies if is_array else bodies[0]),
        )
        if not response.is_success:
            # The body is not reported: it can quote the variables.
            raise PlatformUnavailableError(f"The platform answered HTTP {response.status_code}")
        body = parse_json(response)
        items = body if isinstance(body, list) else [body]
        replies = [parse_payload(Reply, item) for item in items]
        if any(error.code == "UNAUTHENTICATED" for reply in replies for error in reply.errors):
            raise PlatformAuthenticationError("The platform token is unknown or revoked")
        if len(replies) != len(operations):
            raise PlatformUnavailableError(
                f"The platform sent {len(replies)} replies to {len(operations)} operations"
            )
        return replies

    def execute_lazily(self, operations: Sequence[Operation]) -> Iterator[Reply]:
        """Yield the replies to `operations`. Each request is sent when its first reply is read."""
        for index in range(0, len(operations), MAX_OPERATIONS_PER_REQUEST):
            yield from self.execute_all(operations[index : index + MAX_OPERATIONS_PER_REQUEST])

    def look_up(
        self, lookup: Lookup, keys: Sequence[str], companion: Operation | None = None
    ) -> tuple[dict[str, Any], Reply | None]:
        """Return the value or the GraphQLError of each of `keys`, and the reply to `companion`.

        A request holds 25 keys, or 20 beside `companion`. One failed key voids the other keys of
        its operation, which are then sent again.
        """
        results: dict[str, Any] = {}
        companion_reply = None
        while pending_keys := [key for key in dict.fromkeys(keys) if key not in results]:
            companions = [companion] if companion and companion_reply is None else []
            groups = distribute_keys(pending_keys, MAX_OPERATIONS_PER_REQUEST - len(companions))
            replies = self.execute_all([*map(lookup.build_operation, groups), *companions])
            if companions:
                companion_reply = replies.pop()
            for group, reply in zip(groups, replies, strict=True):
                results |= extract_results(group, reply)
        return results, companion_reply


class EncodedBody(bytes):
    """A JSON request body whose repr, in a traceback with locals, hides the producer code."""

    def __new__(cls, body: object) -> "EncodedBody":
        text = json.dumps(body, default=lambda code: int(SecretStr.get_secret_value(code)))
        return super().__new__(cls, text.encode())

    def __repr__(self) -> str:
        return f"<{len(self)} bytes>"


def distribute_keys(keys: Sequence[str], operation_count: int) -> list[Sequence[str]]:
    """Spread as many of `keys` as fit evenly over at most `operation_count` operations."""
    sent_keys = keys[: operation_count * MAX_ROOT_FIELDS_PER_OPERATION]
    return [sent_keys[index::operation_count] for index in range(operation_count) if keys[index:]]


def extract_results(keys: Sequence[str], reply: Reply) -> dict[str, Any]:
    """Return the value or the error of each of `keys` that `reply` decides: at least one."""
    key_by_alias = {f"key{index}": key for index, key in enumerate(keys)}
    values = {key_by_alias[alias]: value for alias, value in (reply.data or {}).items()}
    errors = {
        key_by_alias[str(error.path[0])]: error
        for error in reply.errors
        if error.path and error.path[0] in key_by_alias
    }
    if not values and not errors:
        codes = [error.code for error in reply.errors]
        raise PlatformUnavailableError(f"The platform answered {codes or 'without data'}")
    return values | errors


def parse_payload(model: type[ModelT], value: object) -> ModelT:
    """Return `value` as a `model`, or raise PlatformUnavailableError."""
    try:
        return model.model_validate(value)
    except ValidationError as error:
        locations = [".".join(map(str, item["loc"])) for item in error.errors()]
        raise PlatformUnavailableError(
            f"The platform sent an invalid {model.__name__} at {locations}"
        ) from None
