"""A driver's operations on offers."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from common.errors import ConflictError, NotFoundError
from dispatch.closing import close_offers, filter_live_offers, release_unoffered_jobs
from dispatch.models import Offer, OfferCloseReason
from fleet.models import Driver
from jobs.models import ACTIVE_STATUSES, Job, JobStatus
from jobs.services import lock_job, move_job


def find_live_offer(driver_id: UUID) -> Offer | None:
    live_offers = filter_live_offers(timezone.now()).filter(driver_id=driver_id)
    return live_offers.select_related("job").first()


@transaction.atomic
def accept_offer(driver: Driver, offer_id: UUID) -> Job:
    """Assign the offer's job to `driver` and close its other offers. Idempotent for the winner."""
    job = _lock_offered_job(driver, offer_id)
    if job.driver_id == driver.id and job.status in ACTIVE_STATUSES:
        return job

    # The driver's lock orders the acceptance against a shift end, an unpairing or a suspension.
    driver = Driver.objects.select_for_update(no_key=True).get(id=driver.id)
    offer = filter_live_offers(timezone.now()).filter(id=offer_id).first()
    if offer is None:
        raise _create_closed_offer_error(job, driver)
    if driver.jobs.filter(status__in=ACTIVE_STATUSES).exists():
        raise ConflictError("job_in_progress", "Finish your current job first.")

    close_offers(job.offers.filter(id=offer_id), OfferCloseReason.ACCEPTED)
    close_offers(job.offers.all(), OfferCloseReason.TAKEN)
    job.driver = driver
    job.unit_id = driver.unit_id
    job.rate_per_kwh = offer.rate_per_kwh
    job.offered_at = offer.created_at
    move_job(job, JobStatus.ACCEPTED)
    return job


@transaction.atomic
def decline_offer(driver: Driver, offer_id: UUID) -> None:
    """Decline the offer if it is live. An offer that was declined or expired stays as it is."""
    job = _lock_offered_job(driver, offer_id)
    if job.driver_id == driver.id:
        raise ConflictError("invalid_transition", "You already accepted this job.")
    close_offers(filter_live_offers(timezone.now()).filter(id=offer_id), OfferCloseReason.DECLINED)
    release_unoffered_jobs([job.id])


def _lock_offered_job(driver: Driver, offer_id: UUID) -> Job:
    job_id = driver.offers.filter(id=offer_id).values_list("job_id", flat=True).first()
    if job_id is None:
        raise NotFoundError("not_found", "This offer does not exist.")
    return lock_job(job_id)


def _create_closed_offer_error(job: Job, driver: Driver) -> ConflictError:
    if job.driver_id not in (None, driver.id):
        return ConflictError("job_taken", "Job taken by another driver")
    if job.status == JobStatus.CANCELLED:
        return ConflictError("job_cancelled", "This request was cancelled.")
    return ConflictError("offer_expired", "This offer has expired.")
