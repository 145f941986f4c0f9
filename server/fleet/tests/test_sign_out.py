import pytest

from accounts.tests.factories import UserFactory
from accounts.tokens import issue_token_pair
from fleet.services import pair_unit, set_push_token, set_shift, suspend_driver
from fleet.tests.factories import DriverFactory
from jobs.tests.factories import JobFactory


@pytest.fixture
def tokens(driver):
    return issue_token_pair(driver.user)


def sign_out(client, tokens, **fields):
    return client.post("/auth/sign-out", {"refreshToken": tokens.refresh_token, **fields})


def get_me(client, tokens):
    return client.get("/me", headers={"Authorization": f"Bearer {tokens.access_token}"})


def test_revokes_both_tokens(api_client, tokens):
    sign_out(api_client, tokens)

    refresh_response = api_client.post("/auth/refresh", {"refreshToken": tokens.refresh_token})
    assert refresh_response.status_code == 401
    assert get_me(api_client, tokens).status_code == 401


def test_keeps_the_sign_in_of_another_device(api_client, driver, tokens):
    other_tokens = issue_token_pair(driver.user)

    sign_out(api_client, tokens)

    assert get_me(api_client, other_tokens).status_code == 200


def test_sign_in_of_another_device_does_not_validate_a_revoked_token(api_client, driver, tokens):
    issue_token_pair(driver.user)

    sign_out(api_client, tokens)

    assert get_me(api_client, tokens).status_code == 401


def test_ends_the_shift_and_clears_the_push_token(api_client, driver, tokens):
    set_push_token(driver, "phone-1")

    sign_out(api_client, tokens)

    driver.refresh_from_db()
    assert (driver.on_shift, driver.push_token) == (False, None)


def test_repeated_sign_out_does_not_end_a_later_shift(api_client, driver, tokens):
    sign_out(api_client, tokens)
    set_shift(driver, on_shift=True)

    response = sign_out(api_client, tokens)

    driver.refresh_from_db()
    assert (response.status_code, driver.on_shift) == (204, True)


def test_is_refused_during_a_job(api_client, driver, tokens):
    JobFactory(driver=driver)

    response = sign_out(api_client, tokens)

    assert (response.status_code, response.json()["code"]) == (409, "job_in_progress")
    assert get_me(api_client, tokens).json()["onShift"] is True


def test_succeeds_while_the_end_of_the_job_is_unsent(api_client, driver, tokens):
    JobFactory(driver=driver, status="charged")

    response = sign_out(api_client, tokens, hasUnsentWrites=True)

    driver.refresh_from_db()
    assert (response.status_code, driver.on_shift) == (204, False)


def test_job_that_stays_open_does_not_block_the_unit(api_client, driver, tokens):
    job = JobFactory(driver=driver, status="charged")

    sign_out(api_client, tokens, hasUnsentWrites=True)

    assert pair_unit(DriverFactory(), job.unit_id).unit == job.unit


def test_keeps_the_pairing_without_a_job(api_client, driver, tokens):
    sign_out(api_client, tokens, hasUnsentWrites=True)

    driver.refresh_from_db()
    assert driver.unit is not None


def test_succeeds_after_a_job(api_client, driver, tokens):
    JobFactory(driver=driver, status="completed")

    assert sign_out(api_client, tokens).status_code == 204


def test_suspended_driver_can_sign_out_during_a_job(api_client, driver, tokens):
    JobFactory(driver=driver)
    suspend_driver(driver)

    assert sign_out(api_client, tokens).status_code == 204


def test_user_without_driver_can_sign_out(api_client):
    tokens = issue_token_pair(UserFactory())

    sign_out(api_client, tokens)

    assert get_me(api_client, tokens).status_code == 401
