import psycopg
import pytest

from dispatch.notify import get_listener_parameters


@pytest.mark.django_db(transaction=True)
def test_request_times_out_on_a_row_that_an_open_transaction_has_locked(driver_client):
    with psycopg.connect(**get_listener_parameters("kilovan-test")) as other_connection:
        # Releases the lock if the request has no timeout, so that the test fails and does not hang.
        other_connection.execute("SET idle_in_transaction_session_timeout = '30s'")
        with other_connection.transaction():
            other_connection.execute("UPDATE fleet_driver SET van_plate = 'KV 1042'")

            response = driver_client.put("/driver/shift", {"onShift": False})

            assert (response.status_code, response.json().get("code")) == (
                503,
                "service_unavailable",
            )
