"""Every route of openapi.json, called by every kind of caller.

A new route needs a `Route` in its feature's file under `expectations/`.
"""

import json
import re
from importlib import import_module
from pathlib import Path
from pkgutil import iter_modules

import pytest

from tests.access import expectations
from tests.access.rules import OK, Access
from tests.access.scenario import CONFIDENTIAL_TEXT, Scenario, create_callers

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"

ROUTES = [
    route
    for module in iter_modules(expectations.__path__)
    for route in import_module(f"{expectations.__name__}.{module.name}").ROUTES
]


def get_signatures(openapi_document):
    return {
        f"{method.upper()} {re.sub(r'{[^}]+}', '{}', path)}"
        for path, operations in openapi_document["paths"].items()
        for method in operations
    }


def send_request(caller, route, scenario):
    method, path_template = route.signature.split()
    path = path_template.format(*(getattr(scenario, name) for name in route.path_ids.split()))
    options = {
        name: value(scenario) if callable(value) else value
        for name, value in {"json": route.json, "params": route.params}.items()
    }
    files = route.upload and {"file": route.upload()}
    return caller.request(method, path, files=files, **options)


def test_openapi_file_lists_the_served_routes(client):
    document = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))

    assert get_signatures(document) == get_signatures(client.app.openapi())


def test_every_route_has_an_expectation():
    document = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))

    assert {route.signature for route in ROUTES} == get_signatures(document)


@pytest.mark.parametrize("route", ROUTES, ids=lambda route: route.signature)
def test_route_answers_each_caller_as_expected(organisation, route):
    callers = create_callers(organisation)
    scenario = Scenario(organisation, callers)
    statuses = {}

    for caller_name, caller in callers.items():
        scenario.caller = scenario.author if caller_name == "no_token" else caller
        response = send_request(caller, route, scenario)
        statuses[caller_name] = OK if response.is_success else response.status_code
        if response.is_success and not route.signature.startswith("GET"):
            scenario = Scenario(organisation, callers)

    assert Access(**statuses) == route.access


@pytest.mark.parametrize(
    "route", [route for route in ROUTES if route.listed_id], ids=lambda route: route.signature
)
def test_list_hides_records_from_unauthorised_callers(organisation, route):
    callers = create_callers(organisation)
    scenario = Scenario(organisation, callers)
    getattr(scenario, route.listed_id)

    is_shown = {
        name: CONFIDENTIAL_TEXT in send_request(callers[name], route, scenario).text
        for name in ("admin", "unrelated_member", "other_organisation")
    }

    assert is_shown == {"admin": True, "unrelated_member": False, "other_organisation": False}
