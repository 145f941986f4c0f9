import base64

from django.core.management.base import BaseCommand

from charging.unit_tokens import get_signing_key


class Command(BaseCommand):
    help = "Print the Ed25519 public key, in base64, with which units verify unit tokens."

    def handle(self, *args: object, **options: object) -> str:
        return base64.b64encode(get_signing_key().public_key().public_bytes_raw()).decode()
