"""Formatters shared by the templates and the list columns. format_html escapes every argument."""

from datetime import datetime
from decimal import Decimal

from django import template
from django.db.models import Model
from django.templatetags.static import static
from django.utils import dateformat, timezone
from django.utils.html import format_html
from django.utils.safestring import SafeString

from accounts.models import ApiKey, User
from charging.models import ChargeSession, MeterRecord
from console.driver_states import get_driver_state, is_unit_low
from console.links import get_record_url
from dispatch.models import Offer, OfferCloseReason, OfferResponse
from fleet.models import Driver, Unit
from jobs.models import ACTIVE_STATUSES, WAITING_STATUSES, Job, JobStatus
from notifications.models import PushMessage, PushStatus, RecipientType
from reports.models import Statement

register = template.Library()
register.filter(get_record_url)

EMPTY_VALUE = "–"
JOB_STATUS_TONES: dict[str, str] = {
    **dict.fromkeys(WAITING_STATUSES, "warning"),
    **dict.fromkeys(ACTIVE_STATUSES, "info"),
    JobStatus.COMPLETED: "primary",
    JobStatus.CANCELLED: "neutral",
    JobStatus.FAILED: "danger",
}
OFFER_OUTCOMES: dict[str, tuple[str, str]] = {
    OfferResponse.PENDING: ("Pending", "warning"),
    OfferCloseReason.ACCEPTED: ("Accepted", "primary"),
    OfferCloseReason.DECLINED: ("Declined", "danger"),
    OfferCloseReason.EXPIRED: ("Expired", "neutral"),
    OfferCloseReason.TAKEN: ("Taken by another", "neutral"),
    OfferCloseReason.CANCELLED: ("Withdrawn", "neutral"),
}
PUSH_STATUS_TONES: dict[str, str] = {
    PushStatus.PENDING: "warning",
    PushStatus.DELIVERED: "primary",
    PushStatus.EXPIRED: "neutral",
    PushStatus.FAILED: "danger",
}


@register.filter
def format_time(instant: datetime | None, pattern: str = "M j, Y, H:i") -> str:
    return dateformat.format(timezone.localtime(instant), pattern) if instant else EMPTY_VALUE


@register.filter
def format_event_time(instant: datetime | None) -> str:
    return format_time(instant, "M j, H:i:s")


@register.filter
def format_duration(seconds: float) -> str:
    minutes = int(seconds // 60)
    if minutes < 1:
        return f"{max(int(seconds), 0)} s"
    if minutes < 60:
        return f"{minutes} min"
    if minutes < 48 * 60:
        return f"{minutes // 60} h {minutes % 60} min"
    return f"{minutes // (24 * 60)} days"


@register.filter
def format_age(instant: datetime) -> str:
    return format_duration((timezone.now() - instant).total_seconds())


@register.filter
def format_time_ago(instant: datetime | None) -> str:
    return f"{format_age(instant)} ago" if instant else "Never"


@register.filter
def format_energy(energy_kwh: Decimal) -> str:
    return f"{energy_kwh.normalize():,f} kWh"


@register.filter
def format_money(amount: Decimal, currency: str) -> str:
    """Show two decimal places, or more if a rate has them."""
    is_whole_cents = amount == round(amount, 2)
    return f"{amount:,.2f} {currency}" if is_whole_cents else f"{amount.normalize():,f} {currency}"


@register.filter
def format_target(job: Job) -> str:
    targets = [format_energy(job.target_kwh)] if job.target_kwh else []
    if job.target_soc:
        targets.append(f"to {job.target_soc}%")
    return " or ".join(targets)


@register.filter
def format_recipient(message: PushMessage) -> str:
    """A driver's `recipient` is a push token, which is not shown."""
    return "A driver" if message.recipient_type == RecipientType.DRIVER else message.recipient


@register.filter
def format_period(statement: Statement) -> str:
    days = sorted({statement.start_date, statement.end_date})
    return " – ".join(dateformat.format(day, "M j, Y") for day in days)


@register.simple_tag
def render_icon(name: str) -> SafeString:
    return format_html(
        '<svg class="icon" aria-hidden="true"><use href="{}#{}"/></svg>',
        static("console/icons.svg"),
        name,
    )


@register.simple_tag
def render_pill(label: str, tone: str) -> SafeString:
    return format_html('<span class="pill tone-{}">{}</span>', tone, label)


def render_with_caption(text: object, caption: object) -> SafeString:
    return format_html("{} <small>{}</small>", text, caption)


@register.filter
def render_link(record: Model | None) -> str:
    if record is None:
        return EMPTY_VALUE
    return format_html('<a href="{}">{}</a>', get_record_url(record), record)


@register.filter
def render_job_status(job: Job) -> SafeString:
    pill = render_pill(job.get_status_display(), JOB_STATUS_TONES[job.status])
    return format_html("{} {}", pill, render_pill("Flagged", "warning")) if job.is_flagged else pill


@register.filter
def render_push_status(message: PushMessage) -> SafeString:
    return render_pill(message.get_status_display(), PUSH_STATUS_TONES[message.status])


@register.filter
def render_offer_outcome(offer: Offer) -> SafeString:
    return render_pill(*OFFER_OUTCOMES[offer.close_reason or offer.response])


@register.filter
def render_signature_status(record: ChargeSession | MeterRecord) -> SafeString:
    if record.is_signed:
        return render_pill("Verified", "primary")
    return render_pill("Invalid" if record.meter_signature else "Missing", "danger")


@register.filter
def render_statement_status(statement: Statement) -> SafeString:
    if statement.written_at is None:
        return render_pill("Preparing", "warning")
    return render_pill("Ready", "primary")


@register.filter
def render_api_key_status(api_key: ApiKey) -> SafeString:
    if api_key.revoked_at is None:
        return render_pill("Active", "primary")
    return render_pill("Revoked", "neutral")


@register.filter
def render_staff_role(user: User) -> SafeString:
    if user.is_superuser:
        return render_pill("Superuser", "info")
    if user.has_usable_password():
        return render_pill("Dispatcher", "primary")
    return render_pill("Invited", "neutral")


@register.filter
def render_driver_state(driver: Driver) -> SafeString:
    return render_pill(*get_driver_state(driver))


@register.filter
def render_unit_charge(unit: Unit | None) -> str:
    if unit is None or unit.last_soc is None:
        return EMPTY_VALUE
    return format_html(
        '<span class="gauge tone-{tone}"><progress max="100" value="{soc}" aria-hidden="true">'
        "</progress>{soc}%</span>",
        tone="danger" if is_unit_low(unit) else "primary",
        soc=unit.last_soc,
    )
