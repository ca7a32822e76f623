"""Create the tables of calls."""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_table(
        "calls",
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("user_consented_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("provider_consented_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("recording_stopped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_connected_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_calls_booking_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("booking_id", name=op.f("pk_calls")),
    )
    op.create_table(
        "recordings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"],
            ["bookings.id"],
            name=op.f("fk_recordings_booking_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_recordings_media_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recordings")),
        sa.UniqueConstraint("media_id", name=op.f("uq_recordings_media_id")),
    )
    op.create_index(op.f("ix_recordings_booking_id"), "recordings", ["booking_id"], unique=False)
    op.create_index(
        op.f("ix_recordings_created_at_id"), "recordings", ["created_at", "id"], unique=False
    )


def downgrade() -> None:
    op.drop_table("recordings")
    op.drop_table("calls")
