"""The production settings in a generated environment, which subprocesses of a test inherit."""

import os
import secrets
import tempfile

from config.environment import generate_keys

data_directory = tempfile.TemporaryDirectory(prefix="kilovan-test-")

for name, value in generate_keys().items():
    os.environ.setdefault(name, value)
os.environ.setdefault("DATABASE_URL", "postgresql:///kilovan")
os.environ.update(
    CELERY_BROKER_URL="memory://",
    DATA_DIRECTORY=data_directory.name,
    EMAIL_URL="memorymail://",
    PUBLIC_URL="http://testserver",
    ALLOWED_HOSTS="testserver,127.0.0.1,localhost",
    REQUIRE_HTTPS="false",
)
for name in ("PUSH_WEBHOOK_URL", "ROAD_DATA_DIRECTORY", "STORAGE_BUCKET"):
    os.environ.pop(name, None)

from config.settings import *  # noqa: E402, F403
from config.settings import DATABASES  # noqa: E402

DATABASES["default"]["TEST"] = {"NAME": f"kilovan_test_{secrets.token_hex(4)}"}
DATABASES["default"]["CONN_MAX_AGE"] = 0
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
# Skips the scan of the static directories that each new test client would trigger.
WHITENOISE_AUTOREFRESH = True
