import re

import pytest
from django.contrib import admin

from console.links import get_list_url
from console.tests.helpers import get_hidden_values
from console.tests.pages import MARKUP, create_page_urls, create_records

INVALID_VALUES = ["", "-1", "NaN", "1e999999", "9" * 5000, "0001-01-01", "\N{ROCKET}", MARKUP]
QUERY_NAMES = ("q", "p", "o", "e", "all", "show", "zone", "driver", "until", "_popup", "_to_field")
INPUT_NAME_PATTERN = re.compile(r'name="(\w+)"[^>]* id="id_')


def test_markup_in_records_stays_text_on_every_page(superuser_client):
    html_urls = [url for url in create_page_urls() if not url.endswith((".csv", "/preview/"))]

    for url in ("/admin/", *html_urls):
        response = superuser_client.get(url, follow=True)
        assert response.status_code == 200, url
        assert "<i id=x>" not in response.text, url


@pytest.mark.parametrize("value", INVALID_VALUES, ids=lambda value: value[:10])
def test_invalid_form_values_cause_no_server_error(superuser_client, value):
    for url in create_page_urls():
        if url.endswith((".csv", "/preview/")):
            continue
        names = INPUT_NAME_PATTERN.findall(superuser_client.get(url, follow=True).text)
        if names:
            data = get_hidden_values(superuser_client, url) | dict.fromkeys(names, value)
            response = superuser_client.post(url, data, follow=True)
            assert response.status_code in (200, 201), url
            assert "<i id=x>" not in response.text, url


@pytest.mark.parametrize("value", INVALID_VALUES, ids=lambda value: value[:10])
def test_invalid_query_values_cause_no_server_error(superuser_client, value):
    for record in create_records():
        for name in QUERY_NAMES:
            response = superuser_client.get(get_list_url(type(record)), {name: value}, follow=True)
            assert response.status_code in (200, 400), (record, name)
            assert "<i id=x>" not in response.text, (record, name)


@pytest.mark.parametrize("record_id", ["unknown", "9" * 40, "_00", "0" * 32])
def test_unknown_record_causes_no_server_error(superuser_client, record_id):
    for model, model_admin in admin.site._registry.items():
        for slug in ("change", *(action.slug for action in model_admin.record_actions)):
            url = f"{get_list_url(model)}{record_id}/{slug}/"
            assert superuser_client.get(url, follow=True).status_code in (200, 404), url
