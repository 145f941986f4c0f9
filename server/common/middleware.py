from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponse, QueryDict

from common.error_handlers import render_error
from common.errors import BadRequestError, RequestTooLargeError


class RequestValidationMiddleware:
    """Refuses an oversized request, and a NUL character, which PostgreSQL text cannot hold."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        # Django accepts any codec name as a charset, including ones that cannot decode text.
        request.encoding = "utf-8"
        content_length = str(request.META.get("CONTENT_LENGTH", ""))
        # Django itself exempts uploaded files from this limit.
        max_bytes = settings.DATA_UPLOAD_MAX_MEMORY_SIZE
        if content_length.isdecimal() and float(content_length) > max_bytes:
            return render_error(request, RequestTooLargeError(max_bytes))
        if _has_null_character(request):
            error = BadRequestError("invalid_request", "The request contains a NUL character.")
            return render_error(request, error)
        return self.get_response(request)


def _has_null_character(request: HttpRequest) -> bool:
    # The API's bodies are left unread for its own parser and serializers.
    form_data = request.POST if request.path.startswith("/admin/") else QueryDict()
    texts = [request.path, *request.COOKIES.values()]
    for name, values in (*request.GET.lists(), *form_data.lists()):
        texts += [name, *values]
    return any("\0" in text for text in texts)
