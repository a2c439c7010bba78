import pytest
import time_machine

from quorate.core.clock import get_now
from tests.support.accounts import MemberAccount


@pytest.fixture(autouse=True)
def clock(client):
    """A stopped clock, so that no TOTP step or lifetime ends during a test."""
    with time_machine.travel(get_now().replace(microsecond=0), tick=False) as traveller:
        yield traveller


@pytest.fixture
def account(organisation):
    return MemberAccount(organisation)


@pytest.fixture
def enrolled_account(account):
    account.enable_two_factor()
    return account
