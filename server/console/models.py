from django.db import models
from django.utils import timezone

from accounts.models import User


class Dispatcher(User):
    """Names the admin pages of staff users. It has no permissions that could be granted."""

    class Meta:
        proxy = True
        default_permissions = ()


class FormSubmission(models.Model):
    """A successful admin POST, stored so that a repeat of it has no effect."""

    digest = models.CharField(primary_key=True, max_length=64)
    result_url = models.TextField()
    created_at = models.DateTimeField(default=timezone.now, db_index=True)

    def __str__(self) -> str:
        return self.digest
