"""Renders every failure as `{code, detail, fields?}`, or as a page for a browser."""

import logging
from collections.abc import Iterator
from typing import Any

from django.db import InterfaceError, OperationalError
from django.http import Http404, HttpRequest, HttpResponse, JsonResponse
from django.template.loader import render_to_string
from rest_framework import exceptions
from rest_framework.response import Response

from common.errors import ApiError, BadRequestError, FieldErrors, NotFoundError
from common.serializers import convert_to_camel_case

logger = logging.getLogger(__name__)


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    error = _convert_exception(exception)
    if error is None:
        return None
    return Response(_serialize_error(error), status=error.status_code, headers=error.headers)


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    detail = "The request is malformed, too large or addressed to an unknown host."
    return render_error(request, BadRequestError("invalid_request", detail))


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    return render_error(request, NotFoundError("not_found", "Nothing exists at this address."))


def handle_server_error(request: HttpRequest) -> HttpResponse:
    detail = "The server could not finish the request. Try again in a moment."
    return render_error(request, ApiError(500, "server_error", detail))


def render_error(request: HttpRequest, error: ApiError) -> HttpResponse:
    if "text/html" in request.headers.get("Accept", ""):
        page = render_to_string("common/error.html", {"error": error})
        return HttpResponse(page, status=error.status_code)
    return JsonResponse(_serialize_error(error), status=error.status_code)


def _convert_exception(exception: Exception) -> ApiError | None:
    match exception:
        case ApiError():
            return exception
        case exceptions.ValidationError():
            return _convert_validation_error(exception)
        case Http404():
            return NotFoundError("not_found", "The record does not exist.")
        case exceptions.APIException():
            return ApiError(exception.status_code, exception.default_code, str(exception.detail))
        case OperationalError() | InterfaceError():
            logger.error("Database unavailable: %s", exception)
            return ApiError(503, "service_unavailable", "The database is unavailable. Try again.")
    return None


def _convert_validation_error(exception: exceptions.ValidationError) -> ApiError:
    errors = list(_flatten_errors(exception.detail, ()))
    fields: FieldErrors = {}
    for name, message in errors:
        if name:
            fields.setdefault(name, []).append(message)
    name, message = errors[0]
    detail = f"{convert_to_camel_case(name)}: {message}" if name else message
    return BadRequestError("invalid_request", detail, fields)


def _flatten_errors(detail: object, path: tuple[str, ...]) -> Iterator[tuple[str, str]]:
    """Yield (dotted field path, message) pairs, such as ("summaries.0.kw", "...")."""
    if isinstance(detail, dict):
        for key, value in detail.items():
            is_field = key != "non_field_errors"
            yield from _flatten_errors(value, (*path, str(key)) if is_field else path)
    elif isinstance(detail, list):
        for index, item in enumerate(detail):
            yield from _flatten_errors(item, path if isinstance(item, str) else (*path, str(index)))
    else:
        yield ".".join(path), str(detail)


def _serialize_error(error: ApiError) -> dict[str, object]:
    body: dict[str, object] = {"code": error.code, "detail": error.detail}
    if error.fields:
        body["fields"] = {
            convert_to_camel_case(name): messages for name, messages in error.fields.items()
        }
    return body
