#!/usr/bin/env python
import os
import sys

import django
from django.core.exceptions import ImproperlyConfigured
from django.core.management import execute_from_command_line

from config.environment import generate_keys


def main() -> None:
    # Django finds an app's commands through the settings, which do not load without the keys.
    if sys.argv[1:] == ["generate_keys"]:
        sys.stdout.writelines(f"{name}={value}\n" for name, value in generate_keys().items())
        return
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
    try:
        django.setup()
    except ImproperlyConfigured as error:
        sys.exit(str(error))
    execute_from_command_line(sys.argv)


if __name__ == "__main__":
    main()
