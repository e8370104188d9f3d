"""The platform's `Form` and its parts, as `operations.FORM_FRAGMENTS` selects them."""

from datetime import datetime, timedelta
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel

from paraphe.schemas import MAX_TIMESTAMP, MIN_TIMESTAMP


def clean_text(text: str) -> str:
    """Return `text` trimmed, without the escapes that the platform's HTML filter adds."""
    return text.replace("&lt;", "<").replace("&gt;", ">").strip()


def clamp_time(time: datetime) -> datetime:
    """Return `time` within our timestamp range: the platform accepts any signature date."""
    return min(max(time, MIN_TIMESTAMP), MAX_TIMESTAMP - timedelta(days=1))


Text = Annotated[str, AfterValidator(clean_text)]
Time = Annotated[AwareDatetime, AfterValidator(clamp_time)]


class Payload(BaseModel):
    """A GraphQL object in which a null field takes its default."""

    model_config = ConfigDict(alias_generator=to_camel, frozen=True, hide_input_in_errors=True)

    @model_validator(mode="before")
    @classmethod
    def drop_null_fields(cls, value: object) -> object:
        if not isinstance(value, dict):
            return value
        return {name: item for name, item in value.items() if item is not None}


class FormCompany(Payload):
    org_id: Text = ""
    siret: Text = ""
    vat_number: Text = ""
    name: Text = ""
    address: Text = ""
    contact: Text = ""
    phone: Text = ""
    mail: Text = ""


class WorkSite(Payload):
    name: Text = ""
    address: Text = ""
    postal_code: Text = ""
    city: Text = ""
    infos: Text = ""


class Emitter(Payload):
    type: str = ""
    is_private_individual: bool = False
    is_foreign_ship: bool = False
    company: FormCompany = FormCompany()
    work_site: WorkSite = WorkSite()


class Recipient(Payload):
    cap: Text = ""
    processing_operation: Text = ""
    is_temp_storage: bool = False
    company: FormCompany = FormCompany()


class PackagingInfo(Payload):
    type: str
    other: Text = ""
    quantity: int = 0
    volume: float | None = None
    identification_numbers: tuple[Text, ...] = ()


class WasteDetails(Payload):
    code: Text = ""
    name: Text = ""
    is_dangerous: bool = False
    pop: bool = False
    consistences: tuple[str, ...] = ()
    quantity: float = 0
    quantity_type: str = ""
    packaging_infos: tuple[PackagingInfo, ...] = ()
    is_subject_to_adr: bool | None = Field(default=None, alias="isSubjectToADR")
    onu_code: Text = ""
    non_road_regulation_mention: Text = ""


class Transporter(Payload):
    id: str
    company: FormCompany = FormCompany()
    mode: str = ""
    number_plate: Text = ""
    custom_info: Text = ""
    is_exempted_of_receipt: bool = False
    taken_over_at: Time | None = None
    taken_over_by: Text = ""


class TransportSegment(Payload):
    id: str
    ready_to_take_over: bool = False


class Shipment(Payload):
    """The fields that a form and its shipment after temporary storage share."""

    waste_details: WasteDetails = WasteDetails()
    emitted_at: Time | None = None
    emitted_by: Text = ""
    taken_over_at: Time | None = None
    taken_over_by: Text = ""


class TemporaryStorageDetail(Shipment):
    destination: Recipient = Recipient()
    transporter: Transporter | None = None


class Form(Shipment):
    id: str
    readable_id: str
    custom_id: Text = ""
    status: str
    created_at: Time
    updated_at: Time
    emitted_by_eco_organisme: bool = False
    emitter: Emitter = Emitter()
    eco_organisme: FormCompany | None = None
    recipient: Recipient = Recipient()
    transporters: tuple[Transporter, ...] = ()
    transport_segments: tuple[TransportSegment, ...] = ()
    temporary_storage_detail: TemporaryStorageDetail | None = None

    @property
    def is_appendix1_container(self) -> bool:
        return self.emitter.type == "APPENDIX1"

    @property
    def is_appendix1_child(self) -> bool:
        return self.emitter.type == "APPENDIX1_PRODUCER"
