"""Create the tables of medical cards and emergency settings."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "emergency_settings",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("police_sms_number", sa.Text(), nullable=True),
        sa.CheckConstraint("id = 1", name=op.f("ck_emergency_settings_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_emergency_settings")),
    )
    op.create_table(
        "medical_cards",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_details", sa.Text(), nullable=False),
        sa.Column("updated_at_ms", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_medical_cards_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_medical_cards")),
    )


def downgrade() -> None:
    op.drop_table("medical_cards")
    op.drop_table("emergency_settings")
