import ssl
from datetime import timedelta

import pytest
from aiosmtpd.controller import Controller
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from flask_mail import Message

from dev.processes import find_free_port
from dev.stack import Inbox
from paraphe.clock import get_current_time
from paraphe.mail import send_over_smtp

pytestmark = pytest.mark.usefixtures("app_context")


@pytest.fixture(params=["starttls", "tls"])
def settings_overrides(request):
    return {
        "mail_server": "localhost",
        "mail_port": find_free_port(),
        "mail_security": request.param,
    }


@pytest.fixture
def certificate_path(tmp_path):
    """A self-signed certificate for localhost, followed by its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=localhost")
    now = get_current_time()
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(1)
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.DNSName("localhost")]), critical=False)
        .sign(key, hashes.SHA256())
    )
    path = tmp_path / "localhost.pem"
    key_bytes = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    path.write_bytes(certificate.public_bytes(Encoding.PEM) + key_bytes)
    return path


@pytest.fixture
def inbox(settings, certificate_path):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    option_name = "ssl_context" if settings.mail_security == "tls" else "tls_context"
    inbox = Inbox()
    server = Controller(inbox, "127.0.0.1", settings.mail_port, **{option_name: context})
    server.start()
    yield inbox
    server.stop()


def send_message():
    send_over_smtp(Message("Subject", ["office@carrier.example.com"], "Body"))


def test_mail_is_sent_to_a_trusted_server(inbox, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    send_message()

    assert [message["X-MailFrom"] for message in inbox.messages] == ["paraphe@localhost"]


def test_untrusted_certificate_is_refused(inbox):
    with pytest.raises(ssl.SSLCertVerificationError):
        send_message()
