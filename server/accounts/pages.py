"""The pages behind the links in invitation and password-reset mail."""

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.debug import sensitive_post_parameters
from django.views.decorators.http import require_safe

from accounts.forms import NewPasswordForm
from accounts.password_links import find_link_user
from accounts.services import change_password


@require_safe
def open_password_link(request: HttpRequest) -> HttpResponse:
    return render(request, "accounts/open_link.html")


@csrf_exempt  # The posted token is the only credential; no cookie authorizes this request.
@never_cache
@sensitive_post_parameters()
def handle_password_form(request: HttpRequest) -> HttpResponse:
    token = request.POST.get("token", "")
    user = find_link_user(token)
    if user is None:
        return render(request, "accounts/invalid_link.html", status=400)

    form = NewPasswordForm(user, request.POST if "password" in request.POST else None)
    if not form.is_valid():
        return render(request, "accounts/password_form.html", {"form": form, "token": token})
    change_password(user, form.cleaned_data["password"])
    return render(request, "accounts/password_saved.html", {"account": user})
