"""Valid requests in which one field has a value that generators seldom reach."""

import json
from base64 import urlsafe_b64encode

import pytest

from tests.schema.operations import DOCUMENT, OPERATION_LABELS, build_valid_request, send_request

LONE_SURROGATE = "a\ud800b"
# U+FDFA expands to 18 characters under NFKD.
TEXTS = [LONE_SURROGATE, "a\0b\r\n%_\\", "\u200b\u0301", "\ufdfa" * 200]
VALUES_BY_TYPE = {
    "integer": [10**30, -(2**63), float("nan")],
    "date": ["0001-01-01", "9999-12-31", "2200-12-31"],
    "date-time": ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2200-12-31T23:59Z"],
    "string": TEXTS,
    "array": [[text] for text in TEXTS],
}
CURSOR_PAYLOADS = [
    "[" * 2000,
    *(
        json.dumps([value] * (key_count - 1) + ["a"])
        for value in (10**30, float("nan"), "0001-01-01T00:00:00+23:59")
        for key_count in (2, 3)
    ),
]
CURSORS = [urlsafe_b64encode(payload.encode()).decode() for payload in CURSOR_PAYLOADS]


def resolve_schema(schema):
    schema = schema.get("anyOf", [schema])[0]
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return schema


def get_extreme_values(name, schema):
    schema = resolve_schema(schema)
    if name == "cursor":
        return CURSORS
    if name == "limit" or "enum" in schema:
        return []
    return VALUES_BY_TYPE.get(schema.get("format", schema["type"]), [])


def list_replacements(label):
    """Return each (request part, field name, value) to try on the operation `label`."""
    method, path = label.split()
    operation = DOCUMENT["paths"][path][method.lower()]
    replacements = [
        ("params", parameter["name"], value)
        for parameter in operation.get("parameters", [])
        if parameter["in"] == "query"
        for value in get_extreme_values(parameter["name"], parameter["schema"])
        if value != LONE_SURROGATE  # A URL cannot encode it.
    ]
    if content := operation.get("requestBody", {}).get("content", {}).get("application/json"):
        replacements += [
            ("body", name, value)
            for name, schema in resolve_schema(content["schema"])["properties"].items()
            for value in get_extreme_values(name, schema)
        ]
        replacements.append(("body", LONE_SURROGATE, 1))
    return replacements


@pytest.mark.parametrize("label", list(filter(list_replacements, OPERATION_LABELS)))
def test_extreme_value_causes_no_server_error(scenario, label):
    valid_request = build_valid_request(label, scenario)

    for part, name, value in list_replacements(label):
        request = {**valid_request, part: {**(valid_request[part] or {}), name: value}}
        assert send_request(scenario.caller, **request).status_code < 500, (name, value)


@pytest.mark.parametrize("record_id", ["%00", "%ED%A0%80", "%F0%9F%98%80", "a" * 5000])
def test_extreme_id_is_not_found(admin, record_id):
    assert admin.get(f"/tasks/{record_id}").status_code == 404


@pytest.mark.parametrize(
    "content",
    [b"[" * 100_000, b'{"locale": ' + b"9" * 100_000 + b"}", b'{"locale": "\xff"}', b"\xff\xfe{"],
    ids=["deep nesting", "long integer", "invalid UTF-8", "truncated UTF-16"],
)
def test_unparsable_json_is_refused(admin, content):
    response = admin.patch("/me", content=content, headers={"Content-Type": "application/json"})

    assert response.status_code in (400, 422)
