"""Add the time for which a provider was gone from a call that resumed."""

import sqlalchemy as sa
from alembic import op

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    column = sa.Column("provider_downtime", sa.Interval(), nullable=False, server_default="0")
    op.add_column("bookings", column)


def downgrade() -> None:
    op.drop_column("bookings", "provider_downtime")
