"""A dispatch pass. It reads all of its state from the database and can be repeated at any time."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Min, Q, QuerySet
from django.utils import timezone

from dispatch.closing import close_stale_offers, filter_pending_offers
from dispatch.heartbeat import record_heartbeat
from dispatch.isolation import isolate_failure, process_batch
from dispatch.offering import dispatch_zone
from dispatch.suspensions import release_jobs_of_suspended_drivers
from fleet.models import Zone
from fleet.zones import find_zones
from jobs.models import WAITING_STATUSES, Job
from jobs.services import write_missing_events

MAX_NEW_JOB_AGE = timedelta(seconds=10)


def run_dispatch_pass() -> None:
    """Do everything that a change to a job, an offer or a driver, or a deadline, calls for."""
    with isolate_failure("closing stale offers"):
        close_stale_offers()

    waiting_jobs = Job.objects.filter(status__in=WAITING_STATUSES)
    zone_ids = _find_zone_ids(waiting_jobs)
    if None in zone_ids:
        # An older job without a zone is outside every zone, and is left to the sweep.
        _assign_zones(waiting_jobs.filter(requested_at__gt=timezone.now() - MAX_NEW_JOB_AGE))
        zone_ids = _find_zone_ids(waiting_jobs)
    with isolate_failure("writing missing status events"):
        write_missing_events()

    for zone in Zone.objects.filter(id__in=[zone_id for zone_id in zone_ids if zone_id]):
        with isolate_failure(f"dispatching zone {zone.id}"):
            dispatch_zone(zone)


def run_sweep() -> None:
    """A pass that also does the work that no notification announces, and records the heartbeat."""
    with isolate_failure("releasing the jobs of suspended drivers"):
        release_jobs_of_suspended_drivers()
    _assign_zones(Job.objects.filter(status__in=WAITING_STATUSES))
    run_dispatch_pass()
    record_heartbeat()


def find_next_deadline(after: datetime) -> datetime | None:
    """Return the first time past `after` at which an offer expires or stops being exclusive."""
    deadlines = filter_pending_offers().aggregate(
        expiry=Min("expires_at", filter=Q(expires_at__gt=after)),
        widening=Min("exclusive_until", filter=Q(exclusive_until__gt=after)),
    )
    return min((deadline for deadline in deadlines.values() if deadline), default=None)


def _find_zone_ids(jobs: QuerySet[Job]) -> set[UUID | None]:
    return set(jobs.values_list("zone_id", flat=True).distinct())


def _assign_zones(jobs: QuerySet[Job]) -> None:
    process_batch(_store_zones, list(jobs.filter(zone=None).values_list("id", flat=True)))


def _store_zones(job_ids: Sequence[UUID]) -> None:
    jobs = Job.objects.filter(id__in=job_ids).only("lat", "lng")
    job_ids_by_zone = defaultdict(list)
    for job, zone in zip(jobs, find_zones([job.location for job in jobs]), strict=True):
        if zone is not None:
            job_ids_by_zone[zone].append(job.id)
    for zone, zone_job_ids in job_ids_by_zone.items():
        Job.objects.filter(id__in=zone_job_ids, zone=None).update(zone=zone)
