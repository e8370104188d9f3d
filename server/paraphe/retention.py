"""Periodic deletion of the data that has outlived its retention period."""

from datetime import timedelta

import structlog
from celery import shared_task

from paraphe.auth.sessions import purge_sessions
from paraphe.clock import get_current_time
from paraphe.documents.pdfs import purge_pdfs
from paraphe.route.snapshots import purge_snapshots
from paraphe.settings import get_settings
from paraphe.signatures.retention import purge_batches
from paraphe.sites.uploads import purge_site_imports

ROUTE_RETENTION = timedelta(days=1)

logger = structlog.get_logger(__name__)


@shared_task
def purge_expired_data() -> None:
    settings = get_settings()
    now = get_current_time()
    logger.info(
        "data_purged",
        session_count=purge_sessions(),
        route_count=purge_snapshots(now - ROUTE_RETENTION),
        pdf_count=purge_pdfs(now - timedelta(days=settings.pdf_retention_days)),
        batch_count=purge_batches(now - timedelta(days=settings.batch_retention_days)),
        site_import_count=purge_site_imports(),
    )
