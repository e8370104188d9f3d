"""Sign-in attempts, sessions and their tokens."""

from datetime import datetime

from flask_login import UserMixin
from sqlalchemy import BigInteger, ForeignKey, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from paraphe.database import USER_ID_LENGTH, Model
from paraphe.schemas import Environment

HASH_LENGTH = 64
MAX_USER_NAME_LENGTH = 250


class AuthSession(UserMixin, Model):  # type: ignore[misc]  # Flask-Login has no types.
    """One sign-in of one user on one phone. It is Flask-Login's `current_user`."""

    __tablename__ = "sessions"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    environment: Mapped[Environment]
    user_id: Mapped[str] = mapped_column(String(USER_ID_LENGTH))
    user_name: Mapped[str] = mapped_column(String(MAX_USER_NAME_LENGTH))
    encrypted_platform_token: Mapped[str] = mapped_column(Text)
    created_at: Mapped[datetime]
    memberships_read_at: Mapped[datetime | None]
    # Moved forward by each token refresh.
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SignInAttempt(Model):
    """A sign-in between the authorization request and the app's code exchange."""

    __tablename__ = "sign_in_attempts"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    environment: Mapped[Environment]
    app_state: Mapped[str] = mapped_column(String(128))
    code_challenge: Mapped[str] = mapped_column(String(43))
    redirect_uri: Mapped[str] = mapped_column(String(500))
    expires_at: Mapped[datetime] = mapped_column(index=True)
    # Set until the platform redirects to the server.
    platform_state_hash: Mapped[str | None] = mapped_column(String(HASH_LENGTH), unique=True)
    # Both set once the user has consented.
    code_hash: Mapped[str | None] = mapped_column(String(HASH_LENGTH), unique=True)
    session_id: Mapped[int | None] = mapped_column(
        ForeignKey(AuthSession.id, ondelete="CASCADE"), index=True
    )


class TokenPair(Model):
    """An access token and the refresh token that was issued with it."""

    __tablename__ = "token_pairs"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    session_id: Mapped[int] = mapped_column(
        ForeignKey(AuthSession.id, ondelete="CASCADE"), index=True
    )
    # The pair whose refresh token was exchanged for this one. That row may no longer exist.
    predecessor_id: Mapped[int | None] = mapped_column(BigInteger)
    access_token_hash: Mapped[str] = mapped_column(String(HASH_LENGTH), unique=True)
    refresh_token_hash: Mapped[str] = mapped_column(String(HASH_LENGTH), unique=True)
    access_expires_at: Mapped[datetime]
