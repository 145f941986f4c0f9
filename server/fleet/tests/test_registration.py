from decimal import Decimal

import pytest
from django.core.exceptions import ValidationError
from django.db import IntegrityError, connection

from accounts.models import MailKind, PendingMail
from accounts.tests.factories import UserFactory
from accounts.tokens import issue_token_pair
from common.errors import ConflictError
from fleet.services import register_driver, reinstate_driver, suspend_driver
from fleet.tests.factories import UnitFactory, ZoneFactory

pytestmark = pytest.mark.django_db


def register_email(email):
    return register_driver(
        email=email, display_name="Sam Rivera", zone=ZoneFactory(), rate_per_kwh=Decimal("0.45")
    )


def test_new_driver_has_an_invitation_and_no_password():
    driver = register_email("sam@example.com")

    assert not driver.user.has_usable_password()
    assert PendingMail.objects.get(kind=MailKind.INVITATION).email == "sam@example.com"


def test_registration_uses_an_existing_user():
    user = UserFactory(email="sam@example.com")

    assert register_email("Sam@example.com").user == user


def test_second_registration_of_an_email_is_refused(driver):
    with pytest.raises(ConflictError, match="already registered"):
        register_email(driver.user.email)


def test_suspended_driver_can_refresh_tokens(api_client, driver):
    refresh_token = issue_token_pair(driver.user).refresh_token
    suspend_driver(driver)

    assert api_client.post("/auth/refresh", {"refreshToken": refresh_token}).status_code == 200


def test_reinstated_driver_is_active_and_off_shift(driver, driver_client):
    reinstate_driver(suspend_driver(driver))

    body = driver_client.get("/me").json()
    assert (body["status"], body["onShift"]) == ("active", False)


@pytest.mark.parametrize(
    ("factory", "field", "value"),
    [
        (UnitFactory, "public_key", "c2hvcnQ="),
        (UnitFactory, "public_key", "ab" * 32),
        (UnitFactory, "serial", "KV|1"),
        (ZoneFactory, "currency", "usd"),
        (ZoneFactory, "time_zone", "Eastern"),
        (ZoneFactory, "dispatch_phone", "call us"),
    ],
)
def test_model_validation_names_only_the_invalid_field(factory, field, value):
    with pytest.raises(ValidationError) as error:
        factory.build(**{field: value}).full_clean()

    assert list(error.value.message_dict) == [field]


@pytest.mark.parametrize(
    "statement",
    ["UPDATE fleet_unit SET capacity_kwh = 'NaN'", "UPDATE fleet_driver SET rate_per_kwh = 'NaN'"],
)
def test_database_refuses_nan(driver, statement):
    with pytest.raises(IntegrityError), connection.cursor() as cursor:
        cursor.execute(statement)
