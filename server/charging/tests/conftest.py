import pytest

from charging.tests.factories import ChargeSessionFactory


@pytest.fixture
def session(driver):
    return ChargeSessionFactory(job__driver=driver)
