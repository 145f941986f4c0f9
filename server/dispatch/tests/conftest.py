import pytest
from django.utils import timezone

from fleet.models import Driver


@pytest.fixture
def advance_time(db, time_machine):
    """Freeze the clock. The returned function advances it and keeps every driver's fix fresh."""
    time_machine.move_to(timezone.now().replace(microsecond=0), tick=False)

    def advance_clock(seconds):
        time_machine.shift(seconds)
        Driver.objects.update(last_seen_at=timezone.now())

    return advance_clock
