"""Closing pending offers. Every change to an offer holds the row lock of its job."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from dispatch.isolation import process_batch
from dispatch.models import Offer, OfferCloseReason, OfferResponse
from fleet.models import DriverStatus
from jobs.models import Job, JobStatus

RESPONSE_BY_CLOSE_REASON = {
    OfferCloseReason.ACCEPTED: OfferResponse.ACCEPTED,
    OfferCloseReason.DECLINED: OfferResponse.DECLINED,
}


def filter_pending_offers() -> QuerySet[Offer]:
    return Offer.objects.filter(response=OfferResponse.PENDING)


def filter_live_offers(now: datetime) -> QuerySet[Offer]:
    """Return the offers that can be accepted at `now`, even if the worker is behind."""
    return filter_pending_offers().filter(_create_live_condition(now))


def close_offers(offers: QuerySet[Offer], reason: OfferCloseReason) -> None:
    offers.filter(response=OfferResponse.PENDING).update(
        response=RESPONSE_BY_CLOSE_REASON.get(reason, OfferResponse.EXPIRED),
        close_reason=reason,
        responded_at=timezone.now(),
    )


def release_unoffered_jobs(job_ids: Sequence[UUID]) -> None:
    """Return the `offered` jobs among `job_ids` that have no pending offer to `requested`."""
    _filter_unoffered_jobs().filter(id__in=job_ids).update(status=JobStatus.REQUESTED)


def close_stale_offers() -> None:
    """Close each offer that timed out, or whose job or driver is no longer available."""
    stale_offers = filter_pending_offers().exclude(_create_live_condition(timezone.now()))
    job_ids = stale_offers.values_list("job_id", flat=True).union(
        _filter_unoffered_jobs().values_list("id")
    )
    process_batch(_close_stale_offers_of_jobs, list(job_ids))


def _close_stale_offers_of_jobs(job_ids: Sequence[UUID]) -> None:
    # A job that another transaction has locked is left to the next pass.
    locked_jobs = Job.objects.select_for_update(skip_locked=True, no_key=True)
    locked_job_ids = list(locked_jobs.filter(id__in=job_ids).values_list("id", flat=True))

    offers = Offer.objects.filter(job_id__in=locked_job_ids)
    close_offers(offers.filter(job__status=JobStatus.CANCELLED), OfferCloseReason.CANCELLED)
    close_offers(offers.filter(job__driver__isnull=False), OfferCloseReason.TAKEN)
    close_offers(offers.exclude(_create_live_condition(timezone.now())), OfferCloseReason.EXPIRED)
    release_unoffered_jobs(locked_job_ids)


def _create_live_condition(now: datetime) -> Q:
    return Q(
        expires_at__gt=now,
        job__status=JobStatus.OFFERED,
        driver__status=DriverStatus.ACTIVE,
        driver__on_shift=True,
        driver__unit__isnull=False,
    )


def _filter_unoffered_jobs() -> QuerySet[Job]:
    return Job.objects.filter(
        ~Exists(filter_pending_offers().filter(job=OuterRef("pk"))), status=JobStatus.OFFERED
    )
