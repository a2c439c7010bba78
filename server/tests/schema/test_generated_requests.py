"""Requests that Schemathesis generates. FUZZ_EXAMPLE_COUNT sets the number per operation."""

import os
from urllib.parse import quote

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st

from tests.schema.operations import (
    DOCUMENT,
    OPERATION_LABELS,
    PATH_PARAMETER,
    build_valid_request,
    send_request,
)

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "5"))
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)

SCENARIO_ID_BY_FIELD = {
    "actorId": "member_id",
    "assigneeId": "member_id",
    "ids": "task_id",
    "meetingId": "meeting_id",
    "ownerId": "member_id",
    "parentId": "future_meeting_id",
    "parentTaskId": "task_id",
    "participantIds": "member_id",
    "reviewerId": "invitee_id",
    "successorId": "invitee_id",
    "summaryItemId": "summary_item_id",
}


def insert_real_ids(values, scenario):
    if not isinstance(values, dict):
        return values
    values = dict(values)
    for name in values.keys() & SCENARIO_ID_BY_FIELD.keys():
        record_id = getattr(scenario, SCENARIO_ID_BY_FIELD[name])
        values[name] = [record_id] if isinstance(values[name], list) else record_id
    return values


@pytest.mark.parametrize("label", OPERATION_LABELS)
def test_generated_request_causes_no_server_error(scenario, label):
    method, path_template = label.split()
    operation = SCHEMA[path_template][method]
    valid_request = build_valid_request(label, scenario)
    cases = st.one_of(operation.as_strategy(mode) for mode in schemathesis.GenerationMode)

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(case=cases, has_real_ids=st.sampled_from([True, True, True, False]))
    def check_case(case, has_real_ids):
        body = case.body if isinstance(case.body, dict | list | str | int | float) else None
        request = {**valid_request, "params": dict(case.query or {}), "body": body}
        if has_real_ids:
            request["params"] = insert_real_ids(request["params"], scenario)
            request["body"] = insert_real_ids(body, scenario)
        else:
            request["path"] = PATH_PARAMETER.sub(
                lambda match: quote(str(case.path_parameters[match[0][1:-1]]), safe=""),
                path_template,
            )

        assert send_request(scenario.caller, **request).status_code < 500

    check_case()
