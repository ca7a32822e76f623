"""Add the time of a course edit whose certificate check is still due."""

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"


def upgrade() -> None:
    op.add_column("courses", sa.Column("progress_outdated_at", sa.DateTime(timezone=True)))


def downgrade() -> None:
    op.drop_column("courses", "progress_outdated_at")
