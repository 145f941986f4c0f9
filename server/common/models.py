import uuid

from django.contrib.postgres.functions import RandomUUID
from django.db import models


class UuidModel(models.Model):
    """Has a UUID primary key that a row inserted with plain SQL also receives."""

    id = models.UUIDField(
        primary_key=True, default=uuid.uuid4, db_default=RandomUUID(), editable=False
    )

    class Meta:
        abstract = True
