"""The route cache: one short-lived snapshot per company and environment."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta

import structlog
from sqlalchemy import ColumnElement, and_, delete, select, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import InstrumentedAttribute

from paraphe.clock import get_current_time
from paraphe.companies.memberships import Membership
from paraphe.companies.schemas import Company
from paraphe.extensions import db
from paraphe.route.content import (
    ENTRIES_ADAPTER,
    FAMILY_COUNTS_ADAPTER,
    FORMAT_VERSION,
    SLIPS_ADAPTER,
    RouteEntry,
    RouteSummary,
    build_summary,
    compute_digest,
    list_entries,
)
from paraphe.route.leases import acquire_lease, is_lease_free, iterate_attempts
from paraphe.route.models import RouteSnapshot
from paraphe.route.schemas import FamilyCount
from paraphe.schemas import Environment
from paraphe.trackdechets import (
    Listing,
    PlatformError,
    PlatformUnavailableError,
    Priority,
    get_platform_client,
)

SNAPSHOT_LIFETIME = timedelta(seconds=10)
FAMILY_COUNTS_LIFETIME = timedelta(minutes=5)
FAMILY_COUNTS_RETRY_DELAY = timedelta(minutes=1)

logger = structlog.get_logger(__name__)


@dataclass(frozen=True)
class CarrierAccess:
    """A company, and the platform token of a user whose membership has been verified."""

    environment: Environment
    org_id: str
    token: str = field(repr=False)

    @classmethod
    def from_membership(cls, membership: Membership) -> "CarrierAccess":
        return cls(membership.environment, membership.org_id, membership.platform_token)

    @property
    def key(self) -> dict[str, str]:
        return {"environment": self.environment, "org_id": self.org_id}


def load_route(access: CarrierAccess) -> tuple[RouteSummary, bytes]:
    """Return the route's summary and its slips as JSON, current within SNAPSHOT_LIFETIME."""
    columns = (RouteSnapshot.summary_json, RouteSnapshot.slips_json)
    summary_json, slips_json = load_columns(access, columns, SNAPSHOT_LIFETIME, Priority.ROUTE)
    return RouteSummary.model_validate_json(summary_json), slips_json


def load_content(access: CarrierAccess) -> Listing:
    """Return the company's route with its slips parsed."""
    summary, slips_json = load_route(access)
    return Listing(summary.company, SLIPS_ADAPTER.validate_json(slips_json))


def load_entries(
    access: CarrierAccess, max_age: timedelta, priority: Priority = Priority.ROUTE
) -> list[RouteEntry]:
    """Return the index of the company's route, at most `max_age` old and not invalidated since."""
    [entries_json] = load_columns(access, [RouteSnapshot.entries_json], max_age, priority)
    return ENTRIES_ADAPTER.validate_json(entries_json)


def load_columns(
    access: CarrierAccess,
    columns: Sequence[InstrumentedAttribute[bytes]],
    max_age: timedelta,
    priority: Priority,
) -> Sequence[bytes]:
    """Return `columns` of a fresh snapshot, in a single query when the stored one is fresh."""
    query = select(*columns).filter_by(**access.key)
    is_fresh = is_listed_since(RouteSnapshot.generation, get_current_time() - max_age)
    if row := db.session.execute(query.where(is_fresh)).one_or_none():
        return row
    ensure_snapshot(access, max_age, priority)
    return db.session.execute(query).one()


def invalidate_route(environment: Environment, org_id: str) -> None:
    """Outdate the stored route and any listing in progress, and commit."""
    db.session.execute(
        update(RouteSnapshot)
        .filter_by(environment=environment, org_id=org_id)
        .values(generation=RouteSnapshot.generation + 1)
    )
    db.session.commit()


def refresh_route(access: CarrierAccess) -> bool:
    """List the route again, and return whether any listing since the last call found a change."""
    ensure_snapshot(access, timedelta(0), Priority.POLL)
    reporting = (
        update(RouteSnapshot)
        .filter_by(**access.key, has_unreported_change=True)
        .values(has_unreported_change=False)
    )
    row_count = db.session.connection().execute(reporting).rowcount
    db.session.commit()
    return row_count == 1


def purge_snapshots(cutoff: datetime) -> int:
    """Delete the snapshots listed before `cutoff`, commit, and return their count."""
    deletion = delete(RouteSnapshot).where(
        RouteSnapshot.listed_at < cutoff, is_lease_free(RouteSnapshot.lease_expires_at)
    )
    row_count = db.session.connection().execute(deletion).rowcount
    db.session.commit()
    return row_count


def ensure_snapshot(access: CarrierAccess, max_age: timedelta, priority: Priority) -> None:
    """Return once the stored snapshot is fresh, after listing it or waiting for another worker."""
    is_fresh = build_freshness_condition(access, max_age)
    leasing = update(RouteSnapshot).filter_by(**access.key).where(~is_fresh)
    for _ in iterate_attempts():
        if db.session.scalar(select(RouteSnapshot.org_id).filter_by(**access.key).where(is_fresh)):
            return
        if acquire_lease(leasing, RouteSnapshot.lease_expires_at):
            try:
                replace_snapshot(access, priority)
            finally:
                release_lease(access)
            return
    raise PlatformUnavailableError("Timed out waiting for another worker's listing")


def build_freshness_condition(access: CarrierAccess, max_age: timedelta) -> ColumnElement[bool]:
    """Return the condition on a snapshot that can answer a request arriving now.

    It ignores later invalidations, so that a stream of signatures cannot starve the request.
    """
    current_time = get_current_time()
    generation = db.session.scalar(select(RouteSnapshot.generation).filter_by(**access.key))
    if generation is None:
        creation = insert(RouteSnapshot).values(**access.key, listed_at=current_time)
        db.session.execute(creation.on_duplicate_key_update(org_id=RouteSnapshot.org_id))
        db.session.commit()
        return build_freshness_condition(access, max_age)
    return is_listed_since(generation, current_time - max_age)


def is_listed_since(
    generation: int | InstrumentedAttribute[int], earliest_time: datetime
) -> ColumnElement[bool]:
    return and_(
        RouteSnapshot.format_version == FORMAT_VERSION,
        RouteSnapshot.listed_generation >= generation,
        RouteSnapshot.listed_at > earliest_time,
    )


def release_lease(access: CarrierAccess) -> None:
    db.session.rollback()
    db.session.execute(update(RouteSnapshot).filter_by(**access.key).values(lease_expires_at=None))
    db.session.commit()


def replace_snapshot(access: CarrierAccess, priority: Priority) -> None:
    snapshot = db.session.get_one(RouteSnapshot, access.key, populate_existing=True)
    generation = snapshot.generation
    page_cursors = read_page_cursors(snapshot)
    db.session.commit()
    client = get_platform_client(access.environment)
    listing = client.list_slips(access.token, access.org_id, priority, page_cursors)
    counts = load_family_counts(access, snapshot, listing.company, priority)
    db.session.commit()
    summary = build_summary(listing, counts)
    slips_json = SLIPS_ADAPTER.dump_json(listing.slips)

    db.session.refresh(snapshot, with_for_update=True)
    # A listing that outlived its lease must not replace one that began after an invalidation.
    if snapshot.listed_generation <= generation:
        digest = compute_digest(summary, slips_json)
        snapshot.has_unreported_change |= snapshot.content_digest not in (None, digest)
        snapshot.content_digest = digest
        snapshot.summary_json = summary.model_dump_json().encode()
        snapshot.slips_json = slips_json
        snapshot.entries_json = ENTRIES_ADAPTER.dump_json(list_entries(listing))
        snapshot.format_version = FORMAT_VERSION
        snapshot.listed_generation = generation
        snapshot.listed_at = get_current_time()
    db.session.commit()


def read_page_cursors(snapshot: RouteSnapshot) -> list[str]:
    if snapshot.format_version != FORMAT_VERSION:
        return []
    return RouteSummary.model_validate_json(snapshot.summary_json).page_cursors


def load_family_counts(
    access: CarrierAccess, snapshot: RouteSnapshot, company: Company, priority: Priority
) -> list[FamilyCount] | None:
    """Return the counts of `snapshot`, updated first if expired. A failure keeps the last ones."""
    current_time = get_current_time()
    if snapshot.format_version != FORMAT_VERSION:
        snapshot.family_counts_json, snapshot.family_counts_expire_at = "null", None
    expire_at = snapshot.family_counts_expire_at
    if expire_at is None or expire_at <= current_time:
        client = get_platform_client(access.environment)
        try:
            counts = client.count_other_families(access.token, company, priority)
        except PlatformError as error:
            logger.warning("family_counts_unavailable", error=repr(error))
            snapshot.family_counts_expire_at = current_time + FAMILY_COUNTS_RETRY_DELAY
        else:
            snapshot.family_counts_json = FAMILY_COUNTS_ADAPTER.dump_json(counts).decode()
            snapshot.family_counts_expire_at = current_time + FAMILY_COUNTS_LIFETIME
    return FAMILY_COUNTS_ADAPTER.validate_json(snapshot.family_counts_json)
