"""Base class of the register's immutable records."""

import secrets
from collections.abc import Mapping
from datetime import UTC, datetime
from typing import Annotated, Any, Self

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

# Values keyed by the platform's camelCase names: GraphQL arguments, or a patch for a record.
Fields = Mapping[str, Any]


def normalize_timestamp(value: datetime) -> datetime:
    """Convert `value` to the platform's precision: UTC with milliseconds."""
    return value.astimezone(UTC).replace(microsecond=value.microsecond // 1000 * 1000)


Timestamp = Annotated[AwareDatetime, AfterValidator(normalize_timestamp)]


def generate_id() -> str:
    return f"c{secrets.token_hex(12)}"


class Record(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        extra="forbid",
        frozen=True,
    )

    def patch(self, changes: Fields) -> Self:
        """Return a copy with `changes` merged in. A mapping keyed by index patches list items."""
        return self.model_validate(_merge_values(self.model_dump(), changes))


def _merge_values(current: object, change: object) -> object:
    if not isinstance(change, Mapping):
        return change
    if isinstance(current, dict):
        return current | {key: _merge_values(current.get(key), change[key]) for key in change}
    if isinstance(current, list):
        items = list(current)
        for key, item_change in change.items():
            index = int(key)
            if not 0 <= index < len(items):
                raise ValueError(f"index {index} is outside a list of {len(items)} items")
            items[index] = _merge_values(items[index], item_change)
        return items
    return change
