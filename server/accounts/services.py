import hashlib
import secrets

from django.contrib.auth import authenticate
from django.db import transaction
from django.utils import timezone

from accounts.models import ApiKey, MailKind, PendingMail, User
from accounts.tasks import send_pending_mail
from accounts.tokens import TokenPair, issue_token_pair, revoke_sign_ins
from common.errors import UnauthorizedError
from common.tasks import enqueue_on_commit

API_KEY_PREFIX_LENGTH = 8


def sign_in(email: str, password: str) -> TokenPair:
    user = authenticate(username=email, password=password)
    if user is None:
        raise UnauthorizedError("invalid_credentials", "The email or password is incorrect.")
    user.last_login = timezone.now()
    user.save(update_fields=["last_login"])
    return issue_token_pair(user)


@transaction.atomic
def change_password(user: User, password: str) -> None:
    """Set the password and sign the user out on every device."""
    user.set_password(password)
    user.save(update_fields=["password"])
    revoke_sign_ins(user.sign_ins.all())


def queue_invitation(user: User) -> None:
    _queue_mail(user.email, MailKind.INVITATION)


def queue_staff_invitation(user: User) -> None:
    _queue_mail(user.email, MailKind.STAFF_INVITATION)


def queue_password_reset(email: str) -> None:
    """Queue a reset mail. The worker looks `email` up, so response times reveal no account."""
    _queue_mail(email, MailKind.PASSWORD_RESET)


def issue_api_key(name: str, secret: str | None = None) -> tuple[ApiKey, str]:
    """Create a key and return it with its secret, which cannot be recovered later."""
    secret = secret or f"kv_{secrets.token_urlsafe(32)}"
    api_key = ApiKey.objects.create(
        name=name, prefix=secret[:API_KEY_PREFIX_LENGTH], secret_hash=_hash_secret(secret)
    )
    return api_key, secret


def find_api_key(secret: str) -> ApiKey | None:
    return ApiKey.objects.filter(secret_hash=_hash_secret(secret), revoked_at=None).first()


def revoke_api_key(api_key: ApiKey) -> None:
    api_key.revoked_at = api_key.revoked_at or timezone.now()
    api_key.save(update_fields=["revoked_at"])


def _queue_mail(email: str, kind: MailKind) -> None:
    PendingMail.objects.create(email=email, kind=kind)
    enqueue_on_commit(send_pending_mail)


def _hash_secret(secret: str) -> str:
    # A secret has 256 random bits, so a slow password hash would add no protection.
    return hashlib.sha256(secret.encode()).hexdigest()
