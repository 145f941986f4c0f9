from typing import Any, ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.db.models.functions import Now, Upper
from django.utils import timezone

from common.models import UuidModel

MAX_PASSWORD_LENGTH = 256


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email__iexact=username)

    def create_user(self, email: str, password: str | None = None, **fields: Any) -> "User":
        """Create a user. With `password=None` the user cannot sign in until they set one."""
        user = self.model(email=self.normalize_email(email), **fields)
        user.set_password(password)
        user.save()
        return user

    def create_superuser(self, email: str, password: str | None = None, **fields: Any) -> "User":
        return self.create_user(email, password, is_staff=True, is_superuser=True, **fields)


class User(UuidModel, AbstractBaseUser, PermissionsMixin):
    email = models.EmailField(unique=True)
    is_active = models.BooleanField(
        "active", default=True, db_default=True, help_text="An inactive user cannot sign in."
    )
    is_staff = models.BooleanField(
        "staff", default=False, db_default=False, help_text="Staff can sign in to this site."
    )
    created_at = models.DateTimeField(default=timezone.now, db_default=Now(), editable=False)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    EMAIL_FIELD = "email"

    class Meta:
        constraints = [
            models.UniqueConstraint(
                Upper("email"),
                name="user_email_unique_ignoring_case",
                violation_error_message="A user with this email address already exists.",
            )
        ]


class SignIn(UuidModel):
    """One sign-in on one device. Its tokens are valid only while it is not revoked."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sign_ins")
    refresh_count = models.PositiveIntegerField(default=0, db_default=0)
    created_at = models.DateTimeField(default=timezone.now, db_default=Now())
    refreshed_at = models.DateTimeField(default=timezone.now, db_default=Now())
    revoked_at = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return f"Sign-in {self.id}"


class ApiKey(UuidModel):
    """A credential of the customer API. Only the secret's hash and prefix are stored."""

    name = models.CharField(max_length=100)
    prefix = models.CharField(max_length=8, editable=False)
    secret_hash = models.CharField(max_length=64, unique=True, editable=False)
    created_at = models.DateTimeField(default=timezone.now, db_default=Now(), editable=False)
    revoked_at = models.DateTimeField(null=True, blank=True, editable=False)

    class Meta:
        verbose_name = "API key"

    def __str__(self) -> str:
        return self.name


class AttemptCounter(models.Model):
    """The attempts counted against one rate limit key in its current window."""

    key = models.CharField(primary_key=True, max_length=64)
    attempt_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.key


class MailKind(models.TextChoices):
    INVITATION = "invitation"
    STAFF_INVITATION = "staff_invitation"
    PASSWORD_RESET = "password_reset"


class PendingMail(UuidModel):
    """An account mail that is not sent yet. Its link is created at sending and never stored."""

    email = models.EmailField()
    kind = models.CharField(max_length=20, choices=MailKind)
    created_at = models.DateTimeField(default=timezone.now, db_default=Now())

    def __str__(self) -> str:
        return f"{self.get_kind_display()} for {self.email}"
