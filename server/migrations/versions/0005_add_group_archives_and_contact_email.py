"""Add group archives and the contact address of an organisation."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("organisations", sa.Column("contact_email", sa.Text(), nullable=True))
    op.add_column("groups", sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True))
    op.create_table(
        "archived_memberships",
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"],
            ["groups.id"],
            name=op.f("fk_archived_memberships_group_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_archived_memberships_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("group_id", "user_id", name=op.f("pk_archived_memberships")),
    )
    op.create_index(op.f("ix_archived_memberships_user_id"), "archived_memberships", ["user_id"])


def downgrade() -> None:
    op.drop_table("archived_memberships")
    op.drop_column("groups", "archived_at")
    op.drop_column("organisations", "contact_email")
