"""Keep a code's delivery until it succeeds."""

import sqlalchemy as sa
from alembic import op

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    op.create_table(
        "code_deliveries",
        sa.Column("code_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_message", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["code_id"],
            ["verification_codes.id"],
            name=op.f("fk_code_deliveries_code_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("code_id", name=op.f("pk_code_deliveries")),
    )


def downgrade() -> None:
    op.drop_table("code_deliveries")
