"""Loads the demo organisation unless it exists, and prints its logins."""

import logging

from fastapi.testclient import TestClient
from sqlalchemy import select

from dev.demo.actions import set_clock
from dev.demo.current import load_current_work
from dev.demo.history import load_history
from dev.demo.organisation import LOGINS, MEMBERS, create_team
from quorate.app import create_app
from quorate.core.database import open_transaction
from quorate.organisations.models import Organisation


def is_demo_loaded() -> bool:
    with open_transaction() as session:
        return session.scalar(select(Organisation).filter_by(code=LOGINS["orgCode"])) is not None


def load_demo() -> None:
    logging.disable(logging.INFO)
    with TestClient(create_app()) as client:
        with set_clock(-30, 9):
            team = create_team(client)
        load_current_work(team, load_history(team))
    with open_transaction() as session:
        session.get_one(Organisation, team.priya.member.org_id).code = LOGINS["orgCode"]


def print_logins() -> None:
    print(f"Test logins: organisation code {LOGINS['orgCode']}, password {LOGINS['password']}")
    for _, email, role in MEMBERS:
        if email in LOGINS["emails"]:
            print(f"  {role:<10} {email}")


if not is_demo_loaded():
    load_demo()
print_logins()
