"""Companies, users and the permissions of each role."""

from typing import Literal

from pydantic import Field

from dev.simulator.records import Record, Timestamp, generate_id

Role = Literal["READER", "DRIVER", "MEMBER", "ADMIN"]

_READ_PERMISSIONS = ["BSD_CAN_READ", "BSD_CAN_LIST", "COMPANY_CAN_READ"]
_DRIVER_PERMISSIONS = [
    *_READ_PERMISSIONS,
    "BSD_CAN_UPDATE",
    "BSD_CAN_SIGN_TRANSPORT",
    "BSD_CAN_SIGN_DELIVERY",
]
_MEMBER_PERMISSIONS = [*_DRIVER_PERMISSIONS, "BSD_CAN_CREATE", "BSD_CAN_SIGN_EMISSION"]

# The subset of the platform's permissions that concerns a carrier.
PERMISSIONS_BY_ROLE: dict[Role, list[str]] = {
    "READER": [*_READ_PERMISSIONS, "REGISTRY_CAN_READ"],
    "DRIVER": _DRIVER_PERMISSIONS,
    "MEMBER": _MEMBER_PERMISSIONS,
    "ADMIN": [*_MEMBER_PERMISSIONS, "COMPANY_CAN_UPDATE", "COMPANY_CAN_MANAGE_MEMBERS"],
}


class TransporterReceipt(Record):
    id: str = Field(default_factory=generate_id)
    receipt_number: str
    department: str
    validity_limit: Timestamp


class Company(Record):
    id: str = Field(default_factory=generate_id)
    siret: str | None
    vat_number: str | None = None
    name: str
    given_name: str | None = None
    address: str
    contact: str | None
    contact_phone: str | None
    contact_email: str | None
    company_types: list[str]
    security_code: int
    transporter_receipt: TransporterReceipt | None = None
    is_dormant_since: Timestamp | None = None
    # Producers that let this carrier take their appendix 1 slips without their signature.
    signature_automation_org_ids: list[str] = Field(default_factory=list)

    @property
    def org_id(self) -> str:
        return self.siret or self.vat_number or self.id


class User(Record):
    id: str
    email: str
    name: str | None
    phone: str | None = None
