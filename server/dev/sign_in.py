"""The sign-in flow against the simulator, as the app and the system browser play it."""

import secrets

import httpx

from paraphe.auth.crypto import compute_code_challenge
from paraphe.auth.schemas import TokenReply

APP_REDIRECT_URI = "paraphe://auth"


def answer_consent_page(consent_url: str, **form: str) -> str:
    """Submit `email=...` or `cancel=1`, and return the URL of the server's callback."""
    # Without a transport that skips it, each call would load the CA bundle for plain HTTP.
    with httpx.Client(transport=httpx.HTTPTransport(verify=False)) as browser:
        return browser.post(consent_url, data=form).headers["Location"]


def sign_in(api: httpx.Client, environment: str, email: str) -> TokenReply:
    """Sign in as the simulator's user `email`, on the server that `api` has as its base URL."""
    code_verifier = secrets.token_urlsafe(32)
    query = {
        "env": environment,
        "state": secrets.token_urlsafe(16),
        "code_challenge": compute_code_challenge(code_verifier),
        "redirect_uri": APP_REDIRECT_URI,
    }
    consent_url = api.get("/auth/authorize", params=query).headers["Location"]
    callback_url = httpx.URL(answer_consent_page(consent_url, email=email))
    app_url = httpx.URL(api.get(callback_url.raw_path.decode()).headers["Location"])
    body = {"code": app_url.params["code"], "codeVerifier": code_verifier}
    return TokenReply.model_validate(
        api.post("/auth/callback", json=body).raise_for_status().json()
    )


def build_headers(tokens: TokenReply) -> dict[str, str]:
    return {"Authorization": f"Bearer {tokens.access_token}", "X-Env": tokens.env}
