"""The overview's counts of users."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import delete, func, select

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.features.accounts.models import Role, User
from anamel.features.admins.models import UserCountChange

NEW_USER_PERIOD = timedelta(days=7)


@dataclass(frozen=True)
class UserCounts:
    total: int
    new: int
    providers: int


def count_users() -> UserCounts:
    select_count = select(func.count()).select_from(User)
    counts = (
        select(func.coalesce(func.sum(UserCountChange.amount), 0)),
        select_count.where(User.created_at > get_current_time() - NEW_USER_PERIOD),
        select_count.where(User.role == Role.PROVIDER),
    )
    row = db.session.execute(select(*(count.scalar_subquery() for count in counts))).one()
    return UserCounts(*row)


def merge_user_count_changes() -> None:
    """Replace the committed changes with one row that holds their sum."""
    amounts = db.session.scalars(delete(UserCountChange).returning(UserCountChange.amount))
    db.session.add(UserCountChange(amount=sum(amounts)))
