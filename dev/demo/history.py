"""The past three weeks of a food distributor that is opening a cold store."""

from dataclasses import dataclass

from dev.demo.actions import (
    attach_file,
    create_meeting,
    create_risk,
    create_task,
    get_instant,
    record_outcomes,
    set_clock,
    transition_task,
)
from dev.demo.organisation import Actor, Team

BOARD_TITLE = "Operations board"
BOARD_LINK = "https://meet.google.com/mer-idia-nfd"


@dataclass(frozen=True)
class History:
    programme_id: str
    last_board_id: str


def get_board_members(team: Team) -> list[Actor]:
    return [team.priya, team.carmen, team.sandeep, team.farah, team.tomas, team.lakshmi]


def _load_programme_launch(team: Team) -> str:
    with set_clock(-24, 11):
        meeting_id = create_meeting(
            team.arjun,
            "Hosur cold store: programme launch",
            get_instant(-21, 10),
            90,
            get_board_members(team),
            agenda=["Business case", "Site and lease", "Programme roles"],
        )
    with set_clock(-21, 11.5):
        record_outcomes(
            team.arjun,
            meeting_id,
            minutes_html=(
                "<h2>Business case</h2><p>Spoilage on the southern routes cost <b>4.1% of "
                "revenue</b> last year. A cold store at Hosur pays back in 30 months.</p>"
                "<h2>Site and lease</h2><ul><li>Two sites were surveyed.</li>"
                "<li>Only the ring-road site has a three-phase supply.</li></ul>"
            ),
            decisions=["Lease the ring-road site for seven years", "Sandeep leads the programme"],
        )
        lease_id = create_task(
            team.arjun, "Sign the site lease", team.farah, -15, "high", meetingId=meeting_id
        )
        create_risk(
            team.arjun,
            "Food-safety licence arrives after opening day",
            team.farah,
            3,
            4,
            status="monitoring",
            mitigation="File early and book the inspection with the application.",
            contingency="Serve the southern routes from Bengaluru until the licence is issued.",
            meetingId=meeting_id,
        )
        team.arjun.post(f"/meetings/{meeting_id}/complete")
        team.arjun.post(f"/meetings/{meeting_id}/minutes/approve", version=1)
    with set_clock(-16, 15):
        transition_task(team.farah, lease_id, "start", "complete")
    return meeting_id


def _load_generator_work(team: Team, meeting_id: str) -> None:
    with set_clock(-7, 11.1):
        task_id = create_task(
            team.arjun,
            "Commission the standby generator",
            team.sandeep,
            3,
            "critical",
            description="Run all three chambers on the generator for four hours and log the "
            "temperature every 15 minutes.",
            reviewerId=team.priya.id,
            meetingId=meeting_id,
        )
        risk_id = create_risk(
            team.arjun,
            "A power cut spoils the first stock",
            team.sandeep,
            3,
            5,
            status="mitigating",
            mitigation="Prove the generator under full load before any stock arrives.",
            contingency="Keep two refrigerated lorries on call for the first month.",
            meetingId=meeting_id,
        )
    with set_clock(-3, 14):
        transition_task(team.sandeep, task_id, "start")
        for title in ("Arrange the diesel contract", "Run the four-hour load test"):
            subtask_id = create_task(
                team.sandeep, title, team.sandeep, -1, "high", parentTaskId=task_id
            )
            transition_task(team.sandeep, subtask_id, "start", "complete")
        team.sandeep.patch(f"/risks/{risk_id}", probability=4)
        log = "minute,chamber,celsius\n0,A,-18.2\n120,A,-18.0\n240,A,-17.9\n"
        attach_file(team.sandeep, "task", task_id, "Load test temperatures.csv", log)
        team.sandeep.post(
            f"/tasks/{task_id}/comments", body="All chambers held below −17 °C. Log attached."
        )
        transition_task(team.sandeep, task_id, "submit")


def _load_last_board(team: Team, programme_id: str) -> str:
    with set_clock(-10, 9):
        meeting_id = create_meeting(
            team.arjun,
            BOARD_TITLE,
            get_instant(-7, 10),
            60,
            get_board_members(team),
            agenda=["Fit-out progress", "Power supply", "Hiring"],
            link=BOARD_LINK,
            parentId=programme_id,
        )
    with set_clock(-7, 11):
        record_outcomes(
            team.arjun,
            meeting_id,
            minutes_html=(
                "<h2>Fit-out progress</h2><p>Racking is in place in two of three chambers.</p>"
                "<h2>Power supply</h2><p>The grid failed <b>twice</b> last week. No stock moves "
                "in until the generator is proven.</p><h2>Hiring</h2>"
                "<ol><li>Shift leads first</li><li>Then eight pickers</li></ol>"
            ),
            decisions=["No stock moves in before the generator test", "Hire two shift leads now"],
            discussion_points=["Night deliveries may need a permit from the estate"],
            absentees=[team.tomas],
        )
        for title, assignee, due_day_offset, priority in [
            ("Approve the insurance schedule", team.priya, -2, "critical"),
            ("Agree night delivery hours with the estate", team.arjun, -1, "medium"),
            ("Advertise the shift lead roles", team.carmen, -3, "high"),
            ("Order the remaining racking", team.tomas, 5, "medium"),
        ]:
            create_task(team.arjun, title, assignee, due_day_offset, priority, meetingId=meeting_id)
    _load_generator_work(team, meeting_id)
    return meeting_id


def load_history(team: Team) -> History:
    programme_id = _load_programme_launch(team)
    return History(programme_id, _load_last_board(team, programme_id))
