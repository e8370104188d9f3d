"""Fields that are computed from a record instead of stored on it."""

from collections.abc import Callable
from typing import Any

from dev.simulator.accounts import PERMISSIONS_BY_ROLE, Company, Role, User
from dev.simulator.api.context import RequestContext
from dev.simulator.api.queries import list_user_companies
from dev.simulator.records import Fields
from dev.simulator.slips import Slip, StatusLog


def _list_companies(user: User, context: RequestContext) -> list[Company]:
    return list_user_companies(context.register, user)


def _get_role(company: Company, context: RequestContext) -> Role | None:
    return context.register.get_roles(context.user).get(company.org_id) if context.user else None


def _list_permissions(company: Company, context: RequestContext) -> list[str]:
    role = _get_role(company, context)
    return PERMISSIONS_BY_ROLE[role] if role else []


def _list_signature_automations(company: Company, context: RequestContext) -> list[Fields]:
    return [
        {"from": context.register.companies[org_id], "to": company}
        for org_id in company.signature_automation_org_ids
    ]


def _list_segments(slip: Slip, _context: RequestContext) -> list[Fields]:
    return [
        {**leg.model_dump(), "segmentNumber": number, "transporter": leg}
        for number, leg in enumerate(slip.transporters[1:], start=2)
    ]


def _summarize_state(slip: Slip, _context: RequestContext) -> Fields:
    storage = slip.active_storage_detail
    waste = storage.waste_details if storage else slip.waste_details
    leg = storage.transporter if storage else slip.transporter
    return {
        "emitter": (slip.recipient if storage else slip.emitter).company,
        "recipient": (storage.destination if storage else slip.recipient).company,
        "transporter": leg and leg.company,
        "transporterNumberPlate": leg and leg.number_plate,
        "transporterCustomInfo": leg and leg.custom_info,
        "quantity": waste.quantity,
        "quantityType": waste.quantity_type or "REAL",
        "packagingInfos": waste.packaging_infos,
        "isSubjectToADR": waste.is_subject_to_adr,
        "onuCode": waste.onu_code,
        "nonRoadRegulationMention": waste.non_road_regulation_mention,
    }


def _list_children(slip: Slip, context: RequestContext) -> list[Fields]:
    children = [context.register.get_slip(id_, include_deleted=True) for id_ in slip.child_ids]
    return [{"form": child, "quantity": 0} for child in children if not child.is_deleted]


def _list_containers(slip: Slip, context: RequestContext) -> list[Fields]:
    if slip.container_id is None:
        return []
    container = context.register.get_slip(slip.container_id, include_deleted=True)
    return [{"form": container, "quantity": 0}]


def _get_logged_slip(log: StatusLog, context: RequestContext) -> Slip:
    return context.register.get_slip(log.slip_id, include_deleted=True)


COMPUTED_FIELDS: dict[tuple[str, str], Callable[[Any, RequestContext], object]] = {
    ("User", "companies"): _list_companies,
    ("CompanyPrivate", "userRole"): _get_role,
    ("CompanyPrivate", "userPermissions"): _list_permissions,
    ("CompanyPrivate", "receivedSignatureAutomations"): _list_signature_automations,
    # Only the deprecated segment mutations fill this field.
    ("Form", "nextTransporterSiret"): lambda _slip, _context: None,
    ("Form", "transportSegments"): _list_segments,
    ("Form", "stateSummary"): _summarize_state,
    ("Form", "grouping"): _list_children,
    ("Form", "groupedIn"): _list_containers,
    ("StatusLog", "form"): _get_logged_slip,
}
