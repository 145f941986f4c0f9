"""Settings come from the environment and default to production values. See docs/operations.md."""

from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import django_stubs_ext
import environ

from config.environment import read_required_variable

# Lets generic classes such as ModelAdmin[Job] be subscripted at run time.
django_stubs_ext.monkeypatch()

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent
DATA_DIRECTORY = Path(env.str("DATA_DIRECTORY", default=str(BASE_DIR / ".data")))
ROAD_DATA_DIRECTORY = Path(env.str("ROAD_DATA_DIRECTORY", default=str(DATA_DIRECTORY / "roads")))

SECRET_KEY = read_required_variable("SECRET_KEY")
UNIT_TOKEN_SIGNING_KEY = read_required_variable("UNIT_TOKEN_SIGNING_KEY")
DEBUG = env.bool("DEBUG", default=False)

INSTALLED_APPS = [
    "common",
    "accounts",
    "fleet",
    "routing",
    "notifications",
    "jobs",
    "charging",
    "dispatch",
    "reports",
    "realtime",
    "console",
    "console.apps.ConsoleAdminConfig",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "corsheaders",
    "rest_framework",
    "drf_spectacular",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "corsheaders.middleware.CorsMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    # Keep a synchronous middleware last: under ASGI, Django then runs the whole chain in one
    # thread instead of switching threads for each hook above.
    "common.middleware.RequestValidationMiddleware",
]

ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
ASGI_APPLICATION = "config.asgi.application"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

TIME_ZONE = env.str("TIME_ZONE", default="UTC")
USE_I18N = False

# HTTP

PUBLIC_URL = read_required_variable("PUBLIC_URL").rstrip("/")
PUBLIC_HOST = urlsplit(PUBLIC_URL).hostname
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[PUBLIC_HOST])
CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]
CORS_ALLOWED_ORIGINS = env.list("CORS_ALLOWED_ORIGINS", default=[])
CORS_EXPOSE_HEADERS = ["Retry-After"]
DATA_UPLOAD_MAX_MEMORY_SIZE = 10_000_000

REQUIRE_HTTPS = env.bool("REQUIRE_HTTPS", default=True)
SECURE_SSL_REDIRECT = SESSION_COOKIE_SECURE = CSRF_COOKIE_SECURE = REQUIRE_HTTPS
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 3600 if REQUIRE_HTTPS else 0
SECURE_HSTS_INCLUDE_SUBDOMAINS = SECURE_HSTS_PRELOAD = REQUIRE_HTTPS

# Any client can send X-Forwarded-* headers, so they count only behind a declared proxy.
TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT", default=0)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None

# Database

DATABASE_POOL_SIZE = env.int("DATABASE_POOL_SIZE", default=0)
DATABASES = {
    "default": env.db_url_config(read_required_variable("DATABASE_URL"))
    | {"CONN_HEALTH_CHECKS": True}
}
database_options = DATABASES["default"].setdefault("OPTIONS", {})
database_options.setdefault("connect_timeout", 5)
if DATABASE_POOL_SIZE:
    database_options["pool"] = {"min_size": 1, "max_size": DATABASE_POOL_SIZE, "timeout": 8}
else:
    DATABASES["default"]["CONN_MAX_AGE"] = 600
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Accounts

AUTH_USER_MODEL = "accounts.User"
LOGIN_REDIRECT_URL = "admin:index"
PASSWORD_MIN_LENGTH = 10
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": PASSWORD_MIN_LENGTH},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
PASSWORD_RESET_TIMEOUT = 3 * 24 * 3600
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(
        seconds=env.int("ACCESS_TOKEN_LIFETIME_SECONDS", default=900)
    ),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=30),
}

# API

REST_FRAMEWORK = {
    # A view that declares no access rules of its own refuses every caller.
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["common.parsers.JsonObjectParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "common.error_handlers.handle_api_exception",
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
    # An error message may quote a lone surrogate from the request, which UTF-8 cannot encode.
    "UNICODE_JSON": False,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Kilovan API",
    "DESCRIPTION": "The API of the Kilovan driver app and of the customer app's backend.",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "SCHEMA_PATH_PREFIX": "/",
    "ENUM_SUFFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "CancelReason": "jobs.statuses.CancelReason",
        "ComponentStatus": "config.health.ComponentStatus",
        "DriverStatus": "fleet.models.DriverStatus",
        "EndReason": "charging.models.EndReason",
        "JobStatus": "jobs.statuses.JobStatus",
        "MetricsPeriod": "reports.metrics.MetricsPeriod",
        "ManeuverType": "routing.maneuvers.ManeuverType",
        "MapStreetKind": "routing.serializers.STREET_KINDS",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "realtime.schema.add_realtime_messages",
        "common.schema.require_response_fields",
        "common.schema.add_error_responses",
    ],
}

# Dispatch and push

OFFER_LIFETIME_SECONDS = env.float("OFFER_LIFETIME_SECONDS", default=30)
OFFER_EXCLUSIVE_SECONDS = env.float("OFFER_EXCLUSIVE_SECONDS", default=10)
PUSH_GATEWAY = env.str("PUSH_GATEWAY", default="notifications.gateways.WebhookPushGateway")
PUSH_WEBHOOK_URL = env.str("PUSH_WEBHOOK_URL", default="")
PUSH_WEBHOOK_SECRET = env.str("PUSH_WEBHOOK_SECRET", default="")

# Mail

vars().update(env.email("EMAIL_URL", default="smtp://localhost:25"))
EMAIL_TIMEOUT = 15
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM", default=f"Kilovan <no-reply@{PUBLIC_HOST}>")

# Files

STATIC_URL = "/static/"
# WhiteNoise serves the apps' static directories, so a deployment needs no collectstatic step.
WHITENOISE_USE_FINDERS = True
MEDIA_ROOT = DATA_DIRECTORY / "files"
STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
if storage_bucket := env.str("STORAGE_BUCKET", default=""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": storage_bucket,
            "endpoint_url": env.str("STORAGE_ENDPOINT_URL", default=None),
            "file_overwrite": False,
        },
    }

# Celery

CELERY_BROKER_URL = env.str("CELERY_BROKER_URL", default="filesystem://")
# A publisher does not retry an unreachable broker; the periodic sweeps redo lost tasks.
CELERY_BROKER_TRANSPORT_OPTIONS: dict[str, Any] = {
    "max_retries": 0,
    "socket_connect_timeout": 0.5,
    "socket_timeout": 0.5,
}
if CELERY_BROKER_URL == "filesystem://":
    queue_directory = DATA_DIRECTORY / "celery" / "queue"
    queue_directory.mkdir(parents=True, exist_ok=True)
    CELERY_BROKER_TRANSPORT = "config.filesystem_broker:Transport"
    CELERY_BROKER_TRANSPORT_OPTIONS = {
        "data_folder_in": str(queue_directory),
        "data_folder_out": str(queue_directory),
        "control_folder": str(queue_directory.parent / "control"),
        "polling_interval": 0.1,
    }
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_WORKER_ENABLE_REMOTE_CONTROL = False
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULER = "celery.beat:Scheduler"
CELERY_BEAT_SCHEDULE = {
    "sweep-push-messages": {"task": "notifications.tasks.sweep_push_messages", "schedule": 2},
    "send-pending-mail": {"task": "accounts.tasks.send_pending_mail", "schedule": 60},
    "write-pending-statements": {"task": "reports.tasks.write_pending_statements", "schedule": 60},
    "delete-expired-records": {"task": "accounts.tasks.delete_expired_records", "schedule": 3600},
}

# Logging

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s: %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="INFO")},
    "loggers": {
        "django": {"handlers": [], "level": "NOTSET"},
        "celery": {"level": "WARNING"},
        # At INFO, httpx logs PUSH_WEBHOOK_URL, which may contain a credential.
        "httpx": {"level": "WARNING"},
    },
}
