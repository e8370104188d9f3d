"""The stored copy of a user's memberships."""

from datetime import datetime
from typing import Any

from sqlalchemy import JSON, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from paraphe.auth.models import AuthSession
from paraphe.database import ORG_ID_LENGTH, TRANSIENT_TABLE_OPTIONS, Model


class MembershipCopy(Model):
    """One company as the platform described it to one session's token."""

    __tablename__ = "memberships"
    __table_args__ = TRANSIENT_TABLE_OPTIONS

    session_id: Mapped[int] = mapped_column(
        ForeignKey(AuthSession.id, ondelete="CASCADE"), primary_key=True
    )
    org_id: Mapped[str] = mapped_column(String(ORG_ID_LENGTH), primary_key=True)
    company: Mapped[dict[str, Any]] = mapped_column(JSON)
    # When the session last made a request or had a socket open for this company.
    last_active_at: Mapped[datetime | None] = mapped_column(index=True)
