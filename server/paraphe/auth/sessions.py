"""Sessions and the rotation of their tokens."""

from datetime import datetime, timedelta

from cryptography.fernet import InvalidToken
from sqlalchemy import Select, delete, select

from paraphe.auth.crypto import compute_user_id, create_cipher, generate_token, hash_token
from paraphe.auth.models import MAX_USER_NAME_LENGTH, AuthSession, SignInAttempt, TokenPair
from paraphe.auth.schemas import TokenReply, UserProfile
from paraphe.clock import get_current_time
from paraphe.error_codes import ErrorCode
from paraphe.errors import ApiError
from paraphe.extensions import db
from paraphe.schemas import Environment
from paraphe.settings import get_settings


class SessionEndedError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.UNAUTHENTICATED, "The session has ended.")


def create_session(
    environment: Environment,
    *,
    platform_user_id: str,
    user_name: str,
    platform_token: str,
    expires_at: datetime,
) -> AuthSession:
    """Add a session without tokens to the current transaction."""
    session = AuthSession(
        environment=environment,
        user_id=compute_user_id(environment, platform_user_id),
        user_name=user_name[:MAX_USER_NAME_LENGTH],
        encrypted_platform_token=create_cipher().encrypt(platform_token.encode()).decode(),
        created_at=get_current_time(),
        expires_at=expires_at,
    )
    db.session.add(session)
    db.session.flush()
    return session


def issue_tokens(session: AuthSession, predecessor_id: int | None = None) -> TokenReply:
    """Store a new token pair, extend `session` and commit."""
    settings = get_settings()
    now = get_current_time()
    reply = TokenReply(
        access_token=generate_token(),
        refresh_token=generate_token(),
        expires_at=now + timedelta(minutes=settings.access_token_lifetime_minutes),
        env=session.environment,
        user=UserProfile(id=session.user_id, name=session.user_name),
    )
    session.expires_at = now + timedelta(days=settings.session_retention_days)
    db.session.add(
        TokenPair(
            session_id=session.id,
            predecessor_id=predecessor_id,
            access_token_hash=hash_token(reply.access_token),
            refresh_token_hash=hash_token(reply.refresh_token),
            access_expires_at=reply.expires_at,
        )
    )
    db.session.commit()
    return reply


def select_live_sessions() -> Select[AuthSession]:
    return select(AuthSession).where(AuthSession.expires_at > get_current_time())


def find_session(access_token: str) -> AuthSession | None:
    session = db.session.scalar(
        select_live_sessions()
        .join(TokenPair)
        .where(
            TokenPair.access_token_hash == hash_token(access_token),
            TokenPair.access_expires_at > get_current_time(),
        )
    )
    db.session.commit()
    return session


def load_session(session_id: int, *, is_locked: bool = False) -> AuthSession:
    """Return the session, locked until the next commit if `is_locked`, or raise 401."""
    query = (
        select_live_sessions().filter_by(id=session_id).execution_options(populate_existing=True)
    )
    session = db.session.scalar(query.with_for_update() if is_locked else query)
    if session is None:
        raise SessionEndedError
    return session


def find_token_pair(refresh_token: str) -> TokenPair | None:
    return db.session.scalar(
        select(TokenPair).where(TokenPair.refresh_token_hash == hash_token(refresh_token))
    )


def rotate_tokens(refresh_token: str) -> TokenReply:
    """Exchange `refresh_token` for a new pair, or raise 401.

    The reply may be lost, so `refresh_token` and all its successors stay valid until the refresh
    token of one successor is presented. Every other pair of the session is revoked.
    """
    pair = find_token_pair(refresh_token)
    if pair is None:
        raise SessionEndedError
    session = load_session(pair.session_id, is_locked=True)
    # A concurrent refresh may have revoked the pair before the lock was granted.
    if find_token_pair(refresh_token) is None:
        raise SessionEndedError
    db.session.execute(
        delete(TokenPair).where(
            TokenPair.session_id == session.id,
            TokenPair.id != pair.id,
            TokenPair.predecessor_id.is_distinct_from(pair.id),
        )
    )
    return issue_tokens(session, predecessor_id=pair.id)


def end_session(session_id: int) -> None:
    """Delete the session with its tokens, its memberships and the platform token, and commit."""
    db.session.execute(delete(AuthSession).where(AuthSession.id == session_id))
    db.session.commit()


def decrypt_platform_token(session: AuthSession) -> str:
    """Return the platform token. If its key is no longer configured, end the session."""
    try:
        return create_cipher().decrypt(session.encrypted_platform_token).decode()
    except InvalidToken:
        end_session(session.id)
        raise SessionEndedError from None


def purge_sessions() -> int:
    """Delete expired sessions and sign-in attempts, and return the number of sessions."""
    now = get_current_time()
    connection = db.session.connection()
    connection.execute(delete(SignInAttempt).where(SignInAttempt.expires_at <= now))
    result = connection.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
    db.session.commit()
    return result.rowcount
