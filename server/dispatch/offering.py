"""Creating the offers of one zone."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID

from django.conf import settings
from django.db import connection, transaction
from django.db.models import Count, Max
from django.utils import timezone

from dispatch.closing import filter_pending_offers
from dispatch.eligibility import filter_free_drivers, find_available_drivers, find_excluded_drivers
from dispatch.isolation import process_batch
from dispatch.models import Offer
from dispatch.planning import Assignment, assign_drivers
from fleet.models import Zone
from jobs.models import WAITING_STATUSES, Job, JobStatus
from notifications.models import PushMessage, RecipientType
from notifications.services import queue_pushes

MAX_LIVE_OFFERS_PER_JOB = 3
MAX_JOBS_PER_PASS = 1000


@transaction.atomic
def dispatch_zone(zone: Zone) -> None:
    """Offer the waiting jobs of `zone` to its drivers, unless another worker is doing so."""
    if not _try_lock_zone(zone.id):
        return

    now = timezone.now()
    unoffered_jobs, widened_jobs = _find_jobs_needing_drivers(zone, now)
    if not unoffered_jobs and not widened_jobs:
        return
    drivers = find_available_drivers(zone, now)
    if not drivers:
        return
    excluded_driver_ids = find_excluded_drivers([*unoffered_jobs, *widened_jobs], now)

    first_assignments = assign_drivers(unoffered_jobs, drivers, excluded_driver_ids)
    assigned_driver_ids = {assignment.driver.id for assignment in first_assignments}
    remaining_drivers = [driver for driver in drivers if driver.id not in assigned_driver_ids]
    wider_assignments = assign_drivers(widened_jobs, remaining_drivers, excluded_driver_ids)

    process_batch(
        partial(_create_offers, zone, settings.OFFER_EXCLUSIVE_SECONDS), first_assignments
    )
    process_batch(partial(_create_offers, zone, 0), wider_assignments)


def _try_lock_zone(zone_id: UUID) -> bool:
    """Take the zone's advisory lock until the transaction ends, without waiting."""
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_try_advisory_xact_lock(hashtextextended(%s, 0))", [f"dispatch:{zone_id}"]
        )
        return bool(cursor.fetchone()[0])


def _find_jobs_needing_drivers(zone: Zone, now: datetime) -> tuple[list[Job], list[Job]]:
    """Return the jobs without an offer, and those past their exclusive window, oldest first.

    The second list has a job once per additional driver, with every job's second driver before
    any job's third.
    """
    waiting_jobs = Job.objects.filter(zone=zone, status__in=WAITING_STATUSES)
    jobs = list(waiting_jobs.order_by("requested_at")[:MAX_JOBS_PER_PASS])
    offer_summaries = (
        filter_pending_offers().values_list("job_id").annotate(Count("id"), Max("exclusive_until"))
    )
    offer_counts = {job_id: offer_count for job_id, offer_count, _ in offer_summaries}
    open_job_ids = {
        job_id for job_id, _, exclusive_until in offer_summaries if exclusive_until <= now
    }

    unoffered_jobs = [job for job in jobs if job.id not in offer_counts]
    widened_jobs = [
        job
        for offer_count in range(1, MAX_LIVE_OFFERS_PER_JOB)
        for job in jobs
        if job.id in open_job_ids and offer_counts[job.id] <= offer_count
    ]
    return unoffered_jobs, widened_jobs


def _create_offers(zone: Zone, exclusive_seconds: float, assignments: Sequence[Assignment]) -> None:
    """Store the `assignments` that are still valid, because matching ran without row locks.

    An assignment whose job or driver another transaction has locked is left to the next pass.
    """
    now = timezone.now()
    locked_job_ids = set(
        Job.objects.select_for_update(skip_locked=True, no_key=True)
        .filter(id__in=[item.job.id for item in assignments], status__in=WAITING_STATUSES)
        .values_list("id", flat=True)
    )
    free_drivers = (
        filter_free_drivers(zone, now)
        .select_for_update(skip_locked=True, no_key=True, of=["self"])
        .only("rate_per_kwh", "push_token")
        .in_bulk([item.driver.id for item in assignments])
    )
    offers = Offer.objects.bulk_create(
        Offer(
            job=item.job,
            driver=free_drivers[item.driver.id],
            created_at=now,
            exclusive_until=now + timedelta(seconds=exclusive_seconds),
            expires_at=now + timedelta(seconds=settings.OFFER_LIFETIME_SECONDS),
            rate_per_kwh=free_drivers[item.driver.id].rate_per_kwh,
            distance_m=item.distance_m,
            drive_seconds=item.drive_seconds,
            deliverable_kwh=item.deliverable_kwh,
        )
        for item in assignments
        if item.job.id in locked_job_ids and item.driver.id in free_drivers
    )
    Job.objects.filter(
        id__in=[offer.job_id for offer in offers], status=JobStatus.REQUESTED
    ).update(status=JobStatus.OFFERED)
    queue_pushes(
        [
            _create_push_message(offer, offer.driver.push_token)
            for offer in offers
            if offer.driver.push_token
        ]
    )


def _create_push_message(offer: Offer, push_token: str) -> PushMessage:
    drive_minutes = max(round(offer.drive_seconds / 60), 1)
    return PushMessage(
        stream=f"offer:{offer.id}",
        recipient_type=RecipientType.DRIVER,
        recipient=push_token,
        event_type="offer_created",
        title="New charging request",
        body=f"{offer.job.vehicle_make} {offer.job.vehicle_model}, {drive_minutes} min away",
        data={"type": "offer_created", "offerId": str(offer.id)},
        expires_at=offer.expires_at,
    )
