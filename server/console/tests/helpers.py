import html
import re

from django.contrib.auth.models import Group
from django.test import Client
from django.utils.html import strip_tags

from accounts.tests.factories import UserFactory

HIDDEN_INPUT_PATTERN = re.compile(r'<input type="hidden" name="([\w-]+)" value="([^"]*)"')


def create_dispatcher(**fields):
    user = UserFactory(is_staff=True, **fields)
    user.groups.add(Group.objects.get(name="Dispatcher"))
    return user


def create_client(user):
    client = Client(enforce_csrf_checks=True, headers={"Accept": "text/html"})
    client.force_login(user)
    return client


def get_hidden_values(client, url):
    matches = HIDDEN_INPUT_PATTERN.findall(client.get(url, follow=True).text)
    return {name: html.unescape(value) for name, value in matches}


def submit_form(client, url, **values):
    """Open the form at `url` and post `values` with its hidden inputs, as a browser does."""
    return client.post(url, get_hidden_values(client, url) | values, follow=True)


def get_text(response, section_label=None):
    markup = response.text
    if section_label:
        markup = markup.split(f'aria-label="{section_label}">')[1].split("</section>")[0]
    return " ".join(html.unescape(strip_tags(markup.replace("><", "> <"))).split())


def get_form_errors(response):
    context = response.context
    return (context["adminform"].form if "adminform" in context else context["form"]).errors
