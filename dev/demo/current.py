"""Today and the coming weeks."""

from datetime import timedelta
from pathlib import Path

from dev.demo.actions import (
    LOAD_TIME,
    create_meeting,
    create_risk,
    create_task,
    get_instant,
    set_clock,
    transition_task,
)
from dev.demo.history import BOARD_LINK, BOARD_TITLE, History, get_board_members
from dev.demo.organisation import Team

SPOKEN_CLIP_DIRECTORY = Path(__file__).parents[2] / "e2e" / "fixtures"
TEAMS_LINK = "https://teams.microsoft.com/l/meetup-join/meridian"


def _load_meetings(team: Team, history: History) -> None:
    half_hour = LOAD_TIME.replace(minute=LOAD_TIME.minute // 30 * 30, second=0, microsecond=0)
    create_meeting(
        team.arjun,
        BOARD_TITLE,
        half_hour,
        60,
        get_board_members(team),
        agenda=["Last week's actions", "Generator test result", "Opening date"],
        link=BOARD_LINK,
        parentId=history.programme_id,
    )
    create_meeting(
        team.priya,
        "Dairy supplier price talks",
        half_hour + timedelta(hours=3),
        45,
        [team.arjun, team.farah],
        link=TEAMS_LINK,
    )
    create_meeting(
        team.arjun,
        "Shift lead interviews",
        get_instant(1, 10),
        120,
        [team.carmen, team.lakshmi],
        parentId=history.last_board_id,
    )
    create_meeting(
        team.priya,
        "Valencia citrus season plan",
        get_instant(1, 15.5),
        60,
        [team.arjun, team.carmen, team.tomas],
        agenda=["Volumes", "Shipping slots", "Customs agent", "Retail promotion"],
    )
    create_meeting(
        team.priya,
        "Quarterly food-safety review",
        get_instant(4, 11),
        90,
        [team.arjun, team.farah, team.sandeep, team.lakshmi],
        agenda=["Audit findings", "Recall drill", "Training records"],
        link=TEAMS_LINK,
    )


def _load_tasks(team: Team) -> None:
    budget_id = create_task(team.arjun, "Set next year's fleet budget", team.priya, 1, "high")
    transition_task(team.priya, budget_id, "start")
    for title, assignee, due_day_offset, priority in [
        ("Choose a customs agent", team.priya, 4, "medium"),
        ("Write the opening-week rota", team.arjun, 2, "high"),
        ("Book the recall drill", team.arjun, 12, "low"),
        ("Translate the retail price list", team.carmen, 2, "medium"),
        ("Renew the pest-control contract", team.lakshmi, 20, "low"),
    ]:
        creator = team.arjun if assignee is team.priya else team.priya
        create_task(creator, title, assignee, due_day_offset, priority)


def _load_risks(team: Team) -> None:
    for title, owner, probability, severity, status in [
        ("Port strike delays the citrus season", team.carmen, 2, 4, "monitoring"),
        ("Milk prices rise above the contract cap", team.priya, 4, 3, "identified"),
        ("Too few trained pickers at opening", team.lakshmi, 3, 3, "mitigating"),
        ("Label printer firmware is unsupported", team.tomas, 2, 1, "identified"),
        ("Landlord withdraws the site", team.farah, 1, 5, "closed"),
    ]:
        create_risk(team.arjun, title, owner, probability, severity, status=status)


def _upload_recording(team: Team, meeting_id: str) -> None:
    """The worker transcribes it once it starts."""
    clip_path = min(SPOKEN_CLIP_DIRECTORY.glob("*.wav"))
    team.arjun.send_request(
        "POST",
        "/recordings",
        params={"meetingId": meeting_id, "language": "en"},
        files={"file": (clip_path.name, clip_path.read_bytes())},
    )


def load_current_work(team: Team, history: History) -> None:
    with set_clock(-2, 9):
        _load_risks(team)
    with set_clock(-2, 16):
        _load_meetings(team, history)
        for actor in (team.priya, team.arjun, team.carmen):
            actor.send_request("POST", "/notifications/read-all")
    with set_clock(-1, 17):
        _load_tasks(team)
    _upload_recording(team, history.last_board_id)
