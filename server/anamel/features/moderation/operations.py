import uuid
from collections.abc import Callable

from sqlalchemy import CompoundSelect, delete, func, literal, select, union_all
from sqlalchemy.dialects.postgresql import insert

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.errors import InvalidInputError, NotFoundError
from anamel.core.pagination import Page, PageQuery, paginate
from anamel.features.accounts.models import User
from anamel.features.moderation.models import Report, ReportReason, UserBlock

BlockListener = Callable[[User, uuid.UUID], None]

_block_listeners: list[BlockListener] = []


def register_block_listener(listener: BlockListener) -> None:
    """Call `listener(blocker, blocked_id)` in the transaction that stores a block."""
    _block_listeners.append(listener)


def select_blocked_user_ids(user_id: uuid.UUID) -> CompoundSelect[tuple[uuid.UUID]]:
    """Select the users whom `user_id` has blocked, and those who have blocked `user_id`."""
    return union_all(
        select(UserBlock.blocked_id).where(UserBlock.blocker_id == user_id),
        select(UserBlock.blocker_id).where(UserBlock.blocked_id == user_id),
    )


def is_blocked(user_id: uuid.UUID, other_user_id: uuid.UUID) -> bool:
    """Return whether either user has blocked the other."""
    condition = literal(other_user_id).in_(select_blocked_user_ids(user_id))
    return bool(db.session.scalar(select(condition)))


def _validate_other_user(user: User, other_user_id: uuid.UUID) -> None:
    if other_user_id == user.id:
        raise InvalidInputError({"userId": ["Must not be the signed-in user."]})
    if db.session.get(User, other_user_id) is None:
        raise NotFoundError("User", other_user_id)


def block_user(user: User, blocked_id: uuid.UUID) -> None:
    _validate_other_user(user, blocked_id)
    statement = insert(UserBlock).values(blocker_id=user.id, blocked_id=blocked_id)
    db.session.execute(statement.on_conflict_do_nothing())
    for listener in _block_listeners:
        listener(user, blocked_id)


def unblock_user(user: User, blocked_id: uuid.UUID) -> None:
    db.session.execute(delete(UserBlock).filter_by(blocker_id=user.id, blocked_id=blocked_id))


def list_blocks(user: User, query: PageQuery) -> Page:
    statement = select(UserBlock).where(UserBlock.blocker_id == user.id)
    return paginate(statement, query, UserBlock.created_at, UserBlock.id)


def report_user(
    reporter: User,
    user_id: uuid.UUID,
    reason: ReportReason,
    details: str = "",
    booking_id: uuid.UUID | None = None,
) -> None:
    _validate_other_user(reporter, user_id)
    db.session.add(
        Report(
            reporter_id=reporter.id,
            reported_id=user_id,
            reason=reason,
            details=details,
            booking_id=booking_id,
        )
    )


def list_reports(query: PageQuery, *, is_resolved: bool) -> Page:
    statement = select(Report).where(Report.resolved_at.is_not(None) == is_resolved)
    return paginate(statement, query, Report.created_at, Report.id)


def count_open_reports() -> int:
    return db.session.scalars(select(func.count()).where(Report.resolved_at.is_(None))).one()


def resolve_report(report_id: uuid.UUID) -> None:
    report = db.session.get(Report, report_id)
    if report is None:
        raise NotFoundError("Report", report_id)
    report.resolved_at = report.resolved_at or get_current_time()
