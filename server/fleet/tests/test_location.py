from datetime import UTC, datetime, timedelta

import pytest

from common.geo import Coordinate
from fleet.models import Driver, Unit
from fleet.tests.factories import DriverFactory

NOW = datetime(2026, 10, 11, 12, tzinfo=UTC)


@pytest.fixture
def driver(db, time_machine):
    time_machine.move_to(NOW, tick=False)
    return DriverFactory(last_lat=None, last_lng=None, last_seen_at=None)


def report_location(client, **overrides):
    body = {"lat": 38.91, "lng": -77.04, "accuracyM": 8, "ageMs": 0}
    return client.put("/driver/location", body | overrides)


def test_stores_the_fix_with_the_time_of_its_measurement(driver, driver_client):
    report_location(driver_client, ageMs=4000)

    driver.refresh_from_db()
    assert driver.last_location == Coordinate(38.91, -77.04)
    assert driver.last_seen_at == NOW - timedelta(seconds=4)


def test_older_fix_does_not_replace_a_newer_one(driver_client):
    report_location(driver_client)

    report_location(driver_client, lat=38.95, ageMs=30_000)

    assert Driver.objects.get().last_lat == 38.91


@pytest.mark.parametrize(("stored_age_ms", "expected_lat"), [(59_000, 38.91), (61_000, 38.95)])
def test_coarse_fix_replaces_only_a_fix_older_than_a_minute(
    driver_client, stored_age_ms, expected_lat
):
    report_location(driver_client, ageMs=stored_age_ms)

    report_location(driver_client, lat=38.95, accuracyM=2000)

    assert Driver.objects.get().last_lat == expected_lat


@pytest.mark.parametrize(("unit_soc", "expected_soc"), [(42, 42), (0, 0), (None, 90)])
def test_stores_a_known_unit_soc(driver_client, unit_soc, expected_soc):
    report_location(driver_client, unitSoc=unit_soc)

    assert Unit.objects.get().last_soc == expected_soc


@pytest.mark.parametrize(
    ("field", "value"),
    [("lat", 90.1), ("lng", "NaN"), ("accuracyM", -1), ("ageMs", 1e300), ("unitSoc", 65535)],
)
def test_invalid_value_names_its_field(driver_client, field, value):
    response = report_location(driver_client, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field])


@pytest.mark.parametrize(("unit_soc", "query_count"), [(None, 2), (42, 3)])
def test_query_count(driver_client, django_assert_num_queries, unit_soc, query_count):
    with django_assert_num_queries(query_count):
        report_location(driver_client, unitSoc=unit_soc)


def test_unchanged_unit_soc_takes_no_query(driver_client, django_assert_num_queries):
    report_location(driver_client, unitSoc=42)

    with django_assert_num_queries(2):
        report_location(driver_client, unitSoc=42)
