from tests.access.rules import (
    RECORD_ORGANISERS,
    RECORD_VIEWERS,
    Route,
)
from tests.access.scenario import build_text_file

PARENT_VIEWERS = RECORD_VIEWERS._replace(unrelated_member=422, other_organisation=422)

ROUTES = [
    Route("GET /meetings/{}/attachments", RECORD_VIEWERS, "meeting_id"),
    Route("GET /tasks/{}/attachments", RECORD_VIEWERS, "task_id"),
    Route(
        "POST /attachments",
        PARENT_VIEWERS,
        params=lambda scenario: {"parentType": "meeting", "parentId": scenario.meeting_id},
        upload=build_text_file,
    ),
    Route(
        "POST /attachments",
        PARENT_VIEWERS,
        params=lambda scenario: {"parentType": "task", "parentId": scenario.task_id},
        upload=build_text_file,
    ),
    Route("GET /attachments/{}/content", RECORD_VIEWERS, "attachment_id"),
    Route("DELETE /attachments/{}", RECORD_ORGANISERS, "attachment_id"),
]
