"""The console's access policy, and the access log."""

import uuid
from typing import cast

from flask import current_app, flash, g, redirect, request, session, url_for
from flask.typing import ResponseReturnValue

from anamel.core.access import get_access_policy
from anamel.core.transactions import commit
from anamel.features.admins.models import Admin, AdminSession
from anamel.features.admins.operations import add_access_log_entry
from anamel.features.admins.sessions import find_admin_session

SESSION_TOKEN_KEY = "token"


def find_browser_session() -> AdminSession | None:
    token = session.get(SESSION_TOKEN_KEY)
    return find_admin_session(token) if token else None


def require_admin() -> ResponseReturnValue | None:
    """Redirect to sign-in, unless the session is verified or the view is `allow_anonymous`."""
    view = current_app.view_functions.get(request.endpoint or "")
    if request.endpoint == "static" or (view and get_access_policy(view) == "anonymous"):
        return None
    admin_session = find_browser_session()
    if admin_session is None or not admin_session.is_verified:
        return redirect(url_for("sign_in.show_email_form"))
    g.admin_session = admin_session
    return None


def get_current_admin_session() -> AdminSession:
    return cast(AdminSession, g.admin_session)


def get_current_admin() -> Admin:
    return get_current_admin_session().admin


def record_view(action: str, subject_id: object = None, user_id: uuid.UUID | None = None) -> None:
    """Log that the current admin viewed `subject_id`, which belongs to `user_id`."""
    add_access_log_entry(get_current_admin(), action, subject_id, user_id)
    commit()


def commit_action(
    action: str, notice: str, subject_id: object = None, user_id: uuid.UUID | None = None
) -> None:
    """Commit a change together with its log entry, and show `notice` on the next page."""
    add_access_log_entry(get_current_admin(), action, subject_id, user_id)
    commit()
    flash(notice, "success")
