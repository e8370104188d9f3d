"""Generation and hashing of our tokens, and encryption of the platform's."""

import secrets
from base64 import urlsafe_b64encode
from hashlib import sha256

from cryptography.fernet import Fernet, MultiFernet

from paraphe.database import USER_ID_LENGTH
from paraphe.schemas import Environment
from paraphe.settings import get_settings


def generate_token() -> str:
    return secrets.token_urlsafe(32)


def hash_token(token: str) -> str:
    """Return the stored form of `token`. With 256 random bits, it needs no salt or stretching."""
    return sha256(token.encode()).hexdigest()


def compute_code_challenge(code_verifier: str) -> str:
    """Return the PKCE S256 challenge of `code_verifier`."""
    return urlsafe_b64encode(sha256(code_verifier.encode()).digest()).decode().rstrip("=")


def compute_user_id(environment: Environment, platform_user_id: str) -> str:
    """Derive our user id, so that it survives the deletion of all of the user's rows."""
    return sha256(f"{environment}:{platform_user_id}".encode()).hexdigest()[:USER_ID_LENGTH]


def create_cipher() -> MultiFernet:
    """Return a cipher that encrypts with the first configured key and decrypts with any."""
    keys = get_settings().token_encryption_keys
    return MultiFernet([Fernet(key.get_secret_value()) for key in keys])
