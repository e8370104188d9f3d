"""The Trackdéchets client: the only code that knows the platform's GraphQL and messages."""

from paraphe.trackdechets.accounts import Account
from paraphe.trackdechets.budget import Priority
from paraphe.trackdechets.client import MAX_PDFS_PER_REQUEST, Listing, PlatformClient
from paraphe.trackdechets.errors import (
    PlatformAuthenticationError,
    PlatformError,
    PlatformForbiddenError,
    PlatformGrantError,
    PlatformRateLimitError,
    PlatformRefusalError,
    PlatformUnavailableError,
)
from paraphe.trackdechets.http import (
    MUTATION_COMMIT_WINDOW,
    REQUEST_TIMEOUT_SECONDS,
    PlatformConfig,
)
from paraphe.trackdechets.legs import Signature
from paraphe.trackdechets.pickup import Pickup, find_refusal
from paraphe.trackdechets.registry import (
    close_platform_clients,
    get_platform_client,
    init_platform_clients,
)
from paraphe.trackdechets.state import SlipState

__all__ = [
    "MAX_PDFS_PER_REQUEST",
    "MUTATION_COMMIT_WINDOW",
    "REQUEST_TIMEOUT_SECONDS",
    "Account",
    "Listing",
    "Pickup",
    "PlatformAuthenticationError",
    "PlatformClient",
    "PlatformConfig",
    "PlatformError",
    "PlatformForbiddenError",
    "PlatformGrantError",
    "PlatformRateLimitError",
    "PlatformRefusalError",
    "PlatformUnavailableError",
    "Priority",
    "Signature",
    "SlipState",
    "close_platform_clients",
    "find_refusal",
    "get_platform_client",
    "init_platform_clients",
]
