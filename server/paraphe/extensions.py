"""Flask extensions, created unbound and attached by the application factory."""

from pathlib import Path

from flask import request
from flask_compress import Compress
from flask_limiter import Limiter
from flask_login import LoginManager, current_user
from flask_mail import Mail
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy

from paraphe.database import Model
from paraphe.settings import get_settings

MIGRATIONS_DIRECTORY = Path(__file__).resolve().parent.parent / "migrations"


def get_rate_limit_key() -> str:
    """Count a signed-in request against its session, since many phones share one address."""
    if current_user.is_authenticated:
        return f"session:{current_user.id}"
    return f"address:{request.remote_addr}"


def get_default_rate_limit() -> str:
    settings = get_settings()
    if current_user.is_authenticated:
        return f"{settings.session_requests_per_minute}/minute"
    return f"{settings.address_requests_per_minute}/minute"


# Without expiry, reading a row after a commit does not take a connection from the pool again.
db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})
migrate = Migrate(db=db, directory=str(MIGRATIONS_DIRECTORY))
login_manager = LoginManager()
mail = Mail()
compress = Compress()
limiter = Limiter(
    get_rate_limit_key,
    default_limits=[get_default_rate_limit],
    in_memory_fallback_enabled=True,
    # Of the requests that are waiting for Redis when it fails, only the first falls back to memory.
    swallow_errors=True,
)
