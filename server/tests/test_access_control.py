"""Calls every operation of the OpenAPI schema as each kind of caller who does not own the data."""

import pytest
from django.apps import apps

from accounts.tests.factories import UserFactory
from accounts.tokens import issue_token_pair
from fleet.services import suspend_driver
from tests.api_calls import OPERATIONS, Call, create_calls, send_call
from tests.openapi import SchemaValidatingClient

PUBLIC = {"signIn", "refreshTokens", "signOut", "requestPasswordReset", "getHealth"}
CUSTOMER = {"createCustomerRequest", "getCustomerRequest", "cancelCustomerRequest"}
UPLOADS = {"getJob", "changeJobStatus", "startSession", "uploadTelemetry", "endSession"}
BY_RECORD_ID = UPLOADS | {"acceptOffer", "declineOffer", "uploadUnitRecord"}
OWN_READS = {"getDriver", "getLiveOffer", "getActiveJob", "listJobs", "getMetrics", "listUnitJobs"}
OWN_WRITES = {"pairUnit", "unpairUnit", "setShift", "reportLocation", "setPushToken"}
ROAD_READS = {"getRoute", "getMapFeatures"}
DRIVER = BY_RECORD_ID | OWN_READS | OWN_WRITES | ROAD_READS


@pytest.fixture
def calls(customer_client):
    return create_calls(customer_client.api_key)


def dump_database(excluded_keys=()):
    return {
        model: [
            row
            for row in model.objects.order_by("pk").values_list("pk", *get_columns(model))
            if row[0] not in excluded_keys
        ]
        for model in apps.get_models()
    }


def get_columns(model):
    return [field.attname for field in model._meta.concrete_fields]


def parametrize_operations(operation_ids):
    return pytest.mark.parametrize("operation_id", sorted(operation_ids))


def test_every_operation_is_classified():
    assert set(OPERATIONS) == PUBLIC | CUSTOMER | DRIVER


@parametrize_operations(set(OPERATIONS) - PUBLIC)
def test_anonymous_caller_is_refused(api_client, operation_id):
    assert send_call(api_client, operation_id).status_code == 401


@parametrize_operations(DRIVER)
def test_api_key_is_refused_by_driver_operations(customer_client, operation_id):
    assert send_call(customer_client, operation_id).status_code == 401


@parametrize_operations(CUSTOMER)
def test_driver_is_refused_by_customer_operations(driver_client, operation_id):
    assert send_call(driver_client, operation_id).status_code == 401


@parametrize_operations(DRIVER)
def test_superuser_without_driver_record_is_refused(db, operation_id):
    tokens = issue_token_pair(UserFactory(is_staff=True, is_superuser=True))
    client = SchemaValidatingClient(f"Bearer {tokens.access_token}")

    assert send_call(client, operation_id).status_code == 403


@parametrize_operations(DRIVER - UPLOADS)
def test_suspended_driver_is_refused(driver, driver_client, operation_id):
    suspend_driver(driver)

    assert send_call(driver_client, operation_id).status_code == 403


@parametrize_operations(UPLOADS)
def test_suspended_driver_can_upload_own_records(calls, create_driver_client, operation_id):
    call = calls[operation_id]
    client = create_driver_client(suspend_driver(call.owner))

    assert send_call(client, operation_id, call).status_code in (200, 204)


@parametrize_operations(BY_RECORD_ID | CUSTOMER)
def test_owner_reaches_the_record(calls, create_driver_client, customer_client, operation_id):
    call = calls[operation_id]
    client = create_driver_client(call.owner) if call.owner else customer_client

    assert send_call(client, operation_id, call).status_code in (200, 204)


@parametrize_operations(BY_RECORD_ID)
def test_another_driver_gets_404_and_changes_nothing(calls, driver_client, operation_id):
    expected_rows = dump_database()

    response = send_call(driver_client, operation_id, calls[operation_id])

    assert response.status_code == 404
    assert dump_database() == expected_rows


@parametrize_operations(CUSTOMER)
def test_another_api_key_is_refused_and_changes_nothing(
    calls, create_customer_client, operation_id
):
    client = create_customer_client()
    expected_rows = dump_database()

    response = send_call(client, operation_id, calls[operation_id])

    assert response.status_code in (404, 409)
    assert dump_database() == expected_rows


@parametrize_operations(OWN_READS)
def test_read_is_unaffected_by_records_of_other_drivers(driver_client, operation_id):
    call = Call(data={"period": "day", "timeZone": "UTC"})
    expected_body = send_call(driver_client, operation_id, call).json()
    create_calls(api_key=None)

    response = send_call(driver_client, operation_id, call)

    assert (response.status_code, response.json()) == (200, expected_body)


@parametrize_operations(OWN_WRITES)
def test_write_changes_only_the_rows_of_the_caller(calls, driver, driver_client, operation_id):
    own_keys = (driver.id, driver.unit_id)
    expected_rows = dump_database(excluded_keys=own_keys)

    response = send_call(driver_client, operation_id, calls[operation_id])

    assert response.status_code in (200, 204, 409)
    assert dump_database(excluded_keys=own_keys) == expected_rows
