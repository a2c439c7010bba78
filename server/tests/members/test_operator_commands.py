import secrets
import sys

import pytest

from quorate.cli import main
from tests.support.accounts import NEW_PASSWORD, MemberAccount, build_bearer_header


@pytest.fixture
def run_command(client, monkeypatch, capsys):
    def run_main(command, **options):
        flags = [f"--{name.replace('_', '-')}={value}" for name, value in options.items()]
        monkeypatch.setattr(sys, "argv", ["quorate", command, *flags])
        capsys.readouterr()
        main()
        return capsys.readouterr().out.strip()

    return run_main


def build_options(**overrides):
    return {
        "name": "Harbour Freight",
        "org_code": f"Org-{secrets.token_hex(6)}",
        "admin_name": "Anita Desai",
        "admin_email": "Anita@Example.com",
        **overrides,
    }


def test_printed_code_admits_first_admin_with_toggles_off(client, run_command):
    options = build_options()
    identifier = {"orgCode": options["org_code"], "email": "anita@example.com"}

    code = run_command("create-organisation", **options)
    client.post("/auth/reset", json={**identifier, "resetCode": code, "newPassword": NEW_PASSWORD})
    tokens = client.post("/auth/sign-in", json={**identifier, "password": NEW_PASSWORD}).json()

    me = client.get("/me", headers=build_bearer_header(tokens)).json()
    assert me["role"] == "admin"
    assert not any(me["organisation"][name] for name in ("aiEnabled", "require2fa", "maskScreens"))


def test_used_org_code_is_refused(organisation, run_command):
    with pytest.raises(SystemExit, match="is in use"):
        run_command("create-organisation", **build_options(org_code=organisation.code.upper()))


@pytest.mark.parametrize(("name", "value"), [("org_code", "two words"), ("admin_email", "anita")])
def test_invalid_option_is_named(run_command, name, value):
    with pytest.raises(SystemExit, match=name):
        run_command("create-organisation", **build_options(**{name: value}))


def test_operator_resets_two_factor(organisation, run_command):
    account = MemberAccount(organisation)
    account.enable_two_factor()

    run_command("reset-2fa", org_code=organisation.code.upper(), email=account.email)

    assert account.sign_in().json()["status"] == "signed_in"


def test_two_factor_reset_of_unknown_member_fails(organisation, run_command):
    with pytest.raises(SystemExit, match="No active member"):
        run_command("reset-2fa", org_code=organisation.code, email="nobody@example.com")
