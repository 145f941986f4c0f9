import pytest

from accounts.tests.factories import UserFactory
from console.tests.helpers import create_client, create_dispatcher


@pytest.fixture
def dispatcher(db):
    return create_dispatcher()


@pytest.fixture
def dispatcher_client(dispatcher):
    return create_client(dispatcher)


@pytest.fixture
def superuser(db):
    return UserFactory(is_staff=True, is_superuser=True)


@pytest.fixture
def superuser_client(superuser):
    return create_client(superuser)
