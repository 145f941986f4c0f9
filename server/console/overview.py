"""The start page's data. Every query on jobs and pushes reads a partial index."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from django.db.models import BooleanField, ExpressionWrapper, F, Model, QuerySet
from django.utils import timezone

from accounts.models import MailKind, PendingMail
from console.driver_states import annotate_driver_states, create_recent_fix_condition
from dispatch.heartbeat import is_worker_alive
from fleet.models import Driver, Unit, Zone
from jobs.models import ACTIVE_STATUSES, WAITING_STATUSES, Job
from notifications.models import PushMessage, PushStatus
from routing.road_data import find_road_data

PANEL_ROW_COUNT = 8
MAX_FLEET_COUNT = 99_999
# Flagged jobs and failed pushes accumulate, so their counts stop early.
MAX_BACKLOG_COUNT = 99
MAX_MAIL_DELAY = timedelta(minutes=5)
UNDELIVERED_STATUSES = (PushStatus.PENDING, PushStatus.FAILED)


@dataclass(frozen=True)
class Panel:
    rows: list[Model]
    count_label: str
    has_more_rows: bool


def get_overview() -> dict[str, Any]:
    jobs = Job.objects.prefetch_related("driver")
    waiting_jobs = Job.objects.filter(status__in=WAITING_STATUSES).prefetch_related("zone")
    active_jobs = jobs.filter(status__in=ACTIVE_STATUSES).order_by("accepted_at")
    flagged_jobs = jobs.filter(is_flagged=True).order_by("requested_at")
    drivers = annotate_driver_states(Driver.objects.filter(on_shift=True)).order_by(
        ExpressionWrapper(create_recent_fix_condition(), BooleanField()), "display_name"
    )
    pushes = PushMessage.objects.filter(status__in=UNDELIVERED_STATUSES)
    delayed_invitations = PendingMail.objects.filter(
        kind=MailKind.INVITATION, created_at__lt=timezone.now() - MAX_MAIL_DELAY
    )
    return {
        # NULLS FIRST keeps the planner off the index of all jobs by `requested_at`, in which
        # the waiting jobs come last.
        "waiting_jobs": _create_panel(
            waiting_jobs.order_by(F("requested_at").asc(nulls_first=True)), MAX_FLEET_COUNT
        ),
        "active_jobs": _create_panel(active_jobs, MAX_FLEET_COUNT),
        "drivers": _create_panel(drivers, MAX_FLEET_COUNT),
        "flagged_jobs": _create_panel(flagged_jobs, MAX_BACKLOG_COUNT),
        "pushes": _create_panel(pushes.order_by("-status", "-next_attempt_at"), MAX_BACKLOG_COUNT),
        "delayed_invitation": delayed_invitations.order_by("created_at").first(),
        "is_worker_alive": is_worker_alive(),
        "has_road_data": find_road_data() is not None,
        "has_zone": Zone.objects.exists(),
        "has_unit": Unit.objects.exists(),
        "has_driver": Driver.objects.exists(),
    }


def _create_panel(queryset: QuerySet[Any], max_count: int) -> Panel:
    rows = list(queryset[: PANEL_ROW_COUNT + 1])
    if len(rows) <= PANEL_ROW_COUNT:
        return Panel(rows, str(len(rows)), has_more_rows=False)
    row_count = queryset.values("pk")[: max_count + 1].count()
    count_label = f"{row_count:,}" if row_count <= max_count else f"{max_count:,}+"
    return Panel(rows[:PANEL_ROW_COUNT], count_label, has_more_rows=True)
