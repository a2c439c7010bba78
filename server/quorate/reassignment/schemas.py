from quorate.core.schemas import RecordId, RequestBody, Schema


class OpenWork(Schema):
    """The unfinished tasks and unclosed risks on which a member holds a role."""

    task_count: int
    review_count: int
    risk_count: int


class Reassignment(RequestBody):
    successor_id: RecordId


class ReassignmentResult(Schema):
    remaining_work: OpenWork
    has_more: bool
    """The batch was full: repeat the request. If false, the successor cannot take the rest."""
