"""One record of each kind, with markup in every text column, and the URLs of their pages."""

from django.contrib import admin

from accounts.services import issue_api_key
from console.links import get_list_url, get_record_url
from console.models import Dispatcher
from console.tests.helpers import create_dispatcher
from dispatch.tests.factories import OfferFactory
from fleet.tests.factories import DriverFactory, ZoneFactory
from jobs.audit import flag_job
from jobs.tests.factories import JobFactory
from notifications.tests.factories import PushMessageFactory
from reports.models import Statement
from reports.tasks import write_pending_statements
from reports.tests.factories import StatementFactory
from reports.tests.helpers import create_finished_job

MARKUP = '"><i id=x>{0}%s'
JOB_TEXT_FIELDS = ("customer_ref", "vehicle_make", "vehicle_model", "vehicle_color", "parking_note")


def create_records():
    api_key, _ = issue_api_key(MARKUP)
    driver = DriverFactory(display_name=MARKUP, van_plate=MARKUP, zone=ZoneFactory(name=MARKUP))
    job_fields = dict.fromkeys(JOB_TEXT_FIELDS, MARKUP) | {"zone": driver.zone, "api_key": api_key}
    JobFactory(**job_fields)
    job = JobFactory(driver=driver, **job_fields)
    flag_job(job, MARKUP)
    OfferFactory(job=job, driver=driver, response="accepted")
    message = PushMessageFactory(stream=job.id, title=MARKUP, body=MARKUP, recipient=MARKUP)
    message.attempts.create(started_at=message.created_at, duration_ms=5, error=MARKUP)
    create_finished_job(driver, "10")
    statement = StatementFactory()
    write_pending_statements()
    staff_user = Dispatcher.objects.get(id=create_dispatcher(email=f"{MARKUP}@example.com").id)
    return [api_key, driver, driver.unit, driver.zone, job, message, statement, staff_user]


def get_page_urls(record):
    model_admin = admin.site.get_model_admin(type(record))
    list_url = get_list_url(type(record))
    urls = [list_url, get_record_url(record)]
    urls += [get_record_url(record, action.slug) for action in model_admin.record_actions]
    if model_admin.add_label:
        urls.append(f"{list_url}add/")
    if model_admin.preview_form_class:
        urls.append(f"{list_url}preview/")
    if isinstance(record, Statement):
        urls.append(f"{list_url}{record.id}/jobs.csv")
    return urls


def create_page_urls():
    return [url for record in create_records() for url in get_page_urls(record)]
