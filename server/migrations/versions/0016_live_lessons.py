"""Create the tables of live lessons."""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.create_table(
        "live_seats",
        sa.Column("lesson_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["lesson_id"], ["lessons.id"], name=op.f("fk_live_seats_lesson_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_live_seats_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("lesson_id", "user_id", name=op.f("pk_live_seats")),
    )
    op.create_index(op.f("ix_live_seats_user_id"), "live_seats", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_table("live_seats")
