"""Organisations and signed-in members, written directly to the database."""

import secrets
from datetime import timedelta

from sqlalchemy import update

from quorate.auth.models import AuthSession
from quorate.auth.tokens import create_access_token
from quorate.core.clock import get_now
from quorate.core.database import open_transaction
from quorate.members.models import Member, Role
from quorate.organisations.models import Organisation

SESSION_LIFETIME = timedelta(days=36500)


class MemberClient:
    """Sends requests as one member. Each gets a new token, so tests can move the clock."""

    def __init__(self, client, member, session_id):
        self.client = client
        self.id = member.id
        self.org_id = member.org_id
        self.name = member.name
        self.email = member.email
        self.auth_uid = member.auth_uid
        self.session_id = session_id

    @property
    def access_token(self):
        return create_access_token(self.auth_uid, self.session_id)

    def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.access_token}", **(headers or {})}
        return self.client.request(method, path, headers=headers, **options)

    def get(self, path, **options):
        return self.request("GET", path, **options)

    def post(self, path, **options):
        return self.request("POST", path, **options)

    def put(self, path, **options):
        return self.request("PUT", path, **options)

    def patch(self, path, **options):
        return self.request("PATCH", path, **options)

    def delete(self, path, **options):
        return self.request("DELETE", path, **options)


class OrganisationFactory:
    def __init__(self, client):
        self.client = client
        self.code = f"org-{secrets.token_hex(6)}"
        organisation = Organisation(name="Harbour Freight", code=self.code)
        with open_transaction() as session:
            session.add(organisation)
        self.id = organisation.id

    def update(self, **values):
        with open_transaction() as session:
            session.execute(update(Organisation).filter_by(id=self.id).values(**values))

    def add_member(self, role="member", name="Ravi Menon", **values):
        values.setdefault("email", f"{secrets.token_hex(6)}@example.com")
        member = Member(org_id=self.id, name=name, role=Role(role), **values)
        with open_transaction() as session:
            session.add(member)
            session.flush()
            auth_session = AuthSession(member_id=member.id, expires_at=get_now() + SESSION_LIFETIME)
            session.add(auth_session)
        return MemberClient(self.client, member, auth_session.id)
