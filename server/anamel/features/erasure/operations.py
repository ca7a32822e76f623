"""Delete data and Delete account.

Each feature's `erasure` module may define `delete_user_data` and `delete_user_account`.
"""

import logging
import uuid
from dataclasses import dataclass, replace

from sqlalchemy import delete, select

from anamel.core.database import db
from anamel.core.discovery import import_feature_modules
from anamel.core.transactions import commit, rollback
from anamel.features.accounts.models import User
from anamel.features.accounts.sessions import revoke_user_sessions
from anamel.features.erasure.events import account_erased
from anamel.features.erasure.models import ErasureRequest, ErasureScope
from anamel.features.media.operations import delete_owned_media

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Erasure:
    id: uuid.UUID
    scope: ErasureScope
    is_complete: bool


def _run_feature_hooks(function_name: str, user_id: uuid.UUID) -> None:
    for module in import_feature_modules("erasure"):
        if hook := getattr(module, function_name, None):
            hook(user_id)
            db.session.flush()


def _delete_account(user_id: uuid.UUID) -> None:
    _run_feature_hooks("delete_user_account", user_id)
    delete_owned_media(user_id)
    # The user may have signed in again since an interrupted attempt.
    revoke_user_sessions(user_id)
    db.session.execute(delete(User).where(User.id == user_id))


def _execute_request(request_id: uuid.UUID) -> None:
    # The lock serializes attempts, and blocks every new row that would refer to the user.
    requester_id = select(ErasureRequest.user_id).filter_by(id=request_id).scalar_subquery()
    db.session.execute(select(User.id).where(User.id == requester_id).with_for_update())
    request = db.session.execute(
        delete(ErasureRequest)
        .filter_by(id=request_id)
        .returning(ErasureRequest.user_id, ErasureRequest.scope)
    ).first()
    if request is None:
        return
    account_erased.emit_to_user(request.user_id, Erasure(request_id, request.scope, True))
    _run_feature_hooks("delete_user_data", request.user_id)
    if request.scope is ErasureScope.ACCOUNT:
        _delete_account(request.user_id)


def attempt_erasure(request_id: uuid.UUID) -> bool:
    """Execute a request in one transaction. After a failure it stays stored for a retry."""
    try:
        _execute_request(request_id)
        commit()
    except Exception:
        rollback()
        logger.exception("Erasure request %s failed and will be retried", request_id)
        return False
    return True


def erase_user(user: User, scope: ErasureScope) -> Erasure:
    """Commit a request, so that it survives a crash, and then attempt it."""
    erasure = Erasure(uuid.uuid4(), scope, is_complete=False)
    db.session.add(ErasureRequest(id=erasure.id, user_id=user.id, scope=scope))
    if scope is ErasureScope.ACCOUNT:
        # Revocation closes the sockets, so the event goes first.
        account_erased.emit_to_user(user.id, erasure)
        revoke_user_sessions(user.id)
    commit()
    return replace(erasure, is_complete=attempt_erasure(erasure.id))
