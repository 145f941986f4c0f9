import logging

from accounts.password_links import create_password_link
from accounts.services import issue_api_key
from accounts.tests.factories import PASSWORD


def test_log_of_refused_requests_holds_no_credential(api_client, client, driver, caplog):
    caplog.set_level(logging.DEBUG)
    _, api_key_secret = issue_api_key("Customer app")
    link = create_password_link(driver.user)
    link_token = link.partition("#")[2]
    credentials = {"email": driver.user.email, "password": PASSWORD}

    tokens = api_client.post("/auth/sign-in", credentials).json()
    api_client.post("/auth/sign-out", tokens)
    api_client.post("/auth/refresh", tokens)
    api_client.get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})
    api_client.get("/me", headers={"Authorization": f"Api-Key {api_key_secret}"})
    client.put(link)
    client.post("/account/password", {"token": link_token})

    assert [record.name for record in caplog.records].count("django.request") == 5
    for secret in (PASSWORD, api_key_secret, link_token, *tokens.values()):
        assert secret not in caplog.text
