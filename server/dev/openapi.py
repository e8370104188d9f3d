"""The application from which `flask openapi` writes the document. It connects to nothing."""

from dev.configuration import create_local_runtime, create_simulator_settings
from paraphe.application import create_app

app = create_app(
    create_simulator_settings(
        "http://127.0.0.1", database_url="mysql://unused/unused", public_url="http://127.0.0.1"
    ),
    create_local_runtime(send_mail=print),
)
