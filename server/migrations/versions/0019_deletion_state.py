"""Keep the state of deletions on the user, and link an offer record to its account."""

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.add_column("users", sa.Column("data_deleted_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column(
        "users",
        sa.Column("is_being_deleted", sa.Boolean(), server_default=sa.false(), nullable=False),
    )
    # A card without details held the time of Delete data.
    op.execute(
        """
        WITH tombstones AS (DELETE FROM medical_cards WHERE encrypted_details = '' RETURNING *)
        UPDATE users SET data_deleted_at = to_timestamp(updated_at_ms / 1000.0)
        FROM tombstones WHERE user_id = users.id
        """
    )
    op.execute(
        """
        UPDATE users SET is_being_deleted = true
        WHERE id IN (SELECT user_id FROM erasure_requests WHERE scope = 'account')
        """
    )

    op.add_column("offer_records", sa.Column("user_id", sa.Uuid(), nullable=True))
    op.add_column(
        "offer_records", sa.Column("user_minutes", sa.Integer(), server_default="0", nullable=False)
    )
    op.create_index(op.f("ix_offer_records_user_id"), "offer_records", ["user_id"])
    op.create_foreign_key(
        op.f("fk_offer_records_user_id"),
        "offer_records",
        "users",
        ["user_id"],
        ["id"],
        ondelete="SET NULL",
    )


def downgrade() -> None:
    op.drop_column("offer_records", "user_minutes")
    op.drop_column("offer_records", "user_id")
    op.drop_column("users", "is_being_deleted")
    op.drop_column("users", "data_deleted_at")
