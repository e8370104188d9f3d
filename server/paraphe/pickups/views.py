"""The pickup log: a driver's own batches, or the whole company's for a manager."""

from flask import Response

from paraphe.companies.memberships import require_membership
from paraphe.extensions import limiter
from paraphe.openapi import create_blueprint, describe_file_reply
from paraphe.pickups.entries import build_page
from paraphe.pickups.export import build_pickups_export
from paraphe.pickups.schemas import PickupsQuery, PickupsReply
from paraphe.replies import build_json_response
from paraphe.schemas import CompanyQuery

blueprint = create_blueprint("pickups", __name__)


@blueprint.get("/pickups", responses={200: PickupsReply})
def list_pickups(query: PickupsQuery) -> Response:
    """List one page of the pickup log."""
    return build_json_response(build_page(require_membership(query.company), query.cursor))


@blueprint.get("/pickups/export", responses={200: describe_file_reply("text/csv")})
@limiter.limit("10/minute")
def export_pickups(query: CompanyQuery) -> Response:
    """Export the pickup log as CSV."""
    return build_pickups_export(require_membership(query.company))
