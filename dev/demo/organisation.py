"""The demo's members, and clients that act as them through the API."""

import json
import secrets
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from fastapi.testclient import TestClient

from quorate.auth.passwords import hash_password
from quorate.auth.sessions import start_session
from quorate.core.database import open_transaction
from quorate.members.models import Member, Role
from quorate.organisations.models import Organisation

LOGINS = json.loads(Path(__file__).with_name("logins.json").read_text())

MEMBERS = [
    ("Priya Iyer", "priya.iyer@example.com", Role.ADMIN),
    ("Arjun Hegde", "arjun.hegde@example.com", Role.ORGANISER),
    ("Carmen Ortega", "carmen.ortega@example.com", Role.MEMBER),
    ("Sandeep Varma", "sandeep.varma@example.com", Role.MEMBER),
    ("Farah Siddiqui", "farah.siddiqui@example.com", Role.MEMBER),
    ("Tomás Ibáñez", "tomas.ibanez@example.com", Role.MEMBER),
    ("Lakshmi Gowda", "lakshmi.gowda@example.com", Role.MEMBER),
]


@dataclass(frozen=True)
class Actor:
    client: TestClient
    member: Member

    @property
    def id(self) -> str:
        return self.member.id

    def send_request(self, method: str, path: str, **options: Any) -> dict[str, Any]:
        # The loader moves the clock by weeks, so a token from an earlier step may have expired.
        with open_transaction() as session:
            tokens = start_session(session, self.member)
        headers = {"Authorization": f"Bearer {tokens.access_token}"}
        response = self.client.request(method, path, headers=headers, **options)
        if not response.is_success:
            raise RuntimeError(f"{method} {path} answered {response.status_code}: {response.text}")
        body: dict[str, Any] = response.json() if response.content else {}
        return body

    def post(self, path: str, **body: Any) -> dict[str, Any]:
        return self.send_request("POST", path, json=body)

    def patch(self, path: str, **body: Any) -> dict[str, Any]:
        return self.send_request("PATCH", path, json=body)


@dataclass(frozen=True)
class Team:
    priya: Actor
    arjun: Actor
    carmen: Actor
    sandeep: Actor
    farah: Actor
    tomas: Actor
    lakshmi: Actor


def create_team(client: TestClient) -> Team:
    """Create the organisation under a temporary code, so that an interrupted load is not used."""
    organisation = Organisation(
        name="Meridian Foods", code=f"loading-{secrets.token_hex(4)}", ai_enabled=True
    )
    password_hash = hash_password(LOGINS["password"])
    members = [
        Member(
            organisation=organisation,
            name=name,
            email=email,
            role=role,
            password_hash=password_hash,
        )
        for name, email, role in MEMBERS
    ]
    with open_transaction() as session:
        session.add_all(members)
    return Team(*(Actor(client, member) for member in members))
