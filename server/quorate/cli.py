"""The operator's entry point: `python -m quorate COMMAND`."""

import argparse
import json
import sys
from pathlib import Path

from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from quorate.app import create_app
from quorate.core.errors import ApiError
from quorate.migrations.runner import apply_migrations


def _run_migrate(arguments: argparse.Namespace) -> None:
    apply_migrations()


def _run_export_openapi(arguments: argparse.Namespace) -> None:
    document = json.dumps(create_app().openapi(), indent=2, ensure_ascii=False)
    arguments.output_path.write_text(f"{document}\n", encoding="utf-8")


def _build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m quorate")
    commands = parser.add_subparsers(required=True, metavar="COMMAND")

    migrate = commands.add_parser("migrate", help="apply the database migrations")
    migrate.set_defaults(run_command=_run_migrate)

    export_openapi = commands.add_parser("export-openapi", help="write the OpenAPI document")
    export_openapi.add_argument("output_path", type=Path)
    export_openapi.set_defaults(run_command=_run_export_openapi)
    return parser


def _describe_validation_error(error: ValidationError) -> str:
    lines = []
    for detail in error.errors():
        name = str(detail["loc"][0])
        label = f"QUORATE_{name.upper()}" if error.title.endswith("Settings") else name
        lines.append(f"{label}: {detail['msg']}")
    return "\n".join(lines)


def main() -> None:
    arguments = _build_parser().parse_args()
    try:
        arguments.run_command(arguments)
    except ValidationError as error:
        sys.exit(_describe_validation_error(error))
    except OperationalError as error:
        sys.exit(f"MySQL at QUORATE_DATABASE_URL failed: {error.orig}")
    except ApiError as error:
        sys.exit(error.detail)
