"""The route reply."""

from enum import StrEnum

from pydantic import Field

from paraphe.companies.schemas import Company
from paraphe.schemas import ApiModel, Position
from paraphe.slips import Origin, Slip


class SlipFamily(StrEnum):
    """Slip families that are signed on the platform, not in the app."""

    ASBESTOS = "ASBESTOS"
    REFRIGERANT = "REFRIGERANT"
    MEDICAL = "MEDICAL"
    VEHICLE = "VEHICLE"
    ANATOMICAL = "ANATOMICAL"


class FamilyCount(ApiModel):
    family: SlipFamily
    count: int


class CollectionPoint(ApiModel):
    """The slips of a point are those whose `pointId` equals its `id`."""

    id: str
    origin: Origin
    position: Position | None
    access_note: str | None


class Route(ApiModel):
    company: Company
    points: list[CollectionPoint]
    slips: list[Slip]
    other_family_counts: list[FamilyCount] | None = Field(
        description="Families with at least one open slip; null when the counts are unavailable."
    )
