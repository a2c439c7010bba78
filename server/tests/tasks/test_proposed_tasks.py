import pytest

from quorate.recordings.models import SummaryItem
from quorate.tasks.models import Task
from tests.recordings.factories import insert_summary_item
from tests.support.database import load_rows, run_concurrently
from tests.support.tasks import create_task, insert_task_meeting, post_task


@pytest.fixture
def item(organisation, organiser, member):
    organisation.update(ai_enabled=True)
    return insert_summary_item(insert_task_meeting(organiser, member), organiser, "task")


def test_task_confirms_its_proposal_and_links_to_the_meeting(organiser, member, item):
    task = create_task(organiser, member, summaryItemId=item.id)
    [stored_item] = load_rows(SummaryItem, id=item.id)
    assert (stored_item.state, stored_item.record_id) == ("confirmed", task["id"])
    assert task["meetingId"] == item.meeting_id


def test_concurrent_confirmations_make_one_task(admin, organiser, member, item):
    run_concurrently(
        lambda: create_task(organiser, member, summaryItemId=item.id),
        lambda: create_task(admin, member, summaryItemId=item.id),
    )
    assert len(load_rows(Task, org_id=member.org_id)) == 1


def test_refused_task_leaves_the_proposal_unconfirmed(organiser, member, item):
    response = post_task(organiser, member, summaryItemId=item.id, reviewerId=member.id)
    assert response.status_code == 422
    assert load_rows(SummaryItem, id=item.id)[0].state == "proposed"


def test_participant_cannot_confirm_a_proposal(member, item):
    assert post_task(member, member, summaryItemId=item.id).status_code == 403


def test_hidden_proposal_and_proposed_decision_are_not_found(organiser, external_admin, item):
    external_item = insert_summary_item(insert_task_meeting(external_admin), external_admin, "task")
    decision_item = insert_summary_item(item.meeting_id, organiser, "decision")
    for item_id in (external_item.id, decision_item.id):
        response = post_task(organiser, organiser, summaryItemId=item_id)
        assert response.json()["fields"] == {"summaryItemId": "not_found"}


def test_proposal_is_refused_while_ai_is_off(organisation, organiser, item):
    organisation.update(ai_enabled=False)
    assert post_task(organiser, organiser, summaryItemId=item.id).json()["code"] == "ai_disabled"
