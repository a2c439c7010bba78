from quorate.core.schemas import Schema
from quorate.meetings.schemas import MeetingHeader
from quorate.members.schemas import MemberReference
from quorate.risks.models import RiskLevel, RiskStatus
from quorate.tasks.models import TaskStatus


class ConnectedDecision(Schema):
    id: str
    text: str


class ConnectedTask(Schema):
    id: str
    title: str
    status: TaskStatus
    assignee: MemberReference


class ConnectedRisk(Schema):
    id: str
    title: str
    status: RiskStatus
    score: int
    risk_level: RiskLevel


class ConnectedMeeting(MeetingHeader):
    decisions: list[ConnectedDecision]
    tasks: list[ConnectedTask]
    risks: list[ConnectedRisk]


class ConnectedNode(Schema):
    depth: int
    meeting: ConnectedMeeting | None
    """Null for a restricted meeting: one that the caller may not see, between visible ones."""


class ConnectedView(Schema):
    nodes: list[ConnectedNode]
    """The tree in pre-order, with siblings by start."""
    truncated: bool
    """The tree has more meetings that the caller may see."""
    decision_count: int
    open_task_count: int
    open_risk_count: int
