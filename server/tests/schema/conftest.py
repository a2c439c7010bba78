import pytest

from tests.access.scenario import Scenario, create_callers


@pytest.fixture
def scenario(organisation):
    """Records of every kind, with an admin as the caller."""
    scenario = Scenario(organisation, create_callers(organisation))
    scenario.caller = scenario.admin
    return scenario
