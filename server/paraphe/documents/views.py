"""Endpoints for one slip's PDF and inspection link."""

import random

from flask import Response

from paraphe.admission import limit_concurrency
from paraphe.companies.memberships import require_membership
from paraphe.documents.pdfs import MAX_OWNERSHIP_AGE, load_pdf
from paraphe.documents.schemas import InspectionLink, SlipPath
from paraphe.error_codes import ErrorCode, ErrorReply
from paraphe.errors import ApiError
from paraphe.extensions import db, limiter
from paraphe.openapi import create_blueprint, describe_file_reply
from paraphe.replies import build_json_response
from paraphe.route.content import RouteEntry
from paraphe.route.snapshots import SNAPSHOT_LIFETIME, CarrierAccess, load_entries
from paraphe.schemas import CompanyQuery
from paraphe.signatures.schemas import SignatureFailure
from paraphe.trackdechets import PlatformRateLimitError, PlatformRefusalError, get_platform_client

CONCURRENT_PDF_COUNT = 2
# The budget frees a request within seconds, but not one for each phone that is waiting.
PDF_RETRY_AFTER_RANGE_SECONDS = (15, 30)
SLIP_GONE_FAILURES = (SignatureFailure.SLIP_DELETED, SignatureFailure.NOT_THE_CARRIER)

blueprint = create_blueprint("documents", __name__)


class SlipNotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.NOT_FOUND, "The slip is not on this company's route.")


class SlipNotOnBoardError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.SLIP_NOT_ON_BOARD, "The register shows no pickup in progress.")


@blueprint.get(
    "/slips/<id>/pdf", responses={200: describe_file_reply("application/pdf"), 404: ErrorReply}
)
@limit_concurrency(CONCURRENT_PDF_COUNT)
def get_slip_pdf(path: SlipPath, query: CompanyQuery) -> Response:
    """Get the slip's PDF, at least as recent as the route last served."""
    access = CarrierAccess.from_membership(require_membership(query.company))
    entry, entries = require_entry(access, path.id, must_be_on_board=False)
    try:
        content = load_pdf(access, entry, entries)
    except PlatformRefusalError as error:
        if error.failure in SLIP_GONE_FAILURES:
            raise SlipNotFoundError from error
        raise
    except PlatformRateLimitError as error:
        spread_seconds = random.randint(*PDF_RETRY_AFTER_RANGE_SECONDS)
        error.retry_after_seconds = max(error.retry_after_seconds, spread_seconds)
        raise
    return Response(content, mimetype="application/pdf")


@blueprint.post(
    "/slips/<id>/inspection-link",
    responses={200: InspectionLink, 404: ErrorReply, 409: ErrorReply},
)
@limiter.limit("60/minute")
def create_inspection_link(path: SlipPath, query: CompanyQuery) -> Response:
    """Create a link that opens the PDF of an on-board slip, without sign-in, for 30 minutes."""
    access = CarrierAccess.from_membership(require_membership(query.company))
    require_entry(access, path.id, must_be_on_board=True)
    db.session.commit()
    try:
        link = get_platform_client(access.environment).create_inspection_link(access.token, path.id)
    except PlatformRefusalError as error:
        if error.failure in SLIP_GONE_FAILURES:
            raise SlipNotFoundError from error
        raise SlipNotOnBoardError from error
    return build_json_response(link)


def require_entry(
    access: CarrierAccess, slip_id: str, *, must_be_on_board: bool
) -> tuple[RouteEntry, list[RouteEntry]]:
    """Return the entry of `slip_id` and all the route's entries, or raise 404 or 409.

    An older snapshot is enough to accept the request, but only a current one can refuse it.
    """
    for max_age in (MAX_OWNERSHIP_AGE, SNAPSHOT_LIFETIME):
        entries = load_entries(access, max_age)
        entry = next((item for item in entries if item.slip_id == slip_id), None)
        if entry is not None and (entry.is_on_board or not must_be_on_board):
            return entry, entries
    raise SlipNotFoundError if entry is None else SlipNotOnBoardError
