"""Settings, read from environment variables of the same names in upper case."""

from pathlib import Path
from typing import Annotated, Literal

from cryptography.fernet import Fernet
from flask import current_app
from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    NonNegativeInt,
    PositiveInt,
    SecretStr,
    StringConstraints,
    ValidationError,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

DATABASE_DRIVER = "mysql+pymysql"


def split_list(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


def normalize_database_url(value: str) -> str:
    """Return `value` with the PyMySQL driver, which a plain `mysql://` URL would not select."""
    try:
        url = make_url(value)
    except (ArgumentError, ValueError):
        url = None
    if url is None or url.get_backend_name() not in {"mysql", "mariadb"} or not url.database:
        raise ValueError("must have the form mysql://user:password@host:port/database")
    return url.set(drivername=DATABASE_DRIVER).render_as_string(hide_password=False)


def validate_encryption_key(key: SecretStr) -> SecretStr:
    Fernet(key.get_secret_value())
    return key


DatabaseUrl = Annotated[str, AfterValidator(normalize_database_url)]
BaseUrl = Annotated[
    str,
    StringConstraints(pattern=r"^https?://[^\s?#]+$"),
    AfterValidator(lambda url: url.rstrip("/")),
]
EncryptionKey = Annotated[SecretStr, AfterValidator(validate_encryption_key)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True, hide_input_in_errors=True)

    database_url: DatabaseUrl = Field(repr=False)
    database_pool_size: PositiveInt = 10
    public_url: BaseUrl
    token_encryption_keys: Annotated[list[EncryptionKey], NoDecode, BeforeValidator(split_list)] = (
        Field(min_length=1)
    )
    app_redirect_uris: Annotated[list[str], NoDecode, BeforeValidator(split_list)] = Field(
        default=["paraphe://auth"], min_length=1
    )

    trackdechets_prod_client_id: str
    trackdechets_prod_client_secret: SecretStr
    trackdechets_prod_ui_url: BaseUrl = "https://app.trackdechets.beta.gouv.fr"
    trackdechets_prod_api_url: BaseUrl = "https://api.trackdechets.beta.gouv.fr"
    trackdechets_sandbox_client_id: str
    trackdechets_sandbox_client_secret: SecretStr
    trackdechets_sandbox_ui_url: BaseUrl = "https://sandbox.trackdechets.beta.gouv.fr"
    trackdechets_sandbox_api_url: BaseUrl = "https://api.sandbox.trackdechets.beta.gouv.fr"
    poll_interval_seconds: PositiveInt = 60

    mail_server: str = "127.0.0.1"
    mail_port: PositiveInt = 25
    mail_security: Literal["none", "starttls", "tls"] = "none"
    mail_username: str | None = None
    mail_password: SecretStr | None = None
    mail_sender: str | None = None

    trusted_proxy_count: NonNegativeInt = 0
    session_requests_per_minute: PositiveInt = 1200
    address_requests_per_minute: PositiveInt = 1200
    sign_ins_per_minute: PositiveInt = 60
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    upload_directory: Path = Path("instance/uploads")

    access_token_lifetime_minutes: PositiveInt = 60
    session_retention_days: PositiveInt = 90
    batch_retention_days: PositiveInt = 365
    pdf_retention_days: PositiveInt = 7

    @property
    def oauth_callback_url(self) -> str:
        return f"{self.public_url}/auth/platform-callback"


class ProductionSettings(Settings):
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)


def describe_invalid_settings(error: ValidationError) -> str:
    """Return one line that names each invalid environment variable, without its value."""
    causes = (f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors())
    return f"Invalid settings. {'; '.join(causes)}"


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
