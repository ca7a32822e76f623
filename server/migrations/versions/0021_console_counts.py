"""Keep a running count of users, and index providers by name."""

import sqlalchemy as sa
from alembic import op

revision = "0021"
down_revision = "0020"

CREATE_COUNT_FUNCTION = """
    CREATE FUNCTION record_user_count_change() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        INSERT INTO user_count_changes (id, created_at, amount)
        SELECT gen_random_uuid(), now(), CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END * count(*)
        FROM changed_users HAVING count(*) > 0;
        RETURN NULL;
    END $$
"""


def _replace_provider_index(columns: list[str]) -> None:
    op.drop_index("ix_users_providers", "users")
    op.create_index(
        "ix_users_providers", "users", columns, postgresql_where=sa.text("role = 'provider'")
    )


def upgrade() -> None:
    _replace_provider_index(["name", "id"])
    op.create_table(
        "user_count_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_count_changes")),
    )
    op.execute(CREATE_COUNT_FUNCTION)
    for operation, table_version in (("insert", "NEW"), ("delete", "OLD")):
        op.execute(
            f"CREATE TRIGGER count_users_after_{operation} AFTER {operation} ON users"
            f" REFERENCING {table_version} TABLE AS changed_users"
            " FOR EACH STATEMENT EXECUTE FUNCTION record_user_count_change()"
        )
    # This transaction has locked `users`, so no row is missed or counted twice.
    op.execute(
        "INSERT INTO user_count_changes (id, created_at, amount)"
        " SELECT gen_random_uuid(), now(), count(*) FROM users"
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION record_user_count_change CASCADE")
    op.drop_table("user_count_changes")
    _replace_provider_index(["id"])
