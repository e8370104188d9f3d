"""List queries of the five other slip families, which differ only in their names and statuses."""

from string import Template

from dev.simulator.api.context import Call
from dev.simulator.api.pagination import build_connection, get_page_size
from dev.simulator.records import Fields
from dev.simulator.slips import Family, OtherFamilySlip

_COMMON_STATUSES = "INITIAL SENT RECEIVED PROCESSED REFUSED"
SPECIFIC_STATUSES: dict[Family, str] = {
    "bsdas": "SIGNED_BY_PRODUCER SIGNED_BY_WORKER AWAITING_CHILD CANCELED",
    "bsffs": "SIGNED_BY_EMITTER ACCEPTED PARTIALLY_REFUSED INTERMEDIATELY_PROCESSED",
    "bsdasris": "SIGNED_BY_PRODUCER AWAITING_GROUP CANCELED",
    "bsvhus": "SIGNED_BY_PRODUCER",
    "bspaohs": "DRAFT SIGNED_BY_PRODUCER PARTIALLY_REFUSED CANCELED",
}

_TYPE_DEFINITIONS = Template("""
extend type Query { $query(where: ${type}Where, first: Int, after: ID): ${type}Connection! }
type ${type}Connection { totalCount: Int! pageInfo: PageInfo! edges: [${type}Edge!]! }
type ${type}Edge { cursor: String! node: $type! }
type $type { id: ID! }
enum ${type}Status { $statuses }
input ${type}StatusFilter { _eq: ${type}Status _in: [${type}Status!] }
input ${type}TransporterWhere { company: CompanyWhere }
input ${type}Where {
  isDraft: Boolean
  status: ${type}StatusFilter
  transporter: ${type}TransporterWhere
}
""")


def generate_type_definitions() -> str:
    return "".join(
        _TYPE_DEFINITIONS.substitute(
            query=family,
            type=family.removesuffix("s").capitalize(),
            statuses=f"{_COMMON_STATUSES} {statuses}",
        )
        for family, statuses in SPECIFIC_STATUSES.items()
    )


def list_family_slips(call: Call, arguments: Fields) -> Fields:
    org_ids = call.register.get_permitted_org_ids(call.user, "BSD_CAN_LIST")
    slips = [
        slip
        for slip in reversed(call.register.other_family_slips)
        if slip.family == call.operation
        and slip.carrier.org_id in org_ids
        and _matches_where(slip, arguments.get("where") or {})
    ]
    page_size = get_page_size(arguments.get("first"), maximum=500)
    return build_connection(slips, page_size, arguments.get("after"))


def _matches_where(slip: OtherFamilySlip, where: Fields) -> bool:
    company = (where.get("transporter") or {}).get("company") or {}
    return (
        _matches_state(slip, where.get("isDraft"), where.get("status") or {})
        and _matches_filter(slip.carrier.siret, company.get("siret") or {})
        and _matches_filter(slip.carrier.vat_number, company.get("vatNumber") or {})
    )


def _matches_state(slip: OtherFamilySlip, is_draft: bool | None, status_filter: Fields) -> bool:
    status = slip.status
    if slip.family == "bspaohs" and not is_draft:
        # This family stores a draft as a status. Given both filters, the platform applies neither.
        if is_draft is False and status_filter:
            return True
        status = "DRAFT" if slip.is_draft else status
    return is_draft in (None, slip.is_draft) and _matches_filter(status, status_filter)


def _matches_filter(value: str | None, conditions: Fields) -> bool:
    expected, candidates = conditions.get("_eq"), conditions.get("_in")
    return expected in (None, value) and (candidates is None or value in candidates)
