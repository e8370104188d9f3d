"""The application factory."""

from flask import Flask, Response
from flask_uploads import configure_uploads
from werkzeug.middleware.proxy_fix import ProxyFix

from paraphe import health
from paraphe.admission import init_admission
from paraphe.alerts import views as alert_views
from paraphe.auth import views as auth_views
from paraphe.auth.authentication import init_authentication
from paraphe.auth.commands import rotate_keys
from paraphe.companies import views as company_views
from paraphe.documents import views as document_views
from paraphe.error_handlers import init_error_handlers
from paraphe.extensions import compress, db, limiter, migrate
from paraphe.live.sockets import init_sockets
from paraphe.logs import init_request_logging
from paraphe.mail import init_mail
from paraphe.openapi import Application
from paraphe.pickups import views as pickup_views
from paraphe.route import views as route_views
from paraphe.runtime import REDIS_TIMEOUT_SECONDS, Runtime
from paraphe.schemas import Environment
from paraphe.settings import Settings
from paraphe.signatures import views as signature_views
from paraphe.sites import views as site_views
from paraphe.sites.uploads import site_uploads
from paraphe.tasks import init_tasks
from paraphe.trackdechets import PlatformConfig, close_platform_clients, init_platform_clients
from paraphe.validation import MAX_REQUEST_BYTES, require_json_object

BLUEPRINTS = [
    health.blueprint,
    auth_views.blueprint,
    company_views.blueprint,
    route_views.blueprint,
    document_views.blueprint,
    signature_views.blueprint,
    pickup_views.blueprint,
    alert_views.blueprint,
    site_views.blueprint,
]


def create_app(settings: Settings, runtime: Runtime) -> Application:
    """Build the application without connecting to any service."""
    app = Application()
    app.extensions.update(settings=settings, runtime=runtime)
    configure_extensions(app, settings)
    app.config["RATELIMIT_STORAGE_URI"] = runtime.rate_limit_storage_url

    db.init_app(app)
    migrate.init_app(app)
    init_platform_clients(app, build_platform_configs(settings))
    init_mail(app, settings)
    configure_uploads(app, site_uploads)
    init_tasks(app, settings, runtime)
    init_sockets(app, runtime)
    init_error_handlers(app)

    # Request hooks run in this order, and reply hooks in the reverse order.
    init_request_logging(app)
    compress.init_app(app)
    init_admission(app)
    init_authentication(app)
    limiter.init_app(app)
    app.before_request(require_json_object)
    app.after_request(add_default_headers)

    for blueprint in BLUEPRINTS:
        app.register_api(blueprint)
    app.cli.add_command(rotate_keys)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]  # Flask's way to add middleware.
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )
    return app


def close_app(app: Flask) -> None:
    """Close the application's connections to the platform and the database."""
    close_platform_clients(app)
    with app.app_context():
        db.engine.dispose()


def configure_extensions(app: Flask, settings: Settings) -> None:
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES,
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            # Each statement sees other workers' commits, and range locks cause no deadlocks.
            "isolation_level": "READ COMMITTED",
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            "pool_timeout": 10,
            "pool_pre_ping": True,
            # The session has already committed or rolled back, so a reset is a wasted round trip.
            "pool_reset_on_return": None,
            "hide_parameters": True,
            "connect_args": {"charset": "utf8mb4", "connect_timeout": 5, "read_timeout": 60},
        },
        RATELIMIT_STORAGE_OPTIONS={
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        COMPRESS_MIMETYPES=["application/json", "text/csv"],
        COMPRESS_ALGORITHM=["br", "gzip"],
        COMPRESS_ALGORITHM_STREAMING=["br", "deflate"],
        UPLOADED_SITES_DEST=str(settings.upload_directory.resolve()),
    )


def build_platform_configs(settings: Settings) -> dict[Environment, PlatformConfig]:
    return {
        Environment.PROD: PlatformConfig(
            ui_url=settings.trackdechets_prod_ui_url,
            api_url=settings.trackdechets_prod_api_url,
            client_id=settings.trackdechets_prod_client_id,
            client_secret=settings.trackdechets_prod_client_secret,
        ),
        Environment.SANDBOX: PlatformConfig(
            ui_url=settings.trackdechets_sandbox_ui_url,
            api_url=settings.trackdechets_sandbox_api_url,
            client_id=settings.trackdechets_sandbox_client_id,
            client_secret=settings.trackdechets_sandbox_client_secret,
        ),
    }


def add_default_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
