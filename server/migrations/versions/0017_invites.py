"""Create the tables of invites."""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    op.create_table(
        "invite_renders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("start_ms", sa.Integer(), nullable=False),
        sa.Column("end_ms", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "rendering", "done", "failed", name="renderstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("video_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["source_id"],
            ["media.id"],
            name=op.f("fk_invite_renders_source_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_invite_renders_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["video_id"], ["media.id"], name=op.f("fk_invite_renders_video_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invite_renders")),
    )
    op.create_index(
        op.f("ix_invite_renders_source_id"), "invite_renders", ["source_id"], unique=False
    )
    op.create_index(
        op.f("ix_invite_renders_updated_at"),
        "invite_renders",
        ["updated_at"],
        unique=False,
        postgresql_where=sa.text("status = 'rendering'"),
    )
    op.create_index(op.f("ix_invite_renders_user_id"), "invite_renders", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_invite_renders_video_id"), "invite_renders", ["video_id"], unique=False
    )


def downgrade() -> None:
    op.drop_table("invite_renders")
