from pathlib import Path

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser

from routing.errors import RoadImportError
from routing.importing.importer import import_road_data
from routing.road_data import DrivingSide


class Command(BaseCommand):
    help = "Replace the road data with an OpenStreetMap extract. The server may keep running."
    requires_system_checks = ()

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("source_path", type=Path, metavar="FILE.osm.pbf")
        parser.add_argument(
            "--driving-side",
            choices=DrivingSide.values,
            default=DrivingSide.RIGHT.value,
            help="The side of the road that traffic uses (default: %(default)s).",
        )
        parser.add_argument(
            "--assume-complete",
            action="store_true",
            help="Import a file that appears to be truncated, such as one without relations.",
        )

    def handle(
        self,
        *args: str,
        source_path: Path,
        driving_side: str,
        assume_complete: bool,
        **options: object,
    ) -> None:
        try:
            road_data = import_road_data(
                source_path,
                Path(settings.ROAD_DATA_DIRECTORY),
                DrivingSide(driving_side),
                self.report_progress,
                assume_complete=assume_complete,
            )
        except (RoadImportError, OSError) as error:
            raise CommandError(str(error)) from error
        bounds = ", ".join(
            f"{side} {value:.4f}" for side, value in road_data.bounds._asdict().items()
        )
        self.stdout.write(self.style.SUCCESS(f"Imported {road_data.source_name}: {bounds}"))

    def report_progress(self, message: str) -> None:
        self.stdout.write(message)
        self.stdout.flush()
