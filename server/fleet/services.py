"""Writes to drivers and units. A function that takes a driver returns the updated row."""

from decimal import Decimal

from django.db import transaction
from django.db.models import Q

from accounts.models import SignIn, User
from accounts.services import queue_invitation
from accounts.tokens import decode_refresh_token, revoke_sign_ins
from common.errors import BadRequestError, ConflictError
from fleet.errors import NotRegisteredError
from fleet.models import Driver, DriverStatus, Unit, Zone


@transaction.atomic
def register_driver(
    *, email: str, display_name: str, zone: Zone, rate_per_kwh: Decimal, van_plate: str = ""
) -> Driver:
    """Create a driver, and a user unless `email` has one, and queue the invitation."""
    user = User.objects.filter(email__iexact=email).first() or User.objects.create_user(email)
    if Driver.objects.filter(user=user).exists():
        detail = "A driver with this email address is already registered."
        raise ConflictError("driver_exists", detail, {"email": [detail]})
    driver = Driver.objects.create(
        user=user,
        display_name=display_name,
        zone=zone,
        rate_per_kwh=rate_per_kwh,
        van_plate=van_plate,
    )
    queue_invitation(user)
    return driver


@transaction.atomic
def suspend_driver(driver: Driver) -> Driver:
    """Suspend the driver. Their sign-ins stay valid, so the app can upload unsent records."""
    return _update_driver(_lock_driver(driver), status=DriverStatus.SUSPENDED, on_shift=False)


@transaction.atomic
def reinstate_driver(driver: Driver) -> Driver:
    return _update_driver(_lock_driver(driver), status=DriverStatus.ACTIVE)


@transaction.atomic
def sign_out(refresh_token: str, *, has_unsent_writes: bool = False) -> None:
    """Revoke the token's sign-in, end the shift and clear the push token. Idempotent.

    An active job prevents it, unless the driver is suspended or `has_unsent_writes`, in which case
    the job has ended on the phone. The job then stays active, and its unit is unpaired.
    """
    sign_in_id = decode_refresh_token(refresh_token).sign_in_id
    sign_ins = SignIn.objects.filter(id=sign_in_id, revoked_at=None)
    if driver := Driver.objects.filter(user__sign_ins__in=sign_ins).first():
        driver = _lock_driver(driver)
        if has_active_job(driver):
            if driver.is_active and not has_unsent_writes:
                detail = "Finish or cancel the job before signing out."
                raise ConflictError("job_in_progress", detail)
            _update_driver(driver, unit=None)
        _update_driver(driver, on_shift=False, push_token=None)
    revoke_sign_ins(sign_ins)


@transaction.atomic
def pair_unit(driver: Driver, serial: str) -> Driver:
    """Pair a registered unit, taking it over from a driver who is off shift and has no job."""
    unit = Unit.objects.select_for_update(no_key=True).filter(serial=serial).first()
    if unit is None:
        detail = "This unit is not registered. Ask your dispatcher to add it."
        raise BadRequestError("unit_not_registered", detail, {"unit_id": [detail]})

    # Both rows are locked in id order, so two drivers who swap units cannot deadlock.
    rows = Driver.objects.filter(Q(id=driver.id) | Q(unit=unit)).order_by("id")
    drivers_by_id = {row.id: row for row in rows.select_for_update()}
    driver = drivers_by_id.pop(driver.id)
    if driver.unit_id == unit.serial:
        return driver
    if driver.jobs.filter(ended_at__isnull=True).exclude(unit=unit).exists():
        raise ConflictError("job_in_progress", "The unit cannot be changed during a job.")
    for previous_driver in drivers_by_id.values():
        if previous_driver.on_shift or has_active_job(previous_driver):
            raise ConflictError("unit_in_use", "Another driver is using this unit.")
        _update_driver(previous_driver, unit=None)
    return _update_driver(driver, unit=unit)


@transaction.atomic
def unpair_unit(driver: Driver) -> Driver:
    """Remove the driver's pairing and end the shift, which requires a unit."""
    driver = _lock_driver(driver)
    if has_active_job(driver):
        raise ConflictError("job_in_progress", "The unit cannot be unpaired during a job.")
    return _update_driver(driver, unit=None, on_shift=False)


@transaction.atomic
def set_shift(driver: Driver, *, on_shift: bool) -> Driver:
    driver = _lock_driver(driver)
    if on_shift and not driver.is_active:
        raise NotRegisteredError
    if on_shift and driver.unit_id is None:
        raise ConflictError("unit_required", "Pair a charging unit before going on shift.")
    return _update_driver(driver, on_shift=on_shift)


def set_push_token(driver: Driver, push_token: str | None) -> Driver:
    """Store the token. It addresses one phone, so any other driver who has it loses it."""
    # Not one transaction: two drivers who swap phones would lock the rows in opposite orders.
    if push_token:
        Driver.objects.filter(push_token=push_token).exclude(id=driver.id).update(push_token=None)
    return _update_driver(driver, push_token=push_token)


def has_active_job(driver: Driver) -> bool:
    return driver.jobs.filter(ended_at__isnull=True).exists()


def _lock_driver(driver: Driver) -> Driver:
    return Driver.objects.select_for_update(no_key=True).get(id=driver.id)


def _update_driver(driver: Driver, **values: object) -> Driver:
    for name, value in values.items():
        setattr(driver, name, value)
    driver.save(update_fields=list(values))
    return driver
