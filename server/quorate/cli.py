"""The operator's entry point: `python -m quorate COMMAND`."""

import argparse
import json
import sys
from pathlib import Path

from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from quorate.app import build_app
from quorate.auth.accounts import find_active_account, lock_account
from quorate.auth.schemas import AccountIdentifier
from quorate.auth.two_factor import reset_two_factor
from quorate.core.database import open_transaction
from quorate.core.errors import ApiError
from quorate.core.startup import describe_validation_error
from quorate.migrations.runner import apply_migrations
from quorate.organisations.service import NewOrganisation, create_organisation


def _run_migrations(arguments: argparse.Namespace) -> None:
    apply_migrations()


def _run_create_organisation(arguments: argparse.Namespace) -> None:
    details = NewOrganisation.model_validate(vars(arguments))
    with open_transaction() as session:
        invitation_code = create_organisation(session, details)
    print(f"Invitation code for {details.admin_email}, valid for 7 days:", file=sys.stderr)
    print(invitation_code)


def _run_reset_two_factor(arguments: argparse.Namespace) -> None:
    account = AccountIdentifier(org_code=arguments.org_code, email=arguments.email)
    with open_transaction() as session:
        member = find_active_account(session, account.org_code, account.email)
        if member is None:
            sys.exit(f"No active member of {account.org_code} has the email {account.email}.")
        reset_two_factor(session, None, lock_account(session, member.auth_uid))
    print(f"Cleared the 2FA of {account.email} and ended their sessions.")


def _run_export_openapi(arguments: argparse.Namespace) -> None:
    document = json.dumps(build_app().openapi(), indent=2, ensure_ascii=False)
    arguments.output_path.write_text(f"{document}\n", encoding="utf-8")


def _build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m quorate")
    commands = parser.add_subparsers(required=True, metavar="COMMAND")

    migrate = commands.add_parser("migrate", help="apply the database migrations")
    migrate.set_defaults(run_command=_run_migrations)

    create = commands.add_parser(
        "create-organisation", help="create an organisation; print its admin's invitation code"
    )
    create.add_argument("--name", required=True)
    create.add_argument("--org-code", required=True, help="2 to 64 letters, digits, - or _")
    create.add_argument("--admin-name", required=True)
    create.add_argument("--admin-email", required=True)
    create.set_defaults(run_command=_run_create_organisation)

    reset = commands.add_parser("reset-2fa", help="clear one member's 2FA")
    reset.add_argument("--org-code", required=True)
    reset.add_argument("--email", required=True)
    reset.set_defaults(run_command=_run_reset_two_factor)

    export_openapi = commands.add_parser("export-openapi", help="write the OpenAPI document")
    export_openapi.add_argument("output_path", type=Path)
    export_openapi.set_defaults(run_command=_run_export_openapi)
    return parser


def main() -> None:
    arguments = _build_parser().parse_args()
    try:
        arguments.run_command(arguments)
    except ValidationError as error:
        sys.exit(describe_validation_error(error))
    except OperationalError as error:
        sys.exit(f"MySQL at QUORATE_DATABASE_URL failed: {error.orig}")
    except ApiError as error:
        sys.exit(error.detail)
