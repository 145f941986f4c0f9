from accounts.tests.factories import UserFactory
from accounts.tokens import issue_token_pair
from fleet.services import suspend_driver
from fleet.tests.factories import DriverFactory


def test_returns_driver_with_zone_and_unit(driver, driver_client):
    assert driver_client.get("/me").json() == {
        "id": str(driver.id),
        "displayName": driver.display_name,
        "email": driver.user.email,
        "status": "active",
        "ratePerKwh": "0.4500",
        "vanPlate": "KV 1042",
        "onShift": True,
        "zone": {
            "id": str(driver.zone_id),
            "name": "Downtown",
            "polygon": driver.zone.polygon,
            "currency": "USD",
            "timeZone": "America/New_York",
            "dispatchPhone": "+1 202 555 0100",
        },
        "unit": {"id": driver.unit_id, "capacityKwh": "100.000", "lastSoc": 90},
    }


def test_unit_is_null_without_pairing(create_driver_client):
    client = create_driver_client(DriverFactory(unit=None))

    assert client.get("/me").json()["unit"] is None


def test_acceptance_check_1_user_without_driver_is_not_registered(api_client):
    access_token = issue_token_pair(UserFactory()).access_token

    response = api_client.get("/me", headers={"Authorization": f"Bearer {access_token}"})

    assert response.status_code == 403
    assert response.json() == {
        "code": "not_registered",
        "detail": "This account is not registered as a service provider",
    }


def test_suspended_driver_is_not_registered(driver, driver_client):
    suspend_driver(driver)

    assert driver_client.get("/me").json()["code"] == "not_registered"


def test_driver_of_a_deactivated_user_is_not_authenticated(driver, driver_client):
    driver.user.is_active = False
    driver.user.save()

    assert driver_client.get("/me").json()["code"] == "not_authenticated"
