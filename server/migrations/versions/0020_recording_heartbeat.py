"""Add the heartbeat of a recording that is still being written."""

import sqlalchemy as sa
from alembic import op

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    op.add_column("recordings", sa.Column("heartbeat_at", sa.DateTime(timezone=True)))
    op.create_index(
        op.f("ix_recordings_heartbeat_at"),
        "recordings",
        ["heartbeat_at"],
        postgresql_where=sa.text("heartbeat_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_recordings_heartbeat_at"), table_name="recordings")
    op.drop_column("recordings", "heartbeat_at")
