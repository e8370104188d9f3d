"""The authorization-code flow with PKCE that the server offers on top of the platform's OAuth.

The platform has no PKCE and no custom-scheme redirect, so the server is its client, and hands the
app a single-use code of its own.
"""

import secrets
from datetime import timedelta
from urllib.parse import urlencode

import structlog
from sqlalchemy import ColumnElement, select

from paraphe.auth.crypto import compute_code_challenge, generate_token, hash_token
from paraphe.auth.models import SignInAttempt
from paraphe.auth.schemas import AuthorizeQuery, PlatformCallbackQuery, TokenReply
from paraphe.auth.sessions import create_session, end_session, issue_tokens, load_session
from paraphe.clock import get_current_time
from paraphe.companies.memberships import store_companies
from paraphe.error_codes import ErrorCode
from paraphe.errors import ApiError, InvalidFieldError
from paraphe.extensions import db
from paraphe.settings import get_settings
from paraphe.trackdechets import PlatformError, get_platform_client

# Long enough for a password reset on the platform's login page.
CONSENT_TIMEOUT = timedelta(minutes=30)
CODE_LIFETIME = timedelta(minutes=5)

logger = structlog.get_logger(__name__)


def start_sign_in(query: AuthorizeQuery) -> str:
    """Record the app's request and return the URL of the platform's consent page."""
    settings = get_settings()
    if query.redirect_uri not in settings.app_redirect_uris:
        raise InvalidFieldError("redirect_uri", "Input should be listed in APP_REDIRECT_URIS")
    platform_state = generate_token()
    db.session.add(
        SignInAttempt(
            environment=query.env,
            app_state=query.state,
            code_challenge=query.code_challenge,
            redirect_uri=query.redirect_uri,
            platform_state_hash=hash_token(platform_state),
            expires_at=get_current_time() + CONSENT_TIMEOUT,
        )
    )
    db.session.commit()
    client = get_platform_client(query.env)
    return client.build_authorization_url(settings.oauth_callback_url, platform_state)


def lock_attempt(condition: ColumnElement[bool]) -> SignInAttempt | None:
    return db.session.scalar(select(SignInAttempt).where(condition).with_for_update())


def build_app_redirect_url(attempt: SignInAttempt, **parameters: str) -> str:
    separator = "&" if "?" in attempt.redirect_uri else "?"
    return attempt.redirect_uri + separator + urlencode({**parameters, "state": attempt.app_state})


def open_pending_session(attempt: SignInAttempt, platform_code: str) -> str:
    """Open a session that expires unless the app redeems the returned code."""
    client = get_platform_client(attempt.environment)
    platform_token = client.exchange_code(platform_code, get_settings().oauth_callback_url)
    read_at = get_current_time()
    account = client.fetch_account(platform_token)
    code = generate_token()
    session = create_session(
        attempt.environment,
        platform_user_id=account.user_id,
        user_name=account.name or "",
        platform_token=platform_token,
        expires_at=attempt.expires_at,
    )
    attempt.session_id = session.id
    attempt.code_hash = hash_token(code)
    store_companies(session.id, account.companies, read_at)
    return code


def complete_consent(query: PlatformCallbackQuery) -> str:
    """Handle the platform's redirect, once per attempt, and return the URL that opens the app."""
    attempt = lock_attempt(SignInAttempt.platform_state_hash == hash_token(query.state))
    if attempt is None:
        raise ApiError(ErrorCode.INVALID_GRANT, "state is unknown or was used. Sign in again.")
    now = get_current_time()
    has_expired = attempt.expires_at <= now
    attempt.platform_state_hash = None
    attempt.expires_at = now + CODE_LIFETIME
    db.session.commit()

    if query.error == "access_denied":
        return build_app_redirect_url(attempt, error="access_denied")
    if has_expired or not query.code:
        return build_app_redirect_url(attempt, error="server_error")
    try:
        code = open_pending_session(attempt, query.code)
    except PlatformError as error:
        logger.warning("sign_in_failed", environment=attempt.environment, error=repr(error))
        return build_app_redirect_url(attempt, error="server_error")
    return build_app_redirect_url(attempt, code=code)


def redeem_code(code: str, code_verifier: str) -> TokenReply:
    """Exchange the single-use `code` for tokens. A wrong `code_verifier` uses the code up too."""
    refusal = ApiError(ErrorCode.INVALID_GRANT, "code or codeVerifier is invalid or has expired.")
    attempt = lock_attempt(SignInAttempt.code_hash == hash_token(code))
    if attempt is None or attempt.session_id is None:
        raise refusal
    challenge = compute_code_challenge(code_verifier)
    is_verified = secrets.compare_digest(challenge, attempt.code_challenge)
    if not is_verified or attempt.expires_at <= get_current_time():
        end_session(attempt.session_id)
        raise refusal
    db.session.delete(attempt)
    return issue_tokens(load_session(attempt.session_id))
