"""Reads and writes of a company's sites."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import Select, select
from sqlalchemy.dialects.mysql import insert

from paraphe.clock import get_current_time
from paraphe.extensions import db
from paraphe.schemas import Environment, Position
from paraphe.signatures.schemas import MeasuredPosition
from paraphe.sites.keys import compute_point_id
from paraphe.sites.models import Site
from paraphe.sites.schemas import SiteEdit
from paraphe.sites.values import clean_text, round_degrees
from paraphe.slips import Origin

MAX_ACCURACY_METERS = 100


def select_sites(environment: Environment, company_org_id: str) -> Select[Site]:
    return select(Site).filter_by(environment=environment, company_org_id=company_org_id)


def get_sites(
    environment: Environment, company_org_id: str, point_ids: Collection[str]
) -> dict[str, Site]:
    """Return the company's stored sites among `point_ids`, by point id."""
    query = select_sites(environment, company_org_id).where(Site.point_id.in_(point_ids))
    return {site.point_id: site for site in db.session.scalars(query)}


def apply_site_edit(environment: Environment, company_org_id: str, edit: SiteEdit) -> None:
    """Store each value of `edit`, unless that value was edited later."""
    # A phone whose clock is ahead must not outrank the edits that follow it.
    edited_at = min(edit.edited_at, get_current_time())
    site = lock_site(environment, company_org_id, edit.org_id, edit.address)
    if edit.position is not None and is_latest(edited_at, site.position_edited_at):
        set_position(site, edit.position)
        site.position_edited_at = edited_at
    if edit.access_note is not None and is_latest(edited_at, site.note_edited_at):
        site.access_note = clean_text(edit.access_note) or None
        site.note_edited_at = edited_at
    db.session.commit()


def record_pickup_position(
    environment: Environment,
    company_org_id: str,
    origin: Origin,
    position: MeasuredPosition,
    measured_at: datetime,
) -> None:
    """Store `position` for `origin`, unless it is inaccurate or a better source gave one.

    A handover from the previous carrier has no address and can take place anywhere.
    """
    if origin.address is None or position.accuracy_meters > MAX_ACCURACY_METERS:
        return
    site = lock_site(environment, company_org_id, origin.org_id, origin.address)
    if site.position_edited_at is None and is_latest(measured_at, site.position_measured_at):
        set_position(site, position)
        site.position_measured_at = measured_at
    db.session.commit()


def lock_site(
    environment: Environment, company_org_id: str, origin_org_id: str | None, address: str
) -> Site:
    """Return the site's row, created if missing and locked until the transaction ends."""
    key = {
        "environment": environment,
        "company_org_id": company_org_id,
        "point_id": compute_point_id(origin_org_id, address),
    }
    statement = insert(Site).values(**key, origin_org_id=origin_org_id, address=clean_text(address))
    db.session.execute(statement.on_duplicate_key_update(point_id=Site.point_id))
    return db.session.get_one(Site, key, with_for_update=True, populate_existing=True)


def set_position(site: Site, position: Position) -> None:
    site.latitude = round_degrees(position.latitude)
    site.longitude = round_degrees(position.longitude)


def is_latest(timestamp: datetime, stored_timestamp: datetime | None) -> bool:
    return stored_timestamp is None or timestamp >= stored_timestamp
