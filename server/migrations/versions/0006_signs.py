"""Create the tables of signs."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "vocabulary_entries",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("text_ar", sa.Text(), nullable=False),
        sa.Column("text_en", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vocabulary_entries")),
    )
    op.create_table(
        "personal_signs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_personal_signs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_personal_signs")),
    )
    op.create_index(
        op.f("ix_personal_signs_user_id_created_at_id"),
        "personal_signs",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "personal_sign_takes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("personal_sign_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "processing", "ready", "refused", name="takestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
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
            ["media_id"],
            ["media.id"],
            name=op.f("fk_personal_sign_takes_media_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["personal_sign_id"],
            ["personal_signs.id"],
            name=op.f("fk_personal_sign_takes_personal_sign_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_personal_sign_takes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_personal_sign_takes")),
        sa.UniqueConstraint("media_id", name=op.f("uq_personal_sign_takes_media_id")),
    )
    op.create_index(
        op.f("ix_personal_sign_takes_personal_sign_id"),
        "personal_sign_takes",
        ["personal_sign_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_personal_sign_takes_user_id"), "personal_sign_takes", ["user_id"], unique=False
    )


def downgrade() -> None:
    op.drop_table("personal_sign_takes")
    op.drop_table("personal_signs")
    op.drop_table("vocabulary_entries")
