"""Imports every table into `Base.metadata`."""

# ruff: noqa: F401

import quorate.approvals.models
import quorate.attachments.models
import quorate.audit.models
import quorate.auth.models
import quorate.calendar_mail.models
import quorate.decisions.models
import quorate.jobs.models
import quorate.meetings.models
import quorate.members.models
import quorate.minutes.models
import quorate.notifications.models
import quorate.organisations.models
import quorate.recordings.models
import quorate.risks.models
import quorate.search.models
import quorate.tasks.models
