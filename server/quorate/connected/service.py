"""The connected view: a meeting's tree with the decisions, tasks and risks of each meeting."""

from sqlalchemy.orm import Session

from quorate.connected.schemas import (
    ConnectedDecision,
    ConnectedMeeting,
    ConnectedNode,
    ConnectedRisk,
    ConnectedTask,
    ConnectedView,
)
from quorate.connected.tree import TreeNode, select_shown_nodes
from quorate.core.errors import NotFoundError
from quorate.core.lookup import get_record
from quorate.decisions.access import select_visible_outcomes
from quorate.decisions.models import Decision
from quorate.meetings.access import select_visible_meeting_ids, select_visible_meetings
from quorate.meetings.hierarchy import select_connected_meetings
from quorate.meetings.models import Meeting
from quorate.meetings.schemas import MeetingHeader
from quorate.members.models import Member
from quorate.members.schemas import MemberReference
from quorate.risks.access import select_visible_risks
from quorate.risks.models import Risk, RiskStatus
from quorate.tasks.access import select_visible_tasks
from quorate.tasks.models import UNFINISHED_STATUSES, Task


def _load_tree(session: Session, viewer: Member, meeting_id: str) -> dict[str, TreeNode]:
    is_visible = Meeting.id.in_(select_visible_meeting_ids(viewer))
    statement = select_connected_meetings(meeting_id).with_only_columns(
        Meeting.id, Meeting.parent_id, Meeting.start, is_visible
    )
    return {row.id: TreeNode(*row) for row in session.execute(statement)}


def _load_meetings(
    session: Session, viewer: Member, meeting_ids: list[str]
) -> dict[str | None, ConnectedMeeting]:
    meetings: dict[str | None, ConnectedMeeting] = {
        meeting.id: ConnectedMeeting(
            **dict(MeetingHeader.model_validate(meeting)), decisions=[], tasks=[], risks=[]
        )
        for meeting in session.scalars(
            select_visible_meetings(viewer).where(Meeting.id.in_(meeting_ids))
        )
    }
    for decision in session.scalars(
        select_visible_outcomes(viewer, Decision)
        .where(Decision.meeting_id.in_(meetings))
        .order_by(Decision.id)
    ):
        meetings[decision.meeting_id].decisions.append(ConnectedDecision.model_validate(decision))
    for task, assignee in session.execute(
        select_visible_tasks(viewer)
        .add_columns(Member)
        .join(Member, Member.id == Task.assignee_id)
        .where(Task.meeting_id.in_(meetings))
        .order_by(Task.id)
    ):
        reference = MemberReference.model_validate(assignee)
        meetings[task.meeting_id].tasks.append(
            ConnectedTask(id=task.id, title=task.title, status=task.status, assignee=reference)
        )
    for risk in session.scalars(
        select_visible_risks(viewer)
        .where(Risk.meeting_id.in_(meetings))
        .order_by(Risk.score.desc(), Risk.id)
    ):
        meetings[risk.meeting_id].risks.append(ConnectedRisk.model_validate(risk))
    return meetings


def get_connected_view(session: Session, viewer: Member, meeting_id: str) -> ConnectedView:
    opened = get_record(session, select_visible_meetings(viewer), meeting_id)
    tree = _load_tree(session, viewer, opened.id)
    # A concurrent request may have deleted or hidden the meeting since the first query.
    if opened.id not in tree or not tree[opened.id].is_visible:
        raise NotFoundError(Meeting.__name__)
    shown_nodes = select_shown_nodes(tree, opened.id)
    meetings = _load_meetings(session, viewer, [node.id for node, _depth in shown_nodes])
    tasks = [task for meeting in meetings.values() for task in meeting.tasks]
    risks = [risk for meeting in meetings.values() for risk in meeting.risks]
    return ConnectedView(
        nodes=[
            ConnectedNode(depth=depth, meeting=meetings.get(node.id)) for node, depth in shown_nodes
        ],
        truncated=len(meetings) < sum(node.is_visible for node in tree.values()),
        decision_count=sum(len(meeting.decisions) for meeting in meetings.values()),
        open_task_count=sum(task.status in UNFINISHED_STATUSES for task in tasks),
        open_risk_count=sum(risk.status != RiskStatus.CLOSED for risk in risks),
    )
