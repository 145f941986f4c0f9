"""Single-use links to the set-password page.

The token is in the URL fragment, which a browser never sends, so no access log can contain it.
"""

from uuid import UUID

from django.conf import settings
from django.contrib.auth.tokens import default_token_generator
from django.urls import reverse

from accounts.models import User


def create_password_link(user: User) -> str:
    token = f"{user.id.hex}.{default_token_generator.make_token(user)}"
    return f"{settings.PUBLIC_URL}{reverse('set-password')}#{token}"


def find_link_user(token: str) -> User | None:
    """Return the user of a link's token, or None if it is malformed, expired or used."""
    user_id, _, signature = token.partition(".")
    try:
        user = User.objects.get(id=UUID(user_id), is_active=True)
    except (ValueError, User.DoesNotExist):
        return None
    return user if default_token_generator.check_token(user, signature) else None
