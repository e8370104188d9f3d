"""What a snapshot stores. A change to these models or to `Slip` needs a new FORMAT_VERSION."""

import hashlib
from datetime import datetime
from typing import NamedTuple

from pydantic import BaseModel, TypeAdapter

from paraphe.companies.schemas import Company
from paraphe.route.schemas import FamilyCount
from paraphe.slips import Origin, OriginKind, Slip, SlipStage
from paraphe.trackdechets import Listing

FORMAT_VERSION = 1
# The fields of Company that describe the member who reads it.
MEMBER_FIELDS = {"role", "can_sign", "is_manager"}


class RouteSummary(BaseModel):
    """All of the route but its slips, which are stored serialized and sent without parsing."""

    company: Company
    origins_by_point_id: dict[str, Origin]
    other_family_counts: list[FamilyCount] | None
    page_cursors: list[str]


class RouteEntry(NamedTuple):
    slip_id: str
    updated_at: datetime
    is_on_board: bool


SLIPS_ADAPTER = TypeAdapter(list[Slip])
ENTRIES_ADAPTER = TypeAdapter(list[RouteEntry])
FAMILY_COUNTS_ADAPTER: TypeAdapter[list[FamilyCount] | None] = TypeAdapter(list[FamilyCount] | None)


def build_summary(listing: Listing, family_counts: list[FamilyCount] | None) -> RouteSummary:
    origins: dict[str, Origin] = {}
    for slip in listing.slips:
        origins.setdefault(slip.point_id, slip.origin)
    return RouteSummary(
        company=listing.company,
        origins_by_point_id=origins,
        other_family_counts=family_counts,
        page_cursors=list(listing.page_cursors),
    )


def compute_digest(summary: RouteSummary, slips_json: bytes) -> str:
    """Return a hash of the route that does not depend on which member listed it."""
    summary_json = summary.model_dump_json(exclude={"company": MEMBER_FIELDS, "page_cursors": True})
    return hashlib.sha256(summary_json.encode() + slips_json).hexdigest()


def list_entries(listing: Listing) -> list[RouteEntry]:
    """Return the slips in the order in which phones ask for PDFs: on board, then by point."""
    org_id = listing.company.org_id
    slips = sorted(listing.slips, key=lambda slip: (not is_on_board(slip, org_id), slip.point_id))
    return [RouteEntry(slip.id, slip.updated_at, is_on_board(slip, org_id)) for slip in slips]


def is_on_board(slip: Slip, org_id: str) -> bool:
    """Return whether carrier `org_id` holds the load, also when its next leg is to be signed."""
    is_between_own_legs = (
        slip.origin.kind is OriginKind.PREVIOUS_CARRIER and slip.origin.org_id == org_id
    )
    return slip.stage is SlipStage.ON_BOARD or is_between_own_legs
