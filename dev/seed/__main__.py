"""Migrates and seeds the database at DATABASE_URL: `python -m dev.seed`."""

import django

django.setup()

from dev.seed.database import prepare_database  # noqa: E402

prepare_database()
