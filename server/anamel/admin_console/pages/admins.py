import uuid

from flask import Blueprint, redirect, render_template, url_for
from flask.typing import ResponseReturnValue

from anamel.admin_console.access import commit_action, get_current_admin
from anamel.admin_console.forms import (
    EmailFormSchema,
    load_form,
)
from anamel.admin_console.i18n import N_, _
from anamel.admin_console.navigation import NavigationEntry, Section
from anamel.core.database import db
from anamel.core.errors import ForbiddenError
from anamel.features.admins import operations
from anamel.features.admins.models import Admin

blueprint = Blueprint("admins", __name__, url_prefix="/admins")
navigation = [NavigationEntry(N_("Admins"), "admins.list_admins", Section.ADMINISTRATION)]


def _get_other_admin(admin_id: uuid.UUID) -> Admin:
    if admin_id == get_current_admin().id:
        raise ForbiddenError(f"Admin {admin_id} is the signed-in admin", "own_account")
    return db.get_or_404(Admin, admin_id)


def _describe_invitation(admin: Admin) -> str:
    return _("Ask %(email)s to sign in within 24 hours.") % {"email": admin.email}


@blueprint.get("")
def list_admins() -> str:
    return render_template("admins/list.html", admins=operations.list_admins())


@blueprint.post("")
def create_admin() -> ResponseReturnValue:
    admin = operations.create_admin(load_form(EmailFormSchema)["email"])
    commit_action(N_("Added an admin"), _describe_invitation(admin), admin.email)
    return redirect(url_for(".list_admins"))


@blueprint.post("/<uuid:admin_id>/reset")
def reset_admin(admin_id: uuid.UUID) -> ResponseReturnValue:
    admin = _get_other_admin(admin_id)
    operations.reset_admin(admin)
    commit_action(N_("Reset an admin"), _describe_invitation(admin), admin.email)
    return redirect(url_for(".list_admins"))


@blueprint.post("/<uuid:admin_id>/disable")
def disable_admin(admin_id: uuid.UUID) -> ResponseReturnValue:
    admin = _get_other_admin(admin_id)
    operations.disable_admin(admin)
    commit_action(N_("Disabled an admin"), _("The admin is disabled."), admin.email)
    return redirect(url_for(".list_admins"))
