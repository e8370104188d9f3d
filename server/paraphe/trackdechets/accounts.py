"""The platform user and their companies."""

from dataclasses import dataclass
from zoneinfo import ZoneInfo

from pydantic import AliasPath, Field

from paraphe.companies.schemas import Company, Contact, Receipt, Role
from paraphe.trackdechets.errors import PlatformForbiddenError
from paraphe.trackdechets.graphql import GraphQLCaller, Operation, Reply, parse_payload
from paraphe.trackdechets.operations import ACCOUNT_QUERY, CARRIED_SLIP_LOOKUP
from paraphe.trackdechets.payloads import Payload, Text, Time

PLATFORM_TIME_ZONE = ZoneInfo("Europe/Paris")
FIRST_ACCOUNT_PAGE = Operation(ACCOUNT_QUERY)


@dataclass(frozen=True)
class Account:
    user_id: str
    email: str
    name: str | None
    companies: list[Company]


class User(Payload):
    id: str
    email: Text
    name: Text = ""


class TransporterReceipt(Payload):
    receipt_number: Text
    department: Text = ""
    validity_limit: Time | None = None


class SignatureAutomation(Payload):
    emitter_siret: str | None = Field(default=None, validation_alias=AliasPath("from", "siret"))


class CompanyProfile(Payload):
    org_id: str
    siret: str = ""
    name: Text = ""
    given_name: Text = ""
    address: Text = ""
    contact: Text = ""
    contact_phone: Text = ""
    contact_email: Text = ""
    company_types: tuple[str, ...] = ()
    user_role: str = ""
    user_permissions: tuple[str, ...] = ()
    is_dormant_since: Time | None = None
    transporter_receipt: TransporterReceipt | None = None
    received_signature_automations: tuple[SignatureAutomation, ...] = ()

    @property
    def can_sign(self) -> bool:
        return "BSD_CAN_SIGN_TRANSPORT" in self.user_permissions


class CompanyEdge(Payload):
    node: CompanyProfile


class AccountPage(Payload):
    me: User
    edges: list[CompanyEdge] = Field(validation_alias=AliasPath("myCompanies", "edges"))
    has_next_page: bool = Field(
        validation_alias=AliasPath("myCompanies", "pageInfo", "hasNextPage")
    )
    end_cursor: str | None = Field(
        validation_alias=AliasPath("myCompanies", "pageInfo", "endCursor")
    )


def fetch_account(caller: GraphQLCaller) -> Account:
    """Return the user of `caller` with all of their companies."""
    user, profiles = read_account_pages(caller, caller.execute(FIRST_ACCOUNT_PAGE))
    # A company without the carrier profile can be the exempt carrier on a slip.
    other_org_ids = [item.org_id for item in profiles if "TRANSPORTER" not in item.company_types]
    carried_slips, _ = caller.look_up(CARRIED_SLIP_LOOKUP, other_org_ids)
    non_carrier_ids = {
        org_id for org_id, slips in carried_slips.items() if not (isinstance(slips, list) and slips)
    }
    companies = [
        map_company(profile, is_carrier=profile.org_id not in non_carrier_ids)
        for profile in profiles
    ]
    return Account(user.id, user.email, user.name or None, companies)


def read_profile(caller: GraphQLCaller, first_reply: Reply, org_id: str) -> CompanyProfile:
    """Return the profile of `org_id`, given the reply to FIRST_ACCOUNT_PAGE."""
    _, profiles = read_account_pages(caller, first_reply)
    for profile in profiles:
        if profile.org_id == org_id:
            return profile
    raise PlatformForbiddenError(f"The user is not a member of company {org_id}")


def read_account_pages(
    caller: GraphQLCaller, first_reply: Reply
) -> tuple[User, list[CompanyProfile]]:
    page = parse_payload(AccountPage, first_reply.get_data())
    profiles = [edge.node for edge in page.edges]
    while page.has_next_page and page.end_cursor:
        reply = caller.execute(Operation(ACCOUNT_QUERY, {"after": page.end_cursor}))
        page = parse_payload(AccountPage, reply.get_data())
        profiles += [edge.node for edge in page.edges]
    return page.me, profiles


def map_company(profile: CompanyProfile, *, is_carrier: bool) -> Company:
    role = Role.__members__.get(profile.user_role, Role.READER)
    return Company(
        org_id=profile.org_id,
        name=profile.name or profile.given_name or profile.org_id,
        address=profile.address or None,
        contact=Contact(
            name=profile.contact or None,
            phone=profile.contact_phone or None,
            email=profile.contact_email or None,
        ),
        receipt=map_receipt(profile.transporter_receipt) if profile.transporter_receipt else None,
        is_carrier=is_carrier,
        is_foreign=not profile.siret,
        is_dormant=profile.is_dormant_since is not None,
        role=role,
        can_sign=profile.can_sign,
        is_manager=role in (Role.ADMIN, Role.MEMBER),
    )


def map_receipt(receipt: TransporterReceipt) -> Receipt:
    limit = receipt.validity_limit
    return Receipt(
        number=receipt.receipt_number,
        department=receipt.department or None,
        valid_until=limit.astimezone(PLATFORM_TIME_ZONE).date() if limit else None,
    )
