"""Create the tables of contributions."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "campaigns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title_ar", sa.Text(), nullable=False),
        sa.Column("title_en", sa.Text(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("target_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("start_at < end_at", name=op.f("ck_campaigns_period")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_campaigns")),
    )
    op.create_table(
        "contributions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sign_id", sa.Text(), nullable=False),
        sa.Column("campaign_id", sa.Uuid(), nullable=True),
        sa.Column("dictionary_consent", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "processing",
                "uploaded",
                "accepted",
                "rejected",
                name="contributionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "rejection_reason",
            sa.Enum(
                "wrong_sign",
                "unclear",
                "resembles_other_sign",
                "inappropriate",
                name="rejectionreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("media_id", sa.Uuid(), nullable=True),
        sa.Column(
            "refusal",
            sa.Enum(
                "no_hands",
                "no_sign",
                "invalid_video",
                "video_too_long",
                "recognition_failed",
                name="cliprefusal",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("template", sa.LargeBinary(), nullable=True),
        sa.Column(
            "keyframes", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.ForeignKeyConstraint(
            ["campaign_id"],
            ["campaigns.id"],
            name=op.f("fk_contributions_campaign_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_contributions_media_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_contributions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contributions")),
        sa.UniqueConstraint("media_id", name=op.f("uq_contributions_media_id")),
    )
    op.create_index(
        op.f("ix_contributions_campaign_id_status"),
        "contributions",
        ["campaign_id", "status"],
        unique=False,
    )
    op.create_index(
        op.f("ix_contributions_status_created_at_id"),
        "contributions",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_contributions_status_sign_id"),
        "contributions",
        ["status", "sign_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_contributions_user_id_created_at_id"),
        "contributions",
        ["user_id", "created_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("contributions")
    op.drop_table("campaigns")
