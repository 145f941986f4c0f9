"""Generation and validation of the server's two secrets. Importable without the settings."""

import base64
import os
import re
import secrets

from django.core.exceptions import ImproperlyConfigured

ED25519_SEED_LENGTH = 32
KEY_FORMATS = {
    "SECRET_KEY": (r".{32,}", "at least 32 characters"),
    "UNIT_TOKEN_SIGNING_KEY": (r"[A-Za-z0-9+/]{43}=", "a 32-byte Ed25519 seed in base64"),
}


def generate_keys() -> dict[str, str]:
    seed = secrets.token_bytes(ED25519_SEED_LENGTH)
    return {
        "SECRET_KEY": secrets.token_urlsafe(48),
        "UNIT_TOKEN_SIGNING_KEY": base64.b64encode(seed).decode(),
    }


def read_key(name: str) -> str:
    pattern, description = KEY_FORMATS[name]
    value = os.environ.get(name, "")
    if not re.fullmatch(pattern, value):
        raise ImproperlyConfigured(
            f"Set the {name} environment variable to {description}. "
            "`manage.py generate_keys` prints a new value."
        )
    return value
