from datetime import timedelta

import pytest
from sqlalchemy import delete, select

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.transactions import commit
from anamel.features.accounts.models import Role
from anamel.features.admins.models import UserCountChange
from anamel.features.admins.tasks import compact_user_count
from anamel.features.admins.user_counts import UserCounts, count_users
from tests.support.factories import UserFactory


@pytest.fixture(autouse=True)
def reset_total(app):
    """Emptying the tables fires the trigger once more, for the previous test's users."""
    db.session.execute(delete(UserCountChange))
    commit()


def test_counts_separate_new_users_and_providers():
    UserFactory(role=Role.PROVIDER, created_at=get_current_time() - timedelta(days=8))
    UserFactory.create_batch(2)

    assert count_users() == UserCounts(total=3, new=2, providers=1)


def test_deleted_account_leaves_the_total(client, run_tasks):
    UserFactory()

    client.delete("/me")
    run_tasks()

    assert count_users().total == 1


def test_compaction_keeps_the_total_in_one_row():
    UserFactory.create_batch(3)

    compact_user_count()

    assert db.session.scalars(select(UserCountChange.amount)).all() == [3]
