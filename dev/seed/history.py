"""Some weeks of finished jobs for the `withHistory` driver."""

import json
import random
from datetime import datetime, time, timedelta
from decimal import Decimal
from pathlib import Path
from zoneinfo import ZoneInfo

import shapely
from django.utils import timezone

from charging.earnings import calculate_earnings
from charging.models import EndReason
from dev.seed.sessions import seed_session
from dispatch.models import Offer, OfferResponse
from fleet.models import Driver
from jobs.models import CancelReason, Job, JobStatus, StatusEvent

VEHICLES = json.loads((Path(__file__).parent.parent / "vehicles.json").read_text())
DAY_COUNT = 24
SHIFT_START = time(8)
# Longer than any seeded job.
JOB_INTERVAL = timedelta(minutes=95)
CANCELLED_JOB_PERIOD = 9
FAILED_JOB_PERIOD = 14


def seed_history(driver: Driver) -> None:
    generator = random.Random(1)
    now = timezone.localtime(timezone=ZoneInfo(driver.zone.time_zone))
    newest_first = sorted(create_offer_times(now, generator), reverse=True)
    for index, offered_at in reversed(list(enumerate(newest_first, start=4))):
        if index % CANCELLED_JOB_PERIOD == 0:
            status = JobStatus.CANCELLED
        elif index % FAILED_JOB_PERIOD == 0:
            status = JobStatus.FAILED
        else:
            status = JobStatus.COMPLETED
        seed_job(driver, status, offered_at, generator)


def create_offer_times(now: datetime, generator: random.Random) -> list[datetime]:
    """Return times within day shifts in the time zone of `now`, for jobs that end before `now`."""
    offer_times = [
        datetime.combine(now - timedelta(days=days_ago), SHIFT_START, now.tzinfo)
        + job_index * JOB_INTERVAL
        + timedelta(minutes=generator.randint(0, 15))
        for days_ago in range(DAY_COUNT)
        if days_ago % 7 != 5
        for job_index in range(generator.randint(3, 6))
    ]
    return [offered_at for offered_at in offer_times if offered_at + JOB_INTERVAL <= now]


def seed_job(
    driver: Driver, status: JobStatus, offered_at: datetime, generator: random.Random
) -> None:
    vehicle = generator.choice(VEHICLES)
    target_kwh = Decimal(vehicle.get("targetKwh", 25))
    delivered_share = {JobStatus.COMPLETED: "1", JobStatus.FAILED: "0.36"}.get(status, "0")
    energy_kwh = target_kwh * Decimal(delivered_share)
    times = create_timeline(status, offered_at, energy_kwh, generator)
    zone_center = shapely.centroid(driver.zone.geometry)
    job = Job.objects.create(
        customer_ref=f"customer-{generator.randint(1000, 9999)}",
        zone=driver.zone,
        driver=driver,
        unit=driver.unit,
        vehicle_make=vehicle["vehicleMake"],
        vehicle_model=vehicle["vehicleModel"],
        vehicle_color=vehicle["vehicleColor"],
        plate_suffix=vehicle["plateSuffix"],
        parking_note=vehicle["parkingNote"],
        lat=zone_center.y + generator.uniform(-0.01, 0.01),
        lng=zone_center.x + generator.uniform(-0.01, 0.01),
        target_kwh=target_kwh,
        status=status,
        last_event_status=status,
        cancel_reason=CancelReason.VEHICLE_NOT_FOUND if status == JobStatus.CANCELLED else None,
        requested_at=offered_at,
        offered_at=offered_at,
        accepted_at=times[JobStatus.ACCEPTED],
        arrived_at=times[JobStatus.ON_SITE],
        completed_at=times.get(JobStatus.COMPLETED),
        ended_at=times[status],
        rate_per_kwh=driver.rate_per_kwh,
        currency=driver.zone.currency,
        energy_kwh=energy_kwh,
        earnings=calculate_earnings(energy_kwh, driver.rate_per_kwh),
    )
    StatusEvent.objects.bulk_create(
        StatusEvent(job=job, status=event_status, at=at, received_at=at)
        for event_status, at in times.items()
    )
    seed_offer(job, driver, OfferResponse.ACCEPTED, offered_at, times[JobStatus.ACCEPTED])
    if generator.random() < 0.1:
        expired_at = offered_at - timedelta(seconds=60)
        created_at = expired_at - timedelta(seconds=30)
        seed_offer(job, driver, OfferResponse.EXPIRED, created_at, expired_at)
    if energy_kwh:
        seed_session(
            job,
            started_at=times[JobStatus.CHARGING],
            ended_at=times.get(JobStatus.CHARGED, times[status]),
            end_reason=EndReason.FAULT if status == JobStatus.FAILED else EndReason.TARGET,
            start_soc=vehicle["vehicleSoc"],
            capacity_kwh=Decimal(vehicle["vehicleCapacityKwh"]),
        )


def create_timeline(
    final_status: JobStatus, offered_at: datetime, energy_kwh: Decimal, generator: random.Random
) -> dict[JobStatus, datetime]:
    delays_in_seconds = {
        JobStatus.REQUESTED: 0,
        JobStatus.ACCEPTED: generator.randint(3, 12),
        JobStatus.EN_ROUTE: 1,
        JobStatus.ARRIVING: generator.randint(180, 600),
        JobStatus.ON_SITE: generator.randint(40, 120),
    }
    charge_seconds = int(energy_kwh * generator.randint(86, 94))
    if final_status == JobStatus.CANCELLED:
        delays_in_seconds[final_status] = 300
    elif final_status == JobStatus.FAILED:
        delays_in_seconds |= {JobStatus.CHARGING: 90, final_status: charge_seconds}
    else:
        delays_in_seconds |= {
            JobStatus.CHARGING: 90,
            JobStatus.CHARGED: charge_seconds,
            final_status: 60,
        }
    times = {}
    at = offered_at
    for status, delay_seconds in delays_in_seconds.items():
        at += timedelta(seconds=delay_seconds)
        times[status] = at
    return times


def seed_offer(
    job: Job, driver: Driver, response: OfferResponse, created_at: datetime, responded_at: datetime
) -> None:
    Offer.objects.create(
        job=job,
        driver=driver,
        created_at=created_at,
        expires_at=created_at + timedelta(seconds=30),
        response=response,
        close_reason=response,
        responded_at=responded_at,
        rate_per_kwh=driver.rate_per_kwh,
        distance_m=1800,
        drive_seconds=360,
    )
