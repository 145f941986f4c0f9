import pytest
from django.core.cache import cache
from hypothesis import settings as hypothesis_settings

from accounts.services import issue_api_key
from accounts.tokens import issue_token_pair
from config import celery_app
from fleet.tests.factories import DriverFactory
from tests.openapi import SchemaValidatingClient

pytest_plugins = ["routing.tests.fixtures"]

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def clear_cache():
    cache.clear()


@pytest.fixture
def api_client(db):
    return SchemaValidatingClient()


@pytest.fixture
def driver(db):
    return DriverFactory()


@pytest.fixture
def create_driver_client(db):
    def create_client(driver):
        return SchemaValidatingClient(f"Bearer {issue_token_pair(driver.user).access_token}")

    return create_client


@pytest.fixture
def driver_client(driver, create_driver_client):
    return create_driver_client(driver)


@pytest.fixture
def create_customer_client(db):
    """Each client has a new API key, available as `client.api_key`."""

    def create_client():
        api_key, secret = issue_api_key("Customer app")
        client = SchemaValidatingClient(f"Api-Key {secret}")
        client.api_key = api_key
        return client

    return create_client


@pytest.fixture
def customer_client(create_customer_client):
    return create_customer_client()


@pytest.fixture
def eager_tasks():
    """Run Celery tasks inline. Without this fixture they stay in an in-memory queue."""
    celery_app.conf.task_always_eager = True
    yield
    celery_app.conf.task_always_eager = False
