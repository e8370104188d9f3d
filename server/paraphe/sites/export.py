"""A company's sites as a CSV file that the import reads back."""

from collections.abc import Iterable
from decimal import Decimal

from flask import Response

from paraphe.companies.memberships import Membership
from paraphe.extensions import db
from paraphe.sites.models import Site
from paraphe.sites.store import select_sites
from paraphe.sites.values import clean_text
from paraphe.slips import Slip
from paraphe.spreadsheets import Cell, build_csv_response

HEADER = ["SIRET", "Adresse", "Latitude", "Longitude", "Note"]


def build_sites_export(membership: Membership, open_slips: Iterable[Slip]) -> Response:
    """Return the stored sites, and a row to fill in for each other origin of `open_slips`."""
    sites = {
        slip.point_id: Site(origin_org_id=slip.origin.org_id, address=slip.origin.address)
        for slip in open_slips
        if slip.origin.address is not None
    }
    stored_sites = db.session.scalars(select_sites(membership.environment, membership.org_id))
    sites |= {site.point_id: site for site in stored_sites}
    ordered_sites = sorted(
        sites.values(), key=lambda site: (site.origin_org_id or "", site.address)
    )
    return build_csv_response("sites.csv", HEADER, map(build_row, ordered_sites))


def build_row(site: Site) -> list[Cell]:
    coordinates = [
        None if degrees is None else Decimal(str(degrees))
        for degrees in (site.latitude, site.longitude)
    ]
    return [site.origin_org_id, clean_text(site.address), *coordinates, site.access_note]
