"""Makes admin forms idempotent. Each rendered form carries a random `submission_id`."""

import hashlib
import json
from collections.abc import Callable
from datetime import timedelta

from django.contrib import messages
from django.db import transaction
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.utils import timezone

from console.models import FormSubmission

RETENTION_PERIOD = timedelta(days=30)


def handle_submission_once(request: HttpRequest, view: Callable[[], HttpResponse]) -> HttpResponse:
    """Call `view`, or redirect to the result of an identical POST that succeeded earlier.

    `view` signals success with a Location header. A concurrent duplicate waits on the primary key
    until the first transaction ends.
    """
    if request.method != "POST":
        return view()
    with transaction.atomic():
        submission, is_new = FormSubmission.objects.get_or_create(digest=_hash_request(request))
        if not is_new:
            messages.info(request, "This form was sent twice. It was applied once.")
            return HttpResponseRedirect(submission.result_url)
        response = view()
        if response.has_header("Location"):
            submission.result_url = response["Location"]
            submission.save()
        else:
            submission.delete()
    FormSubmission.objects.filter(created_at__lt=timezone.now() - RETENTION_PERIOD).delete()
    return response


def _hash_request(request: HttpRequest) -> str:
    content = json.dumps([str(request.user.pk), request.path, sorted(request.POST.lists())])
    return hashlib.sha256(content.encode()).hexdigest()
