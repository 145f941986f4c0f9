import re
from contextlib import contextmanager

import psycopg
from django.conf import settings
from django.db import connection
from psycopg import sql

from dispatch.closing import filter_pending_offers
from dispatch.notify import get_listener_parameters
from fleet.tests.factories import DriverFactory
from jobs.tests.factories import JobFactory
from routing.projection import METERS_PER_DEGREE


def create_driver_at(distance_m, **fields):
    """Create an available driver `distance_m` north of JobFactory's location."""
    lat = JobFactory.lat + distance_m / METERS_PER_DEGREE
    return DriverFactory(last_lat=lat, last_lng=JobFactory.lng, **fields)


def create_job_at(distance_m, **fields):
    return JobFactory(lat=JobFactory.lat + distance_m / METERS_PER_DEGREE, **fields)


def get_offered_drivers(job):
    return {offer.driver for offer in filter_pending_offers().filter(job=job)}


def run_documented_sql(prefix):
    """Run the statement in docs/dispatch.md that starts with `prefix`."""
    page = (settings.BASE_DIR.parent / "docs" / "dispatch.md").read_text(encoding="utf-8")
    [statement] = re.findall(rf"```sql\n({prefix}.*?)```", page, re.DOTALL)
    with connection.cursor() as cursor:
        cursor.execute(statement)


@contextmanager
def simulate_database_outage():
    """End and refuse every connection to the test database except the test's own."""
    database_name = connection.settings_dict["NAME"]
    alter_database = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    parameters = get_listener_parameters("kilovan-test") | {"dbname": "postgres"}
    with psycopg.connect(**parameters) as maintenance_connection:
        maintenance_connection.execute(alter_database.format(sql.Identifier(database_name), False))
        try:
            maintenance_connection.execute(
                "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
                " WHERE datname = %s AND pid <> %s AND backend_type = 'client backend'",
                [database_name, connection.connection.info.backend_pid],
            )
            yield
        finally:
            maintenance_connection.execute(
                alter_database.format(sql.Identifier(database_name), True)
            )
