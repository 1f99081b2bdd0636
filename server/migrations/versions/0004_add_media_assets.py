"""Add media assets."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "media_assets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("audio", "video", name="mediakind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "upload_state",
            sa.Enum("uploading", "done", name="uploadstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_media_assets_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_assets")),
    )
    op.create_index(op.f("ix_media_assets_owner_id"), "media_assets", ["owner_id"], unique=False)
    op.add_column("record_entries", sa.Column("media_id", sa.Uuid(), nullable=True))
    op.add_column("record_entries", sa.Column("duration_sec", sa.Integer(), nullable=True))
    op.create_unique_constraint(op.f("uq_record_entries_media_id"), "record_entries", ["media_id"])
    op.create_foreign_key(
        op.f("fk_record_entries_media_id"),
        "record_entries",
        "media_assets",
        ["media_id"],
        ["id"],
        initially="DEFERRED",
        deferrable=True,
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_record_entries_media_id"), "record_entries", type_="foreignkey")
    op.drop_constraint(op.f("uq_record_entries_media_id"), "record_entries", type_="unique")
    op.drop_column("record_entries", "duration_sec")
    op.drop_column("record_entries", "media_id")
    op.drop_index(op.f("ix_media_assets_owner_id"), table_name="media_assets")
    op.drop_table("media_assets")
