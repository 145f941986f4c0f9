"""Explains whether a driver receives offers. dispatch.eligibility makes the decision."""

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.utils import timezone

from dispatch.eligibility import MAX_LOCATION_AGE
from dispatch.energy import UNIT_RESERVE_SOC
from fleet.models import Driver, Unit
from fleet.zones import contains_point
from jobs.models import ACTIVE_STATUSES, Job


def create_recent_fix_condition() -> Q:
    return Q(last_seen_at__isnull=False, last_seen_at__gt=timezone.now() - MAX_LOCATION_AGE)


def annotate_driver_states(drivers: QuerySet[Driver]) -> QuerySet[Driver]:
    return (
        drivers.select_related("unit", "user")
        .prefetch_related("zone")
        .annotate(
            has_job=Exists(Job.objects.filter(driver=OuterRef("pk"), status__in=ACTIVE_STATUSES)),
            has_recent_fix=create_recent_fix_condition(),
        )
    )


def is_unit_low(unit: Unit) -> bool:
    return unit.last_soc is not None and unit.last_soc <= UNIT_RESERVE_SOC


def get_driver_state(driver: Driver) -> tuple[str, str]:
    """Return (label, tone) for a driver loaded through annotate_driver_states."""
    annotations = vars(driver)
    if not driver.is_active:
        return "Suspended", "danger"
    if annotations["has_job"]:
        return "On a job", "info"
    if not driver.on_shift:
        return ("Off shift" if driver.user.has_usable_password() else "Invited"), "neutral"
    if not annotations["has_recent_fix"] or driver.last_location is None:
        return "No location", "warning"
    if driver.unit is not None and is_unit_low(driver.unit):
        return "Unit low", "warning"
    if not contains_point(driver.zone, driver.last_location):
        return "Outside zone", "warning"
    return "Available", "primary"
