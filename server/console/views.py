"""The views that ModelAdmin does not provide. AdminSite.admin_view restricts them to staff."""

from pathlib import PurePosixPath
from typing import Any, cast
from uuid import UUID

from django import forms
from django.contrib import messages
from django.contrib.admin import ModelAdmin
from django.contrib.admin.utils import unquote
from django.contrib.auth.decorators import permission_required
from django.core.exceptions import PermissionDenied
from django.http import FileResponse, Http404, HttpRequest, HttpResponse, HttpResponseRedirect
from django.http.response import HttpResponseBase
from django.shortcuts import get_object_or_404
from django.template.response import TemplateResponse
from django.views.decorators.http import require_POST

from accounts.models import User
from common.errors import ApiError
from console.actions.base import RecordAction
from console.forms.base import add_service_error
from console.forms.jobs import LocationPreviewForm
from console.forms.zones import OutlineForm
from console.links import get_record_url
from console.submissions import handle_submission_once
from reports.models import Statement

type PreviewForm = LocationPreviewForm | OutlineForm


def get_actor(request: HttpRequest) -> User:
    return cast(User, request.user)


def confirm_action(
    request: HttpRequest,
    object_id: str,
    model_admin: ModelAdmin[Any],
    action_class: type[RecordAction[Any]],
) -> HttpResponse:
    def handle_request() -> HttpResponse:
        record = model_admin.get_object(request, unquote(object_id))
        if record is None:
            raise Http404
        action = action_class(record, get_actor(request))
        if not action.has_permission():
            raise PermissionDenied
        return _handle_action(request, model_admin, action)

    if not model_admin.has_view_permission(request):
        raise PermissionDenied
    return handle_submission_once(request, handle_request)


@require_POST
def render_preview(
    request: HttpRequest, model_admin: ModelAdmin[Any], form_class: type[PreviewForm]
) -> HttpResponse:
    """Return the map, or the validation error, for a form that is being filled in."""
    if not model_admin.has_view_permission(request):
        raise PermissionDenied
    form = form_class(request.POST, request.FILES)
    context = {"map": form.create_map()} if form.is_valid() else {"form": form}
    return TemplateResponse(request, "console/includes/preview.html", context)


@permission_required("reports.view_statement", raise_exception=True)
def download_statement(request: HttpRequest, statement_id: UUID, kind: str) -> HttpResponseBase:
    statement = get_object_or_404(Statement, id=statement_id)
    file = {
        "jobs": statement.jobs_file,
        "drivers": statement.drivers_file,
        "flagged": statement.flagged_file,
    }.get(kind)
    if file is None or not file.name:
        raise Http404
    try:
        file.open()
    except FileNotFoundError:
        messages.error(request, "The file is missing from storage. Ask your administrator.")
        return HttpResponseRedirect(get_record_url(statement))
    return FileResponse(file, as_attachment=True, filename=PurePosixPath(file.name).name)


def _handle_action(
    request: HttpRequest, model_admin: ModelAdmin[Any], action: RecordAction[Any]
) -> HttpResponse:
    record_name = model_admin.opts.verbose_name
    if not action.is_available():
        messages.error(request, f"“{action.label}” is not possible for this {record_name} now.")
        return HttpResponseRedirect(get_record_url(action.record))

    data = request.POST if request.method == "POST" else None
    form = action.form_class(data, initial=action.get_initial_values())
    if data is not None and data.get("record_state", "") != action.get_record_state():
        form.add_error(None, f"This {record_name} has just changed. Check it and confirm again.")
    if form.is_valid() and _try_action(action, form):
        reason = form.cleaned_data.get("reason", "")
        model_admin.log_change(
            request, action.record, f"{action.label}: {reason}".removesuffix(": ")
        )
        messages.success(request, action.success_message)
        return HttpResponseRedirect(action.get_success_url())

    context = model_admin.admin_site.each_context(request) | {
        "title": action.label,
        "opts": model_admin.opts,
        "action": action,
        "form": form,
    }
    return TemplateResponse(request, "console/confirm_action.html", context)


def _try_action(action: RecordAction[Any], form: forms.Form) -> bool:
    """Return False, with the error added to `form`, if the service refuses the action."""
    try:
        action.perform_action(form.cleaned_data)
    except ApiError as error:
        add_service_error(form, error)
        return False
    return True
