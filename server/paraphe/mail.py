"""Outgoing mail."""

import smtplib
import ssl
from contextlib import ExitStack
from urllib.parse import urlsplit

from flask import Flask, current_app
from flask_mail import Connection, Message

from paraphe.extensions import mail
from paraphe.runtime import get_runtime
from paraphe.settings import Settings

SMTP_TIMEOUT_SECONDS = 30


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any TLS certificate."""

    def configure_host(self) -> smtplib.SMTP:
        options = self.mail
        context = ssl.create_default_context()
        host: smtplib.SMTP
        if options.use_ssl:
            host = smtplib.SMTP_SSL(
                options.server, options.port, timeout=SMTP_TIMEOUT_SECONDS, context=context
            )
        else:
            host = smtplib.SMTP(options.server, options.port, timeout=SMTP_TIMEOUT_SECONDS)
        with ExitStack() as on_failure:
            on_failure.callback(host.close)
            if options.use_tls:
                host.starttls(context=context)
            if options.username and options.password:
                host.login(options.username, options.password)
            on_failure.pop_all()
        return host


def send_over_smtp(message: Message) -> None:
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)


def init_mail(app: Flask, settings: Settings) -> None:
    default_sender = f"Paraphe <paraphe@{urlsplit(settings.public_url).hostname}>"
    app.config.update(
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_security == "starttls",
        MAIL_USE_SSL=settings.mail_security == "tls",
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password and settings.mail_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_sender or default_sender,
    )
    mail.init_app(app)


def send_mail(message: Message) -> None:
    """Send `message` now. Call it from a task: it waits for the SMTP server and raises OSError."""
    get_runtime().send_mail(message)
