import httpx
import pytest

from config import asgi, wsgi

pytestmark = pytest.mark.django_db(transaction=True)

REQUEST = {
    "url": "http://testserver/auth/sign-in",
    "content": "{}",
    "headers": {"Content-Type": "application/json; name*=unknown''%ff"},
}


def test_malformed_parameter_is_refused_under_wsgi():
    with httpx.Client(transport=httpx.WSGITransport(wsgi.application)) as client:
        assert client.post(**REQUEST).status_code == 415


async def test_malformed_parameter_is_refused_under_asgi():
    async with httpx.AsyncClient(transport=httpx.ASGITransport(asgi.application)) as client:
        assert (await client.post(**REQUEST)).status_code == 415
