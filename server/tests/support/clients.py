"""Signed-in test clients."""

import httpx
from flask.testing import FlaskClient

from dev.sign_in import sign_in
from paraphe.auth.sessions import decrypt_platform_token, find_session


class SignedInClient(FlaskClient):
    """Goes through the whole sign-in flow as the simulator's `user`, then sends its token."""

    def __init__(self, app, environment, user):
        super().__init__(app, app.response_class)
        with httpx.Client(transport=httpx.WSGITransport(app), base_url="http://localhost") as api:
            tokens = sign_in(api, environment, user.email)
        self.environment = tokens.env
        self.user = user
        self.user_id = tokens.user.id
        self.use_tokens(tokens.access_token, tokens.refresh_token)
        with app.app_context():
            session = find_session(tokens.access_token)
            self.session_id = session.id
            self.platform_token = decrypt_platform_token(session)

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.access_token}", "X-Env": self.environment.value}

    def use_tokens(self, access_token, refresh_token):
        self.access_token = access_token
        self.refresh_token = refresh_token
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {access_token}"
        self.environ_base["HTTP_X_ENV"] = self.environment.value

    def refresh_tokens(self):
        """Renew the access token, as a test must after it moves the clock by an hour."""
        reply = self.post("/auth/refresh", json={"refreshToken": self.refresh_token}).json
        self.use_tokens(reply["accessToken"], reply["refreshToken"])
