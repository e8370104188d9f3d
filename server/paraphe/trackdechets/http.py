"""HTTP access to one platform environment: connection pool, timeouts and transport failures."""

import json
import logging
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus
from http.cookiejar import CookieJar, DefaultCookiePolicy
from typing import Any

import httpx
from pydantic import SecretStr

from paraphe.trackdechets.budget import Priority, RequestBudget
from paraphe.trackdechets.errors import PlatformRateLimitError, PlatformUnavailableError

REQUEST_TIMEOUT_SECONDS = 20
CONNECT_TIMEOUT_SECONDS = 5
# The platform abandons a request after this long; until then, a mutation can still commit.
MUTATION_COMMIT_WINDOW = timedelta(seconds=65)
# Below Node's 5 s keep-alive timeout, so that no request is sent on a closing connection.
POOL_LIMITS = httpx.Limits(max_connections=200, max_keepalive_connections=20, keepalive_expiry=4)
UNSENT_REQUEST_ERRORS = (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout)
# The platform answers a blocked user with this text under HTTP 200.
BLOCKED_USER_BODY = b"Too Many Requests"

# At INFO, httpx logs each URL, and a download URL holds a token.
logging.getLogger("httpx").setLevel(logging.WARNING)


@dataclass(frozen=True)
class PlatformConfig:
    ui_url: str
    api_url: str
    client_id: str
    client_secret: SecretStr


class HttpSession:
    """Sends requests within the request budget. Safe to share between threads and greenlets."""

    def __init__(self, transport: httpx.BaseTransport | None = None) -> None:
        self.budget = RequestBudget()
        self._client = httpx.Client(
            limits=POOL_LIMITS,
            # All users share this client, so it must keep no session cookie.
            cookies=CookieJar(DefaultCookiePolicy(allowed_domains=[])),
            transport=transport,
        )

    def close(self) -> None:
        self._client.close()

    def send(
        self,
        priority: Priority,
        method: str,
        url: str,
        timeout_seconds: float = REQUEST_TIMEOUT_SECONDS,
        **options: Any,
    ) -> httpx.Response:
        """Return the reply to a request built from `options`, those of `httpx.Client.request`.

        Raises PlatformUnavailableError on a transport failure, a timeout status or a 5xx, and
        PlatformRateLimitError when the rate limit or the budget of `priority` is reached.
        """
        self.budget.reserve_request(priority)
        connect_seconds = min(timeout_seconds, CONNECT_TIMEOUT_SECONDS)
        timeout = httpx.Timeout(timeout_seconds, connect=connect_seconds, pool=connect_seconds)
        try:
            response = self._client.request(method, url, timeout=timeout, **options)
        except httpx.HTTPError as error:
            # The httpx exception holds the request, and with it the token and the producer code.
            raise PlatformUnavailableError(
                f"The platform request failed with {type(error).__name__}",
                may_still_commit=not isinstance(error, UNSENT_REQUEST_ERRORS),
            ) from None
        self.budget.record_reply(response.headers)
        if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            raise PlatformRateLimitError(
                "The platform's rate limit is reached",
                retry_after_seconds=self.budget.record_rejection(response.headers),
            )
        if response.content == BLOCKED_USER_BODY:
            raise PlatformRateLimitError("The platform blocks this user", retry_after_seconds=60)
        if response.is_server_error or response.status_code == HTTPStatus.REQUEST_TIMEOUT:
            raise PlatformUnavailableError(
                f"The platform answered HTTP {response.status_code}", may_still_commit=True
            )
        return response


def parse_json(response: httpx.Response) -> Any:
    """Return the JSON body of `response`, or raise PlatformUnavailableError."""
    try:
        return json.loads(response.content)
    except ValueError:
        raise PlatformUnavailableError(
            f"The platform's HTTP {response.status_code} reply is not JSON", may_still_commit=True
        ) from None
