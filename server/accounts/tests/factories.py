import secrets

import factory

from accounts.models import User

PASSWORD = secrets.token_urlsafe()


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    password = factory.django.Password(PASSWORD)
