import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

from common.content_type import sanitize_asgi_content_type

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# ASGI runs each request in a new thread, so only a pool can reuse database connections.
os.environ.setdefault("DATABASE_POOL_SIZE", "10")

http_application = sanitize_asgi_content_type(get_asgi_application())

# This module imports models, which get_asgi_application has to load first.
from realtime.routing import websocket_application  # noqa: E402

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})
