"""Query counts of the lists that span features. Each feature tests those of its own lists."""

import pytest

from quorate.approvals.models import Approval
from quorate.attachments.models import Attachment
from quorate.audit.models import AuditEvent
from quorate.core.database import open_transaction
from quorate.decisions.models import DiscussionPoint
from quorate.members.models import Member
from quorate.risks.models import Risk
from tests.support.database import count_queries
from tests.support.meetings import create_meeting
from tests.support.risks import create_risk
from tests.support.tasks import build_task, insert_task


@pytest.fixture
def ids(admin, member):
    earlier_id = create_meeting(admin, member, start_hours=-48)["id"]
    return {
        "earlier": earlier_id,
        "meeting": create_meeting(admin, member, parentId=earlier_id)["id"],
        "task": insert_task(member),
        "risk": create_risk(admin, member)["id"],
    }


def build_approval(ids, author):
    return Approval(meeting_id=ids["meeting"], approved_by=author, minutes_version=0, content={})


def build_discussion_point(ids, author):
    return DiscussionPoint(meeting_id=ids["meeting"], created_by_id=author.id, text="Costs")


def build_attachment(ids, author):
    return Attachment(
        task_id=ids["task"], uploader=author, file_ref="a", name="a", size_bytes=1, mime="text/csv"
    )


def build_earlier_task(ids, author):
    return build_task(author, meeting_id=ids["earlier"])


def build_earlier_risk(ids, author):
    return Risk(
        org_id=author.org_id,
        created_by_id=author.id,
        owner=author,
        meeting_id=ids["earlier"],
        title="Late funding",
        probability=1,
        severity=1,
    )


def create_event_builder(subject_type):
    return lambda ids, author: AuditEvent(
        org_id=author.org_id,
        actor_id=author.id,
        subject_type=subject_type,
        subject_id=ids[subject_type],
        subject_title="Budget",
        action="updated",
        changes={"meetingId": {"old": None, "new": ids["earlier"]}},
    )


def insert_rows_by_distinct_authors(org_id, ids, build_row, indexes):
    with open_transaction() as session:
        authors = [
            Member(org_id=org_id, name="Author", email=f"author{index}@example.com", role="member")
            for index in indexes
        ]
        session.add_all(authors)
        session.flush()
        session.add_all([build_row(ids, author) for author in authors])


ROW_BUILDER_BY_PATH = {
    "/meetings/{meeting}/approvals": build_approval,
    "/meetings/{meeting}/discussion-points": build_discussion_point,
    "/meetings/{meeting}/carried-over/tasks": build_earlier_task,
    "/meetings/{meeting}/carried-over/risks": build_earlier_risk,
    "/meetings/{meeting}/history": create_event_builder("meeting"),
    "/tasks/{task}/history": create_event_builder("task"),
    "/risks/{risk}/history": create_event_builder("risk"),
    "/tasks/{task}/attachments": build_attachment,
    "/exports/tasks": build_earlier_task,
    "/exports/risks": build_earlier_risk,
    "/exports/audit-events": create_event_builder("task"),
    "/dashboard": build_earlier_task,
}


@pytest.mark.parametrize("path", ROW_BUILDER_BY_PATH)
def test_query_count_is_equal_at_1_and_50_rows(admin, ids, path):
    url, build_row = path.format(**ids), ROW_BUILDER_BY_PATH[path]
    insert_rows_by_distinct_authors(admin.org_id, ids, build_row, range(1))
    single_row_count = count_queries(lambda: admin.get(url))

    insert_rows_by_distinct_authors(admin.org_id, ids, build_row, range(1, 50))

    assert count_queries(lambda: admin.get(url)) == single_row_count
