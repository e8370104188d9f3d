"""Fixtures for a server on a real database, talking to the simulator over HTTP."""

from contextlib import ExitStack
from dataclasses import replace

import flask_migrate
import pytest

from dev.configuration import create_local_runtime, create_simulator_settings
from dev.database import create_temporary_database, empty_all_tables
from dev.simulator import Simulator, builders, serve
from paraphe.application import close_app, create_app
from tests.support.clients import SignedInClient

PUBLIC_URL = "http://localhost"


@pytest.fixture(scope="session")
def simulator_server():
    simulator = Simulator()
    with serve(simulator) as url:
        yield simulator, url


@pytest.fixture(scope="session")
def simulator_url(simulator_server):
    return simulator_server[1]


@pytest.fixture
def simulator(simulator_server):
    simulator = simulator_server[0]
    simulator.reset()
    return simulator


@pytest.fixture(scope="session")
def database_url(simulator_url):
    """A database of this pytest process, built by the migrations."""
    with create_temporary_database() as url:
        settings = create_simulator_settings(simulator_url, database_url=url, public_url=PUBLIC_URL)
        app = create_app(settings, create_local_runtime(send_mail=print))
        with app.app_context():
            flask_migrate.upgrade()
        close_app(app)
        yield url


@pytest.fixture
def settings_overrides():
    return {}


@pytest.fixture
def settings(database_url, simulator_url, tmp_path, settings_overrides):
    values = {
        "database_url": database_url,
        "public_url": PUBLIC_URL,
        "upload_directory": tmp_path / "uploads",
        "sign_ins_per_minute": 10_000,
    }
    return create_simulator_settings(simulator_url, **(values | settings_overrides))


@pytest.fixture
def outbox():
    return []


@pytest.fixture
def runtime(outbox):
    local_runtime = create_local_runtime(send_mail=outbox.append)
    return replace(local_runtime, run_in_background=lambda function: function())


@pytest.fixture
def app(settings, runtime, simulator):
    app = create_app(settings, runtime)
    app.testing = True
    with app.app_context():
        empty_all_tables()
    yield app
    close_app(app)


@pytest.fixture
def create_other_app(app, settings, runtime):
    """Build a second server process on the same database, with some settings changed."""
    with ExitStack() as cleanup:

        def create_app_with(**changes):
            other_app = create_app(settings.model_copy(update=changes), runtime)
            cleanup.callback(close_app, other_app)
            return other_app

        yield create_app_with


@pytest.fixture
def app_context(app):
    """For tests without an HTTP client: requests would share this context's `current_user`."""
    with app.app_context():
        yield


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def register(simulator):
    return simulator.prod


@pytest.fixture
def carrier(register):
    return builders.add_carrier(register)


@pytest.fixture
def producer(register):
    return builders.add_company(register)


@pytest.fixture
def sign_in(app, simulator):
    def sign_in_user(company=None, role="DRIVER", environment="prod", user=None, **user_fields):
        register = simulator.registers[environment]
        user = user or builders.add_user(register, company, role=role, **user_fields)
        return SignedInClient(app, environment, user)

    return sign_in_user


@pytest.fixture
def driver(sign_in, carrier):
    return sign_in(carrier)


@pytest.fixture
def manager(sign_in, carrier):
    return sign_in(carrier, role="ADMIN")


@pytest.fixture
def run_tasks(app):
    """Run the enqueued tasks and those that they enqueue, and return their names."""
    celery = app.extensions["celery"]
    celery.loader.import_default_modules()
    with celery.connection_for_read() as connection, connection.SimpleQueue("celery") as queue:

        def run_queued_tasks():
            task_names = []
            while queue.qsize():
                message = queue.get(timeout=1)
                message.ack()
                args, kwargs, _ = message.payload
                task_names.append(message.headers["task"])
                celery.tasks[task_names[-1]].apply(args, kwargs, throw=True)
            return task_names

        # The in-memory broker is shared by all the applications of the process.
        queue.clear()
        yield run_queued_tasks


@pytest.fixture
def connect_socket(app):
    def connect(client, company, **credentials):
        auth = {
            "accessToken": client.access_token,
            "env": client.environment.value,
            "company": company.org_id,
        }
        return app.extensions["socketio"].test_client(app, auth=auth | credentials)

    return connect
