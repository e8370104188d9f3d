from concurrent.futures import ThreadPoolExecutor

from dev.simulator import Fault
from paraphe.auth.models import AuthSession, TokenPair
from paraphe.companies.models import MembershipCopy
from tests.support.replies import get_error
from tests.support.rows import count_rows
from tests.support.time_travel import travel_forward


def refresh(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def get_successor(client, refresh_token):
    return refresh(client, refresh_token).json["refreshToken"]


def sign_out(client):
    return client.post("/auth/logout", json={"refreshToken": client.refresh_token})


def test_access_token_expires_after_an_hour(driver):
    with travel_forward(minutes=61):
        assert get_error(driver.get("/companies")) == (401, "UNAUTHENTICATED")


def test_refresh_restores_access(driver):
    with travel_forward(minutes=61):
        driver.refresh_tokens()

        assert driver.get("/companies").status_code == 200


def test_refresh_works_while_the_platform_is_down(driver, simulator):
    simulator.faults.add(Fault("bad_gateway", count=100))

    assert refresh(driver, driver.refresh_token).status_code == 200


def test_refresh_token_stays_valid_after_lost_replies(driver):
    statuses = [refresh(driver, driver.refresh_token).status_code for _ in range(3)]

    assert statuses == [200, 200, 200]


def test_earlier_successor_stays_valid_after_a_repeated_refresh(driver):
    first_successor = get_successor(driver, driver.refresh_token)
    get_successor(driver, driver.refresh_token)

    assert refresh(driver, first_successor).status_code == 200


def test_using_a_successor_revokes_the_previous_token(driver):
    refresh(driver, get_successor(driver, driver.refresh_token))

    assert get_error(refresh(driver, driver.refresh_token)) == (401, "UNAUTHENTICATED")


def test_using_a_successor_revokes_the_other_successors(driver):
    unused_successor = get_successor(driver, driver.refresh_token)
    refresh(driver, get_successor(driver, driver.refresh_token))

    assert refresh(driver, unused_successor).status_code == 401


def test_one_of_several_successors_used_at_once_wins(app, driver):
    successors = [get_successor(driver, driver.refresh_token) for _ in range(4)]

    with ThreadPoolExecutor(4) as pool:
        statuses = pool.map(lambda token: refresh(app.test_client(), token).status_code, successors)

    assert sorted(statuses) == [200, 401, 401, 401]


def test_rotation_keeps_two_token_pairs(app, driver):
    for _ in range(5):
        driver.refresh_tokens()

    assert count_rows(app, TokenPair) == 2


def test_access_token_is_not_a_refresh_token(driver):
    assert refresh(driver, driver.access_token).status_code == 401


def test_session_expires_after_90_days_without_a_refresh(driver):
    with travel_forward(days=91):
        assert refresh(driver, driver.refresh_token).status_code == 401


def test_refresh_extends_the_session(driver):
    with travel_forward(days=60):
        driver.refresh_tokens()

    with travel_forward(days=120):
        assert refresh(driver, driver.refresh_token).status_code == 200


def test_sign_out_revokes_both_tokens(driver):
    assert sign_out(driver).status_code == 204

    assert driver.get("/companies").status_code == 401
    assert refresh(driver, driver.refresh_token).status_code == 401


def test_sign_out_deletes_the_platform_token_and_the_memberships(app, driver):
    sign_out(driver)

    assert (count_rows(app, AuthSession), count_rows(app, MembershipCopy)) == (0, 0)


def test_sign_out_can_be_repeated(driver):
    sign_out(driver)

    assert sign_out(driver).status_code == 204


def test_sign_out_keeps_the_users_other_phone_signed_in(driver, sign_in):
    other_phone = sign_in(user=driver.user)

    sign_out(driver)

    assert other_phone.get("/companies").status_code == 200


def test_revoked_platform_token_ends_the_session_at_a_membership_read(driver, register):
    register.revoke_tokens(driver.user)

    assert get_error(driver.get("/companies")) == (401, "UNAUTHENTICATED")
    assert refresh(driver, driver.refresh_token).status_code == 401


def test_revoked_platform_token_ends_the_session_at_any_other_read(driver, register, carrier):
    register.revoke_tokens(driver.user)

    assert get_error(driver.get(f"/route?company={carrier.org_id}")) == (401, "UNAUTHENTICATED")
    assert refresh(driver, driver.refresh_token).status_code == 401
