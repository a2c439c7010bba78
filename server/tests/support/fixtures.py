"""Fixtures for tests through HTTP. Each test has organisations of its own."""

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete

from quorate.app import create_app
from quorate.core.database import open_transaction
from quorate.jobs.models import Job
from tests.support.organisations import OrganisationFactory


@pytest.fixture(scope="session")
def client(environment):
    """Sends requests without a token."""
    with TestClient(create_app()) as test_client:
        yield test_client


@pytest.fixture
def organisation(client):
    with open_transaction() as session:
        session.execute(delete(Job))
    return OrganisationFactory(client)


@pytest.fixture
def admin(organisation):
    return organisation.add_member("admin", "Anita Desai")


@pytest.fixture
def organiser(organisation):
    return organisation.add_member("organiser", "Oscar Ruiz")


@pytest.fixture
def member(organisation):
    return organisation.add_member("member", "Meera Nair")


@pytest.fixture
def other_member(organisation):
    return organisation.add_member("member", "Nikhil Shetty")


@pytest.fixture
def external_admin(client):
    """An admin of another organisation."""
    return OrganisationFactory(client).add_member("admin", "Elena Vidal")


@pytest.fixture
def mail_sink(smtp_server):
    smtp_server.handler.messages.clear()
    return smtp_server.handler
