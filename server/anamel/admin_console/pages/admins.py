import uuid

from flask import Blueprint, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from anamel.admin_console.access import get_current_admin, record_access
from anamel.admin_console.forms import load_form
from anamel.admin_console.navigation import NavigationEntry, Section
from anamel.admin_console.pages.sign_in import EmailFormSchema
from anamel.core.database import db
from anamel.core.errors import ForbiddenError
from anamel.core.transactions import commit
from anamel.features.admins import operations
from anamel.features.admins.models import Admin

blueprint = Blueprint("admins", __name__, url_prefix="/admins")
navigation = [NavigationEntry("Admins", "admins.list_admins", Section.ADMINISTRATION)]


def _get_other_admin(admin_id: uuid.UUID) -> Admin:
    if admin_id == get_current_admin().id:
        raise ForbiddenError("Only another admin can change your account")
    return db.get_or_404(Admin, admin_id)


def _commit_change(action: str, admin: Admin, hint: str = "") -> ResponseReturnValue:
    record_access(action, admin.email)
    commit()
    flash(f"{action}: {admin.email}. {hint}", "success")
    return redirect(url_for(".list_admins"))


@blueprint.get("")
def list_admins() -> str:
    return render_template("admins/list.html", admins=operations.list_admins())


@blueprint.post("")
def create_admin() -> ResponseReturnValue:
    admin = operations.create_admin(load_form(EmailFormSchema)["email"])
    return _commit_change("Added an admin", admin, "Ask them to sign in within 24 hours.")


@blueprint.post("/<uuid:admin_id>/reset")
def reset_admin(admin_id: uuid.UUID) -> ResponseReturnValue:
    admin = _get_other_admin(admin_id)
    operations.reset_admin(admin)
    return _commit_change("Reset an admin", admin, "Ask them to sign in within 24 hours.")


@blueprint.post("/<uuid:admin_id>/disable")
def disable_admin(admin_id: uuid.UUID) -> ResponseReturnValue:
    admin = _get_other_admin(admin_id)
    operations.disable_admin(admin)
    return _commit_change("Disabled an admin", admin)
