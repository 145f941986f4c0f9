from functools import partial

import pytest

from fleet.services import set_push_token
from fleet.tests.factories import DriverFactory
from tests.concurrency import run_concurrently


@pytest.mark.parametrize("push_token", ["phone-2", None])
def test_replaces_the_push_token(create_driver_client, push_token):
    driver = DriverFactory(push_token="phone-1")

    create_driver_client(driver).put("/driver/push-token", {"pushToken": push_token})

    driver.refresh_from_db()
    assert driver.push_token == push_token


def test_previous_user_of_the_phone_loses_its_push_token(driver_client):
    previous_driver = DriverFactory(push_token="phone-1")

    driver_client.put("/driver/push-token", {"pushToken": "phone-1"})

    previous_driver.refresh_from_db()
    assert previous_driver.push_token is None


@pytest.mark.django_db(transaction=True)
def test_two_drivers_can_swap_phones_concurrently():
    for index in range(20):
        push_tokens = [f"phone-a{index}", f"phone-b{index}"]
        drivers = [DriverFactory(push_token=push_token) for push_token in reversed(push_tokens)]

        run_concurrently(
            [partial(set_push_token, *pair) for pair in zip(drivers, push_tokens, strict=True)]
        )

        for driver in drivers:
            driver.refresh_from_db()
        assert [driver.push_token for driver in drivers] == push_tokens
