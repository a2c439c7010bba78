import pytest

from quorate.audit.models import AuditEvent
from tests.support.accounts import MemberAccount, get_error
from tests.support.database import load_rows, run_concurrently


@pytest.fixture
def admin(organisation):
    """An admin who has accepted their invitation."""
    return MemberAccount(organisation, "admin").member


def update_member(actor, member, **body):
    return actor.patch(f"/members/{member.id}", json=body)


def get_audit_entries(subject_id):
    events = sorted(load_rows(AuditEvent, subject_id=subject_id), key=lambda event: event.id)
    return [(event.actor_id, event.action, event.changes) for event in events]


def test_role_change_applies_to_an_open_session(admin, member):
    update_member(admin, member, role="organiser")

    assert member.get("/me").json()["role"] == "organiser"


def test_renamed_member_is_found_by_the_new_name(admin, member):
    update_member(admin, member, name=" Meera Iyer ")

    assert admin.get("/members", params={"q": "iyer"}).json()["items"][0]["name"] == "Meera Iyer"


def test_reactivation_does_not_restore_sessions(admin, member):
    update_member(admin, member, active=False)
    update_member(admin, member, active=True)

    assert get_error(member.get("/me")) == (401, "session_ended")


def test_reactivated_member_signs_in(organisation, admin):
    account = MemberAccount(organisation)
    update_member(admin, account.member, active=False)

    update_member(admin, account.member, active=True)

    assert account.sign_in().status_code == 200


@pytest.mark.parametrize("body", [{"role": "organiser"}, {"active": False}])
def test_last_admin_is_kept(admin, body):
    assert get_error(update_member(admin, admin, **body)) == (409, "last_admin")
    assert admin.get("/me").json()["role"] == "admin"


def test_invited_admin_does_not_count_as_another_admin(organisation, admin):
    organisation.add_member("admin", password_hash=None)

    assert update_member(admin, admin, role="member").status_code == 409


def test_two_admins_cannot_both_step_down(organisation, admin):
    other_admin = MemberAccount(organisation, "admin").member

    responses = run_concurrently(
        lambda: update_member(admin, admin, role="member"),
        lambda: update_member(other_admin, other_admin, role="member"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_member_cannot_change_their_role_through_me(member):
    assert member.patch("/me", json={"role": "admin"}).json()["fields"] == {"role": "unknown_field"}


def test_role_change_is_audited_once(admin, member):
    update_member(admin, member, role="organiser")
    update_member(admin, member, role="organiser")

    assert get_audit_entries(member.id) == [
        (admin.id, "updated", {"role": {"old": "member", "new": "organiser"}})
    ]


def test_two_factor_changes_are_audited(organisation, admin):
    account = MemberAccount(organisation)
    account.enable_two_factor()

    admin.post(f"/members/{account.member.id}/reset-2fa")

    assert get_audit_entries(account.member.id) == [
        (account.member.id, "two_factor_enabled", {}),
        (admin.id, "two_factor_reset", {}),
    ]


def test_toggle_changes_only_the_sent_field(admin, member):
    initial_organisation = member.get("/me").json()["organisation"]

    admin.patch("/organisation", json={"maskScreens": True})

    assert member.get("/me").json()["organisation"] == {**initial_organisation, "maskScreens": True}


def test_toggle_is_audited_once_under_its_api_name(organisation):
    account = MemberAccount(organisation, "admin")
    account.enable_two_factor()

    account.member.patch("/organisation", json={"require2fa": True})
    account.member.patch("/organisation", json={"require2fa": True})

    assert get_audit_entries(organisation.id) == [
        (account.member.id, "updated", {"require2fa": {"old": False, "new": True}})
    ]


def test_requiring_two_factor_ends_only_sessions_without_it(
    organisation, admin, member, external_admin
):
    enrolled_account = MemberAccount(organisation)
    enrolled_account.enable_two_factor()

    admin.patch("/organisation", json={"require2fa": True})

    clients = [admin, member, enrolled_account.member, external_admin]
    assert [client.get("/me").status_code for client in clients] == [401, 401, 200, 200]
