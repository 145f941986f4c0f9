import pytest

from fleet.tests.factories import DriverFactory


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
