"""Writes that span several apps and that only the admin performs."""

from django.contrib.auth.models import Group
from django.db import transaction

from accounts.models import User
from accounts.services import queue_invitation, queue_staff_invitation
from charging.dispatcher_actions import close_job
from common.errors import ConflictError
from console.permissions import DISPATCHER_GROUP_NAME
from fleet.models import Driver
from fleet.services import suspend_driver
from jobs.models import Job
from jobs.statuses import ACTIVE_STATUSES, CANCELLABLE_STATUSES


@transaction.atomic
def suspend_driver_and_release_job(driver: Driver, *, actor: User, reason: str) -> None:
    """Suspend the driver and send a job that is not charging yet to other drivers."""
    # Accepting an offer locks the job before the driver; the same order prevents a deadlock.
    _lock_active_job(driver)
    suspend_driver(driver)
    # The driver may have accepted a job before suspend_driver obtained its lock.
    job = _lock_active_job(driver)
    if job is not None and job.status in CANCELLABLE_STATUSES:
        close_job(job.id, actor=actor, reason=f"Driver suspended: {reason}")


def can_change_email(user: User) -> bool:
    """Only an unused, unprivileged account: whoever controls the address can set the password."""
    return not (user.has_usable_password() or user.is_staff or user.is_superuser)


@transaction.atomic
def readdress_invitation(user: User, email: str) -> None:
    """Correct an invited driver's address. The change invalidates the earlier link."""
    user = User.objects.select_for_update().get(id=user.id)
    if not can_change_email(user):
        raise ConflictError("account_in_use", "The address of an account in use cannot be changed.")
    user.email = email
    user.save(update_fields=["email"])
    queue_invitation(user)


@transaction.atomic
def add_dispatcher(email: str) -> User:
    """Give the user with `email`, created if necessary, a dispatcher's access and invite them."""
    user = User.objects.filter(email__iexact=email).first() or User.objects.create_user(email)
    user.is_staff = user.is_active = True
    user.save(update_fields=["is_staff", "is_active"])
    user.groups.add(Group.objects.get(name=DISPATCHER_GROUP_NAME))
    queue_staff_invitation(user)
    return user


@transaction.atomic
def remove_dispatcher(user: User) -> None:
    """End the user's admin access. The row stays, because audit entries refer to it."""
    user.is_staff = False
    user.save(update_fields=["is_staff"])
    user.groups.clear()


def _lock_active_job(driver: Driver) -> Job | None:
    return driver.jobs.filter(status__in=ACTIVE_STATUSES).select_for_update(no_key=True).first()
