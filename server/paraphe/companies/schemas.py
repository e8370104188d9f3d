"""A company as one of its members sees it."""

from datetime import date
from enum import StrEnum

from pydantic import Field

from paraphe.schemas import ApiModel


class Role(StrEnum):
    READER = "READER"
    DRIVER = "DRIVER"
    MEMBER = "MEMBER"
    ADMIN = "ADMIN"


class Receipt(ApiModel):
    """A carrier's waste transport receipt (récépissé)."""

    number: str
    department: str | None
    valid_until: date | None


class Contact(ApiModel):
    name: str | None
    phone: str | None
    email: str | None


class Company(ApiModel):
    org_id: str
    name: str
    address: str | None
    contact: Contact
    receipt: Receipt | None
    is_carrier: bool = Field(description="Has the carrier profile, or is the carrier on a slip.")
    is_foreign: bool
    is_dormant: bool
    role: Role
    can_sign: bool = Field(description="The user's role allows transport signatures.")
    is_manager: bool = Field(description="The user's role is ADMIN or MEMBER.")


class CompaniesReply(ApiModel):
    companies: list[Company]
