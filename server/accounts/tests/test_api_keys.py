from uuid import uuid4

from accounts.models import ApiKey
from accounts.services import find_api_key, issue_api_key, revoke_api_key


def test_secret_identifies_its_key(db):
    api_key, secret = issue_api_key("Customer app")
    issue_api_key("Another app")

    assert find_api_key(secret) == api_key


def test_secret_is_not_stored(db):
    _, secret = issue_api_key("Customer app")

    assert secret not in str(ApiKey.objects.values().get())


def test_stored_hash_is_not_a_credential(db):
    api_key, _ = issue_api_key("Customer app")

    assert find_api_key(api_key.secret_hash) is None


def test_revoked_key_is_refused(customer_client):
    revoke_api_key(customer_client.api_key)

    response = customer_client.get(f"/customer/requests/{uuid4()}")

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")
