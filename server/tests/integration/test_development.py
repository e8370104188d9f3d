"""`python -m dev.server`, against the simulator's demo data."""

import sys

import httpx
import pytest

from dev.database import create_temporary_database, execute_on_server
from dev.demo import DEMO_CARRIER_ORG_IDS, DEMO_SITES, load_demo
from dev.processes import ChildProcess, find_free_port, wait_until
from dev.server import create_development_app, load_settings
from dev.sign_in import build_headers, sign_in
from dev.simulator import Simulator, serve
from dev.stack import is_server_ready
from paraphe.application import close_app
from tests.support.batches import build_route_batch
from tests.support.sockets import open_socket

pytestmark = pytest.mark.xdist_group("development")

ORG_ID = DEMO_CARRIER_ORG_IDS["prod"]
MANAGER_EMAIL = "sophie.lemaire@example.test"


@pytest.fixture(scope="module")
def demo_simulator():
    simulator = Simulator()
    load_demo(simulator)
    return simulator


@pytest.fixture(scope="module")
def server(demo_simulator, tmp_path_factory):
    port = find_free_port()
    directory = tmp_path_factory.mktemp("development")
    with serve(demo_simulator) as simulator_url, create_temporary_database() as database_url:
        execute_on_server(database_url, "DROP DATABASE {database}")
        process = ChildProcess(
            [sys.executable, "-m", "dev.server"],
            {
                "PORT": str(port),
                "SIMULATOR_URL": simulator_url,
                "DATABASE_URL": database_url,
                "UPLOAD_DIRECTORY": str(directory),
            },
            directory / "server.log",
            lambda: is_server_ready(f"http://127.0.0.1:{port}"),
        )
        try:
            process.start()
            yield process
        finally:
            process.stop()


@pytest.fixture
def url(server):
    return f"http://127.0.0.1:{server.environment['PORT']}"


@pytest.fixture
def api(url):
    with httpx.Client(base_url=url, timeout=60) as client:
        yield client


@pytest.fixture
def tokens(api):
    tokens = sign_in(api, "prod", MANAGER_EMAIL)
    api.headers.update(build_headers(tokens))
    api.params = {"company": ORG_ID}
    return tokens


def test_demo_accounts_and_codes_are_printed(server):
    log = server.read_log()

    assert "Karim Benali: DRIVER" in log
    assert "4821  Mécanique de Précision Sénart" in log


def test_demo_sites_match_points_of_the_route(api, tokens):
    points = api.get("/route").json()["points"]

    assert sum(point["position"] is not None for point in points) == len(DEMO_SITES["prod"])


def test_browser_preview_can_read_the_headers_that_the_app_uses(api):
    response = api.get("/companies", headers={"Origin": "http://localhost:8081"})

    assert response.status_code == 401
    assert "Date, ETag, Retry-After" in response.headers["Access-Control-Expose-Headers"]


def test_alert_is_printed(server, api, tokens):
    api.put("/alert-settings", json={"email": "office@carrier.example.com"})
    route = api.get("/route").json()
    route["slips"] = [next(slip for slip in route["slips"] if slip["codeHolder"])]

    api.post("/signature-batches", json=build_route_batch(route, producerCode="7395"))

    wait_until(lambda: "Mail to office@carrier.example.com" in server.read_log(), "the mail")


def test_socket_receives_events(url, api, tokens):
    edit = {"orgId": None, "address": "Melun", "position": None, "accessNote": "Quai 3"}

    with open_socket(url, tokens, ORG_ID) as socket:
        api.post("/sites/edits", json=edit | {"editedAt": "2026-01-05T08:00:00Z"})

        assert socket.receive(60) == ["route_changed"]


def test_reset_deletes_the_sessions(api, tokens):
    assert api.post("/dev/reset").status_code == 204

    assert api.get("/route").status_code == 401


def test_restart_drops_the_cached_pdfs(server, api, tokens, demo_simulator):
    pdf_path = f"/slips/{api.get('/route').json()['slips'][0]['id']}/pdf"
    api.get(pdf_path)

    server.stop()
    server.start()
    demo_simulator.log.clear()

    assert api.get(pdf_path).status_code == 200
    assert demo_simulator.log.count_operations("download") > 0


@pytest.mark.parametrize(
    "environ", [{"REMOTE_ADDR": "192.0.2.1"}, {"HTTP_ORIGIN": "http://page.example.test"}]
)
def test_reset_is_refused_to_the_network_and_to_web_pages(settings, environ):
    app = create_development_app(settings)

    response = app.test_client().post("/dev/reset", environ_overrides=environ)
    close_app(app)

    assert response.status_code == 404


def test_simulator_is_the_default_platform():
    settings = load_settings(5050)

    assert settings.trackdechets_prod_api_url == "http://127.0.0.1:5051/prod"
    assert settings.trackdechets_sandbox_api_url == "http://127.0.0.1:5051/sandbox"


def test_real_platform_needs_a_private_encryption_key(monkeypatch):
    monkeypatch.setenv("TRACKDECHETS_SANDBOX_CLIENT_ID", "client")
    monkeypatch.setenv("TRACKDECHETS_SANDBOX_CLIENT_SECRET", "secret")

    with pytest.raises(SystemExit, match="TOKEN_ENCRYPTION_KEYS"):
        load_settings(5050)
