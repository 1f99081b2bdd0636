"""Create accounts, curriculum and records."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "organisations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("club_code", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisations")),
        sa.UniqueConstraint("club_code", name=op.f("uq_organisations_club_code")),
    )
    op.create_table(
        "skills",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "apparatus",
            sa.Enum("mat", "vault", "bar", name="apparatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum("skill", "drill", name="skillkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "stage",
            sa.Enum(
                "elementary-1-2",
                "elementary-3-4",
                "elementary-5-6",
                "secondary",
                name="stage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("japanese_name", sa.Text(), nullable=False),
        sa.Column("japanese_reading", sa.Text(), nullable=False),
        sa.Column("order_index", sa.Integer(), nullable=False),
        sa.Column("task_group", sa.Text(), nullable=False),
        sa.Column("task_group_safety_note", sa.Text(), nullable=True),
        sa.Column("explanation", sa.Text(), nullable=False),
        sa.Column("safety_note", sa.Text(), nullable=False),
        sa.Column("requires_instructor", sa.Boolean(), nullable=False),
        sa.Column("key_points", sa.JSON(), nullable=False),
        sa.Column("feel_cues", sa.JSON(), nullable=False),
        sa.Column("preparatory_skill_ids", sa.JSON(), nullable=False),
        sa.Column("common_mistakes", sa.JSON(), nullable=False),
        sa.Column("quiz", sa.JSON(), nullable=False),
        sa.Column("clip", sa.JSON(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_skills")),
    )
    op.create_table(
        "terms_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("terms", "privacy", name="documentkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_terms_documents")),
        sa.UniqueConstraint("kind", "version", name=op.f("uq_terms_documents_kind_version")),
    )
    op.create_table(
        "groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_groups_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_groups")),
    )
    op.create_index(op.f("ix_groups_org_id"), "groups", ["org_id"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("login_id", sa.Text(), nullable=False),
        sa.Column("normalized_login_id", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("learner", "instructor", "admin", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("must_change_password", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_users_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint(
            "org_id", "normalized_login_id", name=op.f("uq_users_org_id_normalized_login_id")
        ),
    )
    op.create_table(
        "consents",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("agreed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"], ["terms_documents.id"], name=op.f("fk_consents_document_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_consents_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "document_id", name=op.f("pk_consents")),
    )
    op.create_table(
        "device_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("used_generation", sa.Integer(), nullable=False),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_device_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_sessions")),
    )
    op.create_index(
        op.f("ix_device_sessions_user_id"), "device_sessions", ["user_id"], unique=False
    )
    op.create_table(
        "feel_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("skill_id", sa.Text(), nullable=False),
        sa.Column(
            "task_type",
            sa.Enum(
                "preparatoryDrill",
                "mainSkill",
                "combination",
                "followOn",
                name="tasktype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("practiced_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("self_rating", sa.Integer(), nullable=True),
        sa.Column(
            "visibility",
            sa.Enum("private", "group", name="visibility", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["skill_id"], ["skills.id"], name=op.f("fk_feel_records_skill_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_feel_records_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feel_records")),
    )
    op.create_index(
        op.f("ix_feel_records_user_id_local_date"),
        "feel_records",
        ["user_id", "local_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_feel_records_user_id_practiced_at_id"),
        "feel_records",
        ["user_id", "practiced_at", "id"],
        unique=False,
    )
    op.create_table(
        "memberships",
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_instructor", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_memberships_group_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("group_id", "user_id", name=op.f("pk_memberships")),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "point_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "record",
                "reflectionBonus",
                "dailyStreak",
                name="pointreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("reversed_event_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["reversed_event_id"],
            ["point_events.id"],
            name=op.f("fk_point_events_reversed_event_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_point_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_point_events")),
        sa.UniqueConstraint("reversed_event_id", name=op.f("uq_point_events_reversed_event_id")),
    )
    op.create_index(
        op.f("ix_point_events_user_id_local_date"),
        "point_events",
        ["user_id", "local_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_point_events_user_id_source_id"),
        "point_events",
        ["user_id", "source_id"],
        unique=False,
    )
    op.create_table(
        "record_tombstones",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_record_tombstones_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "record_id", name=op.f("pk_record_tombstones")),
    )
    op.create_table(
        "skill_progress",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("skill_id", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "notStarted",
                "practising",
                "achieved",
                name="progressstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("achieved_by", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["achieved_by"],
            ["users.id"],
            name=op.f("fk_skill_progress_achieved_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["skill_id"], ["skills.id"], name=op.f("fk_skill_progress_skill_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_skill_progress_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "skill_id", name=op.f("pk_skill_progress")),
    )
    op.create_table(
        "record_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("order_index", sa.Integer(), nullable=False),
        sa.Column(
            "phase",
            sa.Enum("before", "attempt", "after", name="phase", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "kind", sa.Enum("text", name="entrykind", native_enum=False, length=32), nullable=False
        ),
        sa.Column("text", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["record_id"],
            ["feel_records.id"],
            name=op.f("fk_record_entries_record_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_record_entries")),
    )
    op.create_index(
        op.f("ix_record_entries_record_id"), "record_entries", ["record_id"], unique=False
    )
    op.create_table(
        "record_shares",
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("shared_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id", "owner_id"],
            ["memberships.group_id", "memberships.user_id"],
            name=op.f("fk_record_shares_group_id_owner_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["record_id"],
            ["feel_records.id"],
            name=op.f("fk_record_shares_record_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("record_id", "group_id", name=op.f("pk_record_shares")),
    )
    op.create_index(
        op.f("ix_record_shares_group_id_shared_at_record_id"),
        "record_shares",
        ["group_id", "shared_at", "record_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_record_shares_group_id_shared_at_record_id"), table_name="record_shares")
    op.drop_table("record_shares")
    op.drop_index(op.f("ix_record_entries_record_id"), table_name="record_entries")
    op.drop_table("record_entries")
    op.drop_table("skill_progress")
    op.drop_table("record_tombstones")
    op.drop_index(op.f("ix_point_events_user_id_source_id"), table_name="point_events")
    op.drop_index(op.f("ix_point_events_user_id_local_date"), table_name="point_events")
    op.drop_table("point_events")
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_feel_records_user_id_practiced_at_id"), table_name="feel_records")
    op.drop_index(op.f("ix_feel_records_user_id_local_date"), table_name="feel_records")
    op.drop_table("feel_records")
    op.drop_index(op.f("ix_device_sessions_user_id"), table_name="device_sessions")
    op.drop_table("device_sessions")
    op.drop_table("consents")
    op.drop_table("users")
    op.drop_index(op.f("ix_groups_org_id"), table_name="groups")
    op.drop_table("groups")
    op.drop_table("terms_documents")
    op.drop_table("skills")
    op.drop_table("organisations")
