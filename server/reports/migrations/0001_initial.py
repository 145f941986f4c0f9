import datetime
import uuid

import django.contrib.postgres.functions
import django.core.validators
import django.db.models.deletion
import django.db.models.expressions
import django.db.models.functions.datetime
from django.conf import settings
from django.db import migrations, models

import fleet.validators
import reports.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("jobs", "0002_triggers"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Statement",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        db_default=django.contrib.postgres.functions.RandomUUID(),
                        default=uuid.uuid4,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                (
                    "start_date",
                    models.DateField(
                        validators=[
                            django.core.validators.MinValueValidator(datetime.date(1970, 1, 1)),
                            django.core.validators.MaxValueValidator(datetime.date(2199, 12, 31)),
                        ],
                        verbose_name="first day",
                    ),
                ),
                (
                    "end_date",
                    models.DateField(
                        validators=[
                            django.core.validators.MinValueValidator(datetime.date(1970, 1, 1)),
                            django.core.validators.MaxValueValidator(datetime.date(2199, 12, 31)),
                        ],
                        verbose_name="last day",
                    ),
                ),
                (
                    "time_zone",
                    models.CharField(
                        max_length=64, validators=[fleet.validators.validate_time_zone]
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(
                        db_default=django.db.models.functions.datetime.Now(), editable=False
                    ),
                ),
                ("written_at", models.DateTimeField(blank=True, editable=False, null=True)),
                (
                    "jobs_file",
                    models.FileField(
                        blank=True,
                        editable=False,
                        max_length=200,
                        upload_to=reports.models.get_statement_path,
                    ),
                ),
                (
                    "drivers_file",
                    models.FileField(
                        blank=True,
                        editable=False,
                        max_length=200,
                        upload_to=reports.models.get_statement_path,
                    ),
                ),
                (
                    "flagged_file",
                    models.FileField(
                        blank=True,
                        editable=False,
                        max_length=200,
                        upload_to=reports.models.get_statement_path,
                    ),
                ),
                (
                    "created_by",
                    models.ForeignKey(
                        blank=True,
                        editable=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "verbose_name": "pay statement",
                "ordering": ("-created_at",),
            },
        ),
        migrations.CreateModel(
            name="StatementLine",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("amount", models.DecimalField(decimal_places=2, max_digits=14)),
                ("currency", models.CharField(max_length=3)),
                (
                    "job",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="statement_lines",
                        to="jobs.job",
                    ),
                ),
                (
                    "statement",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="lines",
                        to="reports.statement",
                    ),
                ),
            ],
        ),
        migrations.AddConstraint(
            model_name="statement",
            constraint=models.CheckConstraint(
                condition=models.Q(("end_date__gte", models.F("start_date"))),
                name="statement_period_ordered",
                violation_error_message="The last day is before the first day.",
            ),
        ),
        migrations.AddConstraint(
            model_name="statement",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    (
                        "end_date__lt",
                        django.db.models.expressions.CombinedExpression(
                            models.F("start_date"), "+", models.Value(datetime.timedelta(days=366))
                        ),
                    )
                ),
                name="statement_period_limited",
                violation_error_message="A statement covers at most 366 days.",
            ),
        ),
        migrations.AddConstraint(
            model_name="statementline",
            constraint=models.UniqueConstraint(
                fields=("statement", "job"), name="one_line_per_statement_job"
            ),
        ),
    ]
