"""Add the review queue's sort key to the index of unevaluated records."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

INDEX_NAME = "ix_feel_records_unevaluated"


def replace_index(column_names: list[str]) -> None:
    op.drop_index(INDEX_NAME, "feel_records")
    op.create_index(
        INDEX_NAME, "feel_records", column_names, postgresql_where=sa.text("NOT is_evaluated")
    )


def upgrade() -> None:
    replace_index(["user_id", "local_date", "practiced_at", "id"])


def downgrade() -> None:
    replace_index(["user_id", "local_date"])
