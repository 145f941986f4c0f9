from datetime import date, timedelta

import factory

from reports.models import Statement


class StatementFactory(factory.django.DjangoModelFactory):
    """A pending statement for one week."""

    class Meta:
        model = Statement

    start_date = date(2026, 10, 12)
    end_date = factory.LazyAttribute(lambda statement: statement.start_date + timedelta(days=6))
    time_zone = "Europe/Berlin"
