"""Deletes a user who has rows in every feature."""

from datetime import UTC, datetime

import pytest
from sqlalchemy import func, select, text

from anamel.core.database import db
from anamel.features.accounts.models import User
from anamel.features.media.models import Media, MediaKind
from anamel.features.media.storage import get_media_path
from anamel.features.payments.models import Payment
from tests.erasure.activity import MARKER, create_active_user
from tests.erasure.references import list_foreign_keys


@pytest.fixture
def user(app, create_client, connect_socket, time_machine):
    time_machine.move_to(datetime(2027, 1, 11, 8, tzinfo=UTC), tick=False)
    return create_active_user(create_client, connect_socket, time_machine)


def list_referring_columns(user_id):
    return {
        str(key.parent)
        for key in list_foreign_keys("users")
        if db.session.scalar(select(func.count()).where(key.parent == user_id))
    }


def list_tables_containing(*values):
    pattern = "|".join(str(value) for value in values)
    return [
        name
        for name in db.metadata.tables
        if db.session.scalar(
            text(f'SELECT count(*) FROM "{name}" AS t WHERE t::text ~* :pattern'),
            {"pattern": pattern},
        )
    ]


def list_existing_files(*conditions):
    paths = [get_media_path(row.id) for row in db.session.scalars(select(Media).where(*conditions))]
    return [path for path in paths if path.exists()]


def test_active_user_has_a_row_in_every_table_that_refers_to_users(user):
    """A new table fails this until `create_active_user` fills it."""
    all_columns = {str(key.parent) for key in list_foreign_keys("users")}

    assert all_columns - list_referring_columns(user.id) == {"erasure_requests.user_id"}


def test_delete_data_removes_exactly_the_promised_rows_and_files(client, user):
    columns = list_referring_columns(user.id)
    clips = list_existing_files(Media.kind.in_([MediaKind.CONTRIBUTION, MediaKind.PERSONAL_SIGN]))

    client.delete("/me/data")

    assert columns - list_referring_columns(user.id) == {
        "contributions.user_id",
        "medical_cards.user_id",
        "personal_sign_takes.user_id",
        "personal_signs.user_id",
        "saved_items.user_id",
    }
    assert [path.exists() for path in clips] == [False, False]


def test_delete_account_leaves_no_id_text_or_file_of_the_user(client, user, run_tasks):
    user_id = user.id
    files = list_existing_files((Media.owner_id == user_id) | (Media.kind == MediaKind.RECORDING))

    client.delete("/me")
    run_tasks()

    assert list_tables_containing(user_id, MARKER) == []
    assert {path.exists() for path in files} == {False}


def test_delete_account_keeps_the_payments(client, run_tasks):
    payment_ids = set(db.session.scalars(select(Payment.id)))

    client.delete("/me")
    run_tasks()

    assert db.session.scalar(select(User).filter_by(name=MARKER)) is None
    assert set(db.session.scalars(select(Payment.id))) == payment_ids
