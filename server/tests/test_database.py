from datetime import UTC, datetime, timedelta, timezone

import pytest
from sqlalchemy import select

from paraphe.auth.models import AuthSession
from paraphe.auth.sessions import create_session
from paraphe.extensions import db
from paraphe.schemas import Environment

pytestmark = pytest.mark.usefixtures("app_context")


def test_datetime_is_read_back_in_utc_truncated_to_milliseconds():
    paris_time = datetime(2030, 7, 1, 10, 0, 0, 999_900, timezone(timedelta(hours=2)))
    create_session(
        Environment.PROD,
        platform_user_id="user",
        user_name="User",
        platform_token="token",
        expires_at=paris_time,
    )

    stored_time = db.session.scalar(select(AuthSession.expires_at))

    assert (stored_time, stored_time.tzinfo) == (datetime(2030, 7, 1, 8, 0, 0, 999_000, UTC), UTC)
