import pytest
from cryptography.fernet import Fernet
from dotenv import dotenv_values

from dev.processes import SERVER_DIRECTORY
from paraphe.production import create_production_app
from paraphe.settings import ProductionSettings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "mysql://paraphe:database-password@127.0.0.1/paraphe",
    "REDIS_URL": "redis://:redis-password@127.0.0.1/0",
    "PUBLIC_URL": "https://paraphe.example.test/",
    "TOKEN_ENCRYPTION_KEYS": Fernet.generate_key().decode(),
    "TRACKDECHETS_PROD_CLIENT_ID": "prod-id",
    "TRACKDECHETS_PROD_CLIENT_SECRET": "prod-password",
    "TRACKDECHETS_SANDBOX_CLIENT_ID": "sandbox-id",
    "TRACKDECHETS_SANDBOX_CLIENT_SECRET": "sandbox-password",
}
VARIABLE_NAMES = {name.upper() for name in ProductionSettings.model_fields}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    for name in VARIABLE_NAMES:
        monkeypatch.setenv(name, REQUIRED_VARIABLES.get(name, ""))


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_production_refuses_to_start_without(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        create_production_app("threading")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "postgresql://paraphe:password-1@127.0.0.1/paraphe"),
        ("DATABASE_URL", "password-1"),
        ("REDIS_URL", "amqp://:password-1@127.0.0.1"),
        ("TOKEN_ENCRYPTION_KEYS", "password-1"),
    ],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name) as raised:
        create_production_app("threading")

    assert "password-1" not in str(raised.value)


def test_real_platform_hosts_are_the_defaults():
    settings = ProductionSettings()

    assert settings.trackdechets_prod_ui_url == "https://app.trackdechets.beta.gouv.fr"
    assert settings.trackdechets_prod_api_url == "https://api.trackdechets.beta.gouv.fr"
    assert settings.trackdechets_sandbox_ui_url == "https://sandbox.trackdechets.beta.gouv.fr"
    assert settings.trackdechets_sandbox_api_url == "https://api.sandbox.trackdechets.beta.gouv.fr"


def test_callback_url_ignores_a_trailing_slash():
    expected_url = "https://paraphe.example.test/auth/platform-callback"

    assert ProductionSettings().oauth_callback_url == expected_url


def test_lists_are_comma_separated(monkeypatch):
    monkeypatch.setenv("APP_REDIRECT_URIS", "paraphe://auth, other://auth,")

    assert ProductionSettings().app_redirect_uris == ["paraphe://auth", "other://auth"]


def test_representation_holds_no_secret():
    assert "-password" not in repr(ProductionSettings())


def test_example_file_has_every_required_variable():
    assert dotenv_values(SERVER_DIRECTORY / ".env.example").keys() >= REQUIRED_VARIABLES.keys()


def test_documentation_lists_every_setting():
    page = (SERVER_DIRECTORY.parent / "docs" / "configuration.md").read_text()

    assert [name for name in sorted(VARIABLE_NAMES) if f"`{name}`" not in page] == []
