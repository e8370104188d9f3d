"""Root fields that read accounts, slips and PDF links."""

import itertools
from datetime import datetime

from dev.simulator.accounts import Company, User
from dev.simulator.api.context import Call
from dev.simulator.api.pagination import DEFAULT_PAGE_SIZE, build_connection, get_page_size
from dev.simulator.api.scalars import parse_datetime
from dev.simulator.errors import ForbiddenError, UserInputError
from dev.simulator.records import Fields
from dev.simulator.register import Register
from dev.simulator.slips import Slip


def get_current_user(call: Call, _arguments: Fields) -> User:
    return call.user


def list_user_companies(register: Register, user: User) -> list[Company]:
    return [register.companies[org_id] for org_id in register.get_roles(user)]


def list_my_companies(call: Call, arguments: Fields) -> Fields:
    companies = list_user_companies(call.register, call.user)
    page_size = get_page_size(arguments.get("first"), maximum=500)
    return build_connection(companies, page_size, arguments.get("after"))


def get_company_profile(call: Call, arguments: Fields) -> Company:
    org_id = arguments.get("siret")
    if org_id not in call.register.companies:
        raise UserInputError("Aucun établissement trouvé avec ce SIRET")
    return call.register.companies[org_id]


def get_form(call: Call, arguments: Fields) -> Slip:
    slip_id, readable_id = arguments.get("id"), arguments.get("readableId")
    if slip_id and not readable_id:
        slip = call.register.get_slip(slip_id)
    elif readable_id and not slip_id:
        slip = call.register.get_slip_by_readable_id(readable_id)
    else:
        raise UserInputError("Vous devez préciser soit un id soit un readableId")
    call.require_read_access(slip)
    return slip


def list_forms(call: Call, arguments: Fields) -> list[Slip]:
    register = call.register
    org_id = _select_org_id(call, arguments)
    message = f"Vous n'avez pas la permission de lister les bordereaux de l'établissement {org_id}"
    call.require_permission("BSD_CAN_LIST", {org_id}, message)
    page_size = get_page_size(arguments.get("first"), maximum=100)
    statuses, roles = arguments.get("status"), arguments.get("roles")
    updated_after = _parse_date(arguments.get("updatedAfter"))

    slips = _list_indexed_slips(register, org_id)
    skipped_count = 0
    if cursor := arguments.get("cursorAfter"):
        cursor_row = register.find_row_number(cursor)
        if cursor_row is None:
            return []
        slips = [slip for slip in slips if (register.find_row_number(slip.id) or 0) <= cursor_row]
        # The platform starts at the cursor's position and skips one match. When the cursor's
        # slip no longer matches the filters, the slip after it is the one skipped.
        skipped_count = 1
    matches = (
        slip
        for slip in slips
        if (not statuses or slip.status in statuses)
        and (not updated_after or slip.updated_at >= updated_after)
        and org_id in slip.get_org_ids(roles)
    )
    return list(itertools.islice(matches, skipped_count, skipped_count + page_size))


def list_status_logs(call: Call, arguments: Fields) -> Fields:
    org_id = _select_org_id(call, arguments)
    message = "Vous n'avez pas le droit d'accéder au siret précisé"
    call.require_permission("BSD_CAN_READ", {org_id}, message)
    slip_ids = {slip.id for slip in _list_indexed_slips(call.register, org_id)}
    if slip_id := arguments.get("formId"):
        slip_ids &= {slip_id}
    earliest = _parse_date(arguments.get("loggedAfter"))
    latest = _parse_date(arguments.get("loggedBefore"))
    logs = [
        log
        for log in reversed(call.register.status_logs)
        if log.slip_id in slip_ids
        and (not earliest or log.logged_at >= earliest)
        and (not latest or log.logged_at <= latest)
    ]
    logs.sort(key=lambda log: log.logged_at, reverse=True)
    connection = build_connection(logs, DEFAULT_PAGE_SIZE, arguments.get("cursorAfter"))
    return {
        "count": connection["totalCount"],
        "statusLogs": [edge["node"] for edge in connection["edges"]],
        **connection["pageInfo"],
    }


def create_download_link(call: Call, arguments: Fields) -> Fields:
    slip = call.register.get_slip(arguments["id"])
    call.require_read_access(slip)
    token = call.register.downloads.issue_token(slip.id)
    return {"token": token, "downloadLink": f"{call.base_url}/download?token={token}"}


def create_road_control_link(call: Call, arguments: Fields) -> str:
    slip = call.register.get_slip(arguments["input"]["bsdId"])
    if slip.status not in ("SENT", "RESENT"):
        raise ForbiddenError(
            "Seuls les bordereaux pris en charge par un transporteur peuvent être consultés "
            "via un accès temporaire."
        )
    call.require_read_access(slip)
    return f"{call.base_url}/road-control/{call.register.road_controls.issue_token(slip.id)}"


def _list_indexed_slips(register: Register, org_id: str) -> list[Slip]:
    """The platform's index omits a carrier that only has the leg after temporary storage."""
    return [
        slip
        for slip in register.list_slips(org_id)
        if slip.temporary_storage_detail is None
        or org_id in {leg.company.org_id for leg in slip.transporters}
        or org_id in slip.get_org_ids(["EMITTER", "RECIPIENT", "ECO_ORGANISME"])
    ]


def _select_org_id(call: Call, arguments: Fields) -> str:
    """Return the `siret` argument, which defaults to the user's only company."""
    if org_id := arguments.get("siret"):
        return str(org_id)
    org_ids = list(call.register.get_roles(call.user))
    if len(org_ids) != 1:
        raise UserInputError("Vous devez préciser pour quel siret vous souhaitez consulter")
    return org_ids[0]


def _parse_date(text: str | None) -> datetime | None:
    return parse_datetime(text) if text else None
