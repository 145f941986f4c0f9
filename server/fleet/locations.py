"""Location reports, which are most of the API's traffic."""

from datetime import timedelta

from django.db import connection
from django.utils import timezone

from common.geo import Coordinate
from fleet.models import Driver, Unit

COARSE_FIX_ACCURACY_M = 200
COARSE_FIX_DELAY = timedelta(seconds=60)


def record_location(
    driver: Driver, location: Coordinate, *, accuracy_m: float | None, age: timedelta
) -> None:
    """Store a fix unless the stored one is newer, or is recent while the new one is coarse."""
    measured_at = timezone.now() - age
    is_coarse = accuracy_m is not None and accuracy_m > COARSE_FIX_ACCURACY_M
    cutoff = measured_at - COARSE_FIX_DELAY if is_coarse else measured_at
    # Compiling this statement from a QuerySet would add a quarter to the request's CPU time.
    with connection.cursor() as cursor:
        cursor.execute(
            "UPDATE fleet_driver SET last_lat = %s, last_lng = %s, last_seen_at = %s "
            "WHERE id = %s AND (last_seen_at IS NULL OR last_seen_at <= %s)",
            [location.lat, location.lng, measured_at, driver.id, cutoff],
        )


def record_unit_soc(driver: Driver, soc: int) -> None:
    if driver.unit_id is not None and soc != driver.unit_soc:
        Unit.objects.filter(serial=driver.unit_id).update(last_soc=soc)
