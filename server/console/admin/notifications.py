from typing import Any

from django.contrib import admin
from django.db.models import Q

from console.actions.notifications import RetryPush
from console.admin.base import HISTORY_ROW_COUNT, ConsoleAdmin
from console.admin.lists import TabFilter, parse_uuid
from console.overview import UNDELIVERED_STATUSES
from console.templatetags.console import (
    format_recipient,
    format_time,
    render_push_status,
    render_with_caption,
)
from jobs.services import get_request_jobs
from notifications.models import PushMessage, PushStatus


class PushStatusFilter(TabFilter):
    conditions_by_label = {
        "Undelivered": Q(status__in=UNDELIVERED_STATUSES),
        "Failed": Q(status=PushStatus.FAILED),
    }


@admin.register(PushMessage)
class PushMessageAdmin(ConsoleAdmin[PushMessage]):
    empty_list_message = "Messages to customers and drivers appear here as jobs progress."
    record_actions = (RetryPush,)

    list_display = ("render_text", "render_status", "format_addressee", "format_creation")
    list_filter = (PushStatusFilter,)
    ordering = ("-id",)
    search_help_text = "Request ID"

    change_form_template = "console/notification.html"
    fields = ("title",)

    def get_search_condition(self, search_term: str) -> Q:
        return Q(stream=search_term.lower())

    def get_record_context(self, record: PushMessage) -> dict[str, Any]:
        request_id = parse_uuid(record.stream)
        return {
            "job": get_request_jobs(request_id).last() if request_id else None,
            "attempts": record.attempts.order_by("-id")[:HISTORY_ROW_COUNT],
        }

    @admin.display(description="Message")
    def render_text(self, message: PushMessage) -> str:
        return render_with_caption(message.title, message.body)

    @admin.display(description="Status")
    def render_status(self, message: PushMessage) -> str:
        return render_push_status(message)

    @admin.display(description="To")
    def format_addressee(self, message: PushMessage) -> str:
        return format_recipient(message)

    @admin.display(description="Created")
    def format_creation(self, message: PushMessage) -> str:
        return format_time(message.created_at)
