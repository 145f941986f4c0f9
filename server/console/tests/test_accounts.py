import secrets

from django.contrib.sessions.models import Session
from django.core import mail

from accounts.models import ApiKey, SignIn, User
from accounts.services import find_api_key, issue_api_key
from accounts.tasks import send_pending_mail
from accounts.tests.factories import PASSWORD
from accounts.tokens import issue_token_pair
from console.links import get_record_url
from console.tests.helpers import get_form_errors, get_hidden_values, submit_form

API_KEY_ADD_URL = "/admin/accounts/apikey/add/"
DISPATCHERS_URL = "/admin/console/dispatcher/"


def test_issued_key_is_shown_and_authenticates(dispatcher_client):
    response = submit_form(dispatcher_client, API_KEY_ADD_URL, name="Customer app")

    secret = response.context["api_key"].secret
    assert secret in response.text
    assert find_api_key(secret) == ApiKey.objects.get(name="Customer app")


def test_issued_key_is_not_stored_or_shown_again(dispatcher_client):
    response = submit_form(dispatcher_client, API_KEY_ADD_URL, name="Customer app")

    secret = response.context["api_key"].secret
    assert "no-store" in response["Cache-Control"]
    assert secret not in dispatcher_client.get(response["Location"]).text
    assert secret not in str(Session.objects.get().get_decoded())


def test_revoked_key_no_longer_authenticates(dispatcher_client):
    api_key, secret = issue_api_key("Customer app")

    submit_form(dispatcher_client, get_record_url(api_key, "revoke"))

    assert find_api_key(secret) is None


def test_added_dispatcher_has_only_the_permissions_of_the_group(superuser_client, dispatcher):
    submit_form(superuser_client, f"{DISPATCHERS_URL}add/", email_address="dana@example.com")

    user = User.objects.get(email="dana@example.com", is_staff=True, is_superuser=False)
    assert user.get_all_permissions() == dispatcher.get_all_permissions()


def test_added_dispatcher_is_invited(superuser_client):
    submit_form(superuser_client, f"{DISPATCHERS_URL}add/", email_address="dana@example.com")
    send_pending_mail()

    [message] = mail.outbox
    assert (message.to, message.subject) == (["dana@example.com"], "Welcome to Kilovan Dispatch")


def test_driver_can_also_be_a_dispatcher(superuser_client, driver):
    submit_form(superuser_client, f"{DISPATCHERS_URL}add/", email_address=driver.user.email)

    assert User.objects.get(driver=driver).is_staff


def test_dispatcher_is_not_added_twice(superuser_client, dispatcher):
    response = submit_form(
        superuser_client, f"{DISPATCHERS_URL}add/", email_address=dispatcher.email
    )

    assert get_form_errors(response) == {"email_address": ["This person already has access."]}


def test_password_link_goes_to_the_dispatcher(superuser_client, dispatcher):
    submit_form(superuser_client, f"{DISPATCHERS_URL}{dispatcher.id}/password-link/")
    send_pending_mail()

    assert [message.to for message in mail.outbox] == [[dispatcher.email]]


def test_removal_ends_an_open_session(superuser_client, dispatcher, dispatcher_client):
    submit_form(superuser_client, f"{DISPATCHERS_URL}{dispatcher.id}/remove/")

    assert dispatcher_client.get("/admin/").url == "/admin/login/?next=/admin/"


def test_superuser_cannot_be_removed(superuser_client, superuser):
    submit_form(superuser_client, f"{DISPATCHERS_URL}{superuser.id}/remove/")

    assert User.objects.get().is_staff


def test_password_change_revokes_app_sign_ins_and_keeps_the_session(dispatcher_client, dispatcher):
    issue_token_pair(dispatcher)
    password = secrets.token_urlsafe()
    values = {"old_password": PASSWORD, "new_password1": password, "new_password2": password}

    response = submit_form(dispatcher_client, "/admin/password/", **values)

    assert response.redirect_chain == [("/admin/", 302)]
    assert User.objects.get().check_password(password)
    assert SignIn.objects.get().revoked_at is not None


def test_sign_out_leads_to_the_sign_in_page(dispatcher_client):
    values = get_hidden_values(dispatcher_client, "/admin/")

    response = dispatcher_client.post("/admin/logout/", values, follow=True)

    assert response.redirect_chain[-1] == ("/admin/login/?next=/admin/", 302)
