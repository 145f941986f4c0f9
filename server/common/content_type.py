"""WSGI and ASGI middleware that drops a Content-Type header with an RFC 2231 parameter.

Django raises ValueError for a malformed parameter (`name*=charset''value`) while it constructs the
request, before its own middleware and error handlers run. No supported media type has one.
"""

from collections.abc import Awaitable, Callable, Iterable
from typing import Any
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

type AsgiApplication = Callable[..., Awaitable[None]]


def sanitize_wsgi_content_type(application: WSGIApplication) -> WSGIApplication:
    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if "*" in environ.get("CONTENT_TYPE", ""):
            del environ["CONTENT_TYPE"]
        return application(environ, start_response)

    return handle_request


def sanitize_asgi_content_type(application: AsgiApplication) -> AsgiApplication:
    async def handle_request(scope: dict[str, Any], receive: object, send: object) -> None:
        headers = [
            (name, value)
            for name, value in scope["headers"]
            if not (name == b"content-type" and b"*" in value)
        ]
        await application(scope | {"headers": headers}, receive, send)

    return handle_request
