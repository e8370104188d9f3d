"""The /auth endpoints."""

from flask import Response

from paraphe.auth.authentication import allow_anonymous
from paraphe.auth.schemas import (
    AuthorizeQuery,
    CodeExchangeRequest,
    PlatformCallbackQuery,
    RefreshTokenRequest,
    TokenReply,
)
from paraphe.auth.sessions import end_session, find_token_pair, rotate_tokens
from paraphe.auth.sign_in import complete_consent, redeem_code, start_sign_in
from paraphe.error_codes import ErrorReply
from paraphe.extensions import limiter
from paraphe.openapi import create_blueprint
from paraphe.replies import build_empty_response, build_json_response
from paraphe.settings import get_settings

REDIRECT_REPLY = {"headers": {"Location": {"required": True, "schema": {"type": "string"}}}}

blueprint = create_blueprint("auth", __name__, is_public=True)


def get_sign_in_rate_limit() -> str:
    """Tighter than the default, since each sign-in spends the shared platform budget."""
    return f"{get_settings().sign_ins_per_minute}/minute"


@blueprint.get("/auth/authorize", responses={302: REDIRECT_REPLY})
@allow_anonymous
@limiter.limit(get_sign_in_rate_limit)
def authorize_app(query: AuthorizeQuery) -> Response:
    """Start a sign-in and redirect the browser to the platform's consent page."""
    return build_empty_response(302, {"Location": start_sign_in(query)})


@blueprint.get("/auth/platform-callback", responses={302: REDIRECT_REPLY})
@allow_anonymous
@limiter.limit(get_sign_in_rate_limit)
def receive_platform_callback(query: PlatformCallbackQuery) -> Response:
    """Redirect the browser to the app with `state`, and `code` or `error`.
    `error` is `access_denied` or `server_error`.
    """
    return build_empty_response(302, {"Location": complete_consent(query)})


@blueprint.post("/auth/callback", responses={200: TokenReply})
@allow_anonymous
def exchange_code(body: CodeExchangeRequest) -> Response:
    """Exchange the single-use code and its PKCE verifier for tokens."""
    return build_json_response(redeem_code(body.code, body.code_verifier))


@blueprint.post("/auth/refresh", responses={200: TokenReply, 401: ErrorReply})
@allow_anonymous
def refresh_tokens(body: RefreshTokenRequest) -> Response:
    """Exchange a refresh token for new tokens. Safe to repeat when the reply is lost."""
    return build_json_response(rotate_tokens(body.refresh_token))


@blueprint.post("/auth/logout", responses={204: None})
@allow_anonymous
def sign_out(body: RefreshTokenRequest) -> Response:
    """Delete the session and its platform token. An unknown refresh token is not an error."""
    pair = find_token_pair(body.refresh_token)
    if pair is not None:
        end_session(pair.session_id)
    return build_empty_response()
