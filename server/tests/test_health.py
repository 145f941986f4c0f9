from unittest.mock import patch

from django.db import OperationalError

from dispatch.heartbeat import record_heartbeat


def test_is_healthy_with_a_worker_and_road_data(api_client):
    record_heartbeat()

    with patch("config.health.find_road_data"):
        body = api_client.get("/health").json()

    assert body == {"isHealthy": True, "database": "ok", "dispatchWorker": "ok", "roadData": "ok"}


def test_reports_a_missing_worker_and_missing_road_data_with_status_200(api_client):
    response = api_client.get("/health")

    assert response.status_code == 200
    assert response.json() == {
        "isHealthy": False,
        "database": "ok",
        "dispatchWorker": "unavailable",
        "roadData": "unavailable",
    }


def test_reports_a_database_failure_with_status_503(api_client):
    with patch("config.health.is_worker_alive", side_effect=OperationalError):
        response = api_client.get("/health")

    assert (response.status_code, response.json()["database"]) == (503, "unavailable")
