"""Membership and role checks, against a recent copy read with the user's own platform token."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.mysql import insert

from paraphe.auth.authentication import get_current_session
from paraphe.auth.models import AuthSession
from paraphe.auth.sessions import (
    SessionEndedError,
    decrypt_platform_token,
    end_session,
    load_session,
)
from paraphe.clock import get_current_time
from paraphe.companies.models import MembershipCopy
from paraphe.companies.schemas import Company
from paraphe.error_codes import ErrorCode
from paraphe.errors import ApiError
from paraphe.extensions import db
from paraphe.schemas import Environment
from paraphe.trackdechets import PlatformAuthenticationError, Priority, get_platform_client

MAX_MEMBERSHIP_AGE = timedelta(minutes=10)
# Short, so that a new member gets in at once; not zero, so that refusals cost few platform calls.
MAX_REFUSAL_AGE = timedelta(seconds=10)
ACTIVITY_RESOLUTION = timedelta(minutes=1)


@dataclass(frozen=True)
class Membership:
    """A signed-in user's verified access to one company."""

    session_id: int
    environment: Environment
    user_id: str
    user_name: str
    company: Company
    platform_token: str = field(repr=False)

    @property
    def org_id(self) -> str:
        return self.company.org_id


class NotAMemberError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.NOT_A_MEMBER, "The user is not a member of this company.")


def store_companies(session_id: int, companies: list[Company], read_at: datetime) -> None:
    """Replace the session's memberships, unless a later read is already stored, and commit."""
    session = load_session(session_id, is_locked=True)
    if session.memberships_read_at is None or session.memberships_read_at <= read_at:
        session.memberships_read_at = read_at
        db.session.execute(
            delete(MembershipCopy).where(
                MembershipCopy.session_id == session_id,
                MembershipCopy.org_id.not_in([company.org_id for company in companies]),
            )
        )
        for company in companies:
            document = company.model_dump(mode="json")
            db.session.execute(
                insert(MembershipCopy)
                .values(session_id=session_id, org_id=company.org_id, company=document)
                .on_duplicate_key_update(company=document)
            )
    db.session.commit()


def refresh_companies(session: AuthSession, priority: Priority = Priority.ROUTE) -> list[Company]:
    """Read all the user's companies from the platform and store them."""
    platform_token = decrypt_platform_token(session)
    db.session.commit()
    read_at = get_current_time()
    try:
        account = get_platform_client(session.environment).fetch_account(platform_token, priority)
    except PlatformAuthenticationError:
        end_session(session.id)
        raise SessionEndedError from None
    store_companies(session.id, account.companies, read_at)
    return account.companies


def find_copy(session: AuthSession, org_id: str) -> MembershipCopy | None:
    return db.session.get(MembershipCopy, (session.id, org_id), populate_existing=True)


def verify_membership(
    session: AuthSession,
    org_id: str,
    *,
    max_age: timedelta = MAX_MEMBERSHIP_AGE,
    priority: Priority = Priority.ROUTE,
    is_user_activity: bool = False,
) -> Membership:
    """Return the membership of `session` in `org_id`, read at most `max_age` ago, and commit.

    Raises 403 NOT_A_MEMBER, 401 when the platform token was revoked, and PlatformUnavailableError
    when the copy is too old and cannot be renewed. `is_user_activity` keeps the company polled.
    """
    now = get_current_time()
    copy = find_copy(session, org_id)
    allowed_age = max_age if copy else min(max_age, MAX_REFUSAL_AGE)
    if session.memberships_read_at is None or now - session.memberships_read_at >= allowed_age:
        refresh_companies(session, priority)
        copy = find_copy(session, org_id)
    if copy is None:
        raise NotAMemberError
    if is_user_activity:
        record_activity(copy)
    db.session.commit()
    return Membership(
        session_id=session.id,
        environment=session.environment,
        user_id=session.user_id,
        user_name=session.user_name,
        company=Company.model_validate(copy.company),
        platform_token=decrypt_platform_token(session),
    )


def record_activity(copy: MembershipCopy) -> None:
    now = get_current_time()
    if copy.last_active_at is None or now - copy.last_active_at >= ACTIVITY_RESOLUTION:
        # A statement rather than an attribute change: a sign-out may have deleted the row.
        db.session.execute(
            update(MembershipCopy)
            .filter_by(session_id=copy.session_id, org_id=copy.org_id)
            .values(last_active_at=now)
        )


def load_membership(
    session_id: int,
    org_id: str,
    max_age: timedelta = MAX_MEMBERSHIP_AGE,
    priority: Priority = Priority.ROUTE,
) -> Membership:
    """Verify a membership outside a request. Raises 401 when the session has ended."""
    return verify_membership(load_session(session_id), org_id, max_age=max_age, priority=priority)


def require_membership(org_id: str, priority: Priority = Priority.ROUTE) -> Membership:
    """Return the current user's membership in `org_id`, or raise 403 NOT_A_MEMBER."""
    return verify_membership(
        get_current_session(), org_id, priority=priority, is_user_activity=True
    )


def require_signer(org_id: str) -> Membership:
    """As `require_membership`, and raise 403 READ_ONLY_ROLE unless the user may sign."""
    membership = require_membership(org_id, Priority.SIGNATURE)
    if not membership.company.can_sign:
        raise ApiError(ErrorCode.READ_ONLY_ROLE, "The user's role in this company is read-only.")
    return membership


def require_manager(org_id: str) -> Membership:
    """As `require_membership`, and raise 403 MANAGER_ROLE_REQUIRED for a driver or a reader."""
    membership = require_membership(org_id)
    if not membership.company.is_manager:
        raise ApiError(ErrorCode.MANAGER_ROLE_REQUIRED, "The role ADMIN or MEMBER is required.")
    return membership
