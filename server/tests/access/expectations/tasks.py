from tests.access.rules import (
    OWN_ORGANISERS,
    RECORD_ORGANISERS,
    RECORD_VIEWERS,
    SIGNED_IN,
    Route,
)


def build_task_body(scenario):
    return {
        "title": "Send the report",
        "assigneeId": scenario.member_id,
        "dueDate": "2027-03-09",
        "priority": "low",
    }


ROUTES = [
    Route("GET /tasks", SIGNED_IN, params={"filter": "all"}, listed_id="task_id"),
    Route("POST /tasks", OWN_ORGANISERS, json=build_task_body),
    Route(
        "POST /tasks",
        RECORD_VIEWERS._replace(unrelated_member=422, other_organisation=422),
        json=lambda scenario: {**build_task_body(scenario), "parentTaskId": scenario.task_id},
    ),
    Route("GET /tasks/{}", RECORD_VIEWERS, "task_id"),
    Route("PATCH /tasks/{}", RECORD_ORGANISERS, "task_id", json={"title": "Renamed"}),
    Route("POST /tasks/{}/transitions", RECORD_VIEWERS, "task_id", json={"action": "start"}),
    Route("GET /tasks/{}/comments", RECORD_VIEWERS, "task_id"),
    Route("POST /tasks/{}/comments", RECORD_VIEWERS, "task_id", json={"body": "Started"}),
]
