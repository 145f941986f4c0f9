"""The environment variables that have no default. Importable without the settings."""

import base64
import os
import re
import secrets

from django.core.exceptions import ImproperlyConfigured

ED25519_SEED_LENGTH = 32
KEY_HINT = "`manage.py generate_keys` prints a new value"
REQUIRED_FORMATS = {
    "SECRET_KEY": (r".{32,}", f"at least 32 characters; {KEY_HINT}"),
    "UNIT_TOKEN_SIGNING_KEY": (r"[A-Za-z0-9+/]{43}=", f"an Ed25519 seed in base64; {KEY_HINT}"),
    "DATABASE_URL": (r"postgres(ql)?://.+", "a URL such as postgresql://USER:PASSWORD@HOST/NAME"),
    "PUBLIC_URL": (r"https?://[^/\s]+/?", "a URL without a path, such as https://kilovan.example"),
}


def generate_keys() -> dict[str, str]:
    seed = secrets.token_bytes(ED25519_SEED_LENGTH)
    return {
        "SECRET_KEY": secrets.token_urlsafe(48),
        "UNIT_TOKEN_SIGNING_KEY": base64.b64encode(seed).decode(),
    }


def read_required_variable(name: str) -> str:
    pattern, description = REQUIRED_FORMATS[name]
    value = os.environ.get(name, "")
    if not re.fullmatch(pattern, value):
        raise ImproperlyConfigured(f"Set the {name} environment variable to {description}.")
    return value
