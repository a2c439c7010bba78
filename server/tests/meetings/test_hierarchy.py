from graphlib import TopologicalSorter

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from quorate.meetings.models import Meeting
from quorate.risks.models import Risk
from quorate.tasks.models import Task
from tests.support.database import load_rows, run_concurrently
from tests.support.meetings import (
    build_meeting_body,
    create_meeting,
    insert_meeting_chain,
    insert_meeting_risk,
    insert_meeting_task,
)
from tests.support.organisations import OrganisationFactory

MEETING_COUNT = 5

meeting_indexes = st.integers(0, MEETING_COUNT - 1)
operations = st.tuples(
    st.sampled_from(["link", "link", "link", "link", "unlink", "delete"]),
    meeting_indexes,
    meeting_indexes,
)


def set_parent(actor, meeting_id, parent_id):
    return actor.patch(f"/meetings/{meeting_id}", json={"parentId": parent_id})


def test_meeting_cannot_be_its_own_parent(organiser):
    meeting_id = create_meeting(organiser)["id"]

    response = set_parent(organiser, meeting_id, meeting_id)

    assert response.json()["fields"] == {"parentId": "parent_cycle"}


def test_cycle_through_1100_meetings_is_refused(organiser):
    meeting_ids = insert_meeting_chain(organiser, 1100)

    response = set_parent(organiser, meeting_ids[0], meeting_ids[-1])

    assert response.json()["fields"] == {"parentId": "parent_cycle"}


def test_parent_of_another_organisation_is_unknown(organiser, external_admin):
    body = build_meeting_body(parentId=create_meeting(external_admin)["id"])

    assert organiser.post("/meetings", json=body).json()["fields"] == {"parentId": "not_found"}


def test_concurrent_links_cannot_close_a_cycle(organiser):
    first_chain, second_chain = (insert_meeting_chain(organiser, 2) for _ in range(2))

    responses = run_concurrently(
        lambda: set_parent(organiser, first_chain[0], second_chain[-1]),
        lambda: set_parent(organiser, second_chain[0], first_chain[-1]),
    )

    assert sorted(response.status_code for response in responses) == [200, 422]


@seed(4)
@settings(max_examples=12, deadline=None, database=None, suppress_health_check=list(HealthCheck))
@given(sequence=st.lists(operations, min_size=6, max_size=14))
def test_parent_changes_and_deletions_make_no_cycle_and_lose_no_task_or_risk(client, sequence):
    organiser = OrganisationFactory(client).add_member("organiser")
    meeting_ids = insert_meeting_chain(organiser, MEETING_COUNT)
    for meeting_id in meeting_ids:
        insert_meeting_task({"id": meeting_id, "createdBy": organiser.id}, organiser)
        insert_meeting_risk({"id": meeting_id, "createdBy": organiser.id}, organiser)

    for operation, index, parent_index in sequence:
        if operation == "delete":
            organiser.delete(f"/meetings/{meeting_ids[index]}")
        else:
            parent_id = meeting_ids[parent_index] if operation == "link" else None
            set_parent(organiser, meeting_ids[index], parent_id)
        parents = {row.id: [row.parent_id] for row in load_rows(Meeting, org_id=organiser.org_id)}
        TopologicalSorter(parents).prepare()  # Raises CycleError for a cycle.

    expected_links = [meeting_id if meeting_id in parents else None for meeting_id in meeting_ids]
    for model in (Task, Risk):
        rows = sorted(load_rows(model, org_id=organiser.org_id), key=lambda row: row.id)
        assert [row.meeting_id for row in rows] == expected_links
