import pytest
from django.contrib import admin
from django.contrib.auth.models import Group, Permission
from django.core.management import call_command
from django.test import Client
from django.urls import resolve

from accounts.models import User
from accounts.services import issue_api_key
from accounts.tests.factories import UserFactory
from accounts.tokens import issue_token_pair
from console.tests.helpers import create_client, get_hidden_values, get_text, submit_form
from console.tests.pages import create_page_urls
from fleet.tests.factories import ZoneFactory
from jobs.tests.factories import JobFactory

EXPECTED_PERMISSIONS = {
    *("accounts.view_apikey", "accounts.add_apikey", "accounts.change_apikey"),
    *("fleet.view_driver", "fleet.add_driver", "fleet.change_driver"),
    *("fleet.view_unit", "fleet.add_unit", "fleet.change_unit"),
    *("fleet.view_zone", "fleet.add_zone", "fleet.change_zone"),
    *("jobs.view_job", "jobs.add_job", "jobs.change_job"),
    *("notifications.view_pushmessage", "notifications.change_pushmessage"),
    *("reports.view_statement", "reports.add_statement"),
}


@pytest.fixture
def urls(db):
    return create_page_urls()


@pytest.fixture
def viewer_client(db):
    user = UserFactory(is_staff=True)
    user.user_permissions.set(Permission.objects.filter(codename__startswith="view_"))
    return create_client(user)


def send_request(client, url, data=None):
    """Use the method that reads the page: previews accept only POST."""
    return client.post(url, data) if url.endswith("/preview/") else client.get(url)


def find_forbidden_urls(client, urls):
    data = get_hidden_values(client, "/admin/")
    return {url for url in urls if send_request(client, url, data).status_code == 403}


def test_url_list_covers_every_model_view(urls):
    model_admins = admin.site._registry.values()

    assert len(urls) == sum(len(model_admin.get_urls()) for model_admin in model_admins)


def test_dispatcher_has_exactly_the_expected_permissions(dispatcher):
    assert dispatcher.get_all_permissions() == EXPECTED_PERMISSIONS


def test_migrate_restores_the_permissions_of_the_group(dispatcher):
    Group.objects.get().permissions.set(Permission.objects.filter(codename="change_user"))

    call_command("migrate", verbosity=0)

    assert dispatcher.get_all_permissions() == EXPECTED_PERMISSIONS


def test_callers_who_are_not_staff_are_sent_to_sign_in(urls, driver):
    driver_session = Client()
    driver_session.force_login(driver.user)
    credentials = [
        f"Bearer {issue_token_pair(driver.user).access_token}",
        f"Api-Key {issue_api_key('Customer app')[1]}",
    ]
    api_clients = [Client(headers={"Authorization": value}) for value in credentials]

    for client in (Client(), driver_session, *api_clients):
        for url in ("/admin/", "/admin/password/", *urls):
            assert send_request(client, url).url.startswith("/admin/login/"), url


def test_staff_without_permissions_reach_no_page(urls):
    assert find_forbidden_urls(create_client(UserFactory(is_staff=True)), urls) == set(urls)


@pytest.mark.django_db
def test_staff_without_permissions_see_no_overview():
    job = JobFactory()

    response = create_client(UserFactory(is_staff=True)).get("/admin/")

    assert job.vehicle_model not in get_text(response)


def test_view_permissions_open_the_record_pages(viewer_client, urls):
    record_urls = [url for url in urls if url.endswith("/change/") and "/dispatcher/" not in url]

    assert {viewer_client.get(url).status_code for url in record_urls} == {200}


def test_view_permissions_allow_no_write(viewer_client, urls):
    data = get_hidden_values(viewer_client, "/admin/")
    read_only_views = ("_changelist", "_preview", "_download")
    write_urls = [url for url in urls if not resolve(url).url_name.endswith(read_only_views)]

    assert {viewer_client.post(url, data).status_code for url in write_urls} == {403}


def test_dispatcher_reaches_everything_except_staff_accounts_and_deletion(dispatcher_client, urls):
    expected_urls = {url for url in urls if "/dispatcher/" in url or url.endswith("/remove/")}

    assert find_forbidden_urls(dispatcher_client, urls) == expected_urls


def test_post_without_a_csrf_token_is_refused(superuser_client, urls):
    assert {superuser_client.post(url).status_code for url in urls} == {403}


@pytest.mark.parametrize("url", ["/admin/auth/group/", "/admin/accounts/user/"])
def test_groups_and_users_have_no_pages(superuser_client, url):
    assert superuser_client.get(url).status_code == 404


def test_driver_form_cannot_grant_privileges_or_set_a_password(dispatcher_client):
    values = {"display_name": "Sam", "zone": ZoneFactory().id, "rate_per_kwh": "1"}
    values |= {"is_staff": "on", "is_superuser": "on", "password": "x", "groups": 1}

    submit_form(dispatcher_client, "/admin/fleet/driver/add/", email="sam@example.com", **values)

    user = User.objects.get(email="sam@example.com")
    assert (user.is_staff, user.get_all_permissions()) == (False, set())
    assert not user.has_usable_password()
