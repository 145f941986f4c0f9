from collections.abc import Callable

from django.http import HttpRequest, HttpResponse, QueryDict

from common.error_handlers import render_error
from common.errors import BadRequestError


class RejectNullCharactersMiddleware:
    """Refuses a NUL character in the path, query or form data, since PostgreSQL text has none."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        if "\0" in request.path or _contains_null(request.GET) or _contains_null(request.POST):
            error = BadRequestError("invalid_request", "The request contains a NUL character.")
            return render_error(request, error)
        return self.get_response(request)


def _contains_null(parameters: QueryDict) -> bool:
    return any("\0" in text for name, values in parameters.lists() for text in (name, *values))
