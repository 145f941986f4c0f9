import yaml
from django.core.management import call_command

from tests.openapi import get_schema


def test_openapi_file_is_current(settings):
    stored_schema = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_bytes())

    assert stored_schema == get_schema(), "Run `npm run generate:api`."


def test_no_migration_is_missing(db, capsys):
    call_command("makemigrations", dry_run=True, interactive=False)

    assert capsys.readouterr().out == "No changes detected\n"
