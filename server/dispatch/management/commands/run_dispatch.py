import gc
import signal
from typing import Any

from django.core.management.base import BaseCommand

from dispatch.worker import run_worker


class Command(BaseCommand):
    help = "Offer waiting jobs to drivers and expire offers, until SIGINT or SIGTERM."

    def handle(self, *args: Any, **options: Any) -> None:
        # An interrupted pass rolls back, so SIGTERM can stop the worker as SIGINT does.
        signal.signal(signal.SIGTERM, signal.default_int_handler)
        # Otherwise each full collection scans every imported module and delays an offer.
        gc.freeze()
        try:
            run_worker()
        except KeyboardInterrupt:
            self.stdout.write("The dispatch worker stopped.")
