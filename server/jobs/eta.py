from datetime import timedelta

from django.utils import timezone

from common.geo import Coordinate
from fleet.models import Driver
from jobs.models import Job
from jobs.statuses import DRIVING_STATUSES
from routing.travel_times import get_eta_seconds

MAX_LOCATION_AGE = timedelta(minutes=5)


def get_job_eta_seconds(job: Job, origin: Coordinate | None = None) -> int | None:
    """Return the drive time to the vehicle from `origin`, by default the driver's last location.

    The result is None if no driver is on the way or the driver's location is stale.
    """
    if job.status not in DRIVING_STATUSES or job.driver is None:
        return None
    origin = origin or _get_recent_location(job.driver)
    return None if origin is None else round(get_eta_seconds(origin, job.location))


def _get_recent_location(driver: Driver) -> Coordinate | None:
    if driver.last_seen_at is None or timezone.now() - driver.last_seen_at > MAX_LOCATION_AGE:
        return None
    return driver.last_location
