import re
from itertools import product

import pytest
from django.contrib import admin
from django.utils.html import escape

from console.links import get_list_url, get_record_url
from console.tests.helpers import get_hidden_values, submit_form
from console.tests.pages import MARKUP, create_page_urls, create_records
from jobs.tests.factories import JobFactory

INVALID_VALUES = ["", "-1", "NaN", "1e999999", "9" * 5000, "0001-01-01", "\N{ROCKET}", MARKUP]
INPUT_NAME_PATTERN = re.compile(r'name="(\w+)"[^>]* id="id_')


@pytest.fixture
def html_urls(db):
    return [url for url in create_page_urls() if not url.endswith((".csv", "/preview/"))]


def test_markup_in_a_reason_stays_text(dispatcher_client, driver):
    job = JobFactory(driver=driver)

    submit_form(dispatcher_client, get_record_url(driver, "suspend"), reason=MARKUP)

    for record in (driver, job):
        assert escape(MARKUP) in dispatcher_client.get(get_record_url(record)).text


def test_markup_in_records_stays_text_on_every_page(superuser_client, html_urls):
    for url in ("/admin/", *html_urls):
        response = superuser_client.get(url, follow=True)
        assert response.status_code == 200, url
        assert "<i id=x>" not in response.text, url


def test_invalid_form_values_cause_no_server_error(superuser_client, html_urls):
    for url in html_urls:
        names = INPUT_NAME_PATTERN.findall(superuser_client.get(url).text)
        if not names:
            continue
        hidden_values = get_hidden_values(superuser_client, url)
        for value in INVALID_VALUES:
            response = superuser_client.post(url, hidden_values | dict.fromkeys(names, value))
            assert response.status_code in (200, 201, 302), (url, value)
            assert "<i id=x>" not in response.text, url


@pytest.mark.parametrize(
    ("url", "names"),
    [
        ("/admin/jobs/job/", ["q", "p", "show", "zone", "driver", "until"]),
        ("/admin/fleet/driver/", ["q", "o", "_popup", "_to_field"]),
    ],
)
def test_invalid_query_values_cause_no_server_error(superuser_client, url, names):
    create_records()

    for name, value in product(names, INVALID_VALUES):
        response = superuser_client.get(url, {name: value}, follow=True)
        assert response.status_code in (200, 400), (name, value)
        assert "<i id=x>" not in response.text, name


@pytest.mark.parametrize("record_id", ["unknown", "9" * 40, "_00", "0" * 32])
def test_unknown_record_causes_no_server_error(superuser_client, record_id):
    for model, model_admin in admin.site._registry.items():
        for slug in ("change", *(action.slug for action in model_admin.record_actions)):
            url = f"{get_list_url(model)}{record_id}/{slug}/"
            assert superuser_client.get(url, follow=True).status_code in (200, 404), url
