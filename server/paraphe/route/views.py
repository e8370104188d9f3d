"""The route endpoint."""

from flask import Response, request

from paraphe.companies.memberships import Membership, require_membership
from paraphe.extensions import db
from paraphe.openapi import create_blueprint
from paraphe.replies import build_json_response
from paraphe.route.content import MEMBER_FIELDS
from paraphe.route.schemas import CollectionPoint, Route
from paraphe.route.snapshots import CarrierAccess, load_content
from paraphe.schemas import CompanyQuery
from paraphe.sites.store import get_sites
from paraphe.slips import Origin, Slip

blueprint = create_blueprint("route", __name__)


@blueprint.get("/route", responses={200: Route, 304: None})
def get_route(query: CompanyQuery) -> Response:
    """Get every slip that the company must collect or has on board.

    Send the reply's ETag in If-None-Match to get 304 while nothing has changed.
    """
    response = build_json_response(build_route(require_membership(query.company)))
    # A weak tag is the same under every Content-Encoding.
    response.add_etag(weak=True)
    response.make_conditional(request)
    return response


def build_route(membership: Membership) -> Route:
    content = load_content(CarrierAccess.from_membership(membership))
    points = list_points(membership, content.slips)
    db.session.commit()
    member_values = {name: getattr(membership.company, name) for name in MEMBER_FIELDS}
    return Route(
        company=content.company.model_copy(update=member_values),
        points=points,
        slips=content.slips,
        other_family_counts=content.other_family_counts,
    )


def list_points(membership: Membership, slips: list[Slip]) -> list[CollectionPoint]:
    """Return the points of `slips`. The first slip of a point gives its origin."""
    origins: dict[str, Origin] = {}
    for slip in slips:
        origins.setdefault(slip.point_id, slip.origin)
    sites = get_sites(membership.environment, membership.org_id, list(origins))
    return [
        CollectionPoint(
            id=point_id,
            origin=origin,
            position=sites[point_id].position if point_id in sites else None,
            access_note=sites[point_id].access_note if point_id in sites else None,
        )
        for point_id, origin in origins.items()
    ]
