"""The client's exceptions. None of them holds a request, a token or a producer code."""

from paraphe.signatures.schemas import SignatureFailure

DEFAULT_RETRY_AFTER_SECONDS = 5


class PlatformError(Exception):
    """Base class of the client's exceptions."""


class PlatformGrantError(PlatformError):
    """The platform refused an OAuth authorization code."""


class PlatformAuthenticationError(PlatformError):
    """The user's platform token is unknown or revoked."""


class PlatformForbiddenError(PlatformError):
    """The user is no longer a member of the company."""


class PlatformUnavailableError(PlatformError):
    """The request got no usable reply and can be retried.

    `may_still_commit` is True when the platform may still be running the request, and False when
    the request never ran or has ended.
    """

    def __init__(
        self,
        message: str,
        *,
        may_still_commit: bool = False,
        retry_after_seconds: int = DEFAULT_RETRY_AFTER_SECONDS,
    ) -> None:
        super().__init__(message)
        self.may_still_commit = may_still_commit
        self.retry_after_seconds = retry_after_seconds


class PlatformRateLimitError(PlatformUnavailableError):
    """The platform's rate limit, or the request budget, kept the request from running."""


class PlatformRefusalError(PlatformError):
    """The platform refused an operation. Earlier mutations of the same request stay applied."""

    def __init__(
        self,
        failure: SignatureFailure,
        *,
        platform_message: str | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(f"The platform refused the operation: {failure}")
        self.failure = failure
        self.platform_message = platform_message
        self.retry_after_seconds = retry_after_seconds
