"""A loopback HTTP server that verifies and records webhooks."""

import base64
import secrets
import threading
from contextlib import suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from standardwebhooks.webhooks import Webhook


class WebhookHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        receiver = self.server
        body = self.rfile.read(int(self.headers["content-length"]))
        payload = Webhook(receiver.secret).verify(body, dict(self.headers))
        assert payload["id"] == self.headers["webhook-id"]
        status_code = receiver.status_codes.pop(0) if receiver.status_codes else 204
        receiver.payloads.append(payload)
        receiver.responding.wait()
        with suppress(ConnectionError):  # The sender timed out or was killed.
            self.send_response(status_code)
            self.end_headers()


class WebhookReceiver(ThreadingHTTPServer):
    """Responds with `status_codes` in turn, then with 204. Blocks while `responding` is clear."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), WebhookHandler, bind_and_activate=False)
        self.server_bind()
        self.url = f"http://127.0.0.1:{self.server_port}/push"
        self.secret = f"whsec_{base64.b64encode(secrets.token_bytes(32)).decode()}"
        self.status_codes = []
        self.payloads = []
        self.responding = threading.Event()
        self.responding.set()
        self._thread = threading.Thread(target=self.serve_forever, args=(0.01,))

    def start_listening(self):
        """Until this call, connections to `url` fail."""
        self.server_activate()
        self._thread.start()

    def stop_listening(self):
        self.responding.set()
        if self._thread.is_alive():
            self.shutdown()
        self.server_close()

    def get_event_types(self):
        return [payload["type"] for payload in self.payloads]
