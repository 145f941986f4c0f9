"""Runs the server's real processes against the test database."""

import os
import signal
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from urllib.parse import urlsplit

from django.conf import settings
from django.db import connection

WAIT_TIMEOUT_SECONDS = 90


def wait_until(get_result):
    """Poll `get_result` until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"Timed out after {WAIT_TIMEOUT_SECONDS} s"
        time.sleep(0.02)
    return result


def get_test_database_url():
    url = urlsplit(os.environ["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"


@contextmanager
def run_python_process(*arguments, pass_fds=(), **environment):
    """Run Python with the production settings, in a process group of its own."""
    process = subprocess.Popen(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env={
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "DATABASE_URL": get_test_database_url(),
            **environment,
        },
        pass_fds=pass_fds,
        process_group=0,
    )
    try:
        yield process
    finally:
        kill_process(process)


def kill_process(process):
    if process.returncode is None:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()
