"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "calendar_notices",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "invitation",
                "update",
                "cancellation",
                name="noticekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("meeting_id", sa.String(length=32), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("title", sa.String(length=200), nullable=False),
        sa.Column("start", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("end", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("link", sa.String(length=2000), nullable=True),
        sa.Column("agenda", sa.JSON(), nullable=False),
        sa.Column("pending_member_ids", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(
        op.f("ix_calendar_notices_meeting_id"), "calendar_notices", ["meeting_id"], unique=False
    )
    op.create_table(
        "jobs",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("name", sa.String(length=100), nullable=False),
        sa.Column("arguments", sa.JSON(), nullable=False),
        sa.Column("queue", sa.String(length=32), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("run_after", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("dispatch_after", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(op.f("ix_jobs_dispatch_after"), "jobs", ["dispatch_after"], unique=False)
    op.create_table(
        "organisation_locks",
        sa.Column("org_id", sa.String(length=32), nullable=False),
        sa.PrimaryKeyConstraint("org_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_table(
        "organisations",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("code", sa.String(length=64), nullable=False),
        sa.Column("ai_enabled", sa.Boolean(), nullable=False),
        sa.Column("require_2fa", sa.Boolean(), nullable=False),
        sa.Column("mask_screens", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("code", name=op.f("uq_organisations_code")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.String(length=64), nullable=False),
        sa.Column("attempt_timestamps", sa.JSON(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("key_hash"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(
        op.f("ix_rate_limit_counters_expires_at"),
        "rate_limit_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "search_documents",
        sa.Column("org_id", sa.String(length=32), nullable=False),
        sa.Column(
            "group",
            sa.Enum(
                "meetings",
                "decisions",
                "tasks",
                "risks",
                name="searchgroup",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("result_id", sa.String(length=32), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "meeting",
                "minutes",
                "transcript",
                "decision",
                "task",
                "risk",
                name="searchsource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("source_id", sa.String(length=32), nullable=False),
        sa.Column("words", mysql.MEDIUMBLOB(), nullable=False),
        sa.Column("subject_id", sa.String(length=32), nullable=False),
        sa.PrimaryKeyConstraint("org_id", "group", "result_id", "source", "source_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(
        op.f("ix_search_documents_subject_id"), "search_documents", ["subject_id"], unique=False
    )
    op.create_table(
        "search_excerpt_texts",
        sa.Column("org_id", sa.String(length=32), nullable=False),
        sa.Column(
            "group",
            sa.Enum(
                "meetings",
                "decisions",
                "tasks",
                "risks",
                name="searchgroup",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("result_id", sa.String(length=32), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "meeting",
                "minutes",
                "transcript",
                "decision",
                "task",
                "risk",
                name="searchsource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("source_id", sa.String(length=32), nullable=False),
        sa.Column("text", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("subject_id", sa.String(length=32), nullable=False),
        sa.PrimaryKeyConstraint("org_id", "group", "result_id", "source", "source_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(
        op.f("ix_search_excerpt_texts_subject_id"),
        "search_excerpt_texts",
        ["subject_id"],
        unique=False,
    )
    op.create_table(
        "members",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("org_id", sa.String(length=32), nullable=False),
        sa.Column("auth_uid", sa.String(length=32), nullable=False),
        sa.Column("name", sa.String(length=200), nullable=False),
        sa.Column("normalised_name", sa.String(length=200), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "organiser", "member", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "locale",
            sa.Enum("en", "hi", "te", "kn", "es", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("time_zone", sa.String(length=64), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.String(length=200), nullable=True),
        sa.Column("invited_by_id", sa.String(length=32), nullable=True),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.Column("totp_secret", sa.String(length=200), nullable=True),
        sa.Column("pending_totp_secret", sa.String(length=200), nullable=True),
        sa.Column("last_totp_timecode", sa.Integer(), nullable=False),
        sa.Column("otp_failure_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["invited_by_id"], ["members.id"], name=op.f("fk_members_invited_by_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_members_org_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("auth_uid", name=op.f("uq_members_auth_uid")),
        sa.UniqueConstraint(
            "invited_by_id",
            "idempotency_key",
            name=op.f("uq_members_invited_by_id_idempotency_key"),
        ),
        sa.UniqueConstraint("org_id", "email", name=op.f("uq_members_org_id_email")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(
        op.f("ix_members_org_id_normalised_name_id_email"),
        "members",
        ["org_id", "normalised_name", "id", "email"],
        unique=False,
    )
    op.create_table(
        "account_codes",
        sa.Column("member_id", sa.String(length=32), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("invitation", "reset", name="codepurpose", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_account_codes_member_id")
        ),
        sa.PrimaryKeyConstraint("member_id", "purpose"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_table(
        "audit_events",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("org_id", sa.String(length=32), nullable=False),
        sa.Column("actor_id", sa.String(length=32), nullable=True),
        sa.Column(
            "subject_type",
            sa.Enum(
                "meeting",
                "task",
                "risk",
                "member",
                "organisation",
                name="subjecttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.String(length=32), nullable=False),
        sa.Column("subject_title", sa.String(length=200), nullable=False),
        sa.Column("action", sa.String(length=40), nullable=False),
        sa.Column("changes", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["members.id"], name=op.f("fk_audit_events_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_audit_events_org_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(
        op.f("ix_audit_events_actor_id_created_at"),
        "audit_events",
        ["actor_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_org_id_action_created_at"),
        "audit_events",
        ["org_id", "action", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_org_id_created_at"),
        "audit_events",
        ["org_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_org_id_subject_type_created_at"),
        "audit_events",
        ["org_id", "subject_type", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_subject_id"), "audit_events", ["subject_id"], unique=False
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("member_id", sa.String(length=32), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("refresh_generation", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_auth_sessions_member_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(
        op.f("ix_auth_sessions_member_id"), "auth_sessions", ["member_id"], unique=False
    )
    op.create_table(
        "meetings",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("org_id", sa.String(length=32), nullable=False),
        sa.Column("title", sa.String(length=200), nullable=False),
        sa.Column("start", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("end", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "held",
                "completed",
                "cancelled",
                name="meetingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("link", sa.String(length=2000), nullable=True),
        sa.Column(
            "link_kind",
            sa.Enum("meet", "teams", "other", name="linkkind", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("parent_id", sa.String(length=32), nullable=True),
        sa.Column("minutes_approved_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("was_approved", sa.Boolean(), nullable=False),
        sa.Column("calendar_sequence", sa.Integer(), nullable=False),
        sa.Column("created_by_id", sa.String(length=32), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["members.id"], name=op.f("fk_meetings_created_by_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_meetings_org_id")),
        sa.ForeignKeyConstraint(["parent_id"], ["meetings.id"], name=op.f("fk_meetings_parent_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "created_by_id",
            "idempotency_key",
            name=op.f("uq_meetings_created_by_id_idempotency_key"),
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(
        op.f("ix_meetings_org_id_end_start"), "meetings", ["org_id", "end", "start"], unique=False
    )
    op.create_index(op.f("ix_meetings_org_id_start"), "meetings", ["org_id", "start"], unique=False)
    op.create_index(
        op.f("ix_meetings_org_id_status_start"),
        "meetings",
        ["org_id", "status", "start"],
        unique=False,
    )
    op.create_index(op.f("ix_meetings_parent_id"), "meetings", ["parent_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("member_id", sa.String(length=32), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "invite",
                "rescheduled",
                "cancelled",
                "transcript_ready",
                "assignment",
                "review",
                "comment",
                "due_soon",
                "risk_update",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "subject_type",
            sa.Enum(
                "meeting",
                "task",
                "risk",
                "member",
                "organisation",
                name="subjecttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.String(length=32), nullable=False),
        sa.Column("recording_id", sa.String(length=32), nullable=True),
        sa.Column("parameters", sa.JSON(), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_notifications_member_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(
        op.f("ix_notifications_member_id_id"), "notifications", ["member_id", "id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_member_id_read"),
        "notifications",
        ["member_id", "read"],
        unique=False,
    )
    op.create_table(
        "recovery_codes",
        sa.Column("member_id", sa.String(length=32), nullable=False),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_recovery_codes_member_id")
        ),
        sa.PrimaryKeyConstraint("member_id", "code_hash"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_table(
        "agenda_items",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("meeting_id", sa.String(length=32), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("text", sa.String(length=500), nullable=False),
        sa.ForeignKeyConstraint(
            ["meeting_id"],
            ["meetings.id"],
            name=op.f("fk_agenda_items_meeting_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(
        op.f("ix_agenda_items_meeting_id"), "agenda_items", ["meeting_id"], unique=False
    )
    op.create_table(
        "approvals",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("meeting_id", sa.String(length=32), nullable=False),
        sa.Column("approved_by_id", sa.String(length=32), nullable=False),
        sa.Column("minutes_version", sa.Integer(), nullable=False),
        sa.Column("content", sa.JSON(), nullable=False),
        sa.Column("reopened_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("reopened_by_id", sa.String(length=32), nullable=True),
        sa.Column("reopen_reason", sa.String(length=2000), nullable=True),
        sa.ForeignKeyConstraint(
            ["approved_by_id"], ["members.id"], name=op.f("fk_approvals_approved_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["meeting_id"], ["meetings.id"], name=op.f("fk_approvals_meeting_id")
        ),
        sa.ForeignKeyConstraint(
            ["reopened_by_id"], ["members.id"], name=op.f("fk_approvals_reopened_by_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(op.f("ix_approvals_meeting_id"), "approvals", ["meeting_id"], unique=False)
    op.create_table(
        "decisions",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("org_id", sa.String(length=32), nullable=False),
        sa.Column("meeting_id", sa.String(length=32), nullable=False),
        sa.Column("text", sa.String(length=2000), nullable=False),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("created_by_id", sa.String(length=32), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["members.id"], name=op.f("fk_decisions_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["meeting_id"],
            ["meetings.id"],
            name=op.f("fk_decisions_meeting_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_decisions_org_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "created_by_id",
            "idempotency_key",
            name=op.f("uq_decisions_created_by_id_idempotency_key"),
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(op.f("ix_decisions_meeting_id"), "decisions", ["meeting_id"], unique=False)
    op.create_index(
        op.f("ix_decisions_org_id_decided_at"), "decisions", ["org_id", "decided_at"], unique=False
    )
    op.create_table(
        "discussion_points",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("meeting_id", sa.String(length=32), nullable=False),
        sa.Column("text", sa.String(length=2000), nullable=False),
        sa.Column("created_by_id", sa.String(length=32), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["members.id"], name=op.f("fk_discussion_points_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["meeting_id"],
            ["meetings.id"],
            name=op.f("fk_discussion_points_meeting_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "created_by_id",
            "idempotency_key",
            name=op.f("uq_discussion_points_created_by_id_idempotency_key"),
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(
        op.f("ix_discussion_points_meeting_id"), "discussion_points", ["meeting_id"], unique=False
    )
    op.create_table(
        "minutes",
        sa.Column("meeting_id", sa.String(length=32), nullable=False),
        sa.Column("html", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("updated_by_id", sa.String(length=32), nullable=False),
        sa.ForeignKeyConstraint(
            ["meeting_id"], ["meetings.id"], name=op.f("fk_minutes_meeting_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["updated_by_id"], ["members.id"], name=op.f("fk_minutes_updated_by_id")
        ),
        sa.PrimaryKeyConstraint("meeting_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_table(
        "participants",
        sa.Column("meeting_id", sa.String(length=32), nullable=False),
        sa.Column("member_id", sa.String(length=32), nullable=False),
        sa.Column("invited_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "attendance",
            sa.Enum(
                "unknown", "present", "absent", name="attendance", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["meeting_id"],
            ["meetings.id"],
            name=op.f("fk_participants_meeting_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_participants_member_id")
        ),
        sa.PrimaryKeyConstraint("meeting_id", "member_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(op.f("ix_participants_member_id"), "participants", ["member_id"], unique=False)
    op.create_table(
        "recordings",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("meeting_id", sa.String(length=32), nullable=False),
        sa.Column("file_ref", sa.String(length=100), nullable=False),
        sa.Column("file_extension", sa.String(length=8), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("md5", sa.String(length=32), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "hi", "te", "kn", "es", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "uploaded",
                "transcribing",
                "summarising",
                "done",
                "failed",
                name="recordingstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "error",
            sa.Enum(
                "audio_unreadable",
                "audio_track_missing",
                "recording_too_long",
                "no_speech",
                "language_unsupported",
                "transcriber_unavailable",
                "preparation_failed",
                "transcription_failed",
                "summary_failed",
                name="failurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("waveform_peaks", sa.JSON(), nullable=False),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("transcribed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_by_id", sa.String(length=32), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["members.id"], name=op.f("fk_recordings_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["meeting_id"],
            ["meetings.id"],
            name=op.f("fk_recordings_meeting_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "created_by_id",
            "idempotency_key",
            name=op.f("uq_recordings_created_by_id_idempotency_key"),
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(op.f("ix_recordings_meeting_id"), "recordings", ["meeting_id"], unique=False)
    op.create_table(
        "risks",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("org_id", sa.String(length=32), nullable=False),
        sa.Column("meeting_id", sa.String(length=32), nullable=True),
        sa.Column("title", sa.String(length=200), nullable=False),
        sa.Column("probability", sa.Integer(), nullable=False),
        sa.Column("severity", sa.Integer(), nullable=False),
        sa.Column(
            "score",
            sa.Integer(),
            sa.Computed("probability * severity", persisted=True),
            nullable=False,
        ),
        sa.Column("owner_id", sa.String(length=32), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "identified",
                "monitoring",
                "mitigating",
                "closed",
                name="riskstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("mitigation", sa.Text(), nullable=False),
        sa.Column("contingency", sa.Text(), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("created_by_id", sa.String(length=32), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["members.id"], name=op.f("fk_risks_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["meeting_id"], ["meetings.id"], name=op.f("fk_risks_meeting_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_risks_org_id")),
        sa.ForeignKeyConstraint(["owner_id"], ["members.id"], name=op.f("fk_risks_owner_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "created_by_id", "idempotency_key", name=op.f("uq_risks_created_by_id_idempotency_key")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(op.f("ix_risks_meeting_id"), "risks", ["meeting_id"], unique=False)
    op.create_index(
        op.f("ix_risks_org_id_probability_severity_status_created_at"),
        "risks",
        ["org_id", "probability", "severity", "status", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_risks_org_id_score"), "risks", ["org_id", "score"], unique=False)
    op.create_index(
        op.f("ix_risks_org_id_status_score"), "risks", ["org_id", "status", "score"], unique=False
    )
    op.create_index(op.f("ix_risks_owner_id"), "risks", ["owner_id"], unique=False)
    op.create_table(
        "tasks",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("org_id", sa.String(length=32), nullable=False),
        sa.Column("meeting_id", sa.String(length=32), nullable=True),
        sa.Column("parent_task_id", sa.String(length=32), nullable=True),
        sa.Column("title", sa.String(length=200), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("assignee_id", sa.String(length=32), nullable=False),
        sa.Column("reviewer_id", sa.String(length=32), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column(
            "priority",
            sa.Enum(
                "low",
                "medium",
                "high",
                "critical",
                name="taskpriority",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "priority_rank",
            sa.Integer(),
            sa.Computed("field(priority, 'critical', 'high', 'medium', 'low')", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "in_progress",
                "in_review",
                "done",
                "cancelled",
                name="taskstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("finished_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("created_by_id", sa.String(length=32), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["assignee_id"], ["members.id"], name=op.f("fk_tasks_assignee_id")),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["members.id"], name=op.f("fk_tasks_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["meeting_id"], ["meetings.id"], name=op.f("fk_tasks_meeting_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_tasks_org_id")),
        sa.ForeignKeyConstraint(
            ["parent_task_id"], ["tasks.id"], name=op.f("fk_tasks_parent_task_id")
        ),
        sa.ForeignKeyConstraint(["reviewer_id"], ["members.id"], name=op.f("fk_tasks_reviewer_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "created_by_id", "idempotency_key", name=op.f("uq_tasks_created_by_id_idempotency_key")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(
        op.f("ix_tasks_assignee_id_status_due_date"),
        "tasks",
        ["assignee_id", "status", "due_date"],
        unique=False,
    )
    op.create_index(op.f("ix_tasks_meeting_id"), "tasks", ["meeting_id"], unique=False)
    op.create_index(
        op.f("ix_tasks_org_id_due_date_id_status"),
        "tasks",
        ["org_id", "due_date", "id", "status"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tasks_org_id_finished_at_created_at_status_priority"),
        "tasks",
        ["org_id", "finished_at", "created_at", "status", "priority"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tasks_org_id_priority_rank_due_date_id_status"),
        "tasks",
        ["org_id", "priority_rank", "due_date", "id", "status"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tasks_org_id_status_due_date"),
        "tasks",
        ["org_id", "status", "due_date"],
        unique=False,
    )
    op.create_index(op.f("ix_tasks_parent_task_id"), "tasks", ["parent_task_id"], unique=False)
    op.create_index(
        op.f("ix_tasks_reviewer_id_status"), "tasks", ["reviewer_id", "status"], unique=False
    )
    op.create_table(
        "attachments",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("meeting_id", sa.String(length=32), nullable=True),
        sa.Column("task_id", sa.String(length=32), nullable=True),
        sa.Column("file_ref", sa.String(length=100), nullable=False),
        sa.Column("name", sa.String(length=255), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("mime", sa.String(length=255), nullable=False),
        sa.Column("created_by_id", sa.String(length=32), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["members.id"], name=op.f("fk_attachments_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["meeting_id"],
            ["meetings.id"],
            name=op.f("fk_attachments_meeting_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name=op.f("fk_attachments_task_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "created_by_id",
            "idempotency_key",
            name=op.f("uq_attachments_created_by_id_idempotency_key"),
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(op.f("ix_attachments_meeting_id"), "attachments", ["meeting_id"], unique=False)
    op.create_index(op.f("ix_attachments_task_id"), "attachments", ["task_id"], unique=False)
    op.create_table(
        "comments",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("task_id", sa.String(length=32), nullable=False),
        sa.Column("body", sa.String(length=2000), nullable=False),
        sa.Column("created_by_id", sa.String(length=32), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["members.id"], name=op.f("fk_comments_created_by_id")
        ),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name=op.f("fk_comments_task_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "created_by_id",
            "idempotency_key",
            name=op.f("uq_comments_created_by_id_idempotency_key"),
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(op.f("ix_comments_task_id"), "comments", ["task_id"], unique=False)
    op.create_table(
        "due_reminders",
        sa.Column("task_id", sa.String(length=32), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("member_id", sa.String(length=32), nullable=False),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name=op.f("fk_due_reminders_task_id")),
        sa.PrimaryKeyConstraint("task_id", "due_date", "member_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_table(
        "summary_items",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("recording_id", sa.String(length=32), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "summary",
                "discussion_point",
                "decision",
                "task",
                name="summaryitemkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.String(length=2000), nullable=False),
        sa.Column("start_sec", sa.Double(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "proposed",
                "confirmed",
                "dismissed",
                name="summaryitemstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.String(length=32), nullable=True),
        sa.ForeignKeyConstraint(
            ["recording_id"],
            ["recordings.id"],
            name=op.f("fk_summary_items_recording_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(
        op.f("ix_summary_items_recording_id"), "summary_items", ["recording_id"], unique=False
    )
    op.create_table(
        "transcript_chunks",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("recording_id", sa.String(length=32), nullable=False),
        sa.Column("start_sec", sa.Double(), nullable=False),
        sa.Column("end_sec", sa.Double(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "queued",
                "done",
                "failed",
                name="chunkstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "error",
            sa.Enum(
                "audio_unreadable",
                "audio_track_missing",
                "recording_too_long",
                "no_speech",
                "language_unsupported",
                "transcriber_unavailable",
                "preparation_failed",
                "transcription_failed",
                "summary_failed",
                name="failurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["recording_id"],
            ["recordings.id"],
            name=op.f("fk_transcript_chunks_recording_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(
        op.f("ix_transcript_chunks_recording_id"),
        "transcript_chunks",
        ["recording_id"],
        unique=False,
    )
    op.create_table(
        "transcript_segments",
        sa.Column("id", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("recording_id", sa.String(length=32), nullable=False),
        sa.Column("start_sec", sa.Double(), nullable=False),
        sa.Column("end_sec", sa.Double(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["recording_id"],
            ["recordings.id"],
            name=op.f("fk_transcript_segments_recording_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_bin",
    )
    op.create_index(
        op.f("ix_transcript_segments_recording_id"),
        "transcript_segments",
        ["recording_id"],
        unique=False,
    )
