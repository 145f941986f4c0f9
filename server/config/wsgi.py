import os
from importlib import import_module

from django.conf import settings
from django.core.wsgi import get_wsgi_application

from common.content_type import sanitize_wsgi_content_type

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

application = sanitize_wsgi_content_type(get_wsgi_application())

# Otherwise each worker's first request would wait for the views and their libraries to load.
import_module(settings.ROOT_URLCONF)
