"""A slip (the platform's `Form`) and its parts."""

from typing import Literal, Self

from pydantic import Field, JsonValue

from dev.simulator.accounts import Company, User
from dev.simulator.records import Record, Timestamp, generate_id

Family = Literal["bsdas", "bsffs", "bsdasris", "bsvhus", "bspaohs"]


class Party(Record):
    """A company as written on a slip. It does not follow the company's profile."""

    name: str | None = None
    siret: str | None = None
    vat_number: str | None = None
    omi_number: str | None = None
    address: str | None = None
    contact: str | None = None
    phone: str | None = None
    mail: str | None = None

    @classmethod
    def from_company(cls, company: Company) -> Self:
        return cls(
            name=company.name,
            siret=company.siret,
            vat_number=company.vat_number,
            address=company.address,
            contact=company.contact,
            phone=company.contact_phone,
            mail=company.contact_email,
        )

    @property
    def org_id(self) -> str | None:
        return self.siret or self.vat_number

    @property
    def country(self) -> str | None:
        if self.vat_number:
            return self.vat_number[:2]
        return "FR" if self.siret else None


class WorkSite(Record):
    name: str | None = None
    address: str | None = None
    postal_code: str | None = None
    city: str | None = None
    infos: str | None = None


class Emitter(Record):
    type: str = "PRODUCER"
    company: Party
    work_site: WorkSite | None = None
    is_private_individual: bool = False
    is_foreign_ship: bool = False


class Recipient(Record):
    company: Party
    cap: str | None = None
    processing_operation: str | None = None
    is_temp_storage: bool = False


class EcoOrganisme(Record):
    name: str
    siret: str


class Packaging(Record):
    type: str
    other: str | None = None
    quantity: int | None = None
    volume: float | None = None
    identification_numbers: list[str] = Field(default_factory=list)


class ParcelNumber(Record):
    city: str
    postal_code: str | None = None
    x: float | None = None
    y: float | None = None


class WasteDetails(Record):
    code: str | None = None
    name: str | None = None
    is_dangerous: bool | None = None
    pop: bool | None = False
    consistences: list[str] | None = None
    sample_number: str | None = None
    quantity: float | None = None
    quantity_type: str | None = None
    packaging_infos: list[Packaging] = Field(default_factory=list)
    is_subject_to_adr: bool | None = Field(default=None, alias="isSubjectToADR")
    onu_code: str | None = None
    non_road_regulation_mention: str | None = None
    parcel_numbers: list[ParcelNumber] = Field(default_factory=list)


class Transporter(Record):
    id: str = Field(default_factory=generate_id)
    company: Party
    mode: str | None = None
    number_plate: str | None = None
    custom_info: str | None = None
    is_exempted_of_receipt: bool | None = False
    receipt: str | None = None
    department: str | None = None
    validity_limit: Timestamp | None = None
    ready_to_take_over: bool = True
    taken_over_at: Timestamp | None = None
    taken_over_by: str | None = None


class TemporaryStorageDetail(Record):
    """The leg after temporary storage. Its signatures are stored here, not on `transporter`."""

    destination: Recipient
    waste_details: WasteDetails
    transporter: Transporter
    emitted_at: Timestamp | None = None
    emitted_by: str | None = None
    taken_over_at: Timestamp | None = None
    taken_over_by: str | None = None


class Slip(Record):
    id: str = Field(default_factory=generate_id)
    readable_id: str
    custom_id: str | None = None
    status: str = "SEALED"
    created_at: Timestamp
    updated_at: Timestamp
    is_deleted: bool = False
    is_direct_supply: bool = False
    emitter: Emitter
    recipient: Recipient
    transporters: list[Transporter]
    waste_details: WasteDetails
    eco_organisme: EcoOrganisme | None = None
    temporary_storage_detail: TemporaryStorageDetail | None = None
    emitted_at: Timestamp | None = None
    emitted_by: str | None = None
    emitted_by_eco_organisme: bool | None = None
    taken_over_at: Timestamp | None = None
    taken_over_by: str | None = None
    received_at: Timestamp | None = None
    received_by: str | None = None
    current_transporter_siret: str | None = None
    container_id: str | None = None
    child_ids: list[str] = Field(default_factory=list)

    @property
    def transporter(self) -> Transporter | None:
        return self.transporters[0] if self.transporters else None

    @property
    def legs(self) -> list[Transporter]:
        """Every carrier in leg order, the one after temporary storage last."""
        storage = self.temporary_storage_detail
        return [*self.transporters, storage.transporter] if storage else self.transporters

    @property
    def active_storage_detail(self) -> TemporaryStorageDetail | None:
        """The leg after temporary storage, once the storage site has sealed it."""
        storage = self.temporary_storage_detail
        return storage if storage and (self.status == "RESEALED" or storage.emitted_at) else None

    def get_org_ids(self, roles: list[str] | None = None) -> set[str]:
        """Return the companies that hold one of `roles` (`FormRole` values), or any role."""
        storage = self.temporary_storage_detail
        org_ids_by_role = {
            "EMITTER": [self.emitter.company.org_id],
            "TRANSPORTER": [leg.company.org_id for leg in self.legs],
            "RECIPIENT": [
                self.recipient.company.org_id,
                storage.destination.company.org_id if storage else None,
            ],
            "ECO_ORGANISME": [self.eco_organisme.siret if self.eco_organisme else None],
        }
        return {
            org_id
            for role in roles or org_ids_by_role
            for org_id in org_ids_by_role.get(role, [])
            if org_id
        }


class StatusLog(Record):
    id: str = Field(default_factory=generate_id)
    slip_id: str
    status: str
    logged_at: Timestamp
    updated_fields: dict[str, JsonValue]
    user: User | None


class OtherFamilySlip(Record):
    """A slip of one of the five other families, reduced to what their list filters read."""

    id: str
    family: Family
    status: str
    is_draft: bool = False
    carrier: Party
