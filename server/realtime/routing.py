from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from realtime.consumers import RealtimeConsumer

websocket_application = URLRouter(
    [path("realtime", RealtimeConsumer.as_asgi()), re_path("", WebsocketDenier.as_asgi())]
)
