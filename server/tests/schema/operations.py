"""The operations of openapi.json, each with the valid request that the access test defines."""

import json
import re

from tests.access.test_route_access import OPENAPI_PATH, ROUTES

DOCUMENT = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))
PATH_PARAMETER = re.compile(r"{[^}]*}")

_ROUTE_BY_SIGNATURE = {route.signature: route for route in ROUTES}

OPERATION_LABELS = [
    f"{method.upper()} {path}" for path, methods in DOCUMENT["paths"].items() for method in methods
]


def build_valid_request(label, scenario):
    """Return the arguments of `send_request` with which `scenario.caller` succeeds."""
    route = _ROUTE_BY_SIGNATURE[PATH_PARAMETER.sub("{}", label)]
    method, path_template = route.signature.split()
    return {
        "method": method,
        "path": path_template.format(*(getattr(scenario, name) for name in route.path_ids.split())),
        "params": (route.params(scenario) if callable(route.params) else route.params) or {},
        "body": route.json(scenario) if callable(route.json) else route.json,
        "files": route.upload and {"file": route.upload()},
    }


def send_request(caller, method, path, params, body, files):
    """Send `body` as ASCII JSON, which can carry a lone surrogate. A server error is raised."""
    if files or body is None:
        return caller.request(method, path, params=params, files=files)
    headers = {"Content-Type": "application/json"}
    return caller.request(method, path, params=params, content=json.dumps(body), headers=headers)
