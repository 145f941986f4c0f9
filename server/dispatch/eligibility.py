"""Which jobs need a driver, which drivers are free, and which pairs are excluded."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from itertools import compress
from typing import NamedTuple
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet

from common.geo import Coordinate
from dispatch.energy import UNIT_RESERVE_SOC, calculate_deliverable_kwh
from dispatch.models import Offer, OfferResponse
from fleet.models import Driver, DriverStatus, Zone
from fleet.zones import contains_points
from jobs.models import Job
from jobs.statuses import ACTIVE_STATUSES, FOLLOW_UP_CANCEL_REASONS, CancelReason

# The fleet_driver trigger in migration 0002 has the same interval.
MAX_LOCATION_AGE = timedelta(seconds=120)
EXPIRY_COOLDOWN = timedelta(seconds=60)
DECLINE_COOLDOWN = timedelta(minutes=5)
REDISPATCH_COOLDOWN = timedelta(minutes=5)


class AvailableDriver(NamedTuple):
    id: UUID
    location: Coordinate
    deliverable_kwh: Decimal


def filter_free_drivers(zone: Zone, now: datetime) -> QuerySet[Driver]:
    """Apply every condition for receiving an offer except the driver's position."""
    return Driver.objects.filter(
        Q(unit__last_soc__isnull=True) | Q(unit__last_soc__gt=UNIT_RESERVE_SOC),
        ~Exists(Job.objects.filter(driver=OuterRef("pk"), status__in=ACTIVE_STATUSES)),
        ~Exists(Offer.objects.filter(driver=OuterRef("pk"), response=OfferResponse.PENDING)),
        zone=zone,
        status=DriverStatus.ACTIVE,
        on_shift=True,
        unit__isnull=False,
        last_seen_at__gt=now - MAX_LOCATION_AGE,
    )


def find_available_drivers(zone: Zone, now: datetime) -> list[AvailableDriver]:
    rows = (
        filter_free_drivers(zone, now)
        .order_by()
        .values_list("id", "last_lat", "last_lng", "unit__capacity_kwh", "unit__last_soc")
    )
    drivers = [
        AvailableDriver(driver_id, Coordinate(lat, lng), calculate_deliverable_kwh(capacity, soc))
        for driver_id, lat, lng, capacity, soc in rows
        if lat is not None and lng is not None
    ]
    return list(compress(drivers, contains_points(zone, [driver.location for driver in drivers])))


def find_excluded_drivers(jobs: Sequence[Job], now: datetime) -> dict[UUID, set[UUID]]:
    """Map each job's id to the drivers who are in a cooldown for it or cancelled its request."""
    excluded_driver_ids: dict[UUID, set[UUID]] = {job.id: set() for job in jobs}

    recent_offers = Offer.objects.filter(
        Q(response=OfferResponse.DECLINED) | Q(responded_at__gt=now - EXPIRY_COOLDOWN),
        job__in=jobs,
        responded_at__gt=now - DECLINE_COOLDOWN,
    )
    for job_id, driver_id in recent_offers.values_list("job_id", "driver_id"):
        excluded_driver_ids[job_id].add(driver_id)

    root_job_ids = {job.root_job_id for job in jobs if job.root_job_id is not None}
    previous_driver_ids = _find_previous_drivers(root_job_ids, now) if root_job_ids else {}
    for job in jobs:
        if job.root_job_id is not None:
            excluded_driver_ids[job.id] |= previous_driver_ids[job.root_job_id]
    return excluded_driver_ids


def _find_previous_drivers(root_job_ids: set[UUID], now: datetime) -> defaultdict[UUID, set[UUID]]:
    previous_jobs = Job.objects.filter(
        Q(id__in=root_job_ids) | Q(root_job_id__in=root_job_ids),
        Q(cancel_reason__in=FOLLOW_UP_CANCEL_REASONS)
        | Q(
            cancel_reason=CancelReason.DISPATCHER_CANCELLED, ended_at__gt=now - REDISPATCH_COOLDOWN
        ),
        driver__isnull=False,
    )
    driver_ids: defaultdict[UUID, set[UUID]] = defaultdict(set)
    for job_id, root_job_id, driver_id in previous_jobs.values_list("id", "root_job", "driver"):
        driver_ids[root_job_id or job_id].add(driver_id)
    return driver_ids
