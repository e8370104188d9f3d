"""Base model and field types that the request and reply schemas share."""

from datetime import UTC, datetime
from enum import StrEnum
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MIN_TIMESTAMP = datetime(2000, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9000, 1, 1, tzinfo=UTC)


class ApiModel(BaseModel):
    """A JSON object whose keys are camelCase on the wire and snake_case in Python."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        hide_input_in_errors=True,
        allow_inf_nan=False,
    )


class Environment(StrEnum):
    PROD = "prod"
    SANDBOX = "sandbox"


def normalize_timestamp(value: datetime) -> datetime:
    """Return `value` in UTC, truncated to the millisecond precision of the platform."""
    if not MIN_TIMESTAMP <= value < MAX_TIMESTAMP:
        raise ValueError(f"year must be from {MIN_TIMESTAMP.year} to {MAX_TIMESTAMP.year - 1}")
    return value.astimezone(UTC).replace(microsecond=value.microsecond // 1000 * 1000)


Timestamp = Annotated[AwareDatetime, AfterValidator(normalize_timestamp)]
OrgId = Annotated[
    str,
    StringConstraints(pattern=r"^[A-Za-z0-9]{4,20}$"),
    Field(description="SIRET, or the VAT number of a foreign company."),
]
SlipId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,40}$")]
PointId = Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{16}$")]


class CompanyQuery(ApiModel):
    company: OrgId


class Position(ApiModel):
    latitude: float = Field(ge=-90, le=90)
    longitude: float = Field(ge=-180, le=180)
