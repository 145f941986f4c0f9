import os

from django.core.wsgi import get_wsgi_application

from common.content_type import sanitize_wsgi_content_type

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

application = sanitize_wsgi_content_type(get_wsgi_application())
