"""Job statuses, cancel reasons and the transitions between statuses."""

from django.db import models


class JobStatus(models.TextChoices):
    REQUESTED = "requested"
    OFFERED = "offered"
    ACCEPTED = "accepted"
    EN_ROUTE = "en_route", "En route"
    ARRIVING = "arriving"
    ON_SITE = "on_site", "On site"
    CHARGING = "charging"
    CHARGED = "charged"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    FAILED = "failed"


class CancelReason(models.TextChoices):
    VEHICLE_NOT_FOUND = "vehicle_not_found", "Vehicle not found"
    ACCESS_DENIED = "access_denied", "Access denied"
    CHARGE_PORT_LOCKED = "charge_port_locked", "Charge port locked"
    UNSAFE_LOCATION = "unsafe_location", "Unsafe location"
    UNIT_FAULT = "unit_fault", "Unit fault"
    DRIVER_UNAVAILABLE = "driver_unavailable", "Driver unavailable"
    CUSTOMER_CANCELLED = "customer_cancelled", "Cancelled by the customer"
    DISPATCHER_CANCELLED = "dispatcher_cancelled", "Cancelled by dispatch"


WAITING_STATUSES = (JobStatus.REQUESTED, JobStatus.OFFERED)
DRIVING_STATUSES = (JobStatus.ACCEPTED, JobStatus.EN_ROUTE, JobStatus.ARRIVING)
CANCELLABLE_STATUSES = (*WAITING_STATUSES, *DRIVING_STATUSES, JobStatus.ON_SITE)
ACTIVE_STATUSES = (*DRIVING_STATUSES, JobStatus.ON_SITE, JobStatus.CHARGING, JobStatus.CHARGED)
FINAL_STATUSES = (JobStatus.COMPLETED, JobStatus.CANCELLED, JobStatus.FAILED)

SOURCE_STATUSES_BY_TARGET: dict[str, tuple[JobStatus, ...]] = {
    JobStatus.REQUESTED: (JobStatus.OFFERED,),
    JobStatus.OFFERED: (JobStatus.REQUESTED,),
    JobStatus.ACCEPTED: (JobStatus.OFFERED,),
    JobStatus.EN_ROUTE: (JobStatus.ACCEPTED,),
    JobStatus.ARRIVING: (JobStatus.EN_ROUTE,),
    JobStatus.ON_SITE: (JobStatus.ARRIVING,),
    # A session start proves the arrival, so it does not depend on earlier status writes.
    JobStatus.CHARGING: (*DRIVING_STATUSES, JobStatus.ON_SITE),
    JobStatus.CHARGED: (JobStatus.CHARGING,),
    JobStatus.COMPLETED: (JobStatus.CHARGED,),
    JobStatus.CANCELLED: CANCELLABLE_STATUSES,
    JobStatus.FAILED: (JobStatus.CHARGING,),
}

# The statuses that a driver sets directly. Offers and sessions cause the others.
DRIVER_SETTABLE_STATUSES = (
    JobStatus.EN_ROUTE,
    JobStatus.ARRIVING,
    JobStatus.ON_SITE,
    JobStatus.COMPLETED,
    JobStatus.CANCELLED,
)

NON_DRIVER_CANCEL_REASONS = (CancelReason.CUSTOMER_CANCELLED, CancelReason.DISPATCHER_CANCELLED)
FOLLOW_UP_CANCEL_REASONS = (CancelReason.UNIT_FAULT, CancelReason.DRIVER_UNAVAILABLE)
