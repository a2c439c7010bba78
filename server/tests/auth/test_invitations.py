import re
from datetime import timedelta
from urllib.parse import parse_qsl, urlsplit
from uuid import uuid4

import pytest

from quorate.auth import jobs
from quorate.members.models import Locale
from tests.support.accounts import NEW_PASSWORD, Account, get_error, receive_code
from tests.support.database import run_concurrently, run_due_jobs

EMAIL = "asha+board@example.com"


def invite_member(admin, **overrides):
    body = {"name": "Asha {Rao}", "email": EMAIL, "role": "organiser", **overrides}
    return admin.post("/members", json=body)


@pytest.fixture
def invitee_path(admin, mail_sink):
    return f"/members/{invite_member(admin).json()['id']}"


@pytest.fixture
def invitee(organisation, invitee_path):
    return Account(organisation, EMAIL)


def test_mailed_code_sets_the_first_password(invitee, mail_sink):
    invitee.reset_password(receive_code(mail_sink, EMAIL))

    assert invitee.sign_in(NEW_PASSWORD).status_code == 200


def test_mailed_link_carries_the_account_and_code(invitee, mail_sink):
    code = receive_code(mail_sink, EMAIL)

    link = urlsplit(re.search(r"quorate://\S+", mail_sink.messages[0].get_content()).group())

    assert link.netloc == "accept-invitation"
    assert dict(parse_qsl(link.query)) == {**invitee.identifier, "code": code}


def test_each_locale_has_its_own_invitation_and_reset_mail(organisation, admin, mail_sink):
    for locale in Locale:
        invite_member(admin, email=f"{locale}@example.com", locale=locale)
        Account(organisation, f"{locale}@example.com").request_reset()
    run_due_jobs()

    assert len({message["Subject"] for message in mail_sink.messages}) == 2 * len(Locale)


@pytest.mark.parametrize(("day_count", "expected_status"), [(6, 204), (7, 401)])
def test_invitation_lasts_7_days(invitee, mail_sink, clock, day_count, expected_status):
    code = receive_code(mail_sink, EMAIL)

    clock.shift(timedelta(days=day_count))

    assert invitee.reset_password(code).status_code == expected_status


def test_reset_request_leaves_the_invitation_valid(invitee, mail_sink):
    code = receive_code(mail_sink, EMAIL)
    invitee.request_reset()
    run_due_jobs()

    assert invitee.reset_password(code).status_code == 204


def test_invitation_is_sent_after_an_smtp_outage(invitee, mail_sink, clock, monkeypatch):
    def refuse_connection(message):
        raise ConnectionRefusedError

    monkeypatch.setattr(jobs, "send_message", refuse_connection)
    with pytest.raises(ConnectionRefusedError):
        run_due_jobs()
    monkeypatch.undo()
    clock.shift(timedelta(minutes=1))

    assert invitee.reset_password(receive_code(mail_sink, EMAIL)).status_code == 204


def test_repeated_invitation_replaces_the_code(admin, invitee_path, invitee, mail_sink):
    first_code = receive_code(mail_sink, EMAIL)

    admin.post(f"{invitee_path}/resend-invitation")
    second_code = receive_code(mail_sink, EMAIL)

    assert invitee.reset_password(first_code).status_code == 401
    assert invitee.reset_password(second_code).status_code == 204


def test_invitation_is_repeated_at_most_three_times_an_hour(admin, invitee_path):
    statuses = [admin.post(f"{invitee_path}/resend-invitation").status_code for _ in range(4)]

    assert statuses == [200, 200, 200, 429]


def test_accepted_invitation_cannot_be_repeated(admin, account):
    response = admin.post(f"/members/{account.member.id}/resend-invitation")

    assert get_error(response) == (409, "invitation_not_pending")


def test_deactivation_revokes_the_code_for_good(admin, invitee_path, invitee, mail_sink):
    code = receive_code(mail_sink, EMAIL)

    admin.patch(invitee_path, json={"active": False})
    admin.patch(invitee_path, json={"active": True})

    assert invitee.reset_password(code).status_code == 401


def test_deactivation_cancels_unsent_mail(admin, invitee_path, mail_sink):
    admin.patch(invitee_path, json={"active": False})
    run_due_jobs()

    assert mail_sink.messages == []


def test_address_is_unique_under_concurrency_and_case(admin):
    responses = run_concurrently(
        lambda: invite_member(admin), lambda: invite_member(admin, email=f" {EMAIL.upper()} ")
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_address_can_belong_to_two_organisations(admin, external_admin):
    invite_member(admin)

    assert invite_member(external_admin).status_code == 201


def test_repeated_idempotency_key_sends_one_invitation(admin, mail_sink):
    key = str(uuid4())

    member_ids = {invite_member(admin, idempotencyKey=key).json()["id"] for _ in range(2)}
    run_due_jobs()

    assert (len(member_ids), len(mail_sink.messages)) == (1, 1)


@pytest.mark.parametrize("email", ["asha", "a@example.com, b@example.com", "a@example.com\nCc: b"])
def test_invalid_address_is_refused(admin, email):
    assert invite_member(admin, email=email).json()["fields"] == {"email": "invalid_email"}
