"""The `flask rotate-keys` command."""

import click
from cryptography.fernet import InvalidToken
from flask.cli import with_appcontext
from sqlalchemy import select

from paraphe.auth.crypto import create_cipher
from paraphe.auth.models import AuthSession
from paraphe.extensions import db


@click.command("rotate-keys")
@with_appcontext
def rotate_keys() -> None:
    """Encrypt every platform token again with the first key of TOKEN_ENCRYPTION_KEYS."""
    cipher = create_cipher()
    sessions = db.session.scalars(select(AuthSession).with_for_update()).all()
    unreadable_count = 0
    for session in sessions:
        try:
            encrypted_token = cipher.rotate(session.encrypted_platform_token)
            session.encrypted_platform_token = encrypted_token.decode()
        except InvalidToken:
            unreadable_count += 1
    db.session.commit()
    click.echo(f"Platform tokens encrypted again: {len(sessions) - unreadable_count}.")
    if unreadable_count:
        raise click.ClickException(f"Tokens that no configured key decrypts: {unreadable_count}.")
