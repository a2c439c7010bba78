"""A test that expects no event sends a later one to the same socket and asserts that it is next."""

import pytest
from sqlalchemy import delete, update
from starlette.websockets import WebSocketDisconnect

from quorate.auth.models import AuthSession
from quorate.core.database import open_transaction
from quorate.events.service import publish_session_check
from quorate.members.models import Member, Role
from tests.support.events import open_socket
from tests.support.meetings import create_meeting
from tests.support.risks import create_risk
from tests.support.tasks import create_task


def execute_with_session_check(statement, member):
    with open_transaction() as session:
        session.execute(statement)
        publish_session_check(session, session.get(Member, member.id))


def test_viewer_receives_change(organiser, member):
    with open_socket(member) as socket:
        risk = create_risk(organiser, member)

        assert socket.receive_json() == {"type": "risk", "id": risk["id"], "evicted": False}


def test_organiser_receives_every_change(organiser, admin, member):
    with open_socket(admin) as socket:
        risk = create_risk(organiser, member)

        assert socket.receive_json()["id"] == risk["id"]


def test_member_without_access_receives_nothing(organiser, member, other_member):
    with open_socket(member) as socket:
        create_risk(organiser, other_member)
        later_risk = create_risk(organiser, member)

        assert socket.receive_json()["id"] == later_risk["id"]


def test_other_organisation_receives_nothing(organiser, external_admin):
    with open_socket(external_admin) as socket:
        create_risk(organiser, organiser)
        later_risk = create_risk(external_admin, external_admin)

        assert socket.receive_json()["id"] == later_risk["id"]


def test_lost_access_sends_eviction(organiser, member, other_member):
    risk = create_risk(organiser, member)
    with open_socket(member) as socket:
        organiser.patch(f"/risks/{risk['id']}", json={"ownerId": other_member.id})

        assert socket.receive_json() == {"type": "risk", "id": risk["id"], "evicted": True}


def test_deletion_sends_eviction(organiser, member):
    risk = create_risk(organiser, member)
    with open_socket(member) as socket:
        organiser.delete(f"/risks/{risk['id']}")

        assert socket.receive_json()["evicted"] is True


def test_demoted_organiser_stops_receiving_changes(admin, organiser):
    with open_socket(organiser) as socket:
        demotion = update(Member).filter_by(id=organiser.id).values(role=Role.MEMBER)
        execute_with_session_check(demotion, organiser)
        create_risk(admin, admin)
        later_risk = create_risk(admin, organiser)

        assert socket.receive_json()["id"] == later_risk["id"]


def test_socket_closes_when_session_ends(member):
    with open_socket(member) as socket:
        execute_with_session_check(delete(AuthSession).filter_by(id=member.session_id), member)

        with pytest.raises(WebSocketDisconnect, check=lambda error: error.code == 4401):
            socket.receive_json()


@pytest.mark.parametrize("message", ['{"accessToken": "invalid"}', "[]", "not JSON"])
def test_invalid_first_message_closes_socket(client, message):
    with client.websocket_connect("/events") as socket:
        socket.send_text(message)

        with pytest.raises(WebSocketDisconnect, check=lambda error: error.code == 4401):
            socket.receive_json()


def test_request_without_upgrade_gets_426(member):
    response = member.client.get("/events")

    assert (response.status_code, response.json()["code"]) == (426, "upgrade_required")


def find_evictions(member, ids):
    return member.post("/events/evictions", json={"ids": ids})


@pytest.mark.parametrize("create_record", [create_meeting, create_task, create_risk])
def test_eviction_check_returns_hidden_and_unknown_ids_alike(organiser, member, create_record):
    visible_id = create_record(organiser, member)["id"]
    hidden_id = create_record(organiser, organiser)["id"]
    unknown_id = "f" * 32

    response = find_evictions(member, [visible_id, hidden_id, unknown_id])

    assert response.json() == {"ids": [hidden_id, unknown_id]}


def test_eviction_check_is_scoped_to_organisation(organiser, external_admin):
    risk_id = create_risk(organiser, organiser)["id"]

    assert find_evictions(external_admin, [risk_id]).json() == {"ids": [risk_id]}


def test_eviction_check_refuses_over_1000_ids(member):
    assert find_evictions(member, ["f" * 32] * 1001).status_code == 422
