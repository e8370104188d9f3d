import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr

NEW_KEY = SecretStr(Fernet.generate_key().decode())


@pytest.fixture
def app_with_both_keys(create_other_app, settings):
    return create_other_app(token_encryption_keys=[NEW_KEY, *settings.token_encryption_keys])


@pytest.fixture
def app_with_new_key(create_other_app):
    return create_other_app(token_encryption_keys=[NEW_KEY])


def get_companies_status(app, driver):
    return app.test_client().get("/companies", headers=driver.headers).status_code


def rotate_keys(app):
    return app.test_cli_runner().invoke(args=["rotate-keys"])


def test_previous_key_still_decrypts(app_with_both_keys, driver):
    assert get_companies_status(app_with_both_keys, driver) == 200


def test_previous_key_can_be_removed_after_rotation(app_with_both_keys, app_with_new_key, driver):
    assert rotate_keys(app_with_both_keys).output == "Platform tokens encrypted again: 1.\n"

    assert get_companies_status(app_with_new_key, driver) == 200


def test_session_whose_key_was_removed_must_sign_in_again(app_with_new_key, driver):
    assert get_companies_status(app_with_new_key, driver) == 401


def test_rotation_fails_on_a_token_that_no_key_decrypts(app_with_new_key, driver):
    result = rotate_keys(app_with_new_key)

    assert result.exit_code == 1
    assert "no configured key decrypts: 1" in result.output
