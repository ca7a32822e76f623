"""Executes a stored erasure request."""

import logging
import uuid
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import delete, select

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.transactions import commit, rollback
from anamel.features.accounts.erasure_hooks import run_erasure_hooks
from anamel.features.accounts.models import User
from anamel.features.erasure.events import account_erased
from anamel.features.erasure.models import ErasureRequest, ErasureScope
from anamel.features.media.operations import delete_owned_media

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Erasure:
    id: uuid.UUID
    scope: ErasureScope
    deleted_at: datetime | None = None

    @property
    def is_complete(self) -> bool:
        return self.deleted_at is not None


def _execute_request(request_id: uuid.UUID) -> Erasure | None:
    # The lock serializes attempts, and blocks every new row that would refer to the user.
    requester_id = select(ErasureRequest.user_id).filter_by(id=request_id).scalar_subquery()
    user = db.session.scalar(select(User).where(User.id == requester_id).with_for_update())
    scope = db.session.scalar(
        delete(ErasureRequest).filter_by(id=request_id).returning(ErasureRequest.scope)
    )
    if user is None or scope is None:
        return None
    erasure = Erasure(request_id, scope, deleted_at=get_current_time())
    run_erasure_hooks("delete_user_data", user.id)
    if scope is ErasureScope.DATA:
        user.data_deleted_at = erasure.deleted_at
        account_erased.emit_to_user(user.id, erasure)
    else:
        run_erasure_hooks("delete_user_account", user.id)
        delete_owned_media(user.id)
        db.session.execute(delete(User).filter_by(id=user.id))
    return erasure


def attempt_erasure(request_id: uuid.UUID) -> Erasure | None:
    """Execute a request in one transaction. After a failure it stays stored for a retry.

    Returns None if this attempt failed, or another one had finished the request.
    """
    try:
        erasure = _execute_request(request_id)
        commit()
    except Exception:
        rollback()
        logger.exception("Erasure request %s failed and will be retried", request_id)
        return None
    return erasure
