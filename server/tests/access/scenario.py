"""Callers and records for the access test. A record is created when a route first names it."""

from functools import cache, cached_property

from pyotp import TOTP

from quorate.auth.codes import issue_account_code
from quorate.auth.models import CodePurpose
from quorate.auth.passwords import hash_password
from quorate.core.database import open_transaction
from quorate.recordings.models import Recording, SummaryItem
from tests.support.accounts import PASSWORD, MemberAccount
from tests.support.audio import build_silence, encode_audio
from tests.support.database import insert_rows
from tests.support.meetings import create_meeting
from tests.support.organisations import OrganisationFactory
from tests.support.risks import create_risk
from tests.support.tasks import create_task

# Every record's text contains it, so a response with it discloses a record.
CONFIDENTIAL_TEXT = "Confidential"


@cache
def build_audio_file():
    return "meeting.wav", encode_audio(build_silence(1))


def build_text_file():
    return f"{CONFIDENTIAL_TEXT}.txt", b"Figures"


def create_callers(organisation):
    """Return a client for each field of `Access`."""
    organisation.update(ai_enabled=True)
    other_organisation = OrganisationFactory(organisation.client)
    other_organisation.update(ai_enabled=True)
    password_hash = hash_password(PASSWORD)
    return {
        "no_token": organisation.client,
        "admin": organisation.add_member("admin", password_hash=password_hash),
        "organiser": organisation.add_member("organiser", password_hash=password_hash),
        "member": organisation.add_member(password_hash=password_hash),
        "unrelated_member": organisation.add_member(password_hash=password_hash),
        "other_organisation": other_organisation.add_member("admin", password_hash=password_hash),
    }


def _post_record(actor, path, **options):
    response = actor.post(path, **options)
    assert response.is_success, response.text
    return response.json()


class Scenario:
    def __init__(self, organisation, callers):
        self.organisation = organisation
        self.admin = callers["admin"]
        self.member = callers["member"]
        self.member_id = self.member.id
        # The signed-in client that is about to send the request.
        self.caller = self.member

    @cached_property
    def author(self):
        """Creates the records, so that no caller has access merely as their creator."""
        return MemberAccount(self.organisation, "organiser").member

    @cached_property
    def account(self):
        return MemberAccount(self.organisation)

    @cached_property
    def invitee_id(self):
        return self.organisation.add_member(password_hash=None).id

    def issue_reset_code(self):
        with open_transaction() as session:
            return issue_account_code(session, self.account.member, CodePurpose.RESET)

    def start_caller_enrolment(self):
        """Return the code that confirms the caller's pending secret."""
        setup = _post_record(self.caller, "/auth/2fa/setup", json={"password": PASSWORD})
        return TOTP(setup["secret"]).now()

    def enrol_caller(self):
        """Return one of the caller's recovery codes."""
        body = {"otpCode": self.start_caller_enrolment()}
        return _post_record(self.caller, "/auth/2fa/confirm", json=body)["recoveryCodes"][0]

    def _create_meeting(self, start_hours, **values):
        values.update(title=CONFIDENTIAL_TEXT, start_hours=start_hours, duration_hours=2)
        return create_meeting(self.author, self.member, **values)["id"]

    @cached_property
    def meeting_id(self):
        """A meeting in progress."""
        return self._create_meeting(-1)

    @cached_property
    def future_meeting_id(self):
        return self._create_meeting(24)

    @cached_property
    def completed_meeting_id(self):
        _post_record(self.author, f"/meetings/{self.meeting_id}/complete")
        return self.meeting_id

    @cached_property
    def approval_id(self):
        path = f"/meetings/{self.completed_meeting_id}/minutes/approve"
        return _post_record(self.author, path, json={"version": 0})["id"]

    @property
    def approved_meeting_id(self):
        assert self.approval_id
        return self.meeting_id

    def _create_outcome(self, collection_name):
        path = f"/meetings/{self.meeting_id}/{collection_name}"
        return _post_record(self.author, path, json={"text": CONFIDENTIAL_TEXT})["id"]

    @cached_property
    def decision_id(self):
        return self._create_outcome("decisions")

    @cached_property
    def discussion_point_id(self):
        return self._create_outcome("discussion-points")

    @cached_property
    def attachment_id(self):
        params = {"parentType": "meeting", "parentId": self.meeting_id}
        files = {"file": build_text_file()}
        return _post_record(self.author, "/attachments", params=params, files=files)["id"]

    @cached_property
    def recording_id(self):
        params = {"meetingId": self.meeting_id}
        files = {"file": build_audio_file()}
        return _post_record(self.author, "/recordings", params=params, files=files)["id"]

    @cached_property
    def failed_recording_id(self):
        with open_transaction() as session:
            session.get_one(Recording, self.recording_id).state = "failed"
        return self.recording_id

    @cached_property
    def summary_item_id(self):
        item = SummaryItem(
            recording_id=self.recording_id, kind="decision", text=CONFIDENTIAL_TEXT, start_sec=0
        )
        insert_rows(item)
        return item.id

    @cached_property
    def task_id(self):
        return create_task(self.author, self.member, title=CONFIDENTIAL_TEXT)["id"]

    @cached_property
    def risk_id(self):
        return create_risk(self.author, self.member, title=CONFIDENTIAL_TEXT)["id"]

    @cached_property
    def admin_notification_id(self):
        create_task(self.author, self.admin, title=CONFIDENTIAL_TEXT, dueDate="2020-01-06")
        return self.admin.get("/notifications").json()["items"][0]["id"]
