"""The notifications that a customer receives about a request."""

import math
from datetime import timedelta
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple

from common.geo import Coordinate
from jobs.eta import get_job_eta_seconds
from jobs.models import CancelReason, Job, JobStatus, StatusEvent
from notifications.models import RecipientType
from notifications.services import queue_push
from notifications.staleness import MAX_FRESH_AGE, PROGRESS_EVENT_TYPES

CANCELLATION_TEXTS: dict[str | None, str] = {
    CancelReason.VEHICLE_NOT_FOUND: (
        "Your driver couldn't find your {vehicle}. Check its location and request a new charge."
    ),
    CancelReason.ACCESS_DENIED: (
        "Your driver couldn't get to your {vehicle}. Arrange access and request a new charge."
    ),
    CancelReason.CHARGE_PORT_LOCKED: (
        "The charge port of your {vehicle} is locked. Unlock it and request a new charge."
    ),
    CancelReason.UNSAFE_LOCATION: "We can't charge your {vehicle} safely where it is parked.",
    CancelReason.CUSTOMER_CANCELLED: "You cancelled the charge for your {vehicle}.",
}
DEFAULT_CANCELLATION_TEXT = "Sorry, we can't charge your {vehicle} right now."


class CustomerMessage(NamedTuple):
    event_type: str
    title: str
    body: str


def queue_customer_push(
    job: Job, event: StatusEvent, *, age: timedelta = timedelta(0), is_vehicle_full: bool = False
) -> None:
    """Queue the push for `event`, if it has one, in the caller's transaction."""
    if job.status in PROGRESS_EVENT_TYPES and age > MAX_FRESH_AGE:
        return

    eta_seconds = None
    if job.status == JobStatus.EN_ROUTE:
        eta_seconds = get_job_eta_seconds(job, origin=_get_event_location(event))
    message = _compose_message(job, eta_seconds, is_vehicle_full)
    if message is None:
        return

    queue_push(
        stream=str(job.request_id),
        recipient_type=RecipientType.CUSTOMER,
        recipient=job.customer_ref,
        event_type=message.event_type,
        title=message.title,
        body=message.body,
        data={
            "requestId": str(job.request_id),
            "eventId": str(event.id),
            "status": job.status,
            "etaSeconds": eta_seconds,
            "energyKwh": f"{job.energy_kwh:.3f}",
            "cancelReason": job.cancel_reason,
        },
    )


def _get_event_location(event: StatusEvent) -> Coordinate | None:
    if event.lat is None or event.lng is None:
        return None
    return Coordinate(event.lat, event.lng)


def _compose_message(
    job: Job, eta_seconds: int | None, is_vehicle_full: bool
) -> CustomerMessage | None:
    vehicle = f"{job.vehicle_make} {job.vehicle_model}"
    energy = _format_energy(job.energy_kwh)
    event_type = str(job.status)
    match job.status:
        case JobStatus.EN_ROUTE:
            title = "Your driver is on the way"
            body = f"We'll be at your {vehicle} {_format_eta(eta_seconds)}."
        case JobStatus.ARRIVING:
            title = "Your driver is arriving"
            body = f"Please make sure that the charge port of your {vehicle} is unlocked."
        case JobStatus.CHARGED:
            title = "Your battery is topped up" if is_vehicle_full else "Your charge is complete"
            body = f"We added {energy} to your {vehicle}."
        case JobStatus.FAILED:
            title = "Charging stopped early"
            progress = f"after {energy}" if job.energy_kwh else "as it began"
            body = f"Sorry, charging your {vehicle} stopped {progress}."
        case JobStatus.REQUESTED if job.root_job_id:
            event_type = "reassigning"
            title = "We're finding you another driver"
            body = f"Sorry for the wait. Your {vehicle} keeps its place in line."
        case JobStatus.CANCELLED:
            title = "Your charge was cancelled"
            text = CANCELLATION_TEXTS.get(job.cancel_reason, DEFAULT_CANCELLATION_TEXT)
            body = text.format(vehicle=vehicle)
        case _:
            return None
    return CustomerMessage(event_type, title, body)


def _format_energy(energy_kwh: Decimal) -> str:
    return f"{energy_kwh.quantize(Decimal('0.01'), ROUND_HALF_UP).normalize():f} kWh"


def _format_eta(eta_seconds: int | None) -> str:
    if eta_seconds is None:
        return "as soon as we can"
    minutes = max(1, math.ceil(eta_seconds / 60))
    return "in about a minute" if minutes == 1 else f"in about {minutes} minutes"
