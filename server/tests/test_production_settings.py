"""Runs manage.py with only the required variables set."""

import re
import subprocess
import sys

import pytest
from django.conf import settings

from config.environment import generate_keys


@pytest.fixture
def environment(tmp_path):
    return generate_keys() | {
        "DATABASE_URL": "postgresql:///unused",
        "DATA_DIRECTORY": str(tmp_path),
        "PUBLIC_URL": "https://kilovan.example",
    }


def run_manage(environment, *arguments):
    command = [sys.executable, settings.BASE_DIR / "manage.py", *arguments]
    return subprocess.run(command, env=environment, capture_output=True, text=True, timeout=120)


def test_deployment_check_is_clean_with_keys_generated_in_an_empty_environment(environment):
    key_lines = run_manage({}, "generate_keys").stdout.splitlines()
    keys = dict(line.split("=", 1) for line in key_lines)

    result = run_manage(environment | keys, "check", "--deploy", "--fail-level", "DEBUG")

    assert list(keys) == ["SECRET_KEY", "UNIT_TOKEN_SIGNING_KEY"]
    assert (result.returncode, result.stderr) == (0, "")


@pytest.mark.parametrize(
    "name", ["SECRET_KEY", "UNIT_TOKEN_SIGNING_KEY", "DATABASE_URL", "PUBLIC_URL"]
)
def test_server_refuses_to_start_without_a_required_variable(environment, name):
    del environment[name]

    result = run_manage(environment, "run_dispatch")

    assert result.returncode == 1
    assert result.stderr.startswith(f"Set the {name} environment variable")


@pytest.mark.parametrize("name", ["SECRET_KEY", "UNIT_TOKEN_SIGNING_KEY", "PUBLIC_URL"])
def test_server_refuses_to_start_with_a_malformed_variable(environment, name):
    result = run_manage(environment | {name: "change-me"}, "check")

    assert result.returncode == 1
    assert result.stderr.startswith(f"Set the {name} environment variable")


def test_every_environment_variable_is_documented():
    source = (settings.BASE_DIR / "config" / "settings.py").read_text()
    documentation = (settings.BASE_DIR.parent / "docs" / "operations.md").read_text()

    names = re.findall(r'(?:env\.\w+|read_\w+)\(\s*"([A-Z_]+)"', source)

    assert "DATABASE_URL" in names
    assert [name for name in names if f"`{name}`" not in documentation] == []
