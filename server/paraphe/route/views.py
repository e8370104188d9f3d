"""The route endpoint."""

from flask import Response, request

from paraphe.admission import limit_concurrency
from paraphe.companies.memberships import Membership, require_membership
from paraphe.extensions import db
from paraphe.openapi import create_blueprint
from paraphe.route.content import MEMBER_FIELDS
from paraphe.route.schemas import CollectionPoint, Route
from paraphe.route.snapshots import CarrierAccess, load_route
from paraphe.schemas import CompanyQuery
from paraphe.sites.store import get_sites
from paraphe.slips import Origin

CONCURRENT_REQUEST_COUNT = 4

blueprint = create_blueprint("route", __name__)


@blueprint.get("/route", responses={200: Route, 304: None})
@limit_concurrency(CONCURRENT_REQUEST_COUNT)
def get_route(query: CompanyQuery) -> Response:
    """Get every slip that the company must collect or has on board.

    Send the reply's ETag in If-None-Match to get 304 while nothing has changed.
    """
    membership = require_membership(query.company)
    response = Response(serialize_route(membership), mimetype="application/json")
    # A weak tag is the same under every Content-Encoding.
    response.add_etag(weak=True)
    response.make_conditional(request)
    return response


def serialize_route(membership: Membership) -> bytes:
    """Return the Route as JSON. Its slips are copied as stored, to spare parsing them."""
    summary, slips_json = load_route(CarrierAccess.from_membership(membership))
    points = list_points(membership, summary.origins_by_point_id)
    db.session.commit()
    member_values = {name: getattr(membership.company, name) for name in MEMBER_FIELDS}
    route = Route(
        company=summary.company.model_copy(update=member_values),
        points=points,
        slips=[],
        other_family_counts=summary.other_family_counts,
    )
    other_fields = route.model_dump_json(exclude={"slips"}).removeprefix("{").encode()
    return b'{"slips":%b,%b' % (slips_json, other_fields)


def list_points(membership: Membership, origins: dict[str, Origin]) -> list[CollectionPoint]:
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
