"""Create the tables of bookings."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    # The exclusion constraint compares a UUID for equality in a GiST index.
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "offer_records",
        sa.Column("contact_hash", sa.Text(), nullable=False),
        sa.Column("is_discount_used", sa.Boolean(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("monthly_minutes", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("contact_hash", name=op.f("pk_offer_records")),
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("provider_id", sa.Uuid(), nullable=True),
        sa.Column("quote_id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum(
                "instant", "remote", "in_person", name="bookingmode", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("is_emergency", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "quoted",
                "paid",
                "confirmed",
                "in_call",
                "completed",
                "cancelled",
                "refunded",
                "failed",
                name="bookingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "end_reason",
            sa.Enum(
                "payment_declined",
                "payment_abandoned",
                "declined",
                "no_answer",
                "user_cancelled",
                "provider_cancelled",
                "user_absent",
                "provider_absent",
                "never_connected",
                "user_ended",
                "provider_ended",
                "connection_lost",
                "time_elapsed",
                "support_refund",
                name="endreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("latitude", sa.Double(), nullable=True),
        sa.Column("longitude", sa.Double(), nullable=True),
        sa.Column("rate_per_minute", sa.Integer(), nullable=False),
        sa.Column("price_full", sa.Integer(), nullable=False),
        sa.Column("emergency_minutes_used", sa.Integer(), nullable=False),
        sa.Column("discount", sa.Integer(), nullable=False),
        sa.Column("price_charged", sa.Integer(), nullable=False),
        sa.Column("is_discount_eligible", sa.Boolean(), nullable=False),
        sa.Column("holds_discount", sa.Boolean(), nullable=False),
        sa.Column("paid_amount", sa.Integer(), nullable=False),
        sa.Column("refunded_amount", sa.Integer(), nullable=False),
        sa.Column("billed_minutes", sa.Integer(), nullable=True),
        sa.Column("provider_earning", sa.Integer(), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("user_joined_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("provider_joined_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("user_connected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("provider_connected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("disconnected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_provider_reachable", sa.Boolean(), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rating", sa.Integer(), nullable=True),
        sa.Column(
            "disagreement",
            sa.Enum(
                "one_sided_connection",
                "provider_absence_reported",
                name="disagreement",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("provider_id"), "="),
            (sa.text("tstzrange(start_at, end_at)"), "&&"),
            where=sa.text("status IN ('quoted', 'paid', 'confirmed', 'in_call')"),
            using="gist",
            name="ex_bookings_provider_overlap",
        ),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name=op.f("ck_bookings_rating")),
        sa.CheckConstraint(
            "refunded_amount BETWEEN 0 AND paid_amount", name=op.f("ck_bookings_refunded_amount")
        ),
        sa.CheckConstraint("user_id <> provider_id", name=op.f("ck_bookings_distinct_parties")),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["users.id"], name=op.f("fk_bookings_provider_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_bookings_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
    )
    op.create_index(
        op.f("ix_bookings_created_at_id"), "bookings", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_bookings_status_created_at_id"), "bookings", ["status", "created_at", "id"]
    )
    op.create_index(
        op.f("ix_bookings_deadline_at"),
        "bookings",
        ["deadline_at"],
        unique=False,
        postgresql_where=sa.text("deadline_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_bookings_next_reminder_at"),
        "bookings",
        ["next_reminder_at"],
        unique=False,
        postgresql_where=sa.text("next_reminder_at IS NOT NULL"),
    )
    op.create_index(
        "ix_bookings_open_provider_id",
        "bookings",
        ["provider_id"],
        unique=False,
        postgresql_where=sa.text("status IN ('quoted', 'paid', 'confirmed', 'in_call')"),
    )
    op.create_index(
        "ix_bookings_open_user_id",
        "bookings",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("status IN ('quoted', 'paid', 'confirmed', 'in_call')"),
    )
    op.create_index(
        op.f("ix_bookings_provider_id_start_at_id"),
        "bookings",
        ["provider_id", "start_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_bookings_unresolved",
        "bookings",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("disagreement IS NOT NULL AND resolved_at IS NULL"),
    )
    op.create_index(
        op.f("ix_bookings_user_id_start_at_id"),
        "bookings",
        ["user_id", "start_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_bookings_discount_user_id",
        "bookings",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("holds_discount"),
    )
    op.create_index(
        "uq_bookings_quote_id",
        "bookings",
        ["quote_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'failed'"),
    )
    op.create_table(
        "emergency_minute_grants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.CheckConstraint("minutes > 0", name=op.f("ck_emergency_minute_grants_minutes")),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_emergency_minute_grants_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_emergency_minute_grants")),
    )
    op.create_index(
        op.f("ix_emergency_minute_grants_created_at_id"),
        "emergency_minute_grants",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_emergency_minute_grants_user_id"),
        "emergency_minute_grants",
        ["user_id"],
        unique=False,
    )
    op.create_table(
        "emergency_minute_usages",
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("monthly_minutes", sa.Integer(), nullable=False),
        sa.Column("granted_minutes", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_emergency_minute_usages_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("payment_id", name=op.f("pk_emergency_minute_usages")),
    )
    op.create_index(
        op.f("ix_emergency_minute_usages_user_id"),
        "emergency_minute_usages",
        ["user_id"],
        unique=False,
    )
    op.create_table(
        "quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum(
                "instant", "remote", "in_person", name="bookingmode", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("is_emergency", sa.Boolean(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("rate_per_minute", sa.Integer(), nullable=False),
        sa.Column("has_discount", sa.Boolean(), nullable=False),
        sa.Column("free_minutes", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["users.id"], name=op.f("fk_quotes_provider_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_quotes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quotes")),
    )
    op.create_index(op.f("ix_quotes_expires_at"), "quotes", ["expires_at"], unique=False)
    op.create_index(op.f("ix_quotes_provider_id"), "quotes", ["provider_id"], unique=False)
    op.create_index(op.f("ix_quotes_user_id"), "quotes", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_table("quotes")
    op.drop_table("emergency_minute_usages")
    op.drop_table("emergency_minute_grants")
    op.drop_table("bookings")
    op.drop_table("offer_records")
