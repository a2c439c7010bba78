from quorate.audit.models import AuditEvent
from tests.support.database import count_queries
from tests.support.history_wording import find_missing_keys
from tests.support.meetings import create_meeting
from tests.support.risks import create_risk
from tests.support.tasks import create_task, post_transition


def load_entries(viewer, path, **query):
    return viewer.get(path, params=query).json()["items"]


def test_task_history_names_approver(organiser, member, other_member):
    task = create_task(organiser, member, reviewerId=other_member.id)
    for actor, action in [(member, "start"), (member, "submit"), (other_member, "approve")]:
        post_transition(actor, task["id"], action)

    entry = load_entries(member, f"/tasks/{task['id']}/history")[0]

    assert (entry["action"], entry["actor"]["name"]) == ("approved", other_member.name)


def test_risk_history_gives_each_score(organiser):
    risk = create_risk(organiser, organiser, probability=2, severity=3)
    organiser.patch(f"/risks/{risk['id']}", json={"probability": 4})

    entries = load_entries(organiser, f"/risks/{risk['id']}/history")

    changes = [change for entry in entries for change in entry["changes"]]
    assert [change["new"] for change in changes if change["field"] == "score"] == [12, 6]


def test_linked_meeting_is_named_only_to_its_viewers(organiser, member):
    meeting = create_meeting(organiser, title="Merger")
    risk = create_risk(organiser, member)
    organiser.patch(f"/risks/{risk['id']}", json={"meetingId": meeting["id"]})

    titles = [
        load_entries(viewer, f"/risks/{risk['id']}/history")[0]["changes"][0]["new"]
        for viewer in (organiser, member)
    ]

    assert titles == ["Merger", ""]


def test_audit_log_keeps_deleted_record(admin):
    admin.delete(f"/meetings/{create_meeting(admin, title='Merger')['id']}")

    [entry] = load_entries(admin, "/audit-events", action="deleted")

    assert entry["subjectTitle"] == "Merger"


def test_audit_log_has_role_change(admin, member):
    admin.patch(f"/members/{member.id}", json={"role": "organiser"})

    [entry] = load_entries(admin, "/audit-events", subjectType="member")

    assert entry["changes"] == [{"field": "role", "old": "member", "new": "organiser"}]


def test_audit_log_filters_by_actor(admin, organiser):
    create_risk(admin, admin)
    risk = create_risk(organiser, admin)

    entries = load_entries(admin, "/audit-events", actorId=organiser.id)

    assert [entry["subjectId"] for entry in entries] == [risk["id"]]


def test_audit_log_filters_by_date(admin):
    create_risk(admin, admin)

    assert load_entries(admin, "/audit-events", to="2020-01-01") == []


def test_audit_log_omits_other_organisation(admin, external_admin):
    create_risk(external_admin, external_admin)

    assert load_entries(admin, "/audit-events") == []


def test_audit_log_query_count_is_constant(organisation, admin):
    create_risk(admin, admin)
    expected_count = count_queries(lambda: admin.get("/audit-events"))
    for _ in range(49):
        create_risk(organisation.add_member("organiser"), admin)

    assert count_queries(lambda: admin.get("/audit-events")) == expected_count


def test_wording_check_finds_unknown_action_and_field():
    event = AuditEvent(subject_type="task", action="archived", changes={"colour": {}, "title": {}})

    assert find_missing_keys(event) == ["fields.colour", "actions.task.archived"]
