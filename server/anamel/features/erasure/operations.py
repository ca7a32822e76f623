"""Delete data and Delete account. A request is committed first, so that it survives a crash."""

import uuid
from dataclasses import dataclass
from datetime import datetime, timedelta

from anamel.core.clock import get_current_time
from anamel.core.database import db
from anamel.core.tasks import enqueue_task
from anamel.core.transactions import commit
from anamel.features.accounts.models import User
from anamel.features.accounts.sessions import revoke_user_sessions
from anamel.features.erasure.events import account_erased
from anamel.features.erasure.execution import Erasure, attempt_erasure
from anamel.features.erasure.models import ErasureRequest, ErasureScope
from anamel.features.erasure.tasks import finish_erasure


@dataclass(frozen=True)
class DataDeletion:
    deleted_at: datetime

    @property
    def age_ms(self) -> int:
        return (get_current_time() - self.deleted_at) // timedelta(milliseconds=1)


def _add_request(user: User, scope: ErasureScope) -> Erasure:
    erasure = Erasure(uuid.uuid4(), scope)
    db.session.add(ErasureRequest(id=erasure.id, user_id=user.id, scope=scope))
    return erasure


def delete_data(user: User) -> Erasure:
    """Delete before returning, because the user stays signed in and sees the lists next."""
    erasure = _add_request(user, ErasureScope.DATA)
    commit()
    return attempt_erasure(erasure.id) or erasure


def delete_account(user: User) -> Erasure:
    """End the user's access, and leave the deletion to the worker."""
    erasure = _add_request(user, ErasureScope.ACCOUNT)
    user.is_being_deleted = True
    # Revocation closes the sockets, so the event goes first.
    account_erased.emit_to_user(user.id, erasure)
    revoke_user_sessions(user.id)
    enqueue_task(finish_erasure, str(erasure.id))
    return erasure


def find_data_deletion(user: User) -> DataDeletion | None:
    return DataDeletion(user.data_deleted_at) if user.data_deleted_at else None
