"""Outgoing mail."""

from urllib.parse import urlsplit

from flask import Flask
from flask_mail import Message

from paraphe.extensions import mail
from paraphe.runtime import get_runtime
from paraphe.settings import Settings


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
