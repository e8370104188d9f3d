"""What a snapshot stores. A change to these models or to `Slip` needs a new FORMAT_VERSION."""

import hashlib
from datetime import datetime
from typing import NamedTuple

from pydantic import BaseModel, TypeAdapter

from paraphe.companies.schemas import Company
from paraphe.route.schemas import FamilyCount
from paraphe.slips import OriginKind, Slip, SlipStage

FORMAT_VERSION = 1
# The fields of Company that describe the member who reads it.
MEMBER_FIELDS = {"role", "can_sign", "is_manager"}


class RouteContent(BaseModel):
    company: Company
    slips: list[Slip]
    other_family_counts: list[FamilyCount] | None

    def compute_digest(self) -> str:
        """Return a hash that does not depend on which member listed the route."""
        text = self.model_dump_json(exclude={"company": MEMBER_FIELDS})
        return hashlib.sha256(text.encode()).hexdigest()


class RouteEntry(NamedTuple):
    slip_id: str
    updated_at: datetime
    is_on_board: bool


ENTRIES_ADAPTER = TypeAdapter(list[RouteEntry])
FAMILY_COUNTS_ADAPTER: TypeAdapter[list[FamilyCount] | None] = TypeAdapter(list[FamilyCount] | None)


def list_entries(content: RouteContent) -> list[RouteEntry]:
    """Return the slips in the order in which phones ask for PDFs: on board, then by point."""
    org_id = content.company.org_id
    slips = sorted(content.slips, key=lambda slip: (not is_on_board(slip, org_id), slip.point_id))
    return [RouteEntry(slip.id, slip.updated_at, is_on_board(slip, org_id)) for slip in slips]


def is_on_board(slip: Slip, org_id: str) -> bool:
    """Return whether carrier `org_id` holds the load, also when its next leg is to be signed."""
    is_between_own_legs = (
        slip.origin.kind is OriginKind.PREVIOUS_CARRIER and slip.origin.org_id == org_id
    )
    return slip.stage is SlipStage.ON_BOARD or is_between_own_legs
