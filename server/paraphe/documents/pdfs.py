"""Downloads each version of a slip's PDF once per company, several slips at a time.

The platform takes one request for up to five links and one per download. So a request that misses
the cache also downloads the route's next missing PDFs, which the phone is about to ask for.
"""

from collections.abc import Iterator
from datetime import datetime, timedelta
from itertools import islice

import structlog
from sqlalchemy import delete, or_, select, update
from sqlalchemy.dialects.mysql import insert

from paraphe.clock import get_current_time
from paraphe.documents.models import SlipPdf
from paraphe.extensions import db
from paraphe.route.content import RouteEntry
from paraphe.route.leases import acquire_lease, is_lease_free, iterate_attempts
from paraphe.route.snapshots import CarrierAccess, load_entries
from paraphe.trackdechets import (
    MAX_PDFS_PER_REQUEST,
    PlatformError,
    PlatformUnavailableError,
    Priority,
    get_platform_client,
)

# How long the route may vouch that a slip belongs to the company.
MAX_OWNERSHIP_AGE = timedelta(minutes=10)
# How long a PDF that failed is downloaded only when a phone asks for it.
FAILURE_BACKOFF = timedelta(minutes=2)

logger = structlog.get_logger(__name__)


def load_pdf(access: CarrierAccess, entry: RouteEntry, entries: list[RouteEntry]) -> bytes:
    """Return the PDF of `entry`, one of the route's `entries`, from the cache or the platform."""
    query = (
        select(SlipPdf.content)
        .filter_by(**access.key, slip_id=entry.slip_id)
        .where(SlipPdf.slip_updated_at >= entry.updated_at)
    )
    for _ in iterate_attempts():
        if content := db.session.scalar(query):
            return content
        # A refusal is the common case during a backlog, so it must not cost a lease.
        get_platform_client(access.environment).check_pdf_budget()
        if lease_pdf(access, entry):
            index = entries.index(entry)
            next_entries = lease_missing_pdfs(access, entries[index + 1 :] + entries[:index])
            batch = [entry, *islice(next_entries, MAX_PDFS_PER_REQUEST - 1)]
            result = download_batch(access, batch)[entry.slip_id]
            if isinstance(result, PlatformError):
                raise result
            return result
    raise PlatformUnavailableError("Timed out waiting for another worker's download")


def prefetch_pdfs(access: CarrierAccess) -> int:
    """Download the route's missing PDFs until the budget is spent, and return their count."""
    pdf_count = 0
    try:
        entries = load_entries(access, MAX_OWNERSHIP_AGE, Priority.BACKGROUND)
        leased_entries = lease_missing_pdfs(access, entries)
        while batch := list(islice(leased_entries, MAX_PDFS_PER_REQUEST)):
            results = download_batch(access, batch)
            pdf_count += sum(isinstance(result, bytes) for result in results.values())
    except PlatformUnavailableError as error:
        logger.info("pdf_prefetch_stopped", pdf_count=pdf_count, error=repr(error))
    return pdf_count


def purge_pdfs(cutoff: datetime) -> int:
    """Delete the PDFs last requested from the platform before `cutoff`; return their count."""
    deletion = delete(SlipPdf).where(SlipPdf.requested_at < cutoff)
    row_count = db.session.connection().execute(deletion).rowcount
    db.session.commit()
    return row_count


def lease_missing_pdfs(access: CarrierAccess, entries: list[RouteEntry]) -> Iterator[RouteEntry]:
    """Lease and yield, one at a time, those of `entries` whose PDF is missing or outdated."""
    is_deferred = or_(
        ~is_lease_free(SlipPdf.lease_expires_at),
        SlipPdf.failed_at > get_current_time() - FAILURE_BACKOFF,
    )
    query = select(SlipPdf.slip_id, SlipPdf.slip_updated_at, is_deferred).filter_by(**access.key)
    rows = db.session.execute(query).all()
    db.session.commit()
    versions = {slip_id: updated_at for slip_id, updated_at, _ in rows}
    deferred_ids = {slip_id for slip_id, _, is_row_deferred in rows if is_row_deferred}
    for entry in entries:
        version = versions.get(entry.slip_id)
        is_missing = version is None or version < entry.updated_at
        if is_missing and entry.slip_id not in deferred_ids and lease_pdf(access, entry):
            yield entry


def lease_pdf(access: CarrierAccess, entry: RouteEntry) -> bool:
    """Return whether the caller must download the PDF of `entry`: it is missing and was free."""
    current_time = get_current_time()
    creation = insert(SlipPdf).values(
        **access.key, slip_id=entry.slip_id, requested_at=current_time
    )
    db.session.execute(creation.on_duplicate_key_update(slip_id=SlipPdf.slip_id))
    leasing = (
        update(SlipPdf)
        .filter_by(**access.key, slip_id=entry.slip_id)
        .where(or_(SlipPdf.slip_updated_at.is_(None), SlipPdf.slip_updated_at < entry.updated_at))
        .values(requested_at=current_time)
    )
    return acquire_lease(leasing, SlipPdf.lease_expires_at)


def download_batch(
    access: CarrierAccess, batch: list[RouteEntry]
) -> dict[str, bytes | PlatformError]:
    """Download and store the PDFs of the leased entries of `batch`, and release them."""
    slip_ids = [entry.slip_id for entry in batch]
    rows = update(SlipPdf).filter_by(**access.key)
    try:
        results = get_platform_client(access.environment).download_pdfs(access.token, slip_ids)
        for entry in batch:
            result = results[entry.slip_id]
            row = rows.filter_by(slip_id=entry.slip_id)
            if isinstance(result, PlatformError):
                db.session.execute(row.values(failed_at=get_current_time()))
            else:
                db.session.execute(row.values(content=result, slip_updated_at=entry.updated_at))
            db.session.commit()
    finally:
        db.session.rollback()
        db.session.execute(rows.where(SlipPdf.slip_id.in_(slip_ids)).values(lease_expires_at=None))
        db.session.commit()
    return results
