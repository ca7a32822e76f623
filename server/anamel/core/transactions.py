"""Commits, and side effects that must wait for them."""

import logging
from collections.abc import Callable

from sqlalchemy import func, select

from anamel.core.database import db

logger = logging.getLogger(__name__)

_CALLBACKS_KEY = "after_commit_callbacks"


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer `callback` to the next `commit`. It must not use the database session."""
    db.session.info.setdefault(_CALLBACKS_KEY, []).append(callback)


def commit() -> None:
    callbacks = db.session.info.pop(_CALLBACKS_KEY, [])
    db.session.commit()
    for callback in callbacks:
        try:
            callback()
        except Exception:
            # The change is durable: periodic tasks and client refetches recover a lost effect.
            logger.exception("After-commit callback failed")


def rollback() -> None:
    db.session.info.pop(_CALLBACKS_KEY, None)
    db.session.rollback()


def acquire_transaction_lock(key: str) -> None:
    """Serialize transactions on `key`, for rules that have no existing row to lock."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
