"""The API calls that create the demo's records. Days are counted from today."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any

import time_machine

from dev.demo.organisation import Actor

LOAD_TIME = datetime.now().astimezone()


def get_instant(day_offset: int, hour: float) -> datetime:
    midnight = LOAD_TIME.replace(hour=0, minute=0, second=0, microsecond=0)
    return midnight + timedelta(days=day_offset, hours=hour)


def set_clock(day_offset: int, hour: float) -> time_machine.travel:
    return time_machine.travel(get_instant(day_offset, hour))


def create_meeting(
    organiser: Actor,
    title: str,
    start: datetime,
    duration_minutes: int,
    participants: Sequence[Actor],
    **fields: Any,
) -> str:
    meeting = organiser.post(
        "/meetings",
        title=title,
        start=start.isoformat(),
        end=(start + timedelta(minutes=duration_minutes)).isoformat(),
        participantIds=[participant.id for participant in participants],
        **fields,
    )
    return str(meeting["id"])


def record_outcomes(
    organiser: Actor,
    meeting_id: str,
    *,
    minutes_html: str,
    decisions: Sequence[str],
    discussion_points: Sequence[str] = (),
    absentees: Sequence[Actor] = (),
) -> None:
    path = f"/meetings/{meeting_id}"
    absent_ids = {absentee.id for absentee in absentees}
    for participant in organiser.send_request("GET", path)["participants"]:
        attendance = "absent" if participant["memberId"] in absent_ids else "present"
        organiser.patch(f"{path}/participants/{participant['memberId']}", attendance=attendance)
    organiser.send_request("PUT", f"{path}/minutes", json={"html": minutes_html, "version": 0})
    for text in decisions:
        organiser.post(f"{path}/decisions", text=text)
    for text in discussion_points:
        organiser.post(f"{path}/discussion-points", text=text)


def create_task(
    creator: Actor, title: str, assignee: Actor, due_day_offset: int, priority: str, **fields: Any
) -> str:
    due_date = get_instant(due_day_offset, 0).date().isoformat()
    task = creator.post(
        "/tasks", title=title, assigneeId=assignee.id, dueDate=due_date, priority=priority, **fields
    )
    return str(task["id"])


def transition_task(actor: Actor, task_id: str, *actions: str) -> None:
    for action in actions:
        actor.post(f"/tasks/{task_id}/transitions", action=action)


def create_risk(
    creator: Actor, title: str, owner: Actor, probability: int, severity: int, **fields: Any
) -> str:
    risk = creator.post(
        "/risks",
        title=title,
        ownerId=owner.id,
        probability=probability,
        severity=severity,
        **fields,
    )
    return str(risk["id"])


def attach_file(actor: Actor, parent_type: str, parent_id: str, name: str, content: str) -> None:
    actor.send_request(
        "POST",
        "/attachments",
        params={"parentType": parent_type, "parentId": parent_id},
        files={"file": (name, content.encode())},
    )
