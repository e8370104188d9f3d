"""Requests and replies of the sign-in flow."""

from pydantic import BaseModel, Field

from paraphe.schemas import ApiModel, Environment, Timestamp


class AuthorizeQuery(BaseModel):
    """OAuth parameters, under their standard snake_case names."""

    env: Environment
    state: str = Field(pattern=r"^[A-Za-z0-9._~-]{16,128}$")
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$", description="PKCE S256 challenge.")
    redirect_uri: str = Field(max_length=500)


class PlatformCallbackQuery(BaseModel):
    """The platform's redirect: `code` after consent, `error` otherwise."""

    state: str = Field(min_length=1, max_length=200)
    code: str | None = Field(default=None, max_length=200)
    error: str | None = Field(default=None, max_length=200)


class CodeExchangeRequest(ApiModel):
    code: str = Field(min_length=1, max_length=200)
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")


class RefreshTokenRequest(ApiModel):
    refresh_token: str = Field(min_length=1, max_length=200)


class UserProfile(ApiModel):
    id: str = Field(description="Opaque, and stable across sign-ins to one environment.")
    name: str


class TokenReply(ApiModel):
    access_token: str
    refresh_token: str
    expires_at: Timestamp
    env: Environment
    user: UserProfile
