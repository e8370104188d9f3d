"""Requests and replies about one slip's documents."""

from paraphe.schemas import ApiModel, SlipId, Timestamp


class SlipPath(ApiModel):
    id: SlipId


class InspectionLink(ApiModel):
    url: str
    expires_at: Timestamp
