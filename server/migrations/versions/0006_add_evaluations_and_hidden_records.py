"""Add evaluations and hidden records."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def create_evaluations_table() -> None:
    op.create_table(
        "evaluations",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("record_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("learner_id", sa.Uuid(), nullable=False),
        sa.Column("instructor_id", sa.Uuid(), index=True),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.Column("advice", sa.Text(), nullable=False),
        sa.Column("media_id", sa.Uuid(), index=True),
        sa.Column("video_time_sec", sa.Double()),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["record_id"], ["feel_records.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["learner_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["instructor_id"], ["users.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["media_id"], ["media_assets.id"], ondelete="SET NULL"),
        sa.Index(None, "learner_id", "created_at", "id"),
    )


def create_backlogs_table() -> None:
    op.create_table(
        "evaluation_backlogs",
        sa.Column("learner_id", sa.Uuid(), primary_key=True),
        sa.Column("record_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["learner_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.execute(
        "INSERT INTO evaluation_backlogs (learner_id, record_count) "
        "SELECT user_id, count(*) FROM feel_records GROUP BY user_id"
    )


def upgrade() -> None:
    create_evaluations_table()
    create_backlogs_table()
    for name in ("is_hidden", "is_evaluated"):
        op.add_column(
            "feel_records", sa.Column(name, sa.Boolean(), server_default=sa.false(), nullable=False)
        )
    op.create_index(
        "ix_feel_records_unevaluated",
        "feel_records",
        ["user_id", "local_date"],
        postgresql_where=sa.text("NOT is_evaluated"),
    )
    foreign_key = sa.ForeignKey("evaluations.id", ondelete="CASCADE")
    op.add_column("notifications", sa.Column("evaluation_id", sa.Uuid(), foreign_key, index=True))


def downgrade() -> None:
    for table_name in ("notifications", "muted_notification_kinds"):
        op.execute(f"DELETE FROM {table_name} WHERE kind IN ('evaluation', 'skillAchieved')")
    op.drop_column("notifications", "evaluation_id")
    op.drop_column("feel_records", "is_evaluated")
    op.drop_column("feel_records", "is_hidden")
    op.drop_table("evaluation_backlogs")
    op.drop_table("evaluations")
