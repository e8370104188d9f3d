"""Polling of the platform, for the companies whose users are active."""

from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar

import structlog
from celery import shared_task
from sqlalchemy import Select, select

from paraphe.auth.models import AuthSession
from paraphe.auth.sessions import end_session
from paraphe.clock import get_current_time
from paraphe.companies.memberships import load_membership
from paraphe.companies.models import MembershipCopy
from paraphe.documents.pdfs import prefetch_pdfs
from paraphe.errors import ApiError
from paraphe.extensions import db
from paraphe.live.events import notify_route_changed
from paraphe.route.snapshots import CarrierAccess, refresh_route
from paraphe.schemas import Environment
from paraphe.settings import get_settings
from paraphe.tasks import enqueue
from paraphe.trackdechets import (
    PlatformAuthenticationError,
    PlatformForbiddenError,
    PlatformUnavailableError,
    Priority,
)

Result = TypeVar("Result")

ACTIVITY_WINDOW = timedelta(minutes=5)

logger = structlog.get_logger(__name__)


def select_active_memberships() -> Select[Environment, str]:
    return (
        select(AuthSession.environment, MembershipCopy.org_id)
        .join_from(AuthSession, MembershipCopy)
        .where(MembershipCopy.last_active_at > get_current_time() - ACTIVITY_WINDOW)
    )


def run_as_active_member(
    environment: Environment, org_id: str, operation: Callable[[CarrierAccess], Result]
) -> Result | None:
    """Run `operation` with the platform token of an active member of the company.

    Returns None when no member's token works or the platform is unavailable; the next poll retries.
    """
    session_ids = db.session.scalars(
        select_active_memberships()
        .with_only_columns(AuthSession.id)
        .where(AuthSession.environment == environment, MembershipCopy.org_id == org_id)
        .order_by(AuthSession.memberships_read_at.desc())
    ).all()
    for session_id in session_ids:
        try:
            membership = load_membership(session_id, org_id, priority=Priority.POLL)
            return operation(CarrierAccess(environment, org_id, membership.platform_token))
        except PlatformAuthenticationError:
            end_session(session_id)
        except (ApiError, PlatformForbiddenError):
            continue
        except PlatformUnavailableError as error:
            logger.warning("poll_skipped", environment=environment, error=repr(error))
            break
    return None


@shared_task
def poll_active_companies() -> None:
    """Spread the polls over the interval, so that all phones do not refresh in the same second."""
    interval_seconds = get_settings().poll_interval_seconds
    query = select_active_memberships().distinct().order_by(MembershipCopy.org_id)
    companies = db.session.execute(query).all()
    for index, (environment, org_id) in enumerate(companies):
        delay_seconds = interval_seconds * index / len(companies)
        enqueue(
            poll_company,
            environment,
            org_id,
            delay_seconds=delay_seconds,
            expires_seconds=delay_seconds + interval_seconds,
        )


@shared_task
def poll_company(environment_name: str, org_id: str) -> None:
    environment = Environment(environment_name)
    has_changed = run_as_active_member(environment, org_id, refresh_route)
    if has_changed is None:
        return
    if has_changed:
        notify_route_changed(environment, org_id)
    # Also without a change: an earlier prefetch may have stopped on the platform budget.
    expires_seconds = get_settings().poll_interval_seconds
    enqueue(prefetch_company_pdfs, environment, org_id, expires_seconds=expires_seconds)


@shared_task
def prefetch_company_pdfs(environment_name: str, org_id: str) -> None:
    run_as_active_member(Environment(environment_name), org_id, prefetch_pdfs)
