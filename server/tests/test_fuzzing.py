"""Sends seeded valid and invalid requests to every operation, on existing records."""

from uuid import uuid4

import pytest
import schemathesis
from django.db import connection, transaction
from hypothesis import HealthCheck, given, settings

from tests.api_calls import create_calls, send_call
from tests.openapi import get_schema

EXTREME_VALUES = [
    *("", "\0", "\ud800", "../..", "x" * 5000),
    *("NaN", "sNaN", "-Infinity", "1e999999999", "1e-999999999", "nan,nan", "1e308,0,1e308,0"),
    *("0001-01-01T00:00:00+23:59", "2199-12-31T00:00:00Z", "0001-01-01", "9999-12-31"),
    *(-1, 0, 2**31, 2**53 - 1, 2**63, 10**400, 1e308, 5e-324),
    *(True, None, [[]], {"a": {}}),
]

OPERATION_IDS_WITH_INPUT = [
    operation["operationId"]
    for path_item in get_schema()["paths"].values()
    for operation in path_item.values()
    if "requestBody" in operation
    or any(parameter["in"] == "query" for parameter in operation.get("parameters", []))
]

pytestmark = pytest.mark.parametrize("operation_id", OPERATION_IDS_WITH_INPUT)


@pytest.fixture(scope="module")
def schema():
    return schemathesis.openapi.from_dict(get_schema())


@pytest.fixture
def call(operation_id, customer_client, town_roads):
    call = create_calls(customer_client.api_key)[operation_id]
    if "id" in call.data:
        # A used idempotency key would return before the other values reach the database.
        call.data["id"] = uuid4()
    return call


@pytest.fixture
def send_data(operation_id, call, customer_client, create_driver_client):
    """Send `data` as the owner of the call's record. The client validates the response."""
    client = create_driver_client(call.owner) if call.owner else customer_client

    def send_and_roll_back(data):
        with transaction.atomic():
            response = send_call(client, operation_id, call._replace(data=data))
            connection.check_constraints()
            transaction.set_rollback(True)
        return response

    return send_and_roll_back


@pytest.mark.parametrize("mode", schemathesis.GenerationMode)
def test_generated_requests(schema, operation_id, mode, send_data):
    operation = schema.find_operation_by_id(operation_id)

    @given(case=operation.as_strategy(generation_mode=mode))
    @settings(max_examples=15, suppress_health_check=list(HealthCheck))
    def check_case(case):
        assert send_data(case.query if case.method == "GET" else case.body).status_code < 500

    check_case()


def test_unmodified_call_passes_validation(call, send_data):
    assert send_data(call.data).status_code in (200, 201, 204, 409)


def test_extreme_value_in_each_field(call, send_data):
    for value in EXTREME_VALUES:
        for data in replace_each_value(call.data, value):
            assert send_data(data).status_code < 500, ascii(data)


def replace_each_value(node, value):
    """Yield one copy of `node` per nested value, with that value replaced."""
    if isinstance(node, dict):
        for key, child in node.items():
            for replacement in (value, *replace_each_value(child, value)):
                yield node | {key: replacement}
    elif isinstance(node, list):
        for replacement in (value, *replace_each_value(node[0], value)):
            yield [replacement]
